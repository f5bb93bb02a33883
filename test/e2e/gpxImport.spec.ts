import { expect } from '@playwright/test';

import { createSyntheticGpx } from '@/dev/fakes/syntheticGpx';
import { pickGpxFile } from '@/test/helpers/gpxPicker';
import { expectNoAxeViolations, openApp, test } from '@/test/helpers/preview';

test('imports a GPX file after a purchase at the route limit', async ({ page }) => {
  await openApp(page, { isFullVersion: false, path: '/settings' });
  await page.evaluate(() =>
    ambleline.insertSyntheticRoutes([{ id: 'free-route', startedAt: Date.UTC(2026, 5, 1) }]),
  );

  await pickGpxFile(page, createSyntheticGpx(121));
  await page.getByRole('button', { name: /^Buy/ }).click();
  await page.getByRole('button', { name: 'Continue' }).click();
  await expect(page.getByRole('heading', { name: 'Walk imported' })).toBeVisible();
  await expectNoAxeViolations(page);
  await page.getByRole('button', { name: 'Open walk' }).click();

  await expect(page.getByRole('heading', { name: 'Canal path' })).toBeVisible();
});

test('cancels the import of a file near the size limit', async ({ page }) => {
  await openApp(page, { path: '/settings' });
  await pickGpxFile(page, createSyntheticGpx(200_000));
  await expect(page.getByRole('progressbar')).toHaveAttribute('aria-valuenow', /^[1-9]/);

  await page.getByRole('button', { name: 'Cancel' }).click();
  await page.getByRole('button', { name: 'Back', exact: true }).click();

  await expect(page.getByText('No routes yet')).toBeVisible();
});
