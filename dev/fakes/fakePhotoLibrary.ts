import type {
  LibraryPhoto,
  PhotoLibrary,
  PhotoLibraryPermission,
  PickedPhoto,
} from '@/lib/attachments/photoLibrary';
import type { FileStorage } from '@/lib/device/fileStorage';
import type { Position } from '@/lib/track/trackPoint';

import { createTextMedia, writeTemporaryMedia, type FakeMediaSource } from './fakeMedia';
import { addFakePermission, type FakePermission } from './fakePermission';

export interface FakeLibraryPhoto extends LibraryPhoto {
  position: Position | null;
}

type NewPhoto = Pick<FakeLibraryPhoto, 'takenAt'> &
  Partial<Pick<FakeLibraryPhoto, 'position' | 'isScreenshot' | 'isInCloud'>>;

export interface FakePhotoLibrary extends PhotoLibrary, FakePermission<PhotoLibraryPermission> {
  photos: FakeLibraryPhoto[];
  /** What the user chooses in the picker. Null chooses every photo. */
  pickerSelection: FakeLibraryPhoto[] | null;
  /** Android's photo picker does not. */
  doesPickerDiscloseIds: boolean;
  /** Takes a photo outside the app. */
  takeSystemPhoto(photo: NewPhoto): Promise<FakeLibraryPhoto>;
}

/** Keeps its originals in a sibling of the data directory. Its camera's clock shows UTC. */
export function createFakePhotoLibrary(
  fileStorage: FileStorage,
  loadMedia: FakeMediaSource = createTextMedia,
): FakePhotoLibrary {
  const photos: FakeLibraryPhoto[] = [];
  const libraryDirectoryUri = fileStorage.dataDirectoryUri.replace(/[^/]+$/, 'photo-library');

  async function takeSystemPhoto(fields: NewPhoto): Promise<FakeLibraryPhoto> {
    const { bytes, extension } = await loadMedia('photo');
    const assetId = `asset-${fields.takenAt}-${photos.length}`;
    const uri = `${libraryDirectoryUri}/${assetId}.${extension}`;
    const photo = {
      assetId,
      uri,
      position: null,
      isScreenshot: false,
      isInCloud: false,
      ...fields,
    };
    await fileStorage.writeFile(uri, bytes);
    photos.push(photo);
    return photo;
  }

  async function copyPickedPhoto(photo: FakeLibraryPhoto): Promise<PickedPhoto> {
    const bytes = await fileStorage.readFile(photo.uri);
    return {
      assetId: library.doesPickerDiscloseIds ? photo.assetId : null,
      uri: await writeTemporaryMedia(fileStorage, { bytes, extension: 'jpg', durationS: null }),
      takenAtLocalTimeMs: photo.takenAt,
      position: photo.position,
    };
  }

  const library: FakePhotoLibrary = addFakePermission({
    photos,
    pickerSelection: null,
    doesPickerDiscloseIds: true,
    takeSystemPhoto,
    listPhotos: async (startMs: number, endMs: number) =>
      photos
        .filter(({ takenAt }) => takenAt >= startMs && takenAt <= endMs)
        .sort((first, second) => first.takenAt - second.takenAt),
    getPhotoPosition: async (assetId: string) =>
      photos.find((photo) => photo.assetId === assetId)?.position ?? null,
    pickPhotos: () => Promise.all((library.pickerSelection ?? photos).map(copyPickedPhoto)),
  });
  return library;
}
