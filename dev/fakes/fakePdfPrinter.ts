import type { FileStorage } from '@/lib/device/fileStorage';
import type { PdfPrinter } from '@/lib/sharing/pdfPrinter';

export interface FakePdfPrinter extends PdfPrinter {
  /** The HTML of each call to `printToFile`. */
  printedHtml: string[];
  /** While set, `printToFile` rejects with it. */
  error: Error | null;
}

/** Writes the HTML itself to the destination, and has no font. */
export function createFakePdfPrinter(fileStorage: FileStorage): FakePdfPrinter {
  const printer: FakePdfPrinter = {
    printedHtml: [],
    error: null,
    loadDisplayFont: async () => '',
    async printToFile(html, destinationUri) {
      if (printer.error) throw printer.error;
      printer.printedHtml.push(html);
      await fileStorage.writeFile(destinationUri, new TextEncoder().encode(html));
    },
  };
  return printer;
}
