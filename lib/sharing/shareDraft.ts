import type { Attachment, MediaAttachment } from '@/lib/attachments/attachment';
import { AppError, type ErrorCode } from '@/lib/errors/appError';
import { resolveMediaUri, type Journal } from '@/lib/journal/journal';
import type { RouteContent } from '@/lib/routes/routeContent';
import type { SettingsService } from '@/lib/settings/settings';

import type { PrivacyOptions, ShareFormat } from './privacyOptions';
import { hideRouteEnds, removeNotes } from './routeRedaction';

/**
 * - `whole`: the line as recorded.
 * - `trimmed`: the line without its start and end.
 * - `shapeOnly`: the whole line, with no map beneath it that would tell where it is.
 * - `allHidden`: hiding the start and end left no point.
 * - `noTrack`: the route has no point.
 */
export type LineVisibility = 'whole' | 'trimmed' | 'shapeOnly' | 'allHidden' | 'noTrack';

export interface MediaFile {
  attachment: MediaAttachment;
  uri: string;
  sizeBytes: number;
}

/** What one export holds. Its preview and its file are both made from this and nothing else. */
export interface ShareDraft {
  format: ShareFormat;
  options: PrivacyOptions;
  content: RouteContent;
  lineVisibility: LineVisibility;
  /** The media that the export holds, in time order. */
  mediaFiles: MediaFile[];
  /** Media that the export would hold, but whose file is no longer on the phone. */
  missingFileCount: number;
  /** Videos cannot be stripped of their location, so "Hide start and end" leaves them out. */
  omittedVideoCount: number;
}

const MEDIA_KINDS: Record<ShareFormat, readonly Attachment['kind'][]> = {
  png: [],
  pdf: ['photo'],
  gpx: [],
  package: ['photo', 'video', 'audio'],
};

export function isSummaryFormat(format: ShareFormat): boolean {
  return format === 'png' || format === 'pdf';
}

async function applyHiddenEnds(
  content: RouteContent,
  format: ShareFormat,
  privacySeed: string,
): Promise<Pick<ShareDraft, 'content' | 'lineVisibility'>> {
  const trimmed = await hideRouteEnds(content, privacySeed);
  if (content.points.length === 0) return { content: trimmed, lineVisibility: 'noTrack' };
  if (!isSummaryFormat(format)) {
    return {
      content: trimmed,
      lineVisibility: trimmed.points.length > 0 ? 'trimmed' : 'allHidden',
    };
  }
  if (trimmed.points.length === 0 || trimmed.route.distanceM < content.route.distanceM / 2) {
    return { content, lineVisibility: 'shapeOnly' };
  }
  // A summary keeps the times and statistics of the whole walk.
  const { bboxJson, thumbnailJson } = trimmed.route;
  const route = { ...content.route, bboxJson, thumbnailJson };
  return { content: { ...trimmed, route, pauses: content.pauses }, lineVisibility: 'trimmed' };
}

async function findMediaFiles(
  journal: Journal,
  attachments: readonly MediaAttachment[],
): Promise<MediaFile[]> {
  const mediaFiles: MediaFile[] = [];
  for (const attachment of attachments) {
    const uri = resolveMediaUri(journal, attachment.fileUri);
    const sizeBytes = await journal.fileStorage.getFileSizeBytes(uri);
    if (sizeBytes !== null) mediaFiles.push({ attachment, uri, sizeBytes });
  }
  return mediaFiles;
}

export async function createShareDraft(
  { journal, settings }: { journal: Journal; settings: SettingsService },
  routeContent: RouteContent,
  format: ShareFormat,
  options: PrivacyOptions,
): Promise<ShareDraft> {
  const chosenContent = options.includesNotes ? routeContent : removeNotes(routeContent);
  const { content, lineVisibility } = options.hidesEnds
    ? await applyHiddenEnds(chosenContent, format, settings.store.getState().privacySeed)
    : ({
        content: chosenContent,
        lineVisibility: chosenContent.points.length > 0 ? 'whole' : 'noTrack',
      } as const);

  const media = content.attachments.filter((attachment): attachment is MediaAttachment =>
    MEDIA_KINDS[format].includes(attachment.kind),
  );
  const allowedMedia = media.filter(({ kind }) => !(options.hidesEnds && kind === 'video'));
  const mediaFiles = await findMediaFiles(journal, allowedMedia);
  return {
    format,
    options,
    content,
    lineVisibility,
    mediaFiles,
    missingFileCount: allowedMedia.length - mediaFiles.length,
    omittedVideoCount: media.length - allowedMedia.length,
  };
}

/** Returns why `draft` cannot be shared, or null when it can. */
export function findRefusalCode({ format, lineVisibility }: ShareDraft): ErrorCode | null {
  if (lineVisibility === 'allHidden') return 'allPointsHidden';
  return lineVisibility === 'noTrack' && format === 'gpx' ? 'noPointsToShare' : null;
}

export function assertShareable(draft: ShareDraft): void {
  const code = findRefusalCode(draft);
  if (code) {
    throw new AppError(
      code,
      `Cannot write ${draft.format}: lineVisibility is ${draft.lineVisibility}`,
    );
  }
}
