import type { DocumentPicker } from '@/lib/backup/documentPicker';
import { joinUri, type FileStorage } from '@/lib/device/fileStorage';

export interface FakeDocument {
  name: string;
  bytes: Uint8Array;
}

export interface FakeDocumentPicker extends DocumentPicker {
  /** What the user picks. Null cancels the picker. */
  documentToPick: FakeDocument | null;
  /** How the directory picker ends. */
  saveOutcome: 'saved' | 'cancelled' | 'error';
  savedDocuments: FakeDocument[];
}

export function createFakeDocumentPicker(fileStorage: FileStorage): FakeDocumentPicker {
  let pickCount = 0;
  const picker: FakeDocumentPicker = {
    documentToPick: null,
    saveOutcome: 'saved',
    savedDocuments: [],
    async pickFile({ maxSizeBytes, onCopyStart }) {
      if (!picker.documentToPick) return { status: 'cancelled' };
      const { name, bytes } = picker.documentToPick;
      if (bytes.length > maxSizeBytes) return { status: 'tooLarge' };
      onCopyStart?.();
      const uri = joinUri(fileStorage.temporaryDirectoryUri, `picked-${++pickCount}`);
      await fileStorage.writeFile(uri, bytes);
      return { status: 'picked', file: { uri, name, sizeBytes: bytes.length } };
    },
    async saveCopy(sourceUri) {
      if (picker.saveOutcome === 'error') throw new Error('The chosen directory is not writable');
      if (picker.saveOutcome === 'saved') {
        const name = decodeURIComponent(sourceUri.slice(sourceUri.lastIndexOf('/') + 1));
        picker.savedDocuments.push({ name, bytes: await fileStorage.readFile(sourceUri) });
      }
      return picker.saveOutcome;
    },
  };
  return picker;
}
