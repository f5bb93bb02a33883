import { screen } from '@testing-library/react-native';

import { pressControl, renderApp } from '@/test/helpers/renderApp';
import { createTestDevice } from '@/test/helpers/testDevice';
import { insertSyntheticRoute } from '@/test/helpers/testJournal';

async function renderSettings(arrangeDevice = () => {}) {
  const device = await createTestDevice();
  await insertSyntheticRoute(device.journal, { id: 'a' });
  arrangeDevice(device);
  const { settings } = await renderApp(device, { path: '/settings' });
  return { ...device, settings };
}

describe('Settings', () => {
  it('applies miles to Routes', async () => {
    await renderSettings();

    await pressControl('mi', 'radio');
    await pressControl('Back');

    expect(await screen.findByText(/0\.52 mi/)).toBeOnTheScreen();
  });

  it('switches pause detection on', async () => {
    const { settings } = await renderSettings();

    await pressControl(/^Pause detection/, 'switch');

    expect(settings.store.getState().autoPause).toBe(true);
  });

  it('reports a failed write and leaves the switch as it was', async () => {
    const { faults } = await renderSettings();
    faults.scheduleFault('fail');

    await pressControl(/^Pause detection/, 'switch');

    expect(screen.getByText(/Could not save that change/)).toBeOnTheScreen();
    expect(screen.getByRole('switch', { name: /^Pause detection/ })).not.toBeChecked();
  });

  it('asks for the photo library when auto-add is switched on', async () => {
    await renderSettings(({ photoLibrary }) => (photoLibrary.permission = 'undetermined'));

    await pressControl('Auto-add photos, Needs access to your photos', 'switch');

    expect(
      await screen.findByRole('switch', { name: /^Auto-add/, checked: true }),
    ).toBeOnTheScreen();
  });

  it('links to system settings when the photo library is refused', async () => {
    const { lifecycle } = await renderSettings(
      ({ photoLibrary }) => (photoLibrary.permission = 'denied'),
    );

    await pressControl(/^Auto-add photos/, 'switch');
    await pressControl('Open settings');

    expect(lifecycle.systemSettingsOpenCount).toBe(1);
  });

  it('deletes all routes after a confirmation', async () => {
    await renderSettings();

    await pressControl('Delete all routes');
    await pressControl('Delete 1 route');
    await pressControl('Back');

    expect(await screen.findByText('No routes yet')).toBeOnTheScreen();
  });

  it('clears the map cache with all routes', async () => {
    const { clearMapCache } = await renderSettings();

    await pressControl('Delete all routes');
    await pressControl('Delete 1 route');

    expect(clearMapCache).toHaveBeenCalledTimes(1);
  });

  it('says that the routes are gone when the map cache cannot be cleared', async () => {
    await renderSettings(({ clearMapCache }) => clearMapCache.mockRejectedValue(new Error('EIO')));

    await pressControl('Delete all routes');
    await pressControl('Delete 1 route');

    expect(screen.getByText(/^Your routes were deleted/)).toBeOnTheScreen();
  });

  it('shows the licence of a dependency', async () => {
    await renderSettings();

    await pressControl('About and privacy');
    await pressControl(/^Licences/);
    await pressControl('fflate, MIT');

    expect(await screen.findByText(/Permission is hereby granted/)).toBeOnTheScreen();
  });
});
