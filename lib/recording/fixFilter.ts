/** Decides which fixes to believe. */
import { computeDistanceM } from '@/lib/track/geodesy';

import type { LocationFix } from './locationService';

export const MAX_ACCURACY_M = 30;
const MAX_SPEED_MPS = 50;

const JUMP_DISTANCE_M = 25;
const JUMP_SPEED_MPS = 5;
const LARGE_JUMP_DISTANCE_M = 250;

export interface AccurateFix extends LocationFix {
  accuracyM: number;
}

/** Returns null for a fix that is invalid or whose accuracy is unknown or worse than the limit. */
export function parseAccurateFix(fix: LocationFix): AccurateFix | null {
  const { t, lat, lon, altM, accuracyM, speedMps } = fix;
  const hasPosition = Math.abs(lat) <= 90 && Math.abs(lon) <= 180;
  const isAccurate = accuracyM !== null && accuracyM > 0 && accuracyM <= MAX_ACCURACY_M;
  if (!hasPosition || !isAccurate) return null;
  const hasSpeed = speedMps !== null && speedMps >= 0 && speedMps <= MAX_SPEED_MPS;
  return {
    t,
    lat,
    lon,
    altM: Number.isFinite(altM) ? altM : null,
    accuracyM,
    speedMps: hasSpeed ? speedMps : null,
  };
}

export function computeImpliedSpeedMps(from: LocationFix, to: LocationFix): number {
  return computeDistanceM(from, to) / ((to.t - from.t) / 1000);
}

export function exceedsSpeedLimit(from: LocationFix, to: LocationFix): boolean {
  return computeImpliedSpeedMps(from, to) > MAX_SPEED_MPS;
}

/** A jump is an outlier or a vehicle. Only the fix after it can tell which. */
export function isJump(from: LocationFix, to: LocationFix): boolean {
  const distanceM = computeDistanceM(from, to);
  const isFastJump =
    distanceM > JUMP_DISTANCE_M && computeImpliedSpeedMps(from, to) > JUMP_SPEED_MPS;
  return isFastJump || distanceM > LARGE_JUMP_DISTANCE_M || exceedsSpeedLimit(from, to);
}

export function confirmsJump(from: LocationFix, jump: LocationFix, next: LocationFix): boolean {
  return (
    computeDistanceM(jump, next) < computeDistanceM(from, next) && !exceedsSpeedLimit(jump, next)
  );
}
