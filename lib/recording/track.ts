/** The track's working state: the open segment, the distance so far and the rows to write. */
import { computeDistanceM } from '@/lib/track/geodesy';
import type { TrackPoint } from '@/lib/track/trackPoint';

import { confirmsJump, exceedsSpeedLimit, isJump, type AccurateFix } from './fixFilter';
import {
  createSegment,
  isLastFixDue,
  isLastFixMidStride,
  isLastFixTurningPoint,
  observeFix,
  type Segment,
} from './pointSelection';

export interface Track {
  /** Null before the first fix and between segments. */
  segment: Segment | null;
  /** The index of the open segment, or of the next one when none is open. */
  segmentIndex: number;
  distanceM: number;
  /** A jump that awaits the next fix. */
  pendingJump: AccurateFix | null;
  /** Points to insert with the next write. */
  newPoints: TrackPoint[];
  /** The times of points to delete with the next write, after its inserts. */
  retractedTimes: number[];
}

export const EMPTY_TRACK: Track = {
  segment: null,
  segmentIndex: 0,
  distanceM: 0,
  pendingJump: null,
  newPoints: [],
  retractedTimes: [],
};

function appendPoint({ newPoints, segmentIndex }: Track, fix: AccurateFix): TrackPoint[] {
  // A stored fix shows displacement, so a reported speed of 0 is not credible there.
  return [...newPoints, { ...fix, speedMps: fix.speedMps || null, segmentIndex }];
}

function storeLastFix(track: Track, segment: Segment): Track & { segment: Segment } {
  const { lastFix, lastPoint } = segment;
  return {
    ...track,
    segment: { ...segment, lastPoint: lastFix, previousPoint: lastPoint, lastMovedAt: lastFix.t },
    distanceM: track.distanceM + computeDistanceM(lastPoint, lastFix),
    newPoints: appendPoint(track, lastFix),
  };
}

export function extendTrack(track: Track, fix: AccurateFix): Track {
  if (!track.segment) {
    return { ...track, segment: createSegment(fix), newPoints: appendPoint(track, fix) };
  }
  const turnedTrack = isLastFixTurningPoint(track.segment, fix)
    ? storeLastFix(track, track.segment)
    : { ...track, segment: track.segment };
  const segment = observeFix(turnedTrack.segment, fix);
  return isLastFixDue(segment) ? storeLastFix(turnedTrack, segment) : { ...turnedTrack, segment };
}

export function endSegment(track: Track): Track {
  const { segment, segmentIndex } = track;
  if (!segment) return track;
  const finishedTrack = isLastFixMidStride(segment) ? storeLastFix(track, segment) : track;
  return { ...finishedTrack, segment: null, segmentIndex: segmentIndex + 1, pendingJump: null };
}

/**
 * Holds a jump back until the next fix confirms it. Returns the fixes that are now believed: none,
 * `fix`, the confirmed jump, or both.
 */
export function filterJumps(
  track: Track,
  fix: AccurateFix,
): { track: Track; believedFixes: AccurateFix[] } {
  const { segment, pendingJump } = track;
  if (!segment) return { track, believedFixes: [fix] };

  let baseTrack = track;
  let confirmedJump: AccurateFix | null = null;
  if (pendingJump && confirmsJump(segment.lastFix, pendingJump, fix)) {
    const isTooFast = exceedsSpeedLimit(segment.lastFix, pendingJump);
    if (!segment.previousPoint && (isTooFast || !isJump(pendingJump, fix))) {
      // Two fixes agree against one point, which is often the position cached from an earlier day.
      const retractedTimes = [...track.retractedTimes, segment.lastPoint.t];
      baseTrack = { ...track, segment: null, retractedTimes };
      confirmedJump = pendingJump;
    } else if (!isTooFast) {
      confirmedJump = pendingJump;
    }
  }

  const isPending = isJump(confirmedJump ?? segment.lastFix, fix);
  return {
    track: { ...baseTrack, pendingJump: isPending ? fix : null },
    believedFixes: [confirmedJump, isPending ? null : fix].filter((believed) => believed !== null),
  };
}
