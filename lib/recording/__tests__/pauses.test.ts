import { offsetPosition } from '@/lib/track/geodesy';
import { buildSpeedRuns } from '@/lib/track/speedRuns';
import { expectWithin, startTestRecording, startTestWalk } from '@/test/helpers/testRecorder';

const MINUTE_MS = 60_000;
const omitSpeed = () => ({ speedMps: null });

describe('manual pause', () => {
  it('R9: counts no distance and draws no line across a pause', async () => {
    const { recorder, walker, location, stopAndLoadRoute } = await startTestWalk();

    await walker.walk(74, { speedMps: 1.5 });
    await recorder.pause('manual');
    await walker.walk(200, { speedMps: 10 });
    walker.generateFixes(1, { speedMps: 0 });
    await recorder.resume();
    await location.deliverFixes([walker.createFix(1.5)]);
    await walker.walk(74, { speedMps: 1.5 });

    const { route, points } = await stopAndLoadRoute();
    expectWithin(route.distanceM, 222, 0.5);
    expect(new Set(points.map((point) => point.segmentIndex)).size).toBe(2);
    const [firstRun, secondRun] = buildSpeedRuns(points);
    expect(secondRun!.coordinates[0]).not.toEqual(firstRun!.coordinates.at(-1));
  });

  it('starts a new segment after a pause in which no fix arrived', async () => {
    const { recorder, walker, stopAndLoadRoute } = await startTestWalk();

    await walker.walk(20);
    await recorder.pause('manual');
    walker.generateFixes(60);
    await recorder.resume();
    await walker.walk(21);

    expectWithin((await stopAndLoadRoute()).route.distanceM, 56, 0.1);
  });

  it('keeps fixes from before a pause that arrive after it began', async () => {
    const { recorder, walker, location, stopAndLoadRoute } = await startTestWalk();
    await walker.walk(20);
    const bufferedFixes = walker.generateFixes(5);

    await recorder.pause('watch');
    await location.deliverFixes([...bufferedFixes, ...walker.generateFixes(5)]);

    expectWithin((await stopAndLoadRoute()).route.distanceM, 35, 0.1);
  });

  it('drops fixes from within a pause that arrive after it ended', async () => {
    const { recorder, walker, location, stopAndLoadRoute } = await startTestWalk();
    await recorder.pause('watch');
    const bufferedFixes = walker.generateFixes(20);

    await recorder.resume();
    await location.deliverFixes(bufferedFixes);

    expect((await stopAndLoadRoute()).route.distanceM).toBe(0);
  });

  it('closes an open pause at Stop', async () => {
    const { recorder, clock, stopAndLoadRoute } = await startTestWalk();
    await recorder.pause('watch');

    clock.advanceTime(MINUTE_MS);

    const { route, pauses } = await stopAndLoadRoute();
    expect(pauses).toEqual([{ start: route.startedAt, end: route.endedAt, source: 'watch' }]);
  });

  it('keeps location updates running', async () => {
    const { recorder, location } = await startTestWalk();

    await recorder.pause('manual');

    expect(location.isUpdating).toBe(true);
  });
});

