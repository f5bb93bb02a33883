import { expect, type Page } from '@playwright/test';

import { expectNoAxeViolations, openApp, test } from '@/test/helpers/preview';

async function openDemoRoute(page: Page, tab: string) {
  await openApp(page, { hasDemoJournal: true, path: '/route/demo-1' });
  await page.getByRole('tab', { name: tab }).click();
}

test('previews a marker, then renames the route', async ({ page }) => {
  await openDemoRoute(page, 'Map');
  await expectNoAxeViolations(page);

  await page.getByRole('button', { name: /^Anxious at/ }).click();
  await expect(page.getByRole('dialog')).toContainText('Still going over yesterday’s call.');
  await expectNoAxeViolations(page);
  await page.getByRole('button', { name: 'Close' }).click();

  await page.getByRole('button', { name: 'More actions' }).click();
  await page.getByRole('button', { name: 'Edit title and description' }).click();
  await page.getByRole('textbox', { name: 'Title' }).fill('Over the hill');
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByRole('heading', { name: 'Over the hill' })).toBeVisible();
});

test('plays audio and video from the Timeline', async ({ page }) => {
  await openDemoRoute(page, 'Timeline');
  await expectNoAxeViolations(page);

  await page.getByRole('button', { name: 'Play audio' }).click();
  await expect(page.getByRole('slider')).not.toHaveAttribute('aria-valuenow', '0');

  await page.mouse.wheel(0, 5000);
  await page.getByRole('button', { name: 'Play video' }).click();
  await expect
    .poll(() => page.locator('video').evaluate((video: HTMLVideoElement) => video.currentTime))
    .toBeGreaterThan(0);
});

test('swipes and zooms photos from the Report', async ({ page }) => {
  await openDemoRoute(page, 'Report');
  await expectNoAxeViolations(page);
  await page
    .getByRole('button', { name: /^Photo at/ })
    .first()
    .click();
  await expect(page.getByText('1 of 3')).toBeVisible();
  await expectNoAxeViolations(page);

  await page.mouse.move(340, 420);
  await page.mouse.down();
  await page.mouse.move(40, 420, { steps: 10 });
  await page.mouse.up();
  await expect(page.getByText('2 of 3')).toBeVisible();

  await page.mouse.dblclick(195, 420, { delay: 30 });
  const photo = page.getByTestId('viewer-photo').nth(1);
  await expect.poll(async () => (await photo.boundingBox())!.width).toBeGreaterThan(2 * 390);
});

test('drags Replay to the end of the walk', async ({ page }) => {
  await openDemoRoute(page, 'Report');
  await page.getByRole('button', { name: 'Replay' }).click();
  await expect(page.getByTestId('replay-card')).toBeVisible();
  await page.getByRole('button', { name: 'Pause replay' }).click();

  const axis = (await page.getByRole('slider').boundingBox())!;
  await page.mouse.move(axis.x + axis.width - 30, axis.y + 40);
  await page.mouse.down();
  await page.mouse.move(axis.x + axis.width + 18, axis.y + 40, { steps: 8 });
  await page.mouse.up();

  await expect(page.getByRole('button', { name: 'Replay again' })).toBeVisible();
  await expect(page.getByTestId('replay-card')).toContainText('Calm');
  await expectNoAxeViolations(page);
});
