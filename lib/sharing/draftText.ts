/** Tells the user what an export holds, and what it leaves out. */
import type { Formatter } from '@/lib/format/formatter';
import { formatList } from '@/lib/format/lists';

import { listWaypoints } from './gpxDocument';
import { isSummaryFormat, type ShareDraft } from './shareDraft';
import { listMoods, listNotes, selectPdfPhotos, listNoteExcerpts } from './summaryContent';

function describeLine({ format, lineVisibility }: ShareDraft): string | null {
  switch (lineVisibility) {
    case 'whole':
      return isSummaryFormat(format) ? 'the whole path' : 'every exact location with its time';
    case 'trimmed':
      return isSummaryFormat(format)
        ? 'the path without its ends'
        : 'exact locations and times away from the ends';
    case 'shapeOnly':
      return 'the shape of the path';
    case 'allHidden':
    case 'noTrack':
      return null;
  }
}

/** For each noun: how many the export holds, and how many it could choose from. */
function countItems(draft: ShareDraft): [noun: string, count: number, totalCount?: number][] {
  const moodCount = listMoods(draft).length;
  const noteCount = listNotes(draft).length;
  const countMedia = (kind: string): number =>
    draft.mediaFiles.filter(({ attachment }) => attachment.kind === kind).length;
  switch (draft.format) {
    case 'png':
      return [
        ['mood', moodCount],
        ['note', listNoteExcerpts(draft).length, noteCount],
      ];
    case 'pdf':
      return [
        ['mood', moodCount],
        ['note', noteCount],
        ['photo', selectPdfPhotos(draft).length, countMedia('photo')],
      ];
    case 'gpx': {
      const waypoints = listWaypoints(draft.content);
      return [
        ['mood', waypoints.filter(({ kind }) => kind === 'mood').length, moodCount],
        ['note', waypoints.filter(({ text }) => text).length, noteCount],
      ];
    }
    case 'package':
      return [
        ['mood', moodCount],
        ['note', noteCount],
        ['photo', countMedia('photo')],
        ['video', countMedia('video')],
        ['audio clip', countMedia('audio')],
      ];
  }
}

/** `Contains the title, 3 moods, 2 of 5 notes and the whole path.` */
export function describeContents(draft: ShareDraft, formatter: Formatter): string {
  const items = countItems(draft)
    .filter(([, count]) => count > 0)
    .map(([noun, count, totalCount = count]) =>
      count < totalCount
        ? `${formatter.formatNumber(count)} of ${formatter.formatCount(totalCount, noun)}`
        : formatter.formatCount(count, noun),
    );
  const phrases = [
    'the title',
    draft.format !== 'png' && draft.content.route.description && 'your description',
    ...(draft.format === 'gpx' ? [] : ['the date', 'the figures']),
    ...items,
    describeLine(draft),
  ].filter((phrase) => typeof phrase === 'string');
  return `Contains ${formatList(phrases)}.`;
}

export function listNotices(draft: ShareDraft, formatter: Formatter): string[] {
  const { format, options, mediaFiles, missingFileCount, omittedVideoCount } = draft;
  const hasStrippedPhotos =
    format === 'package' &&
    options.hidesEnds &&
    mediaFiles.some(({ attachment }) => attachment.kind === 'photo');
  return [
    omittedVideoCount > 0 &&
      `Leaves out ${formatter.formatCount(omittedVideoCount, 'video')}, because a video can hold its location.`,
    hasStrippedPhotos && 'Photos lose their location and camera details.',
    missingFileCount > 0 &&
      `Leaves out ${formatter.formatCount(missingFileCount, 'file')} no longer on your phone.`,
  ].filter((notice) => notice !== false);
}
