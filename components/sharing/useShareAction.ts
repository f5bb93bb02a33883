import { useEffect, useRef, useState } from 'react';

import { useServices } from '@/components/services/servicesContext';
import { useAsyncAction } from '@/components/ui/useAsyncAction';
import type { ExportControls } from '@/lib/sharing/exportFile';
import { shareWhenUnlocked, type SharedFile } from '@/lib/sharing/shareDialog';

type WriteFile = (controls: ExportControls) => Promise<SharedFile>;

/** A quicker export shows only the button's spinner, so that the footer does not flash. */
const PROGRESS_DELAY_MS = 300;

export interface ShareAction {
  /** Writes the file, then opens the share dialog. */
  start(writeFile: WriteFile): void;
  cancel(): void;
  isRunning: boolean;
  /** From 0 to 1 while a slow file is being written, else null. */
  progress: number | null;
  errorMessage: string | null;
}

/** Calls `onShared` when the dialog has closed. Unmounting cancels. */
export function useShareAction(onShared: () => void): ShareAction {
  const services = useServices();
  const controllerRef = useRef<AbortController | null>(null);
  const [progress, setProgress] = useState(0);
  const [showsProgress, setShowsProgress] = useState(false);

  async function writeWithProgress(writeFile: WriteFile, signal: AbortSignal): Promise<SharedFile> {
    setProgress(0);
    const timeout = setTimeout(() => setShowsProgress(true), PROGRESS_DELAY_MS);
    try {
      // Whole percents, so that a large package does not render the screen for every chunk.
      const onProgress = (fraction: number): void => setProgress(Math.floor(fraction * 100) / 100);
      return await writeFile({ signal, onProgress });
    } finally {
      clearTimeout(timeout);
      setShowsProgress(false);
    }
  }

  const { run, isRunning, errorMessage } = useAsyncAction(async (writeFile: WriteFile) => {
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    try {
      const file = await writeWithProgress(writeFile, signal);
      if (!signal.aborted) await shareWhenUnlocked(services, file);
      if (!signal.aborted) onShared();
    } catch (error) {
      if (!signal.aborted) throw error;
    }
  }, 'shareFailed');

  useEffect(() => () => controllerRef.current?.abort(), []);

  return {
    start: (writeFile) => void run(writeFile),
    cancel: () => controllerRef.current?.abort(),
    isRunning,
    progress: showsProgress ? progress : null,
    errorMessage,
  };
}
