import { act, screen } from '@testing-library/react-native';
import { strToU8 } from 'fflate';

import { listSavedRouteIds } from '@/lib/backup/backupQueries';
import {
  createBackupBytes,
  createJournalWithRoutes,
  insertRouteWithPhoto,
  suspendChecksums,
} from '@/test/helpers/backupHelpers';
import { pressControl, renderApp } from '@/test/helpers/renderApp';
import { createTestDevice, type TestDevice } from '@/test/helpers/testDevice';

const RESTORE_ROW = 'Restore, From a backup file';

/** Has routes c and d, and picks a backup of routes a, b and c. */
async function createDeviceWithBackup() {
  const device = await createTestDevice();
  for (const id of ['c', 'd']) await insertRouteWithPhoto(device.journal, { id });
  const bytes = await createBackupBytes(await createJournalWithRoutes('a', 'b', 'c'));
  device.documentPicker.documentToPick = { name: 'backup.zip', bytes };
  return device;
}

async function pickBackup(device: TestDevice) {
  await renderApp(device, { path: '/settings' });
  await pressControl(RESTORE_ROW);
}

it('previews the route count and the date of the backup', async () => {
  await pickBackup(await createDeviceWithBackup());
  expect(await screen.findByText('3 routes')).toBeOnTheScreen();
  expect(screen.getByText(/^Backed up 10 January, 0?8:12$/)).toBeOnTheScreen();
});

it('reports the added and skipped counts of a merge', async () => {
  await pickBackup(await createDeviceWithBackup());
  await pressControl(/^Merge, Adds 2 routes/);
  expect(await screen.findByText('2 routes added')).toBeOnTheScreen();
  expect(screen.getByText('1 skipped: already on this phone')).toBeOnTheScreen();
});

it('warns that Replace deletes a route that the backup lacks', async () => {
  await pickBackup(await createDeviceWithBackup());
  await pressControl('Replace, Removes your 2 routes first');
  expect(await screen.findByText(/^1 route on this phone is not in the backup/)).toBeOnTheScreen();
});

it('replaces the routes after the confirmation', async () => {
  const device = await createDeviceWithBackup();
  await pickBackup(device);
  await pressControl(/^Replace, Removes/);
  await pressControl('Replace 2 routes');
  await screen.findByRole('heading', { name: 'Restore complete' });
  expect(await listSavedRouteIds(device.journal.database)).toEqual(['a', 'b', 'c']);
});

it('returns to the preview with nothing changed after Cancel', async () => {
  const device = await createDeviceWithBackup();
  const resumeChecksums = suspendChecksums(device.journal, /media/);
  await pickBackup(device);
  await pressControl(/^Merge/);
  await pressControl('Cancel');
  resumeChecksums();
  await screen.findByRole('heading', { name: 'Restore this backup' });
  expect(await listSavedRouteIds(device.journal.database)).toEqual(['c', 'd']);
});

it('deletes its copy of the backup when the preview is closed', async () => {
  const device = await createDeviceWithBackup();
  await pickBackup(device);
  await pressControl('Close');
  expect([...device.storage.files.keys()].filter((uri) => uri.includes('temporary'))).toEqual([]);
});

it('opens no sheet when the picker is cancelled', async () => {
  await pickBackup(await createTestDevice());
  expect(screen.queryByRole('button', { name: 'Close' })).toBeNull();
});

it('lets the user choose another file after one that is not a backup', async () => {
  const device = await createDeviceWithBackup();
  const backupDocument = device.documentPicker.documentToPick;
  device.documentPicker.documentToPick = { name: 'walk.gpx', bytes: strToU8('<gpx/>') };
  await pickBackup(device);
  await screen.findByText('Backup file is damaged or unsupported');

  device.documentPicker.documentToPick = backupDocument;
  await pressControl('Choose a file');

  expect(await screen.findByText('3 routes')).toBeOnTheScreen();
});

it('reports insufficient space for the file', async () => {
  const device = await createDeviceWithBackup();
  device.storage.freeSpaceBytes = 1000;
  await pickBackup(device);
  expect(await screen.findByText(/^There is not enough free space/)).toBeOnTheScreen();
});

it('is refused during a recording', async () => {
  const { recorder } = await renderApp(await createDeviceWithBackup(), { path: '/settings' });
  await act(() => recorder.start());
  await pressControl(RESTORE_ROW);
  expect(await screen.findByText(/^Finish your current walk first/)).toBeOnTheScreen();
});
