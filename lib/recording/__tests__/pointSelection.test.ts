import { parseRouteBounds } from '@/lib/routes/route';
import { computeDistanceM, offsetPosition } from '@/lib/track/geodesy';
import { buildSpeedRuns } from '@/lib/track/speedRuns';
import { expectWithin, startTestRecording, startTestWalk } from '@/test/helpers/testRecorder';

import type { LocationFix } from '../locationService';

/** Spreads fixes over a disc of radius 8 m, often on opposite sides of it. */
function scatterPosition(fix: LocationFix, index: number) {
  const radiusM = 8 * Math.abs(Math.cos(index * 0.7));
  return offsetPosition(fix, radiusM * Math.cos(index * 2.4), radiusM * Math.sin(index * 2.4));
}

/** Moves each fix up to 1.5 m from the path, in a direction that changes every second. */
function jitterPosition(fix: LocationFix, index: number) {
  return offsetPosition(fix, 1.5 * Math.sin(index * index), 1.5 * Math.cos(index * index * 0.7));
}

describe('fix acceptance', () => {
  it.each([
    ['exceeds 30', 30.1],
    ['is 0, which Android reports for unknown', 0],
    ['is negative, which iOS reports for invalid', -1],
    ['is null', null],
  ])('drops a fix when accuracyM %s', async (_, accuracyM) => {
    const { walker, stopAndLoadRoute } = await startTestRecording();

    await walker.walk(60, { distortFix: () => ({ accuracyM }) });

    expect((await stopAndLoadRoute()).points).toEqual([]);
  });

  it('keeps a fix when accuracyM is exactly 30', async () => {
    const { walker, stopAndLoadRoute } = await startTestRecording();

    await walker.walk(1, { distortFix: () => ({ accuracyM: 30 }) });

    expect((await stopAndLoadRoute()).points).toHaveLength(1);
  });

  it.each([{ lat: NaN }, { lat: 91 }, { lon: Infinity }, { t: NaN }])(
    'drops a fix with the invalid field %p',
    async (invalidField) => {
      const { walker, stopAndLoadRoute } = await startTestRecording();

      await walker.walk(3, { distortFix: () => invalidField });

      expect((await stopAndLoadRoute()).points).toEqual([]);
    },
  );

  it('drops fixes that imply more than 50 m/s, even when they agree with each other', async () => {
    const { walker, stopAndLoadRoute } = await startTestWalk();

    await walker.walk(100, {
      distortFix: (fix, index) => (index >= 50 && index < 55 ? offsetPosition(fix, 0, 5000) : {}),
    });

    expectWithin((await stopAndLoadRoute()).route.distanceM, 140, 1);
  });

  it.each([
    ['an old', -3_600_000],
    ['a fresh', 0],
  ])('R6: drops a first fix that is 10 km off with %s timestamp', async (_, ageMs) => {
    const { walker, location, stopAndLoadRoute } = await startTestRecording();
    const fix = walker.createFix();

    await location.deliverFixes([{ ...fix, ...offsetPosition(fix, 0, 10_000), t: fix.t + ageMs }]);
    await walker.walk(1200);

    const { route, points } = await stopAndLoadRoute();
    expectWithin(route.distanceM, 1680, 16.8);
    expect(computeDistanceM(points[0]!, fix)).toBeLessThan(5);
  });

  it('drops a first fix that is 100 m off', async () => {
    const { walker, location, stopAndLoadRoute } = await startTestRecording();
    const fix = walker.createFix();
    await location.deliverFixes([{ ...fix, ...offsetPosition(fix, 0, 100) }]);

    walker.generateFixes(4, { speedMps: 0 });
    await walker.walk(101);

    expectWithin((await stopAndLoadRoute()).route.distanceM, 140, 1);
  });

  it('keeps a walk whose fixes are each over 250 m apart', async () => {
    const { walker, location, stopAndLoadRoute } = await startTestWalk();

    for (let fixIndex = 0; fixIndex < 5; fixIndex++) {
      await location.deliverFixes(walker.generateFixes(200).slice(-1));
    }
    await walker.walk(1);

    expectWithin((await stopAndLoadRoute()).route.distanceM, 1400, 2);
  });

  describe.each([1, 2, 250, 499])('with the outlier at index %i', (outlierIndex) => {
    it.each([
      ['45 m aside', (fix: LocationFix) => offsetPosition(fix, 0, 45)],
      ['200 m aside', (fix: LocationFix) => offsetPosition(fix, 0, 200)],
      ['at (0, 0)', () => ({ lat: 0, lon: 0 })],
    ])('R7: drops one fix %s', async (_, getOutlier) => {
      const { walker, stopAndLoadRoute } = await startTestRecording();

      await walker.walk(500, {
        batchSize: 5,
        distortFix: (fix, index) => (index === outlierIndex ? getOutlier(fix) : {}),
      });

      const { route } = await stopAndLoadRoute();
      expectWithin(route.distanceM, 700, 14);
      expect(route.maxSpeedMps).toBeLessThan(2);
    });
  });

  it('R8: ignores a batch that is delivered twice', async () => {
    const { walker, location, stopAndLoadRoute } = await startTestWalk();

    for (let batchIndex = 0; batchIndex < 10; batchIndex++) {
      const batch = walker.generateFixes(10);
      await location.deliverFixes(batch);
      await location.deliverFixes(batch);
    }

    const { route, points } = await stopAndLoadRoute();
    expect(new Set(points.map((point) => point.t)).size).toBe(points.length);
    expectWithin(route.distanceM, 140, 2.8);
  });

  it('R8: does not double back when two batches are swapped', async () => {
    const { walker, location, stopAndLoadRoute } = await startTestWalk();
    await walker.walk(40);

    const [firstBatch, secondBatch] = [walker.generateFixes(10), walker.generateFixes(10)];
    await location.deliverFixes(secondBatch);
    await location.deliverFixes(firstBatch);
    await walker.walk(40);

    expectWithin((await stopAndLoadRoute()).route.distanceM, 140, 2.8);
  });

  it('sorts the fixes of a batch by time', async () => {
    const { walker, location, stopAndLoadRoute } = await startTestWalk();

    await location.deliverFixes(walker.generateFixes(30).reverse());

    expect((await stopAndLoadRoute()).points).toHaveLength(6);
  });
});

