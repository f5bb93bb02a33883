import { openSqlJsConnection } from '@/dev/node/sqlJsConnection';

import { openDatabase } from '../database';
import { SCHEMA_VERSION } from '../migrations';

const INSERT_PATH = 'INSERT INTO unreferenced_paths VALUES (?)';
const SELECT_PATHS = 'SELECT path FROM unreferenced_paths';

function runFailingTransaction(database) {
  const transaction = database.runTransaction(async (writer) => {
    await writer.run(INSERT_PATH, ['rolled back']);
    await new Promise(setImmediate);
    throw new Error('Injected failure');
  });
  return expect(transaction).rejects.toThrow('Injected failure');
}

describe('openDatabase', () => {
  it('migrates an empty database to the current version', async () => {
    const database = await openDatabase(await openSqlJsConnection());

    expect(await database.selectAll('PRAGMA user_version')).toEqual([
      { user_version: SCHEMA_VERSION },
    ]);
  });

  it('keeps the rows of a database that is opened again', async () => {
    const connection = await openSqlJsConnection();
    await (
      await openDatabase(connection)
    ).runTransaction((writer) => writer.run(INSERT_PATH, ['a']));

    const database = await openDatabase(await openSqlJsConnection(connection.exportFile()));

    expect(await database.selectAll(SELECT_PATHS)).toEqual([{ path: 'a' }]);
  });

  it('refuses a database from a newer version', async () => {
    const connection = await openSqlJsConnection();
    await connection.execute(`PRAGMA user_version = ${SCHEMA_VERSION + 1}`);

    await expect(openDatabase(connection)).rejects.toMatchObject({ code: 'databaseTooNew' });
  });

  it('enforces foreign keys', async () => {
    const database = await openDatabase(await openSqlJsConnection());

    await expect(
      database.runTransaction((writer) =>
        writer.run(`INSERT INTO removed_assets VALUES ('a', 'b')`),
      ),
    ).rejects.toThrow('FOREIGN KEY');
  });
});

describe('runTransaction', () => {
  it('rolls back a failed transaction without affecting a concurrent one', async () => {
    const database = await openDatabase(await openSqlJsConnection());

    await Promise.all([
      runFailingTransaction(database),
      database.runTransaction((writer) => writer.run(INSERT_PATH, ['committed'])),
    ]);

    expect(await database.selectAll(SELECT_PATHS)).toEqual([{ path: 'committed' }]);
  });

  it('hides uncommitted rows from a concurrent read', async () => {
    const database = await openDatabase(await openSqlJsConnection());

    const failure = runFailingTransaction(database);
    await new Promise(setImmediate);
    const rows = await database.selectAll(SELECT_PATHS);
    await failure;

    expect(rows).toEqual([]);
  });
});
