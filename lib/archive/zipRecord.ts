import type { FileReader } from '@/lib/device/fileStorage';

import { ZipFormatError } from './zipFormatError';

/** Little-endian fields by offset. A field outside the record throws a ZipFormatError. */
export interface ZipRecord {
  readonly sizeBytes: number;
  getUint16(offset: number): number;
  getUint32(offset: number): number;
  getUint64(offset: number): number;
  getBytes(offset: number, length: number): Uint8Array;
}

function checkRange(offset: number, length: number, sizeBytes: number): void {
  if (offset < 0 || offset + length > sizeBytes) {
    throw new ZipFormatError(`${length} bytes at offset ${offset} exceed sizeBytes ${sizeBytes}`);
  }
}

export function createZipRecord(bytes: Uint8Array): ZipRecord {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  const record: ZipRecord = {
    sizeBytes: bytes.length,
    getUint16(offset) {
      checkRange(offset, 2, bytes.length);
      return view.getUint16(offset, true);
    },
    getUint32(offset) {
      checkRange(offset, 4, bytes.length);
      return view.getUint32(offset, true);
    },
    getUint64: (offset) => record.getUint32(offset) + record.getUint32(offset + 4) * 2 ** 32,
    getBytes(offset, length) {
      checkRange(offset, length, bytes.length);
      return bytes.subarray(offset, offset + length);
    },
  };
  return record;
}

/** Reads exactly `length` bytes, which must lie inside the file. */
export async function readRange(
  file: FileReader,
  offset: number,
  length: number,
): Promise<Uint8Array> {
  checkRange(offset, length, file.sizeBytes);
  const bytes = await file.readBytes(offset, length);
  if (bytes.length !== length) {
    throw new Error(`Short read at offset ${offset}: expected ${length}, received ${bytes.length}`);
  }
  return bytes;
}

export async function readZipRecord(
  file: FileReader,
  offset: number,
  length: number,
): Promise<ZipRecord> {
  return createZipRecord(await readRange(file, offset, length));
}

export function checkSignature(record: ZipRecord, offset: number, expected: number): void {
  const received = record.getUint32(offset);
  if (received !== expected) {
    throw new ZipFormatError(
      `Wrong signature: expected 0x${expected.toString(16)}, received 0x${received.toString(16)}`,
    );
  }
}
