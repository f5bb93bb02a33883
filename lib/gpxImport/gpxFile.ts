import type { FileStorage } from '@/lib/device/fileStorage';
import type { TimeSlicer } from '@/lib/device/timeSlicer';
import { AppError } from '@/lib/errors/appError';

import type { GpxDocument } from './gpxDocument';
import { createGpxParser } from './gpxParser';

export const MAX_GPX_SIZE_BYTES = 20 * 1024 * 1024;
const CHUNK_SIZE_BYTES = 8 * 1024;

function decodeChunk(decoder: TextDecoder, bytes: Uint8Array): string {
  try {
    return decoder.decode(bytes, { stream: true });
  } catch (error) {
    throw new AppError('gpxNotUtf8', 'Invalid encoding: expected UTF-8', { cause: error });
  }
}

export async function readGpxFile(
  fileStorage: FileStorage,
  uri: string,
  slicer: TimeSlicer,
  onProgress: (fraction: number) => void,
): Promise<GpxDocument> {
  const sizeBytes = (await fileStorage.getFileSizeBytes(uri)) ?? 0;
  if (sizeBytes > MAX_GPX_SIZE_BYTES) {
    throw new AppError(
      'gpxTooLarge',
      `Unsupported sizeBytes: expected <= ${MAX_GPX_SIZE_BYTES}, received ${sizeBytes}`,
    );
  }
  const bytes = await fileStorage.readFile(uri);
  if (bytes.length === 0) throw new AppError('gpxEmpty', 'Invalid sizeBytes: expected > 0');
  const decoder = new TextDecoder('utf-8', { fatal: true });
  const parser = createGpxParser();
  for (let offsetBytes = 0; offsetBytes < bytes.length; offsetBytes += CHUNK_SIZE_BYTES) {
    const chunk = bytes.subarray(offsetBytes, offsetBytes + CHUNK_SIZE_BYTES);
    parser.appendText(decodeChunk(decoder, chunk));
    onProgress((offsetBytes + chunk.length) / bytes.length);
    await slicer.yieldWhenDue();
  }
  return parser.finishDocument();
}
