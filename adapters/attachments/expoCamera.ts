import {
  getCameraPermissionsAsync,
  getPendingResultAsync,
  launchCameraAsync,
  requestCameraPermissionsAsync,
  type ImagePickerResult,
} from 'expo-image-picker';

import type { Camera, CapturedFile } from '@/lib/attachments/camera';

import { requestMissingPermission } from './permissionResponse';

function convertResult({ assets }: ImagePickerResult): CapturedFile | null {
  const asset = assets?.[0];
  if (!asset) return null;
  return { uri: asset.uri, durationS: asset.duration ? asset.duration / 1000 : null };
}

export const expoCamera: Camera = {
  requestPermission: () =>
    requestMissingPermission(getCameraPermissionsAsync, requestCameraPermissionsAsync),
  capturePhoto: () => launchCameraAsync({ mediaTypes: 'images', quality: 0.9 }).then(convertResult),
  captureVideo: (maxDurationS) =>
    launchCameraAsync({
      mediaTypes: 'videos',
      videoMaxDuration: maxDurationS,
    }).then(convertResult),
  async consumePendingResult() {
    const result = await getPendingResultAsync();
    if (result && 'code' in result) {
      throw new Error(`The pending capture failed with ${result.code}: ${result.message}`);
    }
    return result && convertResult(result);
  },
};
