import { Directory, File, FileMode, Paths } from 'expo-file-system';

import type { FileStorage } from '@/lib/device/fileStorage';
import { computeChecksums, excludeFromBackup } from '@/modules/device-storage';

function createEmptyFile(uri: string): File {
  const file = new File(uri);
  file.create({ intermediates: true, overwrite: true });
  return file;
}

function getSubdirectoryUri(parent: Directory, name: string): string {
  return new Directory(parent, name).uri.replace(/\/$/, '');
}

export const expoFileStorage: FileStorage = {
  dataDirectoryUri: getSubdirectoryUri(Paths.document, 'journal'),
  temporaryDirectoryUri: getSubdirectoryUri(Paths.cache, 'temporary'),
  computeChecksums,
  async getFileSizeBytes(uri) {
    const file = new File(uri);
    return file.exists ? file.size : null;
  },
  getFreeSpaceBytes: async () => Paths.availableDiskSpace,
  readFile: async (uri) => new File(uri).bytes(),
  writeFile: async (uri, bytes) => createEmptyFile(uri).write(bytes),
  async copyFile(sourceUri, destinationUri) {
    const destination = new File(destinationUri);
    destination.parentDirectory.create({ intermediates: true, idempotent: true });
    await new File(sourceUri).copy(destination, { overwrite: true });
  },
  async deletePath(uri) {
    const { exists, isDirectory } = Paths.info(uri);
    if (exists) (isDirectory ? new Directory(uri) : new File(uri)).delete();
  },
  async openReader(uri) {
    const file = new File(uri);
    const handle = file.open(FileMode.ReadOnly);
    return {
      sizeBytes: file.size,
      async readBytes(offsetBytes, lengthBytes) {
        handle.offset = offsetBytes;
        return handle.readBytes(lengthBytes);
      },
      close: async () => handle.close(),
    };
  },
  async openWriter(uri) {
    const handle = createEmptyFile(uri).open(FileMode.WriteOnly);
    return {
      appendBytes: async (bytes) => handle.writeBytes(bytes),
      close: async () => handle.close(),
    };
  },
};

/** Call on each launch before the database opens, so that no data exists without the exclusion. */
export async function prepareDataDirectory(): Promise<void> {
  const { dataDirectoryUri } = expoFileStorage;
  new Directory(dataDirectoryUri).create({ intermediates: true, idempotent: true });
  await excludeFromBackup(dataDirectoryUri);
}
