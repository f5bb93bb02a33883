/** Moods and notes: the attachments that have no file, and the only ones that can be edited. */
import { z } from 'zod';

import { commitJournalChange, type Journal } from '@/lib/journal/journal';
import { requireRoute, setRouteUpdatedAt } from '@/lib/routes/routeQueries';
import { countCharacters } from '@/lib/routes/routeText';
import { foldCaseAndAccents } from '@/lib/routes/searchText';

import { DEFAULT_ATTACHMENT_FIELDS, MAX_NOTE_LENGTH, type Attachment } from './attachment';
import { insertAttachment, runAttachmentWrite, type AttachmentTarget } from './attachmentWrites';
import { MOODS } from './moods';
import { computeStampAtTime, loadMeasuredTrack } from './trackStamps';

export const MAX_MOOD_NOTE_LENGTH = 280;

function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .refine((text) => countCharacters(text) <= maxLength);
}

/** Validates what the Mood and Note forms hold. */
export const textEntrySchema = z.discriminatedUnion('kind', [
  z.object({
    kind: z.literal('mood'),
    emoji: z.literal(MOODS.map((mood) => mood.emoji)),
    text: createTextSchema(MAX_MOOD_NOTE_LENGTH).transform((text) => text || null),
  }),
  z.object({
    kind: z.literal('note'),
    emoji: z.null().default(null),
    text: createTextSchema(MAX_NOTE_LENGTH).min(1),
  }),
]);

export type TextEntry = z.input<typeof textEntrySchema>;

export async function addTextEntry(
  journal: Journal,
  { routeId, stamp }: AttachmentTarget,
  entry: TextEntry,
): Promise<void> {
  const attachment: Attachment = {
    ...DEFAULT_ATTACHMENT_FIELDS,
    ...stamp,
    ...textEntrySchema.parse(entry),
    id: journal.crypto.createUuid(),
    routeId,
  };
  await runAttachmentWrite(routeId, () =>
    commitJournalChange(journal, (transaction) =>
      insertAttachment(transaction, attachment, journal.clock.getTimeMs()),
    ),
  );
}

/** Adds `entry` at the time and the position where a stopped or saved route ends. */
export async function addClosingEntry(
  journal: Journal,
  routeId: string,
  entry: TextEntry,
): Promise<void> {
  const route = await requireRoute(journal.database, routeId);
  const track = await loadMeasuredTrack(journal.database, routeId);
  const stamp = computeStampAtTime(track, route.endedAt ?? journal.clock.getTimeMs());
  await addTextEntry(journal, { routeId, stamp }, entry);
}

/** Replaces the text and the emoji. The time and the position stay. */
export async function editTextEntry(
  journal: Journal,
  { id, routeId }: Pick<Attachment, 'id' | 'routeId'>,
  entry: TextEntry,
): Promise<void> {
  const { kind, emoji, text } = textEntrySchema.parse(entry);
  await runAttachmentWrite(routeId, () =>
    commitJournalChange(journal, async (transaction) => {
      await transaction.run(
        'UPDATE attachments SET emoji = ?, text = ?, search_text = ? WHERE id = ? AND kind = ?',
        [emoji, text, text && foldCaseAndAccents(text), id, kind],
      );
      await setRouteUpdatedAt(transaction, routeId, journal.clock.getTimeMs());
    }),
  );
}
