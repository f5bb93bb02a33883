import type { SqlValue, SqlWriter } from '@/lib/database/sqlConnection';
import { commitJournalChange, type Journal } from '@/lib/journal/journal';
import { deleteUnreferencedFiles, markUnreferenced } from '@/lib/journal/mediaFiles';

async function deleteRouteRows(
  transaction: SqlWriter,
  condition: string,
  parameters: SqlValue[],
): Promise<string[]> {
  const rows = await transaction.selectAll<{ fileUri: string; thumbnailUri: string | null }>(
    `SELECT file_uri AS fileUri, thumbnail_uri AS thumbnailUri FROM attachments
     WHERE file_uri IS NOT NULL AND route_id IN (SELECT id FROM routes WHERE ${condition})`,
    parameters,
  );
  const paths = rows
    .flatMap((row) => [row.fileUri, row.thumbnailUri])
    .filter((path) => path !== null);
  await markUnreferenced(transaction, paths);
  await transaction.run(`DELETE FROM routes WHERE ${condition}`, parameters);
  return paths;
}

/** Returns the media paths to pass to `deleteUnreferencedFiles` once `transaction` has committed. */
export function deleteSavedRouteRows(transaction: SqlWriter): Promise<string[]> {
  return deleteRouteRows(transaction, `status = 'saved'`, []);
}

/** Deletes a route with its points, pauses, attachments and files. */
export async function deleteRoute(journal: Journal, routeId: string): Promise<void> {
  const paths = await commitJournalChange(journal, (transaction) =>
    deleteRouteRows(transaction, 'id = ?', [routeId]),
  );
  await deleteUnreferencedFiles(journal, paths);
}

/** Leaves a recording in progress untouched. */
export async function deleteAllSavedRoutes(journal: Journal): Promise<void> {
  const paths = await commitJournalChange(journal, deleteSavedRouteRows);
  await deleteUnreferencedFiles(journal, paths);
}
