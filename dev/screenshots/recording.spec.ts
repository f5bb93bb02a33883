import type { Page } from '@playwright/test';

import type { LocationAccess } from '@/lib/recording/locationService';
import { openApp, simulateWalk, test, waitForLaunch } from '@/test/helpers/preview';

import { takeScreenshot } from './takeScreenshot';

function pressButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true }).last().click();
}

async function startRecording(page: Page) {
  await pressButton(page, 'Start');
  await page.getByRole('timer').waitFor();
}

async function addMood(page: Page, moodName: string) {
  await pressButton(page, 'Add');
  await pressButton(page, /^Mood/);
  await page.getByRole('radio', { name: moodName }).click();
  await pressButton(page, 'Save mood');
  await page.getByText('Mood added').waitFor({ state: 'visible' });
  await page.getByText('Mood added').waitFor({ state: 'hidden' });
}

/** Walks with the phone in a pocket, so that the map is drawn once instead of for each batch. */
async function walkInBackground(page: Page, durationS: number) {
  await page.evaluate(() => ambleline.device.lifecycle.setState('background'));
  await simulateWalk(page, durationS);
  await page.evaluate(() => ambleline.device.lifecycle.setState('active'));
}

function advanceClock(page: Page, durationMs: number) {
  return page.evaluate((offsetMs) => {
    const { previewState } = ambleline;
    previewState.setState({ clockOffsetMs: previewState.getState().clockOffsetMs + offsetMs });
  }, durationMs);
}

function setGpsQuality(page: Page, gpsQuality: 'good' | 'weak' | 'lost') {
  return page.evaluate(
    (quality) => ambleline.previewState.setState({ gpsQuality: quality }),
    gpsQuality,
  );
}

function setLocationAccess(page: Page, access: Partial<LocationAccess>) {
  return page.evaluate((changes) => {
    Object.assign(ambleline.device.location.access, changes);
    return ambleline.services.recorder.refreshLocation();
  }, access);
}

/** Stands for 70 s where the walker is. */
function simulateStanding(page: Page) {
  return page.evaluate(() => {
    const { previewState, services, device } = ambleline;
    const { lat, lon } = services.recorder.getCurrentStamp();
    previewState.setState({ clockOffsetMs: previewState.getState().clockOffsetMs + 70_000 });
    const t = services.clock.getTimeMs();
    return device.location.deliverFixes([
      { t, lat: lat!, lon: lon!, altM: null, accuracyM: 4, speedMps: 0 },
    ]);
  });
}

test('Recording and Save Route', async ({ page }) => {
  await openApp(page);
  await page.evaluate(() => ambleline.services.settings.updateSettings({ autoPause: true }));
  await startRecording(page);
  await takeScreenshot(page, 'recording-waiting');

  await walkInBackground(page, 240);
  await addMood(page, 'Thoughtful');
  await walkInBackground(page, 300);
  await takeScreenshot(page, 'recording-good-signal');

  await page.mouse.move(120, 220);
  await page.mouse.down();
  await page.mouse.move(190, 260, { steps: 5 });
  await page.mouse.up();
  await takeScreenshot(page, 'recording-panned');
  await pressButton(page, 'Recentre the map');

  await simulateStanding(page);
  await takeScreenshot(page, 'recording-auto-paused');

  await setGpsQuality(page, 'weak');
  await walkInBackground(page, 60);
  await takeScreenshot(page, 'recording-weak-signal');
  await setGpsQuality(page, 'lost');
  await walkInBackground(page, 30);
  await takeScreenshot(page, 'recording-lost-signal');

  await setGpsQuality(page, 'good');
  await walkInBackground(page, 300);
  await advanceClock(page, 3_000_000);
  await walkInBackground(page, 10);
  await pressButton(page, 'Pause');
  await takeScreenshot(page, 'recording-paused');

  await pressButton(page, 'Back to Routes');
  await takeScreenshot(page, 'routes-recording-bar');
  await pressButton(page, /Return to your walk/);

  await pressButton(page, 'Stop');
  await takeScreenshot(page, 'recording-stop-confirmation');
  await pressButton(page, 'Stop walk');
  await page.getByRole('textbox', { name: 'Title' }).waitFor();
  await takeScreenshot(page, 'save-route');

  await page.getByRole('textbox', { name: 'Title' }).fill('A very long way round '.repeat(4));
  await page.getByText('Add a closing mood or note').scrollIntoViewIfNeeded();
  await takeScreenshot(page, 'save-route-invalid-title');
  await pressButton(page, 'Discard');
  await takeScreenshot(page, 'save-route-discard-confirmation');
});

test('Recording on the free tier', async ({ page }) => {
  await openApp(page, { isFullVersion: false });
  await setLocationAccess(page, { background: 'undetermined' });
  await startRecording(page);
  await walkInBackground(page, 200);
  await takeScreenshot(page, 'recording-countdown-while-using');

  await pressButton(page, 'Allow Always');
  await page.evaluate(() => ambleline.streetTilesEnabledStore.setState(false));
  await walkInBackground(page, 880);
  await takeScreenshot(page, 'recording-limit-warning');

  await setLocationAccess(page, { background: 'denied' });
  await pressButton(page, 'Pause');
  await takeScreenshot(page, 'recording-two-banners');

  await walkInBackground(page, 120);
  await page.getByRole('textbox', { name: 'Title' }).waitFor();
  await takeScreenshot(page, 'save-route-free-limit');

  await page.evaluate(() => ambleline.device.billingService.setState('purchased'));
  await page.getByRole('button', { name: 'Keep walking' }).waitFor();
  await takeScreenshot(page, 'save-route-limit-lifted');
  await pressButton(page, 'Keep walking');
  await advanceClock(page, 28 * 3_600_000);
  await takeScreenshot(page, 'recording-second-day');
});

test('Recording without location', async ({ page }) => {
  await openApp(page);
  await setLocationAccess(page, { foreground: 'denied' });
  await pressButton(page, 'Start');
  await takeScreenshot(page, 'start-location-denied');
  await pressButton(page, 'Walk without a path');
  await takeScreenshot(page, 'recording-location-denied');

  await setLocationAccess(page, { foreground: 'granted', areServicesEnabled: false });
  await takeScreenshot(page, 'recording-location-off');
  await setLocationAccess(page, { areServicesEnabled: true, isPrecise: false });
  await takeScreenshot(page, 'recording-location-approximate');

  await setLocationAccess(page, { isPrecise: true });
  await setGpsQuality(page, 'lost');
  await walkInBackground(page, 120);
  await takeScreenshot(page, 'recording-no-signal-yet');

  await page.goto('/');
  await waitForLaunch(page);
  await takeScreenshot(page, 'routes-resume-or-finish');
  await pressButton(page, 'Finish');
  await page.getByRole('textbox', { name: 'Title' }).waitFor();
  await takeScreenshot(page, 'save-route-no-track');
});
