import type { ImagePickerAsset } from 'expo-image-picker';
import { Platform } from 'react-native';

import type { PickedPhoto } from '@/lib/attachments/photoLibrary';

/** EXIF writes `2027:01:10 08:12:00`, with no time zone. */
function parseExifTime(text: unknown): number | null {
  const isoText = String(text).replace(/^(\d{4}):(\d\d):(\d\d) /, '$1-$2-$3T');
  const localTimeMs = Date.parse(`${isoText}Z`);
  return Number.isNaN(localTimeMs) ? null : localTimeMs;
}

/** Android reports a signed angle, and iOS an unsigned one beside its hemisphere. */
function parseExifAngle(degrees: unknown, hemisphere: unknown): number | null {
  if (typeof degrees !== 'number') return null;
  return hemisphere === 'S' || hemisphere === 'W' ? -Math.abs(degrees) : degrees;
}

/** Matches the ids of expo-media-library, so that auto-add and the picker skip each other's photos. */
function convertAssetId(pickerId: string): string {
  return Platform.OS === 'ios'
    ? `ph://${pickerId}`
    : `content://media/external/images/media/${pickerId}`;
}

export function convertPickedPhoto({ uri, assetId, exif }: ImagePickerAsset): PickedPhoto {
  const lat = parseExifAngle(exif?.GPSLatitude, exif?.GPSLatitudeRef);
  const lon = parseExifAngle(exif?.GPSLongitude, exif?.GPSLongitudeRef);
  return {
    uri,
    assetId: assetId ? convertAssetId(assetId) : null,
    takenAtLocalTimeMs: parseExifTime(exif?.DateTimeOriginal),
    position: lat === null || lon === null ? null : { lat, lon },
  };
}
