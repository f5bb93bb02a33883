import { computeSmoothedSpeedsMps, getSpeedBand } from '../speed';
import { createPoints } from './trackFixtures';

describe('getSpeedBand', () => {
  it.each([
    [0, 'slow'],
    [1.19, 'slow'],
    [1.2, 'medium'],
    [2.49, 'medium'],
    [2.5, 'fast'],
    [6, 'fast'],
    [6.01, 'veryFast'],
  ])('puts %d m/s in the %s band', (speedMps, expectedBand) => {
    expect(getSpeedBand(speedMps)).toBe(expectedBand);
  });
});

describe('computeSmoothedSpeedsMps', () => {
  it('averages over a centred window of five points', () => {
    const points = createPoints([1, 1, 1, 1, 6, 1, 1, 1, 1].map((speedMps) => ({ speedMps })));
    expect(computeSmoothedSpeedsMps(points)).toEqual([1, 1, 2, 2, 2, 2, 2, 1, 1]);
  });

  it('does not average across a segment boundary', () => {
    const slow = { speedMps: 1, segmentIndex: 0 };
    const fast = { speedMps: 3, segmentIndex: 1 };
    expect(computeSmoothedSpeedsMps(createPoints([slow, slow, fast, fast]))).toEqual([1, 1, 3, 3]);
  });

  it('uses displacement over time when no speed was reported', () => {
    const points = createPoints(Array(3).fill({ speedMps: null }));
    expect(computeSmoothedSpeedsMps(points)).toEqual(Array(3).fill(expect.closeTo(1.4)));
  });

  it('gives 0 to points with no reported speed that share one time', () => {
    const points = createPoints(Array(2).fill({ speedMps: null, t: 0 }));
    expect(computeSmoothedSpeedsMps(points)).toEqual([0, 0]);
  });

  it('keeps a constant 1.2 m/s in the medium band', () => {
    const speedsMps = computeSmoothedSpeedsMps(createPoints(Array(9).fill({ speedMps: 1.2 })));
    expect(new Set(speedsMps.map(getSpeedBand))).toEqual(new Set(['medium']));
  });
});
