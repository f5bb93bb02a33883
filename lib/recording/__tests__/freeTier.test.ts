import { insertSyntheticRoute } from '@/test/helpers/testJournal';
import { createTestRecorder, startTestWalk } from '@/test/helpers/testRecorder';

const MINUTE_MS = 60_000;
const FREE_TIER = { fullUnlocked: false };

describe('the time limit', () => {
  it('counts paused time', async () => {
    const { recorder, clock } = await startTestWalk(FREE_TIER);
    await recorder.pause('manual');

    clock.advanceTime(5 * MINUTE_MS);

    expect(recorder.getLiveReadings()?.remainingS).toBe(15 * 60);
  });

  it('does not vibrate before 2 minutes are left', async () => {
    const { walker, haptics } = await startTestWalk(FREE_TIER);

    await walker.walk(18 * 60 - 1, { batchSize: 60 });

    expect(haptics.playedPatterns).toEqual([]);
  });

  it('vibrates once from 2 minutes left, across background runtimes', async () => {
    const context = await startTestWalk(FREE_TIER);

    for (let minuteIndex = 0; minuteIndex < 19; minuteIndex++) {
      await context.relaunchRecorder('background');
      await context.walker.walk(60, { batchSize: 60 });
    }

    expect(context.haptics.playedPatterns).toEqual(['warning']);
  });

  it('stops the route at 20:00 when no fix arrives', async () => {
    const { recorder, clock, getState } = await startTestWalk(FREE_TIER);

    clock.advanceTime(20 * MINUTE_MS);
    await recorder.checkTime();

    expect(getState()).toMatchObject({ status: 'stopped', stopReason: 'timeLimit' });
  });

  it('stops the route on return to the foreground', async () => {
    const { recorder, clock, lifecycle, loadRoute } = await startTestWalk(FREE_TIER);
    lifecycle.setState('background');

    clock.advanceTime(45 * MINUTE_MS);
    lifecycle.setState('active');
    await recorder.refreshLocation();

    expect((await loadRoute()).route.movingS).toBe(20 * 60);
  });

  describe('F1: when it passes while the phone is locked and the next fixes arrive at 23:00', () => {
    async function passLimitWhileLocked() {
      const context = await startTestWalk(FREE_TIER);
      await context.walker.walk(19 * 60, { batchSize: 60 });
      const lateFixes = context.walker.generateFixes(4 * 60);
      await context.relaunchRecorder('background');
      await context.location.deliverFixes(lateFixes);
      return { ...context, ...(await context.loadRoute()) };
    }

    it('ends the route at exactly 20:00', async () => {
      const { route } = await passLimitWhileLocked();

      expect(route.endedAt).toBe(route.startedAt + 20 * MINUTE_MS);
    });

    it('keeps the points up to 20:00 and no later one', async () => {
      const { route, points } = await passLimitWhileLocked();

      expect(points.at(-1)!.t).toBe(route.endedAt);
    });

    it('stops location updates', async () => {
      expect((await passLimitWhileLocked()).location.isUpdating).toBe(false);
    });
  });

  it('F3: is lifted by a purchase at 19:00', async () => {
    const { recorder, walker, settings, getState } = await startTestWalk(FREE_TIER);
    await walker.walk(19 * 60, { batchSize: 60 });

    await settings.updateSettings({ fullUnlocked: true });
    await walker.walk(5 * 60, { batchSize: 60 });

    expect(getState()).toMatchObject({ status: 'recording', isLimitNear: false });
    expect(recorder.getLiveReadings()?.remainingS).toBeNull();
  });

  it('is lifted by a purchase made while the route is interrupted', async () => {
    const context = await startTestWalk(FREE_TIER);
    context.clock.advanceTime(30 * MINUTE_MS);
    await context.relaunchRecorder();

    await context.settings.updateSettings({ fullUnlocked: true });

    expect(context.recorder.getLiveReadings()?.remainingS).toBeNull();
  });

  it('is not set by an unlock that is lost in mid-walk, even after a relaunch', async () => {
    const context = await startTestWalk();

    await context.settings.updateSettings(FREE_TIER);
    await context.relaunchRecorder();
    await context.walker.walk(25 * 60, { batchSize: 60 });

    expect(context.getState().status).toBe('recording');
  });
});

describe('a route that the time limit stopped', () => {
  async function stopAtLimit() {
    const context = await startTestWalk(FREE_TIER);
    await context.walker.walk(23 * 60, { batchSize: 60 });
    return context;
  }

  it('cannot be resumed on the free tier', async () => {
    const { recorder } = await stopAtLimit();

    expect(await recorder.resume()).toBe(false);
  });

  it('resumes after a purchase, with the time in between as a pause', async () => {
    const { recorder, settings, walker, stopAndLoadRoute } = await stopAtLimit();
    await settings.updateSettings({ fullUnlocked: true });

    await recorder.resume();
    await walker.walk(101);

    const { route } = await stopAndLoadRoute();
    expect(route).toMatchObject({ pausedS: 180, movingS: 1301 });
    expect(route.distanceM).toBeCloseTo(1300 * 1.4, 0);
  });

  it('has no endedAt once it has resumed', async () => {
    const { recorder, settings, loadRoute } = await stopAtLimit();
    await settings.updateSettings({ fullUnlocked: true });

    await recorder.resume();

    expect((await loadRoute()).route.endedAt).toBeNull();
  });
});

describe('the route limit', () => {
  it('refuses to start a second route', async () => {
    const { recorder, journal } = await createTestRecorder(FREE_TIER);
    await insertSyntheticRoute(journal, { id: 'saved' });

    await expect(recorder.start()).rejects.toMatchObject({ code: 'routeLimitReached' });
  });

  it('keeps a free walk unsaved when another route was added meanwhile', async () => {
    const { recorder, journal, getState } = await startTestWalk(FREE_TIER);
    await insertSyntheticRoute(journal, { id: 'imported' });

    await expect(recorder.stopAndSave()).rejects.toMatchObject({ code: 'routeLimitReached' });
    expect(getState().status).toBe('stopped');
  });

  it('saves a walk whose unlock was lost in mid-walk', async () => {
    const { recorder, journal, settings } = await startTestWalk();
    await insertSyntheticRoute(journal, { id: 'saved' });
    await settings.updateSettings(FREE_TIER);

    expect(await recorder.stopAndSave()).toEqual(expect.any(String));
  });
});
