import { range } from 'd3-array';

import type { SpeedRun } from '@/lib/track/speedRuns';

import { buildRoutePaths, computeRunBounds, createRouteProjection } from '../routeProjection';

function buildPaths(runs: SpeedRun[]) {
  const projection = createRouteProjection(computeRunBounds(runs)!, { width: 120, height: 60 }, 10);
  return buildRoutePaths(runs, projection);
}

function createEquatorRun(band: SpeedRun['band'], ...longitudes: number[]): SpeedRun {
  return { band, coordinates: longitudes.map((lon) => [lon, 0]) };
}

it('returns no bounds for no runs', () => {
  expect(computeRunBounds([])).toBeNull();
});

it('returns one coloured path for each band that occurs', () => {
  const { bandPaths } = buildPaths([
    createEquatorRun('slow', 0, 0.5),
    createEquatorRun('fast', 0.5, 1),
  ]);
  expect(bandPaths).toEqual([
    { band: 'slow', color: '#1D8CFF', path: 'M10.0 30.0L60.0 30.0' },
    { band: 'fast', color: '#F97316', path: 'M60.0 30.0L110.0 30.0' },
  ]);
});

it('R9: does not join two runs of one band', () => {
  const { casingPath } = buildPaths([
    createEquatorRun('slow', 0, 0.2),
    createEquatorRun('slow', 0.8, 1),
  ]);
  expect(casingPath).toBe('M10.0 30.0L30.0 30.0M90.0 30.0L110.0 30.0');
});

it('omits vertices that do not change the drawn line', () => {
  const { casingPath } = buildPaths([createEquatorRun('slow', ...range(0, 1.0005, 0.001))]);
  expect(casingPath).toBe('M10.0 30.0L110.0 30.0');
});

it('R11: projects a wrapped position onto a line across the antimeridian', () => {
  const projection = createRouteProjection([179.5, 0, 180.5, 0], { width: 120, height: 60 }, 10);
  expect(projection.projectPosition({ lat: 0, lon: -179.5 }).x).toBeCloseTo(110);
});
