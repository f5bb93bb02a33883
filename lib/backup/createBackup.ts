import { writeZipArchive } from '@/lib/archive/zipWriter';
import { joinUri } from '@/lib/device/fileStorage';
import { createTimeSlicer } from '@/lib/device/timeSlicer';
import { getCurrentLocalTimeMs } from '@/lib/format/localTime';
import { resolveMediaUri, type Journal } from '@/lib/journal/journal';
import { checkFreeSpace, checkNotRecording } from '@/lib/journal/preconditions';
import type { SettingsService } from '@/lib/settings/settings';

import { estimateJsonSizeBytes, listAllMediaPaths, listSavedRouteIds } from './backupQueries';
import { createBackupWriter } from './backupWriter';
import { createProgressCounter, type OperationOptions } from './progress';

export interface BackupServices {
  journal: Journal;
  settings: SettingsService;
}

export interface CreatedBackup {
  uri: string;
  /** When the journal was read. It becomes `lastBackupAt` once the user has saved the file. */
  createdAt: number;
  routeCount: number;
  sizeBytes: number;
  /** The attachments that are in the backup without their file, because the phone has lost it. */
  missingMediaCount: number;
}

async function measureMediaBytes(
  journal: Journal,
  signal: AbortSignal | undefined,
): Promise<number> {
  const slicer = createTimeSlicer(signal);
  let mediaBytes = 0;
  for (const path of await listAllMediaPaths(journal.database)) {
    const sizeBytes = await journal.fileStorage.getFileSizeBytes(resolveMediaUri(journal, path));
    mediaBytes += sizeBytes ?? 0;
    await slicer.yieldWhenDue();
  }
  return mediaBytes;
}

/** Writes every saved route to a zip at `archiveUri`. Changes nothing in the journal. */
export async function createBackupArchive(
  { journal, settings }: BackupServices,
  archiveUri: string,
  { signal, onProgress }: OperationOptions = {},
): Promise<CreatedBackup> {
  const { database, fileStorage, clock } = journal;
  await checkNotRecording(database);
  const createdAt = clock.getTimeMs();
  const routeIds = await listSavedRouteIds(database);
  const jsonBytes = await estimateJsonSizeBytes(database);
  const mediaBytes = await measureMediaBytes(journal, signal);
  await checkFreeSpace(fileStorage, mediaBytes + jsonBytes);

  const progress = createProgressCounter({ mediaBytes, jsonBytes }, onProgress);
  const manifest = await writeZipArchive(
    fileStorage,
    archiveUri,
    { modifiedAt: createdAt, signal, onChunkWritten: progress.addMediaBytes },
    async (zipWriter) => {
      const writer = createBackupWriter(journal, zipWriter, progress);
      for (const routeId of routeIds) await writer.addRoute(routeId);
      await writer.addSettings(settings.store.getState());
      return writer.addManifest(createdAt);
    },
  );

  const sizeBytes = await fileStorage.getFileSizeBytes(archiveUri);
  if (sizeBytes === null) throw new Error(`No file exists at archiveUri ${archiveUri}`);
  return {
    uri: archiveUri,
    createdAt,
    routeCount: manifest.routeCount,
    sizeBytes,
    missingMediaCount: manifest.missingFileList.length,
  };
}

/**
 * Creates a backup named after the local time, in the temporary directory. It replaces
 * the previous one there, which may be gigabytes.
 */
export async function createTemporaryBackup(
  services: BackupServices,
  options: OperationOptions,
): Promise<CreatedBackup> {
  const { fileStorage, clock } = services.journal;
  const directoryUri = joinUri(fileStorage.temporaryDirectoryUri, 'backup');
  await fileStorage.deletePath(directoryUri);
  const localTime = new Date(getCurrentLocalTimeMs(clock)).toISOString().slice(0, 19);
  const fileName = `Ambleline-backup-${localTime.replace('T', '-').replaceAll(':', '')}.zip`;
  return createBackupArchive(services, joinUri(directoryUri, fileName), options);
}
