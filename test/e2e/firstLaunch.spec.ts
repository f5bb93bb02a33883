import { expect } from '@playwright/test';

import { expectNoAxeViolations, openApp, test } from '@/test/helpers/preview';

test('a newcomer goes through Onboarding to an empty Routes', async ({ page }) => {
  await openApp(page, { isFreshInstall: true });
  await expectNoAxeViolations(page);
  await page.getByRole('button', { name: 'Skip' }).click();
  await expectNoAxeViolations(page);

  for (const name of ['Allow location', 'Allow always', 'Allow photos', 'Allow microphone']) {
    await page.getByRole('button', { name }).click();
  }

  await expect(page.getByText('No routes yet')).toBeVisible();
  await expectNoAxeViolations(page);
});

test('a wide window shows the app in a frame, beside the preview control', async ({ page }) => {
  await page.setViewportSize({ width: 1280, height: 900 });
  await page.goto('/');
  const app = page.frameLocator('iframe');
  await app.getByRole('button', { name: 'Skip' }).click({ timeout: 150_000 });
  for (let stepIndex = 0; stepIndex < 3; stepIndex++) {
    await app.getByRole('button', { name: 'Not now' }).click();
  }

  await page.getByText('Preview', { exact: true }).click();
  await page.getByRole('button', { name: 'Load demo journal' }).click();

  await expect(app.getByText('Up to Buena Vista')).toBeVisible();
});
