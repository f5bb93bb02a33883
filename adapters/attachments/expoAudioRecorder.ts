import {
  AudioModule,
  getRecordingPermissionsAsync,
  RecordingPresets,
  requestRecordingPermissionsAsync,
  setAudioModeAsync,
  type AudioRecorder as NativeRecorder,
} from 'expo-audio';
import { Platform } from 'react-native';

import type { AudioRecorder, AudioRecording } from '@/lib/attachments/audioRecorder';

import { requestMissingPermission } from './permissionResponse';

const SILENCE_DBFS = -160;

/** `useAudioRecorder` flattens the platform's options in the same way, but needs a component. */
function createNativeRecorder(): NativeRecorder {
  const { ios, android, web: _web, ...commonOptions } = RecordingPresets.HIGH_QUALITY;
  const platformOptions = Platform.OS === 'ios' ? ios : android;
  return new AudioModule.AudioRecorder({
    ...commonOptions,
    ...platformOptions,
    isMeteringEnabled: true,
  });
}

async function releaseMicrophone(recorder: NativeRecorder): Promise<void> {
  recorder.release();
  await setAudioModeAsync({ allowsRecording: false, interruptionMode: 'mixWithOthers' });
}

function observeRecording(recorder: NativeRecorder, uri: string): AudioRecording {
  let durationS = 0;
  // After an encoder error, Android's status still says that it is recording.
  let isFinished = false;
  const subscription = recorder.addListener('recordingStatusUpdate', (status) => {
    isFinished ||= status.isFinished;
  });

  const getStatus: AudioRecording['getStatus'] = () => {
    const { isRecording, durationMillis, metering = SILENCE_DBFS } = recorder.getStatus();
    // The native duration returns to 0 when the recording ends.
    durationS = Math.max(durationS, durationMillis / 1000);
    return { isRecording: isRecording && !isFinished, durationS, levelDbfs: metering };
  };

  return {
    getStatus,
    async stop() {
      try {
        const status = getStatus();
        await recorder.stop();
        return { uri, durationS: status.durationS };
      } finally {
        subscription.remove();
        await releaseMicrophone(recorder);
      }
    },
  };
}

export const expoAudioRecorder: AudioRecorder = {
  requestPermission: () =>
    requestMissingPermission(getRecordingPermissionsAsync, requestRecordingPermissionsAsync),

  async startRecording(maxDurationS) {
    await setAudioModeAsync({
      allowsRecording: true,
      playsInSilentMode: true,
      interruptionMode: 'doNotMix',
    });
    const recorder = createNativeRecorder();
    try {
      await recorder.prepareToRecordAsync();
      if (!recorder.uri) throw new Error('The prepared audio recorder has no output file');
      recorder.record({ forDuration: maxDurationS });
      return observeRecording(recorder, recorder.uri);
    } catch (error) {
      await releaseMicrophone(recorder);
      throw error;
    }
  },
};
