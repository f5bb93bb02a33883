import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat, type ImageResult } from 'expo-image-manipulator';
import { getThumbnailAsync } from 'expo-video-thumbnails';

import type { ImageProcessor, JpegOptions } from '@/lib/attachments/imageProcessor';

/** Both platforms apply the EXIF orientation on load and encode the pixels alone. */
async function renderJpeg(
  sourceUri: string,
  { maxSizePx, quality }: JpegOptions,
): Promise<ImageResult> {
  const context = ImageManipulator.manipulate(sourceUri);
  // A decoded photo takes about 50 MB, too much to leave to the garbage collector.
  const nativeObjects: { release(): void }[] = [context];
  try {
    let image = await context.renderAsync();
    nativeObjects.push(image);
    if (Math.max(image.width, image.height) > maxSizePx) {
      const size = image.width >= image.height ? { width: maxSizePx } : { height: maxSizePx };
      image = await context.resize(size).renderAsync();
      nativeObjects.push(image);
    }
    return await image.saveAsync({ format: SaveFormat.JPEG, compress: quality });
  } finally {
    for (const nativeObject of nativeObjects) nativeObject.release();
  }
}

const writeJpeg: ImageProcessor['writeJpeg'] = async (sourceUri, destinationUri, options) => {
  const destination = new File(destinationUri);
  destination.parentDirectory.create({ intermediates: true, idempotent: true });
  const { uri, width, height } = await renderJpeg(sourceUri, options);
  try {
    await new File(uri).move(destination, { overwrite: true });
  } catch (error) {
    new File(uri).delete();
    throw error;
  }
  return { widthPx: width, heightPx: height };
};

export const expoImageProcessor: ImageProcessor = {
  writeJpeg,
  async writeVideoFrame(videoUri, destinationUri, options) {
    const frame = await getThumbnailAsync(videoUri, { time: 0 });
    try {
      return await writeJpeg(frame.uri, destinationUri, options);
    } finally {
      new File(frame.uri).delete();
    }
  },
};
