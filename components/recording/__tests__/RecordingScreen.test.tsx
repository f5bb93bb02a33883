import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { getMessageForCode } from '@/lib/errors/appError';
import {
  setLifecycleState,
  startRecordingOnScreen,
  startWalkOnScreen,
} from '@/test/helpers/recordingScreens';
import { pressControl, renderApp } from '@/test/helpers/renderApp';
import { createTestDevice } from '@/test/helpers/testDevice';

const FREE_TIER = { fullUnlocked: false };

describe('figures', () => {
  it('shows the elapsed time, the distance, the speed and the accuracy', async () => {
    const { walker } = await startWalkOnScreen(await createTestDevice());

    await walker.walk(100, { speedMps: 1.5, batchSize: 50 });

    expect(screen.getByLabelText('Elapsed time: 1:40')).toBeOnTheScreen();
    expect(screen.getByLabelText('Distance: 0.15 km')).toBeOnTheScreen();
    expect(screen.getByLabelText('Speed: 5.4 km/h')).toBeOnTheScreen();
    expect(screen.getByText('GPS ±5 m')).toBeOnTheScreen();
  });

  it('announces a pause once, and none of the seconds that follow', async () => {
    const { walker } = await startWalkOnScreen(await createTestDevice());
    const announce = jest.mocked(AccessibilityInfo.announceForAccessibility).mockClear();

    await pressControl('Pause');
    await walker.stand(3);

    expect(announce.mock.calls).toEqual([['Paused']]);
  });

  it('says that an automatic pause ends by walking on', async () => {
    const { walker } = await startWalkOnScreen(await createTestDevice({ autoPause: true }));

    await walker.stand(70, { batchSize: 70 });

    expect(screen.getByText('Paused until you walk on')).toBeOnTheScreen();
  });
});

describe('GPS', () => {
  it('R16: waits for GPS, then warns', async () => {
    const device = await createTestDevice();
    await startRecordingOnScreen(device);
    expect(screen.getByText('Waiting for GPS')).toBeOnTheScreen();
    expect(screen.queryByText(/No GPS signal yet/)).toBeNull();

    device.clock.advanceTime(120_000);

    expect(await screen.findByText(/No GPS signal yet/)).toBeOnTheScreen();
  });

  it('says that location was switched off in mid-walk', async () => {
    const device = await createTestDevice();
    await startWalkOnScreen(device);

    device.location.access.areServicesEnabled = false;
    device.clock.advanceTime(30_000);

    expect(await screen.findByText(/^Location is switched off/)).toBeOnTheScreen();
  });

  it('starts the updates when location is switched on without leaving the app', async () => {
    const device = await createTestDevice();
    device.location.access.areServicesEnabled = false;
    await renderApp(device);
    await pressControl('Start');
    await pressControl('Walk without a path');

    device.location.access.areServicesEnabled = true;

    await screen.findByText('Waiting for GPS', {}, { timeout: 5000 });
    expect(device.location.isUpdating).toBe(true);
  });

  it('removes the "while using" banner once Always is allowed', async () => {
    const device = await createTestDevice();
    device.location.access.background = 'undetermined';
    await startWalkOnScreen(device);
    expect(screen.getByText('Recording may stop when you leave the app')).toBeOnTheScreen();

    await pressControl('Allow Always');

    expect(screen.queryByText('Recording may stop when you leave the app')).toBeNull();
  });

  it('opens the system settings for Always when no prompt appears', async () => {
    const device = await createTestDevice();
    device.location.access.background = 'undetermined';
    device.location.promptAnswer = 'denied';
    await startWalkOnScreen(device);

    await pressControl('Allow Always');

    expect(device.lifecycle.systemSettingsOpenCount).toBe(1);
  });

  it('stays in the app when the user refuses the prompt for Always', async () => {
    const device = await createTestDevice();
    device.location.access.background = 'undetermined';
    device.location.requestBackgroundPermission = async () => {
      device.lifecycle.setState('inactive');
      device.lifecycle.setState('active');
      return 'denied';
    };
    await startWalkOnScreen(device);

    await pressControl('Allow Always');

    expect(device.lifecycle.systemSettingsOpenCount).toBe(0);
  });

  it('opens the system settings for Always after a refusal', async () => {
    const device = await createTestDevice();
    device.location.access.background = 'denied';
    await startWalkOnScreen(device);

    await pressControl('Allow Always');

    expect(device.lifecycle.systemSettingsOpenCount).toBe(1);
  });
});

describe('failures', () => {
  it('shows a message while points cannot be written', async () => {
    const device = await createTestDevice();
    const { walker } = await startWalkOnScreen(device);

    device.faults.scheduleFault('kill');
    await walker.walk(1);

    expect(screen.getByText(getMessageForCode('recordingWriteFailed'))).toBeOnTheScreen();
  });

  it('opens Save Route when Stop is repeated after a failed write', async () => {
    const device = await createTestDevice();
    await startWalkOnScreen(device);
    await pressControl('Stop');
    device.faults.scheduleFault('fail');
    await pressControl('Stop walk');
    await screen.findByText(getMessageForCode('writeFailed'));

    await pressControl('Stop walk');

    expect(await screen.findByRole('heading', { name: 'Save route' })).toBeOnTheScreen();
  });

  it('shows a message when Pause cannot be written', async () => {
    const device = await createTestDevice();
    await startWalkOnScreen(device);

    device.faults.scheduleFault('kill');
    await pressControl('Pause');

    expect(screen.getByText(getMessageForCode('writeFailed'))).toBeOnTheScreen();
  });
});

