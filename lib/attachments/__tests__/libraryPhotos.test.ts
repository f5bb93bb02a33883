import { deleteRoute } from '@/lib/routes/routeDeletion';
import { runWithFaultAtEachWrite, type TestJournal } from '@/test/helpers/testJournal';

import { deleteAttachment } from '../attachmentWrites';
import { addLibraryPhotos, addPickedPhotos } from '../libraryPhotos';
import { createAttachmentTestSetup, ROUTE_ID } from './attachmentTestSetup';

async function createLibrarySetup(testJournal?: TestJournal) {
  const setup = await createAttachmentTestSetup(testJournal);
  const { photoLibrary } = setup.services;
  type PhotoFields = Partial<Parameters<typeof photoLibrary.takeSystemPhoto>[0]>;
  return {
    ...setup,
    photoLibrary,
    /** Takes a photo 51 s into the route, 1 s after point 10, unless told otherwise. */
    takePhoto: (fields: PhotoFields = {}) =>
      photoLibrary.takeSystemPhoto({ takenAt: setup.route.startedAt + 51_000, ...fields }),
    scanLibrary: () => addLibraryPhotos(setup.services, ROUTE_ID),
    pickPhotos: () => addPickedPhotos(setup.services, ROUTE_ID),
  };
}

describe('addLibraryPhotos', () => {
  it('attaches a photo as auto-added, at the position in its metadata', async () => {
    const { takePhoto, scanLibrary, listRouteAttachments } = await createLibrarySetup();
    const { assetId, takenAt } = await takePhoto({ position: { lat: 51.6, lon: -0.2 } });
    await scanLibrary();
    expect(await listRouteAttachments()).toMatchObject([
      { kind: 'photo', origin: 'autoAdded', assetId, t: takenAt, lat: 51.6, lon: -0.2 },
    ]);
  });

  it.each([
    ['no position', null],
    ['position (0, 0)', { lat: 0, lon: 0 }],
    ['an invalid position', { lat: NaN, lon: 200 }],
  ])('A1: places a photo with %s at the nearest track point', async (_, position) => {
    const { takePhoto, scanLibrary, points, listRouteAttachments } = await createLibrarySetup();
    await takePhoto({ position });
    await scanLibrary();
    const { lat, lon } = points[10]!;
    expect(await listRouteAttachments()).toMatchObject([
      { lat, lon, distanceM: expect.closeTo(70, 1), speedMps: 1.4 },
    ]);
  });

  it('A6: stores a photo and its thumbnail through the conversion to upright JPEG', async () => {
    const { takePhoto, scanLibrary, services, storage, listMediaPaths } =
      await createLibrarySetup();
    await takePhoto();
    await scanLibrary();
    const convertedUris = services.imageProcessor.conversions.map(
      (conversion) => conversion.destinationUri,
    );
    expect(convertedUris).toHaveLength(2);
    expect(convertedUris.sort()).toEqual(
      listMediaPaths().map((path) => `${storage.dataDirectoryUri}/${path}`),
    );
  });

  it('attaches only photos from startedAt to endedAt', async () => {
    const { takePhoto, scanLibrary, route, listRouteAttachments } = await createLibrarySetup();
    const [startedAt, endedAt] = [route.startedAt, route.endedAt!];
    for (const takenAt of [startedAt - 1, startedAt, endedAt, endedAt + 1]) {
      await takePhoto({ takenAt });
    }
    await scanLibrary();
    expect(await listRouteAttachments()).toMatchObject([{ t: startedAt }, { t: endedAt }]);
  });

  it.each([{ isScreenshot: true }, { isInCloud: true }])(
    'skips a photo with %o',
    async (fields) => {
      const { takePhoto, scanLibrary, listRouteAttachments } = await createLibrarySetup();
      await takePhoto(fields);
      await scanLibrary();
      expect(await listRouteAttachments()).toEqual([]);
    },
  );

  it.each(['undetermined', 'denied', 'limited'] as const)(
    'attaches nothing while the permission is %s',
    async (permission) => {
      const { takePhoto, scanLibrary, photoLibrary, listRouteAttachments } =
        await createLibrarySetup();
      photoLibrary.permission = permission;
      await takePhoto();
      await scanLibrary();
      expect(await listRouteAttachments()).toEqual([]);
    },
  );

  it('attaches nothing while the setting is off', async () => {
    const { takePhoto, scanLibrary, settings, listRouteAttachments } = await createLibrarySetup();
    await settings.updateSettings({ autoAddPhotos: false });
    await takePhoto();
    await scanLibrary();
    expect(await listRouteAttachments()).toEqual([]);
  });

  it('attaches a photo once when scans overlap', async () => {
    const { takePhoto, scanLibrary, listRouteAttachments } = await createLibrarySetup();
    await takePhoto();
    await Promise.all([scanLibrary(), scanLibrary(), scanLibrary()]);
    expect(await listRouteAttachments()).toHaveLength(1);
  });

  it('does not attach a removed photo again', async () => {
    const { takePhoto, scanLibrary, journal, listRouteAttachments } = await createLibrarySetup();
    await takePhoto();
    await scanLibrary();
    await deleteAttachment(journal, (await listRouteAttachments())[0]!);
    await scanLibrary();
    expect(await listRouteAttachments()).toEqual([]);
  });

  it('leaves only the original in the library when the route is deleted', async () => {
    const { takePhoto, scanLibrary, journal, storage } = await createLibrarySetup();
    const photo = await takePhoto();
    await scanLibrary();
    await deleteRoute(journal, ROUTE_ID);
    expect([...storage.files.keys()]).toEqual([photo.uri]);
  });

  it('attaches the other photos, then rejects, when one is unreadable', async () => {
    const { takePhoto, scanLibrary, storage, listRouteAttachments } = await createLibrarySetup();
    storage.files.delete((await takePhoto()).uri);
    const { assetId } = await takePhoto();
    await expect(scanLibrary()).rejects.toMatchObject({ code: 'attachmentWriteFailed' });
    expect(await listRouteAttachments()).toMatchObject([{ assetId }]);
  });

  it('places a photo by its time when its metadata is unreadable', async () => {
    const { takePhoto, scanLibrary, photoLibrary, points, listRouteAttachments } =
      await createLibrarySetup();
    await takePhoto();
    jest.spyOn(photoLibrary, 'getPhotoPosition').mockRejectedValue(new Error('No metadata'));
    await scanLibrary();
    expect(await listRouteAttachments()).toMatchObject([{ lat: points[10]!.lat }]);
  });

  it('converts no further photo once the route is discarded', async () => {
    const { takePhoto, scanLibrary, photoLibrary, journal, services } = await createLibrarySetup();
    for (let index = 0; index < 5; index++) await takePhoto();
    photoLibrary.getPhotoPosition = () => deleteRoute(journal, ROUTE_ID).then(() => null);
    await scanLibrary();
    const photoAndThumbnailCount = 2;
    expect(services.imageProcessor.conversions).toHaveLength(photoAndThumbnailCount);
  });

  it('leaves no file when the route is discarded during the scan', async () => {
    const { takePhoto, scanLibrary, photoLibrary, journal, listMediaPaths } =
      await createLibrarySetup();
    await takePhoto();
    photoLibrary.getPhotoPosition = () => deleteRoute(journal, ROUTE_ID).then(() => null);
    await scanLibrary();
    expect(listMediaPaths()).toEqual([]);
  });

  it.each([
    [0, 0],
    [5, 1],
  ])('for %d new photos, reads the track %d times', async (photoCount, expectedReadCount) => {
    const { takePhoto, scanLibrary, journal } = await createLibrarySetup();
    for (let index = 0; index < photoCount; index++) await takePhoto();
    const selectAll = jest.spyOn(journal.database, 'selectAll');
    await scanLibrary();
    const trackReads = selectAll.mock.calls.filter(([sql]) => sql.includes('track_points'));
    expect(trackReads).toHaveLength(expectedReadCount);
  });

  it.each(['fail', 'kill'] as const)('completes on the next scan after each %s', async (mode) => {
    await runWithFaultAtEachWrite(mode, async (testJournal) => {
      const setup = await createLibrarySetup(testJournal);
      await setup.takePhoto();
      await setup.takePhoto();
      return {
        operation: setup.scanLibrary,
        async verify() {
          await setup.scanLibrary();
          expect(await setup.listRouteAttachments()).toHaveLength(2);
          expect(setup.listMediaPaths()).toEqual(await setup.listReferencedPaths());
        },
      };
    });
  });
});

