import { launchImageLibraryAsync } from 'expo-image-picker';
import {
  Asset,
  AssetField,
  getPermissionsAsync,
  MediaSubtype,
  MediaType,
  Query,
  requestPermissionsAsync,
  type AssetMetadata,
  type PermissionResponse,
} from 'expo-media-library';
import { Platform } from 'react-native';

import type {
  LibraryPhoto,
  PhotoLibrary,
  PhotoLibraryPermission,
} from '@/lib/attachments/photoLibrary';

import { convertPermissionResponse } from './permissionResponse';
import { convertPickedPhoto } from './pickedPhoto';

/** Android has no screenshot flag, and its makers name the files this way. */
const SCREENSHOT_FILENAME_PATTERN = /^screen[ _-]?(shot|capture)/i;

function convertLibraryPermission(response: PermissionResponse): PhotoLibraryPermission {
  return response.accessPrivileges === 'limited' ? 'limited' : convertPermissionResponse(response);
}

async function getPermission(): Promise<PhotoLibraryPermission> {
  return convertLibraryPermission(await getPermissionsAsync(false, ['photo']));
}

async function readPhotoFlags({
  id,
  filename,
}: AssetMetadata): Promise<Pick<LibraryPhoto, 'isScreenshot' | 'isInCloud'>> {
  if (Platform.OS !== 'ios') {
    return { isScreenshot: SCREENSHOT_FILENAME_PATTERN.test(filename ?? ''), isInCloud: false };
  }
  const asset = new Asset(id);
  return {
    isScreenshot: (await asset.getMediaSubtypes()).includes(MediaSubtype.SCREENSHOT),
    isInCloud: await asset.getIsInCloud(),
  };
}

export const expoPhotoLibrary: PhotoLibrary = {
  getPermission,

  async requestPermission() {
    // Not `requestMissingPermission`: limited access counts as granted, and a request can widen it.
    if ((await getPermission()) === 'granted') return 'granted';
    return convertLibraryPermission(await requestPermissionsAsync(false, ['photo']));
  },

  async listPhotos(startMs, endMs) {
    const assets = await new Query()
      .eq(AssetField.MEDIA_TYPE, MediaType.IMAGE)
      .gte(AssetField.CREATION_TIME, Math.ceil(startMs))
      .lte(AssetField.CREATION_TIME, Math.floor(endMs))
      .orderBy({ key: AssetField.CREATION_TIME, ascending: true })
      .exeForMetadata();
    const photos: LibraryPhoto[] = [];
    for (const asset of assets) {
      if (asset.creationTime === null) continue;
      // An id is a `ph://` or `content://` URI, which expo-image-manipulator reads directly.
      const fields = { assetId: asset.id, uri: asset.id, takenAt: Math.round(asset.creationTime) };
      photos.push({ ...fields, ...(await readPhotoFlags(asset)) });
    }
    return photos;
  },

  async getPhotoPosition(assetId) {
    // Android rejects when it withholds the metadata. The photo is then placed by its time.
    const location = await new Asset(assetId).getLocation().catch(() => null);
    return location ? { lat: location.latitude, lon: location.longitude } : null;
  },

  async pickPhotos() {
    const { assets } = await launchImageLibraryAsync({
      mediaTypes: 'images',
      allowsMultipleSelection: true,
      exif: true,
      // The original is copied unchanged, because attaching it encodes it again.
      quality: 1,
    });
    return (assets ?? []).map(convertPickedPhoto);
  },
};
