import {
  AudioModule,
  getRecordingPermissionsAsync,
  requestRecordingPermissionsAsync,
  setAudioModeAsync,
} from 'expo-audio';
import { Platform } from 'react-native';

import { expoAudioRecorder } from '../expoAudioRecorder';

jest.mock('expo-audio', () => ({
  AudioModule: { AudioRecorder: jest.fn() },
  RecordingPresets: {
    HIGH_QUALITY: {
      extension: '.m4a',
      ios: { audioQuality: 127 },
      android: { audioEncoder: 'aac' },
      web: { mimeType: 'audio/webm' },
    },
  },
  getRecordingPermissionsAsync: jest.fn(),
  requestRecordingPermissionsAsync: jest.fn(),
  setAudioModeAsync: jest.fn(),
}));

const URI = 'file:///cache/Audio/recording.m4a';
const NativeRecorder = jest.mocked(AudioModule).AudioRecorder as unknown as jest.Mock;

function mockNativeRecorder() {
  const recorder = {
    uri: URI,
    prepareToRecordAsync: jest.fn(),
    record: jest.fn(),
    stop: jest.fn(),
    release: jest.fn(),
    addListener: jest.fn().mockReturnValue({ remove: jest.fn() }),
    getStatus: jest
      .fn()
      .mockReturnValue({ isRecording: true, durationMillis: 4500, metering: -20 }),
  };
  NativeRecorder.mockReturnValue(recorder);
  return recorder;
}

beforeEach(() => jest.clearAllMocks());

describe('expoAudioRecorder', () => {
  it('does not request a granted permission', async () => {
    (getRecordingPermissionsAsync as jest.Mock).mockResolvedValue({ granted: true });
    expect(await expoAudioRecorder.requestPermission()).toBe('granted');
    expect(requestRecordingPermissionsAsync).not.toHaveBeenCalled();
  });

  it('maps a final refusal to denied', async () => {
    (getRecordingPermissionsAsync as jest.Mock).mockResolvedValue({ granted: false });
    (requestRecordingPermissionsAsync as jest.Mock).mockResolvedValue({ canAskAgain: false });
    expect(await expoAudioRecorder.requestPermission()).toBe('denied');
  });

  it.each([
    ['ios', { audioQuality: 127 }],
    ['android', { audioEncoder: 'aac' }],
  ] as const)('passes flat options with metering on %s', async (platform, platformOptions) => {
    jest.replaceProperty(Platform, 'OS', platform);
    mockNativeRecorder();
    await expoAudioRecorder.startRecording(600);
    expect(NativeRecorder).toHaveBeenCalledWith({
      extension: '.m4a',
      isMeteringEnabled: true,
      ...platformOptions,
    });
  });

  it('passes the limit to the native recorder', async () => {
    const recorder = mockNativeRecorder();
    await expoAudioRecorder.startRecording(600);
    expect(recorder.record).toHaveBeenCalledWith({ forDuration: 600 });
  });

  it('allows recording in the audio mode only until it stops', async () => {
    mockNativeRecorder();
    await (await expoAudioRecorder.startRecording(600)).stop();
    const modes = jest.mocked(setAudioModeAsync).mock.calls.map(([mode]) => mode.allowsRecording);
    expect(modes).toEqual([true, false]);
  });

  it('maps the status', async () => {
    mockNativeRecorder();
    const recording = await expoAudioRecorder.startRecording(600);
    expect(recording.getStatus()).toEqual({ isRecording: true, durationS: 4.5, levelDbfs: -20 });
  });

  it('keeps the last duration after the native recorder has reset it', async () => {
    const recorder = mockNativeRecorder();
    const recording = await expoAudioRecorder.startRecording(600);
    recording.getStatus();
    recorder.getStatus.mockReturnValue({ isRecording: false, durationMillis: 0 });
    expect(await recording.stop()).toEqual({ uri: URI, durationS: 4.5 });
  });

  it('reports the end of the recording after an error event', async () => {
    const recorder = mockNativeRecorder();
    const recording = await expoAudioRecorder.startRecording(600);
    recorder.addListener.mock.calls[0][1]({ isFinished: true, hasError: true });
    expect(recording.getStatus().isRecording).toBe(false);
  });

  it('releases the native recorder when preparing fails', async () => {
    const recorder = mockNativeRecorder();
    recorder.prepareToRecordAsync.mockRejectedValue(new Error('Microphone is busy'));
    await expect(expoAudioRecorder.startRecording(600)).rejects.toThrow('Microphone is busy');
    expect(recorder.release).toHaveBeenCalledTimes(1);
  });

  it('releases the native recorder when stopping fails', async () => {
    const recorder = mockNativeRecorder();
    recorder.stop.mockRejectedValue(new Error('Stop failed'));
    const recording = await expoAudioRecorder.startRecording(600);
    await expect(recording.stop()).rejects.toThrow('Stop failed');
    expect(recorder.release).toHaveBeenCalledTimes(1);
  });
});
