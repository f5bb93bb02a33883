import { createHash } from 'node:crypto';
import { existsSync } from 'node:fs';
import fs from 'node:fs/promises';
import path from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';
import { crc32 } from 'node:zlib';

import type { FileChecksums, FileStorage } from '@/lib/device/fileStorage';

const CHUNK_SIZE_BYTES = 1024 * 1024;

async function prepareFilePath(uri: string): Promise<string> {
  const filePath = fileURLToPath(uri);
  await fs.mkdir(path.dirname(filePath), { recursive: true });
  return filePath;
}

async function computeChecksums(uri: string): Promise<FileChecksums> {
  const handle = await fs.open(fileURLToPath(uri));
  try {
    const buffer = Buffer.allocUnsafe(Math.min(CHUNK_SIZE_BYTES, (await handle.stat()).size + 1));
    const hash = createHash('sha256');
    let checksum = 0;
    for (;;) {
      const { bytesRead } = await handle.read(buffer, 0, buffer.length);
      if (bytesRead === 0) return { sha256: hash.digest('hex'), crc32: checksum };
      hash.update(buffer.subarray(0, bytesRead));
      checksum = crc32(buffer.subarray(0, bytesRead), checksum);
    }
  } finally {
    await handle.close();
  }
}

/** Real files under `rootDirectory`, in place of expo-file-system and the device-storage module. */
export function createNodeFileStorage(rootDirectory: string): FileStorage {
  return {
    dataDirectoryUri: pathToFileURL(path.join(rootDirectory, 'data')).href,
    temporaryDirectoryUri: pathToFileURL(path.join(rootDirectory, 'temporary')).href,
    computeChecksums,
    async getFileSizeBytes(uri) {
      const filePath = fileURLToPath(uri);
      return existsSync(filePath) ? (await fs.stat(filePath)).size : null;
    },
    async getFreeSpaceBytes() {
      const { bavail, bsize } = await fs.statfs(rootDirectory);
      return bavail * bsize;
    },
    readFile: async (uri) => new Uint8Array(await fs.readFile(fileURLToPath(uri))),
    writeFile: async (uri, bytes) => fs.writeFile(await prepareFilePath(uri), bytes),
    copyFile: async (sourceUri, destinationUri) =>
      fs.copyFile(fileURLToPath(sourceUri), await prepareFilePath(destinationUri)),
    deletePath: (uri) => fs.rm(fileURLToPath(uri), { recursive: true, force: true }),
    async openReader(uri) {
      const handle = await fs.open(fileURLToPath(uri));
      return {
        sizeBytes: (await handle.stat()).size,
        async readBytes(offsetBytes, lengthBytes) {
          const bytes = new Uint8Array(lengthBytes);
          const { bytesRead } = await handle.read(bytes, 0, lengthBytes, offsetBytes);
          return bytes.subarray(0, bytesRead);
        },
        close: () => handle.close(),
      };
    },
    async openWriter(uri) {
      const handle = await fs.open(await prepareFilePath(uri), 'w');
      return { appendBytes: (bytes) => handle.appendFile(bytes), close: () => handle.close() };
    },
  };
}
