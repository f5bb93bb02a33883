import type { ImageProcessor, ImageSize, JpegOptions } from '@/lib/attachments/imageProcessor';
import type { FileStorage } from '@/lib/device/fileStorage';

export interface FakeImageProcessor extends ImageProcessor {
  /** Every conversion so far, oldest first. */
  conversions: (JpegOptions & { sourceUri: string; destinationUri: string })[];
}

/** Copies the source unchanged, and reports it as a 4:3 picture of the maximum size. */
export function createFakeImageProcessor(fileStorage: FileStorage): FakeImageProcessor {
  const conversions: FakeImageProcessor['conversions'] = [];

  async function copyImage(
    sourceUri: string,
    destinationUri: string,
    options: JpegOptions,
  ): Promise<ImageSize> {
    await fileStorage.copyFile(sourceUri, destinationUri);
    conversions.push({ sourceUri, destinationUri, ...options });
    return { widthPx: options.maxSizePx, heightPx: Math.round(options.maxSizePx * 0.75) };
  }

  return { conversions, writeJpeg: copyImage, writeVideoFrame: copyImage };
}
