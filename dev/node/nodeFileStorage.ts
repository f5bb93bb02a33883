import { once } from 'node:events';
import { existsSync } from 'node:fs';
import fs from 'node:fs/promises';
import path from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';
import { MessageChannel, Worker } from 'node:worker_threads';

import type { FileChecksums, FileStorage } from '@/lib/device/fileStorage';

let checksumWorker: Worker | undefined;

async function prepareFilePath(uri: string): Promise<string> {
  const filePath = fileURLToPath(uri);
  await fs.mkdir(path.dirname(filePath), { recursive: true });
  return filePath;
}

async function computeChecksums(uri: string): Promise<FileChecksums> {
  checksumWorker ??= new Worker(path.join(__dirname, 'checksumWorker.js'), { execArgv: [] });
  // The reply port keeps the process alive during a request; an idle worker must not.
  checksumWorker.unref();
  const { port1: receivingPort, port2: replyPort } = new MessageChannel();
  checksumWorker.postMessage({ filePath: fileURLToPath(uri), replyPort }, [replyPort]);
  const [{ checksums, error }] = await once(receivingPort, 'message');
  receivingPort.close();
  if (error) throw error;
  return checksums;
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
