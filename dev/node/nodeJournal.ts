import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { createFakeClock, type FakeClock } from '@/dev/fakes/fakeClock';
import { FAKE_LOCALE } from '@/dev/fakes/fakeLocale';
import { openDatabase } from '@/lib/database/database';
import { createJournal, type Journal } from '@/lib/journal/journal';
import { loadSettingsService, type SettingsService } from '@/lib/settings/settings';

import { nodeCrypto } from './nodeCrypto';
import { createNodeFileStorage } from './nodeFileStorage';
import { openSqlJsConnection } from './sqlJsConnection';

export interface NodeJournal {
  journal: Journal;
  settings: SettingsService;
  clock: FakeClock;
}

/** Runs `operation` on an empty full-version journal in a temporary directory, then deletes it. */
export async function runWithNodeJournal<Result>(
  operation: (nodeJournal: NodeJournal) => Promise<Result>,
): Promise<Result> {
  const rootDirectory = await mkdtemp(path.join(tmpdir(), 'ambleline-'));
  try {
    const clock = createFakeClock(Date.now());
    const journal = createJournal({
      database: await openDatabase(await openSqlJsConnection()),
      fileStorage: createNodeFileStorage(rootDirectory),
      clock,
      crypto: nodeCrypto,
      logError: console.error,
    });
    const settings = await loadSettingsService(journal, FAKE_LOCALE);
    await settings.updateSettings({ fullUnlocked: true });
    return await operation({ journal, settings, clock });
  } finally {
    await rm(rootDirectory, { recursive: true, force: true });
  }
}
