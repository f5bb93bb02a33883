import { buildSpeedRuns, type Coordinate, type SpeedRun } from './speedRuns';
import type { TrackPoint } from './trackPoint';

const MAX_SAMPLE_COUNT = 160;

/** Returns the line of `points` reduced to a size that does not grow with the walk. */
export function buildThumbnailRuns(
  points: readonly TrackPoint[],
  smoothedSpeedsMps: readonly number[],
): SpeedRun[] {
  const stride = Math.ceil(points.length / MAX_SAMPLE_COUNT);
  const isSampled = (_: unknown, index: number): boolean =>
    index % stride === 0 ||
    points[index - 1]?.segmentIndex !== points[index]?.segmentIndex ||
    points[index + 1]?.segmentIndex !== points[index]?.segmentIndex;
  return buildSpeedRuns(points.filter(isSampled), smoothedSpeedsMps.filter(isSampled)).map(
    ({ band, coordinates }) => ({ band, coordinates: coordinates.map(roundCoordinate) }),
  );
}

/** Five decimals are about one metre. */
function roundCoordinate([lon, lat]: Coordinate): Coordinate {
  return [Number(lon.toFixed(5)), Number(lat.toFixed(5))];
}
