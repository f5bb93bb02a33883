import { joinUri } from '@/lib/device/fileStorage';
import type { Journal } from '@/lib/journal/journal';

import type { SharedFile } from './shareDialog';

const MIME_TYPES = {
  csv: 'text/csv',
  gpx: 'application/gpx+xml',
  pdf: 'application/pdf',
  png: 'image/png',
  zip: 'application/zip',
} as const;

export type ExportExtension = keyof typeof MIME_TYPES;

export interface ExportControls {
  signal?: AbortSignal;
  /** Receives a fraction from 0 to 1. */
  onProgress?(fraction: number): void;
}

/** At 4 bytes each, these fit in a 255-byte file name with the prefix and extension. */
const MAX_NAME_CHARACTER_COUNT = 56;

/**
 * Keeps only the letters and digits of `title`, in any script. The prefix keeps the name from being
 * empty, hidden or reserved on Windows.
 */
export function createSafeFileName(title: string, extension: ExportExtension): string {
  const words = title.normalize('NFC').match(/[\p{L}\p{N}][\p{L}\p{N}\p{M}]*/gu) ?? [];
  const name = Array.from(words.join('-')).slice(0, MAX_NAME_CHARACTER_COUNT).join('');
  return `${`Ambleline-${name}`.replace(/-$/, '')}.${extension}`;
}

/**
 * Calls `writeFile` with a URI in a new temporary directory, which also takes its intermediate
 * files. A failure deletes the directory. Otherwise it stays until the next launch, because the
 * receiving app may read the file after the share dialog has closed.
 */
export async function writeExportFile(
  { fileStorage, crypto, logError }: Journal,
  title: string,
  extension: ExportExtension,
  writeFile: (uri: string, directoryUri: string) => Promise<void>,
): Promise<SharedFile> {
  const directoryUri = joinUri(fileStorage.temporaryDirectoryUri, `exports/${crypto.createUuid()}`);
  const uri = joinUri(directoryUri, createSafeFileName(title, extension));
  try {
    await writeFile(uri, directoryUri);
    return { uri, mimeType: MIME_TYPES[extension] };
  } catch (error) {
    await fileStorage.deletePath(directoryUri).catch((deletionError: unknown) => {
      logError('Deferred the deletion of a failed export to the next launch', deletionError);
    });
    throw error;
  }
}
