export interface JpegOptions {
  /** The limit of the longer side. A smaller picture is not enlarged. */
  maxSizePx: number;
  /** From 0 to 1. */
  quality: number;
}

export interface ImageSize {
  widthPx: number;
  heightPx: number;
}

/**
 * Writes an upright JPEG without metadata at `destinationUri`, off the JS thread. It creates
 * missing parent directories and leaves no other file behind.
 */
export interface ImageProcessor {
  /** `sourceUri` is a picture file in any format, or the `uri` of a library photo. */
  writeJpeg(sourceUri: string, destinationUri: string, options: JpegOptions): Promise<ImageSize>;
  /** Uses the first frame of the video. */
  writeVideoFrame(
    videoUri: string,
    destinationUri: string,
    options: JpegOptions,
  ): Promise<ImageSize>;
}
