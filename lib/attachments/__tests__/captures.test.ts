import { createMemoryFileStorage } from '@/dev/node/memoryFileStorage';
import { yieldToEventLoop } from '@/lib/device/eventLoop';
import { getUserMessage } from '@/lib/errors/appError';
import { resolveMediaUri } from '@/lib/journal/journal';
import { getRoute } from '@/lib/routes/routeQueries';
import { runWithFaultAtEachWrite, type TestJournal } from '@/test/helpers/testJournal';

import { deleteAttachment } from '../attachmentWrites';
import {
  captureWithCamera,
  discardCapture,
  isStorageLow,
  saveCapture,
  startCaptureRecovery,
} from '../captures';
import { createAttachmentTestSetup, ROUTE_ID } from './attachmentTestSetup';

async function takeCapture(kind: 'photo' | 'video', testJournal?: TestJournal) {
  const setup = await createAttachmentTestSetup(testJournal);
  const capture = await captureWithCamera(setup.services, setup.target, kind);
  return { ...setup, capture: capture! };
}

/** The index of the write that copies the media, after the listing and the reservation of paths. */
const COPY_WRITE_INDEX = 6;

describe('captureWithCamera', () => {
  it('tells the camera the 3-minute limit of a video', async () => {
    const { services, target } = await createAttachmentTestSetup();
    const captureVideo = jest.spyOn(services.camera, 'captureVideo');
    await captureWithCamera(services, target, 'video');
    expect(captureVideo).toHaveBeenCalledWith(180);
  });

  it('returns null and lists nothing after a cancel', async () => {
    const { services, target, journal } = await createAttachmentTestSetup();
    services.camera.outcome = 'cancel';
    expect(await captureWithCamera(services, target, 'photo')).toBeNull();
    expect(await journal.database.selectAll('SELECT * FROM pending_capture')).toEqual([]);
  });

  it('reports a camera error as cameraUnavailable', async () => {
    const { services, target } = await createAttachmentTestSetup();
    services.camera.outcome = 'error';
    await expect(captureWithCamera(services, target, 'photo')).rejects.toMatchObject({
      code: 'cameraUnavailable',
    });
  });
});

describe('saveCapture', () => {
  it.each([
    ['photo', 'jpg', null],
    ['video', 'mp4', 12],
  ] as const)('attaches a %s with its stamp and thumbnail', async (kind, extension, durationS) => {
    const { services, capture, target, listRouteAttachments } = await takeCapture(kind);
    await saveCapture(services, capture);
    expect(await listRouteAttachments()).toMatchObject([
      {
        ...target.stamp,
        kind,
        durationS,
        origin: 'inApp',
        fileUri: `media/${capture.attachmentId}.${extension}`,
        thumbnailUri: `media/${capture.attachmentId}-thumbnail.jpg`,
      },
    ]);
  });

  it('leaves no copy in the cache', async () => {
    const { services, capture, listTemporaryUris } = await takeCapture('video');
    await saveCapture(services, capture);
    expect(listTemporaryUris()).toEqual([]);
  });

  it('keeps a video that exceeds the limit', async () => {
    const { services, capture, listRouteAttachments } = await takeCapture('video');
    await saveCapture(services, { ...capture, file: { ...capture.file, durationS: 400 } });
    expect(await listRouteAttachments()).toMatchObject([{ durationS: 400 }]);
  });

  it('keeps a photo whose thumbnail fails', async () => {
    const { services, capture, listRouteAttachments } = await takeCapture('photo');
    jest.spyOn(services.imageProcessor, 'writeJpeg').mockRejectedValue(new Error('Out of memory'));
    await saveCapture(services, capture);
    expect(await listRouteAttachments()).toMatchObject([{ kind: 'photo', thumbnailUri: null }]);
  });

  it('A2: resolves the media after the data directory has moved', async () => {
    const { services, capture, journal, storage, listReferencedPaths } = await takeCapture('photo');
    await saveCapture(services, capture);
    const movedStorage = createMemoryFileStorage('file:///updated-app');
    for (const [uri, bytes] of storage.files) {
      movedStorage.files.set(uri.replace('file:///app', 'file:///updated-app'), bytes);
    }
    const movedJournal = { ...journal, fileStorage: movedStorage };
    const uris = (await listReferencedPaths()).map((path) => resolveMediaUri(movedJournal, path));
    expect(uris.map((uri) => movedStorage.files.has(uri))).toEqual([true, true]);
  });

  it('A5: says "Could not save item" and leaves no file or row when the disk fills', async () => {
    const { services, capture, faults, listMediaPaths, listRouteAttachments } =
      await takeCapture('video');
    faults.scheduleFault('fail', COPY_WRITE_INDEX);
    expect(await saveCapture(services, capture).catch(getUserMessage)).toBe('Could not save item');
    expect(await listRouteAttachments()).toEqual([]);
    expect(listMediaPaths()).toEqual([]);
  });

  it('attaches the capture on a retry after a failure', async () => {
    const { services, capture, faults, listRouteAttachments } = await takeCapture('video');
    faults.scheduleFault('fail', COPY_WRITE_INDEX);
    await expect(saveCapture(services, capture)).rejects.toThrow();
    await saveCapture(services, capture);
    expect(await listRouteAttachments()).toHaveLength(1);
  });

  it.each(['fail', 'kill'] as const)('keeps rows and files in step at each %s', async (mode) => {
    await runWithFaultAtEachWrite(mode, async (testJournal) => {
      const setup = await takeCapture('photo', testJournal);
      return {
        operation: () => saveCapture(setup.services, setup.capture),
        async verify(hasSucceeded) {
          expect(await setup.listRouteAttachments()).toHaveLength(hasSucceeded ? 1 : 0);
          expect(setup.listMediaPaths()).toEqual(await setup.listReferencedPaths());
        },
      };
    });
  });
});

