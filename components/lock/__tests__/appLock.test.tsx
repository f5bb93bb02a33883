import { screen } from '@testing-library/react-native';

import { setLifecycleState, startWalkOnScreen } from '@/test/helpers/recordingScreens';
import { pressControl, renderApp } from '@/test/helpers/renderApp';
import { createTestDevice } from '@/test/helpers/testDevice';

async function renderLockedApp(result) {
  const device = await createTestDevice({ appLock: true });
  device.authenticator.result = result;
  await renderApp(device);
  return device;
}

describe('the lock screen', () => {
  it('prompts by itself at launch', async () => {
    await renderLockedApp('success');

    expect(await screen.findByText('No routes yet')).toBeOnTheScreen();
  });

  it('hides the journal after a failed attempt', async () => {
    await renderLockedApp('failed');

    expect(await screen.findByText(/could not confirm/)).toBeOnTheScreen();
    expect(screen.queryByText('No routes yet')).toBeNull();
  });

  it('opens on Unlock after a cancelled prompt', async () => {
    const { authenticator } = await renderLockedApp('cancelled');
    authenticator.result = 'success';

    await pressControl('Unlock');

    expect(await screen.findByText('No routes yet')).toBeOnTheScreen();
  });

  it('prompts again on each return to the app', async () => {
    const device = await renderLockedApp('cancelled');
    device.authenticator.result = 'success';

    await setLifecycleState(device, 'background');
    await setLifecycleState(device, 'active');

    expect(await screen.findByText('No routes yet')).toBeOnTheScreen();
  });

  it('can be turned off on a phone that no longer has a passcode', async () => {
    await renderLockedApp('noPasscode');

    await pressControl('Turn off app lock');

    expect(await screen.findByText('No routes yet')).toBeOnTheScreen();
  });

  it('covers the app switcher', async () => {
    const device = await renderLockedApp('success');

    await setLifecycleState(device, 'inactive');

    expect(screen.getByTestId('app-switcher-cover')).toBeOnTheScreen();
  });

  it('has the system protect the app switcher', async () => {
    const { authenticator } = await renderLockedApp('success');

    expect(authenticator.isAppSwitcherProtected).toBe(true);
  });

  it('lets a recording continue', async () => {
    const device = await createTestDevice({ appLock: true });
    const { services, walker } = await startWalkOnScreen(device);

    await setLifecycleState(device, 'background');
    await walker.walk(100, { batchSize: 10 });

    expect(screen.getByText('Ambleline is locked')).toBeOnTheScreen();
    expect(services.recorder.store.getState().distanceM).toBeGreaterThan(130);
  });
});

describe('the App lock setting', () => {
  it('is off until the user authenticates', async () => {
    await renderApp(await createTestDevice(), { path: '/settings' });
    expect(await screen.findByRole('switch', { name: /^App lock/ })).not.toBeChecked();

    await pressControl(/^App lock/, 'switch');

    expect(screen.getByRole('switch', { name: /^App lock/ })).toBeChecked();
  });

  it('asks for a passcode to be set on a phone without one', async () => {
    const device = await createTestDevice();
    device.authenticator.result = 'noPasscode';
    await renderApp(device, { path: '/settings' });

    await pressControl(/^App lock/, 'switch');

    expect(await screen.findByText('Set a passcode first')).toBeOnTheScreen();
  });
});
