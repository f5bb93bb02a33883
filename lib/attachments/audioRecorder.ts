import type { PermissionStatus } from '@/lib/device/permission';

import type { CapturedFile } from './camera';

export interface AudioRecordingStatus {
  /** False once `maxDurationS` is reached or the system has taken the microphone. */
  isRecording: boolean;
  durationS: number;
  /** From -160 (silence) to 0 (full scale). */
  levelDbfs: number;
}

export interface AudioRecording {
  getStatus(): AudioRecordingStatus;
  /** Releases the microphone and returns the clip so far. Call it exactly once. */
  stop(): Promise<CapturedFile>;
}

export interface AudioRecorder {
  /** Shows the system prompt only while the status is `undetermined`. */
  requestPermission(): Promise<PermissionStatus>;
  startRecording(maxDurationS: number): Promise<AudioRecording>;
}
