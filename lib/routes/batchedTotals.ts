/** Prepares the input of `computeRouteTotals`, which in one call would block on a very long track. */
import { maxIndex, minIndex } from 'd3-array';

import type { TimeSlicer } from '@/lib/device/timeSlicer';
import { SMOOTHING_RADIUS } from '@/lib/track/speed';
import type { TrackPoint } from '@/lib/track/trackPoint';

import { computeTrackProfile, type TrackProfile } from './routeTotals';

/** The points beyond a batch on which its speeds depend: the smoothing window, and one neighbour. */
const PROFILE_OVERLAP = SMOOTHING_RADIUS + 1;
const TARGET_SAMPLE_COUNT = 5000;

export async function computeProfileInBatches(
  points: readonly TrackPoint[],
  slicer: TimeSlicer,
): Promise<TrackProfile> {
  const profile: TrackProfile = { distancesM: [], speedsMps: [] };
  await slicer.runInBatches(points.length, (startIndex, endIndex) => {
    const firstIndex = Math.max(0, startIndex - PROFILE_OVERLAP);
    const batchProfile = computeTrackProfile(points.slice(firstIndex, endIndex + PROFILE_OVERLAP));
    const baseDistanceM = profile.distancesM[firstIndex] ?? 0;
    for (let index = startIndex; index < endIndex; index++) {
      profile.distancesM.push(baseDistanceM + batchProfile.distancesM[index - firstIndex]!);
      profile.speedsMps.push(batchProfile.speedsMps[index - firstIndex]!);
    }
  });
  return profile;
}

/**
 * Thins a long track. The sample keeps the ends of each segment and the outermost and fastest
 * points, so its distance, bounds and maximum speed are those of the whole track.
 */
export async function sampleTrack(
  points: readonly TrackPoint[],
  { distancesM, speedsMps }: TrackProfile,
  slicer: TimeSlicer,
): Promise<{ points: TrackPoint[]; profile: TrackProfile }> {
  const stride = Math.ceil(points.length / TARGET_SAMPLE_COUNT);
  const sampledIndexes: number[] = [];
  await slicer.runInBatches(points.length, (startIndex, endIndex) => {
    const batch = points.slice(startIndex, endIndex);
    const extremeOffsets = new Set([
      minIndex(batch, (point) => point.lat),
      maxIndex(batch, (point) => point.lat),
      minIndex(batch, (point) => point.lon),
      maxIndex(batch, (point) => point.lon),
      maxIndex(speedsMps.slice(startIndex, endIndex)),
    ]);
    batch.forEach(({ segmentIndex }, offset) => {
      const index = startIndex + offset;
      const isSegmentEnd =
        points[index - 1]?.segmentIndex !== segmentIndex ||
        points[index + 1]?.segmentIndex !== segmentIndex;
      if (index % stride === 0 || isSegmentEnd || extremeOffsets.has(offset)) {
        sampledIndexes.push(index);
      }
    });
  });
  return {
    points: sampledIndexes.map((index) => points[index]!),
    profile: {
      distancesM: sampledIndexes.map((index) => distancesM[index]!),
      speedsMps: sampledIndexes.map((index) => speedsMps[index]!),
    },
  };
}
