import { crc32 } from 'node:zlib';

import type { FileStorage } from '@/lib/device/fileStorage';

import { nodeCrypto } from './nodeCrypto';

export interface MemoryFileStorage extends FileStorage {
  /** The content of every file, by URI. */
  files: Map<string, Uint8Array>;
  /** What `getFreeSpaceBytes` reports. It does not limit writes. */
  freeSpaceBytes: number;
}

export function createMemoryFileStorage(rootUri = 'file:///app'): MemoryFileStorage {
  const files = new Map<string, Uint8Array>();

  function getBytes(uri: string): Uint8Array {
    const bytes = files.get(uri);
    if (!bytes) throw new Error(`ENOENT: no file at ${uri}`);
    return bytes;
  }

  const storage: MemoryFileStorage = {
    files,
    freeSpaceBytes: 64 * 1024 ** 3,
    dataDirectoryUri: `${rootUri}/data`,
    temporaryDirectoryUri: `${rootUri}/temporary`,
    getFileSizeBytes: async (uri) => files.get(uri)?.length ?? null,
    getFreeSpaceBytes: async () => storage.freeSpaceBytes,
    readFile: async (uri) => getBytes(uri).slice(),
    async writeFile(uri, bytes) {
      files.set(uri, new Uint8Array(bytes));
    },
    async copyFile(sourceUri, destinationUri) {
      files.set(destinationUri, getBytes(sourceUri));
    },
    async deletePath(uri) {
      for (const fileUri of files.keys()) {
        if (fileUri === uri || fileUri.startsWith(`${uri}/`)) files.delete(fileUri);
      }
    },
    async openReader(uri) {
      const bytes = getBytes(uri);
      return {
        sizeBytes: bytes.length,
        readBytes: async (offsetBytes, lengthBytes) =>
          bytes.slice(offsetBytes, offsetBytes + lengthBytes),
        close: async () => {},
      };
    },
    async openWriter(uri) {
      const chunks: Uint8Array[] = [];
      files.set(uri, new Uint8Array());
      return {
        async appendBytes(bytes) {
          chunks.push(new Uint8Array(bytes));
        },
        async close() {
          files.set(uri, new Uint8Array(Buffer.concat(chunks)));
        },
      };
    },
    computeChecksums: async (uri) => ({
      sha256: await nodeCrypto.computeSha256(getBytes(uri)),
      crc32: crc32(getBytes(uri)),
    }),
  };
  return storage;
}
