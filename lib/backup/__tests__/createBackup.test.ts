import { unzipSync } from 'fflate';

import { createFakeImageProcessor } from '@/dev/fakes/fakeImageProcessor';
import { addMediaFile } from '@/lib/attachments/mediaAttachments';
import { resolveMediaUri, type Journal } from '@/lib/journal/journal';
import { deleteRoute } from '@/lib/routes/routeDeletion';
import {
  ARCHIVE_URI,
  captureSnapshot,
  computeSha256,
  createBackupBytes,
  createJournalWithRoutes,
  insertRouteWithPhoto,
  readJsonFile,
  restoreBackupBytes,
} from '@/test/helpers/backupHelpers';
import {
  createTestJournal,
  insertSyntheticRoute,
  type TestJournal,
} from '@/test/helpers/testJournal';

import { getBackupStatus } from '../backupQueries';
import { createBackupArchive, createTemporaryBackup } from '../createBackup';

function listTemporaryUris({ storage }: TestJournal) {
  return [...storage.files.keys()].filter((uri) => uri.startsWith(storage.temporaryDirectoryUri));
}

function runSql({ journal }: TestJournal, sql: string) {
  return journal.database.runTransaction((transaction) => transaction.run(sql));
}

it('writes the media, one JSON file per route, the settings and the manifest', async () => {
  const files = unzipSync(await createBackupBytes(await createJournalWithRoutes('a', 'b')));
  expect(Object.keys(files).sort()).toEqual([
    'manifest.json',
    'media/000001.jpg',
    'media/000002.jpg',
    'media/000003.jpg',
    'media/000004.jpg',
    'routes/00001-001.json',
    'routes/00002-001.json',
    'settings.json',
  ]);
});

it('lists every other file in the manifest, with its size and SHA-256', async () => {
  const source = await createJournalWithRoutes('a', 'b');
  const files = unzipSync(await createBackupBytes(source));
  expect(readJsonFile(files)).toEqual({
    formatVersion: 1,
    createdAt: source.clock.getTimeMs(),
    appSchemaVersion: 1,
    routeCount: 2,
    fileList: Object.entries(files)
      .filter(([path]) => path !== 'manifest.json')
      .map(([path, bytes]) => ({ path, sizeBytes: bytes.length, sha256: computeSha256(bytes) })),
    missingFileList: [],
  });
});

it('splits a long route into parts of 2,000 rows', async () => {
  const source = await createTestJournal();
  await insertSyntheticRoute(source.journal, { id: 'a', pointCount: 4001 });
  const files = unzipSync(await createBackupBytes(source));
  const pointCounts = Object.keys(files)
    .filter((path) => path.startsWith('routes/'))
    .map((path) => readJsonFile<{ points: unknown[] }>(files, path).points.length);
  expect(pointCounts).toEqual([2000, 2000, 1]);
});

it('has a decision for every table: backed up, or working state', async () => {
  const { journal } = await createTestJournal();
  const tables = await journal.database.selectAll<{ name: string }>(
    `SELECT name FROM sqlite_master WHERE type = 'table'`,
  );
  const backedUp = ['routes', 'track_points', 'pause_intervals', 'attachments', 'removed_assets'];
  const inSettingsFile = ['settings', 'entitlement_cache'];
  const workingState = ['recorder_state', 'pending_capture', 'unreferenced_paths'];
  expect(tables.map((table) => table.name).sort()).toEqual(
    [...backedUp, ...inSettingsFile, ...workingState].sort(),
  );
});

it('completes without a media file that the phone has lost, and counts it', async () => {
  const source = await createJournalWithRoutes('a', 'b');
  await source.storage.deletePath(resolveMediaUri(source.journal, 'media/a.jpg'));
  const backup = await createBackupArchive(source, ARCHIVE_URI);
  expect(backup).toMatchObject({ routeCount: 2, missingMediaCount: 1 });
});

it('fails instead of writing a row that restore would refuse', async () => {
  const source = await createJournalWithRoutes('a');
  await runSql(source, 'UPDATE track_points SET lat = 91');
  await expect(createBackupArchive(source, ARCHIVE_URI)).rejects.toThrow('lat');
});

