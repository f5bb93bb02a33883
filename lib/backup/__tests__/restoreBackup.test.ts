import { strToU8, unzipSync, zipSync } from 'fflate';

import { FAKE_LOCALE } from '@/dev/fakes/fakeLocale';
import { resolveMediaUri } from '@/lib/journal/journal';
import { deleteRoute } from '@/lib/routes/routeDeletion';
import { countSavedRoutes, getRoute } from '@/lib/routes/routeQueries';
import { loadSettingsService } from '@/lib/settings/settings';
import {
  ARCHIVE_URI,
  captureSnapshot,
  createBackupBytes,
  createJournalWithRoutes,
  insertRouteWithPhoto,
  listReferencedPaths,
  restoreBackupBytes,
} from '@/test/helpers/backupHelpers';
import {
  createTestJournal,
  insertSyntheticRoute,
  type TestJournal,
} from '@/test/helpers/testJournal';

import { inspectBackup } from '../inspectBackup';
import { restoreBackup } from '../restoreBackup';

async function expectSameJournal(received: TestJournal, expected: TestJournal) {
  expect(await captureSnapshot(received.journal)).toEqual(await captureSnapshot(expected.journal));
}

async function restoreIntoEmptyJournal(archiveBytes: Uint8Array) {
  const target = await createTestJournal();
  await restoreBackupBytes(target, archiveBytes);
  return target;
}

async function loadStoredSettings({ journal }: TestJournal) {
  return (await loadSettingsService(journal, FAKE_LOCALE)).store.getState();
}

function startRecording({ journal }: TestJournal) {
  return journal.database.runTransaction((transaction) =>
    transaction.run(`UPDATE routes SET status = 'recording'`),
  );
}

describe('round trip', () => {
  it('B1: restores a media file that contains zip signatures', async () => {
    const source = await createTestJournal();
    const signatures = ['504b0708', '504b0304', '504b0102', '504b0506', '504b0607'].join('00');
    await insertRouteWithPhoto(
      source.journal,
      { id: 'a' },
      Buffer.alloc(10_000, signatures, 'hex'),
    );
    await expectSameJournal(await restoreIntoEmptyJournal(await createBackupBytes(source)), source);
  });

  it('B4: restores 533 routes that share a title and a start time', async () => {
    const source = await createTestJournal();
    for (let index = 0; index < 533; index++) {
      await insertSyntheticRoute(source.journal, { id: `route-${index}`, pointCount: 2 });
    }
    const target = await restoreIntoEmptyJournal(await createBackupBytes(source));
    expect(await countSavedRoutes(target.journal.database)).toBe(533);
  });

  it('B5: restores a backup that was unpacked and zipped again on a Mac', async () => {
    const source = await createJournalWithRoutes('a', 'b');
    const files = unzipSync(await createBackupBytes(source));
    const archiveBytes = zipSync({
      __MACOSX: { 'Mes randonnées': { '._manifest.json': strToU8('resource fork') } },
      'Mes randonnées': { ...files, '.DS_Store': strToU8('view options') },
    });
    await expectSameJournal(await restoreIntoEmptyJournal(archiveBytes), source);
  });

  it('B5: restores a backup that was zipped again inside nested directories', async () => {
    const source = await createJournalWithRoutes('a');
    const files = unzipSync(await createBackupBytes(source));
    const archiveBytes = zipSync({ Documents: { Walks: files } });
    await expectSameJournal(await restoreIntoEmptyJournal(archiveBytes), source);
  });

  it('restores a route whose points and notes span several parts', async () => {
    const source = await createTestJournal();
    const notes = Array.from({ length: 2001 }, (_, index) => `Note ${index}`);
    await insertRouteWithPhoto(source.journal, { id: 'a', pointCount: 4001, notes });
    await expectSameJournal(await restoreIntoEmptyJournal(await createBackupBytes(source)), source);
  });

  it('restores the row of a media file that was lost before the backup', async () => {
    const source = await createJournalWithRoutes('a');
    await source.storage.deletePath(resolveMediaUri(source.journal, 'media/a.jpg'));
    await expectSameJournal(await restoreIntoEmptyJournal(await createBackupBytes(source)), source);
  });

  it('restores a photo whose thumbnail was lost without one', async () => {
    const source = await createJournalWithRoutes('a');
    await source.storage.deletePath(resolveMediaUri(source.journal, 'media/a-thumbnail.jpg'));
    const target = await restoreIntoEmptyJournal(await createBackupBytes(source));
    expect(await listReferencedPaths(target.journal)).toEqual(target.listMediaPaths());
  });

  it('keeps media apart through repeated merges of files that have the same name', async () => {
    const target = await createTestJournal();
    for (const id of ['a', 'b', 'c']) {
      const archiveBytes = await createBackupBytes(await createJournalWithRoutes(id));
      await restoreBackupBytes(target, archiveBytes, 'merge');
      await restoreBackupBytes(target, await createBackupBytes(target), 'replace');
    }
    await expectSameJournal(target, await createJournalWithRoutes('a', 'b', 'c'));
  });

  it('deletes the files of a restored route with it', async () => {
    const archiveBytes = await createBackupBytes(await createJournalWithRoutes('a'));
    const target = await restoreIntoEmptyJournal(archiveBytes);
    await deleteRoute(target.journal, 'a');
    expect(target.listMediaPaths()).toEqual([]);
  });
});

