import type { MoodEmoji } from './moods';

export const MAX_NOTE_LENGTH = 2000;

/** When and where on the route an attachment was made. */
export interface AttachmentStamp {
  t: number;
  /** Null, with `lon`, when no position was known. */
  lat: number | null;
  lon: number | null;
  /** The distance walked up to `t`. */
  distanceM: number | null;
  /** The walking speed at `t`. */
  speedMps: number | null;
}

interface AttachmentFields extends AttachmentStamp {
  id: string;
  routeId: string;
  /** A photo that the user picked from the library is `inApp`, and has an `assetId`. */
  origin: 'inApp' | 'autoAdded';
  /** Identifies the original in the photo library. Null when the attachment has none there. */
  assetId: string | null;
  /** Relative to the data directory, as is `thumbnailUri`; see `resolveMediaUri`. */
  fileUri: string | null;
  thumbnailUri: string | null;
  durationS: number | null;
  text: string | null;
  emoji: MoodEmoji | null;
}

export type MoodAttachment = AttachmentFields & { kind: 'mood'; emoji: MoodEmoji };
export type NoteAttachment = AttachmentFields & { kind: 'note'; text: string };
export type PhotoAttachment = AttachmentFields & { kind: 'photo'; fileUri: string };
export type VideoAttachment = AttachmentFields & { kind: 'video'; fileUri: string };
export type AudioAttachment = AttachmentFields & { kind: 'audio'; fileUri: string };

export type MediaAttachment = PhotoAttachment | VideoAttachment | AudioAttachment;
export type Attachment = MoodAttachment | NoteAttachment | MediaAttachment;
export type AttachmentKind = Attachment['kind'];

export type LocatedAttachment = Attachment & { lat: number; lon: number };

/** Spread into a new attachment, before the fields that its kind sets. */
export const DEFAULT_ATTACHMENT_FIELDS = {
  origin: 'inApp',
  assetId: null,
  fileUri: null,
  thumbnailUri: null,
  durationS: null,
  text: null,
  emoji: null,
} as const;

export function hasPosition(attachment: Attachment): attachment is LocatedAttachment {
  return attachment.lat !== null && attachment.lon !== null;
}
