import { screen } from '@testing-library/react-native';

import { pressControl, renderApp } from '@/test/helpers/renderApp';
import { createTestDevice } from '@/test/helpers/testDevice';

async function renderFirstLaunch() {
  const device = await createTestDevice({ onboardingCompleted: false, fullUnlocked: false });
  Object.assign(device.location.access, { foreground: 'undetermined', background: 'undetermined' });
  device.photoLibrary.permission = 'undetermined';
  device.audioRecorder.permission = 'undetermined';
  await renderApp(device);
  const listPermissions = () => [
    device.location.access.foreground,
    device.location.access.background,
    device.photoLibrary.permission,
    device.audioRecorder.permission,
  ];
  return { device, listPermissions };
}

async function pressEach(names) {
  for (const name of names) await pressControl(name);
}

const SKIP_EVERYTHING = ['Skip', 'Not now', 'Not now', 'Not now'];

describe('Onboarding', () => {
  it('explains location after three panels, before the system asks', async () => {
    const { listPermissions } = await renderFirstLaunch();

    await pressEach(['Continue', 'Continue', 'Continue']);

    expect(screen.getByRole('heading', { name: 'Draw your path' })).toBeOnTheScreen();
    expect(listPermissions()).not.toContain('granted');
  });

  it('asks for location, always, photos and microphone in that order', async () => {
    const { listPermissions } = await renderFirstLaunch();

    await pressEach(['Skip', 'Allow location', 'Allow always', 'Allow photos', 'Allow microphone']);

    expect(listPermissions()).toEqual(['granted', 'granted', 'granted', 'granted']);
  });

  it('reaches Routes with every request skipped', async () => {
    const { listPermissions } = await renderFirstLaunch();

    await pressEach(SKIP_EVERYTHING);

    expect(await screen.findByText('No routes yet')).toBeOnTheScreen();
    expect(listPermissions()).not.toContain('granted');
  });

  it('says what a refusal means', async () => {
    const { device } = await renderFirstLaunch();
    device.location.promptAnswer = 'denied';

    await pressEach(['Skip', 'Allow location']);

    expect(screen.getByText(/no path is drawn/)).toBeOnTheScreen();
  });

  it('does not return on the next launch', async () => {
    const { device } = await renderFirstLaunch();
    await pressEach(SKIP_EVERYTHING);
    screen.unmount();

    await renderApp(device);

    expect(await screen.findByText('No routes yet')).toBeOnTheScreen();
  });
});
