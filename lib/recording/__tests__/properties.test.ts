import fc from 'fast-check';

import { FREE_RECORDING_DURATION_MS } from '@/lib/billing/freeTier';
import { computeRouteTotals } from '@/lib/routes/routeTotals';
import type { Settings } from '@/lib/settings/settings';
import { offsetPosition } from '@/lib/track/geodesy';
import { startTestRecording, type TestRecorder } from '@/test/helpers/testRecorder';

const RUN_COUNT = 60;

const stepArbitrary = fc.oneof(
  {
    weight: 6,
    arbitrary: fc.record({
      type: fc.constant('fixes'),
      durationS: fc.constantFrom(1, 2, 5, 12, 70),
      speedMps: fc.constantFrom(0, 0, 0.2, 0.5, 1.4, 12, 35, 80),
      headingDegrees: fc.integer({ min: 0, max: 359 }),
      offsetM: fc.constantFrom(0, 0, 0, 40, 300, 10_000),
      timeOffsetMs: fc.constantFrom(0, 0, 0, 0.5, -8_000, 30_000, 600_000, -600_000),
      fields: fc.constantFrom({}, {}, {}, { speedMps: null }, { speedMps: NaN }, { accuracyM: 60 }),
      /** Holds the fixes back until the next delivery. */
      isDeferred: fc.boolean(),
    }),
  },
  {
    weight: 3,
    arbitrary: fc.record({
      type: fc.constantFrom('pause', 'resume', 'checkTime', 'failWrite', 'unlock'),
    }),
  },
  fc.record({
    type: fc.constant('moveClock'),
    durationMs: fc.constantFrom(-3_600_000, -2_000, 500, 90_000, 1_000_000),
  }),
  fc.record({
    type: fc.constant('relaunch'),
    lifecycleState: fc.constantFrom('active', 'background'),
  }),
);

const scenarioArbitrary = fc.record({
  autoPause: fc.boolean(),
  fullUnlocked: fc.boolean(),
  steps: fc.array(stepArbitrary, { maxLength: 40, size: 'max' }),
});

type Step = typeof stepArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

async function runSteps(context: TestRecorder, steps: Step[]) {
  const { walker, location, clock, faults } = context;
  const deferredFixes = [];
  for (const step of steps) {
    if (step.type === 'fixes') {
      const fixes = walker.generateFixes(step.durationS, {
        ...step,
        distortFix: (fix) => ({
          ...offsetPosition(fix, 0, step.offsetM),
          ...step.fields,
          t: fix.t + step.timeOffsetMs,
        }),
      });
      deferredFixes.push(...fixes);
      if (!step.isDeferred) await location.deliverFixes(deferredFixes.splice(0));
    } else if (step.type === 'moveClock') clock.advanceTime(step.durationMs);
    else if (step.type === 'failWrite') faults.scheduleFault('fail');
    else if (step.type === 'unlock')
      await Promise.allSettled([context.settings.updateSettings({ fullUnlocked: true })]);
    else if (step.type === 'relaunch') await context.relaunchRecorder(step.lifecycleState);
    else await Promise.allSettled([context.recorder[step.type]('manual')]);
  }
  faults.reset();
}

async function recordScenario(
  settings: Pick<Settings, 'autoPause' | 'fullUnlocked'>,
  steps: Step[],
) {
  const context = await startTestRecording(settings);
  await runSteps(context, steps);
  const { route, points, pauses } = await context.stopAndLoadRoute();
  return {
    ...context.settings.store.getState(),
    route: { ...route, endedAt: route.endedAt! },
    points,
    pauses,
    state: context.getState(),
  };
}

/** Checks `assertion` on the route that each of the seeded scenarios records. */
function assertProperty(assertion: (result: Awaited<ReturnType<typeof recordScenario>>) => void) {
  return fc.assert(
    fc.asyncProperty(scenarioArbitrary, async ({ steps, ...settings }) =>
      assertion(await recordScenario(settings, steps)),
    ),
    { seed: 7, numRuns: RUN_COUNT },
  );
}

describe('over random fixes, commands, faults and relaunches', () => {
  it('moving plus paused time equals the total', () =>
    assertProperty(({ route }) => {
      expect(route.movingS + route.pausedS).toBeCloseTo((route.endedAt - route.startedAt) / 1000);
    }));

  it('no total is negative or NaN', () =>
    assertProperty(({ route: { distanceM, movingS, pausedS, maxSpeedMps, avgSpeedMps } }) => {
      for (const total of [distanceM, movingS, pausedS, maxSpeedMps, avgSpeedMps]) {
        expect(total).toBeGreaterThanOrEqual(0);
        expect(total).toBeLessThan(Infinity);
      }
    }));

  it('the stored totals equal the totals recomputed from the rows', () =>
    assertProperty(({ route, points, pauses }) => {
      expect(route).toMatchObject(computeRouteTotals(route, points, pauses));
    }));

  it('the live distance equals the stored distance', () =>
    assertProperty(({ route, state }) => {
      expect(state).toMatchObject({ distanceM: expect.closeTo(route.distanceM) });
    }));

  it('pauses lie within the route, in order and without overlap', () =>
    assertProperty(({ route, pauses }) => {
      const pauseTimes = pauses.flatMap(({ start, end }) => [start, end!]);
      const times = [route.startedAt, ...pauseTimes, route.endedAt];
      expect(times).toEqual([...times].sort((a, b) => a - b));
    }));

  it('points lie within the route, each later than the one before', () =>
    assertProperty(({ route, points }) => {
      const times = [route.startedAt - 1, ...points.map(({ t }) => t), route.endedAt + 1];
      expect(times).toEqual([...new Set(times)].sort((a, b) => a - b));
    }));

  it('no line is drawn during a pause', () =>
    assertProperty(({ points, pauses }) => {
      const linesInPauses = points.filter((point, index) => {
        const previous = points[index - 1];
        return (
          previous?.segmentIndex === point.segmentIndex &&
          pauses.some(({ start, end }) => previous.t < end! && point.t > start)
        );
      });
      expect(linesInPauses).toEqual([]);
    }));

  it('a free route lasts at most 20 minutes', () =>
    assertProperty(({ route, fullUnlocked }) => {
      const limitMs = fullUnlocked ? Infinity : FREE_RECORDING_DURATION_MS;
      expect(route.endedAt - route.startedAt).toBeLessThanOrEqual(limitMs);
    }));
});
