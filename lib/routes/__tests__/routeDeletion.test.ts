import { DEFAULT_ATTACHMENT_FIELDS } from '@/lib/attachments/attachment';
import { insertAttachments } from '@/lib/attachments/attachmentQueries';
import { resolveMediaUri, type Journal } from '@/lib/journal/journal';
import {
  createTestJournal,
  insertSyntheticRoute,
  runWithFaultAtEachWrite,
} from '@/test/helpers/testJournal';

import { deleteAllSavedRoutes, deleteRoute } from '../routeDeletion';
import { getRoute, updateRoute } from '../routeQueries';

async function insertRouteWithPhoto(journal: Journal, routeId: string) {
  const { route } = await insertSyntheticRoute(journal, { id: routeId, moods: ['😌'] });
  const photo = {
    ...DEFAULT_ATTACHMENT_FIELDS,
    id: `${routeId}-photo`,
    routeId,
    kind: 'photo',
    t: route.startedAt,
    lat: null,
    lon: null,
    distanceM: null,
    speedMps: null,
    fileUri: `media/${routeId}.jpg`,
    thumbnailUri: `media/${routeId}.thumbnail.jpg`,
  } as const;
  for (const path of [photo.fileUri, photo.thumbnailUri]) {
    await journal.fileStorage.writeFile(resolveMediaUri(journal, path), new Uint8Array(4));
  }
  await journal.database.runTransaction((transaction) => insertAttachments(transaction, [photo]));
  return route;
}

describe('deleteRoute', () => {
  it.each(['routes', 'track_points', 'attachments', 'unreferenced_paths'])(
    'leaves no row in %s',
    async (tableName) => {
      const { journal } = await createTestJournal();
      await insertRouteWithPhoto(journal, 'a');

      await deleteRoute(journal, 'a');

      expect(await journal.database.selectAll(`SELECT * FROM ${tableName}`)).toEqual([]);
    },
  );

  it('deletes the files of that route only', async () => {
    const { journal, listMediaPaths } = await createTestJournal();
    await insertRouteWithPhoto(journal, 'a');
    await insertRouteWithPhoto(journal, 'b');

    await deleteRoute(journal, 'a');

    expect(listMediaPaths()).toEqual(['media/b.jpg', 'media/b.thumbnail.jpg']);
  });

  it.each(['fail', 'kill'] as const)(
    'keeps the route with its files, or neither, after a %s fault at any write',
    (mode) =>
      runWithFaultAtEachWrite(mode, async ({ journal, listMediaPaths }) => {
        await insertRouteWithPhoto(journal, 'a');
        return {
          operation: () => deleteRoute(journal, 'a'),
          async verify() {
            const expectedFileCount = (await getRoute(journal.database, 'a')) ? 2 : 0;
            expect(listMediaPaths()).toHaveLength(expectedFileCount);
          },
        };
      }),
  );
});

describe('deleteAllSavedRoutes', () => {
  it('keeps a recording in progress', async () => {
    const { journal, listMediaPaths } = await createTestJournal();
    await insertRouteWithPhoto(journal, 'saved');
    const activeRoute = await insertRouteWithPhoto(journal, 'active');
    await journal.database.runTransaction((transaction) =>
      updateRoute(transaction, activeRoute.id, { status: 'recording', endedAt: null }),
    );

    await deleteAllSavedRoutes(journal);

    expect(listMediaPaths()).toEqual(['media/active.jpg', 'media/active.thumbnail.jpg']);
  });
});
