import { useEffect, useRef, useState } from 'react';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { useServices } from '@/components/services/servicesContext';
import type { AttachmentTarget } from '@/lib/attachments/attachmentWrites';
import {
  captureAudio,
  computeMeterLevel,
  type AudioCaptureResult,
} from '@/lib/attachments/audioCapture';
import type { AudioRecordingStatus } from '@/lib/attachments/audioRecorder';
import { discardCapture } from '@/lib/attachments/captures';

import { METER_BAR_COUNT } from './LevelMeter';

export interface AudioProgress {
  durationS: number;
  levels: number[];
}

export interface AudioClipHandlers {
  /** Saves the clip and closes the sheet. */
  onFinish(result: AudioCaptureResult): Promise<void>;
  onError(error: unknown): void;
}

interface AudioClip {
  phase: 'idle' | 'preparing' | 'recording' | 'saving';
  /** Changes ten times a second, so only the meter subscribes to it. */
  progressStore: StoreApi<AudioProgress>;
  startClip(target: AttachmentTarget): Promise<void>;
  stopClip(): void;
  /** Stops, deletes the clip and returns to `idle`. */
  discardClip(): void;
}

const NO_PROGRESS: AudioProgress = { durationS: 0, levels: [] };

/** Records one clip at a time and hands it to `onFinish`, also when the component unmounts. */
export function useAudioClip({ onFinish, onError }: AudioClipHandlers): AudioClip {
  const services = useServices();
  const [phase, setPhase] = useState<AudioClip['phase']>('idle');
  const [progressStore] = useState(() => createStore(() => NO_PROGRESS));
  const sessionRef = useRef<{ controller: AbortController; isDiscarded: boolean } | null>(null);

  useEffect(() => () => sessionRef.current?.controller.abort(), []);

  function recordProgress({ durationS, levelDbfs }: AudioRecordingStatus): void {
    setPhase('recording');
    progressStore.setState(({ levels }) => ({
      durationS,
      levels: [...levels, computeMeterLevel(levelDbfs)].slice(-METER_BAR_COUNT),
    }));
  }

  async function startClip(target: AttachmentTarget): Promise<void> {
    if (sessionRef.current) return;
    const session = { controller: new AbortController(), isDiscarded: false };
    sessionRef.current = session;
    progressStore.setState(NO_PROGRESS);
    setPhase('preparing');
    try {
      const result = await captureAudio(services, target, {
        stopSignal: session.controller.signal,
        onProgress: recordProgress,
      });
      if (!session.isDiscarded) {
        setPhase('saving');
        await onFinish(result);
      } else if (result.capture) await discardCapture(services.journal, result.capture);
    } catch (error) {
      onError(error);
    } finally {
      sessionRef.current = null;
      setPhase('idle');
    }
  }

  function stopClip(): void {
    sessionRef.current?.controller.abort();
  }

  function discardClip(): void {
    if (sessionRef.current) sessionRef.current.isDiscarded = true;
    stopClip();
  }

  return { phase, progressStore, startClip, stopClip, discardClip };
}
