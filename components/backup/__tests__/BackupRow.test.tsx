import { screen } from '@testing-library/react-native';

import { resolveMediaUri } from '@/lib/journal/journal';
import type { Settings } from '@/lib/settings/settings';
import { insertRouteWithPhoto, suspendChecksums } from '@/test/helpers/backupHelpers';
import { pressControl, renderApp } from '@/test/helpers/renderApp';
import { createTestDevice, type TestDevice } from '@/test/helpers/testDevice';

/** Has walks from 1, 8 and 9 January. The clock reads 10 January. */
async function createDeviceWithRoutes(settings: Partial<Settings> = {}) {
  const device = await createTestDevice(settings);
  for (const day of [1, 8, 9]) {
    await insertRouteWithPhoto(device.journal, {
      id: `day-${day}`,
      startedAt: Date.UTC(2027, 0, day),
    });
  }
  return device;
}

async function startBackup(device: TestDevice) {
  const services = await renderApp(device, { path: '/settings' });
  await pressControl(/^Backup/);
  await pressControl('Make a backup');
  return { getLastBackupAt: () => services.settings.store.getState().lastBackupAt };
}

function listZipUris({ storage }: TestDevice) {
  return [...storage.files.keys()].filter((uri) => uri.endsWith('.zip'));
}

it.each([
  [null, '3 walks, never backed up'],
  [Date.UTC(2027, 0, 5), '2 walks since 5 January'],
  [Date.UTC(2026, 11, 5), '3 walks since 5 December 2026'],
  [Date.UTC(2027, 0, 10), 'Last backup 10 January'],
])('describes lastBackupAt %s as "%s"', async (lastBackupAt, expectedText) => {
  await renderApp(await createDeviceWithRoutes({ lastBackupAt }), { path: '/settings' });
  expect(await screen.findByRole('button', { name: `Backup, ${expectedText}` })).toBeOnTheScreen();
});

it('offers no backup of an empty journal', async () => {
  await renderApp(await createTestDevice(), { path: '/settings' });
  await pressControl('Backup, No walks to back up yet');
  expect(await screen.findByText(/^There is nothing to back up yet/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Make a backup' })).toBeNull();
});

it('sets lastBackupAt after a copy to a directory', async () => {
  const device = await createDeviceWithRoutes();
  const { getLastBackupAt } = await startBackup(device);
  await pressControl('Save to a folder');
  await screen.findByRole('heading', { name: 'Backup saved' });
  expect(getLastBackupAt()).toBe(device.clock.getTimeMs());
});

it('does not set lastBackupAt when the directory picker is cancelled', async () => {
  const device = await createDeviceWithRoutes();
  device.documentPicker.saveOutcome = 'cancelled';
  const { getLastBackupAt } = await startBackup(device);
  await pressControl('Save to a folder');
  expect(getLastBackupAt()).toBeNull();
});

it('reports a failed copy and does not set lastBackupAt', async () => {
  const device = await createDeviceWithRoutes();
  device.documentPicker.saveOutcome = 'error';
  const { getLastBackupAt } = await startBackup(device);
  await pressControl('Save to a folder');
  expect(await screen.findByText(/^Could not save the backup there/)).toBeOnTheScreen();
  expect(getLastBackupAt()).toBeNull();
});

it('hands the zip to the share dialog', async () => {
  const device = await createDeviceWithRoutes();
  await startBackup(device);
  await pressControl('Share the file');
  expect(device.shareDialog.sharedFiles).toEqual([
    {
      uri: expect.stringMatching(/Ambleline-backup-2027-01-10-081200\.zip$/),
      mimeType: 'application/zip',
    },
  ]);
});

it.each([
  ['Yes, I saved it', Date.UTC(2027, 0, 10, 8, 12)],
  ['Not yet', null],
])('after sharing, "%s" leaves lastBackupAt at %s', async (answer, expectedLastBackupAt) => {
  const { getLastBackupAt } = await startBackup(await createDeviceWithRoutes());
  await pressControl('Share the file');
  await pressControl(answer);
  expect(getLastBackupAt()).toBe(expectedLastBackupAt);
});

it('deletes the temporary zip when the sheet closes', async () => {
  const device = await createDeviceWithRoutes();
  await startBackup(device);
  await pressControl('Close');
  expect(listZipUris(device)).toEqual([]);
});

it('keeps a shared zip for the receiving app when the sheet closes', async () => {
  const device = await createDeviceWithRoutes();
  await startBackup(device);
  await pressControl('Share the file');
  await pressControl('Close');
  expect(listZipUris(device)).toEqual([device.shareDialog.sharedFiles[0]!.uri]);
});

it('cannot be closed while the copy is being saved', async () => {
  const device = await createDeviceWithRoutes();
  device.documentPicker.saveCopy = () => new Promise(() => {});
  await startBackup(device);
  await pressControl('Save to a folder');
  expect(screen.queryByRole('button', { name: 'Close' })).toBeNull();
});

it('reports a media file that the phone has lost', async () => {
  const device = await createDeviceWithRoutes();
  await device.storage.deletePath(resolveMediaUri(device.journal, 'media/day-8.jpg'));
  await startBackup(device);
  expect(await screen.findByText(/^1 media file could not be found/)).toBeOnTheScreen();
});

it('says when there is not enough free space', async () => {
  const device = await createDeviceWithRoutes();
  device.storage.freeSpaceBytes = 1000;
  await startBackup(device);
  expect(await screen.findByText(/^There is not enough free space/)).toBeOnTheScreen();
});

it('keeps the screen on only while the backup is being made', async () => {
  const device = await createDeviceWithRoutes();
  const resumeChecksums = suspendChecksums(device.journal, /day-8/);
  await startBackup(device);
  await screen.findByRole('progressbar', { name: 'Packing your walks' });
  expect(device.keepAwake.isActive).toBe(true);

  resumeChecksums();
  await screen.findByRole('heading', { name: 'Save your backup' });
  expect(device.keepAwake.isActive).toBe(false);
});

it('returns to the start, with no error, after Cancel', async () => {
  const device = await createDeviceWithRoutes();
  const resumeChecksums = suspendChecksums(device.journal, /day-8/);
  await startBackup(device);
  await pressControl('Cancel');
  resumeChecksums();
  expect(await screen.findByRole('button', { name: 'Make a backup' })).toBeOnTheScreen();
  expect(screen.queryByText(/^Could not/)).toBeNull();
});
