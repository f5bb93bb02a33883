import { Zip, type ZipInputFile } from 'fflate';

import type { FileStorage, FileWriter } from '@/lib/device/fileStorage';
import { createTimeSlicer } from '@/lib/device/timeSlicer';

const CHUNK_SIZE_BYTES = 1024 * 1024;
const STORED_METHOD = 0;
/** fflate rejects an entry dated outside 1980 to 2099, and a phone's clock can be set to anything. */
const MIN_ENTRY_TIME_MS = Date.UTC(1980, 0, 2);
const MAX_ENTRY_TIME_MS = Date.UTC(2099, 11, 30);

export interface WrittenEntry {
  path: string;
  sizeBytes: number;
  sha256: string;
}

/** Entries are stored without compression. Await each call before the next. */
export interface ZipWriter {
  addFile(path: string, sourceUri: string): Promise<WrittenEntry>;
  addBytes(path: string, bytes: Uint8Array): Promise<WrittenEntry>;
}

export interface ZipWriterOptions {
  /** The modification time of every entry. */
  modifiedAt: number;
  signal?: AbortSignal;
  /** Receives the size of each chunk of entry content, once it is written. */
  onChunkWritten?(sizeBytes: number): void;
}

/**
 * Streams the entries that `addEntries` adds into a zip at `archiveUri`, in bounded memory. After
 * a failure or a cancellation, no file remains there.
 */
export async function writeZipArchive<Result>(
  fileStorage: FileStorage,
  archiveUri: string,
  options: ZipWriterOptions,
  addEntries: (zipWriter: ZipWriter) => Promise<Result>,
): Promise<Result> {
  const scratchUri = `${archiveUri}.entry`;
  try {
    const output = await fileStorage.openWriter(archiveUri);
    try {
      const zipStream = createZipStream(fileStorage, output, options);
      const result = await addEntries({
        addFile: zipStream.addFile,
        // Writes a temporary file to hash natively: Hermes computes CRC-32 at only 13 MB/s.
        async addBytes(path, bytes) {
          await fileStorage.writeFile(scratchUri, bytes);
          return zipStream.addFile(path, scratchUri);
        },
      });
      await zipStream.finish();
      return result;
    } finally {
      await output.close();
      await fileStorage.deletePath(scratchUri);
    }
  } catch (error) {
    await fileStorage.deletePath(archiveUri);
    throw error;
  }
}

function createZipStream(
  fileStorage: FileStorage,
  output: FileWriter,
  { modifiedAt, signal, onChunkWritten }: ZipWriterOptions,
): Pick<ZipWriter, 'addFile'> & { finish(): Promise<void> } {
  const slicer = createTimeSlicer(signal);
  const mtime = Math.min(Math.max(modifiedAt, MIN_ENTRY_TIME_MS), MAX_ENTRY_TIME_MS);
  const pendingChunks: Uint8Array[] = [];
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    if (chunk.length > 0) pendingChunks.push(chunk);
  });

  async function flushPendingChunks(): Promise<void> {
    for (const chunk of pendingChunks.splice(0)) await output.appendBytes(chunk);
  }

  async function copyContent(sourceUri: string, entry: ZipInputFile): Promise<void> {
    const reader = await fileStorage.openReader(sourceUri);
    try {
      while (entry.size < reader.sizeBytes) {
        const lengthBytes = Math.min(CHUNK_SIZE_BYTES, reader.sizeBytes - entry.size);
        const chunk = await reader.readBytes(entry.size, lengthBytes);
        if (chunk.length < lengthBytes) {
          throw new Error(`${sourceUri} ended before its sizeBytes of ${reader.sizeBytes}`);
        }
        entry.size += chunk.length;
        entry.ondata?.(null, chunk as Uint8Array<ArrayBuffer>, false);
        await flushPendingChunks();
        onChunkWritten?.(chunk.length);
        await slicer.yieldWhenDue();
      }
    } finally {
      await reader.close();
    }
  }

  return {
    async addFile(path, sourceUri) {
      await slicer.yieldWhenDue();
      // A plain entry takes our CRC, where ZipPassThrough would compute it again in JavaScript.
      const entry: ZipInputFile = {
        filename: path,
        size: 0,
        crc: 0,
        compression: STORED_METHOD,
        mtime,
      };
      zip.add(entry);
      // The CRC follows the content in the archive, so hashing runs while the content is copied.
      const [checksums, copy] = await Promise.allSettled([
        fileStorage.computeChecksums(sourceUri),
        copyContent(sourceUri, entry),
      ]);
      if (copy.status === 'rejected') throw copy.reason;
      if (checksums.status === 'rejected') throw checksums.reason;
      entry.crc = checksums.value.crc32;
      entry.ondata?.(null, new Uint8Array(), true);
      await flushPendingChunks();
      return { path, sizeBytes: entry.size, sha256: checksums.value.sha256 };
    },
    async finish() {
      zip.end();
      await flushPendingChunks();
    },
  };
}
