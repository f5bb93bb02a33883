import type { SqlReader } from '@/lib/database/sqlConnection';
import type { TimeSlicer } from '@/lib/device/timeSlicer';
import type { Route } from '@/lib/routes/route';
import { ROUTE_COLUMNS } from '@/lib/routes/routeQueries';
import { COORDINATE_DECIMAL_COUNT } from '@/lib/sharing/gpxDocument';
import type { TrackPoint } from '@/lib/track/trackPoint';

type TimedPosition = Pick<TrackPoint, 't' | 'lat' | 'lon'>;

/** Has the precision of our GPX export, so that a point and its exported copy have the same key. */
function getPointKey({ t, lat, lon }: TimedPosition): string {
  const roundDegrees = (degrees: number): number =>
    Number(degrees.toFixed(COORDINATE_DECIMAL_COUNT));
  return `${Math.floor(t)} ${roundDegrees(lat)} ${roundDegrees(lon)}`;
}

async function containsPoints(
  reader: SqlReader,
  routeId: string,
  points: readonly TrackPoint[],
  slicer: TimeSlicer,
): Promise<boolean> {
  let isContained = true;
  await slicer.runInBatches(points.length, async (startIndex, endIndex) => {
    if (!isContained) return;
    const batch = points.slice(startIndex, endIndex);
    const storedPoints = await reader.selectAll<TimedPosition>(
      'SELECT t, lat, lon FROM track_points WHERE route_id = ? AND t >= ? AND t < ?',
      [routeId, batch[0]!.t, batch.at(-1)!.t + 1],
    );
    const storedKeys = new Set(storedPoints.map(getPointKey));
    isContained = batch.every((point) => storedKeys.has(getPointKey(point)));
  });
  return isContained;
}

/**
 * Returns a saved route that has every one of `points`, which are in time order. That is a route
 * imported before, or the recorded route that the file was exported from, even with hidden ends.
 */
export async function findRouteContaining(
  reader: SqlReader,
  points: readonly TrackPoint[],
  slicer: TimeSlicer,
): Promise<Route | null> {
  const overlappingRoutes = await reader.selectAll<Route>(
    `SELECT ${ROUTE_COLUMNS} FROM routes WHERE status = 'saved' AND ended_at >= ? AND started_at < ?`,
    [points[0]!.t, points.at(-1)!.t + 1],
  );
  for (const route of overlappingRoutes) {
    if (await containsPoints(reader, route.id, points, slicer)) return route;
  }
  return null;
}
