import { createStore, type StoreApi } from 'zustand/vanilla';

import type { AudioAttachment } from '@/lib/attachments/attachment';
import { resolveMediaUri, type Journal } from '@/lib/journal/journal';

import type { AudioClip, AudioClipEvent, AudioPlayer } from './audioPlayer';

interface ClipState {
  attachmentId: string;
  status: 'playing' | 'paused' | 'failed';
  positionS: number;
}

/** Plays one clip at a time. Its state lives outside the rows, which a list recycles. */
export interface AudioPlayback {
  /** Null while no clip is open. */
  store: StoreApi<ClipState | null>;
  /** Continues `attachment` if it is the open clip, else replaces the open clip with it. */
  playClip(attachment: AudioAttachment): Promise<void>;
  pauseClip(): void;
  seekTo(positionS: number): Promise<void>;
  stopClip(): void;
}

export function createAudioPlayback({
  journal,
  audioPlayer,
}: {
  journal: Journal;
  audioPlayer: AudioPlayer;
}): AudioPlayback {
  const store = createStore<ClipState | null>(() => null);
  let clip: AudioClip | null = null;
  /** Increments on each release, so that a clip that opens after its own release is discarded. */
  let generation = 0;

  function updateState(changes: Partial<ClipState>): void {
    store.setState((state) => state && { ...state, ...changes }, true);
  }

  function releaseClip(): void {
    generation++;
    clip?.release();
    clip = null;
  }

  function stopClip(): void {
    releaseClip();
    store.setState(null, true);
  }

  function handleFailure(error: unknown): void {
    journal.logError(`Failed to play attachment ${store.getState()?.attachmentId}`, error);
    releaseClip();
    updateState({ status: 'failed', positionS: 0 });
  }

  function handleEvent(event: AudioClipEvent): void {
    switch (event.type) {
      case 'progress':
        return updateState({
          positionS: event.positionS,
          status: event.isPlaying ? 'playing' : 'paused',
        });
      case 'finished':
        return stopClip();
      case 'failed':
        return handleFailure(event.error);
    }
  }

  async function openClip(attachment: AudioAttachment): Promise<void> {
    releaseClip();
    const clipGeneration = generation;
    store.setState({ attachmentId: attachment.id, status: 'playing', positionS: 0 }, true);
    try {
      const uri = resolveMediaUri(journal, attachment.fileUri);
      const openedClip = await audioPlayer.openClip(uri, handleEvent);
      if (clipGeneration !== generation) return openedClip.release();
      clip = openedClip;
      if (store.getState()?.status === 'playing') clip.play();
    } catch (error) {
      if (clipGeneration === generation) handleFailure(error);
    }
  }

  return {
    store,
    stopClip,
    async playClip(attachment) {
      if (!clip || store.getState()?.attachmentId !== attachment.id) return openClip(attachment);
      try {
        // iOS throws when it cannot activate the audio session, as during a call.
        clip.play();
        updateState({ status: 'playing' });
      } catch (error) {
        handleFailure(error);
      }
    },
    pauseClip() {
      if (store.getState()?.status !== 'playing') return;
      clip?.pause();
      updateState({ status: 'paused' });
    },
    async seekTo(positionS) {
      if (!clip) return;
      updateState({ positionS });
      await clip
        .seekTo(positionS)
        .catch((error) => journal.logError(`Failed to seek to positionS ${positionS}`, error));
    },
  };
}
