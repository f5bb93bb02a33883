import type { Camera, CapturedFile } from '@/lib/attachments/camera';
import type { FileStorage } from '@/lib/device/fileStorage';
import type { PermissionStatus } from '@/lib/device/permission';

import { createTextMedia, writeTemporaryMedia, type FakeMediaSource } from './fakeMedia';
import { addFakePermission, type FakePermission } from './fakePermission';

type CaptureKind = 'photo' | 'video';

export interface FakeCamera extends Camera, FakePermission<PermissionStatus> {
  /** `destroyActivity`: the capture never settles, and `consumePendingResult` returns it. */
  outcome: 'capture' | 'cancel' | 'error' | 'destroyActivity';
  /** Runs while the camera is open. */
  onOpen(): Promise<void>;
}

export function createFakeCamera(
  fileStorage: FileStorage,
  loadMedia: FakeMediaSource = createTextMedia,
): FakeCamera {
  let pendingKind: CaptureKind | null = null;

  async function writeCapture(kind: CaptureKind): Promise<CapturedFile> {
    const media = await loadMedia(kind);
    return { uri: await writeTemporaryMedia(fileStorage, media), durationS: media.durationS };
  }

  async function openCamera(kind: CaptureKind): Promise<CapturedFile | null> {
    await camera.onOpen();
    switch (camera.outcome) {
      case 'capture':
        return writeCapture(kind);
      case 'cancel':
        return null;
      case 'error':
        throw new Error('No camera is available');
      case 'destroyActivity':
        pendingKind = kind;
        return new Promise(() => {});
    }
  }

  const camera: FakeCamera = addFakePermission({
    outcome: 'capture' as const,
    onOpen: async () => {},
    capturePhoto: () => openCamera('photo'),
    captureVideo: () => openCamera('video'),
    async consumePendingResult() {
      const kind = pendingKind;
      pendingKind = null;
      return kind && writeCapture(kind);
    },
  });
  return camera;
}
