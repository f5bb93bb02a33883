import type { AudioClip, AudioClipEvent, AudioPlayer } from '@/lib/playback/audioPlayer';

export interface FakeAudioClip extends AudioClip {
  uri: string;
  status: 'paused' | 'playing' | 'released';
  positionS: number;
  sendEvent(event: AudioClipEvent): void;
}

export interface FakeAudioPlayer extends AudioPlayer {
  /** Every clip that was opened, oldest first. */
  clips: FakeAudioClip[];
}

export function createFakeAudioPlayer(): FakeAudioPlayer {
  const clips: FakeAudioClip[] = [];
  return {
    clips,
    async openClip(uri, onEvent) {
      const clip: FakeAudioClip = {
        uri,
        status: 'paused',
        positionS: 0,
        sendEvent: onEvent,
        play() {
          clip.status = 'playing';
        },
        pause() {
          clip.status = 'paused';
        },
        async seekTo(positionS) {
          clip.positionS = positionS;
        },
        release() {
          clip.status = 'released';
        },
      };
      clips.push(clip);
      return clip;
    },
  };
}
