import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { FAKE_MAP_SNAPSHOT } from '@/dev/fakes/fakeMapSnapshot';
import type { SyntheticRouteOptions } from '@/dev/fakes/syntheticRoute';
import { flushPendingWork, pressControl, renderApp } from '@/test/helpers/renderApp';
import { createTestDevice, type TestDevice } from '@/test/helpers/testDevice';
import { insertSyntheticRoute } from '@/test/helpers/testJournal';

const NOTE = 'A heron by the weir';
const HIDE_ENDS = /^Hide start and end/;
const INCLUDE_NOTES = /^Include notes/;

let device: TestDevice;

beforeEach(async () => {
  device = await createTestDevice();
});

async function waitForPreview() {
  await screen.findByRole('button', { name: /^Share \w+$/, busy: false });
  await flushPendingWork();
}

async function openPreview(optionName: RegExp) {
  await pressControl('Share');
  await pressControl(optionName);
  await waitForPreview();
}

/** Opens an option of the Share sheet for a 2.1 km walk with one mood and one note. */
async function renderPreview(optionName: RegExp, options: Partial<SyntheticRouteOptions> = {}) {
  await insertSyntheticRoute(device.journal, {
    id: 'walk',
    pointCount: 301,
    moods: ['😌'],
    notes: [NOTE],
    ...options,
  });
  await renderApp(device, { path: '/route/walk' });
  await openPreview(optionName);
}

async function toggleSwitch(name: RegExp) {
  await pressControl(name, 'switch');
  await waitForPreview();
}

async function shareFile(buttonName: string) {
  await pressControl(buttonName);
  await waitFor(() => expect(device.shareDialog.sharedFiles).toHaveLength(1));
  await flushPendingWork();
  return device.shareDialog.sharedFiles[0]!;
}

/** Makes printing wait, and returns the function that lets it finish. */
function suspendPrinting() {
  let finishPrinting = () => {};
  const printing = new Promise<void>((resolve) => (finishPrinting = resolve));
  device.pdfPrinter.printToFile = () => printing;
  return () => act(async () => finishPrinting());
}

