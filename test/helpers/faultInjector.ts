import type { SqlConnection } from '@/lib/database/sqlConnection';
import type { FileStorage } from '@/lib/device/fileStorage';

/** `fail`: one write throws. `kill`: that write and every later one throw, until `reset`. */
export type FaultMode = 'fail' | 'kill';

/** Counts the writes to a database and a file storage, and makes a chosen one fail. */
export function createFaultInjector() {
  let fault: { mode: FaultMode; remainingWriteCount: number } | null = null;
  let hasFired = false;

  function countWrite() {
    if (!fault || fault.remainingWriteCount-- > 0) return;
    hasFired = true;
    if (fault.mode === 'fail') fault = null;
    throw new Error('ENOSPC: injected write failure');
  }

  function guardWrite<Parameters extends unknown[], Result>(
    write: (...parameters: Parameters) => Promise<Result>,
  ) {
    return async (...parameters: Parameters) => {
      countWrite();
      return write(...parameters);
    };
  }

  return {
    /** Lets `writeIndex` writes succeed and fails the next. */
    scheduleFault(mode: FaultMode, writeIndex = 0) {
      fault = { mode, remainingWriteCount: writeIndex };
      hasFired = false;
    },
    hasFired: () => hasFired,
    reset() {
      fault = null;
    },
    wrapConnection: (connection: SqlConnection): SqlConnection => ({
      ...connection,
      run: guardWrite(connection.run),
      // ROLLBACK always succeeds, as SQLite's own recovery does after a kill.
      execute: (sql) =>
        (sql === 'COMMIT' ? guardWrite(connection.execute) : connection.execute)(sql),
    }),
    wrapFileStorage: (storage: FileStorage): FileStorage => ({
      ...storage,
      writeFile: guardWrite(storage.writeFile),
      deletePath: guardWrite(storage.deletePath),
      async copyFile(sourceUri, destinationUri) {
        // An interrupted copy leaves a partial file.
        await guardWrite(storage.writeFile)(destinationUri, new Uint8Array(1));
        await guardWrite(storage.copyFile)(sourceUri, destinationUri);
      },
      async openWriter(uri) {
        const writer = await guardWrite(storage.openWriter)(uri);
        return { ...writer, appendBytes: guardWrite(writer.appendBytes) };
      },
    }),
  };
}
