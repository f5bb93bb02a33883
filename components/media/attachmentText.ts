import type { Attachment } from '@/lib/attachments/attachment';
import { getMood } from '@/lib/attachments/moods';
import type { Formatter } from '@/lib/format/formatter';

const KIND_TITLES = { note: 'Note', photo: 'Photo', video: 'Video', audio: 'Audio' } as const;

/** The mood's name, or the kind of any other attachment. */
export function getAttachmentTitle(attachment: Attachment): string {
  return attachment.kind === 'mood' ? getMood(attachment.emoji).name : KIND_TITLES[attachment.kind];
}

/** How a library photo came to the route. Null for anything made in the app. */
export function getOriginLabel({ origin, assetId }: Attachment): string | null {
  if (origin === 'autoAdded') return 'Auto-added';
  return assetId === null ? null : 'From library';
}

/** `Photo at 8:23`. */
export function getAttachmentLabel(
  attachment: Attachment,
  utcOffsetMinutes: number,
  formatter: Formatter,
): string {
  const time = formatter.formatTime(attachment.t, utcOffsetMinutes);
  return `${getAttachmentTitle(attachment)} at ${time}`;
}

/** `8:23 · 0.68 km`, or only the time where the distance is unknown. */
export function formatTimeAndDistance(
  { t, distanceM }: { t: number; distanceM: number | null },
  utcOffsetMinutes: number,
  formatter: Formatter,
): string {
  const time = formatter.formatTime(t, utcOffsetMinutes);
  return distanceM === null ? time : `${time} · ${formatter.formatDistance(distanceM)}`;
}

/** Names what `AttachmentActionsSheet` offers for `attachment`. */
export function getActionsLabel({ kind }: Attachment): string {
  return kind === 'mood' || kind === 'note' ? 'Edit or delete' : 'Delete';
}

/** `8:23 · 0.68 km · Auto-added`. */
export function getViewerCaption(
  attachment: Attachment,
  utcOffsetMinutes: number,
  formatter: Formatter,
): string {
  const caption = formatTimeAndDistance(attachment, utcOffsetMinutes, formatter);
  const originLabel = getOriginLabel(attachment);
  return originLabel ? `${caption} · ${originLabel}` : caption;
}
