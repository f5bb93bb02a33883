import type { FileStorage } from '@/lib/device/fileStorage';
import type { ShareDialog } from '@/lib/sharing/shareDialog';

/** The browser reads the object URL after `click` has returned. */
const OBJECT_URL_LIFETIME_MS = 60_000;

/** Downloads the file that a phone would hand to its share dialog. */
export function createBrowserShareDialog(fileStorage: FileStorage): ShareDialog {
  return {
    async shareFile({ uri, mimeType }) {
      const bytes = new Uint8Array(await fileStorage.readFile(uri));
      const link = document.createElement('a');
      link.href = URL.createObjectURL(new Blob([bytes], { type: mimeType }));
      link.download = decodeURIComponent(uri.slice(uri.lastIndexOf('/') + 1));
      link.click();
      setTimeout(() => URL.revokeObjectURL(link.href), OBJECT_URL_LIFETIME_MS);
    },
  };
}
