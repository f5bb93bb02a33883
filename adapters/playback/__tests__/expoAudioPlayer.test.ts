import { createAudioPlayer, setAudioModeAsync, type AudioStatus } from 'expo-audio';

import { expoAudioPlayer } from '../expoAudioPlayer';

jest.mock('expo-audio', () => ({ createAudioPlayer: jest.fn(), setAudioModeAsync: jest.fn() }));

const URI = 'file:///data/media/clip.m4a';

async function openTestClip() {
  const subscription = { remove: jest.fn() };
  const player = {
    addListener: jest.fn().mockReturnValue(subscription),
    play: jest.fn(),
    pause: jest.fn(),
    seekTo: jest.fn(),
    remove: jest.fn(),
    release: jest.fn(),
  };
  (createAudioPlayer as jest.Mock).mockReturnValue(player);
  const onEvent = jest.fn();
  const clip = await expoAudioPlayer.openClip(URI, onEvent);
  const sendStatus = (status: Partial<AudioStatus>) =>
    player.addListener.mock.calls[0][1]({ currentTime: 3, didJustFinish: false, ...status });
  return { clip, player, subscription, onEvent, sendStatus };
}

describe('expoAudioPlayer', () => {
  it('opens the file without playing it', async () => {
    const { player } = await openTestClip();
    expect(createAudioPlayer).toHaveBeenCalledWith({ uri: URI }, { updateInterval: 200 });
    expect(player.play).not.toHaveBeenCalled();
  });

  it('sets an audio mode that sounds in silent mode', async () => {
    await openTestClip();
    expect(setAudioModeAsync).toHaveBeenCalledWith({
      playsInSilentMode: true,
      interruptionMode: 'doNotMix',
    });
  });

  it.each([
    ['playing', true],
    ['waitingToPlayAtSpecifiedRate', true],
    ['paused', false],
  ])('maps timeControlStatus %s to isPlaying %s', async (timeControlStatus, isPlaying) => {
    const { onEvent, sendStatus } = await openTestClip();
    sendStatus({ timeControlStatus });
    expect(onEvent).toHaveBeenCalledWith({ type: 'progress', positionS: 3, isPlaying });
  });

  it('maps didJustFinish to finished', async () => {
    const { onEvent, sendStatus } = await openTestClip();
    sendStatus({ didJustFinish: true });
    expect(onEvent).toHaveBeenCalledWith({ type: 'finished' });
  });

  it('maps an error message to failed', async () => {
    const { onEvent, sendStatus } = await openTestClip();
    sendStatus({ error: 'Source error' });
    expect(onEvent).toHaveBeenCalledWith({ type: 'failed', error: new Error('Source error') });
  });

  it('seeks in seconds', async () => {
    const { clip, player } = await openTestClip();
    await clip.seekTo(12.5);
    expect(player.seekTo).toHaveBeenCalledWith(12.5);
  });

  it('unsubscribes and frees the player on release', async () => {
    const { clip, player, subscription } = await openTestClip();
    clip.release();
    for (const step of [subscription.remove, player.pause, player.remove, player.release]) {
      expect(step).toHaveBeenCalledTimes(1);
    }
  });
});
