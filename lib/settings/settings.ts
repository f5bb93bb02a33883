import { createStore, type StoreApi } from 'zustand/vanilla';

import type { SqlReader, SqlWriter } from '@/lib/database/sqlConnection';
import { selectFirst } from '@/lib/database/statements';
import type { DeviceLocale } from '@/lib/device/deviceLocale';
import type { Journal } from '@/lib/journal/journal';

export type Units = 'km' | 'mi';

export interface Settings {
  units: Units;
  autoAddPhotos: boolean;
  autoPause: boolean;
  fullUnlocked: boolean;
  lastBackupAt: number | null;
  onboardingCompleted: boolean;
  appLock: boolean;
  /** A UUID chosen once per install, from which "Hide start and end" derives its offset. */
  privacySeed: string;
}

export interface SettingsService {
  store: StoreApi<Settings>;
  /** Commits `changes`, with any rows that `writeRelatedRows` writes, and then publishes them. */
  updateSettings(
    changes: Partial<Settings>,
    writeRelatedRows?: (transaction: SqlWriter) => Promise<void>,
  ): Promise<void>;
}

/** SQLite stores a boolean as 0 or 1. */
type SettingsRow = {
  [Key in keyof Settings]: Settings[Key] extends boolean ? number : Settings[Key];
};

async function readSettings(reader: SqlReader): Promise<Settings | null> {
  const row = await selectFirst<SettingsRow>(
    reader,
    `SELECT units, auto_add_photos AS autoAddPhotos, auto_pause AS autoPause,
       full_unlocked AS fullUnlocked, last_backup_at AS lastBackupAt,
       onboarding_completed AS onboardingCompleted, app_lock AS appLock, privacy_seed AS privacySeed
     FROM settings`,
  );
  if (!row) return null;
  return {
    ...row,
    autoAddPhotos: row.autoAddPhotos === 1,
    autoPause: row.autoPause === 1,
    fullUnlocked: row.fullUnlocked === 1,
    onboardingCompleted: row.onboardingCompleted === 1,
    appLock: row.appLock === 1,
  };
}

function writeSettings(transaction: SqlWriter, settings: Settings): Promise<void> {
  return transaction.run(
    `INSERT OR REPLACE INTO settings (id, units, auto_add_photos, auto_pause, full_unlocked,
       last_backup_at, onboarding_completed, app_lock, privacy_seed)
     VALUES (1, ?, ?, ?, ?, ?, ?, ?, ?)`,
    [
      settings.units,
      Number(settings.autoAddPhotos),
      Number(settings.autoPause),
      Number(settings.fullUnlocked),
      settings.lastBackupAt,
      Number(settings.onboardingCompleted),
      Number(settings.appLock),
      settings.privacySeed,
    ],
  );
}

export async function loadSettingsService(
  { database, crypto }: Journal,
  locale: DeviceLocale,
): Promise<SettingsService> {
  const storedSettings = await readSettings(database);
  const initialSettings: Settings = storedSettings ?? {
    units: locale.usesMiles ? 'mi' : 'km',
    autoAddPhotos: true,
    autoPause: false,
    fullUnlocked: false,
    lastBackupAt: null,
    onboardingCompleted: false,
    appLock: false,
    privacySeed: crypto.createUuid(),
  };
  if (!storedSettings) {
    await database.runTransaction((transaction) => writeSettings(transaction, initialSettings));
  }
  const store = createStore(() => initialSettings);

  return {
    store,
    async updateSettings(changes, writeRelatedRows) {
      await database.runTransaction(async (transaction) => {
        await writeRelatedRows?.(transaction);
        const currentSettings = (await readSettings(transaction)) ?? initialSettings;
        await writeSettings(transaction, { ...currentSettings, ...changes });
      });
      store.setState(changes);
    },
  };
}
