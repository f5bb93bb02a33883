import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File } from 'expo-file-system';
import { Platform } from 'react-native';

import type { DocumentPicker } from '@/lib/backup/documentPicker';
import type { CryptoService } from '@/lib/device/cryptoService';
import { joinUri, type FileStorage } from '@/lib/device/fileStorage';

/** Android's and iOS's codes for a dismissed directory picker. */
const CANCELLATION_CODES: unknown[] = ['ERR_PICKER_CANCELLED', 'ERR_FILE_PICKING_CANCELLED'];

async function pickDirectory(): Promise<Directory | null> {
  try {
    return await Directory.pickDirectoryAsync();
  } catch (error) {
    if (CANCELLATION_CODES.includes((error as { code?: unknown }).code)) return null;
    throw error;
  }
}

/**
 * Android names a document by an id that ends with its file name on local storage, and is opaque
 * with a cloud provider. There, this finds nothing.
 */
function findFile(directory: Directory, fileName: string): File | undefined {
  return directory
    .list()
    .find((entry): entry is File => entry instanceof File && entry.uri.endsWith(fileName));
}

export function createExpoDocumentPicker(
  fileStorage: FileStorage,
  crypto: CryptoService,
): DocumentPicker {
  return {
    async pickFile({ maxSizeBytes, onCopyStart }) {
      // Providers label zip and GPX files inconsistently, and the library's own copy blocks
      // Android's main thread.
      const { assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: false });
      const [asset] = assets ?? [];
      if (!asset) return { status: 'cancelled' };

      const source = new File(asset.uri);
      // iOS hands over a copy that the app owns. Android hands over the user's own document.
      const isOwnCopy = Platform.OS === 'ios';
      if ((asset.size ?? 0) > maxSizeBytes) {
        if (isOwnCopy) source.delete();
        return { status: 'tooLarge' };
      }

      onCopyStart?.();
      const uri = joinUri(fileStorage.temporaryDirectoryUri, `picked-${crypto.createUuid()}`);
      try {
        new Directory(fileStorage.temporaryDirectoryUri).create({
          intermediates: true,
          idempotent: true,
        });
        await (isOwnCopy ? source.move(new File(uri)) : source.copy(new File(uri)));
      } catch (error) {
        await fileStorage.deletePath(uri);
        throw error;
      }

      // An Android provider may declare no size, so the copy is measured too.
      const sizeBytes = new File(uri).size;
      if (sizeBytes > maxSizeBytes) {
        await fileStorage.deletePath(uri);
        return { status: 'tooLarge' };
      }
      return { status: 'picked', file: { uri, name: asset.name, sizeBytes } };
    },

    async saveCopy(sourceUri) {
      const directory = await pickDirectory();
      if (!directory) return 'cancelled';
      const source = new File(sourceUri);
      if (findFile(directory, source.name)) {
        throw new Error(`The chosen directory already has a file named ${source.name}`);
      }
      try {
        await source.copy(directory);
        const copy = findFile(directory, source.name);
        if (copy && copy.size !== source.size) {
          throw new Error(`Incomplete copy: expected ${source.size} bytes, received ${copy.size}`);
        }
        return 'saved';
      } catch (error) {
        // A partial file would pass for a backup until the day it is needed.
        findFile(directory, source.name)?.delete();
        throw error;
      }
    },
  };
}
