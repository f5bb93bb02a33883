import type { SqlReader, SqlValue, SqlWriter } from '@/lib/database/sqlConnection';
import { insertRows, selectFirst } from '@/lib/database/statements';
import { AppError } from '@/lib/errors/appError';

import type { Route } from './route';
import { foldCaseAndAccents } from './searchText';

export const ROUTE_COLUMNS = `id, title, description, started_at AS startedAt, ended_at AS endedAt,
  utc_offset_minutes AS utcOffsetMinutes, status, distance_m AS distanceM, moving_s AS movingS,
  paused_s AS pausedS, max_speed_mps AS maxSpeedMps, avg_speed_mps AS avgSpeedMps,
  bbox_json AS bboxJson, thumbnail_json AS thumbnailJson, created_at AS createdAt,
  updated_at AS updatedAt`;

/** In a query over `routes`: the most frequent mood, the latest on a tie, or NULL. */
export const SUMMARY_EMOJI_SUBQUERY = `(
  SELECT emoji FROM attachments WHERE route_id = routes.id AND kind = 'mood'
  GROUP BY emoji ORDER BY count(*) DESC, max(t) DESC LIMIT 1
)`;

/** `id` is left out: assigning it makes SQLite check the foreign key of every track point. */
function convertToColumns(route: Route): Record<string, SqlValue> {
  return {
    title: route.title,
    description: route.description,
    started_at: route.startedAt,
    ended_at: route.endedAt,
    utc_offset_minutes: route.utcOffsetMinutes,
    status: route.status,
    distance_m: route.distanceM,
    moving_s: route.movingS,
    paused_s: route.pausedS,
    max_speed_mps: route.maxSpeedMps,
    avg_speed_mps: route.avgSpeedMps,
    bbox_json: route.bboxJson,
    thumbnail_json: route.thumbnailJson,
    created_at: route.createdAt,
    updated_at: route.updatedAt,
    search_text: foldCaseAndAccents(`${route.title}\n${route.description ?? ''}`),
  };
}

export function getRoute(reader: SqlReader, routeId: string): Promise<Route | null> {
  return selectFirst(reader, `SELECT ${ROUTE_COLUMNS} FROM routes WHERE id = ?`, [routeId]);
}

export async function requireRoute(reader: SqlReader, routeId: string): Promise<Route> {
  const route = await getRoute(reader, routeId);
  if (!route) throw new AppError('routeNotFound', `No route has id ${routeId}`);
  return route;
}

/** Returns the route that is being recorded or awaits Save Route. At most one exists. */
export function getUnfinishedRoute(reader: SqlReader): Promise<Route | null> {
  return selectFirst(
    reader,
    `SELECT ${ROUTE_COLUMNS} FROM routes WHERE status IN ('recording', 'paused')`,
  );
}

export async function countSavedRoutes(reader: SqlReader): Promise<number> {
  const row = await selectFirst<{ routeCount: number }>(
    reader,
    `SELECT count(*) AS routeCount FROM routes WHERE status = 'saved'`,
  );
  return row?.routeCount ?? 0;
}

export function insertRoute(transaction: SqlWriter, route: Route): Promise<void> {
  return insertRows(transaction, 'routes', [{ id: route.id, ...convertToColumns(route) }]);
}

/** Rejects with `routeNotFound` when no route has `routeId`. */
export async function updateRoute(
  transaction: SqlWriter,
  routeId: string,
  changes: Partial<Route>,
): Promise<void> {
  const columns = convertToColumns({ ...(await requireRoute(transaction, routeId)), ...changes });
  const assignments = Object.keys(columns).map((columnName) => `${columnName} = ?`);
  await transaction.run(`UPDATE routes SET ${assignments.join(', ')} WHERE id = ?`, [
    ...Object.values(columns),
    routeId,
  ]);
}

/** Marks the route as changed, so that Settings counts it as newer than the last backup. */
export function setRouteUpdatedAt(
  transaction: SqlWriter,
  routeId: string,
  updatedAt: number,
): Promise<void> {
  return transaction.run('UPDATE routes SET updated_at = ? WHERE id = ?', [updatedAt, routeId]);
}
