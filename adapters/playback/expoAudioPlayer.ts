import { createAudioPlayer, setAudioModeAsync, type AudioStatus } from 'expo-audio';

import type { AudioClipEvent, AudioPlayer } from '@/lib/playback/audioPlayer';

const PROGRESS_INTERVAL_MS = 200;

function convertStatus(status: AudioStatus): AudioClipEvent {
  if (status.error) return { type: 'failed', error: new Error(status.error) };
  if (status.didJustFinish) return { type: 'finished' };
  // On iOS, `playing` is false while a clip that was told to play is still loading.
  const isPlaying = status.timeControlStatus !== 'paused';
  return { type: 'progress', positionS: status.currentTime, isPlaying };
}

export const expoAudioPlayer: AudioPlayer = {
  async openClip(uri, onEvent) {
    // The user pressed Play, so the clip sounds in silent mode and takes over from music.
    await setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'doNotMix' });
    const player = createAudioPlayer({ uri }, { updateInterval: PROGRESS_INTERVAL_MS });
    const subscription = player.addListener('playbackStatusUpdate', (status) =>
      onEvent(convertStatus(status)),
    );
    return {
      play: () => player.play(),
      pause: () => player.pause(),
      seekTo: (positionS) => player.seekTo(positionS),
      release() {
        subscription.remove();
        // `pause` returns the audio session to other apps. `remove` only unregisters the player
        // from the module, and `release` frees it.
        player.pause();
        player.remove();
        player.release();
      },
    };
  },
};
