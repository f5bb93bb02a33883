import { strToU8 } from 'fflate';

import { MAX_ENTRY_COUNT } from '@/lib/archive/centralDirectory';
import type { WrittenEntry, ZipWriter } from '@/lib/archive/zipWriter';
import type { Attachment } from '@/lib/attachments/attachment';
import { SCHEMA_VERSION } from '@/lib/database/migrations';
import { AppError } from '@/lib/errors/appError';
import { resolveMediaUri, type Journal } from '@/lib/journal/journal';
import { loadRouteContent } from '@/lib/routes/routeContent';
import { getRoute } from '@/lib/routes/routeQueries';
import type { Settings } from '@/lib/settings/settings';

import {
  FORMAT_VERSION,
  MANIFEST_PATH,
  MAX_JSON_SIZE_BYTES,
  MAX_ROWS_PER_PART,
  MEDIA_DIRECTORY,
  ROUTES_DIRECTORY,
  routePartSchema,
  SETTINGS_PATH,
  type Manifest,
} from './backupFormat';
import { listEntitlementRows, listRemovedAssetIds } from './backupQueries';
import type { ProgressCounter } from './progress';

export interface BackupWriter {
  /** Skips a route that was deleted after the backup began. */
  addRoute(routeId: string): Promise<void>;
  addSettings(settings: Settings): Promise<void>;
  /** Call last: the manifest lists what was added before it. */
  addManifest(createdAt: number): Promise<Manifest>;
}

function formatSequenceNumber(value: number, digitCount: number): string {
  return String(value).padStart(digitCount, '0');
}

/** Returns the extension with its dot, or nothing when it is not safe in a file name. */
function getSafeExtension(path: string): string {
  return /\.[a-z0-9]{1,8}$/.exec(path.toLowerCase())?.[0] ?? '';
}

/** Rejects whatever a restore would refuse, so that no unusable backup is reported as made. */
export function createBackupWriter(
  journal: Journal,
  zipWriter: ZipWriter,
  progress: ProgressCounter,
): BackupWriter {
  const fileList: WrittenEntry[] = [];
  const missingFileList: string[] = [];
  let routeCount = 0;
  let mediaCount = 0;

  function addJson(path: string, value: object): Promise<WrittenEntry> {
    const bytes = strToU8(JSON.stringify(value));
    const entryCount = fileList.length + missingFileList.length + 1;
    if (bytes.length > MAX_JSON_SIZE_BYTES || entryCount > MAX_ENTRY_COUNT) {
      throw new AppError(
        'backupTooLarge',
        `${path} exceeds a limit: sizeBytes ${bytes.length}, entryCount ${entryCount}`,
      );
    }
    return zipWriter.addBytes(path, bytes);
  }

  async function hasMediaFile(localPath: string): Promise<boolean> {
    const uri = resolveMediaUri(journal, localPath);
    return (await journal.fileStorage.getFileSizeBytes(uri)) !== null;
  }

  /** Renumbers each file, so that names stay short and unique however often it was restored. */
  async function addMedia(localPath: string): Promise<string> {
    const path = `${MEDIA_DIRECTORY}${formatSequenceNumber(++mediaCount, 6)}${getSafeExtension(localPath)}`;
    if (await hasMediaFile(localPath)) {
      fileList.push(await zipWriter.addFile(path, resolveMediaUri(journal, localPath)));
    } else {
      missingFileList.push(path);
    }
    return path;
  }

  /** Returns `attachment` with its paths inside the archive. */
  async function addAttachmentMedia(attachment: Attachment): Promise<Attachment> {
    const { fileUri, thumbnailUri } = attachment;
    if (fileUri === null) return attachment;
    const hasThumbnail = thumbnailUri !== null && (await hasMediaFile(thumbnailUri));
    return {
      ...attachment,
      fileUri: await addMedia(fileUri),
      thumbnailUri: hasThumbnail ? await addMedia(thumbnailUri) : null,
    };
  }

  return {
    async addRoute(routeId) {
      if (!(await getRoute(journal.database, routeId))) return;
      const { route, points, pauses, ...content } = await loadRouteContent(
        journal.database,
        routeId,
      );
      const removedAssetIds = await listRemovedAssetIds(journal.database, routeId);
      const attachments: Attachment[] = [];
      for (const attachment of content.attachments) {
        attachments.push(await addAttachmentMedia(attachment));
      }

      const pathPrefix = `${ROUTES_DIRECTORY}${formatSequenceNumber(++routeCount, 5)}`;
      const tables = [points, pauses, attachments, removedAssetIds];
      const partCount = Math.ceil(
        Math.max(1, ...tables.map((rows) => rows.length)) / MAX_ROWS_PER_PART,
      );
      for (let partIndex = 0; partIndex < partCount; partIndex++) {
        const sliceRows = <Row>(rows: Row[]): Row[] =>
          rows.slice(partIndex * MAX_ROWS_PER_PART, (partIndex + 1) * MAX_ROWS_PER_PART);
        const part = routePartSchema.parse({
          routeId,
          route: partIndex === 0 ? route : null,
          points: sliceRows(points),
          pauses: sliceRows(pauses),
          attachments: sliceRows(attachments),
          removedAssetIds: sliceRows(removedAssetIds),
        });
        const file = await addJson(
          `${pathPrefix}-${formatSequenceNumber(partIndex + 1, 3)}.json`,
          part,
        );
        fileList.push(file);
        progress.addJsonBytes(file.sizeBytes);
      }
    },

    async addSettings({ units, autoAddPhotos, autoPause, fullUnlocked, lastBackupAt }) {
      const file = await addJson(SETTINGS_PATH, {
        settings: { units, autoAddPhotos, autoPause, fullUnlocked, lastBackupAt },
        entitlementCache: await listEntitlementRows(journal.database),
      });
      fileList.push(file);
    },

    async addManifest(createdAt) {
      const manifest: Manifest = {
        formatVersion: FORMAT_VERSION,
        createdAt,
        appSchemaVersion: SCHEMA_VERSION,
        routeCount,
        fileList,
        missingFileList,
      };
      await addJson(MANIFEST_PATH, manifest);
      return manifest;
    },
  };
}
