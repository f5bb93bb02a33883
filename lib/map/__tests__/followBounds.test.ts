import { computeDistanceM, offsetPosition, unwrapLongitude } from '@/lib/track/geodesy';
import type { SpeedRun } from '@/lib/track/speedRuns';
import type { Position } from '@/lib/track/trackPoint';

import { computeFollowBounds, MAX_FOLLOW_RADIUS_M, MIN_FOLLOW_RADIUS_M } from '../followBounds';

/** Returns how far the view extends to the west and east after walking `distanceM` eastwards. */
function measureExtentsM(position: Position, distanceM: number): number[] {
  const start = offsetPosition(position, -distanceM, 0);
  const run: SpeedRun = {
    band: 'medium',
    coordinates: [
      [start.lon, start.lat],
      [unwrapLongitude(position.lon, start.lon), position.lat],
    ],
  };
  const [west, , east] = computeFollowBounds([[run], []], position);
  expect(east - west).toBeLessThan(1);
  return [west, east].map((lon) => Math.round(computeDistanceM(position, { ...position, lon })));
}

const LONDON = { lat: 51.5, lon: -0.16 };

it('centres the walker at the start of a walk', () => {
  expect(measureExtentsM(LONDON, 10)).toEqual([MIN_FOLLOW_RADIUS_M, MIN_FOLLOW_RADIUS_M]);
});

it('shows the whole of a short walk', () => {
  expect(measureExtentsM(LONDON, 500)).toEqual([500, MIN_FOLLOW_RADIUS_M]);
});

it('leaves out the distant part of a long walk', () => {
  expect(measureExtentsM(LONDON, 20_000)).toEqual([MAX_FOLLOW_RADIUS_M, MIN_FOLLOW_RADIUS_M]);
});

it('R11: shows a walk that has crossed the antimeridian', () => {
  expect(measureExtentsM({ lat: -16.8, lon: -179.9995 }, 500)).toEqual([500, MIN_FOLLOW_RADIUS_M]);
});
