import type { Journal } from '@/lib/journal/journal';
import { checkNotRecording } from '@/lib/journal/preconditions';

import {
  listMediaPaths,
  MEDIA_DIRECTORY,
  routePartSchema,
  ROUTES_DIRECTORY,
  SETTINGS_PATH,
  settingsFileSchema,
  sumSizeBytes,
  type ListedFile,
  type Manifest,
  type Preferences,
  type RoutePart,
} from './backupFormat';
import { listSavedRouteIds } from './backupQueries';
import { createDamageError, runWithBackupReader, type BackupReader } from './backupReader';
import { createProgressCounter, type OperationOptions } from './progress';

/** Where one route's rows and media are in the archive. */
export interface ArchivedRoute {
  id: string;
  partFiles: ListedFile[];
  mediaFiles: ListedFile[];
  attachmentCount: number;
}

export interface InspectedBackup {
  archiveUri: string;
  createdAt: number;
  routes: ArchivedRoute[];
  preferences: Preferences;
  /** The attachments whose file was already lost when the backup was made. */
  missingMediaCount: number;
  /** The saved routes on this phone. */
  localRouteCount: number;
  /** The routes that are both on this phone and in the backup. */
  commonRouteCount: number;
}

/**
 * Verifies the structure of a backup and every row in it, and changes nothing. The content of its
 * media is verified later, as `restoreBackup` extracts it.
 */
export async function inspectBackup(
  journal: Journal,
  archiveUri: string,
  { signal, onProgress }: OperationOptions = {},
): Promise<InspectedBackup> {
  await checkNotRecording(journal.database);
  return runWithBackupReader(journal, archiveUri, signal, async (reader) => {
    const manifest = await reader.readManifest();
    manifest.fileList.forEach(reader.checkFileExists);
    const settingsFile = manifest.fileList.find((file) => file.path === SETTINGS_PATH);
    if (!settingsFile) throw createDamageError(`fileList lacks ${SETTINGS_PATH}`);
    const { settings } = await reader.readJson(settingsFile, settingsFileSchema);
    const routes = await indexRoutes(reader, manifest, onProgress);

    const localRouteIds = new Set(await listSavedRouteIds(journal.database));
    return {
      archiveUri,
      createdAt: manifest.createdAt,
      routes,
      preferences: settings,
      missingMediaCount: manifest.missingFileList.length,
      localRouteCount: localRouteIds.size,
      commonRouteCount: routes.filter((route) => localRouteIds.has(route.id)).length,
    };
  });
}

async function indexRoutes(
  reader: BackupReader,
  { fileList, missingFileList, routeCount }: Manifest,
  onProgress: OperationOptions['onProgress'],
): Promise<ArchivedRoute[]> {
  const checkUnique = createUniquenessCheck();
  for (const path of [...fileList.map((file) => file.path), ...missingFileList]) {
    // Some file systems ignore case, and would extract two such files into one.
    checkUnique('path', path.toLowerCase());
  }
  const partFiles = fileList.filter((file) => file.path.startsWith(ROUTES_DIRECTORY));
  // Each file belongs to exactly one attachment, since deleting an attachment deletes its files.
  const unclaimedMedia = new Map<string, ListedFile | null>();
  for (const path of missingFileList) unclaimedMedia.set(path, null);
  for (const file of fileList) {
    if (file.path.startsWith(MEDIA_DIRECTORY)) unclaimedMedia.set(file.path, file);
  }

  const progress = createProgressCounter(
    { mediaBytes: 0, jsonBytes: sumSizeBytes(partFiles) },
    onProgress,
  );
  const routes: ArchivedRoute[] = [];
  for (const partFile of partFiles) {
    const part = await reader.readJson(partFile, routePartSchema);
    checkKeys(part, checkUnique);
    if (part.route) {
      routes.push({ id: part.route.id, partFiles: [], mediaFiles: [], attachmentCount: 0 });
    }
    const route = routes.at(-1);
    if (route?.id !== part.routeId) {
      throw createDamageError(`${partFile.path} does not follow the row of route ${part.routeId}`);
    }
    route.partFiles.push(partFile);
    route.attachmentCount += part.attachments.length;
    for (const path of listMediaPaths(part.attachments)) {
      const mediaFile = unclaimedMedia.get(path);
      if (!unclaimedMedia.delete(path)) {
        throw createDamageError(`${path} is unlisted, or used twice`);
      }
      if (mediaFile) route.mediaFiles.push(mediaFile);
    }
    progress.addJsonBytes(partFile.sizeBytes);
  }

  if (unclaimedMedia.size > 0) {
    throw createDamageError(`${unclaimedMedia.size} listed media files belong to no attachment`);
  }
  if (routes.length !== routeCount) {
    throw createDamageError(`Wrong routeCount: expected ${routeCount}, received ${routes.length}`);
  }
  return routes;
}

type UniquenessCheck = (keyName: string, ...keyValues: string[]) => void;

function createUniquenessCheck(): UniquenessCheck {
  const keys = new Set<string>();
  return (...keyParts) => {
    const key = JSON.stringify(keyParts);
    if (keys.has(key)) throw createDamageError(`Duplicate key ${key}`);
    keys.add(key);
  };
}

/** Checks what the database's key constraints would, so that the refusal names the right cause. */
function checkKeys(part: RoutePart, checkUnique: UniquenessCheck): void {
  if (part.route) checkUnique('route', part.route.id);
  for (const { id, routeId, assetId } of part.attachments) {
    if (routeId !== part.routeId) {
      throw createDamageError(`Attachment ${id} has routeId ${routeId}, not ${part.routeId}`);
    }
    checkUnique('attachment', id);
    if (assetId !== null) checkUnique('asset', routeId, assetId);
  }
  for (const assetId of part.removedAssetIds) checkUnique('removedAsset', part.routeId, assetId);
}
