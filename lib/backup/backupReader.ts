import { strFromU8 } from 'fflate';
import type { z } from 'zod';

import type { ZipEntry } from '@/lib/archive/centralDirectory';
import { ZipFormatError } from '@/lib/archive/zipFormatError';
import { createZipReader, type ZipReader } from '@/lib/archive/zipReader';
import { joinUri } from '@/lib/device/fileStorage';
import { AppError } from '@/lib/errors/appError';
import type { Journal } from '@/lib/journal/journal';

import {
  MANIFEST_PATH,
  manifestSchema,
  MAX_JSON_SIZE_BYTES,
  type ListedFile,
  type Manifest,
} from './backupFormat';

/** Every method rejects with `backupDamaged` unless the content is what the manifest declares. */
export interface BackupReader {
  readManifest(): Promise<Manifest>;
  /** Checks presence and size only, without reading the content. */
  checkFileExists(file: ListedFile): void;
  readJson<Value>(file: ListedFile, schema: z.ZodType<Value>): Promise<Value>;
  extractFiles(
    files: readonly ListedFile[],
    getDestinationUri: (file: ListedFile) => string,
    onChunkWritten: ChunkListener,
  ): Promise<void>;
  /** Extracts `file` only to check it, and keeps nothing. */
  verifyFile(file: ListedFile, onChunkWritten: ChunkListener): Promise<void>;
}

type ChunkListener = (sizeBytes: number) => void;

export function createDamageError(message: string, cause?: unknown): AppError {
  return new AppError('backupDamaged', message, { cause });
}

export async function runWithBackupReader<Result>(
  journal: Journal,
  archiveUri: string,
  signal: AbortSignal | undefined,
  operation: (reader: BackupReader) => Promise<Result>,
): Promise<Result> {
  const { fileStorage, crypto, logError } = journal;
  const scratchUri = joinUri(fileStorage.temporaryDirectoryUri, `restore-${crypto.createUuid()}`);
  const file = await fileStorage.openReader(archiveUri);
  try {
    const zipReader = await createZipReader(file, signal);
    return await operation(createBackupReader(journal, zipReader, scratchUri));
  } catch (error) {
    throw error instanceof ZipFormatError ? createDamageError(error.message, error) : error;
  } finally {
    // A failure here must not report a restore that has committed as one that changed nothing.
    await Promise.all([file.close(), fileStorage.deletePath(scratchUri)]).catch((error: unknown) =>
      logError('Deferred the clean-up of a restore to the next launch', error),
    );
  }
}

/** A backup that the user unpacked and zipped again may be inside a directory, at any depth. */
function findRootDirectory({ entries }: ZipReader): string {
  if (entries.has(MANIFEST_PATH)) return '';
  const [manifestPath, ...otherPaths] = [...entries.keys()].filter((path) =>
    path.endsWith(`/${MANIFEST_PATH}`),
  );
  if (manifestPath === undefined || otherPaths.length > 0) {
    throw createDamageError(`The archive does not hold exactly one ${MANIFEST_PATH}`);
  }
  return manifestPath.slice(0, -MANIFEST_PATH.length);
}

function checkValue(path: string, name: string, expected: unknown, received: unknown): void {
  if (expected !== received) {
    throw createDamageError(`Wrong ${name} of ${path}: expected ${expected}, received ${received}`);
  }
}

function checkJsonSize({ path, sizeBytes }: ZipEntry): void {
  if (sizeBytes > MAX_JSON_SIZE_BYTES) {
    throw createDamageError(
      `${path} is too large: expected <= ${MAX_JSON_SIZE_BYTES} bytes, received ${sizeBytes}`,
    );
  }
}

function parseJson<Value>(path: string, bytes: Uint8Array, schema: z.ZodType<Value>): Value {
  try {
    return schema.parse(JSON.parse(strFromU8(bytes)));
  } catch (error) {
    throw createDamageError(`${path} is not JSON of its schema`, error);
  }
}

function createBackupReader(
  { fileStorage, crypto }: Journal,
  zipReader: ZipReader,
  scratchUri: string,
): BackupReader {
  const rootDirectory = findRootDirectory(zipReader);

  function getEntry(path: string): ZipEntry {
    const entry = zipReader.entries.get(rootDirectory + path);
    if (!entry) throw createDamageError(`The archive has no entry ${path}`);
    return entry;
  }

  function getListedEntry({ path, sizeBytes }: ListedFile): ZipEntry {
    const entry = getEntry(path);
    checkValue(path, 'sizeBytes', sizeBytes, entry.sizeBytes);
    return entry;
  }

  async function extractEntry(
    entry: ZipEntry,
    destinationUri: string,
    onChunkWritten?: ChunkListener,
  ): Promise<void> {
    const writer = await fileStorage.openWriter(destinationUri);
    try {
      await zipReader.streamEntry(entry, async (chunk) => {
        await writer.appendBytes(chunk);
        onChunkWritten?.(chunk.length);
      });
    } finally {
      await writer.close();
    }
  }

  /** Hashes the written file, and so also detects a fault in the write. */
  async function checkExtractedFile(file: ListedFile, uri: string): Promise<void> {
    const { sha256 } = await fileStorage.computeChecksums(uri);
    checkValue(file.path, 'sha256', file.sha256, sha256);
  }

  return {
    async readManifest() {
      const entry = getEntry(MANIFEST_PATH);
      checkJsonSize(entry);
      await extractEntry(entry, scratchUri);
      // The manifest cannot list its own SHA-256, so the archive's CRC protects it.
      const { crc32 } = await fileStorage.computeChecksums(scratchUri);
      checkValue(MANIFEST_PATH, 'crc32', entry.crc32, crc32);
      return parseJson(MANIFEST_PATH, await fileStorage.readFile(scratchUri), manifestSchema);
    },
    checkFileExists: getListedEntry,
    async readJson(file, schema) {
      const entry = getListedEntry(file);
      checkJsonSize(entry);
      const bytes = await zipReader.readEntry(entry);
      checkValue(file.path, 'sha256', file.sha256, await crypto.computeSha256(bytes));
      return parseJson(file.path, bytes, schema);
    },
    async extractFiles(files, getDestinationUri, onChunkWritten) {
      // Hashing runs off the JS thread, so each file is checked while the next are extracted.
      const errors: unknown[] = [];
      let pendingChecks = Promise.resolve();
      try {
        for (const file of files) {
          if (errors.length > 0) break;
          const uri = getDestinationUri(file);
          await extractEntry(getListedEntry(file), uri, onChunkWritten);
          pendingChecks = pendingChecks
            .then(() => checkExtractedFile(file, uri))
            .catch((error: unknown) => void errors.push(error));
        }
      } finally {
        await pendingChecks;
      }
      if (errors.length > 0) throw errors[0];
    },
    async verifyFile(file, onChunkWritten) {
      await extractEntry(getListedEntry(file), scratchUri, onChunkWritten);
      await checkExtractedFile(file, scratchUri);
    },
  };
}
