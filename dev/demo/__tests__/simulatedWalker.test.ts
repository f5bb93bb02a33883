import { max, pairs, range } from 'd3-array';

import { computeDistanceM } from '@/lib/track/geodesy';
import { getSpeedBand } from '@/lib/track/speed';

import { getSimulatedFix } from '../simulatedWalker';

function listFixes(durationS: number) {
  return range(durationS).map((elapsedS) => getSimulatedFix(elapsedS, elapsedS * 1000, 'good')!);
}

it('moves under 10 m each second for three hours, so the loop has no jump', () => {
  expect(max(pairs(listFixes(3 * 3600), computeDistanceM))).toBeLessThan(10);
});

it('passes through three speed bands in ten minutes', () => {
  const bands = new Set(listFixes(600).map(({ speedMps }) => getSpeedBand(speedMps!)));
  expect(bands).toEqual(new Set(['slow', 'medium', 'fast']));
});

it('reports a weak signal with an accuracy that the recorder still accepts', () => {
  expect(getSimulatedFix(60, 1000, 'weak')).toMatchObject({ t: 1000, accuracyM: 24 });
});

it('returns no fix when the signal is lost', () => {
  expect(getSimulatedFix(60, 1000, 'lost')).toBeNull();
});
