import { captureAudio, computeMeterLevel } from '../audioCapture';
import { createAttachmentTestSetup } from './attachmentTestSetup';

async function createAudioSetup() {
  const setup = await createAttachmentTestSetup();
  jest.useFakeTimers();
  const stopController = new AbortController();
  const onProgress = jest.fn();
  return {
    ...setup,
    ...setup.services,
    stopController,
    onProgress,
    startCapture: () =>
      captureAudio(setup.services, setup.target, { stopSignal: stopController.signal, onProgress }),
    /** Lets the recorder start, then moves to the first status check after `durationS`. */
    async recordFor(durationS: number) {
      await jest.advanceTimersByTimeAsync(0);
      setup.clock.advanceTime(durationS * 1000);
      await jest.advanceTimersByTimeAsync(100);
    },
  };
}

afterEach(() => jest.useRealTimers());

describe('captureAudio', () => {
  it('returns the clip with its stamp when it is stopped', async () => {
    const { startCapture, recordFor, stopController, target } = await createAudioSetup();
    const result = startCapture();
    await recordFor(8);
    stopController.abort();
    expect(await result).toMatchObject({
      endReason: 'stopped',
      capture: { ...target, kind: 'audio', file: { durationS: 8 } },
    });
  });

  it('reports the duration and the level while it records', async () => {
    const { startCapture, recordFor, onProgress } = await createAudioSetup();
    void startCapture();
    await recordFor(3);
    expect(onProgress).toHaveBeenLastCalledWith(
      expect.objectContaining({ durationS: 3, levelDbfs: expect.any(Number) }),
    );
  });

  it('ends at 10 minutes', async () => {
    const { startCapture, recordFor } = await createAudioSetup();
    const result = startCapture();
    await recordFor(601);
    expect(await result).toMatchObject({
      endReason: 'limitReached',
      capture: { file: { durationS: 600 } },
    });
  });

  it('ends at 10 minutes when the device ignores the limit', async () => {
    const { startCapture, recordFor, audioRecorder } = await createAudioSetup();
    const { startRecording } = audioRecorder;
    audioRecorder.startRecording = () => startRecording(Infinity);
    const result = startCapture();
    await recordFor(600);
    expect((await result).endReason).toBe('limitReached');
  });

  it('A4: returns the clip so far when a call interrupts it', async () => {
    const { startCapture, recordFor, audioRecorder } = await createAudioSetup();
    const result = startCapture();
    await recordFor(20);
    audioRecorder.interruptRecording();
    await recordFor(5);
    expect(await result).toMatchObject({
      endReason: 'interrupted',
      capture: { file: { durationS: 20 } },
    });
  });

  it('returns the clip so far when the app enters the background, with no timer', async () => {
    const { startCapture, recordFor, lifecycle } = await createAudioSetup();
    const result = startCapture();
    await recordFor(20);
    lifecycle.setState('background');
    expect(await result).toMatchObject({
      endReason: 'interrupted',
      capture: { file: { durationS: 20 } },
    });
  });

  it('A4: releases the microphone and keeps no file when stopped while preparing', async () => {
    const { startCapture, audioRecorder, stopController, listTemporaryUris } =
      await createAudioSetup();
    audioRecorder.onPrepare = async () => stopController.abort();
    expect((await startCapture()).capture).toBeNull();
    expect(audioRecorder.isMicrophoneInUse).toBe(false);
    expect(listTemporaryUris()).toEqual([]);
  });

  it('leaves no timer running after it ends', async () => {
    const { startCapture, recordFor, stopController } = await createAudioSetup();
    const result = startCapture();
    await recordFor(2);
    stopController.abort();
    await result;
    expect(jest.getTimerCount()).toBe(0);
  });

  it('reports a failed start as microphoneUnavailable', async () => {
    const { startCapture, audioRecorder } = await createAudioSetup();
    audioRecorder.onPrepare = () => Promise.reject(new Error('Microphone is busy'));
    await expect(startCapture()).rejects.toMatchObject({ code: 'microphoneUnavailable' });
  });
});

describe('computeMeterLevel', () => {
  it.each([
    [-160, 0],
    [-30, 0.5],
    [3, 1],
  ])('maps %d dBFS to %d', (levelDbfs, expectedLevel) => {
    expect(computeMeterLevel(levelDbfs)).toBe(expectedLevel);
  });
});
