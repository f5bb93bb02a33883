import type { SqlReader, SqlWriter } from '@/lib/database/sqlConnection';
import { insertRows, selectFirst } from '@/lib/database/statements';
import { foldCaseAndAccents } from '@/lib/routes/searchText';

import type { Attachment } from './attachment';

export const ATTACHMENT_COLUMNS = `id, route_id AS routeId, kind, t, lat, lon,
  distance_m AS distanceM, speed_mps AS speedMps, file_uri AS fileUri,
  thumbnail_uri AS thumbnailUri, duration_s AS durationS, text, emoji, origin,
  asset_id AS assetId`;

export function listAttachments(reader: SqlReader, routeId: string): Promise<Attachment[]> {
  return reader.selectAll(
    `SELECT ${ATTACHMENT_COLUMNS} FROM attachments WHERE route_id = ? ORDER BY t, rowid`,
    [routeId],
  );
}

export function getAttachment(reader: SqlReader, id: string): Promise<Attachment | null> {
  return selectFirst(reader, `SELECT ${ATTACHMENT_COLUMNS} FROM attachments WHERE id = ?`, [id]);
}

export function insertAttachments(
  transaction: SqlWriter,
  attachments: readonly Attachment[],
): Promise<void> {
  const rows = attachments.map((attachment) => ({
    id: attachment.id,
    route_id: attachment.routeId,
    kind: attachment.kind,
    t: attachment.t,
    lat: attachment.lat,
    lon: attachment.lon,
    distance_m: attachment.distanceM,
    speed_mps: attachment.speedMps,
    file_uri: attachment.fileUri,
    thumbnail_uri: attachment.thumbnailUri,
    duration_s: attachment.durationS,
    text: attachment.text,
    search_text: attachment.text && foldCaseAndAccents(attachment.text),
    emoji: attachment.emoji,
    origin: attachment.origin,
    asset_id: attachment.assetId,
  }));
  return insertRows(transaction, 'attachments', rows);
}
