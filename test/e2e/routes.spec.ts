import { expect } from '@playwright/test';

import { expectNoAxeViolations, openApp, test } from '@/test/helpers/preview';

test('a swipe and a confirmation delete a route', async ({ page }) => {
  await openApp(page, { hasDemoJournal: true });
  await expectNoAxeViolations(page);
  const route = page.getByRole('button', { name: /^Up to Buena Vista/ });
  const { x, y, width, height } = (await route.boundingBox())!;

  await page.mouse.move(x + width - 40, y + height - 30);
  await page.mouse.down();
  await page.mouse.move(x + 100, y + height - 30, { steps: 10 });
  await page.mouse.up();
  await page.getByText('Delete', { exact: true }).first().click();
  await expectNoAxeViolations(page);
  await page.getByRole('button', { name: 'Delete route' }).click();

  await expect(page.getByText('Route deleted')).toBeVisible();
  await expect(route).toHaveCount(0);
});

test('scrolling loads routes beyond the first pages', async ({ page }) => {
  await openApp(page);
  await page.evaluate(() =>
    ambleline.insertSyntheticRoutes(
      Array.from({ length: 70 }, (_, index) => ({
        id: `route-${index}`,
        title: `Walk ${index}`,
        startedAt: Date.UTC(2026, 5, 1) - index * 86_400_000,
        pointCount: 5,
      })),
    ),
  );

  await page.mouse.move(200, 500);
  await expect(async () => {
    await page.mouse.wheel(0, 1500);
    await expect(page.getByText('Walk 69', { exact: true })).toBeInViewport({ timeout: 500 });
  }).toPass({ timeout: 60_000 });
});

test('a search result opens its route', async ({ page }) => {
  await openApp(page, { hasDemoJournal: true, path: '/search' });

  await page.getByRole('searchbox').fill('EUCALYPTUS');
  await expectNoAxeViolations(page);
  await page.getByRole('button', { name: /^Up to Buena Vista.*eucalyptus/ }).click();

  await expect(page.getByRole('tab', { name: 'Timeline' })).toBeVisible();
});
