import { offsetPosition } from '../geodesy';
import type { TrackPoint } from '../trackPoint';

export const ORIGIN = { lat: 51.5, lon: -0.16 };

/** One point every 5 s and 7 m eastwards, with each point's `overrides` applied. */
export function createPoints(overrides: Partial<TrackPoint>[]): TrackPoint[] {
  return overrides.map((override, index) => ({
    ...offsetPosition(ORIGIN, index * 7, 0),
    t: index * 5000,
    altM: null,
    accuracyM: 5,
    speedMps: 1.4,
    segmentIndex: 0,
    ...override,
  }));
}
