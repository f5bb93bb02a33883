import { BarlowCondensed_600SemiBold } from '@expo-google-fonts/barlow-condensed/600SemiBold';
import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';

import type { FileStorage } from '@/lib/device/fileStorage';
import { PDF_PAGE, type PdfPrinter } from '@/lib/sharing/pdfPrinter';

export function createExpoPdfPrinter(fileStorage: FileStorage): PdfPrinter {
  return {
    async loadDisplayFont() {
      // In a release build this copies the bundled asset to a file. It uses no network.
      const asset = await Asset.fromModule(BarlowCondensed_600SemiBold).downloadAsync();
      return new File(asset.localUri ?? asset.uri).base64();
    },
    async printToFile(html, destinationUri) {
      const { widthPt, heightPt, marginPt } = PDF_PAGE;
      const { uri } = await printToFileAsync({
        html,
        width: widthPt,
        height: heightPt,
        // iOS only. Android takes the same margins from the document's `@page` rule.
        margins: { top: marginPt, right: marginPt, bottom: marginPt, left: marginPt },
        // Android only. Its web view otherwise applies the phone's text size to the page.
        textZoom: 100,
      });
      try {
        await fileStorage.copyFile(uri, destinationUri);
      } finally {
        await fileStorage.deletePath(uri);
      }
    },
  };
}
