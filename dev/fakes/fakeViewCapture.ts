import type { FileStorage } from '@/lib/device/fileStorage';
import type { ViewCapture } from '@/lib/sharing/viewCapture';

const PNG_SIGNATURE = Uint8Array.of(0x89, 0x50, 0x4e, 0x47, 0x0d, 0x0a, 0x1a, 0x0a);

/** Writes only a PNG signature. Like the phone, it refuses a view that is not mounted. */
export function createFakeViewCapture(fileStorage: FileStorage): ViewCapture {
  return {
    async captureToFile(view, destinationUri) {
      if (!view.current) throw new Error('Cannot capture: view.current is null');
      await fileStorage.writeFile(destinationUri, PNG_SIGNATURE);
    },
  };
}
