import pLimit from 'p-limit';

import { applyMigrations } from './migrations';
import type { SqlConnection, SqlReader, SqlWriter } from './sqlConnection';

export interface Database extends SqlReader {
  /**
   * Commits every statement of `operation`, or none. Inside it, read through `transaction`:
   * a read through the database waits for the transaction to end, and so deadlocks.
   */
  runTransaction<Result>(operation: (transaction: SqlWriter) => Promise<Result>): Promise<Result>;
}

/**
 * Migrates `connection` and puts one queue in front of it. Reads wait in the queue too, because a
 * read on a shared connection would otherwise see rows that are later rolled back.
 */
export async function openDatabase(connection: SqlConnection): Promise<Database> {
  const enqueue = pLimit(1);

  async function executeTransaction<Result>(
    operation: (transaction: SqlWriter) => Promise<Result>,
  ): Promise<Result> {
    await connection.execute('BEGIN IMMEDIATE');
    try {
      const result = await operation(connection);
      await connection.execute('COMMIT');
      return result;
    } catch (error) {
      // After SQLITE_FULL or SQLITE_IOERR, SQLite may have rolled back already.
      if (await connection.isInTransaction()) await connection.execute('ROLLBACK');
      throw error;
    }
  }

  const database: Database = {
    selectAll: (sql, parameters) => enqueue(() => connection.selectAll(sql, parameters)),
    runTransaction: (operation) => enqueue(() => executeTransaction(operation)),
  };

  await connection.execute('PRAGMA journal_mode = WAL; PRAGMA foreign_keys = ON');
  // Zeroes deleted content, so that a deleted note does not stay readable in a free page.
  await connection.execute('PRAGMA secure_delete = ON');
  await applyMigrations(database.runTransaction);
  return database;
}