describe('startCaptureRecovery', () => {
  async function destroyActivityDuringCapture() {
    const setup = await createAttachmentTestSetup();
    setup.services.camera.outcome = 'destroyActivity';
    void captureWithCamera(setup.services, setup.target, 'photo');
    await yieldToEventLoop();
    return setup;
  }

  it('A3: attaches the photo once, with the stamp from before the camera opened', async () => {
    const { services, target, listRouteAttachments } = await destroyActivityDuringCapture();
    await Promise.all([startCaptureRecovery(services), startCaptureRecovery(services)]);
    await startCaptureRecovery(services);
    expect(await listRouteAttachments()).toMatchObject([{ ...target.stamp, kind: 'photo' }]);
  });

  it('A3: attaches a result that arrives after the launch, on return to the foreground', async () => {
    const { services, listRouteAttachments } = await destroyActivityDuringCapture();
    jest.spyOn(services.camera, 'consumePendingResult').mockResolvedValueOnce(null);
    services.lifecycle.setState('background');
    await startCaptureRecovery(services);
    services.lifecycle.setState('active');
    await yieldToEventLoop();
    expect(await listRouteAttachments()).toHaveLength(1);
  });

  it('attaches a capture whose copy was interrupted by the end of the process', async () => {
    const { services, capture, faults, listRouteAttachments } = await takeCapture('video');
    faults.scheduleFault('kill', COPY_WRITE_INDEX);
    await expect(saveCapture(services, capture)).rejects.toThrow();
    faults.reset();
    await startCaptureRecovery(services);
    expect(await listRouteAttachments()).toMatchObject([{ id: capture.attachmentId }]);
  });

  it('does not attach a capture that the user discarded', async () => {
    const { services, capture, journal, faults, listRouteAttachments } = await takeCapture('video');
    faults.scheduleFault('fail', COPY_WRITE_INDEX);
    await expect(saveCapture(services, capture)).rejects.toThrow();
    await discardCapture(journal, capture);
    await startCaptureRecovery(services);
    expect(await listRouteAttachments()).toEqual([]);
  });

  it('logs a failure instead of rejecting', async () => {
    const { services, journal } = await destroyActivityDuringCapture();
    jest.spyOn(services.camera, 'consumePendingResult').mockRejectedValue(new Error('No result'));
    await startCaptureRecovery(services);
    expect(journal.logError).toHaveBeenCalledTimes(1);
  });
});

describe('isStorageLow', () => {
  it.each([
    [199_999_999, true],
    [200_000_000, false],
  ])('maps %d free bytes to %s', async (freeSpaceBytes, expected) => {
    const { journal, storage } = await createAttachmentTestSetup();
    storage.freeSpaceBytes = freeSpaceBytes;
    expect(await isStorageLow(journal)).toBe(expected);
  });
});

describe('deleteAttachment', () => {
  async function attachPhoto(testJournal?: TestJournal) {
    const setup = await takeCapture('photo', testJournal);
    await saveCapture(setup.services, setup.capture);
    const [attachment] = await setup.listRouteAttachments();
    return { ...setup, attachment: attachment! };
  }

  it('deletes the row, the file and the thumbnail', async () => {
    const { journal, attachment, listMediaPaths, listRouteAttachments } = await attachPhoto();
    await deleteAttachment(journal, attachment);
    expect(await listRouteAttachments()).toEqual([]);
    expect(listMediaPaths()).toEqual([]);
  });

  it('sets the updatedAt of the route', async () => {
    const { journal, attachment, clock } = await attachPhoto();
    clock.advanceTime(5000);
    await deleteAttachment(journal, attachment);
    expect((await getRoute(journal.database, ROUTE_ID))!.updatedAt).toBe(clock.getTimeMs());
  });

  it.each(['fail', 'kill'] as const)('keeps rows and files in step at each %s', async (mode) => {
    await runWithFaultAtEachWrite(mode, async (testJournal) => {
      const setup = await attachPhoto(testJournal);
      return {
        operation: () => deleteAttachment(setup.journal, setup.attachment),
        async verify(hasSucceeded) {
          expect(await setup.listRouteAttachments()).toHaveLength(hasSucceeded ? 0 : 1);
          expect(setup.listMediaPaths()).toEqual(await setup.listReferencedPaths());
        },
      };
    });
  });
});
