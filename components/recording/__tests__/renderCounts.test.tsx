import { act, screen } from '@testing-library/react-native';

import { RouteThumbnail } from '@/components/map/RouteThumbnail';
import { FakeMapView } from '@/dev/fakes/FakeMapView';
import type { AppServices } from '@/lib/services/appServices';
import { setLifecycleState, startWalkOnScreen } from '@/test/helpers/recordingScreens';
import { flushPendingWork, pressControl } from '@/test/helpers/renderApp';
import { createTestDevice, type TestDevice } from '@/test/helpers/testDevice';
import { insertSyntheticRoute } from '@/test/helpers/testJournal';

// Both are replaced by spies, which count their renders.
jest.mock('@/dev/fakes/FakeMapView', () => ({ FakeMapView: jest.fn(() => null) }));
jest.mock('@/components/map/RouteThumbnail', () => ({ RouteThumbnail: jest.fn(() => null) }));

/** Lets six seconds show on the timer, which is long enough to include a checkpoint. */
async function countRendersDuringTicks(
  device: TestDevice,
  { recorder }: AppServices,
  component: unknown,
) {
  const { calls } = (component as jest.Mock).mock;
  await flushPendingWork();
  const initialRenderCount = calls.length;
  expect(initialRenderCount).toBeGreaterThan(0);
  for (let elapsedS = 1; elapsedS <= 6; elapsedS++) {
    device.clock.advanceTime(1000);
    await act(recorder.checkTime);
    await screen.findByText(`0:0${elapsedS}`);
  }
  return calls.length - initialRenderCount;
}

describe('a timer tick', () => {
  it('does not render the map of Recording', async () => {
    const device = await createTestDevice();
    const { services } = await startWalkOnScreen(device);

    expect(await countRendersDuringTicks(device, services, FakeMapView)).toBe(0);
  });

  it('does not render the list of Routes', async () => {
    const device = await createTestDevice();
    await insertSyntheticRoute(device.journal, { id: 'a' });
    await insertSyntheticRoute(device.journal, { id: 'b' });
    const { services } = await startWalkOnScreen(device);
    await pressControl('Back to Routes');

    expect(await countRendersDuringTicks(device, services, RouteThumbnail)).toBe(0);
  });
});

describe('a fix in the background', () => {
  it('does not render the map', async () => {
    const device = await createTestDevice();
    const { walker } = await startWalkOnScreen(device);
    await setLifecycleState(device, 'background');
    jest.mocked(FakeMapView).mockClear();

    await walker.walk(30, { batchSize: 5 });

    expect(FakeMapView).not.toHaveBeenCalled();
  });
});
