import { group } from 'd3-array';

import type { AttachmentStamp } from '@/lib/attachments/attachment';
import type { MoodEmoji } from '@/lib/attachments/moods';
import type { SqlReader } from '@/lib/database/sqlConnection';
import { selectFirst } from '@/lib/database/statements';
import { yieldToEventLoop } from '@/lib/device/eventLoop';
import type { Route } from '@/lib/routes/route';

import type { DateRange } from './periods';

/** Small enough that converting one page's rows does not delay a frame noticeably. */
const ROUTES_PER_PAGE = 100;

export interface LoggedMood extends AttachmentStamp {
  id: string;
  routeId: string;
  emoji: MoodEmoji;
}

type WalkField = 'id' | 'title' | 'utcOffsetMinutes' | 'distanceM' | 'movingS' | 'pausedS';

/** A saved route's summary columns with its moods, in time order. */
export interface Walk extends Pick<Route, WalkField> {
  localStartedAt: number;
  moods: LoggedMood[];
}

export interface JournalExtent {
  firstLocalStartedAt: number;
  lastLocalStartedAt: number;
}

/** Returns null when no route is saved. */
export function getJournalExtent(reader: SqlReader): Promise<JournalExtent | null> {
  return selectFirst(
    reader,
    `SELECT min(local_started_at) AS firstLocalStartedAt, max(local_started_at) AS lastLocalStartedAt
     FROM routes WHERE status = 'saved' HAVING count(*) > 0`,
  );
}

/** Runs `sql`, whose one parameter is a JSON array of route ids, for each page of `walks`. */
export async function selectForWalks<Row>(
  reader: SqlReader,
  walks: readonly Pick<Walk, 'id'>[],
  sql: string,
  acceptRows: (rows: Row[]) => void,
): Promise<void> {
  for (let startIndex = 0; startIndex < walks.length; startIndex += ROUTES_PER_PAGE) {
    if (startIndex > 0) await yieldToEventLoop();
    const routeIds = walks.slice(startIndex, startIndex + ROUTES_PER_PAGE).map((walk) => walk.id);
    acceptRows(await reader.selectAll<Row>(sql, [JSON.stringify(routeIds)]));
  }
}

/** Returns the saved walks that started in `range`, oldest first. It reads no track point. */
export async function listWalks(reader: SqlReader, range: DateRange): Promise<Walk[]> {
  const walks: Walk[] = [];
  for (;;) {
    const lastWalk = walks.at(-1);
    const rows = await reader.selectAll<Omit<Walk, 'moods'>>(
      `SELECT id, title, local_started_at AS localStartedAt, utc_offset_minutes AS utcOffsetMinutes,
         distance_m AS distanceM, moving_s AS movingS, paused_s AS pausedS
       FROM routes
       WHERE status = 'saved' AND (local_started_at, id) > (?, ?) AND local_started_at < ?
       ORDER BY local_started_at, id LIMIT ${ROUTES_PER_PAGE}`,
      [lastWalk?.localStartedAt ?? range.startMs, lastWalk?.id ?? '', range.endMs],
    );
    await selectForWalks<LoggedMood>(
      reader,
      rows,
      `SELECT id, route_id AS routeId, emoji, t, lat, lon, distance_m AS distanceM,
         speed_mps AS speedMps
       FROM attachments WHERE kind = 'mood' AND route_id IN (SELECT value FROM json_each(?))
       ORDER BY t, rowid`,
      (moods) => {
        const moodsByRouteId = group(moods, (mood) => mood.routeId);
        walks.push(...rows.map((row) => ({ ...row, moods: moodsByRouteId.get(row.id) ?? [] })));
      },
    );
    if (rows.length < ROUTES_PER_PAGE) return walks;
    await yieldToEventLoop();
  }
}

export async function countWalks(reader: SqlReader, range: DateRange): Promise<number> {
  const row = await selectFirst<{ walkCount: number }>(
    reader,
    `SELECT count(*) AS walkCount FROM routes
     WHERE status = 'saved' AND local_started_at >= ? AND local_started_at < ?`,
    [range.startMs, range.endMs],
  );
  return row?.walkCount ?? 0;
}
