import type { TrackPoint } from '@/lib/track/trackPoint';

/** About one sample for every five points of chart width. */
export const SPEED_BUCKET_COUNT = 60;

export interface SpeedSample {
  t: number;
  speedMps: number;
}

/** One list of samples for each segment, from the time of its first point to that of its last. */
export type SpeedProfile = SpeedSample[][];

/** Averages `speedsMps` over equal spans of time, so that the result does not grow with the walk. */
export function buildSpeedProfile(
  points: readonly TrackPoint[],
  speedsMps: readonly number[],
): SpeedProfile {
  const bucketMs = ((points.at(-1)?.t ?? 0) - (points[0]?.t ?? 0)) / SPEED_BUCKET_COUNT;
  const profile: SpeedProfile = [];
  let samples: SpeedSample[] = [];
  let segmentStartMs = points[0]?.t ?? 0;
  let bucketStartIndex = 0;
  let speedSumMps = 0;

  for (let index = 0; index < points.length; index++) {
    const point = points[index]!;
    const nextPoint = points[index + 1];
    const bucketStartMs = points[bucketStartIndex]!.t;
    const isSegmentEnd = nextPoint?.segmentIndex !== point.segmentIndex;
    speedSumMps += speedsMps[index]!;
    if (!isSegmentEnd && nextPoint.t - bucketStartMs < bucketMs) continue;

    const speedMps = speedSumMps / (index - bucketStartIndex + 1);
    if (samples.length === 0) samples.push({ t: segmentStartMs, speedMps });
    samples.push({ t: isSegmentEnd ? point.t : (bucketStartMs + point.t) / 2, speedMps });
    bucketStartIndex = index + 1;
    speedSumMps = 0;
    if (isSegmentEnd) {
      profile.push(samples);
      samples = [];
      segmentStartMs = nextPoint?.t ?? point.t;
    }
  }
  return profile;
}
