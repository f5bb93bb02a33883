import type { AudioRecorder, AudioRecording } from '@/lib/attachments/audioRecorder';
import type { Clock } from '@/lib/device/clock';
import type { FileStorage } from '@/lib/device/fileStorage';
import type { PermissionStatus } from '@/lib/device/permission';

import { createTextMedia, writeTemporaryMedia, type FakeMediaSource } from './fakeMedia';
import { addFakePermission, type FakePermission } from './fakePermission';

export interface FakeAudioRecorder extends AudioRecorder, FakePermission<PermissionStatus> {
  isMicrophoneInUse: boolean;
  /** Runs while the recorder prepares. Reject to make the start fail. */
  onPrepare(): Promise<void>;
  /** Takes the microphone away from the current recording, as a phone call does. */
  interruptRecording(): void;
}

/** Syllables at about 4 Hz inside phrases of about 3 s. */
function computeSpeechLevelDbfs(timeS: number): number {
  const phrase = Math.abs(Math.sin(timeS * 1.1 + 0.6));
  const syllable = 0.6 + 0.25 * Math.sin(timeS * 23) + 0.15 * Math.sin(timeS * 9.7);
  return -55 + 50 * phrase * syllable;
}

/** Measures durations on `clock`. */
export function createFakeAudioRecorder(
  fileStorage: FileStorage,
  clock: Clock,
  loadMedia: FakeMediaSource = createTextMedia,
): FakeAudioRecorder {
  let interruptedAt = Infinity;

  async function startRecording(maxDurationS: number): Promise<AudioRecording> {
    await recorder.onPrepare();
    const startedAt = clock.getTimeMs();
    interruptedAt = Infinity;
    recorder.isMicrophoneInUse = true;

    const getStatus: AudioRecording['getStatus'] = () => {
      const endedAt = Math.min(interruptedAt, startedAt + maxDurationS * 1000);
      const durationS = (Math.min(clock.getTimeMs(), endedAt) - startedAt) / 1000;
      const isRecording = clock.getTimeMs() < endedAt;
      return { isRecording, durationS, levelDbfs: computeSpeechLevelDbfs(durationS) };
    };

    return {
      getStatus,
      async stop() {
        const { durationS } = getStatus();
        recorder.isMicrophoneInUse = false;
        return { uri: await writeTemporaryMedia(fileStorage, await loadMedia('audio')), durationS };
      },
    };
  }

  const recorder: FakeAudioRecorder = addFakePermission({
    isMicrophoneInUse: false,
    onPrepare: async () => {},
    startRecording,
    interruptRecording() {
      interruptedAt = clock.getTimeMs();
    },
  });
  return recorder;
}
