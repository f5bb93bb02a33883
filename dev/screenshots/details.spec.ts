import type { Page } from '@playwright/test';

import { createSyntheticRoute } from '@/dev/fakes/syntheticRoute';
import { MOODS } from '@/lib/attachments/moods';
import { openApp, test } from '@/test/helpers/preview';

import { takeScreenshot } from './takeScreenshot';

const LONG_TITLE = 'The long way round the reservoir and back through the woods, in steady rain';
const LONG_NOTE =
  'I noticed that I had been holding my breath on every hill, and that nothing bad happened when I stopped. '.repeat(
    6,
  );
const SIXTY_MOODS = Array.from(
  { length: 60 },
  (_, index) => MOODS[Math.round(7 - index / 10 + 2 * Math.sin(index * 1.7))] ?? MOODS[0],
).map(({ emoji }) => emoji);

const pressButton = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true }).last().click();
const openTab = (page: Page, name: string) => page.getByRole('tab', { name }).click();
const openPath = (page: Page, path: string) =>
  page.evaluate((href) => ambleline.router.replace(href), path);

async function scrollPage(page: Page, distance: number) {
  await page.mouse.move(160, 400);
  await page.mouse.wheel(0, distance);
}

test('Route Details', async ({ page }) => {
  await openApp(page, { hasDemoJournal: true, path: '/route/demo-1' });
  await page.getByRole('tab', { name: 'Map' }).waitFor();
  await takeScreenshot(page, 'details-map');
  await pressButton(page, /^Anxious at/);
  await takeScreenshot(page, 'details-preview-mood');
  await pressButton(page, 'Close');
  await page
    .getByRole('button', { name: /^Photo at .* more$/ })
    .last()
    .click();
  await takeScreenshot(page, 'details-preview-cluster');
  await pressButton(page, 'Close');
  await pressButton(page, 'More actions');
  await takeScreenshot(page, 'details-actions');
  await pressButton(page, 'Edit title and description');
  await takeScreenshot(page, 'details-edit');
  await pressButton(page, 'Close');
  await pressButton(page, 'More actions');
  await pressButton(page, 'Delete route');
  await takeScreenshot(page, 'details-delete');
  await pressButton(page, 'Cancel');

  await openTab(page, 'Timeline');
  await takeScreenshot(page, 'details-timeline');
  await scrollPage(page, 330);
  await pressButton(page, 'Play audio');
  await takeScreenshot(page, 'details-timeline-audio');
  await scrollPage(page, 5000);
  await takeScreenshot(page, 'details-timeline-end');
  await pressButton(page, 'Play video');
  await takeScreenshot(page, 'details-video');
  await pressButton(page, 'Close');

  await openTab(page, 'Report');
  await takeScreenshot(page, 'details-report');
  await page
    .getByRole('button', { name: /^Photo at [\d:]+$/ })
    .last()
    .click();
  await takeScreenshot(page, 'details-photo');
  await pressButton(page, 'Close');

  await page.evaluate(() => ambleline.streetTilesEnabledStore.setState(false));
  await openTab(page, 'Map');
  await takeScreenshot(page, 'details-map-no-tiles');
});

test('Route Details with little, much or missing content', async ({ page }) => {
  await openApp(page, { hasDemoJournal: true });
  await page.evaluate(
    (routes) => ambleline.insertRoutes(routes),
    [
      createSyntheticRoute({ id: 'empty' }),
      createSyntheticRoute({ id: 'no-track', pointCount: 0, moods: ['😌'], notes: [LONG_NOTE] }),
      createSyntheticRoute({
        id: 'long',
        title: LONG_TITLE,
        description: LONG_NOTE,
        pointCount: 3000,
        moods: SIXTY_MOODS,
      }),
    ],
  );
  for (const routeId of ['empty', 'no-track', 'long']) {
    await page.evaluate((id) => ambleline.router.push(`/route/${id}`), routeId);
    for (const tab of ['Map', 'Timeline', 'Report']) {
      await openTab(page, tab);
      await takeScreenshot(page, `details-${routeId}-${tab.toLowerCase()}`);
    }
    await pressButton(page, 'Back');
  }

  await page.evaluate(async () => {
    const { fileStorage, database } = ambleline.services.journal;
    const rows = await database.selectAll<{ path: string }>(
      `SELECT file_uri AS path FROM attachments WHERE route_id = 'demo-1' AND file_uri NOT NULL`,
    );
    for (const { path } of rows) {
      await fileStorage.deletePath(`${fileStorage.dataDirectoryUri}/${path}`);
    }
    ambleline.router.push('/route/demo-1');
  });
  await openTab(page, 'Timeline');
  await takeScreenshot(page, 'details-timeline-missing-file');
  await openTab(page, 'Report');
  await page
    .getByRole('button', { name: /^Photo at [\d:]+$/ })
    .last()
    .click();
  await takeScreenshot(page, 'details-photo-missing-file');

  await openPath(page, '/route/unknown');
  await takeScreenshot(page, 'details-unknown');
});

test('Replay', async ({ page }) => {
  // The marker then moves once a second, which lets the map settle while it plays.
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await openApp(page, { hasDemoJournal: true, path: '/route/demo-1/replay' });
  await takeScreenshot(page, 'replay-start');
  await pressButton(page, 'Play replay');
  await page.getByRole('button', { name: /^Anxious at/ }).waitFor();
  await takeScreenshot(page, 'replay-playing');

  const axis = (await page.getByRole('slider').boundingBox())!;
  const moveTo = (fraction: number) =>
    page.mouse.move(axis.x + axis.width * fraction, axis.y + axis.height / 2, { steps: 20 });
  await moveTo(0.1);
  await page.mouse.down();
  await moveTo(0.33);
  await takeScreenshot(page, 'replay-dragging');
  await moveTo(0.74);
  await page.mouse.up();
  await takeScreenshot(page, 'replay-paused');
  await page.mouse.down();
  await moveTo(1.06);
  await page.mouse.up();
  await takeScreenshot(page, 'replay-finished');

  await page.evaluate(() =>
    ambleline.insertSyntheticRoutes([{ id: 'no-track', pointCount: 0, moods: ['😟', '😌'] }]),
  );
  await openPath(page, '/route/no-track/replay');
  await pressButton(page, 'Play replay');
  await page.getByText(/^Anxious at/).waitFor();
  await takeScreenshot(page, 'replay-no-track');
});
