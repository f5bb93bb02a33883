import type { AudioPlayer } from '@/lib/playback/audioPlayer';

export const browserAudioPlayer: AudioPlayer = {
  async openClip(uri, onEvent) {
    const audio = new Audio(uri);
    const listeners = new AbortController();
    const { signal } = listeners;
    const sendProgress = (): void =>
      onEvent({ type: 'progress', positionS: audio.currentTime, isPlaying: !audio.paused });
    const sendFailure = (error: Error): void => onEvent({ type: 'failed', error });

    audio.addEventListener('timeupdate', sendProgress, { signal });
    audio.addEventListener('ended', () => onEvent({ type: 'finished' }), { signal });
    audio.addEventListener('error', () => sendFailure(new Error(audio.error?.message)), { signal });

    return {
      play() {
        audio.play().catch((error: Error) => {
          // A pause before playback has begun rejects with AbortError.
          if (error.name !== 'AbortError' && !signal.aborted) sendFailure(error);
        });
      },
      pause: () => audio.pause(),
      async seekTo(positionS) {
        audio.currentTime = positionS;
      },
      release() {
        listeners.abort();
        audio.pause();
      },
    };
  },
};
