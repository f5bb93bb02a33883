import { act, screen } from '@testing-library/react-native';

import { chooseFromAddMenu, startAttachmentWalk } from '@/test/helpers/attachmentWalk';
import { flushPendingWork, pressControl, renderApp } from '@/test/helpers/renderApp';

async function failToSavePhoto() {
  const walk = await startAttachmentWalk();
  const copyFile = jest.spyOn(walk.fileStorage, 'copyFile');
  copyFile.mockRejectedValueOnce(new Error('ENOSPC'));
  await chooseFromAddMenu('Photo');
  await screen.findByRole('heading', { name: 'Could not save item' });
  return walk;
}

describe('the camera', () => {
  it('attaches a photo after the permission prompt', async () => {
    const { camera, listRouteAttachments } = await startAttachmentWalk();
    camera.permission = 'undetermined';
    await chooseFromAddMenu('Photo');
    expect(await screen.findByText('Photo added')).toBeOnTheScreen();
    expect(await listRouteAttachments()).toMatchObject([{ kind: 'photo' }]);
  });

  it.each([
    ['cancel', 'No photo was taken.'],
    ['error', 'The camera could not open. Your walk is safe. Please try again.'],
  ] as const)('returns to the menu with a message on outcome %s', async (outcome, message) => {
    const { camera } = await startAttachmentWalk();
    camera.outcome = outcome;
    await chooseFromAddMenu('Photo');
    expect(await screen.findByText(message)).toBeOnTheScreen();
  });

  it('links to the system settings when its permission is refused', async () => {
    const { camera, lifecycle } = await startAttachmentWalk();
    camera.permission = 'denied';
    await chooseFromAddMenu('Photo');
    await screen.findByRole('heading', { name: 'Camera access is off' });
    await pressControl('Open settings');
    expect(lifecycle.systemSettingsOpenCount).toBe(1);
  });

  it('records a video under 200 MB of free space only after a warning', async () => {
    const { storage, listRouteAttachments } = await startAttachmentWalk();
    storage.freeSpaceBytes = 150_000_000;
    await chooseFromAddMenu('Video');
    expect(await listRouteAttachments()).toEqual([]);
    await pressControl('Record anyway');
    expect(await listRouteAttachments()).toMatchObject([{ kind: 'video' }]);
  });

  it('continues to the video after a purchase', async () => {
    const { listRouteAttachments } = await startAttachmentWalk({ fullUnlocked: false });
    await chooseFromAddMenu('Video');
    await pressControl(/^Buy/);
    await pressControl('Continue');
    expect(await listRouteAttachments()).toMatchObject([{ kind: 'video' }]);
  });

  it('F2: keeps a photo whose camera is open when the free limit stops the walk', async () => {
    const { camera, clock, services, listRouteAttachments } = await startAttachmentWalk({
      fullUnlocked: false,
    });
    const openedAt = clock.getTimeMs();
    let closeCamera = () => {};
    camera.onOpen = () => new Promise((resolve) => (closeCamera = resolve));
    await chooseFromAddMenu('Photo');
    clock.advanceTime(20 * 60_000);
    await act(async () => services.recorder.checkTime());
    await act(async () => closeCamera());
    expect(await screen.findByRole('heading', { name: 'Save route' })).toBeOnTheScreen();
    expect(await listRouteAttachments()).toMatchObject([{ kind: 'photo', t: openedAt }]);
  });

  it('keeps a photo whose camera is open when the watch ends the walk', async () => {
    const { camera, services, listRouteAttachments } = await startAttachmentWalk();
    let closeCamera = () => {};
    camera.onOpen = () => new Promise((resolve) => (closeCamera = resolve));
    await chooseFromAddMenu('Photo');
    await act(() => services.recorder.stopAndSave());
    await act(async () => closeCamera());
    await screen.findByRole('tab', { name: 'Timeline' });
    expect(await listRouteAttachments()).toMatchObject([{ kind: 'photo' }]);
  });

  it('still shows the progress of a photo after the walk has ended', async () => {
    const { camera, services } = await startAttachmentWalk();
    camera.onOpen = () => new Promise(() => {});
    await chooseFromAddMenu('Photo');
    await act(() => services.recorder.stop());
    expect(screen.getByText('Opening the camera…')).toBeOnTheScreen();
  });

  it('A3: attaches the photo once when Android recreates the app', async () => {
    const { device, camera, listRouteAttachments } = await startAttachmentWalk();
    camera.outcome = 'destroyActivity';
    await chooseFromAddMenu('Photo');
    screen.unmount();
    await renderApp(device);
    await flushPendingWork();
    expect(await listRouteAttachments()).toMatchObject([{ kind: 'photo' }]);
  });
});

describe('a failed save', () => {
  it('A5: leaves the walk recording', async () => {
    const { services } = await failToSavePhoto();
    expect(services.recorder.store.getState().status).toBe('recording');
  });

  it('attaches the photo on "Try again"', async () => {
    const { listRouteAttachments } = await failToSavePhoto();
    await pressControl('Try again');
    expect(await listRouteAttachments()).toMatchObject([{ kind: 'photo' }]);
  });

  it('discards a photo that a return to the app has attached meanwhile', async () => {
    const { lifecycle, listRouteAttachments } = await failToSavePhoto();
    act(() => lifecycle.setState('background'));
    act(() => lifecycle.setState('active'));
    await flushPendingWork();
    await pressControl('Discard photo');
    expect(await listRouteAttachments()).toEqual([]);
  });

  it('leaves no file after "Discard photo"', async () => {
    const { storage } = await failToSavePhoto();
    await pressControl('Discard photo');
    expect([...storage.files.keys()]).toEqual([]);
  });
});
