import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { flushPendingWork, pressControl } from '@/test/helpers/renderApp';
import {
  createPhotos,
  listImageUris,
  lockApp,
  openRouteDetails,
  openTab,
  sendLayout,
} from '@/test/helpers/routeDetails';

async function openPhotoViewer(options: Parameters<typeof openRouteDetails>[0], label: string) {
  await openRouteDetails(options);
  await openTab('Report');
  await pressControl(label);
  sendLayout(await screen.findByTestId('photo-gallery'), 390, 600);
  await flushPendingWork();
}

async function openVideoViewer() {
  const app = await openRouteDetails({ media: [{ kind: 'video' }] });
  await openTab('Timeline');
  await pressControl('Play video');
  return { ...app, videoView: await screen.findByTestId('video-view') };
}

describe('photo viewer', () => {
  it('opens at the chosen photo', async () => {
    await openPhotoViewer({ media: createPhotos(5) }, 'Photo at 10:04');
    expect(screen.getByText('3 of 5')).toBeOnTheScreen();
  });

  it('decodes the originals of only the current photo and its neighbours', async () => {
    await openPhotoViewer({ media: createPhotos(5) }, 'Photo at 10:04');
    expect(listImageUris('viewer-photo')).toEqual(
      [1, 2, 3].map((index) => `file:///app/data/media/media-${index}-original`),
    );
  });

  it('changes the caption with the page', async () => {
    const media = [{ kind: 'photo' }, { kind: 'photo', origin: 'autoAdded' }] as const;
    await openPhotoViewer({ media: [...media] }, 'Photo at 10:00');
    await pressControl('Next');
    expect(screen.getByText('10:05 · Auto-added')).toBeOnTheScreen();
  });

  it('announces the page that Next leads to', async () => {
    await openPhotoViewer({ media: createPhotos(5) }, 'Photo at 10:04');
    await pressControl('Next');
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('4 of 5');
  });

  it('explains a missing file', async () => {
    await openPhotoViewer({ media: createPhotos(1), missingIds: ['media-0'] }, 'Photo at 10:00');
    expect(await screen.findByText(/no longer on your phone/)).toBeOnTheScreen();
  });

  it('explains a file that cannot be decoded', async () => {
    await openPhotoViewer({ media: createPhotos(1) }, 'Photo at 10:00');
    fireEvent(screen.getByTestId('viewer-photo'), 'error', { nativeEvent: { error: 'Bad JPEG' } });
    expect(screen.getByText(/This photo could not be opened/)).toBeOnTheScreen();
  });
});

describe('video viewer', () => {
  it('plays the original file', async () => {
    const { videoView } = await openVideoViewer();
    expect(videoView).toHaveTextContent('file:///app/data/media/media-0-original');
  });

  it('unmounts the player on close', async () => {
    await openVideoViewer();
    await pressControl('Close');
    expect(screen.queryByTestId('video-view', { includeHiddenElements: true })).toBeNull();
  });

  it('unmounts the player while the app is locked', async () => {
    await lockApp(await openVideoViewer());
    expect(screen.queryByTestId('video-view', { includeHiddenElements: true })).toBeNull();
  });

  it('explains a file that cannot be played', async () => {
    const { videoView } = await openVideoViewer();
    fireEvent(videoView, 'error', new Error('Unsupported codec'));
    expect(screen.getByText(/This file could not be played/)).toBeOnTheScreen();
  });
});
