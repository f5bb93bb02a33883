import { computeDistanceM } from './geodesy';
import type { TrackPoint } from './trackPoint';

export const SPEED_BANDS = ['slow', 'medium', 'fast', 'veryFast'] as const;
export type SpeedBand = (typeof SPEED_BANDS)[number];

export const MEDIUM_MIN_SPEED_MPS = 1.2;
export const FAST_MIN_SPEED_MPS = 2.5;
export const FAST_MAX_SPEED_MPS = 6;

/** The points on each side of the centre of the 5-point moving average. */
export const SMOOTHING_RADIUS = 2;

export function getSpeedBand(speedMps: number): SpeedBand {
  if (speedMps < MEDIUM_MIN_SPEED_MPS) return 'slow';
  if (speedMps < FAST_MIN_SPEED_MPS) return 'medium';
  return speedMps <= FAST_MAX_SPEED_MPS ? 'fast' : 'veryFast';
}

/** The reported speed, else displacement over time from a neighbour in the same segment. */
function computePointSpeedMps(points: readonly TrackPoint[], index: number): number {
  const point = points[index]!;
  if (point.speedMps !== null) return point.speedMps;
  const previous = points[index - 1];
  const neighbour = previous?.segmentIndex === point.segmentIndex ? previous : points[index + 1];
  if (neighbour?.segmentIndex !== point.segmentIndex || neighbour.t === point.t) return 0;
  return computeDistanceM(neighbour, point) / (Math.abs(point.t - neighbour.t) / 1000);
}

/** Returns each point's centred 5-point average speed. No window crosses a segment boundary. */
export function computeSmoothedSpeedsMps(points: readonly TrackPoint[]): number[] {
  const speedsMps = points.map((_, index) => computePointSpeedMps(points, index));
  return points.map(({ segmentIndex }, centreIndex) => {
    let sumMps = 0;
    let count = 0;
    const lastIndex = centreIndex + SMOOTHING_RADIUS;
    for (let index = centreIndex - SMOOTHING_RADIUS; index <= lastIndex; index++) {
      if (points[index]?.segmentIndex !== segmentIndex) continue;
      sumMps += speedsMps[index]!;
      count++;
    }
    // Rounding keeps floating-point error from moving a constant 1.2 m/s into another band.
    return Math.round((sumMps / count) * 1e6) / 1e6;
  });
}
