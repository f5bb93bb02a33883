import { openApp, test } from '@/test/helpers/preview';

import { takeScreenshot } from './takeScreenshot';

const pressButton = (page, name) => page.getByRole('button', { name, exact: true }).click();

test('Onboarding', async ({ page }) => {
  await openApp(page, { isFreshInstall: true });
  for (const panelName of ['recording', 'media', 'privacy']) {
    await takeScreenshot(page, `onboarding-${panelName}`);
    await pressButton(page, 'Continue');
  }
  await takeScreenshot(page, 'onboarding-location');
  await pressButton(page, 'Allow location');
  await takeScreenshot(page, 'onboarding-always-after-granted');
  await pressButton(page, 'Not now');
  await page.evaluate(() => (ambleline.device.photoLibrary.promptAnswer = 'denied'));
  await pressButton(page, 'Allow photos');
  await takeScreenshot(page, 'onboarding-photos-refused');
  await pressButton(page, 'Continue');
  await takeScreenshot(page, 'onboarding-microphone');
});

test('Settings', async ({ page }) => {
  await openApp(page, { hasDemoJournal: true, path: '/settings' });
  await takeScreenshot(page, 'settings-full');
  await pressButton(page, 'Delete all routes');
  await takeScreenshot(page, 'settings-delete-all');
  await pressButton(page, 'Cancel');
  await takeScreenshot(page, 'settings-full-end');
  await pressButton(page, 'About and privacy');
  await takeScreenshot(page, 'settings-about');
  await page.getByRole('button', { name: /^Licences/ }).click();
  await takeScreenshot(page, 'settings-licences');
  await pressButton(page, 'fflate, MIT');
  await takeScreenshot(page, 'settings-licence-text');
});

test('App lock', async ({ page }) => {
  const setResult = (result) =>
    page.evaluate((value) => (ambleline.device.authenticator.result = value), result);
  const setLifecycleState = (state) =>
    page.evaluate((value) => ambleline.device.lifecycle.setState(value), state);
  const lockSwitch = page.getByRole('switch', { name: /^App lock/ });

  await openApp(page, { path: '/settings' });
  await setResult('noPasscode');
  await lockSwitch.click();
  await takeScreenshot(page, 'lock-needs-passcode');
  await pressButton(page, 'OK');
  await setResult('success');
  await lockSwitch.click();
  await setLifecycleState('inactive');
  await takeScreenshot(page, 'lock-app-switcher');
  await setLifecycleState('background');
  await takeScreenshot(page, 'lock-locked');
  await setResult('failed');
  await setLifecycleState('active');
  await takeScreenshot(page, 'lock-failed');
  await setResult('noPasscode');
  await pressButton(page, 'Unlock');
  await takeScreenshot(page, 'lock-passcode-removed');
});

test('Paywall', async ({ page }) => {
  const configureStore = (fields) =>
    page.evaluate((values) => void Object.assign(ambleline.device.billingService, values), fields);
  const setStoreState = (state) =>
    page.evaluate((value) => ambleline.device.billingService.setState(value), state);
  const buy = async (purchaseOutcome) => {
    await configureStore({ purchaseOutcome });
    await pressButton(page, 'Buy · £6.99');
  };

  await openApp(page, { isFullVersion: false });
  await page.evaluate(() => ambleline.insertSyntheticRoutes([{ id: 'a', moods: ['😌'] }]));
  await configureStore({ delayMs: 5000 });
  await pressButton(page, 'Start');
  await takeScreenshot(page, 'paywall-loading-price');
  await buy('cancelled');
  await takeScreenshot(page, 'paywall-buying');
  await page.getByText(/Purchase cancelled/).waitFor();
  await takeScreenshot(page, 'paywall-cancelled');
  await configureStore({ delayMs: 0 });
  await pressButton(page, 'Restore');
  await takeScreenshot(page, 'paywall-nothing-to-restore');
  await pressButton(page, 'Not now');

  await pressButton(page, 'Settings');
  await takeScreenshot(page, 'settings-free');
  await setStoreState('error');
  await page.getByRole('button', { name: /^Upgrade/ }).click();
  await takeScreenshot(page, 'paywall-store-unavailable');
  await setStoreState('none');
  await pressButton(page, 'Try again');
  await buy('pending');
  await takeScreenshot(page, 'paywall-pending');
  await setStoreState('purchased');
  await takeScreenshot(page, 'paywall-unlocked');
});
