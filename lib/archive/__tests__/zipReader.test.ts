import { deflateSync, strFromU8, strToU8, Zip, zipSync, type ZipInputFile } from 'fflate';
import { randomBytes } from 'node:crypto';

import type { FileReader } from '@/lib/device/fileStorage';

import { ZipFormatError } from '../zipFormatError';
import { createZipReader } from '../zipReader';

/** A file of `chunks` end to end. Repeating one chunk makes a huge file in little memory. */
function createFileReader(...chunks: Uint8Array[]): FileReader {
  return {
    sizeBytes: chunks.reduce((sum, chunk) => sum + chunk.length, 0),
    async readBytes(offsetBytes, lengthBytes) {
      let start = offsetBytes;
      const slices = chunks.map((chunk) => {
        const slice = chunk.subarray(Math.max(start, 0), Math.max(start + lengthBytes, 0));
        start -= chunk.length;
        return slice;
      });
      return new Uint8Array(Buffer.concat(slices));
    },
    close: async () => {},
  };
}

interface RawEntry extends Partial<ZipInputFile> {
  filename: string;
  chunks: Uint8Array[];
}

/** Writes entries with whatever header values they declare. */
function createRawZip(entries: RawEntry[]) {
  const output: Uint8Array[] = [];
  const zip = new Zip((_, chunk) => output.push(chunk));
  for (const { chunks, ...fields } of entries) {
    const size = chunks.reduce((sum, chunk) => sum + chunk.length, 0);
    const entry: ZipInputFile = { size, crc: 0, compression: 0, ...fields };
    zip.add(entry);
    for (const chunk of chunks) entry.ondata!(null, chunk as Uint8Array<ArrayBuffer>, false);
    entry.ondata!(null, new Uint8Array(), true);
  }
  zip.end();
  return output;
}

async function readEntry(chunks: Uint8Array[], path: string) {
  const reader = await createZipReader(createFileReader(...chunks));
  return reader.readEntry(reader.entries.get(path)!);
}

const openZip = (...chunks: Uint8Array[]) => createZipReader(createFileReader(...chunks));

it.each([0, 9] as const)('reads an entry of many chunks at compression level %i', async (level) => {
  const content = Buffer.concat([randomBytes(700_000), Buffer.alloc(700_000, 'walk')]);
  const bytes = await readEntry([zipSync({ a: content }, { level })], 'a');
  expect(content.equals(bytes)).toBe(true);
});

it('B1: reads an entry of over 4 GiB and one beyond it', async () => {
  const chunks = createRawZip([
    { filename: 'large', chunks: Array(65).fill(new Uint8Array(2 ** 26)) },
    { filename: 'last', chunks: [strToU8('the end')] },
  ]);
  const reader = await openZip(...chunks);
  expect(reader.entries.get('large')?.sizeBytes).toBe(65 * 2 ** 26);
  expect(strFromU8(await reader.readEntry(reader.entries.get('last')!))).toBe('the end');
});

it('reads a directory of more than 65,535 entries', async () => {
  const entries = Array.from({ length: 65_540 }, (_, index) => ({
    filename: String(index),
    chunks: [],
  }));
  expect((await openZip(Buffer.concat(createRawZip(entries)))).entries.size).toBe(65_540);
});

it('refuses a directory that declares more than 200,000 entries', async () => {
  const chunks = createRawZip([{ filename: 'a', chunks: Array(65).fill(new Uint8Array(2 ** 26)) }]);
  const directory = Buffer.from(chunks.pop()!);
  directory.writeUInt32LE(200_001, directory.indexOf('PK\x06\x06') + 32);
  await expect(openZip(...chunks, directory)).rejects.toThrow('entryCount 200001');
});

it('finds the directory behind an archive comment', async () => {
  const bytes = Buffer.from(zipSync({ a: strToU8('text') }));
  bytes.writeUInt16LE(7, bytes.length - 2);
  expect(strFromU8(await readEntry([bytes, strToU8('comment')], 'a'))).toBe('text');
});

it('converts backslashes in a path to slashes', async () => {
  const { entries } = await openZip(zipSync({ 'media\\a.jpg': new Uint8Array() }));
  expect([...entries.keys()]).toEqual(['media/a.jpg']);
});

it.each(['../x', 'a/../../x', '/x', '..\\x'])('refuses an entry named %s', async (filename) => {
  await expect(openZip(...createRawZip([{ filename, chunks: [] }]))).rejects.toThrow('leaves');
});

it('refuses two entries with one path', async () => {
  const entry = { filename: 'a', chunks: [] };
  await expect(openZip(...createRawZip([entry, entry]))).rejects.toThrow('Duplicate');
});

it('refuses entries that declare more content than the file holds', async () => {
  const bytes = Buffer.from(zipSync({ a: strToU8('text') }, { level: 0 }));
  bytes.writeUInt32LE(1000, bytes.indexOf('PK\x01\x02') + 20);
  await expect(openZip(bytes)).rejects.toThrow('declare 1000 bytes');
});

it.each([
  ['an empty file', new Uint8Array()],
  ['a file that is not a zip', strToU8('<gpx></gpx>'.repeat(10))],
])('refuses %s', async (_, bytes) => {
  await expect(openZip(bytes)).rejects.toThrow(ZipFormatError);
});

it('refuses an unknown compression method', async () => {
  const chunks = createRawZip([{ filename: 'a', compression: 14, chunks: [strToU8('text')] }]);
  await expect(readEntry(chunks, 'a')).rejects.toThrow('compressionMethod 14');
});

it('passes on no byte beyond the declared size of an entry', async () => {
  const content = deflateSync(new Uint8Array(5_000_000));
  const reader = await openZip(
    ...createRawZip([{ filename: 'a', compression: 8, size: 100, chunks: [content] }]),
  );
  const consumeChunk = jest.fn();
  await expect(reader.streamEntry(reader.entries.get('a')!, consumeChunk)).rejects.toThrow(
    ZipFormatError,
  );
  expect(consumeChunk).not.toHaveBeenCalled();
});

it('refuses a long run of input after the end of a deflate stream', async () => {
  const content = [deflateSync(strToU8('text')), new Uint8Array(1_000_000)];
  const chunks = createRawZip([{ filename: 'a', compression: 8, size: 4, chunks: content }]);
  await expect(readEntry(chunks, 'a')).rejects.toThrow('inflate to nothing');
});