describe('ShareScreen', () => {
  it.each([
    [/^Picture/, 'Share picture', 'image/png'],
    [/^PDF summary/, 'Share PDF', 'application/pdf'],
    [/^Route package/, 'Share package', 'application/zip'],
  ])('hands the file of %s to the share dialog', async (optionName, buttonName, mimeType) => {
    await renderPreview(optionName);

    const file = await shareFile(buttonName);

    expect(file.mimeType).toBe(mimeType);
    expect(await device.storage.getFileSizeBytes(file.uri)).toBeGreaterThan(0);
  });

  it.each([
    [/^Picture/, true, false],
    [/^PDF summary/, true, false],
    [/^GPX file/, false, false],
    [/^Route package/, false, false],
  ])('opens %s with hidesEnds %s and includesNotes %s', async (name, hidesEnds, includesNotes) => {
    await renderPreview(name);

    expect(screen.getByRole('switch', { name: HIDE_ENDS, checked: hidesEnds })).toBeOnTheScreen();
    expect(
      screen.getByRole('switch', { name: INCLUDE_NOTES, checked: includesNotes }),
    ).toBeOnTheScreen();
  });

  it('puts a note on the picture only once it is switched on', async () => {
    await renderPreview(/^Picture/);
    expect(screen.queryByText(NOTE)).not.toBeOnTheScreen();

    await toggleSwitch(INCLUDE_NOTES);

    expect(screen.getByText(NOTE)).toBeOnTheScreen();
  });

  it('returns the switches to their defaults for the next share', async () => {
    await renderPreview(/^PDF summary/);
    await toggleSwitch(HIDE_ENDS);
    await toggleSwitch(INCLUDE_NOTES);
    await shareFile('Share PDF');

    await openPreview(/^PDF summary/);

    expect(screen.getByRole('switch', { name: HIDE_ENDS })).toBeChecked();
    expect(screen.getByRole('switch', { name: INCLUDE_NOTES })).not.toBeChecked();
  });

  it('cannot share the previous draft just after a switch', async () => {
    await renderPreview(/^GPX file/);

    fireEvent.press(screen.getByRole('switch', { name: HIDE_ENDS }));

    expect(screen.getByRole('button', { name: 'Share GPX' })).toBeDisabled();
    await waitForPreview();
  });

  it('credits the map of a snapshot', async () => {
    device.mapSnapshot.snapshot = FAKE_MAP_SNAPSHOT;

    await renderPreview(/^Picture/);

    expect(await screen.findByText(FAKE_MAP_SNAPSHOT.attribution)).toBeOnTheScreen();
  });

  it('drops the snapshot of the whole walk once its ends are hidden', async () => {
    device.mapSnapshot.snapshot = FAKE_MAP_SNAPSHOT;
    await renderPreview(/^PDF summary/);
    await toggleSwitch(HIDE_ENDS);
    device.mapSnapshot.createSnapshot = () => new Promise(() => {});
    await toggleSwitch(HIDE_ENDS);

    await shareFile('Share PDF');

    expect(device.pdfPrinter.printedHtml[0]).not.toContain(FAKE_MAP_SNAPSHOT.dataUri);
  });

  it('requests no snapshot for a short walk that is shown as a shape', async () => {
    await renderPreview(/^Picture/, { pointCount: 60 });

    expect(screen.getByText(/whole shape with no map/)).toBeOnTheScreen();
    expect(device.mapSnapshot.requestedViews).toEqual([]);
  });

  it('says so when hiding the ends leaves no point', async () => {
    await renderPreview(/^GPX file/, { pointCount: 10 });

    await toggleSwitch(HIDE_ENDS);

    expect(screen.getByText(/leaves nothing of this short walk/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Share GPX' })).toBeDisabled();
  });

  it('says that a walk with no track has no GPX file', async () => {
    await insertSyntheticRoute(device.journal, { id: 'walk', pointCount: 0 });

    await renderApp(device, { path: '/route/walk/share?format=gpx' });

    expect(await screen.findByText('No path to share')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Share GPX' })).not.toBeOnTheScreen();
  });

  it('shows progress while a slow file is prepared', async () => {
    const finishPrinting = suspendPrinting();
    await renderPreview(/^PDF summary/);

    await pressControl('Share PDF');

    expect(await screen.findByRole('progressbar', { name: 'Preparing your file' })).toBeVisible();
    await finishPrinting();
  });

  it.each(['Cancel', 'Back'])('opens no dialog after %s while preparing', async (buttonName) => {
    const finishPrinting = suspendPrinting();
    await renderPreview(/^PDF summary/);
    await pressControl('Share PDF');

    await pressControl(buttonName);
    await finishPrinting();
    await flushPendingWork();

    expect(device.shareDialog.sharedFiles).toEqual([]);
  });

  describe('when the app locks while a file is prepared', () => {
    beforeEach(async () => {
      const finishPrinting = suspendPrinting();
      await device.settings.updateSettings({ appLock: true });
      await renderPreview(/^PDF summary/);
      await pressControl('Share PDF');
      device.authenticator.result = 'cancelled';
      await act(async () => device.lifecycle.setState('background'));
      await act(async () => device.lifecycle.setState('active'));
      await finishPrinting();
      await flushPendingWork();
    });

    it('opens no dialog over the lock screen', () => {
      expect(device.shareDialog.sharedFiles).toEqual([]);
    });

    it('opens the dialog after the unlock', async () => {
      device.authenticator.result = 'success';

      const file = await shareFile('Unlock');

      expect(file.mimeType).toBe('application/pdf');
    });
  });

  it('shows a failure', async () => {
    device.pdfPrinter.error = new Error('Could not render');
    await renderPreview(/^PDF summary/);

    await pressControl('Share PDF');

    expect(await screen.findByText(/^Could not prepare this file/)).toBeOnTheScreen();
  });

  it('keeps the switches for another try after a failure', async () => {
    device.shareDialog.error = new Error('Another share request is open');
    await renderPreview(/^PDF summary/);
    await toggleSwitch(INCLUDE_NOTES);
    await pressControl('Share PDF');
    device.shareDialog.error = null;

    await shareFile('Share PDF');

    expect(device.pdfPrinter.printedHtml.at(-1)).toContain(NOTE);
  });

  it('says that an unknown route is gone', async () => {
    await renderApp(device, { path: '/route/missing/share?format=gpx' });

    expect(await screen.findByText('This route is no longer in your journal.')).toBeOnTheScreen();
  });
});
