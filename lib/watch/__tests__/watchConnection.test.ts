import { createScriptedWalker } from '@/dev/fakes/scriptedWalker';
import { listAttachments } from '@/lib/attachments/attachmentQueries';
import { getRoute } from '@/lib/routes/routeQueries';
import { listPauseIntervals } from '@/lib/track/trackQueries';
import { createTestDevice, launchServices } from '@/test/helpers/testDevice';

/** A 60 s walk with no UI mounted. */
async function startWalk(initialSettings) {
  const device = await createTestDevice(initialSettings);
  const { recorder, settings, journal } = await launchServices(device);
  await recorder.start();
  await createScriptedWalker(device.clock, device.location.deliverFixes).walk(60);
  const { routeId } = recorder.store.getState();
  const getStatus = () => recorder.store.getState().status;
  return { ...device, recorder, settings, database: journal.database, routeId, getStatus };
}

describe('the state sent to the watch', () => {
  it('is idle before a recording', async () => {
    const device = await createTestDevice();

    await launchServices(device);

    expect(device.watchLink.sentStates.at(-1)).toMatchObject({ status: 'idle', routeId: null });
  });

  it('holds time, distance and status, and no position', async () => {
    const { watchLink, clock, routeId } = await startWalk();

    expect(watchLink.sentStates.at(-1)).toEqual({
      status: 'recording',
      routeId,
      elapsed: 60,
      distance: expect.closeTo(80, -1.2),
      units: 'km',
      sentAt: clock.getTimeMs(),
    });
  });

  it('follows a change of units', async () => {
    const { watchLink, settings } = await startWalk();

    await settings.updateSettings({ units: 'mi' });

    expect(watchLink.sentStates.at(-1).units).toBe('mi');
  });
});

describe('a watch command', () => {
  it('opens a pause with source watch', async () => {
    const { watchLink, database, routeId } = await startWalk();

    await watchLink.emitCommand('pause');

    expect(await listPauseIntervals(database, routeId)).toMatchObject([
      { source: 'watch', end: null },
    ]);
  });

  it('resumes a paused recording', async () => {
    const { watchLink, recorder, getStatus } = await startWalk();
    await recorder.pause('manual');

    expect(await watchLink.emitCommand('resume')).toBe(true);
    expect(getStatus()).toBe('recording');
  });

  it('saves with the default title on End, with no UI mounted', async () => {
    const { watchLink, database, routeId } = await startWalk();

    await watchLink.emitCommand('end');

    expect(await getRoute(database, routeId)).toMatchObject({
      status: 'saved',
      title: expect.stringMatching(/10 Jan.*8:12/),
    });
  });

  it('runs auto-add on End', async () => {
    const { watchLink, photoLibrary, clock, database, routeId } = await startWalk();
    await photoLibrary.takeSystemPhoto({ takenAt: clock.getTimeMs() - 10_000 });

    await watchLink.emitCommand('end');

    expect(await listAttachments(database, routeId)).toMatchObject([{ origin: 'autoAdded' }]);
  });

  it('is applied while the app is locked', async () => {
    const { watchLink, getStatus } = await startWalk({ appLock: true });

    await watchLink.emitCommand('pause');

    expect(getStatus()).toBe('paused');
  });

  it('is not acknowledged when its write fails', async () => {
    const { watchLink, faults } = await startWalk();
    faults.scheduleFault('fail');

    expect(await watchLink.emitCommand('pause')).toBe(false);
  });

  it('F4: is ignored when it arrives late', async () => {
    const { watchLink, clock, getStatus } = await startWalk();

    await watchLink.emitCommand('pause', { expiresAt: clock.getTimeMs() - 1 });

    expect(getStatus()).toBe('recording');
  });

  it('F4: is ignored when it arrives twice', async () => {
    const { watchLink, recorder, getStatus } = await startWalk();
    await watchLink.emitCommand('pause', { id: 'repeated' });
    await recorder.resume();

    await watchLink.emitCommand('pause', { id: 'repeated' });

    expect(getStatus()).toBe('recording');
  });

  it('F4: is ignored when its route has finished', async () => {
    const { watchLink, recorder, routeId, getStatus } = await startWalk();
    await recorder.stopAndSave();
    await recorder.start();

    await watchLink.emitCommand('end', { routeId });

    expect(getStatus()).toBe('recording');
  });
});
