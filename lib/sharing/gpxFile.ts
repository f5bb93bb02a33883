import type { Journal } from '@/lib/journal/journal';

import { writeExportFile, type ExportControls } from './exportFile';
import { generateGpx } from './gpxDocument';
import type { SharedFile } from './shareDialog';
import { assertShareable, type ShareDraft } from './shareDraft';
import { POINTS_PER_TEXT_PART } from './slices';
import { writeTextFile } from './textFile';

export async function writeGpxFile(
  journal: Journal,
  draft: ShareDraft,
  { signal, onProgress }: ExportControls = {},
): Promise<SharedFile> {
  assertShareable(draft);
  const { content } = draft;
  let writtenPartCount = 0;
  function onPartWritten(): void {
    writtenPartCount++;
    onProgress?.(Math.min(1, (writtenPartCount * POINTS_PER_TEXT_PART) / content.points.length));
  }
  return writeExportFile(journal, content.route.title, 'gpx', (uri) =>
    writeTextFile(journal.fileStorage, uri, generateGpx(content), { signal, onPartWritten }),
  );
}
