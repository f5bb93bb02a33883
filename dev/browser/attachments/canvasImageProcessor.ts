import type { ImageProcessor, ImageSize, JpegOptions } from '@/lib/attachments/imageProcessor';
import type { FileStorage } from '@/lib/device/fileStorage';

async function decodeFirstFrame(videoBlob: Blob): Promise<ImageBitmap> {
  const video = document.createElement('video');
  video.muted = true;
  const videoUrl = URL.createObjectURL(videoBlob);
  video.src = videoUrl;
  try {
    await new Promise((resolve, reject) => {
      video.onloadeddata = () => (video.currentTime = 0.05);
      video.onseeked = resolve;
      video.onerror = () => reject(new Error(`Failed to decode a video: ${video.error?.message}`));
    });
    return await createImageBitmap(video);
  } finally {
    // The element keeps buffering until it is unloaded, and would request the revoked URL.
    video.removeAttribute('src');
    video.load();
    URL.revokeObjectURL(videoUrl);
  }
}

/** Like the phone, `createImageBitmap` applies the EXIF orientation and a canvas drops metadata. */
export function createCanvasImageProcessor(fileStorage: FileStorage): ImageProcessor {
  async function readBlob(uri: string): Promise<Blob> {
    return new Blob([new Uint8Array(await fileStorage.readFile(uri))]);
  }

  async function writeBitmap(
    bitmap: ImageBitmap,
    destinationUri: string,
    { maxSizePx, quality }: JpegOptions,
  ): Promise<ImageSize> {
    const scale = Math.min(1, maxSizePx / Math.max(bitmap.width, bitmap.height));
    const widthPx = Math.round(bitmap.width * scale);
    const heightPx = Math.round(bitmap.height * scale);
    const canvas = new OffscreenCanvas(widthPx, heightPx);
    canvas.getContext('2d')!.drawImage(bitmap, 0, 0, widthPx, heightPx);
    bitmap.close();
    const jpeg = await canvas.convertToBlob({ type: 'image/jpeg', quality });
    await fileStorage.writeFile(destinationUri, new Uint8Array(await jpeg.arrayBuffer()));
    return { widthPx, heightPx };
  }

  return {
    writeJpeg: async (sourceUri, destinationUri, options) =>
      writeBitmap(await createImageBitmap(await readBlob(sourceUri)), destinationUri, options),
    writeVideoFrame: async (videoUri, destinationUri, options) =>
      writeBitmap(await decodeFirstFrame(await readBlob(videoUri)), destinationUri, options),
  };
}
