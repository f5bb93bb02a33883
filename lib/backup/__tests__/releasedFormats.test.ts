/** The fixtures were written by version 1. Every later version must open them whole. */
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { FAKE_LOCALE } from '@/dev/fakes/fakeLocale';
import { openSqlJsConnection } from '@/dev/node/sqlJsConnection';
import { openDatabase } from '@/lib/database/database';
import type { Journal } from '@/lib/journal/journal';
import { loadRouteContent } from '@/lib/routes/routeContent';
import { loadSettingsService } from '@/lib/settings/settings';
import { captureSnapshot, restoreBackupBytes } from '@/test/helpers/backupHelpers';
import { createTestJournal } from '@/test/helpers/testJournal';

import { listRemovedAssetIds, listSavedRouteIds } from '../backupQueries';

function readFixture(fileName: string) {
  return new Uint8Array(readFileSync(path.join(__dirname, '../../../test/fixtures/v1', fileName)));
}

async function openDatabaseFixture(): Promise<Journal> {
  const database = await openDatabase(await openSqlJsConnection(readFixture('journal.db')));
  return { ...(await createTestJournal()).journal, database };
}

async function restoreBackupFixture(): Promise<Journal> {
  const target = await createTestJournal();
  await restoreBackupBytes(target, readFixture('backup.zip'));
  return target.journal;
}

describe.each([
  ['database', openDatabaseFixture],
  ['backup', restoreBackupFixture],
])('a version 1 %s', (_, openJournal) => {
  it('has both routes', async () => {
    const { database } = await openJournal();
    expect(await listSavedRouteIds(database)).toEqual(['route-without-track', 'full-route']);
  });

  it('has the summary, track, pause and attachments of a route', async () => {
    const { database } = await openJournal();
    expect(await loadRouteContent(database, 'full-route')).toMatchObject({
      route: {
        title: 'Café walk 🌧️',
        description: 'Along the canal',
        startedAt: Date.UTC(2027, 0, 9, 9),
        utcOffsetMinutes: 60,
        distanceM: expect.closeTo(672),
        movingS: 480,
        pausedS: 120,
      },
      points: { length: 98, 0: { lat: 51.5, lon: -0.16, altM: 40 }, 97: { segmentIndex: 1 } },
      pauses: [{ start: Date.UTC(2027, 0, 9, 9, 3, 20), source: 'manual' }],
      attachments: [
        { kind: 'mood', emoji: '😟' },
        { kind: 'mood', emoji: '😌' },
        { kind: 'note', text: 'A heron, "very" still' },
        { kind: 'photo', origin: 'autoAdded', assetId: 'ph://kept' },
        { kind: 'video', durationS: 6 },
        { kind: 'audio', durationS: 24 },
      ],
    });
  });

  it('has the library photos that were removed', async () => {
    const { database } = await openJournal();
    expect(await listRemovedAssetIds(database, 'full-route')).toEqual(['ph://removed']);
  });

  it('has the preferences', async () => {
    const { store } = await loadSettingsService(await openJournal(), FAKE_LOCALE);
    expect(store.getState()).toMatchObject({ units: 'mi', autoAddPhotos: true, autoPause: true });
  });
});

it('a version 1 backup has every media file', async () => {
  const { attachments } = await captureSnapshot(await restoreBackupFixture());
  const hashes = attachments.flatMap((row) => [row.file_uri, row.thumbnail_uri]).filter(Boolean);
  expect(hashes).toEqual([
    '685d0efad3514effcc8554348364fbaf76d54a5259b3c649d9f89131882c1099',
    'e84e37aff93869407d20551ab0b2758d1c1d627fdfd5268118c2cdf7d47280fa',
    'fa66f72d7fe95e8ed2333e0a2d349991a0b5aab18521ecd1f071a0f94280521b',
    '8597b28dc5d86b38a9d63dffe1e8e4758263547bc1f9a52d779f10af7aa8a1d2',
  ]);
});
