import { useState } from 'react';

import { usePaywall } from '@/components/billing/PaywallProvider';
import { useServices } from '@/components/services/servicesContext';
import { showToast } from '@/components/ui/Toast';
import { useAsyncAction } from '@/components/ui/useAsyncAction';
import type { AttachmentKind, AttachmentStamp } from '@/lib/attachments/attachment';
import type { AttachmentTarget } from '@/lib/attachments/attachmentWrites';
import type { AudioCaptureResult, AudioEndReason } from '@/lib/attachments/audioCapture';
import {
  captureWithCamera,
  isStorageLow,
  saveCapture,
  type Capture,
} from '@/lib/attachments/captures';
import { addClosingEntry, addTextEntry, type TextEntry } from '@/lib/attachments/textEntries';
import { canAddAttachment } from '@/lib/billing/freeTier';
import { getMessageForCode, getUserMessage } from '@/lib/errors/appError';

import type { MenuState } from './AddMenuSheet';

type AddStep =
  | ({ name: 'menu' } & MenuState)
  | { name: 'paywall' }
  /** `target` is absent for a closing entry. */
  | { name: 'mood' | 'note'; target?: AttachmentTarget }
  | { name: 'audio' | 'lowStorage'; target: AttachmentTarget }
  | { name: 'cameraDenied' | 'microphoneDenied' }
  | { name: 'saveFailed'; capture: Capture };

export interface AddFlowOptions {
  routeId: string;
  isOpen: boolean;
  /** Called when the whole flow has ended, its save included. */
  onClose(): void;
  /** The stamp of a live walk. Without it, the flow adds a mood or a note at the route's end. */
  getStamp?(): AttachmentStamp;
  /** Skips the menu of a closing entry. */
  kind?: TextEntry['kind'];
}

interface AddFlow {
  /** Null while closed. */
  step: AddStep | null;
  showMenu(): void;
  showError(error: unknown): void;
  closeFlow(): void;
  chooseKind(kind: AttachmentKind): void;
  recordVideo(target: AttachmentTarget): void;
  saveTextEntry(entry: TextEntry): Promise<void>;
  saveAudio(result: AudioCaptureResult): Promise<void>;
  saveMedia(capture: Capture): Promise<void>;
}

const ADDED_MESSAGES: Record<AttachmentKind, string> = {
  mood: 'Mood added',
  note: 'Note added',
  photo: 'Photo added',
  video: 'Video added',
  audio: 'Audio added',
};

const AUDIO_MESSAGES: Record<AudioEndReason, string> = {
  stopped: ADDED_MESSAGES.audio,
  limitReached: 'Audio saved at the 10-minute limit',
  interrupted: 'Audio was interrupted. The clip so far is saved.',
};

export function useAddAttachmentFlow(options: AddFlowOptions): AddFlow {
  const { routeId, isOpen, onClose, getStamp, kind: initialKind } = options;
  const services = useServices();
  const { journal, settings, camera, audioRecorder, haptics } = services;
  const { requestUnlock } = usePaywall();
  const [chosenStep, setStep] = useState<AddStep | null>(null);
  const step = isOpen ? (chosenStep ?? { name: initialKind ?? 'menu' }) : null;

  const showMenu = (state?: MenuState): void => setStep({ name: 'menu', ...state });

  function showError(error: unknown): void {
    showMenu({ notice: { tone: 'error', message: getUserMessage(error) } });
  }

  function closeFlow(): void {
    setStep(null);
    onClose();
  }

  function confirmAddition(message: string): void {
    haptics.playFeedback('success');
    showToast(message);
  }

  async function saveMedia(
    capture: Capture,
    message = ADDED_MESSAGES[capture.kind],
  ): Promise<void> {
    try {
      await saveCapture(services, capture);
      confirmAddition(message);
      closeFlow();
    } catch (error) {
      journal.logError(`Failed to save a ${capture.kind} capture`, error);
      if (step?.name === 'saveFailed') showToast(getUserMessage(error), 'error');
      setStep({ name: 'saveFailed', capture });
    }
  }

  async function saveAudio({ capture, endReason }: AudioCaptureResult): Promise<void> {
    if (capture) return saveMedia(capture, AUDIO_MESSAGES[endReason]);
    if (endReason === 'stopped') return closeFlow();
    showMenu({ notice: { tone: 'error', message: getMessageForCode('microphoneUnavailable') } });
  }

  async function runCamera(kind: 'photo' | 'video', target: AttachmentTarget): Promise<void> {
    showMenu({ progress: { kind, message: 'Opening the camera…' } });
    const capture = await captureWithCamera(services, target, kind);
    if (!capture) {
      return showMenu({ notice: { tone: 'neutral', message: `No ${kind} was taken.` } });
    }
    showMenu({ progress: { kind, message: 'Saving…' } });
    await saveMedia(capture);
  }

  async function startAttachment(kind: AttachmentKind): Promise<void> {
    if (!canAddAttachment(settings.store.getState(), kind)) {
      setStep({ name: 'paywall' });
      if (!(await requestUnlock('media'))) return showMenu();
    }
    // The stamp is taken now, so that an item still open at the free limit lies inside the walk.
    const target = getStamp && { routeId, stamp: getStamp() };
    if (kind === 'mood' || kind === 'note') return setStep({ name: kind, target });
    if (!target) throw new Error(`A ${kind} attachment requires getStamp`);
    if (kind === 'audio') {
      const isGranted = (await audioRecorder.requestPermission()) === 'granted';
      return setStep(isGranted ? { name: 'audio', target } : { name: 'microphoneDenied' });
    }
    if ((await camera.requestPermission()) !== 'granted') return setStep({ name: 'cameraDenied' });
    if (kind === 'video' && (await isStorageLow(journal))) {
      return setStep({ name: 'lowStorage', target });
    }
    await runCamera(kind, target);
  }

  // Only one action runs at a time, so a double tap opens one camera.
  const menuAction = useAsyncAction(
    (action: () => Promise<void>) => action().catch(showError),
    'unexpected',
  );

  async function saveTextEntry(entry: TextEntry): Promise<void> {
    const target = step && 'target' in step ? step.target : undefined;
    await (target
      ? addTextEntry(journal, target, entry)
      : addClosingEntry(journal, routeId, entry));
    confirmAddition(ADDED_MESSAGES[entry.kind]);
  }

  return {
    step,
    showError,
    closeFlow,
    saveAudio,
    saveMedia,
    saveTextEntry,
    showMenu: () => showMenu(),
    chooseKind: (kind) => void menuAction.run(() => startAttachment(kind)),
    recordVideo: (target) => void menuAction.run(() => runCamera('video', target)),
  };
}
