import type { FileStorage } from '@/lib/device/fileStorage';
import { AppError } from '@/lib/errors/appError';

import type { GpxDocument } from './gpxDocument';
import { createGpxParser } from './gpxParser';
import type { TimeSlicer } from './timeSlicer';

export const MAX_GPX_SIZE_BYTES = 20 * 1024 * 1024;
const CHUNK_SIZE_BYTES = 16 * 1024;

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
  const reader = await fileStorage.openReader(uri);
  try {
    if (reader.sizeBytes > MAX_GPX_SIZE_BYTES) {
      throw new AppError(
        'gpxTooLarge',
        `Unsupported sizeBytes: expected <= ${MAX_GPX_SIZE_BYTES}, received ${reader.sizeBytes}`,
      );
    }
    const decoder = new TextDecoder('utf-8', { fatal: true });
    const parser = createGpxParser();
    for (let offsetBytes = 0; offsetBytes < reader.sizeBytes; offsetBytes += CHUNK_SIZE_BYTES) {
      const bytes = await reader.readBytes(offsetBytes, CHUNK_SIZE_BYTES);
      parser.appendText(decodeChunk(decoder, bytes));
      onProgress((offsetBytes + bytes.length) / reader.sizeBytes);
      await slicer.yieldWhenDue();
    }
    return parser.finishDocument();
  } finally {
    await reader.close();
  }
}
