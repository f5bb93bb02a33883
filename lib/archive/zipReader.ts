import { Inflate } from 'fflate';

import type { FileReader } from '@/lib/device/fileStorage';
import { createTimeSlicer, type TimeSlicer } from '@/lib/device/timeSlicer';

import { readCentralDirectory, type ZipEntry } from './centralDirectory';
import { ZipFormatError } from './zipFormatError';
import { checkSignature, readRange, readZipRecord } from './zipRecord';

const LOCAL_HEADER = { signature: 0x04034b50, sizeBytes: 30 };
const STORED_METHOD = 0;
const DEFLATE_METHOD = 8;
const STORED_CHUNK_SIZE_BYTES = 1024 * 1024;
/** Deflate expands by up to 1,032 times, so one chunk inflates to at most 17 MB. */
const DEFLATE_CHUNK_SIZE_BYTES = 16 * 1024;
/** A valid stream yields output at least every 64 KB. fflate buffers input that yields none. */
const MAX_BUFFERED_INPUT_BYTES = 256 * 1024;

type ChunkConsumer = (chunk: Uint8Array) => Promise<void>;

/** Checks sizes but no checksum: a caller has that computed natively, from the content. */
export interface ZipReader {
  entries: ReadonlyMap<string, ZipEntry>;
  /** Passes on exactly `entry.sizeBytes` of content, or rejects before it would pass on more. */
  streamEntry(entry: ZipEntry, consumeChunk: ChunkConsumer): Promise<void>;
  /** Allocates `entry.sizeBytes`, so check that first. */
  readEntry(entry: ZipEntry): Promise<Uint8Array>;
}

/**
 * Locates entries through the central directory. fflate's streaming `Unzip` scans for signatures
 * instead, and silently truncates a stored entry that happens to contain one.
 */
export async function createZipReader(file: FileReader, signal?: AbortSignal): Promise<ZipReader> {
  const slicer = createTimeSlicer(signal);
  return {
    entries: await readCentralDirectory(file, slicer),
    streamEntry: (entry, consumeChunk) => streamEntry(file, entry, slicer, consumeChunk),
    async readEntry(entry) {
      const bytes = new Uint8Array(entry.sizeBytes);
      let offset = 0;
      await streamEntry(file, entry, slicer, async (chunk) => {
        bytes.set(chunk, offset);
        offset += chunk.length;
      });
      return bytes;
    },
  };
}

async function streamEntry(
  file: FileReader,
  entry: ZipEntry,
  slicer: TimeSlicer,
  consumeChunk: ChunkConsumer,
): Promise<void> {
  const { chunkSizeBytes, decodeChunk } = createDecoder(entry);
  const contentOffset = await findContentOffset(file, entry);
  let outputSizeBytes = 0;
  for (let offset = 0; offset < entry.compressedSizeBytes; offset += chunkSizeBytes) {
    const length = Math.min(chunkSizeBytes, entry.compressedSizeBytes - offset);
    const input = await readRange(file, contentOffset + offset, length);
    const output = decodeChunk(input, offset + length === entry.compressedSizeBytes);
    outputSizeBytes += output.length;
    if (outputSizeBytes > entry.sizeBytes) break;
    if (output.length > 0) await consumeChunk(output);
    await slicer.yieldWhenDue();
  }
  if (outputSizeBytes !== entry.sizeBytes) {
    throw new ZipFormatError(`${entry.path} does not have its sizeBytes of ${entry.sizeBytes}`);
  }
}

async function findContentOffset(file: FileReader, entry: ZipEntry): Promise<number> {
  const header = await readZipRecord(file, entry.localHeaderOffset, LOCAL_HEADER.sizeBytes);
  checkSignature(header, 0, LOCAL_HEADER.signature);
  const nameLength = header.getUint16(26);
  const extraLength = header.getUint16(28);
  return entry.localHeaderOffset + LOCAL_HEADER.sizeBytes + nameLength + extraLength;
}

interface Decoder {
  chunkSizeBytes: number;
  decodeChunk(input: Uint8Array, isLast: boolean): Uint8Array;
}

function createDecoder({ path, compressionMethod }: ZipEntry): Decoder {
  switch (compressionMethod) {
    case STORED_METHOD:
      return { chunkSizeBytes: STORED_CHUNK_SIZE_BYTES, decodeChunk: (input) => input };
    case DEFLATE_METHOD:
      return createDeflateDecoder(path);
    default:
      throw new ZipFormatError(`${path} has unsupported compressionMethod ${compressionMethod}`);
  }
}

function createDeflateDecoder(path: string): Decoder {
  let output = new Uint8Array();
  let bufferedInputBytes = 0;
  // Each push calls back once, synchronously.
  const inflater = new Inflate((chunk) => (output = chunk));
  return {
    chunkSizeBytes: DEFLATE_CHUNK_SIZE_BYTES,
    decodeChunk(input, isLast) {
      try {
        inflater.push(input, isLast);
      } catch (error) {
        throw new ZipFormatError(`${path} is not a valid deflate stream`, { cause: error });
      }
      bufferedInputBytes = output.length > 0 ? 0 : bufferedInputBytes + input.length;
      if (bufferedInputBytes > MAX_BUFFERED_INPUT_BYTES) {
        throw new ZipFormatError(`${path} has ${bufferedInputBytes} bytes that inflate to nothing`);
      }
      return output;
    },
  };
}
