import type { Formatter } from '@/lib/format/formatter';
import type { Journal } from '@/lib/journal/journal';
import { writeExportFile } from '@/lib/sharing/exportFile';
import { writePdfFile } from '@/lib/sharing/pdfDocument';
import type { PdfPrinter } from '@/lib/sharing/pdfPrinter';
import type { ShareDialog, SharedFile } from '@/lib/sharing/shareDialog';

import { buildReportCsv } from './reportCsv';
import { buildReportPdf } from './reportPdf';
import { REPORT_TITLE } from './reportText';
import type { TherapistReport } from './therapistReport';

export type ReportFormat = 'pdf' | 'csv';

function writeCsvFile(journal: Journal, csv: string): Promise<SharedFile> {
  return writeExportFile(journal, REPORT_TITLE, 'csv', (uri) =>
    journal.fileStorage.writeFile(uri, new TextEncoder().encode(csv)),
  );
}

/** Takes the report that was previewed, so that the file holds nothing that the user has not seen. */
export async function shareReport(
  services: { journal: Journal; pdfPrinter: PdfPrinter; shareDialog: ShareDialog },
  report: TherapistReport,
  format: ReportFormat,
  formatter: Formatter,
): Promise<void> {
  const file =
    format === 'pdf'
      ? await writePdfFile(services, buildReportPdf(report, formatter))
      : await writeCsvFile(services.journal, buildReportCsv(report, formatter.units));
  await services.shareDialog.shareFile(file);
}
