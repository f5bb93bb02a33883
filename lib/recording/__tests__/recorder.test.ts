import {
  createTestRecorder,
  expectWithin,
  startTestRecording,
  startTestWalk,
} from '@/test/helpers/testRecorder';

describe('commands', () => {
  it('R17: creates one route when Start arrives twice at once', async () => {
    const { recorder, journal } = await createTestRecorder();

    expect(await Promise.all([recorder.start(), recorder.start()])).toEqual([true, false]);
    expect(await journal.database.selectAll('SELECT id FROM routes')).toHaveLength(1);
  });

  it('R17: opens one interval when Pause arrives twice at once', async () => {
    const { recorder, loadRoute } = await startTestWalk();

    await Promise.all([recorder.pause('manual'), recorder.pause('watch')]);

    expect((await loadRoute()).pauses).toMatchObject([{ source: 'manual' }]);
  });

  it('R17: stops once when Stop arrives twice at once', async () => {
    const { recorder } = await startTestWalk();

    expect(await Promise.all([recorder.stop(), recorder.stop()])).toEqual([true, false]);
  });

  it('ignores Resume when no pause is open', async () => {
    const { recorder } = await startTestWalk();

    expect(await recorder.resume()).toBe(false);
  });

  it('ignores Resume after Stop', async () => {
    const { recorder } = await startTestWalk();
    await recorder.stop();

    expect(await recorder.resume()).toBe(false);
  });

  it('stores the status paused for a paused route', async () => {
    const { recorder, loadRoute } = await startTestWalk();

    await recorder.pause('manual');

    expect((await loadRoute()).route.status).toBe('paused');
  });

  it('gives haptic feedback on pause, resume and stop', async () => {
    const { recorder, haptics } = await startTestWalk();

    await recorder.pause('manual');
    await recorder.resume();
    await recorder.stop();

    expect(haptics.playedPatterns).toEqual(['impact', 'impact', 'impact']);
  });

  it('stops location updates at Stop', async () => {
    const { recorder, location } = await startTestWalk();

    await recorder.stop();

    expect(location.isUpdating).toBe(false);
  });

  it('saves the title and the description', async () => {
    const { recorder, loadRoute } = await startTestWalk();
    await recorder.stop();

    await recorder.save({ title: 'Canal', description: 'Frost' });

    expect((await loadRoute()).route).toMatchObject({
      status: 'saved',
      title: 'Canal',
      description: 'Frost',
    });
  });

  it('titles a route with its date and time when the watch ends it', async () => {
    const { recorder, loadRoute } = await startTestWalk();

    await recorder.stopAndSave();

    const { route } = await loadRoute();
    expect(route.status).toBe('saved');
    expect(route.title).toMatch(/^10 January 2027, 0?8:12$/);
  });

  it.each(['routes', 'track_points', 'recorder_state'])(
    'leaves no row in %s after Discard',
    async (tableName) => {
      const { recorder, journal } = await startTestWalk();
      await recorder.stop();

      await recorder.discard();

      expect(await journal.database.selectAll(`SELECT * FROM ${tableName}`)).toEqual([]);
    },
  );
});

describe('location access', () => {
  it.each([
    ['servicesOff', { areServicesEnabled: false }],
    ['denied', { foreground: 'denied' }],
    ['approximate', { isPrecise: false }],
    ['foregroundOnly', { background: 'undetermined' }],
  ] as const)('starts a walk and reports the problem %s', async (locationProblem, access) => {
    const { recorder, location, getState } = await createTestRecorder();
    Object.assign(location.access, access);

    await recorder.start();

    expect(getState()).toMatchObject({ status: 'recording', locationProblem });
  });

  it('starts a walk when the location service rejects', async () => {
    const { recorder, location, getState } = await createTestRecorder();
    location.startUpdates = () => Promise.reject(new Error('Service unavailable'));

    await recorder.start();

    expect(getState()).toMatchObject({ status: 'recording', locationProblem: 'startFailed' });
  });

  it('starts the updates when the user returns from granting the permission', async () => {
    const { recorder, location, lifecycle } = await createTestRecorder();
    location.access.foreground = 'denied';
    await recorder.start();

    lifecycle.setState('background');
    location.access.foreground = 'granted';
    lifecycle.setState('active');
    await recorder.checkTime();

    expect(location.isUpdating).toBe(true);
  });
});

