import type { MediaServices } from '@/lib/attachments/mediaAttachments';

import { writeExportFile, type ExportControls } from './exportFile';
import { writeGpxFile } from './gpxFile';
import type { PdfPrinter } from './pdfPrinter';
import { writeRoutePackage } from './routePackage';
import { writeRoutePdf } from './routePdf';
import type { RouteSummary } from './routeSummary';
import type { SharedFile } from './shareDialog';
import type { ViewCapture, ViewReference } from './viewCapture';

interface ExportServices extends MediaServices {
  pdfPrinter: PdfPrinter;
  viewCapture: ViewCapture;
}

/** Writes the file that `summary` previews. A picture is a capture of `pictureView`. */
export function writeRouteExport(
  services: ExportServices,
  summary: RouteSummary,
  pictureView: ViewReference,
  controls: ExportControls,
): Promise<SharedFile> {
  const { draft } = summary;
  switch (draft.format) {
    case 'png':
      return writeExportFile(services.journal, draft.content.route.title, 'png', (uri) =>
        services.viewCapture.captureToFile(pictureView, uri),
      );
    case 'pdf':
      return writeRoutePdf(services, summary, controls);
    case 'gpx':
      return writeGpxFile(services.journal, draft, controls);
    case 'package':
      return writeRoutePackage(services, draft, controls);
  }
}
