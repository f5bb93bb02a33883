import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Database } from '@/lib/database/database';
import type { SqlWriter } from '@/lib/database/sqlConnection';
import type { Clock } from '@/lib/device/clock';
import type { CryptoService } from '@/lib/device/cryptoService';
import { joinUri, type FileStorage } from '@/lib/device/fileStorage';

/** The user's data: the database, the media files, and what is needed to write to them. */
export interface Journal {
  database: Database;
  fileStorage: FileStorage;
  clock: Clock;
  crypto: CryptoService;
  /** Records a failure that the app recovers from without telling the user. */
  logError(message: string, error: unknown): void;
  /** Increments after each `commitJournalChange`. Screens reload their queries when it does. */
  revisionStore: StoreApi<number>;
}

export function createJournal(dependencies: Omit<Journal, 'revisionStore'>): Journal {
  return { ...dependencies, revisionStore: createStore(() => 0) };
}

/** Runs a transaction whose result a list or a details screen shows. */
export async function commitJournalChange<Result>(
  journal: Journal,
  operation: (transaction: SqlWriter) => Promise<Result>,
): Promise<Result> {
  const result = await journal.database.runTransaction(operation);
  journal.revisionStore.setState((revision) => revision + 1);
  return result;
}

/** Resolves an attachment's `fileUri` or `thumbnailUri` against the current data directory. */
export function resolveMediaUri(journal: Journal, relativePath: string): string {
  return joinUri(journal.fileStorage.dataDirectoryUri, relativePath);
}
