import type { AppLifecycle } from '@/lib/device/appLifecycle';
import { AppError } from '@/lib/errors/appError';
import type { Journal } from '@/lib/journal/journal';

import { runAttachmentWrite, type AttachmentTarget } from './attachmentWrites';
import type { AudioRecorder, AudioRecording, AudioRecordingStatus } from './audioRecorder';
import type { Capture } from './captures';
import { deleteTemporaryFile } from './mediaAttachments';

export const MAX_AUDIO_DURATION_S = 10 * 60;
/** Android cannot finish the file of a recording that has no sample yet. */
const MIN_AUDIO_DURATION_S = 0.5;
const STATUS_INTERVAL_MS = 100;
/** The level at which the meter is empty: about that of a quiet room. */
const METER_FLOOR_DBFS = -60;

export type AudioEndReason = 'stopped' | 'limitReached' | 'interrupted';

export interface AudioCaptureResult {
  endReason: AudioEndReason;
  /** Null when the clip is too short to hold any sound. */
  capture: Capture | null;
}

interface AudioCaptureControls {
  /** Ends the clip, also while the recorder is still preparing. */
  stopSignal: AbortSignal;
  onProgress(status: AudioRecordingStatus): void;
}

/** Maps a level to the meter's range, from 0 to 1. */
export function computeMeterLevel(levelDbfs: number): number {
  return Math.min(1, Math.max(0, 1 - levelDbfs / METER_FLOOR_DBFS));
}

function waitForEnd(
  recording: AudioRecording,
  lifecycle: AppLifecycle,
  { stopSignal, onProgress }: AudioCaptureControls,
): Promise<AudioEndReason> {
  return new Promise((resolve) => {
    const interval = setInterval(checkRecording, STATUS_INTERVAL_MS);
    // Android suspends timers in the background, so a change of state is checked at once.
    const unsubscribe = lifecycle.onChange(checkRecording);
    stopSignal.addEventListener('abort', checkRecording);
    checkRecording();

    function finishRecording(endReason: AudioEndReason): void {
      clearInterval(interval);
      unsubscribe();
      stopSignal.removeEventListener('abort', checkRecording);
      resolve(endReason);
    }

    function checkRecording(): void {
      const status = recording.getStatus();
      // The last duration read before the device stops at the limit is slightly below it.
      const limitS = status.isRecording ? MAX_AUDIO_DURATION_S : MAX_AUDIO_DURATION_S - 1;
      if (stopSignal.aborted) finishRecording('stopped');
      else if (status.durationS >= limitS) finishRecording('limitReached');
      else if (!status.isRecording || lifecycle.getState() === 'background') {
        finishRecording('interrupted');
      } else onProgress(status);
    }
  });
}

/** Records until it is stopped, reaches the limit or is interrupted, and returns the clip so far. */
export async function captureAudio(
  services: { journal: Journal; audioRecorder: AudioRecorder; lifecycle: AppLifecycle },
  target: AttachmentTarget,
  controls: AudioCaptureControls,
): Promise<AudioCaptureResult> {
  const { journal, audioRecorder, lifecycle } = services;
  const recording = await audioRecorder.startRecording(MAX_AUDIO_DURATION_S).catch((cause) => {
    throw new AppError('microphoneUnavailable', 'The audio recorder failed to start', { cause });
  });
  const endReason = await waitForEnd(recording, lifecycle, controls);
  const file = await runAttachmentWrite(target.routeId, () => recording.stop());
  if ((file.durationS ?? 0) < MIN_AUDIO_DURATION_S) {
    await deleteTemporaryFile(journal, file.uri);
    return { endReason, capture: null };
  }
  const attachmentId = journal.crypto.createUuid();
  return { endReason, capture: { ...target, attachmentId, kind: 'audio', file } };
}
