import type { MoodEmoji } from '@/lib/attachments/moods';
import type { SqlReader, SqlValue } from '@/lib/database/sqlConnection';
import { convertToLocalTimeMs, getMonthStartMs } from '@/lib/format/localTime';

import type { Route } from './route';
import { ROUTE_COLUMNS, SUMMARY_EMOJI_SUBQUERY } from './routeQueries';

export const ROUTE_PAGE_SIZE = 30;

export interface RouteSummary extends Route {
  summaryEmoji: MoodEmoji | null;
}

export interface PageRequest {
  /** The last route of the previous page. */
  after?: Route;
  limit: number;
}

/** A condition on the `routes` table. */
export interface RouteCondition {
  sql: string;
  parameters: SqlValue[];
}

export interface MonthTotals {
  routeCount: number;
  distanceM: number;
}

export interface RouteListEntry extends RouteSummary {
  /** The local time at which the route's month starts. */
  monthStartMs: number;
  /** Of the whole month, including routes on other pages. */
  monthTotals: MonthTotals;
}

function getLocalStartedAt(route: Route): number {
  return convertToLocalTimeMs(route.startedAt, route.utcOffsetMinutes);
}

/** Returns saved routes, newest first by the date that each shows. Reads no track point. */
export function listRouteSummaries(
  reader: SqlReader,
  { after, limit }: PageRequest,
  conditions: readonly RouteCondition[] = [],
): Promise<RouteSummary[]> {
  const allConditions = [{ sql: `status = 'saved'`, parameters: [] }, ...conditions];
  if (after) {
    allConditions.push({
      sql: '(local_started_at, id) < (?, ?)',
      parameters: [getLocalStartedAt(after), after.id],
    });
  }
  return reader.selectAll(
    `SELECT ${ROUTE_COLUMNS}, ${SUMMARY_EMOJI_SUBQUERY} AS summaryEmoji FROM routes
     WHERE ${allConditions.map(({ sql }) => sql).join(' AND ')}
     ORDER BY local_started_at DESC, id DESC LIMIT ?`,
    [...allConditions.flatMap(({ parameters }) => parameters), limit],
  );
}

async function computeMonthTotals(reader: SqlReader, monthStartMs: number): Promise<MonthTotals> {
  const [totals] = await reader.selectAll<MonthTotals>(
    `SELECT count(*) AS routeCount, total(distance_m) AS distanceM FROM routes
     WHERE status = 'saved' AND local_started_at >= ? AND local_started_at < ?`,
    [monthStartMs, getMonthStartMs(monthStartMs, 1)],
  );
  return totals!;
}

/** One page of the Routes screen. */
export async function listRoutesByMonth(
  reader: SqlReader,
  request: PageRequest,
): Promise<RouteListEntry[]> {
  const entries: RouteListEntry[] = [];
  for (const route of await listRouteSummaries(reader, request)) {
    const monthStartMs = getMonthStartMs(getLocalStartedAt(route));
    const previous = entries.at(-1);
    const monthTotals =
      previous?.monthStartMs === monthStartMs
        ? previous.monthTotals
        : await computeMonthTotals(reader, monthStartMs);
    entries.push({ ...route, monthStartMs, monthTotals });
  }
  return entries;
}