it('does not set lastBackupAt', async () => {
  const source = await createJournalWithRoutes('a');
  await createBackupBytes(source);
  expect(source.settings.store.getState().lastBackupAt).toBeNull();
});

it('is refused during a recording', async () => {
  const source = await createJournalWithRoutes('a');
  await runSql(source, `UPDATE routes SET status = 'recording'`);
  await expect(createBackupBytes(source)).rejects.toMatchObject({ code: 'recordingInProgress' });
});

it('is refused when the archive would not fit', async () => {
  const source = await createTestJournal();
  await insertRouteWithPhoto(source.journal, { id: 'a' }, new Uint8Array(2 * 1024 ** 2));
  source.storage.freeSpaceBytes = 21 * 1024 ** 2;
  await expect(createBackupBytes(source)).rejects.toMatchObject({ code: 'insufficientSpace' });
});

it('reports progress that only rises, to near the end', async () => {
  const source = await createJournalWithRoutes('a', 'b', 'c');
  const fractions: number[] = [];
  await createBackupArchive(source, ARCHIVE_URI, { onProgress: (value) => fractions.push(value) });
  expect(fractions).toEqual([...new Set(fractions)].sort((first, second) => first - second));
  expect(fractions.at(-1)).toBeGreaterThan(0.75);
});

it('leaves no file after a cancellation', async () => {
  const source = await createJournalWithRoutes('a', 'b');
  const controller = new AbortController();
  const options = { signal: controller.signal, onProgress: () => controller.abort() };
  await expect(createBackupArchive(source, ARCHIVE_URI, options)).rejects.toThrow('aborted');
  expect(listTemporaryUris(source)).toEqual([]);
});

it('keeps only the latest temporary backup, named after the local time', async () => {
  const source = await createJournalWithRoutes('a');
  await createTemporaryBackup(source, {});
  source.clock.utcOffsetMinutes = 60;
  await createTemporaryBackup(source, {});
  expect(listTemporaryUris(source)).toEqual([
    'file:///app/temporary/backup/Ambleline-backup-2027-01-10-091200.zip',
  ]);
});

describe('when the journal changes during a backup', () => {
  /** Applies `editJournal` after the backup has measured the media, and before it copies any. */
  async function backUpAroundEdit(editJournal: (journal: Journal) => Promise<unknown>) {
    const source = await createJournalWithRoutes('a', 'b');
    const { fileStorage } = source.journal;
    const { getFreeSpaceBytes } = fileStorage;
    fileStorage.getFreeSpaceBytes = () => editJournal(source.journal).then(getFreeSpaceBytes);
    const target = await createTestJournal();
    await restoreBackupBytes(target, await createBackupBytes(source));
    return {
      expected: await captureSnapshot(source.journal),
      restored: await captureSnapshot(target.journal),
    };
  }

  it('holds the file of a clip that was attached meanwhile', async () => {
    const { expected, restored } = await backUpAroundEdit(async (journal) => {
      const file = { uri: 'file:///app/temporary/clip.m4a', durationS: 1 };
      await journal.fileStorage.writeFile(file.uri, Uint8Array.of(1, 2, 3));
      const imageProcessor = createFakeImageProcessor(journal.fileStorage);
      const stamp = { t: 0, lat: null, lon: null, distanceM: null, speedMps: null };
      await addMediaFile({ journal, imageProcessor }, { routeId: 'b', stamp }, 'audio', file);
    });

    expect(restored).toEqual(expected);
  });

  it('leaves out a route that was deleted meanwhile', async () => {
    const { expected, restored } = await backUpAroundEdit((journal) => deleteRoute(journal, 'b'));

    expect(restored).toEqual(expected);
  });
});

describe('getBackupStatus', () => {
  it('counts the routes that changed after lastBackupAt', async () => {
    const source = await createJournalWithRoutes('a', 'b', 'c');
    await runSql(source, `UPDATE routes SET updated_at = iif(id = 'a', 1001, 1000)`);
    const status = await getBackupStatus(source.journal.database, 1000);
    expect(status).toEqual({ routeCount: 3, changedRouteCount: 1 });
  });

  it('counts every route when there has been no backup', async () => {
    const { journal } = await createJournalWithRoutes('a', 'b');
    expect((await getBackupStatus(journal.database, null)).changedRouteCount).toBe(2);
  });
});
