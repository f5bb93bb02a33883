import { createFakeAppLifecycle } from '@/dev/fakes/fakeAppLifecycle';
import { createFakeAudioRecorder } from '@/dev/fakes/fakeAudioRecorder';
import { createFakeCamera } from '@/dev/fakes/fakeCamera';
import { createFakeImageProcessor } from '@/dev/fakes/fakeImageProcessor';
import { createFakePhotoLibrary } from '@/dev/fakes/fakePhotoLibrary';
import {
  createTestJournal,
  insertSyntheticRoute,
  type TestJournal,
} from '@/test/helpers/testJournal';

import { listAttachments } from '../attachmentQueries';

export const ROUTE_ID = 'route';

/** A 10-minute route with a point every 5 s and 7 m, and every service that attaches to it. */
export async function createAttachmentTestSetup(existingJournal?: TestJournal) {
  const testJournal = existingJournal ?? (await createTestJournal());
  const { journal, settings, storage, clock } = testJournal;
  const { route, points } = await insertSyntheticRoute(journal, { id: ROUTE_ID });
  const stamp = { t: route.startedAt + 1000, lat: 51.5, lon: -0.16, distanceM: 2, speedMps: 1.4 };
  const listRouteAttachments = () => listAttachments(journal.database, ROUTE_ID);
  return {
    ...testJournal,
    route,
    points,
    target: { routeId: ROUTE_ID, stamp },
    // The devices write to `storage` directly, so that injected faults hit only the app's writes.
    services: {
      journal,
      settings,
      lifecycle: createFakeAppLifecycle(),
      camera: createFakeCamera(storage),
      photoLibrary: createFakePhotoLibrary(storage),
      audioRecorder: createFakeAudioRecorder(storage, clock),
      imageProcessor: createFakeImageProcessor(journal.fileStorage),
    },
    listRouteAttachments,
    /** The paths that the rows refer to, sorted like `listMediaPaths`. */
    listReferencedPaths: async () =>
      (await listRouteAttachments())
        .flatMap(({ fileUri, thumbnailUri }) => [fileUri, thumbnailUri])
        .filter((path) => path !== null)
        .sort(),
    listTemporaryUris: () =>
      [...storage.files.keys()].filter((uri) => uri.startsWith(storage.temporaryDirectoryUri)),
  };
}
