import { bisector } from 'd3-array';

import { computeCumulativeDistancesM } from '@/lib/routes/routeTotals';
import { unwrapLongitude } from '@/lib/track/geodesy';
import type { Position, TrackPoint } from '@/lib/track/trackPoint';

interface TrackLocation extends Position {
  /** Along the path from its start. */
  distanceM: number;
}

/** Returns null for a route with no point. */
type TrackInterpolator = (timeMs: number) => TrackLocation | null;

const pointBisector = bisector((point: TrackPoint) => point.t);

/** Between two segments the location stays at the end of the first, since no line joins them. */
export function createTrackInterpolator(points: readonly TrackPoint[]): TrackInterpolator {
  const distancesM = computeCumulativeDistancesM(points);
  return (timeMs) => {
    const index = Math.max(0, pointBisector.right(points, timeMs) - 1);
    const from = points[index];
    if (!from) return null;
    const to = points[index + 1];
    if (to?.segmentIndex !== from.segmentIndex || timeMs <= from.t) {
      return { lat: from.lat, lon: from.lon, distanceM: distancesM[index]! };
    }
    const fraction = (timeMs - from.t) / (to.t - from.t);
    const interpolate = (start: number, end: number): number => start + (end - start) * fraction;
    return {
      lat: interpolate(from.lat, to.lat),
      lon: unwrapLongitude(interpolate(from.lon, unwrapLongitude(to.lon, from.lon)), 0),
      distanceM: interpolate(distancesM[index]!, distancesM[index + 1]!),
    };
  };
}