describe('addPickedPhotos', () => {
  it('attaches a picked photo without library access', async () => {
    const { takePhoto, pickPhotos, photoLibrary, points, listRouteAttachments } =
      await createLibrarySetup();
    photoLibrary.permission = 'denied';
    const { takenAt } = await takePhoto();
    await pickPhotos();
    expect(await listRouteAttachments()).toMatchObject([{ t: takenAt, lat: points[10]!.lat }]);
  });

  it('does not mark a picked photo as auto-added', async () => {
    const { takePhoto, pickPhotos, listRouteAttachments } = await createLibrarySetup();
    const { assetId } = await takePhoto();
    await pickPhotos();
    expect(await listRouteAttachments()).toMatchObject([{ origin: 'inApp', assetId }]);
  });

  it('attaches a photo without an assetId once when it is picked twice', async () => {
    const { takePhoto, pickPhotos, photoLibrary, listRouteAttachments } =
      await createLibrarySetup();
    photoLibrary.doesPickerDiscloseIds = false;
    await takePhoto();
    await pickPhotos();
    await pickPhotos();
    expect(await listRouteAttachments()).toHaveLength(1);
  });

  it('keeps a later scan from adding a picked photo without an assetId again', async () => {
    const { takePhoto, pickPhotos, scanLibrary, photoLibrary, listRouteAttachments } =
      await createLibrarySetup();
    photoLibrary.doesPickerDiscloseIds = false;
    await takePhoto();
    await pickPhotos();
    await scanLibrary();
    expect(await listRouteAttachments()).toMatchObject([{ origin: 'inApp' }]);
  });

  it('attaches one of two identical files without an assetId', async () => {
    const { takePhoto, pickPhotos, photoLibrary, listRouteAttachments } =
      await createLibrarySetup();
    photoLibrary.doesPickerDiscloseIds = false;
    await takePhoto();
    await takePhoto();
    await pickPhotos();
    expect(await listRouteAttachments()).toHaveLength(1);
  });

  it("reads the photo's time at the UTC offset of the route", async () => {
    const { takePhoto, pickPhotos, route, connection, listRouteAttachments } =
      await createLibrarySetup();
    await connection.run('UPDATE routes SET utc_offset_minutes = 120');
    await takePhoto({ takenAt: route.startedAt + 121 * 60_000 });
    await pickPhotos();
    expect(await listRouteAttachments()).toMatchObject([{ t: route.startedAt + 60_000 }]);
  });

  it('moves a time outside the route to its nearer end', async () => {
    const { takePhoto, pickPhotos, route, listRouteAttachments } = await createLibrarySetup();
    await takePhoto({ takenAt: route.startedAt - 60_000 });
    await takePhoto({ takenAt: route.endedAt! + 60_000 });
    await pickPhotos();
    expect(await listRouteAttachments()).toMatchObject([
      { t: route.startedAt },
      { t: route.endedAt },
    ]);
  });

  it('skips a photo that the route has', async () => {
    const { takePhoto, pickPhotos, scanLibrary, listRouteAttachments } = await createLibrarySetup();
    await takePhoto();
    await scanLibrary();
    await pickPhotos();
    expect(await listRouteAttachments()).toHaveLength(1);
  });

  it('attaches a photo that was removed earlier', async () => {
    const { takePhoto, pickPhotos, scanLibrary, journal, listRouteAttachments } =
      await createLibrarySetup();
    await takePhoto();
    await scanLibrary();
    await deleteAttachment(journal, (await listRouteAttachments())[0]!);
    await pickPhotos();
    expect(await listRouteAttachments()).toHaveLength(1);
  });

  it("deletes the picker's copies", async () => {
    const { takePhoto, pickPhotos, listTemporaryUris } = await createLibrarySetup();
    await takePhoto();
    await pickPhotos();
    expect(listTemporaryUris()).toEqual([]);
  });
});
