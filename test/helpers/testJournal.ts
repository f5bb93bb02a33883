import { createFakeClock } from '@/dev/fakes/fakeClock';
import { FAKE_LOCALE } from '@/dev/fakes/fakeLocale';
import { createSyntheticRoute, type SyntheticRouteOptions } from '@/dev/fakes/syntheticRoute';
import { createMemoryFileStorage } from '@/dev/node/memoryFileStorage';
import { nodeCrypto } from '@/dev/node/nodeCrypto';
import { openSqlJsConnection } from '@/dev/node/sqlJsConnection';
import { openDatabase } from '@/lib/database/database';
import { commitJournalChange, createJournal, type Journal } from '@/lib/journal/journal';
import { deleteUnreferencedFiles, listUnreferencedPaths } from '@/lib/journal/mediaFiles';
import { insertRouteContent } from '@/lib/routes/routeContent';
import { loadSettingsService, type Settings } from '@/lib/settings/settings';

import { createFaultInjector, type FaultMode } from './faultInjector';

/** An empty journal on real SQLite and in-memory files. The full version, unless told otherwise. */
export async function createTestJournal(initialSettings: Partial<Settings> = {}) {
  const faults = createFaultInjector();
  const clock = createFakeClock();
  const storage = createMemoryFileStorage();
  const connection = await openSqlJsConnection();
  const journal = createJournal({
    database: await openDatabase(faults.wrapConnection(connection)),
    fileStorage: faults.wrapFileStorage(storage),
    clock,
    crypto: nodeCrypto,
    logError: jest.fn(),
  });
  const settings = await loadSettingsService(journal, FAKE_LOCALE);
  await settings.updateSettings({ fullUnlocked: true, ...initialSettings });

  return {
    journal,
    settings,
    clock,
    storage,
    connection,
    faults,
    /** Ends any injected fault and runs the file clean-up of a launch. */
    async simulateRelaunch() {
      faults.reset();
      await deleteUnreferencedFiles(journal, await listUnreferencedPaths(journal));
      await storage.deletePath(storage.temporaryDirectoryUri);
    },
    /** The paths of the files in the data directory, relative to it and sorted. */
    listMediaPaths: () =>
      [...storage.files.keys()]
        .filter((uri) => uri.startsWith(`${storage.dataDirectoryUri}/`))
        .map((uri) => uri.slice(storage.dataDirectoryUri.length + 1))
        .sort(),
  };
}

export type TestJournal = Awaited<ReturnType<typeof createTestJournal>>;

export async function insertSyntheticRoute(journal: Journal, options: SyntheticRouteOptions) {
  const content = createSyntheticRoute(options);
  await commitJournalChange(journal, (transaction) => insertRouteContent(transaction, content));
  return content;
}

/**
 * Runs a scenario once for each write that its `operation` makes, with a fault at that write, and
 * calls its `verify` after a relaunch.
 */
export async function runWithFaultAtEachWrite(
  mode: FaultMode,
  createScenario: (testJournal: TestJournal) => Promise<{
    operation(): Promise<unknown>;
    verify(hasSucceeded: boolean): Promise<void>;
  }>,
) {
  for (let writeIndex = 0; ; writeIndex++) {
    const testJournal = await createTestJournal();
    const { operation, verify } = await createScenario(testJournal);
    testJournal.faults.scheduleFault(mode, writeIndex);
    const [result] = await Promise.allSettled([operation()]);
    await testJournal.simulateRelaunch();
    await verify(result.status === 'fulfilled');
    if (testJournal.faults.hasFired()) continue;
    if (result.status === 'rejected') throw result.reason;
    return;
  }
}
