import { captureRef, releaseCapture } from 'react-native-view-shot';

import type { FileStorage } from '@/lib/device/fileStorage';
import type { ViewCapture } from '@/lib/sharing/viewCapture';

export function createViewShotCapture(fileStorage: FileStorage): ViewCapture {
  return {
    async captureToFile(view, destinationUri) {
      // Android returns a file URI, and iOS a bare path.
      const location = await captureRef(view, { format: 'png', result: 'tmpfile' });
      const uri = location.startsWith('/') ? `file://${location}` : location;
      try {
        await fileStorage.copyFile(uri, destinationUri);
      } finally {
        releaseCapture(location);
      }
    },
  };
}
