import { screen } from '@testing-library/react-native';

import { pressControl } from '@/test/helpers/renderApp';
import { createPhotos, listImageUris, openRouteDetails } from '@/test/helpers/routeDetails';

const SAME_POSITION = { lat: 51.5, lon: -0.16 };

describe('AttachmentMap', () => {
  it('opens a preview from a marker', async () => {
    await openRouteDetails({ notes: ['A heron on the weir'] });
    await pressControl('Note at 10:05');
    expect(screen.getByText('A heron on the weir')).toBeOnTheScreen();
  });

  it('gives no marker to an attachment without a position', async () => {
    await openRouteDetails({ moods: ['😌'], media: [{ kind: 'audio', lat: null, lon: null }] });
    expect(screen.getByTestId('map-marker')).toHaveAccessibleName('Calm at 10:05');
  });

  it('pages through the members of a cluster', async () => {
    await openRouteDetails({
      media: [
        { kind: 'photo', ...SAME_POSITION },
        { kind: 'audio', ...SAME_POSITION },
      ],
    });
    await pressControl('Photo at 10:00 and 1 more');
    await pressControl('Next');
    expect(screen.getByText('2 of 2')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Play audio' })).toBeOnTheScreen();
  });

  it('stops a clip when its preview closes', async () => {
    const { device } = await openRouteDetails({ media: [{ kind: 'audio' }] });
    await pressControl('Audio at 10:00');
    await pressControl('Play audio');
    await pressControl('Close');
    expect(device.audioPlayer.clips).toMatchObject([{ status: 'released' }]);
  });

  it('removes the marker of an attachment that is deleted from its preview', async () => {
    await openRouteDetails({ media: [{ kind: 'photo' }] });
    await pressControl('Photo at 10:00');
    await pressControl('Delete');
    await pressControl('Delete');
    await screen.findByTestId('map-view');
    expect(screen.queryByTestId('map-marker')).toBeNull();
  });

  it('mounts one thumbnail for each cluster of 500 photos', async () => {
    await openRouteDetails({ media: createPhotos(500), pointCount: 500 });
    const markerCount = screen.getAllByTestId('map-marker').length;
    expect(markerCount).toBeLessThan(25);
    expect(listImageUris('media-thumbnail')).toEqual(
      Array(markerCount).fill(expect.stringMatching(/-thumbnail$/)),
    );
  });
});
