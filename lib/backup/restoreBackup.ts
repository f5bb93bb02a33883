/**
 * A restore extracts media into a new directory that no row refers to, and then commits every row
 * in one transaction. Until that commit the old journal is whole; after it, the new one is.
 */
import { insertAttachments } from '@/lib/attachments/attachmentQueries';
import type { SqlWriter } from '@/lib/database/sqlConnection';
import { resolveMediaUri } from '@/lib/journal/journal';
import { commitWithNewFiles, deleteUnreferencedFiles } from '@/lib/journal/mediaFiles';
import { checkFreeSpace, checkNotRecording } from '@/lib/journal/preconditions';
import { deleteSavedRouteRows } from '@/lib/routes/routeDeletion';
import { insertRoute } from '@/lib/routes/routeQueries';
import { insertPauseIntervals, insertTrackPoints } from '@/lib/track/trackQueries';

import {
  MEDIA_DIRECTORY,
  routePartSchema,
  sumSizeBytes,
  type ListedFile,
  type RoutePart,
} from './backupFormat';
import { insertRemovedAssetIds, listSavedRouteIds, writeRestoredSettings } from './backupQueries';
import { runWithBackupReader } from './backupReader';
import type { BackupServices } from './createBackup';
import type { InspectedBackup } from './inspectBackup';
import { createProgressCounter, type OperationOptions } from './progress';

/** `replace` also applies the backup's preferences. `merge` skips route ids that already exist. */
export type RestoreMode = 'replace' | 'merge';

export interface RestoreResult {
  addedRouteCount: number;
  skippedRouteCount: number;
  addedAttachmentCount: number;
}

/** Rows occupy the write-ahead log and the database at once, each about as large as their JSON. */
const ROW_COPY_COUNT = 2;

export async function restoreBackup(
  { journal, settings }: BackupServices,
  backup: InspectedBackup,
  mode: RestoreMode,
  { signal, onProgress }: OperationOptions = {},
): Promise<RestoreResult> {
  await checkNotRecording(journal.database);
  const keptRouteIds = new Set(mode === 'merge' ? await listSavedRouteIds(journal.database) : []);
  const addedRoutes = backup.routes.filter((route) => !keptRouteIds.has(route.id));
  const skippedRoutes = backup.routes.filter((route) => keptRouteIds.has(route.id));
  const partFiles = addedRoutes.flatMap((route) => route.partFiles);
  const addedMedia = addedRoutes.flatMap((route) => route.mediaFiles);
  const skippedMedia = skippedRoutes.flatMap((route) => route.mediaFiles);

  const jsonBytes = sumSizeBytes(partFiles);
  await checkFreeSpace(
    journal.fileStorage,
    sumSizeBytes(addedMedia) + getMaxSizeBytes(skippedMedia) + jsonBytes * ROW_COPY_COUNT,
  );
  const mediaBytes = sumSizeBytes(addedMedia) + sumSizeBytes(skippedMedia);
  const progress = createProgressCounter({ mediaBytes, jsonBytes }, onProgress);
  const mediaDirectory = MEDIA_DIRECTORY + journal.crypto.createUuid();
  const restoredSettings = { ...backup.preferences, lastBackupAt: backup.createdAt };

  const replacedPaths = await runWithBackupReader(journal, backup.archiveUri, signal, (reader) => {
    async function extractMedia(): Promise<void> {
      // Skipped media is verified too: the user may rely on this backup after a merge has passed.
      for (const file of skippedMedia) await reader.verifyFile(file, progress.addMediaBytes);
      await reader.extractFiles(
        addedMedia,
        (file) => resolveMediaUri(journal, getLocalPath(mediaDirectory, file.path)),
        progress.addMediaBytes,
      );
    }

    async function writeRows(transaction: SqlWriter): Promise<string[]> {
      // A recording may have started while the media was extracted.
      await checkNotRecording(transaction);
      const paths = mode === 'replace' ? await deleteSavedRouteRows(transaction) : [];
      for (const file of partFiles) {
        const part = await reader.readJson(file, routePartSchema);
        await insertRoutePart(transaction, part, mediaDirectory);
        progress.addJsonBytes(file.sizeBytes);
      }
      if (mode === 'replace') await writeRestoredSettings(transaction, restoredSettings);
      return paths;
    }

    return commitWithNewFiles(journal, [mediaDirectory], extractMedia, writeRows);
  });

  if (mode === 'replace') settings.store.setState(restoredSettings);
  await deleteUnreferencedFiles(journal, replacedPaths);
  return {
    addedRouteCount: addedRoutes.length,
    skippedRouteCount: skippedRoutes.length,
    addedAttachmentCount: addedRoutes.reduce((sum, route) => sum + route.attachmentCount, 0),
  };
}

function getMaxSizeBytes(files: readonly ListedFile[]): number {
  return files.reduce((maximum, file) => Math.max(maximum, file.sizeBytes), 0);
}

function getLocalPath(mediaDirectory: string, archivePath: string): string {
  return `${mediaDirectory}/${archivePath.slice(MEDIA_DIRECTORY.length)}`;
}

async function insertRoutePart(
  transaction: SqlWriter,
  { routeId, route, points, pauses, attachments, removedAssetIds }: RoutePart,
  mediaDirectory: string,
): Promise<void> {
  const localAttachments = attachments.map((attachment) =>
    attachment.fileUri === null
      ? attachment
      : {
          ...attachment,
          fileUri: getLocalPath(mediaDirectory, attachment.fileUri),
          thumbnailUri:
            attachment.thumbnailUri && getLocalPath(mediaDirectory, attachment.thumbnailUri),
        },
  );
  if (route) await insertRoute(transaction, route);
  await insertTrackPoints(transaction, routeId, points);
  await insertPauseIntervals(transaction, routeId, pauses);
  await insertAttachments(transaction, localAttachments);
  await insertRemovedAssetIds(transaction, routeId, removedAssetIds);
}
