import { act, screen } from '@testing-library/react-native';

import type { PhotoLibraryPermission } from '@/lib/attachments/photoLibrary';
import type { Settings } from '@/lib/settings/settings';
import { startAttachmentWalk, stopWalk } from '@/test/helpers/attachmentWalk';
import { flushPendingWork, pressControl } from '@/test/helpers/renderApp';

const NOTICE_TEXT = /were not added automatically/;
const REVIEW_TITLE = '1 photo from your library';

async function walkWithSystemPhoto(
  permission: PhotoLibraryPermission,
  settings?: Partial<Settings>,
) {
  const walk = await startAttachmentWalk(settings);
  walk.photoLibrary.permission = permission;
  const photo = await walk.photoLibrary.takeSystemPhoto({ takenAt: walk.clock.getTimeMs() });
  return { ...walk, photo };
}

describe('AutoAddedPhotosReview', () => {
  it('keeps a removed photo out of the saved route', async () => {
    const { listRouteAttachments } = await walkWithSystemPhoto('granted');
    await stopWalk();
    await pressControl(/^Remove photo taken at/);
    await pressControl('Save');
    expect(await listRouteAttachments()).toEqual([]);
  });

  it.each(['denied', 'limited'] as const)(
    'offers to choose photos while the permission is %s',
    async (permission) => {
      await walkWithSystemPhoto(permission);
      await stopWalk();
      await screen.findByText(NOTICE_TEXT);
      await pressControl('Choose photos');
      expect(await screen.findByText(REVIEW_TITLE)).toBeOnTheScreen();
    },
  );

  it('does not call a chosen photo auto-added in the Timeline', async () => {
    await walkWithSystemPhoto('denied');
    await stopWalk();
    await pressControl('Choose photos');
    await pressControl('Save');
    await pressControl('Timeline', 'tab');
    expect(screen.getByRole('button', { name: /^Photo, From library,/ })).toBeOnTheScreen();
  });

  it('asks for a permission that onboarding skipped, then adds the photos', async () => {
    await walkWithSystemPhoto('undetermined');
    await stopWalk();
    await pressControl('Allow access');
    expect(await screen.findByText(REVIEW_TITLE)).toBeOnTheScreen();
    expect(screen.queryByText(NOTICE_TEXT)).toBeNull();
  });

  it('adds the photos on return from the system settings', async () => {
    const { photoLibrary, lifecycle } = await walkWithSystemPhoto('denied');
    await stopWalk();
    await pressControl('Open settings');
    await act(async () => lifecycle.setState('background'));
    photoLibrary.permission = 'granted';
    await act(async () => lifecycle.setState('active'));
    expect(await screen.findByText(REVIEW_TITLE)).toBeOnTheScreen();
  });

  it('shows no notice while auto-add is off', async () => {
    await walkWithSystemPhoto('denied', { autoAddPhotos: false });
    await stopWalk();
    await flushPendingWork();
    expect(screen.queryByText(NOTICE_TEXT)).toBeNull();
  });

  it('shows progress while a scan is slow', async () => {
    const { photoLibrary } = await walkWithSystemPhoto('granted');
    let finishListing = () => {};
    jest
      .spyOn(photoLibrary, 'listPhotos')
      .mockReturnValueOnce(new Promise((resolve) => (finishListing = () => resolve([]))));
    await stopWalk();
    expect(await screen.findByText('Looking for photos from this walk…')).toBeOnTheScreen();
    await act(async () => finishListing());
  });

  it('says when a photo could not be added', async () => {
    const { storage, photo } = await walkWithSystemPhoto('granted');
    storage.files.delete(photo.uri);
    await stopWalk();
    expect(await screen.findByText(/^Some photos could not be added/)).toBeOnTheScreen();
  });
});
