import { AppRegistry, Platform } from 'react-native';

import { createFakeClock } from '@/dev/fakes/fakeClock';
import type { WatchCommand, WatchState } from '@/lib/watch/watchLink';

import { createNativeWatchLink } from '../nativeWatchLink';

const mockAddListener = jest.fn();
const mockSendReply = jest.fn();

jest.mock('expo', () => ({
  requireNativeModule: () => ({
    addListener: (...parameters: unknown[]) => mockAddListener(...parameters),
    sendReply: (...parameters: unknown[]) => mockSendReply(...parameters),
  }),
}));

const START_TIME_MS = 1_800_000_000_000;
const RECORDING_STATE: WatchState = {
  status: 'recording',
  routeId: 'route-1',
  elapsed: 60,
  distance: 85.5,
  units: 'mi',
  sentAt: START_TIME_MS,
};
const PAUSE_COMMAND: WatchCommand = {
  id: 'command-1',
  action: 'pause',
  routeId: 'route-1',
  expiresAt: START_TIME_MS + 5000,
};
const STATE_REQUEST = '{}';
const PAUSE_REQUEST = JSON.stringify({ command: PAUSE_COMMAND });

function createTestLink() {
  const clock = createFakeClock(START_TIME_MS);
  const watchLink = createNativeWatchLink(clock, jest.fn());

  async function sendRequest(body: string) {
    const [, handleRequest] = mockAddListener.mock.calls[0];
    await handleRequest({ requestId: 'request-1', body });
    return JSON.parse(mockSendReply.mock.lastCall[1]);
  }

  return { clock, watchLink, sendRequest };
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.replaceProperty(Platform, 'OS', 'ios');
});

describe('state', () => {
  it('sends nothing until the watch asks', () => {
    createTestLink().watchLink.sendState(RECORDING_STATE);

    expect(mockSendReply).not.toHaveBeenCalled();
  });

  it('replies with the latest state', async () => {
    const { watchLink, sendRequest } = createTestLink();
    watchLink.sendState({ ...RECORDING_STATE, distance: 10 });
    watchLink.sendState(RECORDING_STATE);

    expect(await sendRequest(STATE_REQUEST)).toEqual({ isApplied: false, state: RECORDING_STATE });
  });

  it('replies to a request that arrived before the first state', async () => {
    const { watchLink, sendRequest } = createTestLink();

    const replyPromise = sendRequest(STATE_REQUEST);
    watchLink.sendState(RECORDING_STATE);

    expect((await replyPromise).state).toEqual(RECORDING_STATE);
  });

  it.each([
    ['recording', 90],
    ['paused', 90],
    ['idle', 60],
  ] as const)('reports elapsed of a 30 s old %s state as %d', async (status, expectedElapsedS) => {
    const { clock, watchLink, sendRequest } = createTestLink();
    watchLink.sendState({ ...RECORDING_STATE, status });
    clock.advanceTime(30_000);

    const { state } = await sendRequest(STATE_REQUEST);

    expect(state).toMatchObject({ elapsed: expectedElapsedS, sentAt: START_TIME_MS + 30_000 });
  });

  it('does not reduce elapsed when the clock is set back', async () => {
    const { clock, watchLink, sendRequest } = createTestLink();
    watchLink.sendState(RECORDING_STATE);
    clock.advanceTime(-3_600_000);

    expect((await sendRequest(STATE_REQUEST)).state.elapsed).toBe(60);
  });

  it('omits fields that are not part of the message format', async () => {
    const { watchLink, sendRequest } = createTestLink();
    const stateWithPosition = { ...RECORDING_STATE, lat: 51.5, lon: -0.12 };
    watchLink.sendState(stateWithPosition);

    expect((await sendRequest(STATE_REQUEST)).state).toEqual(RECORDING_STATE);
  });
});

describe('commands', () => {
  function createRecordingLink(handler: (command: WatchCommand) => Promise<boolean>) {
    const testLink = createTestLink();
    testLink.watchLink.sendState(RECORDING_STATE);
    return { ...testLink, removeHandler: testLink.watchLink.onCommand(handler) };
  }

  it('passes the command to the handler', async () => {
    const handler = jest.fn().mockResolvedValue(true);

    await createRecordingLink(handler).sendRequest(PAUSE_REQUEST);

    expect(handler.mock.calls).toEqual([[PAUSE_COMMAND]]);
  });

  it('acknowledges with the state after the command', async () => {
    const { watchLink, sendRequest } = createRecordingLink(async () => {
      await Promise.resolve();
      watchLink.sendState({ ...RECORDING_STATE, status: 'paused' });
      return true;
    });

    expect(await sendRequest(PAUSE_REQUEST)).toMatchObject({
      isApplied: true,
      state: { status: 'paused' },
    });
  });

  it.each([
    ['ignores the command', () => Promise.resolve(false)],
    ['rejects', () => Promise.reject(new Error('SQLITE_FULL'))],
  ])('reports a failure when the handler %s', async (_description, handler) => {
    const reply = await createRecordingLink(handler).sendRequest(PAUSE_REQUEST);

    expect(reply.isApplied).toBe(false);
  });

  it('reports a failure after the handler is removed', async () => {
    const { removeHandler, sendRequest } = createRecordingLink(async () => true);
    removeHandler();

    expect((await sendRequest(PAUSE_REQUEST)).isApplied).toBe(false);
  });

  it.each([
    ['invalid JSON', '{"command":'],
    ['an unknown action', JSON.stringify({ command: { ...PAUSE_COMMAND, action: 'delete' } })],
    ['no expiresAt', JSON.stringify({ command: { ...PAUSE_COMMAND, expiresAt: undefined } })],
  ])('refuses a request with %s', async (_description, body) => {
    const reply = await createRecordingLink(async () => true).sendRequest(body);

    expect(reply).toEqual({ isApplied: false, state: RECORDING_STATE });
  });
});

it('replies from a headless task on Android', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const registerHeadlessTask = jest.spyOn(AppRegistry, 'registerHeadlessTask');
  createTestLink().watchLink.sendState(RECORDING_STATE);
  const [, getTask] = registerHeadlessTask.mock.calls[0];

  await getTask()({ requestId: 'request-7', body: STATE_REQUEST });

  expect(mockSendReply).toHaveBeenCalledWith('request-7', expect.stringContaining('"route-1"'));
});
