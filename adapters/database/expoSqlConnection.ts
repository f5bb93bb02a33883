import { openDatabaseAsync } from 'expo-sqlite';

import type { SqlConnection } from '@/lib/database/sqlConnection';

const DATABASE_NAME = 'ambleline.db';

/** Opens the app's one connection, in `directoryUri` or else in expo-sqlite's default directory. */
export async function openExpoSqlConnection(directoryUri?: string): Promise<SqlConnection> {
  const database = await openDatabaseAsync(DATABASE_NAME, {}, directoryUri);
  // A JS runtime that was destroyed in mid-transaction leaves it open on the cached connection.
  if (await database.isInTransactionAsync()) await database.execAsync('ROLLBACK');
  return {
    selectAll: (sql, parameters = []) => database.getAllAsync(sql, [...parameters]),
    async run(sql, parameters = []) {
      await database.runAsync(sql, [...parameters]);
    },
    execute: (sql) => database.execAsync(sql),
    isInTransaction: () => database.isInTransactionAsync(),
  };
}
