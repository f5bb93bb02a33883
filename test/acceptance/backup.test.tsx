import { screen } from '@testing-library/react-native';

import {
  captureSnapshot,
  createBackupBytes,
  createJournalWithRoutes,
  flipBitIn,
  insertRouteWithPhoto,
} from '@/test/helpers/backupHelpers';
import { pressControl, renderApp } from '@/test/helpers/renderApp';
import { createTestDevice } from '@/test/helpers/testDevice';

it('acceptance 9: returns 3 routes with their media after backup, delete all and restore', async () => {
  const device = await createTestDevice();
  for (const id of ['a', 'b', 'c']) {
    await insertRouteWithPhoto(device.journal, { id, title: `Walk ${id}` });
  }
  const expectedSnapshot = await captureSnapshot(device.journal);
  await renderApp(device, { path: '/settings' });

  await pressControl(/^Backup/);
  await pressControl('Make a backup');
  await pressControl('Save to a folder');
  await pressControl('Done');
  await pressControl('Delete all routes');
  await pressControl('Delete 3 routes');
  expect(device.listMediaPaths()).toEqual([]);

  device.documentPicker.documentToPick = device.documentPicker.savedDocuments[0]!;
  await pressControl(/^Restore, From a backup/);
  expect(await screen.findByText('3 routes')).toBeOnTheScreen();
  await pressControl('Restore');
  await pressControl('Done');
  await pressControl('Back');

  expect(await screen.findAllByRole('button', { name: /^Walk [abc]/ })).toHaveLength(3);
  expect(await captureSnapshot(device.journal)).toEqual(expectedSnapshot);
});

it('acceptance 10: shows the error for a corrupted zip and leaves the data unchanged', async () => {
  const device = await createTestDevice();
  await insertRouteWithPhoto(device.journal, { id: 'existing' });
  const expectedSnapshot = await captureSnapshot(device.journal);
  const archiveBytes = await createBackupBytes(await createJournalWithRoutes('a', 'b'));
  const bytes = flipBitIn(archiveBytes, 'photo of b');
  device.documentPicker.documentToPick = { name: 'backup.zip', bytes };
  await renderApp(device, { path: '/settings' });

  await pressControl(/^Restore, From a backup/);
  await pressControl(/^Replace, Removes/);
  await pressControl('Replace 1 route');

  expect(await screen.findByText('Backup file is damaged or unsupported')).toBeOnTheScreen();
  expect(await captureSnapshot(device.journal)).toEqual(expectedSnapshot);
});
