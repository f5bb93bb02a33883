import {
  EARTH_RADIUS_M,
  offsetPosition,
  RADIANS_PER_DEGREE,
  unwrapLongitude,
} from '@/lib/track/geodesy';
import type { Position } from '@/lib/track/trackPoint';

const ZONE_RADIUS_M = 200;
const MAX_ZONE_OFFSET_M = 100;

const METRES_PER_DEGREE = EARTH_RADIUS_M * RADIANS_PER_DEGREE;

/** A circle of `ZONE_RADIUS_M` in which nothing is shared. */
export interface PrivacyZone {
  center: Position;
  metresPerLonDegree: number;
}

/** Maps eight hexadecimal digits to [0, 1). */
function convertToFraction(hexDigits: string): number {
  const value = parseInt(hexDigits, 16);
  // A zone with a NaN center would silently hide nothing.
  if (Number.isNaN(value)) throw new Error('Invalid privacySeed: expected a UUID');
  return value / 2 ** 32;
}

/**
 * Returns a zone around `position`. Its center is shifted, so that the points where the line stops
 * do not surround `position`. The shift depends only on `privacySeed`, a random UUID, so that
 * several shared walks cannot be averaged to find it.
 */
export function createPrivacyZone(position: Position, privacySeed: string): PrivacyZone {
  const bearing = 2 * Math.PI * convertToFraction(privacySeed.slice(0, 8));
  // The square root spreads the centers evenly over the disc.
  const offsetM = MAX_ZONE_OFFSET_M * Math.sqrt(convertToFraction(privacySeed.slice(-8)));
  const center = offsetPosition(position, offsetM * Math.sin(bearing), offsetM * Math.cos(bearing));
  return {
    center,
    metresPerLonDegree: METRES_PER_DEGREE * Math.cos(center.lat * RADIANS_PER_DEGREE),
  };
}

/** Whether any part of the straight line from `start` to `end` lies in `zone`. */
export function intersectsZone(zone: PrivacyZone, start: Position, end: Position = start): boolean {
  const { center, metresPerLonDegree } = zone;
  const startX = (unwrapLongitude(start.lon, center.lon) - center.lon) * metresPerLonDegree;
  const startY = (start.lat - center.lat) * METRES_PER_DEGREE;
  const deltaX = (unwrapLongitude(end.lon, start.lon) - start.lon) * metresPerLonDegree;
  const deltaY = (end.lat - start.lat) * METRES_PER_DEGREE;
  const squaredLength = deltaX ** 2 + deltaY ** 2;
  const projection = squaredLength === 0 ? 0 : -(startX * deltaX + startY * deltaY) / squaredLength;
  const fraction = Math.min(1, Math.max(0, projection));
  return Math.hypot(startX + fraction * deltaX, startY + fraction * deltaY) <= ZONE_RADIUS_M;
}
