/** What the picture, the PDF and their previews take from a draft. */
import type { MoodAttachment, NoteAttachment } from '@/lib/attachments/attachment';
import type { Formatter } from '@/lib/format/formatter';
import type { Route } from '@/lib/routes/route';

import type { MediaFile, ShareDraft } from './shareDraft';

/** The phone holds the whole PDF in memory, and mail services limit its size. */
const MAX_PDF_PHOTO_COUNT = 24;
const MAX_PICTURE_NOTE_COUNT = 3;

export type TextEntry = MoodAttachment | NoteAttachment;

/** Returns at most `maxCount` items, evenly spread, with the first and the last among them. */
export function sampleEvenly<Item>(items: readonly Item[], maxCount: number): Item[] {
  if (items.length <= maxCount) return [...items];
  const stride = (items.length - 1) / (maxCount - 1);
  return Array.from({ length: maxCount }, (_, index) => items[Math.round(index * stride)]!);
}

/** `Saturday 9 January 2027, 9:00`. A shared file is read later, so the date is never relative. */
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

export function selectPictureNotes(draft: ShareDraft): TextEntry[] {
  return listNotes(draft).slice(0, MAX_PICTURE_NOTE_COUNT);
}

export function selectPdfPhotos({ mediaFiles }: ShareDraft): MediaFile[] {
  return sampleEvenly(mediaFiles, MAX_PDF_PHOTO_COUNT);
}
