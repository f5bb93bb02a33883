import { AppError } from '@/lib/errors/appError';

import { SCHEMA_V1 } from './schemaV1';
import type { SqlWriter } from './sqlConnection';
import { selectFirst } from './statements';

/** The script at index n migrates `user_version` n to n + 1. A released script never changes. */
const MIGRATIONS: readonly string[] = [SCHEMA_V1];

export const SCHEMA_VERSION = MIGRATIONS.length;

export async function applyMigrations(
  runTransaction: (operation: (transaction: SqlWriter) => Promise<void>) => Promise<void>,
): Promise<void> {
  await runTransaction(async (transaction) => {
    const row = await selectFirst<{ user_version: number }>(transaction, 'PRAGMA user_version');
    const version = row?.user_version ?? 0;
    if (version > SCHEMA_VERSION) {
      throw new AppError(
        'databaseTooNew',
        `Unsupported user_version: expected <= ${SCHEMA_VERSION}, received ${version}`,
      );
    }
    // An up-to-date database is not written to, so that it still opens on a full disk.
    if (version === SCHEMA_VERSION) return;
    for (const script of MIGRATIONS.slice(version)) await transaction.execute(script);
    await transaction.execute(`PRAGMA user_version = ${SCHEMA_VERSION}`);
  });
}