describe('live readings', () => {
  it.each([
    [59, 'waiting'],
    [120, 'notFound'],
  ])('R16: after %i s with no fix reports the signal as %s', async (elapsedS, signalQuality) => {
    const { recorder, clock } = await startTestRecording();

    clock.advanceTime(elapsedS * 1000);

    expect(recorder.getLiveReadings()).toMatchObject({ elapsedS, signalQuality });
  });

  it('R16: saves a walk that received no fix', async () => {
    const { recorder, clock, loadRoute } = await startTestRecording();
    clock.advanceTime(120_000);

    await recorder.stopAndSave();

    expect((await loadRoute()).route).toMatchObject({
      status: 'saved',
      distanceM: 0,
      movingS: 120,
    });
  });

  it.each([
    [15, 'good'],
    [16, 'weak'],
    [80, 'weak'],
  ])('reports an accuracy of %i m as %s', async (accuracyM, signalQuality) => {
    const { recorder, walker } = await startTestWalk();

    await walker.walk(1, { distortFix: () => ({ accuracyM }) });

    expect(recorder.getLiveReadings()).toMatchObject({ accuracyM, signalQuality });
  });

  it('reports the signal as lost, with no speed, after 20 s with no fix', async () => {
    const { recorder, clock } = await startTestWalk();

    clock.advanceTime(21_000);

    expect(recorder.getLiveReadings()).toMatchObject({ signalQuality: 'lost', speedMps: null });
  });

  it('derives the speed from displacement when none is reported', async () => {
    const { recorder, walker } = await startTestRecording();

    await walker.walk(30, { distortFix: () => ({ speedMps: null }) });

    expectWithin(recorder.getLiveReadings()!.speedMps!, 1.4, 0.01);
  });
});

describe('getCurrentStamp', () => {
  it('holds the time, position, distance and speed', async () => {
    const { recorder, walker, clock } = await startTestWalk();

    await walker.walk(100);

    expect(recorder.getCurrentStamp()).toEqual({
      ...walker.position,
      t: clock.getTimeMs(),
      distanceM: expect.closeTo(140),
      speedMps: 1.4,
    });
  });

  it('has no position before the first fix', async () => {
    const { recorder } = await startTestRecording();

    expect(recorder.getCurrentStamp()).toMatchObject({ lat: null, lon: null, distanceM: null });
  });

  it('follows the walker during a pause', async () => {
    const { recorder, walker } = await startTestWalk();
    await recorder.pause('manual');

    await walker.walk(30);

    expect(recorder.getCurrentStamp()).toMatchObject(walker.position);
  });

  it('is dated at the end of a stopped route', async () => {
    const { recorder, clock, stopAndLoadRoute } = await startTestWalk();
    const { route } = await stopAndLoadRoute();

    clock.advanceTime(60_000);

    expect(recorder.getCurrentStamp().t).toBe(route.endedAt);
  });
});

describe('library photos', () => {
  it('are scanned on return to the foreground, at stop and at save', async () => {
    const { recorder, lifecycle, addLibraryPhotos } = await startTestWalk();

    lifecycle.setState('background');
    lifecycle.setState('active');
    const routeId = await recorder.stopAndSave();

    expect(addLibraryPhotos.mock.calls).toEqual([[routeId], [routeId], [routeId]]);
  });

  it('do not fail the save when their scan fails', async () => {
    const { recorder, addLibraryPhotos, loadRoute } = await startTestWalk();
    addLibraryPhotos.mockRejectedValue(new Error('Library unavailable'));

    await recorder.stopAndSave();

    expect((await loadRoute()).route.status).toBe('saved');
  });

  it('do not delay Discard while their scan runs', async () => {
    const { recorder, addLibraryPhotos } = await startTestWalk();
    addLibraryPhotos.mockReturnValue(new Promise(() => {}));
    await recorder.stop();

    expect(await recorder.discard()).toBe(true);
  });

  it('do not delay fixes while their scan runs', async () => {
    const { walker, lifecycle, addLibraryPhotos, loadRoute } = await startTestWalk();
    addLibraryPhotos.mockReturnValue(new Promise(() => {}));
    lifecycle.setState('background');
    lifecycle.setState('active');

    await walker.walk(10);

    expect((await loadRoute()).points).toHaveLength(2);
  });
});