describe('the free tier', () => {
  it('starts the countdown at 20:00', async () => {
    await startWalkOnScreen(await createTestDevice(FREE_TIER));

    expect(screen.getByText('20:00 left')).toBeOnTheScreen();
  });

  it('warns at 2 minutes left', async () => {
    const { walker } = await startWalkOnScreen(await createTestDevice(FREE_TIER));

    await walker.walk(18 * 60, { batchSize: 540 });

    expect(screen.getByText('Recording stops at 20 minutes')).toBeOnTheScreen();
  });

  it('F3: removes the countdown and keeps recording after a purchase at 19:00', async () => {
    const { walker } = await startWalkOnScreen(await createTestDevice(FREE_TIER));
    await walker.walk(19 * 60, { batchSize: 570 });

    await pressControl('Unlock');
    await pressControl(/^Buy · /);
    await pressControl('Continue');
    await walker.walk(120, { batchSize: 120 });

    expect(await screen.findByLabelText('Elapsed time: 21:00')).toBeOnTheScreen();
    expect(screen.queryByText(/ left$/)).toBeNull();
  });

  it('offers to keep walking when the limit passed during the purchase', async () => {
    const { walker } = await startWalkOnScreen(await createTestDevice(FREE_TIER));
    await walker.walk(19 * 60, { batchSize: 570 });
    await pressControl('Unlock');
    await walker.walk(120, { batchSize: 120 });
    await pressControl(/^Buy · /);
    await pressControl('Continue');

    await pressControl('Keep walking');

    expect(await screen.findByLabelText('Elapsed time: 21:00')).toBeOnTheScreen();
  });

  it('stops at the limit with no fix arriving', async () => {
    const device = await createTestDevice(FREE_TIER);
    await startRecordingOnScreen(device);

    device.clock.advanceTime(20 * 60_000);

    expect(await screen.findByText(/stopped at the free limit/)).toBeOnTheScreen();
  });

  it('F1: opens Save Route on return when the limit passed in the background', async () => {
    const device = await createTestDevice(FREE_TIER);
    await startWalkOnScreen(device);
    await setLifecycleState(device, 'background');

    device.clock.advanceTime(23 * 60_000);
    await setLifecycleState(device, 'active');

    expect(await screen.findByLabelText('Total: 20:00')).toBeOnTheScreen();
  });

  it('closes an unanswered stop confirmation at the limit', async () => {
    const { walker } = await startWalkOnScreen(await createTestDevice(FREE_TIER));
    await pressControl('Stop');

    await walker.walk(20 * 60, { batchSize: 1200 });

    expect(await screen.findByRole('heading', { name: 'Save route' })).toBeOnTheScreen();
  });
});

describe('navigation', () => {
  it('keeps recording when the stop confirmation is cancelled', async () => {
    const { services } = await startWalkOnScreen(await createTestDevice());

    await pressControl('Stop');
    await pressControl('Keep walking');

    expect(services.recorder.store.getState().status).toBe('recording');
  });

  it('opens Route Details when the watch ends the walk', async () => {
    const { services } = await startWalkOnScreen(await createTestDevice());

    await act(() => services.recorder.stopAndSave());

    expect(await screen.findByRole('tab', { name: 'Map' })).toBeOnTheScreen();
  });

  it('keeps a note that is open when the watch ends the walk', async () => {
    const { services } = await startWalkOnScreen(await createTestDevice());
    await pressControl('Add');
    await pressControl(/^Note/);
    fireEvent.changeText(await screen.findByLabelText('Note'), 'A heron');

    await act(() => services.recorder.stopAndSave());
    await pressControl('Save note');
    await pressControl('Timeline', 'tab');

    expect(await screen.findByText('A heron')).toBeOnTheScreen();
  });

  it('offers a closing note in an Add menu that was open when the watch ended the walk', async () => {
    const device = await createTestDevice();
    const { services } = await startWalkOnScreen(device);
    await pressControl('Add');
    await setLifecycleState(device, 'background');
    await act(() => services.recorder.stopAndSave());
    await setLifecycleState(device, 'active');

    await pressControl(/^Note/);

    expect(await screen.findByText('At the end of your walk')).toBeOnTheScreen();
  });
});

describe('the screen stays awake', () => {
  it('while Recording is in front', async () => {
    const device = await createTestDevice();

    await startWalkOnScreen(device);

    expect(device.keepAwake.isActive).toBe(true);
  });

  it('no longer while the app lock covers it', async () => {
    const device = await createTestDevice({ appLock: true });
    await startWalkOnScreen(device);
    device.authenticator.result = 'cancelled';

    await setLifecycleState(device, 'background');
    await setLifecycleState(device, 'active');

    expect(device.keepAwake.isActive).toBe(false);
  });

  it('no longer once the user has gone back to Routes', async () => {
    const device = await createTestDevice();
    await startWalkOnScreen(device);

    await pressControl('Back to Routes');

    expect(device.keepAwake.isActive).toBe(false);
  });
});
