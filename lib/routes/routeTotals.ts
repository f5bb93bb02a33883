import { computeBounds, computeDistanceM } from '@/lib/track/geodesy';
import { computeSmoothedSpeedsMps } from '@/lib/track/speed';
import { buildThumbnailRuns } from '@/lib/track/thumbnailRuns';
import type { PauseInterval, TrackPoint } from '@/lib/track/trackPoint';

import type { RouteTotals } from './route';

/** Returns the distance along the path at each point. It does not grow between segments. */
export function computeCumulativeDistancesM(points: readonly TrackPoint[]): number[] {
  let distanceM = 0;
  return points.map((point, index) => {
    const previous = points[index - 1];
    if (previous?.segmentIndex === point.segmentIndex) {
      distanceM += computeDistanceM(previous, point);
    }
    return distanceM;
  });
}

/** Values at each point of a track. */
export interface TrackProfile {
  distancesM: number[];
  speedsMps: number[];
}

export function computeTrackProfile(points: readonly TrackPoint[]): TrackProfile {
  return {
    distancesM: computeCumulativeDistancesM(points),
    speedsMps: computeSmoothedSpeedsMps(points),
  };
}

export function computeRouteTotals(
  { startedAt, endedAt }: { startedAt: number; endedAt: number },
  points: readonly TrackPoint[],
  pauses: readonly PauseInterval[],
  { distancesM, speedsMps }: TrackProfile = computeTrackProfile(points),
): RouteTotals {
  const pausedMs = pauses.reduce((sum, { start, end }) => sum + (end ?? endedAt) - start, 0);
  const movingS = (endedAt - startedAt - pausedMs) / 1000;
  const distanceM = distancesM.at(-1) ?? 0;
  return {
    distanceM,
    movingS,
    pausedS: pausedMs / 1000,
    maxSpeedMps: speedsMps.reduce((maximum, speedMps) => Math.max(maximum, speedMps), 0),
    avgSpeedMps: movingS > 0 ? distanceM / movingS : 0,
    bboxJson: JSON.stringify(computeBounds(points)),
    thumbnailJson: JSON.stringify(buildThumbnailRuns(points, speedsMps)),
  };
}
