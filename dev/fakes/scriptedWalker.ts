import type { LocationFix, LocationFixHandler } from '@/lib/recording/locationService';
import { offsetPosition, RADIANS_PER_DEGREE } from '@/lib/track/geodesy';
import type { Position } from '@/lib/track/trackPoint';

import type { FakeClock } from './fakeClock';

export interface WalkOptions {
  speedMps?: number;
  /** Clockwise from north. */
  headingDegrees?: number;
  /** Fixes per delivery. */
  batchSize?: number;
  /** Returns the fields in which the fix at `index` differs from the truth. */
  distortFix?(fix: LocationFix, index: number): Partial<LocationFix>;
}

export interface ScriptedWalker {
  position: Position;
  /** The true fix for the current time and position, with an accuracy of 5 m. */
  createFix(speedMps?: number): LocationFix;
  /** Moves the clock and the position by one second for each fix. Delivers nothing. */
  generateFixes(durationS: number, options?: WalkOptions): LocationFix[];
  /** Delivers one fix a second, by default at 1.4 m/s eastwards. */
  walk(durationS: number, options?: WalkOptions): Promise<void>;
  stand(durationS: number, options?: WalkOptions): Promise<void>;
}

/** Drives a fake clock and a fix handler together, for tests and benchmarks. */
export function createScriptedWalker(
  clock: FakeClock,
  deliverFixes: LocationFixHandler,
): ScriptedWalker {
  const walker: ScriptedWalker = {
    position: { lat: 51.5, lon: -0.16 },
    createFix: (speedMps = 1.4) => ({
      ...walker.position,
      t: clock.getTimeMs(),
      altM: 40,
      accuracyM: 5,
      speedMps,
    }),
    generateFixes(durationS, { speedMps = 1.4, headingDegrees = 90, distortFix } = {}) {
      const heading = headingDegrees * RADIANS_PER_DEGREE;
      const [eastM, northM] = [speedMps * Math.sin(heading), speedMps * Math.cos(heading)];
      return Array.from({ length: durationS }, (_, index) => {
        clock.advanceTime(1000);
        walker.position = offsetPosition(walker.position, eastM, northM);
        const fix = walker.createFix(speedMps);
        return { ...fix, ...distortFix?.(fix, index) };
      });
    },
    async walk(durationS, { batchSize = 1, distortFix, ...options } = {}) {
      for (let startIndex = 0; startIndex < durationS; startIndex += batchSize) {
        await deliverFixes(
          walker.generateFixes(Math.min(batchSize, durationS - startIndex), {
            ...options,
            distortFix: (fix, index) => distortFix?.(fix, startIndex + index) ?? {},
          }),
        );
      }
    },
    stand: (durationS, options) => walker.walk(durationS, { ...options, speedMps: 0 }),
  };
  return walker;
}
