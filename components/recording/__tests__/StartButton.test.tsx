import { screen } from '@testing-library/react-native';

import { getMessageForCode } from '@/lib/errors/appError';
import { pressControl, renderApp } from '@/test/helpers/renderApp';
import { createTestDevice } from '@/test/helpers/testDevice';

describe('Start', () => {
  it('asks for a location permission that onboarding skipped', async () => {
    const device = await createTestDevice();
    device.location.access.foreground = 'undetermined';
    await renderApp(device);

    await pressControl('Start');

    expect(device.location.isUpdating).toBe(true);
  });

  it.each([
    ['Location is not allowed', { foreground: 'denied' }],
    ['Location is switched off', { areServicesEnabled: false }],
    ['Location is approximate', { isPrecise: false }],
  ])('says "%s" before it starts', async (title, access) => {
    const device = await createTestDevice();
    Object.assign(device.location.access, access);
    await renderApp(device);

    await pressControl('Start');

    expect(await screen.findByRole('heading', { name: title })).toBeOnTheScreen();
  });

  it('links to the system settings when location is denied', async () => {
    const device = await createTestDevice();
    device.location.access.foreground = 'denied';
    await renderApp(device);

    await pressControl('Start');
    await pressControl('Open settings');

    expect(device.lifecycle.systemSettingsOpenCount).toBe(1);
  });

  it('allows a walk without a track when location is denied', async () => {
    const device = await createTestDevice();
    device.location.access.foreground = 'denied';
    await renderApp(device);

    await pressControl('Start');
    await pressControl('Walk without a path');

    expect(
      await screen.findByText('Location is not allowed, so no path is drawn'),
    ).toBeOnTheScreen();
  });

  it('shows a message when the route cannot be created', async () => {
    const device = await createTestDevice();
    await renderApp(device);

    device.faults.scheduleFault('kill');
    await pressControl('Start');

    expect(await screen.findByText(getMessageForCode('writeFailed'))).toBeOnTheScreen();
  });
});
