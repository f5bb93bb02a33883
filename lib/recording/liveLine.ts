/** The line of a route that is still growing, in chunks, so that an update rebuilds only the last. */
import type { SqlReader } from '@/lib/database/sqlConnection';
import { computeSmoothedSpeedsMps, SMOOTHING_RADIUS } from '@/lib/track/speed';
import { buildSpeedRuns, type SpeedRun } from '@/lib/track/speedRuns';
import type { TrackPoint } from '@/lib/track/trackPoint';
import { TRACK_POINT_COLUMNS } from '@/lib/track/trackQueries';

/** About ten minutes of walking. Consecutive chunks share a point. */
export const CHUNK_POINT_COUNT = 120;
/** A point's colour depends on this many points on each side: its window, and their neighbours. */
const CONTEXT_POINT_COUNT = SMOOTHING_RADIUS + 1;

export interface LiveLine {
  /** Every chunk but the last is final, and keeps its identity from one update to the next. */
  chunks: SpeedRun[][];
  /** Where the next update starts reading, or null while the first chunk is the last. */
  contextStartAt: number | null;
}

export const EMPTY_LIVE_LINE: LiveLine = { chunks: [], contextStartAt: null };

export async function updateLiveLine(
  reader: SqlReader,
  routeId: string,
  line: LiveLine,
): Promise<LiveLine> {
  const points = await reader.selectAll<TrackPoint>(
    `SELECT ${TRACK_POINT_COLUMNS} FROM track_points WHERE route_id = ? AND t >= ? ORDER BY t`,
    [routeId, line.contextStartAt ?? 0],
  );
  const speedsMps = computeSmoothedSpeedsMps(points);
  const buildChunk = (startIndex: number, endIndex?: number): SpeedRun[] =>
    buildSpeedRuns(points.slice(startIndex, endIndex), speedsMps.slice(startIndex, endIndex));

  const chunks = line.chunks.slice(0, -1);
  let { contextStartAt } = line;
  let startIndex = contextStartAt === null ? 0 : CONTEXT_POINT_COUNT;
  while (startIndex + CHUNK_POINT_COUNT + CONTEXT_POINT_COUNT < points.length) {
    chunks.push(buildChunk(startIndex, startIndex + CHUNK_POINT_COUNT + 1));
    startIndex += CHUNK_POINT_COUNT;
    contextStartAt = points[startIndex - CONTEXT_POINT_COUNT]!.t;
  }
  return { chunks: [...chunks, buildChunk(startIndex)], contextStartAt };
}
