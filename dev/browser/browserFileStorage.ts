import { gzipSync } from 'fflate';

import { expoCrypto } from '@/adapters/device/expoCrypto';
import type { FileStorage } from '@/lib/device/fileStorage';

const CACHE_NAME = 'files';

/** Resolves once `public/file-worker.js` serves this page's requests for stored files. */
export async function startFileWorker(): Promise<void> {
  const { serviceWorker } = navigator;
  await serviceWorker.register('/file-worker.js');
  if (serviceWorker.controller) return;
  const { active } = await serviceWorker.ready;
  await new Promise((resolve) => {
    serviceWorker.addEventListener('controllerchange', resolve);
    active?.postMessage('claim');
  });
}

async function findBlob(uri: string): Promise<Blob | undefined> {
  return (await caches.match(uri))?.blob();
}

async function readBlob(uri: string): Promise<Blob> {
  const blob = await findBlob(uri);
  if (!blob) throw new Error(`No stored file at ${uri}`);
  return blob;
}

async function writeBlob(uri: string, blob: Blob): Promise<void> {
  await (await caches.open(CACHE_NAME)).put(uri, new Response(blob));
}

const createBlob = (bytes: Uint8Array): Blob => new Blob([new Uint8Array(bytes)]);
const readBytes = async (blob: Blob): Promise<Uint8Array> =>
  new Uint8Array(await blob.arrayBuffer());

/** fflate exports no CRC function, but a gzip stream ends with the CRC-32 and the length. */
function computeCrc32(bytes: Uint8Array): number {
  const trailer = gzipSync(bytes, { level: 0 }).slice(-8);
  return new DataView(trailer.buffer).getUint32(0, true);
}

/** Files in the browser's cache storage. Each URI is a URL that the page can load. */
export const browserFileStorage: FileStorage = {
  dataDirectoryUri: `${location.origin}/files/data`,
  temporaryDirectoryUri: `${location.origin}/files/temporary`,
  getFileSizeBytes: async (uri) => (await findBlob(uri))?.size ?? null,
  async getFreeSpaceBytes() {
    const { quota = 0, usage = 0 } = await navigator.storage.estimate();
    return quota - usage;
  },
  readFile: async (uri) => readBytes(await readBlob(uri)),
  writeFile: (uri, bytes) => writeBlob(uri, createBlob(bytes)),
  copyFile: async (sourceUri, destinationUri) =>
    writeBlob(destinationUri, await readBlob(sourceUri)),
  async deletePath(uri) {
    const cache = await caches.open(CACHE_NAME);
    if (await cache.delete(uri)) return;
    for (const request of await cache.keys()) {
      if (request.url.startsWith(`${uri}/`)) await cache.delete(request);
    }
  },
  async openReader(uri) {
    const blob = await readBlob(uri);
    return {
      sizeBytes: blob.size,
      readBytes: (offsetBytes, lengthBytes) =>
        readBytes(blob.slice(offsetBytes, offsetBytes + lengthBytes)),
      close: async () => {},
    };
  },
  async openWriter(uri) {
    const parts: Blob[] = [];
    return {
      async appendBytes(bytes) {
        parts.push(createBlob(bytes));
      },
      close: () => writeBlob(uri, new Blob(parts)),
    };
  },
  async computeChecksums(uri) {
    const bytes = await readBytes(await readBlob(uri));
    return { sha256: await expoCrypto.computeSha256(bytes), crc32: computeCrc32(bytes) };
  },
};
