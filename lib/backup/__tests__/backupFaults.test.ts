import {
  captureSnapshot,
  createBackupBytes,
  createJournalWithRoutes,
  insertRouteWithPhoto,
  listReferencedPaths,
  restoreBackupBytes,
} from '@/test/helpers/backupHelpers';
import { createTestJournal, runWithFaultAtEachWrite } from '@/test/helpers/testJournal';

async function captureRoutes(...routeIds: string[]) {
  return captureSnapshot((await createJournalWithRoutes(...routeIds)).journal);
}

describe.each(['fail', 'kill'] as const)('with a fault of mode %s at each write', (faultMode) => {
  it.each([
    { mode: 'replace', newRouteIds: ['a', 'b'], newUnits: 'mi' },
    { mode: 'merge', newRouteIds: ['a', 'b', 'c'], newUnits: 'km' },
  ] as const)(
    'B3: $mode leaves the old journal or the new one, and no orphan file',
    async ({ mode, newRouteIds, newUnits }) => {
      const source = await createJournalWithRoutes('a', 'b');
      await source.settings.updateSettings({ units: 'mi' });
      const archiveBytes = await createBackupBytes(source);
      const oldState = { snapshot: await captureRoutes('b', 'c'), units: 'km' };
      const newState = { snapshot: await captureRoutes(...newRouteIds), units: newUnits };

      await runWithFaultAtEachWrite(faultMode, async (target) => {
        await insertRouteWithPhoto(target.journal, { id: 'b' });
        await insertRouteWithPhoto(target.journal, { id: 'c' });
        return {
          operation: () => restoreBackupBytes(target, archiveBytes, mode),
          async verify(hasSucceeded) {
            const [settingsRow] = await target.connection.selectAll<object>(
              'SELECT units FROM settings',
            );
            const state = { snapshot: await captureSnapshot(target.journal), ...settingsRow };
            expect(state).toEqual(hasSucceeded ? newState : oldState);
            expect(target.listMediaPaths()).toEqual(await listReferencedPaths(target.journal));
          },
        };
      });
    },
  );

  it('a backup either fails or restores whole, and never changes the journal', async () => {
    const expectedSnapshot = await captureRoutes('a');
    await runWithFaultAtEachWrite(faultMode, async (source) => {
      await insertRouteWithPhoto(source.journal, { id: 'a' });
      let archiveBytes = new Uint8Array();
      return {
        operation: async () => (archiveBytes = await createBackupBytes(source)),
        async verify(hasSucceeded) {
          expect(await captureSnapshot(source.journal)).toEqual(expectedSnapshot);
          if (!hasSucceeded) return;
          const target = await createTestJournal();
          await restoreBackupBytes(target, archiveBytes);
          expect(await captureSnapshot(target.journal)).toEqual(expectedSnapshot);
        },
      };
    });
  });
});
