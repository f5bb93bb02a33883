/** Field offsets follow sections 4.3 and 4.5.3 of PKWARE's APPNOTE, the zip specification. */
import { strFromU8 } from 'fflate';

import type { FileReader } from '@/lib/device/fileStorage';
import type { TimeSlicer } from '@/lib/device/timeSlicer';

import { ZipFormatError } from './zipFormatError';
import { checkSignature, createZipRecord, readZipRecord, type ZipRecord } from './zipRecord';

export const MAX_ENTRY_COUNT = 200_000;
const MAX_DIRECTORY_SIZE_BYTES = 64 * 1024 * 1024;
const MAX_COMMENT_SIZE_BYTES = 0xffff;

const END_RECORD = { signature: 0x06054b50, sizeBytes: 22 };
const ZIP64_LOCATOR = { signature: 0x07064b50, sizeBytes: 20 };
const ZIP64_END_RECORD = { signature: 0x06064b50, sizeBytes: 56 };
const ENTRY_HEADER = { signature: 0x02014b50, sizeBytes: 46 };
const ZIP64_EXTRA_FIELD_ID = 1;
/** In a 32-bit field, means that the zip64 extra field holds the value. */
const ZIP64_MARKER = 0xffffffff;

export interface ZipEntry {
  /** Relative, with forward slashes. A directory's ends with one. */
  path: string;
  compressionMethod: number;
  crc32: number;
  sizeBytes: number;
  compressedSizeBytes: number;
  localHeaderOffset: number;
}

interface DirectoryLocation {
  entryCount: number;
  sizeBytes: number;
  offset: number;
}

/** Returns every entry by path. Refuses unsafe or duplicate paths, and overlapping content. */
export async function readCentralDirectory(
  file: FileReader,
  slicer: TimeSlicer,
): Promise<Map<string, ZipEntry>> {
  const { entryCount, sizeBytes, offset } = await locateDirectory(file);
  if (entryCount > MAX_ENTRY_COUNT || sizeBytes > MAX_DIRECTORY_SIZE_BYTES) {
    throw new ZipFormatError(
      `Central directory too large: entryCount ${entryCount}, sizeBytes ${sizeBytes}`,
    );
  }
  const directory = await readZipRecord(file, offset, sizeBytes);
  const entries = new Map<string, ZipEntry>();
  let headerOffset = 0;
  let contentSizeBytes = 0;
  while (entries.size < entryCount) {
    const { entry, nextHeaderOffset } = parseEntryHeader(directory, headerOffset);
    if (entries.has(entry.path)) throw new ZipFormatError(`Duplicate entry path ${entry.path}`);
    entries.set(entry.path, entry);
    headerOffset = nextHeaderOffset;
    contentSizeBytes += entry.compressedSizeBytes;
    await slicer.yieldWhenDue();
  }
  if (contentSizeBytes > offset) {
    throw new ZipFormatError(`Entries declare ${contentSizeBytes} bytes in a space of ${offset}`);
  }
  return entries;
}

async function locateDirectory(file: FileReader): Promise<DirectoryLocation> {
  const tailSizeBytes = Math.min(
    file.sizeBytes,
    ZIP64_LOCATOR.sizeBytes + END_RECORD.sizeBytes + MAX_COMMENT_SIZE_BYTES,
  );
  const tail = await readZipRecord(file, file.sizeBytes - tailSizeBytes, tailSizeBytes);
  const endOffset = findEndRecordOffset(tail);
  const locatorOffset = endOffset - ZIP64_LOCATOR.sizeBytes;
  if (locatorOffset < 0 || tail.getUint32(locatorOffset) !== ZIP64_LOCATOR.signature) {
    return {
      entryCount: tail.getUint16(endOffset + 10),
      sizeBytes: tail.getUint32(endOffset + 12),
      offset: tail.getUint32(endOffset + 16),
    };
  }
  const record = await readZipRecord(
    file,
    tail.getUint64(locatorOffset + 8),
    ZIP64_END_RECORD.sizeBytes,
  );
  checkSignature(record, 0, ZIP64_END_RECORD.signature);
  return {
    entryCount: record.getUint64(32),
    sizeBytes: record.getUint64(40),
    offset: record.getUint64(48),
  };
}

function findEndRecordOffset(tail: ZipRecord): number {
  for (let offset = tail.sizeBytes - END_RECORD.sizeBytes; offset >= 0; offset--) {
    if (tail.getUint32(offset) === END_RECORD.signature) return offset;
  }
  throw new ZipFormatError('No end of central directory record: truncated, or not a zip');
}

function parseEntryHeader(
  directory: ZipRecord,
  offset: number,
): { entry: ZipEntry; nextHeaderOffset: number } {
  checkSignature(directory, offset, ENTRY_HEADER.signature);
  const nameOffset = offset + ENTRY_HEADER.sizeBytes;
  const nameLength = directory.getUint16(offset + 28);
  const extraLength = directory.getUint16(offset + 30);
  const commentLength = directory.getUint16(offset + 32);
  const zip64Values = parseZip64Values(directory.getBytes(nameOffset + nameLength, extraLength));
  // The extra field lists only the values that overflowed, in the order of the calls below.
  const widenValue = (value: number): number =>
    value === ZIP64_MARKER ? (zip64Values.shift() ?? value) : value;
  return {
    entry: {
      path: parseEntryPath(directory.getBytes(nameOffset, nameLength)),
      compressionMethod: directory.getUint16(offset + 10),
      crc32: directory.getUint32(offset + 16),
      sizeBytes: widenValue(directory.getUint32(offset + 24)),
      compressedSizeBytes: widenValue(directory.getUint32(offset + 20)),
      localHeaderOffset: widenValue(directory.getUint32(offset + 42)),
    },
    nextHeaderOffset: nameOffset + nameLength + extraLength + commentLength,
  };
}

function parseZip64Values(extraBytes: Uint8Array): number[] {
  const extra = createZipRecord(extraBytes);
  for (let offset = 0; offset + 4 <= extra.sizeBytes; offset += 4 + extra.getUint16(offset + 2)) {
    if (extra.getUint16(offset) !== ZIP64_EXTRA_FIELD_ID) continue;
    const length = Math.floor(extra.getUint16(offset + 2) / 8);
    return Array.from({ length }, (_, index) => extra.getUint64(offset + 4 + index * 8));
  }
  return [];
}

function parseEntryPath(nameBytes: Uint8Array): string {
  // Windows PowerShell separates with backslashes.
  const path = strFromU8(nameBytes).replaceAll('\\', '/');
  if (path.startsWith('/') || path.split('/').includes('..')) {
    throw new ZipFormatError(`Entry path ${path} leaves the archive's directory`);
  }
  return path;
}
