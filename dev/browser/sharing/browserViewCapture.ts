import { toBlob } from 'html-to-image';

import type { FileStorage } from '@/lib/device/fileStorage';
import type { ViewCapture } from '@/lib/sharing/viewCapture';

const PHONE_PIXEL_RATIO = 3;

export function createBrowserViewCapture(fileStorage: FileStorage): ViewCapture {
  return {
    async captureToFile(view, destinationUri) {
      const blob = await toBlob(view.current as HTMLElement, { pixelRatio: PHONE_PIXEL_RATIO });
      if (!blob) throw new Error('html-to-image returned no image');
      await fileStorage.writeFile(destinationUri, new Uint8Array(await blob.arrayBuffer()));
    },
  };
}
