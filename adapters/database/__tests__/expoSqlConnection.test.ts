import { openDatabaseAsync } from 'expo-sqlite';

import { openExpoSqlConnection } from '../expoSqlConnection';

jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));

function mockDatabase({ isInTransaction = false } = {}) {
  const database = {
    isInTransactionAsync: async () => isInTransaction,
    execAsync: jest.fn(),
    getAllAsync: jest.fn(async () => [{ id: 1 }]),
  };
  openDatabaseAsync.mockResolvedValue(database);
  return database;
}

describe('openExpoSqlConnection', () => {
  it('opens the database in the given directory', async () => {
    mockDatabase();

    await openExpoSqlConnection('file:///journal');

    expect(openDatabaseAsync).toHaveBeenLastCalledWith('ambleline.db', {}, 'file:///journal');
  });

  it('rolls back a transaction that an earlier runtime left open', async () => {
    const database = mockDatabase({ isInTransaction: true });

    await openExpoSqlConnection();

    expect(database.execAsync).toHaveBeenCalledWith('ROLLBACK');
  });

  it('binds parameters by position', async () => {
    const database = mockDatabase();

    await (await openExpoSqlConnection()).selectAll('SELECT ?, ?', ['a', null]);

    expect(database.getAllAsync).toHaveBeenCalledWith('SELECT ?, ?', ['a', null]);
  });
});
