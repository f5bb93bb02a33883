import { DEFAULT_ATTACHMENT_FIELDS } from '@/lib/attachments/attachment';
import { insertAttachments } from '@/lib/attachments/attachmentQueries';
import {
  createTestRecorder,
  expectWithin,
  startTestRecording,
  startTestWalk,
  type TestRecorder,
} from '@/test/helpers/testRecorder';

const MINUTE_MS = 60_000;

/** Walks for 10 minutes; the app is then dead for `deadMinutes` and is launched again. */
async function interruptWalk(deadMinutes: number, lifecycleState?: 'background') {
  const context = await startTestWalk();
  await context.walker.walk(600, { batchSize: 5 });
  context.clock.advanceTime(deadMinutes * MINUTE_MS);
  await context.relaunchRecorder(lifecycleState);
  return context;
}

async function insertNote({ journal, recorder, loadRoute }: TestRecorder) {
  const { route } = await loadRoute();
  const note = {
    ...DEFAULT_ATTACHMENT_FIELDS,
    ...recorder.getCurrentStamp(),
    id: 'note',
    routeId: route.id,
    kind: 'note',
    text: 'A heron',
  } as const;
  await journal.database.runTransaction((transaction) => insertAttachments(transaction, [note]));
}

describe('a launch', () => {
  it('continues a route that another runtime was recording seconds ago', async () => {
    const context = await interruptWalk(0.1);

    expect(context.getState().status).toBe('recording');
  });

  it('offers a route whose location updates are no longer registered', async () => {
    const context = await startTestWalk();
    context.location.isUpdating = false;

    await context.relaunchRecorder();

    expect(context.getState().status).toBe('interrupted');
  });

  it('stops location updates while it offers a silent route', async () => {
    const context = await interruptWalk(2);

    expect(context.getState().status).toBe('interrupted');
    expect(context.location.isUpdating).toBe(false);
  });

  it('ignores a fix that arrives while the route is on offer', async () => {
    const context = await interruptWalk(2);

    await context.recorder.ingestLocationFixes([context.walker.createFix()]);

    expect(context.getState().status).toBe('interrupted');
  });

  it('finds a route that was stopped and not saved', async () => {
    const context = await startTestWalk();
    await context.recorder.stop();

    await context.relaunchRecorder();

    expect(context.getState().status).toBe('stopped');
  });

  it('stops location updates that belong to no route', async () => {
    const context = await createTestRecorder();
    context.location.isUpdating = true;

    await context.relaunchRecorder();

    expect(context.location.isUpdating).toBe(false);
  });
});

describe('a background delivery', () => {
  it('continues a route that was silent for 30 minutes, with the gap as a pause', async () => {
    const context = await interruptWalk(30, 'background');

    await context.walker.walk(10);

    expect(context.getState().status).toBe('recording');
    expect(context.recorder.getLiveReadings()?.pausedS).toBe(1801);
  });

  it('stops location updates for a route that was silent for over an hour', async () => {
    const context = await interruptWalk(61, 'background');

    await context.walker.walk(10);

    expect(context.getState().status).toBe('interrupted');
    expect(context.location.isUpdating).toBe(false);
  });

  it('R19: gives the same route when the recorder is recreated before every batch', async () => {
    async function recordRoute(isRecreated: boolean) {
      const context = await startTestWalk({ autoPause: true });
      async function deliverBatches(batchCount: number, speedMps: number) {
        for (let batchIndex = 0; batchIndex < batchCount; batchIndex++) {
          const fixes = context.walker.generateFixes(5, { speedMps });
          if (isRecreated) await context.relaunchRecorder('background');
          await context.location.deliverFixes(fixes);
        }
      }
      await deliverBatches(10, 1.4);
      await deliverBatches(20, 0);
      await deliverBatches(10, 0.5);
      await deliverBatches(4, 35);
      await context.recorder.pause('watch');
      await deliverBatches(4, 1.4);
      await context.recorder.resume();
      await deliverBatches(4, 1.4);
      context.clock.advanceTime(20 * MINUTE_MS);
      await deliverBatches(4, 1.4);
      const { route, ...rows } = await context.stopAndLoadRoute();
      return { ...rows, route: { ...route, id: null } };
    }

    const uninterruptedRoute = await recordRoute(false);

    expect(uninterruptedRoute.pauses).toHaveLength(3);
    expect(await recordRoute(true)).toEqual(uninterruptedRoute);
  });
});

describe('an interrupted route', () => {
  it('R15: finishes at its last point, with everything that was stored', async () => {
    const context = await interruptWalk(230);

    const { route } = await context.stopAndLoadRoute();

    expect(route.endedAt).toBe(route.startedAt + 10 * MINUTE_MS);
    expectWithin(route.distanceM, 840, 0.1);
  });

  it('finishes at an attachment that is later than its last point', async () => {
    const context = await startTestWalk();
    context.clock.advanceTime(3 * MINUTE_MS);
    await insertNote(context);
    context.clock.advanceTime(60 * MINUTE_MS);
    await context.relaunchRecorder();

    const { route } = await context.stopAndLoadRoute();

    expect(route.endedAt).toBe(route.startedAt + 3 * MINUTE_MS);
  });

  it('finishes at its last write when it has no point and no attachment', async () => {
    const context = await startTestRecording();
    context.clock.advanceTime(3 * MINUTE_MS);
    await context.recorder.checkTime();
    context.clock.advanceTime(60 * MINUTE_MS);
    await context.relaunchRecorder();

    const { route } = await context.stopAndLoadRoute();

    expect(route.endedAt).toBe(route.startedAt + 3 * MINUTE_MS);
  });

  it('drops a pause that began after its last point when it finishes', async () => {
    const context = await startTestWalk();
    await context.walker.walk(30);
    await context.walker.stand(10);
    await context.recorder.pause('manual');
    context.clock.advanceTime(60 * MINUTE_MS);
    await context.relaunchRecorder();

    const { route } = await context.stopAndLoadRoute();

    expect(route).toMatchObject({ movingS: 30, pausedS: 0 });
  });

  it('counts the time for which the app was dead as a pause when it resumes', async () => {
    const context = await interruptWalk(5);

    await context.recorder.resume();
    await context.walker.walk(60);

    const { route } = await context.stopAndLoadRoute();
    expect(route).toMatchObject({ movingS: 660, pausedS: 300 });
  });

  it('gets no library photos while it is on offer', async () => {
    const context = await interruptWalk(230);

    expect(context.addLibraryPhotos).not.toHaveBeenCalled();
  });
});
