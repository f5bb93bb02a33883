import type { Journal } from '@/lib/journal/journal';
import { COLORS } from '@/lib/theme/colors';

import { writeExportFile } from './exportFile';
import { html, type Html } from './html';
import { PDF_PAGE, type PdfPrinter } from './pdfPrinter';
import type { SharedFile } from './shareDialog';

/** Paper is light in either colour scheme. */
export const PAPER_COLORS = COLORS.light;

/** Neither platform's print view blocks remote loads by itself. */
const CONTENT_SECURITY_POLICY =
  "default-src 'none'; style-src 'unsafe-inline'; img-src data:; font-src data:";

const BASE_STYLES = `
  @page { size: ${PDF_PAGE.widthPt}pt ${PDF_PAGE.heightPt}pt; margin: ${PDF_PAGE.marginPt}pt; }
  * { box-sizing: border-box; margin: 0; padding: 0; }
  html { -webkit-print-color-adjust: exact; print-color-adjust: exact; }
  body {
    color: ${PAPER_COLORS.onSurface};
    font: 14px/20px -apple-system, Roboto, sans-serif;
    overflow-wrap: anywhere;
  }
  h1, h2, .display { font-family: Display, sans-serif; font-weight: 600; }
  h1 { font-size: 40px; line-height: 44px; }
  h2 { font-size: 24px; line-height: 28px; margin: 24px 0 10px; break-after: avoid; }
  .supporting { color: ${PAPER_COLORS.onSurfaceVariant}; }
  .user-text { white-space: pre-wrap; }
  .masthead {
    display: flex; justify-content: space-between; align-items: baseline;
    padding-bottom: 8px; margin-bottom: 18px; border-bottom: 2px solid ${PAPER_COLORS.primary};
  }
  .masthead .display { font-size: 24px; color: ${PAPER_COLORS.onPrimaryContainer}; }
  .subtitle { margin: 2px 0 16px; }
  .statistics {
    display: flex; padding: 12px 0; break-inside: avoid;
    border: 1px solid ${PAPER_COLORS.outlineVariant}; border-radius: 14px;
  }
  .statistics > div { flex: 1; text-align: center; font-size: 12px; }
  .statistics > div + div { border-left: 1px solid ${PAPER_COLORS.outlineVariant}; }
  .statistics .display { font-size: 26px; line-height: 30px; }
  .chips { display: flex; flex-wrap: wrap; gap: 6px; }
  .chips > span { padding: 4px 12px; border-radius: 14px; background: ${PAPER_COLORS.surfaceVariant}; }
`;

export interface PdfDocument {
  /** The heading, and the source of the file name. */
  title: string;
  subtitle: string;
  /** What kind of document this is, shown opposite the app's name. */
  label: string;
  /** CSS in addition to `BASE_STYLES`. It is not escaped, so it must hold no user text. */
  styles: string;
  body: Html;
}

export interface PdfStatistic {
  label: string;
  value: string;
  unit?: string;
}

export function buildStatisticsHtml(statistics: readonly PdfStatistic[]): Html {
  const cells = statistics.map(
    ({ label, value, unit = '' }) =>
      html`<div>
        <p><span class="display">${value}</span> ${unit}</p>
        <p class="supporting">${label}</p>
      </div>`,
  );
  return html`<div class="statistics">${cells}</div>`;
}

function buildPdfHtml(document: PdfDocument, displayFontBase64: string): string {
  const fontFace = `@font-face {
    font-family: Display; font-weight: 600; font-display: swap;
    src: url(data:font/ttf;base64,${displayFontBase64});
  }`;
  const styleElement: Html = {
    markup: `<style>${fontFace}${BASE_STYLES}${document.styles}</style>`,
  };
  return html`<!DOCTYPE html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta http-equiv="Content-Security-Policy" content="${CONTENT_SECURITY_POLICY}" />
        <title>${document.title}</title>
        ${styleElement}
      </head>
      <body>
        <header class="masthead">
          <span class="display">Ambleline</span>
          <span class="supporting">${document.label}</span>
        </header>
        <h1>${document.title}</h1>
        <p class="subtitle supporting">${document.subtitle}</p>
        ${document.body}
      </body>
    </html>`.markup;
}

export function writePdfFile(
  { journal, pdfPrinter }: { journal: Journal; pdfPrinter: PdfPrinter },
  document: PdfDocument,
): Promise<SharedFile> {
  return writeExportFile(journal, document.title, 'pdf', async (uri) => {
    await pdfPrinter.printToFile(buildPdfHtml(document, await pdfPrinter.loadDisplayFont()), uri);
  });
}
