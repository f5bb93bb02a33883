import { range } from 'd3-array';

import { offsetPosition } from '../geodesy';
import { computeSmoothedSpeedsMps } from '../speed';
import { buildThumbnailRuns } from '../thumbnailRuns';
import type { TrackPoint } from '../trackPoint';
import { createPoints, ORIGIN } from './trackFixtures';

const MAX_JSON_LENGTH = 20_000;

function buildThumbnail(
  pointCount: number,
  getOverrides: (index: number) => Partial<TrackPoint> = () => ({}),
) {
  const points = createPoints(range(pointCount).map(getOverrides));
  return { points, runs: buildThumbnailRuns(points, computeSmoothedSpeedsMps(points)) };
}

describe('buildThumbnailRuns', () => {
  it.each([0, 1])('returns no run for %d points', (pointCount) => {
    expect(buildThumbnail(pointCount).runs).toEqual([]);
  });

  it('keeps both ends of a long track', () => {
    const { points, runs } = buildThumbnail(5000);
    expect(runs[0]!.coordinates[0]![0]).toBeCloseTo(points[0]!.lon, 4);
    expect(runs.at(-1)!.coordinates.at(-1)![0]).toBeCloseTo(points.at(-1)!.lon, 4);
  });

  it('ignores a sprint that is too brief to see', () => {
    const { runs } = buildThumbnail(16_000, (index) => ({
      speedMps: index % 100 < 5 && index > 50 ? 5 : 1.4,
    }));
    expect(runs.map(({ band }) => band)).toEqual(['medium']);
  });

  it('R9: leaves the gap between two distant segments', () => {
    const { runs } = buildThumbnail(32, (index) =>
      index < 16 ? {} : { ...offsetPosition(ORIGIN, 2000 + index * 7, 0), segmentIndex: 1 },
    );
    expect(runs.map(({ coordinates }) => coordinates.length)).toEqual([16, 16]);
  });

  it('draws segments whose gaps are too small to see as one line', () => {
    const { runs } = buildThumbnail(10_000, (index) => ({ segmentIndex: Math.floor(index / 5) }));
    expect(runs).toHaveLength(1);
  });

  it('bounds its size when the band changes at every sample', () => {
    const { runs } = buildThumbnail(48_000, (index) => ({ speedMps: index % 600 < 300 ? 1 : 3 }));
    expect(JSON.stringify(runs).length).toBeLessThan(MAX_JSON_LENGTH);
  });

  it('bounds its size for thousands of scattered segments', () => {
    const { runs } = buildThumbnail(10_000, (index) => {
      const segmentIndex = Math.floor(index / 2);
      return { ...offsetPosition(ORIGIN, (segmentIndex % 7) * 500, index), segmentIndex };
    });
    expect(runs.length).toBeGreaterThan(40);
    expect(JSON.stringify(runs).length).toBeLessThan(MAX_JSON_LENGTH);
  });
});