describe('preview', () => {
  it('counts the routes in the backup, on the phone and in both', async () => {
    const target = await createJournalWithRoutes('c', 'd');
    const archiveBytes = await createBackupBytes(await createJournalWithRoutes('a', 'b', 'c'));
    await target.storage.writeFile(ARCHIVE_URI, archiveBytes);
    const backup = await inspectBackup(target.journal, ARCHIVE_URI);
    expect(backup).toMatchObject({
      routes: { length: 3 },
      localRouteCount: 2,
      commonRouteCount: 1,
    });
  });
});

describe('replace', () => {
  it('leaves only the routes of the backup', async () => {
    const source = await createJournalWithRoutes('a', 'b');
    const target = await createJournalWithRoutes('b', 'c');
    await restoreBackupBytes(target, await createBackupBytes(source));
    await expectSameJournal(target, source);
  });

  it('deletes the files of the routes that it removes', async () => {
    const target = await createJournalWithRoutes('b', 'c');
    await restoreBackupBytes(target, await createBackupBytes(await createJournalWithRoutes('a')));
    expect(target.listMediaPaths()).toEqual(await listReferencedPaths(target.journal));
  });

  it('stores and publishes the preferences and the date of the backup', async () => {
    const preferences = { units: 'mi', autoAddPhotos: false, autoPause: true } as const;
    const source = await createTestJournal(preferences);
    const target = await restoreIntoEmptyJournal(await createBackupBytes(source));
    const expected = { ...preferences, lastBackupAt: source.clock.getTimeMs() };
    expect(target.settings.store.getState()).toMatchObject(expected);
    expect(await loadStoredSettings(target)).toMatchObject(expected);
  });

  it('keeps the app lock, onboarding and privacy seed of the phone', async () => {
    const phoneSettings = { appLock: true, onboardingCompleted: true, privacySeed: 'seed' };
    const target = await createTestJournal(phoneSettings);
    await restoreBackupBytes(target, await createBackupBytes(await createTestJournal()));
    expect(await loadStoredSettings(target)).toMatchObject(phoneSettings);
  });

  it.each([true, false])('B6: keeps fullUnlocked %s from the other tier', async (fullUnlocked) => {
    const source = await createTestJournal({ fullUnlocked: !fullUnlocked });
    const target = await createTestJournal({ fullUnlocked });
    await restoreBackupBytes(target, await createBackupBytes(source));
    expect(target.settings.store.getState().fullUnlocked).toBe(fullUnlocked);
    expect((await loadStoredSettings(target)).fullUnlocked).toBe(fullUnlocked);
  });

  it('B6: does not restore the entitlement cache', async () => {
    const source = await createTestJournal();
    await source.connection.run(`INSERT INTO entitlement_cache VALUES ('full', 1, 1)`);
    const target = await restoreIntoEmptyJournal(await createBackupBytes(source));
    expect(await target.connection.selectAll('SELECT * FROM entitlement_cache')).toEqual([]);
  });

  it('restores every route on the free tier', async () => {
    const target = await createTestJournal({ fullUnlocked: false });
    const source = await createJournalWithRoutes('a', 'b', 'c');
    await restoreBackupBytes(target, await createBackupBytes(source));
    await expectSameJournal(target, source);
  });
});

