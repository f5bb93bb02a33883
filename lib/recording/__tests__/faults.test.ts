import { computeRouteTotals } from '@/lib/routes/routeTotals';
import { runWithFaultAtEachWrite } from '@/test/helpers/testJournal';
import { attachTestRecorder, expectWithin, startTestWalk } from '@/test/helpers/testRecorder';

describe('a failed write', () => {
  it('is published while writes fail', async () => {
    const { walker, faults, getState } = await startTestWalk();

    faults.scheduleFault('kill');
    await walker.walk(5);

    expect(getState()).toMatchObject({ status: 'recording', hasWriteFailed: true });
  });

  it('loses no fix once writes succeed again', async () => {
    const { walker, faults, getState, loadRoute } = await startTestWalk();
    faults.scheduleFault('kill');
    await walker.walk(59);

    faults.reset();
    await walker.walk(1);

    expect((await loadRoute()).points).toHaveLength(12);
    expect(getState()).toMatchObject({ hasWriteFailed: false });
  });

  it('rejects a command and leaves the status unchanged', async () => {
    const { recorder, faults, getState } = await startTestWalk();

    faults.scheduleFault('fail');

    await expect(recorder.pause('manual')).rejects.toThrow('ENOSPC');
    expect(getState().status).toBe('recording');
  });

  it('lets Stop be repeated', async () => {
    const { recorder, walker, faults, stopAndLoadRoute } = await startTestWalk();
    await walker.walk(33);
    faults.scheduleFault('fail', 2);
    await expect(recorder.stop()).rejects.toThrow('ENOSPC');

    const { route } = await stopAndLoadRoute();

    expectWithin(route.distanceM, 33 * 1.4, 0.1);
  });
});

describe.each(['fail', 'kill'] as const)('after a %s fault at any write of a walk', (mode) => {
  it('saves a consistent route with all the distance that was published', () =>
    runWithFaultAtEachWrite(mode, async (testJournal) => {
      const context = await attachTestRecorder(testJournal);
      const { recorder, walker } = context;
      let publishedDistanceM: number | null = null;
      recorder.store.subscribe((state) => {
        if (state.status !== 'idle') publishedDistanceM = state.distanceM;
      });
      return {
        async operation() {
          await recorder.start();
          await walker.walk(24, { batchSize: 12 });
          await recorder.pause('manual');
          await walker.walk(5, { batchSize: 5 });
          await recorder.resume();
          await walker.walk(24, { batchSize: 12 });
          await recorder.stopAndSave();
        },
        async verify() {
          context.clock.advanceTime(3_600_000);
          await context.relaunchRecorder();
          await context.recorder.stopAndSave();
          if (publishedDistanceM === null) {
            expect(await context.journal.database.selectAll('SELECT id FROM routes')).toEqual([]);
            return;
          }
          const { route, points, pauses } = await context.loadRoute();
          const totals = computeRouteTotals({ ...route, endedAt: route.endedAt! }, points, pauses);
          expect(route).toMatchObject({ ...totals, status: 'saved' });
          expect(route.distanceM).toBeGreaterThanOrEqual(publishedDistanceM);
        },
      };
    }));

  it('has the stopped route whole, or not at all, when Discard was under way', () =>
    runWithFaultAtEachWrite(mode, async (testJournal) => {
      const context = await attachTestRecorder(testJournal);
      await context.recorder.start();
      await context.walker.walk(30, { batchSize: 30 });
      const { points } = await context.stopAndLoadRoute();
      return {
        operation: context.recorder.discard,
        async verify(hasSucceeded) {
          await context.relaunchRecorder();
          const rows = await context.journal.database.selectAll('SELECT id FROM track_points');
          expect(context.getState().status).toBe(hasSucceeded ? 'idle' : 'stopped');
          expect(rows).toHaveLength(hasSucceeded ? 0 : points.length);
        },
      };
    }));
});
