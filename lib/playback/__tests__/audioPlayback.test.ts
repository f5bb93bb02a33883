import { createFakeAudioPlayer } from '@/dev/fakes/fakeAudioPlayer';
import { DEFAULT_ATTACHMENT_FIELDS, type AudioAttachment } from '@/lib/attachments/attachment';
import { createTestJournal } from '@/test/helpers/testJournal';

import { createAudioPlayback } from '../audioPlayback';

function createAudio(id: string): AudioAttachment {
  const stamp = { t: 0, lat: null, lon: null, distanceM: null, speedMps: null };
  return {
    ...DEFAULT_ATTACHMENT_FIELDS,
    ...stamp,
    id,
    routeId: 'route',
    kind: 'audio',
    fileUri: `media/${id}.m4a`,
    durationS: 48,
  };
}

const BIRDSONG = createAudio('birdsong');
const STREAM = createAudio('stream');

async function createTestPlayback() {
  const { journal } = await createTestJournal();
  const audioPlayer = createFakeAudioPlayer();
  const playback = createAudioPlayback({ journal, audioPlayer });
  const listClipStatuses = () => audioPlayer.clips.map((clip) => clip.status);
  return { playback, audioPlayer, listClipStatuses };
}

describe('createAudioPlayback', () => {
  it('plays the file from the current data directory', async () => {
    const { playback, audioPlayer } = await createTestPlayback();
    await playback.playClip(BIRDSONG);
    expect(audioPlayer.clips).toMatchObject([
      { uri: 'file:///app/data/media/birdsong.m4a', status: 'playing' },
    ]);
  });

  it('releases the open clip when another one plays', async () => {
    const { playback, listClipStatuses } = await createTestPlayback();
    await playback.playClip(BIRDSONG);
    await playback.playClip(STREAM);
    expect(listClipStatuses()).toEqual(['released', 'playing']);
  });

  it('plays only the later of two clips that open at once', async () => {
    const { playback, listClipStatuses } = await createTestPlayback();
    await Promise.all([playback.playClip(BIRDSONG), playback.playClip(STREAM)]);
    expect(listClipStatuses()).toEqual(['released', 'playing']);
  });

  it('releases a clip that opens after stopClip', async () => {
    const { playback, listClipStatuses } = await createTestPlayback();
    const opening = playback.playClip(BIRDSONG);
    playback.stopClip();
    await opening;
    expect(listClipStatuses()).toEqual(['released']);
  });

  it('does not start a clip that was paused while it opened', async () => {
    const { playback, listClipStatuses } = await createTestPlayback();
    const opening = playback.playClip(BIRDSONG);
    playback.pauseClip();
    await opening;
    expect(listClipStatuses()).toEqual(['paused']);
  });

  it('continues a paused clip without reopening it', async () => {
    const { playback, listClipStatuses } = await createTestPlayback();
    await playback.playClip(BIRDSONG);
    playback.pauseClip();
    await playback.playClip(BIRDSONG);
    expect(listClipStatuses()).toEqual(['playing']);
  });

  it('reports a pause that the system made', async () => {
    const { playback, audioPlayer } = await createTestPlayback();
    await playback.playClip(BIRDSONG);
    audioPlayer.clips[0]!.sendEvent({ type: 'progress', positionS: 12, isPlaying: false });
    expect(playback.store.getState()).toMatchObject({ status: 'paused', positionS: 12 });
  });

  it('closes a clip that has finished', async () => {
    const { playback, audioPlayer, listClipStatuses } = await createTestPlayback();
    await playback.playClip(BIRDSONG);
    audioPlayer.clips[0]!.sendEvent({ type: 'finished' });
    expect(playback.store.getState()).toBeNull();
    expect(listClipStatuses()).toEqual(['released']);
  });

  it('reports a failure when the clip cannot open', async () => {
    const { playback, audioPlayer } = await createTestPlayback();
    jest.spyOn(audioPlayer, 'openClip').mockRejectedValue(new Error('Session is busy'));
    await playback.playClip(BIRDSONG);
    expect(playback.store.getState()).toMatchObject({ attachmentId: 'birdsong', status: 'failed' });
  });

  it('reopens a clip after a failure', async () => {
    const { playback, audioPlayer, listClipStatuses } = await createTestPlayback();
    await playback.playClip(BIRDSONG);
    audioPlayer.clips[0]!.sendEvent({ type: 'failed', error: new Error('Decoder error') });
    await playback.playClip(BIRDSONG);
    expect(listClipStatuses()).toEqual(['released', 'playing']);
  });
});
