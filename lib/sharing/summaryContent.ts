/** What the picture, the PDF and their previews take from a draft. */
import type { MoodAttachment, NoteAttachment } from '@/lib/attachments/attachment';
import type { Formatter } from '@/lib/format/formatter';
import { buildRouteStatistics, type RouteStatistic } from '@/lib/report/routeStatistics';
import type { Route } from '@/lib/routes/route';

import type { RouteSummary } from './routeSummary';
import type { MediaFile, ShareDraft } from './shareDraft';

/** The phone holds the whole PDF in memory, and mail services limit its size. */
const MAX_PDF_PHOTO_COUNT = 24;
const MAX_EXCERPT_COUNT = 3;
const MAX_EXCERPT_LENGTH = 120;

export type TextEntry = MoodAttachment | NoteAttachment;

/** Returns at most `maxCount` items, evenly spread, with the first and the last among them. */
export function sampleEvenly<Item>(items: readonly Item[], maxCount: number): Item[] {
  if (items.length <= maxCount) return [...items];
  const stride = (items.length - 1) / (maxCount - 1);
  return Array.from({ length: maxCount }, (_, index) => items[Math.round(index * stride)]!);
}

/** `Saturday 9 January 2027 · 9:00`. A shared file is read later, so the date is never relative. */
export function formatStartTime(route: Route, formatter: Formatter): string {
  const { startedAt, utcOffsetMinutes } = route;
  const date = formatter.formatDate(startedAt, utcOffsetMinutes, {
    weekday: 'long',
    day: 'numeric',
    month: 'long',
    year: 'numeric',
  });
  return `${date} · ${formatter.formatTime(startedAt, utcOffsetMinutes)}`;
}

export function listMoods({ content }: ShareDraft): MoodAttachment[] {
  return content.attachments.filter((attachment) => attachment.kind === 'mood');
}

export function listTextEntries({ content }: ShareDraft): TextEntry[] {
  return content.attachments.filter(
    (attachment) => attachment.kind === 'mood' || attachment.kind === 'note',
  );
}

/** Notes, and moods that have a note. */
export function listNotes(draft: ShareDraft): TextEntry[] {
  return listTextEntries(draft).filter(({ text }) => text);
}

/** The beginnings of the first notes, each as one paragraph. */
export function listNoteExcerpts(draft: ShareDraft): { id: string; excerpt: string }[] {
  return listNotes(draft)
    .slice(0, MAX_EXCERPT_COUNT)
    .map(({ id, text }) => {
      const characters = Array.from(text!.replace(/\s+/g, ' '));
      const start = characters.slice(0, MAX_EXCERPT_LENGTH).join('');
      const isCut = characters.length > MAX_EXCERPT_LENGTH;
      return { id, excerpt: isCut ? `${start.replace(/ \S{0,20}$/, '')}…` : start };
    });
}

/** The Report's figures. A walk with no track has only its times, which have no unit. */
export function listPdfStatistics({ draft, map, formatter }: RouteSummary): RouteStatistic[] {
  return buildRouteStatistics(draft.content.route, formatter).filter(({ unit }) => map || !unit);
}

export function selectPdfPhotos({ mediaFiles }: ShareDraft): MediaFile[] {
  return sampleEvenly(mediaFiles, MAX_PDF_PHOTO_COUNT);
}
