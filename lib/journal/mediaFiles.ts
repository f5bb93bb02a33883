/**
 * Keeps files and rows consistent across a crash. A path is listed in `unreferenced_paths` for as
 * long as it may exist on disk with no row that refers to it, and a launch deletes what is listed.
 */
import type { SqlWriter } from '@/lib/database/sqlConnection';

import { commitJournalChange, resolveMediaUri, type Journal } from './journal';

const SELECT_PATHS = 'SELECT value FROM json_each(?)';

/**
 * Writes new files or directories at `paths`, then commits the rows that refer to them. On any
 * failure, neither remains.
 */
export async function commitWithNewFiles<Result>(
  journal: Journal,
  paths: readonly string[],
  writeFiles: () => Promise<void>,
  writeRows: (transaction: SqlWriter) => Promise<Result>,
): Promise<Result> {
  await journal.database.runTransaction((transaction) => markUnreferenced(transaction, paths));
  try {
    await writeFiles();
    return await commitJournalChange(journal, async (transaction) => {
      await unmarkUnreferenced(transaction, paths);
      return writeRows(transaction);
    });
  } catch (error) {
    await deleteUnreferencedFiles(journal, paths);
    throw error;
  }
}

/** Call in the transaction that deletes the rows, then call `deleteUnreferencedFiles`. */
export async function markUnreferenced(
  transaction: SqlWriter,
  paths: readonly string[],
): Promise<void> {
  await transaction.run(`INSERT OR IGNORE INTO unreferenced_paths ${SELECT_PATHS}`, [
    JSON.stringify(paths),
  ]);
}

async function unmarkUnreferenced(transaction: SqlWriter, paths: readonly string[]): Promise<void> {
  await transaction.run(`DELETE FROM unreferenced_paths WHERE path IN (${SELECT_PATHS})`, [
    JSON.stringify(paths),
  ]);
}

/** Never rejects: after a failure the paths stay listed, and the next launch deletes them. */
export async function deleteUnreferencedFiles(
  journal: Journal,
  paths: readonly string[],
): Promise<void> {
  if (paths.length === 0) return;
  try {
    for (const path of paths) await journal.fileStorage.deletePath(resolveMediaUri(journal, path));
    await journal.database.runTransaction((transaction) => unmarkUnreferenced(transaction, paths));
  } catch (error) {
    journal.logError(`Deferred the deletion of ${paths.length} paths to the next launch`, error);
  }
}

/** Call at launch only: at any other time the list includes files that are being written. */
export async function listUnreferencedPaths(journal: Journal): Promise<string[]> {
  const rows = await journal.database.selectAll<{ path: string }>(
    'SELECT path FROM unreferenced_paths',
  );
  return rows.map((row) => row.path);
}
