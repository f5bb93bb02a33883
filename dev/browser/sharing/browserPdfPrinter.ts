import { BarlowCondensed_600SemiBold } from '@expo-google-fonts/barlow-condensed/600SemiBold';
import { fromByteArray } from 'base64-js';
import { Asset } from 'expo-asset';
import { jsPDF } from 'jspdf';

import type { FileStorage } from '@/lib/device/fileStorage';
import { PDF_PAGE, type PdfPrinter } from '@/lib/sharing/pdfPrinter';

const PIXELS_PER_POINT = 96 / 72;
const PIXEL_RATIO = 2;
const { widthPt, heightPt, marginPt } = PDF_PAGE;
const CONTENT_WIDTH_PT = widthPt - 2 * marginPt;
const CONTENT_HEIGHT_PT = heightPt - 2 * marginPt;
const CONTENT_WIDTH_PX = Math.round(CONTENT_WIDTH_PT * PIXELS_PER_POINT);
const CONTENT_HEIGHT_PX = Math.round(CONTENT_HEIGHT_PT * PIXELS_PER_POINT);

/** Flows the body into columns of one page each, which obey the same break rules as pages. */
const PAGINATION_STYLE = `width: ${CONTENT_WIDTH_PX}px; height: ${CONTENT_HEIGHT_PX}px;
  column-width: ${CONTENT_WIDTH_PX}px; column-gap: 0; column-fill: auto`;

async function loadPaginatedDocument(frame: HTMLIFrameElement, html: string): Promise<Document> {
  await new Promise((resolve) => {
    frame.onload = resolve;
    frame.srcdoc = html;
    frame.style.cssText = 'position: fixed; left: -10000px';
    document.body.append(frame);
  });
  const frameDocument = frame.contentDocument!;
  frameDocument.body.style.cssText = PAGINATION_STYLE;
  await frameDocument.fonts.ready;
  return frameDocument;
}

/** An SVG image with a `foreignObject` is the only way to draw HTML on a canvas. */
async function drawPage(frameDocument: Document, pageIndex: number): Promise<HTMLCanvasElement> {
  frameDocument.body.style.marginLeft = `${-pageIndex * CONTENT_WIDTH_PX}px`;
  const xhtml = new XMLSerializer().serializeToString(frameDocument.documentElement);
  const image = new Image();
  image.src = `data:image/svg+xml,${encodeURIComponent(
    `<svg xmlns="http://www.w3.org/2000/svg" width="${CONTENT_WIDTH_PX}" height="${CONTENT_HEIGHT_PX}">
      <rect width="100%" height="100%" fill="white" />
      <foreignObject width="100%" height="100%">${xhtml}</foreignObject>
    </svg>`,
  )}`;
  await image.decode();
  const canvas = document.createElement('canvas');
  canvas.width = CONTENT_WIDTH_PX * PIXEL_RATIO;
  canvas.height = CONTENT_HEIGHT_PX * PIXEL_RATIO;
  canvas.getContext('2d')!.drawImage(image, 0, 0, canvas.width, canvas.height);
  return canvas;
}

/**
 * A page cannot reach its browser's PDF engine, so this draws the real HTML and writes a PDF whose
 * pages are pictures. On a phone, the text of the PDF stays text.
 */
export function createBrowserPdfPrinter(fileStorage: FileStorage): PdfPrinter {
  return {
    async loadDisplayFont() {
      const response = await fetch(Asset.fromModule(BarlowCondensed_600SemiBold).uri);
      return fromByteArray(new Uint8Array(await response.arrayBuffer()));
    },
    async printToFile(html, destinationUri) {
      const pdf = new jsPDF({ unit: 'pt', format: [widthPt, heightPt] });
      const frame = document.createElement('iframe');
      try {
        const frameDocument = await loadPaginatedDocument(frame, html);
        const pageCount = Math.round(frameDocument.body.scrollWidth / CONTENT_WIDTH_PX);
        for (let pageIndex = 0; pageIndex < pageCount; pageIndex++) {
          const canvas = await drawPage(frameDocument, pageIndex);
          if (pageIndex > 0) pdf.addPage();
          pdf.addImage(canvas, 'JPEG', marginPt, marginPt, CONTENT_WIDTH_PT, CONTENT_HEIGHT_PT);
        }
      } finally {
        frame.remove();
      }
      await fileStorage.writeFile(destinationUri, new Uint8Array(pdf.output('arraybuffer')));
    },
  };
}
