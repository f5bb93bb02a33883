import { expect } from '@playwright/test';

import { expectNoAxeViolations, openApp, test, waitForLaunch } from '@/test/helpers/preview';

test('a purchase from Settings survives a reload', async ({ page }) => {
  await openApp(page, { isFullVersion: false, path: '/settings' });
  await expectNoAxeViolations(page);

  await page.getByRole('button', { name: /^Upgrade/ }).click();
  await expectNoAxeViolations(page);
  await page.getByRole('button', { name: 'Buy · £6.99' }).click();
  await page.getByRole('button', { name: 'Continue' }).click();
  await page.reload();
  await waitForLaunch(page);

  await expect(page.getByText('Unlocked. Thank you.')).toBeVisible();
});

test('a tap on the backdrop closes a sheet', async ({ page }) => {
  await openApp(page, { isFullVersion: false, path: '/settings' });
  await page.getByRole('button', { name: /^Upgrade/ }).click();
  await page.getByRole('button', { name: 'Buy · £6.99' }).waitFor();

  await page.mouse.click(200, 80);

  await expect(page.getByRole('dialog')).toHaveCount(0);
});

test('About and Licences are accessible', async ({ page }) => {
  await openApp(page, { path: '/about' });
  await expectNoAxeViolations(page);

  await page.getByRole('button', { name: /^Licences/ }).click();

  await expectNoAxeViolations(page);
});

test('the app lock covers the journal until it is unlocked', async ({ page }) => {
  await openApp(page);
  await page.evaluate(async () => {
    await ambleline.services.appLock.setEnabled(true);
    ambleline.device.lifecycle.setState('background');
  });
  await expect(page.getByRole('heading', { name: 'Routes', exact: true })).toHaveCount(0);
  await expectNoAxeViolations(page);

  await page.evaluate(() => ambleline.device.lifecycle.setState('active'));

  await expect(page.getByRole('heading', { name: 'Routes', exact: true })).toBeVisible();
});
