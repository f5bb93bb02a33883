import { strToU8, unzipSync } from 'fflate';
import { createHash, randomBytes } from 'node:crypto';
import { crc32 } from 'node:zlib';

import { createMemoryFileStorage } from '@/dev/node/memoryFileStorage';

import { createZipReader } from '../zipReader';
import { writeZipArchive } from '../zipWriter';

const ARCHIVE_URI = 'file:///archive.zip';
const SOURCE_URI = 'file:///source.bin';
const SOURCE_BYTES = new Uint8Array(randomBytes(1_300_000));
const OPTIONS = { modifiedAt: Date.UTC(2027, 0, 10) };

function createStorage() {
  const storage = createMemoryFileStorage();
  storage.files.set(SOURCE_URI, SOURCE_BYTES);
  return storage;
}

const computeSha256 = (bytes: Uint8Array) => createHash('sha256').update(bytes).digest('hex');

it('writes files and bytes that another reader extracts', async () => {
  const storage = createStorage();
  await writeZipArchive(storage, ARCHIVE_URI, OPTIONS, async (zip) => {
    await zip.addFile('media/a.bin', SOURCE_URI);
    await zip.addBytes('é.txt', strToU8('text'));
    await zip.addBytes('empty', new Uint8Array());
  });

  const files = unzipSync(await storage.readFile(ARCHIVE_URI));
  expect(Object.entries(files).map(([path, bytes]) => [path, computeSha256(bytes)])).toEqual([
    ['media/a.bin', computeSha256(SOURCE_BYTES)],
    ['é.txt', computeSha256(strToU8('text'))],
    ['empty', computeSha256(new Uint8Array())],
  ]);
});

it('stores an entry without compression and with its CRC-32', async () => {
  const storage = createStorage();
  await writeZipArchive(storage, ARCHIVE_URI, OPTIONS, (zip) => zip.addFile('a', SOURCE_URI));

  const { entries } = await createZipReader(await storage.openReader(ARCHIVE_URI));
  expect(entries.get('a')).toMatchObject({ compressionMethod: 0, crc32: crc32(SOURCE_BYTES) });
});

it('returns the size and SHA-256 of an entry', async () => {
  const entry = await writeZipArchive(createStorage(), ARCHIVE_URI, OPTIONS, (zip) =>
    zip.addFile('a', SOURCE_URI),
  );
  expect(entry).toEqual({ path: 'a', sizeBytes: 1_300_000, sha256: computeSha256(SOURCE_BYTES) });
});

it('writes an archive when the clock is set to 1970', async () => {
  const storage = createStorage();
  await writeZipArchive(storage, ARCHIVE_URI, { modifiedAt: 0 }, (zip) =>
    zip.addBytes('a', strToU8('text')),
  );
  expect(Object.keys(unzipSync(await storage.readFile(ARCHIVE_URI)))).toEqual(['a']);
});

it('leaves no file after a failure', async () => {
  const storage = createStorage();
  const writing = writeZipArchive(storage, ARCHIVE_URI, OPTIONS, async (zip) => {
    await zip.addBytes('a', strToU8('text'));
    await zip.addFile('b', 'file:///absent');
  });
  await expect(writing).rejects.toThrow('ENOENT');
  expect([...storage.files.keys()]).toEqual([SOURCE_URI]);
});

it('stops within one chunk of a cancellation', async () => {
  const controller = new AbortController();
  const onChunkWritten = jest.fn(() => controller.abort());
  const options = { ...OPTIONS, signal: controller.signal, onChunkWritten };
  const writing = writeZipArchive(createStorage(), ARCHIVE_URI, options, (zip) =>
    zip.addFile('a', SOURCE_URI),
  );
  await expect(writing).rejects.toThrow('aborted');
  expect(onChunkWritten).toHaveBeenCalledTimes(1);
});
