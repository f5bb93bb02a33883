import { createFakeAudioRecorder, type FakeAudioRecorder } from '@/dev/fakes/fakeAudioRecorder';
import { createFakeCamera, type FakeCamera } from '@/dev/fakes/fakeCamera';
import type { FakeMediaSource } from '@/dev/fakes/fakeMedia';
import { createFakePhotoLibrary, type FakePhotoLibrary } from '@/dev/fakes/fakePhotoLibrary';
import { AUDIO_FIXTURE, PICTURE_NAMES, VIDEO_FIXTURE } from '@/dev/fixtures/media/mediaFixtures';
import { readMediaFixture } from '@/dev/fixtures/media/readMediaFixture';
import type { ImageProcessor } from '@/lib/attachments/imageProcessor';
import type { Clock } from '@/lib/device/clock';
import type { FileStorage } from '@/lib/device/fileStorage';

import { createCanvasImageProcessor } from './canvasImageProcessor';

export interface BrowserCaptureServices {
  camera: FakeCamera;
  imageProcessor: ImageProcessor;
  photoLibrary: FakePhotoLibrary;
  audioRecorder: FakeAudioRecorder;
}

/** Each photo is the next of the fixture pictures. */
function createFixtureSource(): FakeMediaSource {
  let photoCount = 0;
  return async (kind) => {
    if (kind === 'photo') {
      const pictureName = PICTURE_NAMES[photoCount++ % PICTURE_NAMES.length]!;
      const bytes = await readMediaFixture(`${pictureName}.jpg`);
      return { bytes, extension: 'jpg', durationS: null };
    }
    const { fileName, durationS } = kind === 'video' ? VIDEO_FIXTURE : AUDIO_FIXTURE;
    return { bytes: await readMediaFixture(fileName), extension: fileName.slice(-3), durationS };
  };
}

/** The fakes, with pictures and sound that the browser can decode. */
export function createBrowserCaptureServices(
  fileStorage: FileStorage,
  clock: Clock,
): BrowserCaptureServices {
  const loadMedia = createFixtureSource();
  return {
    camera: createFakeCamera(fileStorage, loadMedia),
    imageProcessor: createCanvasImageProcessor(fileStorage),
    photoLibrary: createFakePhotoLibrary(fileStorage, loadMedia),
    audioRecorder: createFakeAudioRecorder(fileStorage, clock, loadMedia),
  };
}
