import { sum } from 'd3-array';

import { writeZipArchive } from '@/lib/archive/zipWriter';
import type { JpegOptions } from '@/lib/attachments/imageProcessor';
import type { MediaServices } from '@/lib/attachments/mediaAttachments';
import { joinUri } from '@/lib/device/fileStorage';
import { checkFreeSpace } from '@/lib/journal/preconditions';

import { writeExportFile, type ExportControls } from './exportFile';
import { generateGpx } from './gpxDocument';
import { generatePackageData } from './packageData';
import type { SharedFile } from './shareDialog';
import { assertShareable, type MediaFile, type ShareDraft } from './shareDraft';
import { writeTextFile } from './textFile';

/** Keeps a 12-megapixel photo at its full size. */
const STRIPPED_PHOTO_OPTIONS: JpegOptions = { maxSizePx: 4096, quality: 0.9 };
/** The length of a point in `route.json` and `route.gpx` together. */
const BYTES_PER_POINT = 280;
/** The rest of both files, for a walk with a few moods. */
const BASE_SIZE_BYTES = 2000;

export function estimatePackageSizeBytes({ content, mediaFiles }: ShareDraft): number {
  const mediaBytes = sum(mediaFiles, ({ sizeBytes }) => sizeBytes);
  return BASE_SIZE_BYTES + content.points.length * BYTES_PER_POINT + mediaBytes;
}

function needsStripping({ options }: ShareDraft, { attachment }: MediaFile): boolean {
  return options.hidesEnds && attachment.kind === 'photo';
}

/** `media/001-photo.jpg`, so that a file manager lists the media in time order. */
function getEntryPath(draft: ShareDraft, file: MediaFile, index: number): string {
  const { kind, fileUri } = file.attachment;
  const extension = needsStripping(draft, file) ? '.jpg' : (/\.\w+$/.exec(fileUri)?.[0] ?? '');
  return `media/${String(index + 1).padStart(3, '0')}-${kind}${extension}`;
}

export async function writeRoutePackage(
  { journal, imageProcessor }: MediaServices,
  draft: ShareDraft,
  { signal, onProgress }: ExportControls = {},
): Promise<SharedFile> {
  assertShareable(draft);
  const { fileStorage, clock } = journal;
  const { content } = draft;
  const estimatedSizeBytes = estimatePackageSizeBytes(draft);
  await checkFreeSpace(fileStorage, estimatedSizeBytes);

  const entries = draft.mediaFiles.map((file, index) => ({
    file,
    path: getEntryPath(draft, file, index),
  }));
  const entryPaths = new Map(entries.map(({ file, path }) => [file.attachment.id, path]));
  let writtenBytes = 0;
  function onChunkWritten(sizeBytes: number): void {
    writtenBytes += sizeBytes;
    onProgress?.(Math.min(1, writtenBytes / estimatedSizeBytes));
  }

  return writeExportFile(journal, content.route.title, 'zip', (archiveUri, directoryUri) => {
    const scratchUri = joinUri(directoryUri, 'entry');
    const zipOptions = { modifiedAt: clock.getTimeMs(), signal, onChunkWritten };
    return writeZipArchive(fileStorage, archiveUri, zipOptions, async (zipWriter) => {
      async function addText(path: string, parts: Iterable<string>): Promise<void> {
        await writeTextFile(fileStorage, scratchUri, parts, { signal });
        await zipWriter.addFile(path, scratchUri);
      }

      await addText('route.json', generatePackageData(draft, entryPaths));
      if (content.points.length > 0) await addText('route.gpx', generateGpx(content));
      for (const { file, path } of entries) {
        if (needsStripping(draft, file)) {
          await imageProcessor.writeJpeg(file.uri, scratchUri, STRIPPED_PHOTO_OPTIONS);
          await zipWriter.addFile(path, scratchUri);
        } else {
          await zipWriter.addFile(path, file.uri);
        }
      }
      await fileStorage.deletePath(scratchUri);
    });
  });
}
