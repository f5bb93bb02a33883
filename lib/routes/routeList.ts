import type { MoodEmoji } from '@/lib/attachments/moods';
import type { SqlReader, SqlValue } from '@/lib/database/sqlConnection';
import { selectFirst } from '@/lib/database/statements';
import { convertToLocalTimeMs, getMonthStartMs } from '@/lib/format/localTime';

import type { Route } from './route';
import { ROUTE_COLUMNS, SUMMARY_EMOJI_SUBQUERY } from './routeQueries';

export const ROUTE_PAGE_SIZE = 30;

const OLDER_SAVED_ROUTES = `status = 'saved' AND (local_started_at, id) < (?, ?)`;
const NEWEST_FIRST = 'ORDER BY local_started_at DESC, id DESC';

export interface RouteSummary extends Route {
  summaryEmoji: MoodEmoji | null;
}

export type RouteCursor = Pick<Route, 'id' | 'startedAt' | 'utcOffsetMinutes'>;

export interface PageRequest {
  /** The last route of the previous page. */
  after?: RouteCursor;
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

function getLocalStartedAt(route: RouteCursor): number {
  return convertToLocalTimeMs(route.startedAt, route.utcOffsetMinutes);
}

/** With no route, a key that is newer than every route. */
function getSortKey(route: RouteCursor | undefined): SqlValue[] {
  return route ? [getLocalStartedAt(route), route.id] : [Number.MAX_SAFE_INTEGER, ''];
}

/** Returns saved routes, newest first by the date that each shows. Reads no track point. */
export function listRouteSummaries(
  reader: SqlReader,
  { after, limit }: PageRequest,
  conditions: readonly RouteCondition[] = [],
): Promise<RouteSummary[]> {
  return reader.selectAll(
    `SELECT ${ROUTE_COLUMNS}, ${SUMMARY_EMOJI_SUBQUERY} AS summaryEmoji FROM routes
     WHERE ${[OLDER_SAVED_ROUTES, ...conditions.map(({ sql }) => sql)].join(' AND ')}
     ${NEWEST_FIRST} LIMIT ?`,
    [...getSortKey(after), ...conditions.flatMap(({ parameters }) => parameters), limit],
  );
}

/** Returns the route that ends a page, without reading the page, or null if the page is not full. */
export function findPageEnd(
  reader: SqlReader,
  { after, limit }: PageRequest,
): Promise<RouteCursor | null> {
  return selectFirst(
    reader,
    `SELECT id, started_at AS startedAt, utc_offset_minutes AS utcOffsetMinutes FROM routes
     WHERE ${OLDER_SAVED_ROUTES} ${NEWEST_FIRST} LIMIT 1 OFFSET ?`,
    [...getSortKey(after), limit - 1],
  );
}

/** Holds for `route` and the routes that the list shows before it. */
export function buildUpToCondition(route: RouteCursor): RouteCondition {
  return { sql: '(local_started_at, id) >= (?, ?)', parameters: getSortKey(route) };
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
