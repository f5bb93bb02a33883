import { act, fireEvent, screen, within } from '@testing-library/react-native';

import { pressControl } from '@/test/helpers/renderApp';
import {
  createPhotos,
  listImageUris,
  lockApp,
  openRouteDetails,
  openTab,
} from '@/test/helpers/routeDetails';

async function openTimeline(options: Parameters<typeof openRouteDetails>[0]) {
  const app = await openRouteDetails(options);
  await openTab('Timeline');
  return app;
}

describe('Timeline', () => {
  it('lists attachments and pauses in time order', async () => {
    await openTimeline({ moods: ['😟', '😌'], pause: [4, 6] });
    const [first, second, third] = screen.getAllByTestId('timeline-row');
    expect(first).toHaveTextContent(/Anxious10:02 · 0\.21 km/);
    expect(second).toHaveTextContent(/Paused 2 min10:04 · 0\.34 km/);
    expect(third).toHaveTextContent(/Calm10:07 · 0\.63 km/);
  });

  it('marks only an auto-added photo as auto-added', async () => {
    await openTimeline({ media: [{ kind: 'photo' }, { kind: 'photo', origin: 'autoAdded' }] });
    const rows = screen.getAllByTestId('timeline-row');
    expect(rows.map((row) => within(row).queryAllByText('Auto-added').length)).toEqual([0, 1]);
  });

  it('lists an attachment without a position', async () => {
    await openTimeline({ pointCount: 0, notes: ['Indoors today'] });
    expect(screen.getByText('Indoors today')).toBeOnTheScreen();
  });

  it('explains a missing file in place of its player', async () => {
    await openTimeline({ media: [{ kind: 'audio' }], missingIds: ['media-0'] });
    expect(await screen.findByText(/This file is no longer on your phone/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Play audio' })).toBeNull();
  });

  it('shows the empty state after the last entry is deleted', async () => {
    await openTimeline({ moods: ['😌'] });
    await pressControl(/^Calm,/);
    await pressControl('Delete mood');
    await pressControl('Delete');
    expect(await screen.findByText('Nothing here yet')).toBeOnTheScreen();
  });

  it('adds a closing mood at the end of the walk', async () => {
    await openTimeline({});
    await pressControl('Add a mood or note');
    await pressControl(/^Mood/);
    await pressControl('Grateful', 'radio');
    await pressControl('Save mood');
    expect(await screen.findByLabelText('Grateful, 10:10 · 0.84 km')).toBeOnTheScreen();
  });

  it('mounts only the rows in view among 500 photos', async () => {
    await openTimeline({ media: createPhotos(500) });
    expect(screen.getAllByTestId('timeline-row').length).toBeLessThan(20);
  });

  it('decodes thumbnails and no original', async () => {
    await openTimeline({ media: [{ kind: 'video', lat: null, lon: null }] });
    expect(listImageUris('media-thumbnail')).toEqual(['file:///app/data/media/media-0-thumbnail']);
  });

  it('does not fall back to the original of a photo without a thumbnail', async () => {
    await openTimeline({ media: [{ kind: 'photo', thumbnailUri: null }] });
    expect(screen.getByRole('button', { name: 'View photo' })).toBeOnTheScreen();
    expect(listImageUris('media-thumbnail')).toEqual([]);
  });
});

describe('audio in the Timeline', () => {
  async function playFirstClip(clipCount = 1) {
    const app = await openTimeline({ media: Array(clipCount).fill({ kind: 'audio' }) });
    await act(async () => fireEvent.press(screen.getAllByLabelText('Play audio')[0]!));
    return { ...app, clip: app.device.audioPlayer.clips[0]! };
  }

  it('shows the position of the playing clip', async () => {
    const { clip } = await playFirstClip();
    act(() => clip.sendEvent({ type: 'progress', positionS: 12, isPlaying: true }));
    expect(screen.getByLabelText('Audio position')).toHaveAccessibilityValue({
      text: '0:12 of 0:48',
    });
  });

  it('seeks ten seconds for a screen reader', async () => {
    const { clip } = await playFirstClip();
    fireEvent(screen.getByLabelText('Audio position'), 'accessibilityAction', {
      nativeEvent: { actionName: 'increment' },
    });
    expect(clip.positionS).toBe(10);
  });

  it('plays one clip at a time', async () => {
    const { device } = await playFirstClip(2);
    await pressControl('Play audio');
    expect(device.audioPlayer.clips.map(({ status }) => status)).toEqual(['released', 'playing']);
  });

  it('stops when another tab opens', async () => {
    const { clip } = await playFirstClip();
    await openTab('Map');
    expect(clip.status).toBe('released');
  });

  it('stops when another screen opens', async () => {
    const { clip } = await playFirstClip();
    await pressControl('More actions');
    await pressControl('Replay the walk');
    expect(clip.status).toBe('released');
  });

  it('pauses when the app goes to the background', async () => {
    const { device, clip } = await playFirstClip();
    act(() => device.lifecycle.setState('background'));
    expect(clip.status).toBe('paused');
  });

  it('releases a clip that a call has paused when the app locks', async () => {
    const { clip, ...app } = await playFirstClip();
    act(() => clip.sendEvent({ type: 'progress', positionS: 12, isPlaying: false }));
    await lockApp(app);
    expect(clip.status).toBe('released');
  });

  it('explains a clip that cannot be played', async () => {
    const { clip } = await playFirstClip();
    act(() => clip.sendEvent({ type: 'failed', error: new Error('Decoder error') }));
    expect(screen.getByText(/This file could not be played/)).toBeOnTheScreen();
  });
});