describe('auto-pause', () => {
  it.each([
    ['a reported speed', undefined, 10],
    ['no reported speed', omitSpeed, 25],
  ])('R2: pauses for a stand of 120 s with %s', async (_, distortFix, toleranceS) => {
    const { walker, stopAndLoadRoute } = await startTestRecording({ autoPause: true });

    await walker.walk(103, { distortFix });
    await walker.stand(120, { distortFix });
    await walker.walk(100, { distortFix });

    const { route, pauses } = await stopAndLoadRoute();
    expect(pauses).toMatchObject([{ source: 'auto' }]);
    expectWithin(route.pausedS, 120, toleranceS);
  });

  it('R3: closes for a walker who never reaches 0.8 m/s', async () => {
    const { walker, stopAndLoadRoute } = await startTestRecording({ autoPause: true });

    await walker.stand(90);
    await walker.walk(600, { speedMps: 0.5 });

    const { route } = await stopAndLoadRoute();
    expectWithin(route.distanceM, 300, 10);
    expectWithin(route.movingS, 600, 15);
  });

  it.each([
    [59, 'recording'],
    [60, 'paused'],
  ])('after a stand of %i s has the status %s', async (standS, status) => {
    const { walker, getState } = await startTestWalk({ autoPause: true });
    await walker.walk(30);

    await walker.stand(standS);

    expect(getState().status).toBe(status);
  });

  it('closes on the first fix over 0.8 m/s', async () => {
    const { walker, getState } = await startTestWalk({ autoPause: true });
    await walker.stand(90);

    await walker.walk(1, { speedMps: 0.81 });

    expect(getState().status).toBe('recording');
  });

  it('does not close for one outlier', async () => {
    const { walker, getState } = await startTestWalk({ autoPause: true });
    await walker.stand(90);

    await walker.stand(5, {
      distortFix: (fix, index) => (index === 2 ? offsetPosition(fix, 60, 0) : {}),
    });

    expect(getState().status).toBe('paused');
  });

  it('does not open for a slow walker whose reported speed is 0', async () => {
    const { walker, stopAndLoadRoute } = await startTestWalk({ autoPause: true });

    await walker.walk(600, { speedMps: 0.35, distortFix: () => ({ speedMps: 0 }) });

    expect((await stopAndLoadRoute()).pauses).toEqual([]);
  });

  it.each([
    ['after the pause opened', 90],
    ['before the pause opened', 0],
  ])('covers a rest indoors when usable fixes ceased %s', async (_, standS) => {
    const { walker, stopAndLoadRoute } = await startTestWalk({ autoPause: true });
    await walker.walk(60);
    await walker.stand(standS);

    await walker.stand(600, { batchSize: 5, distortFix: () => ({ accuracyM: 80 }) });
    await walker.walk(60);

    expectWithin((await stopAndLoadRoute()).route.pausedS, standS + 600, 2);
  });

  it('stays open through an hour with no fix, however far the walker went', async () => {
    const { walker, stopAndLoadRoute } = await startTestWalk({ autoPause: true });
    await walker.stand(90);

    walker.generateFixes(3600);
    await walker.walk(60);

    expectWithin((await stopAndLoadRoute()).route.movingS, 60, 2);
  });

  it('does not open for a walk through a tunnel', async () => {
    const { walker, stopAndLoadRoute } = await startTestWalk({ autoPause: true });
    await walker.walk(60);

    walker.generateFixes(120);
    await walker.walk(60);

    expect((await stopAndLoadRoute()).pauses).toEqual([]);
  });

  it('is off by default', async () => {
    const { walker, stopAndLoadRoute } = await startTestWalk();

    await walker.stand(120);

    expect((await stopAndLoadRoute()).pauses).toEqual([]);
  });

  it('never closes a manual pause that took over from it', async () => {
    const { recorder, walker, getState } = await startTestWalk({ autoPause: true });
    await walker.stand(90);

    await recorder.pause('manual');
    await walker.walk(60);

    expect(getState()).toMatchObject({ status: 'paused', pauseSource: 'manual' });
  });

  it('starts a new segment when the user resumes at the time of the last fix', async () => {
    const { recorder, walker, stopAndLoadRoute } = await startTestWalk({ autoPause: true });
    await walker.stand(70);

    await recorder.resume();
    await walker.walk(1);

    expect((await stopAndLoadRoute()).points.map((point) => point.segmentIndex)).toEqual([0, 1]);
  });

  it('waits another 60 s after the user resumes', async () => {
    const { recorder, walker, getState } = await startTestWalk({ autoPause: true });
    await walker.stand(90);

    await recorder.resume();
    await walker.stand(59);

    expect(getState().status).toBe('recording');
  });
});

describe('gaps', () => {
  it('keeps the segment across a gap of 15 minutes', async () => {
    const { walker, stopAndLoadRoute } = await startTestWalk();
    await walker.walk(30);

    walker.generateFixes(15 * 60 - 1);
    await walker.walk(31);

    const { route } = await stopAndLoadRoute();
    expect(route.pausedS).toBe(0);
    expectWithin(route.distanceM, 960 * 1.4, 1);
  });

  it('turns a longer gap into an automatic pause', async () => {
    const { walker, stopAndLoadRoute } = await startTestWalk();
    await walker.walk(30);

    walker.generateFixes(15 * 60);
    await walker.walk(31);

    const { route, pauses } = await stopAndLoadRoute();
    expect(pauses).toEqual([
      { start: route.startedAt + 30_000, end: route.startedAt + 931_000, source: 'auto' },
    ]);
    expectWithin(route.distanceM, 84, 0.1);
  });

  it('makes no pause in a walk with no track', async () => {
    const { walker, clock, stopAndLoadRoute } = await startTestRecording();
    const distortFix = () => ({ accuracyM: 2000 });

    await walker.walk(1, { distortFix });
    clock.advanceTime(30 * MINUTE_MS);
    await walker.walk(1, { distortFix });

    expect((await stopAndLoadRoute()).pauses).toEqual([]);
  });
});