describe('point selection', () => {
  it('stores a point every 5 s while the walker is moving', async () => {
    const { walker, stopAndLoadRoute } = await startTestWalk();

    await walker.walk(30);

    const { route, points } = await stopAndLoadRoute();
    expect(points.map(({ t }) => (t - route.startedAt) / 1000)).toEqual([0, 10, 15, 20, 25, 30]);
  });

  it.each([
    { speedMps: null, autoPause: false },
    { speedMps: null, autoPause: true },
    { speedMps: 0.29, autoPause: false },
    { speedMps: 0.29, autoPause: true },
  ])('R1: counts under 15 m for 10 minutes of noise with %p', async ({ speedMps, autoPause }) => {
    const { walker, stopAndLoadRoute } = await startTestRecording({ autoPause });

    await walker.stand(600, {
      distortFix: (fix, index) => ({ ...scatterPosition(fix, index), accuracyM: 10, speedMps }),
    });

    expect((await stopAndLoadRoute()).route.distanceM).toBeLessThan(15);
  });

  it.each([
    { firstLegS: 20, standS: 0 },
    { firstLegS: 12, standS: 0 },
    { firstLegS: 3, standS: 0 },
    { firstLegS: 20, standS: 90 },
    { firstLegS: 7, standS: 90 },
  ])('R4: counts slow lengths of a 10 m path with %p', async ({ firstLegS, standS }) => {
    const { walker, stopAndLoadRoute } = await startTestRecording({ autoPause: true });
    await walker.stand(standS);

    await walker.walk(firstLegS, { speedMps: 0.5 });
    for (let elapsedS = firstLegS, legIndex = 1; elapsedS < 600; elapsedS += 20, legIndex++) {
      const headingDegrees = 90 + legIndex * 180;
      await walker.walk(Math.min(20, 600 - elapsedS), { speedMps: 0.5, headingDegrees });
    }

    expectWithin((await stopAndLoadRoute()).route.distanceM, 300, 30);
  });

  it.each([0.5, 0.8])('does not count position noise at %p m/s as distance', async (speedMps) => {
    const { walker, stopAndLoadRoute } = await startTestWalk();

    await walker.walk(600, { speedMps, distortFix: jitterPosition });

    expectWithin((await stopAndLoadRoute()).route.distanceM, 600 * speedMps, 60 * speedMps);
  });

  it.each([0, -1, null])('R5: follows a walk whose speed field is always %p', async (speedMps) => {
    const { walker, location, stopAndLoadRoute } = await startTestRecording({ autoPause: true });

    await location.deliverFixes([{ ...walker.createFix(), speedMps }]);
    await walker.walk(300, { distortFix: () => ({ speedMps }) });

    const { route, pauses } = await stopAndLoadRoute();
    expectWithin(route.distanceM, 420, 5);
    expectWithin(route.maxSpeedMps, 1.4, 0.01);
    expect(pauses).toEqual([]);
  });

  it('R10: ends the line at the last fix when Stop comes in mid-stride', async () => {
    const { walker, stopAndLoadRoute } = await startTestWalk();

    await walker.walk(33);

    expect((await stopAndLoadRoute()).points.at(-1)).toMatchObject(walker.position);
  });

  it('stores the position at which the walker stops', async () => {
    const { walker, loadRoute } = await startTestWalk();

    await walker.walk(33);
    await walker.stand(5);

    expect((await loadRoute()).points.at(-1)).toMatchObject(walker.position);
  });

  it('R11: takes the short way across the antimeridian', async () => {
    const { walker, location, stopAndLoadRoute } = await startTestRecording();
    walker.position = { lat: -16.8, lon: 179.9995 };

    await location.deliverFixes([walker.createFix()]);
    await walker.walk(76);

    const { route, points } = await stopAndLoadRoute();
    const [west, , east] = parseRouteBounds(route)!;
    const longitudes = buildSpeedRuns(points).flatMap((run) => run.coordinates.map(([lon]) => lon));
    expectWithin(route.distanceM, 106, 1);
    expect(east - west).toBeCloseTo(0.001, 5);
    expect(Math.max(...longitudes) - Math.min(...longitudes)).toBeCloseTo(0.001, 5);
  });

  it.each([12, 35])('R18: records a ride at %i m/s in the fastest band', async (speedMps) => {
    const { walker, stopAndLoadRoute } = await startTestWalk();

    await walker.walk(60);
    await walker.walk(120, { speedMps });
    await walker.walk(60);

    const { route, points } = await stopAndLoadRoute();
    expectWithin(route.distanceM, 168 + 120 * speedMps, 1);
    expect(buildSpeedRuns(points).map((run) => run.band)).toContain('veryFast');
  });
});
