import type { SqlWriter } from '@/lib/database/sqlConnection';
import { AppError } from '@/lib/errors/appError';
import { commitJournalChange, type Journal } from '@/lib/journal/journal';
import { deleteUnreferencedFiles, markUnreferenced } from '@/lib/journal/mediaFiles';
import { setRouteUpdatedAt } from '@/lib/routes/routeQueries';

import type { Attachment, AttachmentStamp } from './attachment';
import { insertAttachments } from './attachmentQueries';

/** The route and the moment that a new attachment belongs to. */
export interface AttachmentTarget {
  routeId: string;
  stamp: AttachmentStamp;
}

/** Makes any failure of `write` read "Could not save item". */
export async function runAttachmentWrite<Result>(
  routeId: string,
  write: () => Promise<Result>,
): Promise<Result> {
  try {
    return await write();
  } catch (cause) {
    const message = `Failed to write an attachment of route ${routeId}`;
    throw new AppError('attachmentWriteFailed', message, { cause });
  }
}

export async function insertAttachment(
  transaction: SqlWriter,
  attachment: Attachment,
  updatedAt: number,
): Promise<void> {
  await insertAttachments(transaction, [attachment]);
  await setRouteUpdatedAt(transaction, attachment.routeId, updatedAt);
}

/** Deletes the row and its files. Auto-add skips a deleted library photo from then on. */
export async function deleteAttachment(journal: Journal, attachment: Attachment): Promise<void> {
  const { id, routeId, fileUri, thumbnailUri } = attachment;
  const paths = [fileUri, thumbnailUri].filter((path) => path !== null);
  await commitJournalChange(journal, async (transaction) => {
    await transaction.run(
      `INSERT OR IGNORE INTO removed_assets (route_id, asset_id)
       SELECT route_id, asset_id FROM attachments WHERE id = ? AND asset_id IS NOT NULL`,
      [id],
    );
    await transaction.run('DELETE FROM attachments WHERE id = ?', [id]);
    await markUnreferenced(transaction, paths);
    await setRouteUpdatedAt(transaction, routeId, journal.clock.getTimeMs());
  });
  await deleteUnreferencedFiles(journal, paths);
}
