import { buildSpeedRuns } from '../speedRuns';
import { createPoints } from './trackFixtures';

describe('buildSpeedRuns', () => {
  const points = createPoints(Array(5).fill({}));
  const speedsMps = [1, 1, 1, 3, 3];

  it('returns no run for a single point', () => {
    expect(buildSpeedRuns(createPoints([{}]))).toEqual([]);
  });

  it('starts a new run at each change of band', () => {
    expect(buildSpeedRuns(points, speedsMps).map(({ band }) => band)).toEqual(['slow', 'fast']);
  });

  it('starts a run at the last coordinate of the previous one', () => {
    const [firstRun, secondRun] = buildSpeedRuns(points, speedsMps);
    expect(secondRun!.coordinates[0]).toEqual(firstRun!.coordinates.at(-1));
  });

  it('R9: draws no line between two segments', () => {
    const runs = buildSpeedRuns(
      createPoints([0, 0, 1, 1].map((segmentIndex) => ({ segmentIndex }))),
    );
    expect(runs.map(({ coordinates }) => coordinates.length)).toEqual([2, 2]);
  });

  it('R11: keeps a line across the antimeridian short', () => {
    const [run] = buildSpeedRuns(createPoints([{ lon: 179.9995 }, { lon: -179.9995 }]));
    expect(run!.coordinates.map(([lon]) => lon)).toEqual([179.9995, expect.closeTo(180.0005, 6)]);
  });
});
