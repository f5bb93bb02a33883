import { createBrowserShareDialog } from '@/dev/browser/sharing/browserShareDialog';
import type { DocumentPicker } from '@/lib/backup/documentPicker';
import { joinUri, type FileStorage } from '@/lib/device/fileStorage';

function chooseFile(): Promise<File | null> {
  return new Promise((resolve) => {
    const input = document.createElement('input');
    input.type = 'file';
    input.addEventListener('change', () => resolve(input.files?.[0] ?? null));
    input.addEventListener('cancel', () => resolve(null));
    input.click();
  });
}

/** Picks through a file input, and downloads what a phone would copy to a directory. */
export function createBrowserDocumentPicker(fileStorage: FileStorage): DocumentPicker {
  let pickCount = 0;
  return {
    async pickFile({ maxSizeBytes, onCopyStart }) {
      const file = await chooseFile();
      if (!file) return { status: 'cancelled' };
      if (file.size > maxSizeBytes) return { status: 'tooLarge' };
      onCopyStart?.();
      const uri = joinUri(fileStorage.temporaryDirectoryUri, `picked-${++pickCount}`);
      await fileStorage.writeFile(uri, new Uint8Array(await file.arrayBuffer()));
      return { status: 'picked', file: { uri, name: file.name, sizeBytes: file.size } };
    },
    async saveCopy(uri) {
      await createBrowserShareDialog(fileStorage).shareFile({ uri, mimeType: 'application/zip' });
      return 'saved';
    },
  };
}
