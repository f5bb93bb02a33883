import type { Formatter } from '@/lib/format/formatter';
import type { Journal } from '@/lib/journal/journal';
import { writeExportFile } from '@/lib/sharing/exportFile';
import { writePdfFile } from '@/lib/sharing/pdfDocument';
import type { PdfPrinter } from '@/lib/sharing/pdfPrinter';
import type { SharedFile } from '@/lib/sharing/shareDialog';

import { buildReportCsv } from './reportCsv';
import { buildReportPdf } from './reportPdf';
import { REPORT_TITLE } from './reportText';
import type { TherapistReport } from './therapistReport';

export type ReportFormat = 'pdf' | 'csv';

/** Takes the report that was previewed, so that the file holds nothing that the user has not seen. */
export function writeReportFile(
  services: { journal: Journal; pdfPrinter: PdfPrinter },
  report: TherapistReport,
  format: ReportFormat,
  formatter: Formatter,
): Promise<SharedFile> {
  if (format === 'pdf') return writePdfFile(services, buildReportPdf(report, formatter));
  const { journal } = services;
  const csvBytes = new TextEncoder().encode(buildReportCsv(report, formatter.units));
  return writeExportFile(journal, REPORT_TITLE, 'csv', (uri) =>
    journal.fileStorage.writeFile(uri, csvBytes),
  );
}
