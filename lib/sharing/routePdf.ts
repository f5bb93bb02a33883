import { fromByteArray } from 'base64-js';

import type { JpegOptions } from '@/lib/attachments/imageProcessor';
import type { MediaServices } from '@/lib/attachments/mediaAttachments';
import { joinUri } from '@/lib/device/fileStorage';
import { createTimeSlicer } from '@/lib/device/timeSlicer';

import type { ExportControls } from './exportFile';
import { writePdfFile } from './pdfDocument';
import type { PdfPrinter } from './pdfPrinter';
import { buildRoutePdfDocument, type PdfPhoto } from './routePdfDocument';
import type { RouteSummary } from './routeSummary';
import type { SharedFile } from './shareDialog';
import type { MediaFile } from './shareDraft';
import { selectPdfPhotos } from './summaryContent';

/** A portrait photo then prints at about 260 dpi. */
const PHOTO_OPTIONS: JpegOptions = { maxSizePx: 800, quality: 0.7 };

/** Returns null for a photo that cannot be decoded, so that it does not prevent the whole PDF. */
async function encodePhoto(
  { journal, imageProcessor }: MediaServices,
  { attachment, uri }: MediaFile,
): Promise<PdfPhoto | null> {
  const { fileStorage, crypto } = journal;
  const jpegUri = joinUri(fileStorage.temporaryDirectoryUri, `${crypto.createUuid()}.jpg`);
  try {
    await imageProcessor.writeJpeg(uri, jpegUri, PHOTO_OPTIONS);
    return { t: attachment.t, jpegBase64: fromByteArray(await fileStorage.readFile(jpegUri)) };
  } catch (error) {
    journal.logError(`Left ${attachment.fileUri} out of the PDF`, error);
    return null;
  } finally {
    await fileStorage.deletePath(jpegUri);
  }
}

export async function writeRoutePdf(
  services: MediaServices & { pdfPrinter: PdfPrinter },
  summary: RouteSummary,
  { signal, onProgress }: ExportControls = {},
): Promise<SharedFile> {
  const slicer = createTimeSlicer(signal);
  const files = selectPdfPhotos(summary.draft);
  const photos: PdfPhoto[] = [];
  for (const [index, file] of files.entries()) {
    const photo = await encodePhoto(services, file);
    if (photo) photos.push(photo);
    // Printing counts as one more step.
    onProgress?.((index + 1) / (files.length + 1));
    await slicer.yieldWhenDue();
  }
  return writePdfFile(services, buildRoutePdfDocument(summary, photos));
}
