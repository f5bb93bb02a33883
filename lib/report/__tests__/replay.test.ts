import {
  advanceReplay,
  createReplaySchedule,
  getInitialReplayState,
  getStepTimeMs,
  seekReplay,
} from '../replay';

const MINUTE_MS = 60_000;

function createSchedule(attachmentMinutes: number[], durationMinutes = 20) {
  const attachments = attachmentMinutes.map((minutes) => ({ t: minutes * MINUTE_MS }));
  return createReplaySchedule({ startMs: 0, endMs: durationMinutes * MINUTE_MS }, attachments);
}

function playFromStart(schedule: ReturnType<typeof createSchedule>, elapsedMs: number) {
  return advanceReplay(schedule, getInitialReplayState(schedule, 'playing'), elapsedMs);
}

describe('advanceReplay', () => {
  it('plays one minute of the walk in one second', () => {
    expect(playFromStart(createSchedule([]), 1000).timeMs).toBe(MINUTE_MS);
  });

  it('waits at an attachment', () => {
    expect(playFromStart(createSchedule([2]), 3000)).toMatchObject({
      timeMs: 2 * MINUTE_MS,
      passedCount: 1,
    });
  });

  it('continues after the wait', () => {
    const schedule = createSchedule([2]);
    const state = advanceReplay(schedule, playFromStart(schedule, 3000), 1600);
    expect(state.timeMs).toBe(3 * MINUTE_MS);
  });

  it('shows two attachments of the same time one after the other', () => {
    const schedule = createSchedule([2, 2]);
    const passedCounts = [2100, 3700].map((ms) => playFromStart(schedule, ms).passedCount);
    expect(passedCounts).toEqual([1, 2]);
  });

  it('passes an attachment that was added after the end', () => {
    expect(playFromStart(createSchedule([90]), 30_000)).toMatchObject({
      status: 'finished',
      passedCount: 1,
    });
  });

  it('finishes a 10-hour walk with 500 attachments in 80 seconds', () => {
    const schedule = createSchedule(
      Array.from({ length: 500 }, (_, index) => index),
      600,
    );
    expect(playFromStart(schedule, 80_100).status).toBe('finished');
  });

  it('finishes a walk of zero duration', () => {
    expect(playFromStart(createSchedule([0], 0), 2000).status).toBe('finished');
  });

  it('finishes when a passed attachment has been deleted from the schedule', () => {
    const state = playFromStart(createSchedule([2]), 3000);
    expect(advanceReplay(createSchedule([]), state, 30_000).status).toBe('finished');
  });

  it('does not move while paused', () => {
    const schedule = createSchedule([]);
    expect(advanceReplay(schedule, getInitialReplayState(schedule, 'paused'), 1000).timeMs).toBe(0);
  });
});

describe('seekReplay', () => {
  const schedule = createSchedule([2, 10]);

  it('counts the attachments up to the new time', () => {
    expect(seekReplay(schedule, 5 * MINUTE_MS, 'dragging').passedCount).toBe(1);
  });

  it('finishes when released past the end', () => {
    expect(seekReplay(schedule, 99 * MINUTE_MS, 'paused')).toMatchObject({
      status: 'finished',
      timeMs: 20 * MINUTE_MS,
    });
  });
});

describe('getStepTimeMs', () => {
  const schedule = createSchedule([2.5]);

  it('steps by a twentieth of the walk', () => {
    expect(getStepTimeMs(schedule, 10 * MINUTE_MS, -1)).toBe(9 * MINUTE_MS);
  });

  it('stops at an attachment within the step', () => {
    expect(getStepTimeMs(schedule, 2 * MINUTE_MS, 1)).toBe(2.5 * MINUTE_MS);
  });
});
