export type AudioClipEvent =
  /** Also sent when the system pauses or resumes the clip, as it does around a call. */
  | { type: 'progress'; positionS: number; isPlaying: boolean }
  | { type: 'finished' }
  | { type: 'failed'; error: Error };

export interface AudioClip {
  play(): void;
  pause(): void;
  seekTo(positionS: number): Promise<void>;
  /** Stops the clip and frees its decoder. No event follows. */
  release(): void;
}

export interface AudioPlayer {
  /** Resolves with a paused clip. A file that cannot be decoded sends `failed`. */
  openClip(uri: string, onEvent: (event: AudioClipEvent) => void): Promise<AudioClip>;
}
