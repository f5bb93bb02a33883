import { startCaptureRecovery } from '@/lib/attachments/captures';
import { addLibraryPhotos } from '@/lib/attachments/libraryPhotos';
import { createBilling, type Billing } from '@/lib/billing/billing';
import { openDatabase } from '@/lib/database/database';
import { createJournal, type Journal } from '@/lib/journal/journal';
import { deleteUnreferencedFiles, listUnreferencedPaths } from '@/lib/journal/mediaFiles';
import { createAppLock, type AppLock } from '@/lib/lock/appLock';
import { createRecorder, type Recorder } from '@/lib/recording/recorder';
import { loadSettingsService, type SettingsService } from '@/lib/settings/settings';
import { connectWatch } from '@/lib/watch/watchConnection';

import type { DeviceServices } from './deviceServices';

export interface AppServices extends DeviceServices {
  journal: Journal;
  settings: SettingsService;
  recorder: Recorder;
  billing: Billing;
  appLock: AppLock;
}

/** Deletes what an earlier run left: exports, and the files of an interrupted operation. */
async function deleteLeftoverFiles(journal: Journal): Promise<void> {
  await deleteUnreferencedFiles(journal, await listUnreferencedPaths(journal));
  try {
    await journal.fileStorage.deletePath(journal.fileStorage.temporaryDirectoryUri);
  } catch (error) {
    journal.logError('Could not empty temporaryDirectoryUri', error);
  }
}

async function createAppServices(device: DeviceServices): Promise<AppServices> {
  const { fileStorage, clock, crypto, logError } = device;
  const database = await openDatabase(await device.openSqlConnection());
  const journal = createJournal({ database, fileStorage, clock, crypto, logError });
  const settings = await loadSettingsService(journal, device.locale);
  await deleteLeftoverFiles(journal);

  const dependencies = { ...device, journal, settings };
  const recorder = await createRecorder({
    ...dependencies,
    addLibraryPhotos: (routeId) => addLibraryPhotos(dependencies, routeId),
  });
  connectWatch({ ...dependencies, recorder });
  void startCaptureRecovery(dependencies);
  return {
    ...dependencies,
    recorder,
    billing: createBilling(dependencies),
    appLock: createAppLock(dependencies),
  };
}

/**
 * Returns a function through which the screens and the location task get the same services. After
 * a failure, such as a database that did not open, its next call tries again.
 */
export function createServicesLoader(device: DeviceServices): () => Promise<AppServices> {
  let servicesPromise: Promise<AppServices> | null = null;
  return () => {
    servicesPromise ??= createAppServices(device).catch((error: unknown) => {
      servicesPromise = null;
      throw error;
    });
    return servicesPromise;
  };
}
