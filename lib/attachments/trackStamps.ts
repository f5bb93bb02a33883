import { bisector } from 'd3-array';

import type { SqlReader } from '@/lib/database/sqlConnection';
import { computeDistanceM } from '@/lib/track/geodesy';
import { computeSmoothedSpeedsMps, SMOOTHING_RADIUS } from '@/lib/track/speed';
import type { TrackPoint } from '@/lib/track/trackPoint';
import { TRACK_POINT_COLUMNS } from '@/lib/track/trackQueries';

import type { AttachmentStamp } from './attachment';

/** Keeps each block of the JS thread short on a track of any length. */
const POINTS_PER_PAGE = 1000;
/** The smoothing window, and the neighbour from which its first point may derive a speed. */
const SPEED_WINDOW_RADIUS = SMOOTHING_RADIUS + 1;

type MeasuredPoint = TrackPoint & { id: number; distanceM: number };

const timeBisector = bisector((point: MeasuredPoint) => point.t);

/** Returns the route's points in time order, each with the distance walked up to it. */
export async function loadMeasuredTrack(
  reader: SqlReader,
  routeId: string,
): Promise<MeasuredPoint[]> {
  const track: MeasuredPoint[] = [];
  for (;;) {
    const lastPoint = track.at(-1);
    const page = await reader.selectAll<MeasuredPoint>(
      `SELECT id, 0 AS distanceM, ${TRACK_POINT_COLUMNS} FROM track_points
       WHERE route_id = ? AND (t, id) > (?, ?) ORDER BY t, id LIMIT ${POINTS_PER_PAGE}`,
      [routeId, lastPoint?.t ?? Number.MIN_SAFE_INTEGER, lastPoint?.id ?? 0],
    );
    for (const point of page) {
      const previous = track.at(-1) ?? point;
      const isSameSegment = previous.segmentIndex === point.segmentIndex;
      point.distanceM =
        previous.distanceM + (isSameSegment ? computeDistanceM(previous, point) : 0);
      track.push(point);
    }
    if (page.length < POINTS_PER_PAGE) return track;
  }
}

/** Stamps time `t` with the position, distance and speed of the nearest point by time. */
export function computeStampAtTime(track: readonly MeasuredPoint[], t: number): AttachmentStamp {
  if (track.length === 0) return { t, lat: null, lon: null, distanceM: null, speedMps: null };
  const index = timeBisector.center(track, t);
  const { lat, lon, distanceM } = track[index]!;
  const windowStartIndex = Math.max(0, index - SPEED_WINDOW_RADIUS);
  const speedsMps = computeSmoothedSpeedsMps(
    track.slice(windowStartIndex, index + SPEED_WINDOW_RADIUS + 1),
  );
  return { t, lat, lon, distanceM, speedMps: speedsMps[index - windowStartIndex]! };
}
