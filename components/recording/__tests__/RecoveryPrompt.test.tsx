import { screen } from '@testing-library/react-native';

import type { Settings } from '@/lib/settings/settings';
import { setLifecycleState, startWalkOnScreen } from '@/test/helpers/recordingScreens';
import { pressControl, renderApp } from '@/test/helpers/renderApp';
import { createTestDevice } from '@/test/helpers/testDevice';

/** Walks for 5 minutes, kills the app, and opens it 30 minutes later. */
async function relaunchAfterCrash(settings?: Partial<Settings>) {
  const device = await createTestDevice(settings);
  const { walker } = await startWalkOnScreen(device);
  await walker.walk(300, { batchSize: 300 });
  screen.unmount();
  device.clock.advanceTime(30 * 60_000);
  await renderApp(device);
  await screen.findByRole('heading', { name: 'Resume or finish' });
  return device;
}

describe('Resume or finish', () => {
  it('resumes with the time away as a pause', async () => {
    await relaunchAfterCrash();

    await pressControl('Resume');

    expect(await screen.findByLabelText('Paused: 30:00')).toBeOnTheScreen();
  });

  it('finishes at the last point and opens Save Route', async () => {
    await relaunchAfterCrash();

    await pressControl('Finish');

    expect(await screen.findByLabelText('Total: 5:00')).toBeOnTheScreen();
  });

  it('can be dismissed and opened again from the bar', async () => {
    await relaunchAfterCrash();

    await pressControl('Close');
    await pressControl(/^Unfinished walk, 0.42 km/);

    expect(await screen.findByRole('button', { name: 'Finish' })).toBeOnTheScreen();
  });

  it('is hidden while the app is locked', async () => {
    const device = await relaunchAfterCrash({ appLock: true });

    await setLifecycleState(device, 'background');

    expect(screen.queryByRole('button', { name: 'Finish' })).toBeNull();
  });

  it('offers only Finish when the free time has passed', async () => {
    await relaunchAfterCrash({ fullUnlocked: false });

    expect(screen.queryByRole('button', { name: 'Resume' })).toBeNull();
  });
});
