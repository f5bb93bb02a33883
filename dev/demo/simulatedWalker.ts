import type { LocationFix } from '@/lib/recording/locationService';
import { offsetPosition } from '@/lib/track/geodesy';

import { simulateWalk, type PaceProfile } from './walkSimulation';

export type GpsQuality = 'good' | 'weak' | 'lost';

const ACCURACY_M = { good: 4, weak: 24 };
/** The largest position error, as a share of the reported accuracy. */
const DRIFT_FRACTION = 0.3;

/** A loop of about an hour that passes through three speed bands in its first ten minutes. */
// prettier-ignore
const PACE: PaceProfile = [
  [0, 1.45], [0.035, 1.4], [0.04, 0.95], [0.06, 1], [0.065, 1.45], [0.11, 1.5], [0.115, 2.9],
  [0.15, 3], [0.155, 1.4], [0.3, 1.4], [0.31, 0.9], [0.37, 1], [0.38, 1.45], [0.56, 1.5],
  [0.57, 2.8], [0.61, 2.9], [0.62, 1.4], [0.72, 1.35], [0.73, 0.95], [0.86, 1], [0.87, 1.5], [1, 1.45],
];
const SAMPLES = simulateWalk('simulatedWalk', PACE, 1);

/** Returns the fix of a walker who has been moving for `elapsedS`, or null with no signal. */
export function getSimulatedFix(
  elapsedS: number,
  timeMs: number,
  gpsQuality: GpsQuality,
): LocationFix | null {
  if (gpsQuality === 'lost') return null;
  const sample = SAMPLES[Math.floor(elapsedS) % SAMPLES.length]!;
  const accuracyM = ACCURACY_M[gpsQuality];
  const driftM = accuracyM * DRIFT_FRACTION;
  return {
    ...offsetPosition(sample, driftM * Math.sin(elapsedS / 17), driftM * Math.cos(elapsedS / 29)),
    t: timeMs,
    altM: 110 - 35 * Math.cos(2 * Math.PI * sample.fraction),
    accuracyM,
    speedMps: sample.speedMps,
  };
}
