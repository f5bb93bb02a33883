import { createSyntheticRoute } from '@/dev/fakes/syntheticRoute';

import { buildSpeedProfile, SPEED_BUCKET_COUNT } from '../speedProfile';

function createPoints(pointCount: number) {
  return createSyntheticRoute({ id: 'route', startedAt: 0, pointCount }).points;
}

describe('buildSpeedProfile', () => {
  it('is empty for a route with no point', () => {
    expect(buildSpeedProfile([], [])).toEqual([]);
  });

  it('does not grow with the point count', () => {
    const points = createPoints(20_000);
    const [samples] = buildSpeedProfile(
      points,
      points.map(() => 1.4),
    );
    expect(samples!.length).toBeLessThanOrEqual(SPEED_BUCKET_COUNT + 2);
  });

  it('averages the speeds in a bucket', () => {
    const points = createPoints(600);
    const [samples] = buildSpeedProfile(
      points,
      points.map((_, index) => (index % 2 ? 1 : 2)),
    );
    expect(new Set(samples!.map((sample) => sample.speedMps))).toEqual(new Set([1.5]));
  });

  it('spans each segment from its first point to its last', () => {
    const points = createPoints(200).map((point, index) =>
      index < 100 ? point : { ...point, t: point.t + 120_000, segmentIndex: 1 },
    );
    const profile = buildSpeedProfile(
      points,
      points.map(() => 1.4),
    );
    expect(profile.map((samples) => [samples[0]!.t, samples.at(-1)!.t])).toEqual([
      [0, 495_000],
      [620_000, 1_115_000],
    ]);
  });
});
