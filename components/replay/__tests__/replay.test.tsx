import { act, fireEvent, screen } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { flushPendingWork, pressControl } from '@/test/helpers/renderApp';
import { openRouteDetails, openTab, sendLayout } from '@/test/helpers/routeDetails';

const AXIS_WIDTH = 300;

/** The ten-minute walk replays at one minute a second, and waits 1.6 s at each mood. */
async function openReplay(options: Parameters<typeof openRouteDetails>[0] = {}) {
  const app = await openRouteDetails({ moods: ['😟', '😌'], ...options });
  await openTab('Report');
  jest.useFakeTimers({ doNotFake: ['setImmediate', 'nextTick', 'queueMicrotask'] });
  await pressControl('Replay');
  sendLayout(getAxis(), AXIS_WIDTH);
  await flushPendingWork();
  return app;
}

const getAxis = () => screen.getByLabelText('Replay position');
const advanceTime = (durationMs: number) => act(() => jest.advanceTimersByTime(durationMs));
const listMarkerLabels = () =>
  screen.queryAllByTestId('map-marker').map((marker) => marker.props.accessibilityLabel);

function dragTo(fraction: number) {
  const x = fraction * AXIS_WIDTH;
  act(() => fireGestureHandler(getByGestureTestId('Replay position drag'), [{ x }, { x }, { x }]));
}

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

describe('Replay', () => {
  it('moves the marker along the route as it plays', async () => {
    await openReplay();
    expect(screen.getByTestId('map-pin-position')).toHaveTextContent(/51\.50000, -0\.16000/);
    advanceTime(1000);
    expect(screen.getByTestId('map-pin-position')).toHaveTextContent(/51\.50010, -0\.15880/);
  });

  it('shows a mood once the marker has passed it', async () => {
    await openReplay();
    expect(listMarkerLabels()).toEqual([]);
    advanceTime(3000);
    expect(listMarkerLabels()).toEqual(['Anxious at 10:02']);
    expect(screen.getByTestId('replay-card')).toHaveTextContent(/Anxious at 10:02/);
  });

  it('holds its position while paused', async () => {
    await openReplay();
    advanceTime(1000);
    await pressControl('Pause replay');
    advanceTime(5000);
    expect(screen.getByText('10:01 · 0.08 km')).toBeOnTheScreen();
  });

  it('starts again after it has finished', async () => {
    await openReplay();
    advanceTime(14_000);
    expect(screen.getByText('End of the walk')).toBeOnTheScreen();
    await pressControl('Replay again');
    expect(screen.getByText('10:00 · 0.00 km')).toBeOnTheScreen();
  });

  it('follows a drag along the time axis', async () => {
    await openReplay();
    dragTo(0.8);
    expect(getAxis()).toHaveAccessibilityValue({ text: '10:08 · 0.67 km. Calm at 10:07' });
  });

  it('hides a mood again when dragged back before it', async () => {
    await openReplay();
    dragTo(0.8);
    dragTo(0.5);
    expect(listMarkerLabels()).toEqual(['Anxious at 10:02']);
  });

  it('shows no later mood in place of one that is deleted', async () => {
    await openReplay();
    dragTo(0.5);
    await pressControl('Anxious at 10:02');
    await pressControl('Edit or delete');
    await pressControl('Delete mood');
    await pressControl('Delete');
    expect(listMarkerLabels()).toEqual([]);
  });

  it('finishes on a walk of zero duration', async () => {
    await openReplay({ pointCount: 1 });
    advanceTime(4000);
    expect(screen.getByText('End of the walk')).toBeOnTheScreen();
  });

  it('says so when the playhead is in a pause', async () => {
    await openReplay({ pause: [4, 6] });
    dragTo(0.5);
    expect(screen.getByText('You paused here')).toBeOnTheScreen();
  });

  it('steps as an adjustable control', async () => {
    await openReplay();
    fireEvent(screen.getByRole('adjustable'), 'accessibilityAction', {
      nativeEvent: { actionName: 'increment' },
    });
    expect(getAxis()).toHaveAccessibilityValue({ now: 5 });
  });

  it('pauses when the app goes to the background', async () => {
    const { device } = await openReplay();
    act(() => device.lifecycle.setState('background'));
    act(() => device.lifecycle.setState('active'));
    expect(screen.getByRole('button', { name: 'Play replay' })).toBeOnTheScreen();
  });

  it('does not start by itself under reduced motion', async () => {
    jest
      .spyOn(jest.requireMock('react-native-reanimated'), 'useReducedMotion')
      .mockReturnValue(true);
    await openReplay();
    advanceTime(3000);
    expect(screen.getByText('10:00 · 0.00 km')).toBeOnTheScreen();
  });

  it('shows the moods of a walk with no track', async () => {
    await openReplay({ pointCount: 0 });
    advanceTime(3000);
    expect(screen.getByText('No path recorded')).toBeOnTheScreen();
    expect(screen.getByTestId('replay-card')).toHaveTextContent(/Anxious/);
  });
});
