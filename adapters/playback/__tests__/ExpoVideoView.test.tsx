import { act, render, screen } from '@testing-library/react-native';
import { useVideoPlayer } from 'expo-video';

import { ExpoVideoView } from '../ExpoVideoView';

jest.mock('expo-video', () => ({ useVideoPlayer: jest.fn(), VideoView: 'VideoView' }));

const URI = 'file:///data/media/clip.mp4';

function renderVideo() {
  const player = { play: jest.fn(), addListener: jest.fn().mockReturnValue({ remove: jest.fn() }) };
  (useVideoPlayer as jest.Mock).mockImplementation((_source, setUpPlayer) => {
    setUpPlayer(player);
    return player;
  });
  const onError = jest.fn();
  render(<ExpoVideoView uri={URI} accessibilityLabel="Video" onError={onError} />);
  const sendStatusChange = (payload: object) =>
    act(() => player.addListener.mock.calls[0][1](payload));
  return { player, onError, sendStatusChange };
}

describe('ExpoVideoView', () => {
  it('plays the file on mount', () => {
    const { player } = renderVideo();
    expect(useVideoPlayer).toHaveBeenCalledWith({ uri: URI }, expect.any(Function));
    expect(player.play).toHaveBeenCalled();
  });

  it('shows the native controls without the full-screen button', () => {
    renderVideo();
    expect(screen.getByLabelText('Video').props).toMatchObject({
      nativeControls: true,
      fullscreenOptions: { enable: false },
    });
  });

  it('calls onError when the status becomes error', () => {
    const { onError, sendStatusChange } = renderVideo();
    sendStatusChange({ status: 'error', error: { message: 'Unsupported codec' } });
    expect(onError).toHaveBeenCalledWith(new Error('Unsupported codec'));
  });

  it('ignores other statuses', () => {
    const { onError, sendStatusChange } = renderVideo();
    sendStatusChange({ status: 'readyToPlay' });
    expect(onError).not.toHaveBeenCalled();
  });
});
