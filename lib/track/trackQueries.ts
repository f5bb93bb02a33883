import type { SqlReader, SqlWriter } from '@/lib/database/sqlConnection';
import { insertRows } from '@/lib/database/statements';

import type { PauseInterval, TrackPoint } from './trackPoint';

export const TRACK_POINT_COLUMNS = `t, lat, lon, alt_m AS altM, accuracy_m AS accuracyM,
  speed_mps AS speedMps, segment_index AS segmentIndex`;

/** Returns the points in the order in which they were inserted, which is the order of the path. */
export function listTrackPoints(reader: SqlReader, routeId: string): Promise<TrackPoint[]> {
  return reader.selectAll(
    `SELECT ${TRACK_POINT_COLUMNS} FROM track_points WHERE route_id = ? ORDER BY id`,
    [routeId],
  );
}

export function insertTrackPoints(
  transaction: SqlWriter,
  routeId: string,
  points: readonly TrackPoint[],
): Promise<void> {
  const rows = points.map((point) => ({
    route_id: routeId,
    t: point.t,
    lat: point.lat,
    lon: point.lon,
    alt_m: point.altM,
    accuracy_m: point.accuracyM,
    speed_mps: point.speedMps,
    segment_index: point.segmentIndex,
  }));
  return insertRows(transaction, 'track_points', rows);
}

export function listPauseIntervals(reader: SqlReader, routeId: string): Promise<PauseInterval[]> {
  return reader.selectAll(
    `SELECT start_at AS start, end_at AS "end", source FROM pause_intervals
     WHERE route_id = ? ORDER BY start_at, id`,
    [routeId],
  );
}

export function insertPauseIntervals(
  transaction: SqlWriter,
  routeId: string,
  pauses: readonly PauseInterval[],
): Promise<void> {
  const rows = pauses.map(({ start, end, source }) => ({
    route_id: routeId,
    start_at: start,
    end_at: end,
    source,
  }));
  return insertRows(transaction, 'pause_intervals', rows);
}
