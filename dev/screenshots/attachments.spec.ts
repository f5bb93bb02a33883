import type { Page } from '@playwright/test';

import { openApp, simulateWalk, test, waitUntilSettled } from '@/test/helpers/preview';

import { takeScreenshot } from './takeScreenshot';

const NOTE =
  'Stopped on the bench by the cypress. I noticed that my shoulders had dropped for the first time today. ';

function pressButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true }).click();
}

async function startWalk(page: Page, isFullVersion = true) {
  await openApp(page, { isFullVersion });
  await pressButton(page, 'Start');
  await page.getByRole('button', { name: 'Add', exact: true }).waitFor();
  await simulateWalk(page, 300);
}

async function chooseFromAddMenu(page: Page, title: string) {
  await pressButton(page, 'Add');
  await waitUntilSettled(page);
  await pressButton(page, new RegExp(`^${title},`));
}

function advanceClock(page: Page, durationS: number) {
  return page.evaluate((durationMs) => {
    ambleline.previewState.setState((state) => ({
      clockOffsetMs: state.clockOffsetMs + durationMs,
    }));
  }, durationS * 1000);
}

async function stopWalk(page: Page) {
  await pressButton(page, 'Stop');
  await pressButton(page, 'Stop walk');
}

test('Mood and Note', async ({ page }) => {
  await startWalk(page, false);
  await chooseFromAddMenu(page, 'Photo');
  await page.getByText('Photo added').waitFor({ state: 'attached' });
  await page.getByText('Photo added').waitFor({ state: 'detached' });
  await pressButton(page, 'Add');
  await takeScreenshot(page, 'add-menu-locked');

  await pressButton(page, /^Mood,/);
  await takeScreenshot(page, 'mood-empty');
  await page.getByRole('radio', { name: 'Thoughtful' }).click();
  await page.getByRole('textbox').fill('Quiet after the hill');
  await takeScreenshot(page, 'mood-filled');
  await page.getByRole('textbox').fill(NOTE.repeat(3).slice(0, 280));
  await takeScreenshot(page, 'mood-at-limit');
  await pressButton(page, 'Save mood');

  await chooseFromAddMenu(page, 'Note');
  await takeScreenshot(page, 'note-empty');
  await page.getByRole('textbox').fill(NOTE);
  await takeScreenshot(page, 'note-filled');
  await page.getByRole('textbox').fill(NOTE.repeat(20).slice(0, 2000));
  await takeScreenshot(page, 'note-at-limit');
  await pressButton(page, 'Save note');

  await stopWalk(page);
  await pressButton(page, 'Save');
  await page.getByRole('tab', { name: 'Timeline' }).click();
  await pressButton(page, /^Photo,/);
  await takeScreenshot(page, 'attachment-confirm-delete');
  await pressButton(page, 'Cancel');
  await pressButton(page, /^Thoughtful,/);
  await takeScreenshot(page, 'attachment-actions');
  await pressButton(page, 'Edit mood');
  await takeScreenshot(page, 'mood-edit');
});

test('Audio, camera and their failures', async ({ page }) => {
  await startWalk(page);
  await pressButton(page, 'Add');
  await takeScreenshot(page, 'add-menu');

  await pressButton(page, /^Audio,/);
  await takeScreenshot(page, 'audio-empty');
  await pressButton(page, 'Start recording');
  await page.waitForTimeout(3000);
  await takeScreenshot(page, 'audio-recording');
  await pressButton(page, 'Discard clip');
  await takeScreenshot(page, 'audio-confirm-discard');
  await pressButton(page, 'Keep recording');
  await advanceClock(page, 570);
  await takeScreenshot(page, 'audio-near-limit');
  await page.evaluate(() => ambleline.device.audioRecorder.interruptRecording());
  await page.getByText(/^Audio was interrupted/).waitFor();
  await takeScreenshot(page, 'audio-interrupted');
  await simulateWalk(page, 30);

  await page.evaluate(() => {
    const { audioRecorder, camera } = ambleline.device;
    audioRecorder.permission = 'denied';
    camera.permission = 'denied';
  });
  await chooseFromAddMenu(page, 'Audio');
  await takeScreenshot(page, 'microphone-refused');
  await pressButton(page, 'Not now');
  await pressButton(page, /^Photo,/);
  await takeScreenshot(page, 'camera-refused');
  await pressButton(page, 'Not now');

  await page.evaluate(() => {
    const { camera, fileStorage } = ambleline.device;
    camera.permission = 'granted';
    camera.outcome = 'cancel';
    fileStorage.getFreeSpaceBytes = async () => 0;
    fileStorage.copyFile = () => Promise.reject(new Error('ENOSPC: the disk is full'));
  });
  await waitUntilSettled(page);
  await pressButton(page, /^Photo,/);
  await takeScreenshot(page, 'camera-cancelled');
  await page.evaluate(() => (ambleline.device.camera.outcome = 'capture'));
  await pressButton(page, /^Video,/);
  await takeScreenshot(page, 'video-low-storage');
  await pressButton(page, 'Record anyway');
  await page.getByRole('button', { name: 'Try again' }).waitFor();
  await takeScreenshot(page, 'capture-save-failed');
});

test('Library photos in Save Route', async ({ page }) => {
  await startWalk(page);
  await page.evaluate(async () => {
    const { photoLibrary, clock } = ambleline.device;
    photoLibrary.permission = 'limited';
    for (const ageMinutes of [4, 3, 2, 1]) {
      await photoLibrary.takeSystemPhoto({ takenAt: clock.getTimeMs() - ageMinutes * 60_000 });
    }
  });
  await stopWalk(page);
  await page.getByRole('button', { name: 'Open settings' }).scrollIntoViewIfNeeded();
  await takeScreenshot(page, 'library-notice');

  await pressButton(page, 'Choose photos');
  await page.getByText('4 photos from your library').waitFor();
  await page.getByRole('button', { name: 'Open settings' }).scrollIntoViewIfNeeded();
  await takeScreenshot(page, 'library-picked-photos');
});
