import { unwrapLongitude } from './geodesy';
import { computeSmoothedSpeedsMps, getSpeedBand, type SpeedBand } from './speed';
import type { TrackPoint } from './trackPoint';

export type Coordinate = [lon: number, lat: number];

/** A stretch of line in one colour. Consecutive runs of a segment share an end coordinate. */
export interface SpeedRun {
  band: SpeedBand;
  /** Longitudes are unwrapped, so a line across the antimeridian stays short. */
  coordinates: Coordinate[];
}

/** The one source of the coloured line, for maps, thumbnails and exports. */
export function buildSpeedRuns(
  points: readonly TrackPoint[],
  smoothedSpeedsMps: readonly number[] = computeSmoothedSpeedsMps(points),
): SpeedRun[] {
  const runs: SpeedRun[] = [];
  let openRun: SpeedRun | null = null;
  let previousCoordinate: Coordinate | null = null;
  for (let index = 0; index < points.length; index++) {
    const point = points[index]!;
    const lon: number = unwrapLongitude(point.lon, previousCoordinate?.[0] ?? point.lon);
    const coordinate: Coordinate = [lon, point.lat];
    if (previousCoordinate && points[index - 1]!.segmentIndex === point.segmentIndex) {
      const band = getSpeedBand(smoothedSpeedsMps[index]!);
      if (openRun === null || openRun.band !== band) {
        openRun = { band, coordinates: [previousCoordinate] };
        runs.push(openRun);
      }
      openRun.coordinates.push(coordinate);
    } else {
      openRun = null;
    }
    previousCoordinate = coordinate;
  }
  return runs;
}