describe('merge', () => {
  it('reports the added and skipped routes', async () => {
    const archiveBytes = await createBackupBytes(await createJournalWithRoutes('a', 'b', 'c'));
    const result = await restoreBackupBytes(
      await createJournalWithRoutes('c'),
      archiveBytes,
      'merge',
    );
    expect(result).toEqual({ addedRouteCount: 2, skippedRouteCount: 1, addedAttachmentCount: 6 });
  });

  it('keeps the version on the phone of a route that exists', async () => {
    const target = await createTestJournal();
    await insertRouteWithPhoto(target.journal, { id: 'a', title: 'Edited since' });
    const archiveBytes = await createBackupBytes(await createJournalWithRoutes('a'));
    await restoreBackupBytes(target, archiveBytes, 'merge');
    expect((await getRoute(target.journal.database, 'a'))?.title).toBe('Edited since');
  });

  it('keeps no file of a skipped route', async () => {
    const target = await createJournalWithRoutes('a');
    await restoreBackupBytes(target, await createBackupBytes(target), 'merge');
    expect(target.listMediaPaths()).toEqual(['media/a-thumbnail.jpg', 'media/a.jpg']);
  });

  it('keeps the settings of the phone', async () => {
    const target = await createTestJournal();
    const expected = await loadStoredSettings(target);
    const archiveBytes = await createBackupBytes(await createTestJournal({ units: 'mi' }));
    await restoreBackupBytes(target, archiveBytes, 'merge');
    expect(await loadStoredSettings(target)).toEqual(expected);
  });
});

describe('refusals', () => {
  it('refuses a restore during a recording', async () => {
    const target = await createJournalWithRoutes('a');
    const archiveBytes = await createBackupBytes(target);
    await startRecording(target);
    await expect(restoreBackupBytes(target, archiveBytes)).rejects.toMatchObject({
      code: 'recordingInProgress',
    });
  });

  it('refuses to commit when a recording starts while media is extracted', async () => {
    const source = await createTestJournal();
    await insertRouteWithPhoto(source.journal, { id: 'a' }, new Uint8Array(100_000));
    const target = await createJournalWithRoutes('b');
    const onProgress = () => void startRecording(target);
    const restore = restoreBackupBytes(target, await createBackupBytes(source), 'merge', {
      onProgress,
    });
    await expect(restore).rejects.toMatchObject({ code: 'recordingInProgress' });
  });

  it('refuses a restore whose media would not fit', async () => {
    const source = await createTestJournal();
    await insertRouteWithPhoto(source.journal, { id: 'a' }, new Uint8Array(2 * 1024 ** 2));
    const target = await createTestJournal();
    target.storage.freeSpaceBytes = 21 * 1024 ** 2;
    await expect(restoreBackupBytes(target, await createBackupBytes(source))).rejects.toMatchObject(
      {
        code: 'insufficientSpace',
      },
    );
  });

  it.each([
    ['while media is extracted', 0.1],
    ['while rows are written', 0.6],
  ])('changes nothing when cancelled %s', async (_, cancellationFraction) => {
    const source = await createJournalWithRoutes('a', 'b');
    await insertRouteWithPhoto(source.journal, { id: 'c' }, new Uint8Array(100_000));
    const target = await createJournalWithRoutes('d');
    await target.storage.writeFile(ARCHIVE_URI, await createBackupBytes(source));
    const controller = new AbortController();
    const backup = await inspectBackup(target.journal, ARCHIVE_URI);

    const restore = restoreBackup(target, backup, 'replace', {
      signal: controller.signal,
      onProgress: (fraction) => fraction >= cancellationFraction && controller.abort(),
    });

    await expect(restore).rejects.toThrow('aborted');
    await expectSameJournal(target, await createJournalWithRoutes('d'));
    expect(target.listMediaPaths()).toEqual(['media/d-thumbnail.jpg', 'media/d.jpg']);
  });
});
