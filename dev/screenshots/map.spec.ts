import type { Page } from '@playwright/test';

import { openApp, simulateWalk, test } from '@/test/helpers/preview';

import { takeScreenshot } from './takeScreenshot';

async function openRoute(page: Page, routeId: string) {
  await page.evaluate((id) => ambleline.router.navigate(`/route/${id}`), routeId);
  await page.getByLabel(/^Map scale/).waitFor();
}

test('map without street tiles', async ({ page }) => {
  await openApp(page, { hasDemoJournal: true });
  await page.evaluate(() => ambleline.streetTilesEnabledStore.setState(false));
  await takeScreenshot(page, 'map-no-tiles-routes');
  await openRoute(page, 'demo-1');
  await takeScreenshot(page, 'map-no-tiles-details');

  await page.evaluate(async () => {
    ambleline.router.back();
    await ambleline.insertSyntheticRoutes([
      { id: 'journey', title: 'Train to the Rhine', pointCount: 1500, speedMps: 80 },
    ]);
  });
  await openRoute(page, 'journey');
  await takeScreenshot(page, 'map-bundled-tiles');

  await page.evaluate(() => ambleline.router.back());
  await page.getByRole('button', { name: 'Start', exact: true }).click();
  await page.getByRole('button', { name: 'Pause', exact: true }).waitFor();
  await simulateWalk(page, 540);
  await takeScreenshot(page, 'map-no-tiles-recording');
});
