import type { SqlReader, SqlWriter } from '@/lib/database/sqlConnection';
import { insertRows, selectFirst } from '@/lib/database/statements';

import { listMediaPaths, type Preferences } from './backupFormat';

/** The usual size of a row as JSON, without its text. */
const ROUTE_JSON_BYTES = 700;
const POINT_JSON_BYTES = 130;
const ATTACHMENT_JSON_BYTES = 400;

/** The oldest first. */
export async function listSavedRouteIds(reader: SqlReader): Promise<string[]> {
  const rows = await reader.selectAll<{ id: string }>(
    `SELECT id FROM routes WHERE status = 'saved' ORDER BY local_started_at, id`,
  );
  return rows.map((row) => row.id);
}

export async function listAllMediaPaths(reader: SqlReader): Promise<string[]> {
  return listMediaPaths(
    await reader.selectAll(
      `SELECT file_uri AS fileUri, thumbnail_uri AS thumbnailUri FROM attachments
       WHERE file_uri IS NOT NULL`,
    ),
  );
}

export async function estimateJsonSizeBytes(reader: SqlReader): Promise<number> {
  const row = await selectFirst<{ sizeBytes: number }>(
    reader,
    `SELECT (SELECT total(? + length(thumbnail_json)) FROM routes)
       + (SELECT count(*) FROM track_points) * ?
       + (SELECT total(? + ifnull(length(text), 0)) FROM attachments) AS sizeBytes`,
    [ROUTE_JSON_BYTES, POINT_JSON_BYTES, ATTACHMENT_JSON_BYTES],
  );
  return row?.sizeBytes ?? 0;
}

export async function listRemovedAssetIds(reader: SqlReader, routeId: string): Promise<string[]> {
  const rows = await reader.selectAll<{ assetId: string }>(
    'SELECT asset_id AS assetId FROM removed_assets WHERE route_id = ? ORDER BY asset_id',
    [routeId],
  );
  return rows.map((row) => row.assetId);
}

export function insertRemovedAssetIds(
  transaction: SqlWriter,
  routeId: string,
  assetIds: readonly string[],
): Promise<void> {
  const rows = assetIds.map((assetId) => ({ route_id: routeId, asset_id: assetId }));
  return insertRows(transaction, 'removed_assets', rows);
}

export function listEntitlementRows(reader: SqlReader): Promise<object[]> {
  return reader.selectAll(
    'SELECT product_id AS productId, purchased_at AS purchasedAt, verified FROM entitlement_cache',
  );
}

export type RestoredSettings = Preferences & { lastBackupAt: number };

/** `updateSettings` runs a transaction of its own, and a restore must commit in a single one. */
export function writeRestoredSettings(
  transaction: SqlWriter,
  { units, autoAddPhotos, autoPause, lastBackupAt }: RestoredSettings,
): Promise<void> {
  return transaction.run(
    'UPDATE settings SET units = ?, auto_add_photos = ?, auto_pause = ?, last_backup_at = ?',
    [units, Number(autoAddPhotos), Number(autoPause), lastBackupAt],
  );
}

export interface BackupStatus {
  routeCount: number;
  /** The routes that were saved or edited after the last backup: all of them, without one. */
  changedRouteCount: number;
}

export async function getBackupStatus(
  reader: SqlReader,
  lastBackupAt: number | null,
): Promise<BackupStatus> {
  const row = await selectFirst<BackupStatus>(
    reader,
    `SELECT count(*) AS routeCount,
       count(*) FILTER (WHERE ifnull(updated_at > ?, TRUE)) AS changedRouteCount
     FROM routes WHERE status = 'saved'`,
    [lastBackupAt],
  );
  return row ?? { routeCount: 0, changedRouteCount: 0 };
}
