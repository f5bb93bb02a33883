/** A4, in points of 1/72 inch. */
export const PDF_PAGE = { widthPt: 595, heightPt: 842, marginPt: 40 } as const;

export interface PdfPrinter {
  /** Returns the display typeface as base64 TrueType. A printed page cannot load a local file. */
  loadDisplayFont(): Promise<string>;
  /** Lays `html` out on pages of `PDF_PAGE` and writes the PDF to `destinationUri`. */
  printToFile(html: string, destinationUri: string): Promise<void>;
}
