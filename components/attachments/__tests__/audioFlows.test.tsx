import { act, screen, waitFor } from '@testing-library/react-native';

import { chooseFromAddMenu, startAttachmentWalk } from '@/test/helpers/attachmentWalk';
import { flushPendingWork, pressControl } from '@/test/helpers/renderApp';

async function recordAudio(durationS: number) {
  const walk = await startAttachmentWalk();
  await chooseFromAddMenu('Audio');
  await pressControl('Start recording');
  walk.clock.advanceTime(durationS * 1000);
  return walk;
}

describe('the Audio sheet', () => {
  it('shows the duration while it records', async () => {
    await recordAudio(42);
    expect(await screen.findByText('0:42')).toBeOnTheScreen();
  });

  it.each(['Stop and save', 'Close'])('saves the clip on "%s"', async (label) => {
    const { listRouteAttachments } = await recordAudio(42);
    await pressControl(label);
    expect(await listRouteAttachments()).toMatchObject([{ kind: 'audio', durationS: 42 }]);
  });

  it('leaves no row or file after a confirmed discard', async () => {
    const { storage, listRouteAttachments } = await recordAudio(42);
    await pressControl('Discard clip');
    await pressControl('Discard');
    expect(await listRouteAttachments()).toEqual([]);
    expect([...storage.files.keys()]).toEqual([]);
  });

  it('counts down the last 30 seconds', async () => {
    await recordAudio(580);
    expect(await screen.findByText('Stops and saves in 0:20')).toBeOnTheScreen();
  });

  it('saves the clip at 10 minutes', async () => {
    const { listRouteAttachments } = await recordAudio(601);
    await screen.findByText('Audio saved at the 10-minute limit');
    expect(await listRouteAttachments()).toMatchObject([{ durationS: 600 }]);
  });

  it('A4: saves the clip so far when a call interrupts it', async () => {
    const { audioRecorder, listRouteAttachments } = await recordAudio(42);
    audioRecorder.interruptRecording();
    await screen.findByText('Audio was interrupted. The clip so far is saved.');
    expect(await listRouteAttachments()).toMatchObject([{ durationS: 42 }]);
  });

  it('says so when a call interrupts the clip before it has any sound', async () => {
    const { audioRecorder } = await recordAudio(0);
    audioRecorder.interruptRecording();
    expect(await screen.findByText(/^The microphone could not start/)).toBeOnTheScreen();
  });

  it('saves the clip to the route that the watch has ended meanwhile', async () => {
    const { services, listRouteAttachments } = await recordAudio(42);
    await act(() => services.recorder.stopAndSave());
    await pressControl('Stop and save');
    await screen.findByRole('tab', { name: 'Timeline' });
    expect(await listRouteAttachments()).toMatchObject([{ durationS: 42 }]);
  });

  it('releases the microphone when the app goes to the background', async () => {
    const { lifecycle, audioRecorder } = await recordAudio(42);
    act(() => lifecycle.setState('background'));
    await flushPendingWork();
    expect(audioRecorder.isMicrophoneInUse).toBe(false);
  });

  it('A4: releases the microphone when it closes while the recorder prepares', async () => {
    const { audioRecorder } = await startAttachmentWalk();
    let finishPreparing = () => {};
    audioRecorder.onPrepare = () => new Promise((resolve) => (finishPreparing = resolve));
    await chooseFromAddMenu('Audio');
    await pressControl('Start recording');
    await pressControl('Close');
    await act(async () => finishPreparing());
    await waitFor(() => expect(screen.queryByText('Record audio')).toBeNull());
    expect(audioRecorder.isMicrophoneInUse).toBe(false);
  });

  it('saves the clip so far when the screens unmount', async () => {
    const { listRouteAttachments } = await recordAudio(42);
    screen.unmount();
    await flushPendingWork();
    expect(await listRouteAttachments()).toMatchObject([{ durationS: 42 }]);
  });

  it('says that the microphone could not start', async () => {
    const { audioRecorder } = await startAttachmentWalk();
    audioRecorder.onPrepare = () => Promise.reject(new Error('Microphone is busy'));
    await chooseFromAddMenu('Audio');
    await pressControl('Start recording');
    expect(await screen.findByText(/^The microphone could not start/)).toBeOnTheScreen();
  });

  it('explains a refused permission', async () => {
    const { audioRecorder } = await startAttachmentWalk();
    audioRecorder.permission = 'undetermined';
    audioRecorder.promptAnswer = 'denied';
    await chooseFromAddMenu('Audio');
    expect(await screen.findByText('Microphone access is off')).toBeOnTheScreen();
  });
});
