/** Decides which believed fixes to store, so that position noise is not counted as distance. */
import { computeDistanceM } from '@/lib/track/geodesy';

import { computeImpliedSpeedMps, type AccurateFix } from './fixFilter';

export const MOVING_SPEED_MPS = 0.3;
/** Above this, one reading shows movement. A phone lying still reports up to about 0.7 m/s. */
const DEFINITE_SPEED_MPS = 0.8;
const MOVING_CONFIRMATION_MS = 10_000;

const MIN_POINT_INTERVAL_MS = 5_000;
const POINT_INTERVAL_MS_PER_ACCURACY_M = 750;
const MIN_POINT_SPACING_M = 5;
/** How far a walker who is not moving must be from the last point for a fix to be stored. */
export const STATIONARY_RADIUS_M = 25;

/** How far the speed between two positions may exceed the reported speed before it is noise. */
const MAX_IMPLIED_SPEED_RATIO = 1.1;

export interface Segment {
  lastPoint: AccurateFix;
  /** The point before `lastPoint`, or null when that is the segment's only point. */
  previousPoint: AccurateFix | null;
  /** The latest fix, stored or not. */
  lastFix: AccurateFix;
  /** The latest fix at which the walker had not moved off. */
  lastStationaryFix: AccurateFix;
  /** When the current run of reported speeds of `MOVING_SPEED_MPS` or more began. */
  movingSince: number | null;
  /** The time of the latest sign of movement: a reported speed or a stored point. */
  lastMovedAt: number;
}

export function createSegment(fix: AccurateFix): Segment {
  return {
    lastPoint: fix,
    previousPoint: null,
    lastFix: fix,
    lastStationaryFix: fix,
    movingSince: hasMovingSpeed(fix) ? fix.t : null,
    lastMovedAt: fix.t,
  };
}

function hasMovingSpeed(fix: AccurateFix): boolean {
  return (fix.speedMps ?? 0) >= MOVING_SPEED_MPS;
}

export function hasDefiniteSpeed(fix: AccurateFix): boolean {
  return (fix.speedMps ?? 0) > DEFINITE_SPEED_MPS;
}

export function isMoving({ movingSince, lastFix }: Segment): boolean {
  return movingSince !== null && lastFix.t - movingSince >= MOVING_CONFIRMATION_MS;
}

function getPointSpacingM({ accuracyM }: AccurateFix): number {
  return Math.min(Math.max(2 * accuracyM, MIN_POINT_SPACING_M), STATIONARY_RADIUS_M);
}

function getPointIntervalMs({ accuracyM }: AccurateFix): number {
  return Math.max(MIN_POINT_INTERVAL_MS, accuracyM * POINT_INTERVAL_MS_PER_ACCURACY_M);
}

/** Makes `fix` the segment's latest, and updates what is known of the walker's movement. */
export function observeFix(segment: Segment, fix: AccurateFix): Segment {
  if (hasMovingSpeed(fix)) {
    const movingSince = segment.movingSince ?? fix.t;
    return { ...segment, lastFix: fix, movingSince, lastMovedAt: fix.t };
  }
  const isStationary =
    fix.speedMps !== null || computeDistanceM(segment.lastPoint, fix) < getPointSpacingM(fix);
  const lastStationaryFix = isStationary ? fix : segment.lastStationaryFix;
  return { ...segment, lastFix: fix, lastStationaryFix, movingSince: null };
}

/** A slow walker covers less in a few seconds than the position wanders, so the speed must agree. */
function isLastFixNoise({ lastPoint, lastFix }: Segment): boolean {
  const reportedSpeedMps = Math.max(lastPoint.speedMps ?? 0, lastFix.speedMps ?? 0);
  return (
    reportedSpeedMps <= DEFINITE_SPEED_MPS &&
    computeImpliedSpeedMps(lastPoint, lastFix) > reportedSpeedMps * MAX_IMPLIED_SPEED_RATIO
  );
}

export function isLastFixDue(segment: Segment): boolean {
  const { lastPoint, lastFix } = segment;
  const distanceM = computeDistanceM(lastPoint, lastFix);
  if (lastFix.speedMps === null) return distanceM >= getPointSpacingM(lastFix);
  if (!isMoving(segment)) return distanceM >= STATIONARY_RADIUS_M;
  if (distanceM >= getPointSpacingM(lastFix)) return true;
  return lastFix.t - lastPoint.t >= getPointIntervalMs(lastFix) && !isLastFixNoise(segment);
}

/** True when `nextFix` shows that the walker stopped or turned back at the segment's last fix. */
export function isLastFixTurningPoint(segment: Segment, nextFix: AccurateFix): boolean {
  const { lastPoint, lastFix } = segment;
  if (!isMoving(segment) || lastFix.t === lastPoint.t || isLastFixNoise(segment)) return false;
  const hasTurnedBack = computeDistanceM(lastPoint, nextFix) < computeDistanceM(lastPoint, lastFix);
  // At a normal pace, storing each apparent reversal adds more noise than it recovers distance.
  return !hasMovingSpeed(nextFix) || (hasTurnedBack && !hasDefiniteSpeed(nextFix));
}

/** True when the walker was under way past the last point, so that the line should end there. */
export function isLastFixMidStride(segment: Segment): boolean {
  const { lastPoint, lastFix, previousPoint } = segment;
  if (lastFix.t === lastPoint.t) return false;
  if (lastFix.speedMps !== null) return isMoving(segment) || hasDefiniteSpeed(lastFix);
  // With no reported speed, only a walker who has covered ground before is taken to be moving.
  return previousPoint !== null && computeImpliedSpeedMps(lastPoint, lastFix) > DEFINITE_SPEED_MPS;
}
