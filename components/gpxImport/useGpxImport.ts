import { useEffect, useRef, useState } from 'react';

import { usePaywall } from '@/components/billing/PaywallProvider';
import { useServices } from '@/components/services/servicesContext';
import type { PickedFile } from '@/lib/backup/documentPicker';
import { AppError, type ErrorCode } from '@/lib/errors/appError';
import { MAX_GPX_SIZE_BYTES } from '@/lib/gpxImport/gpxFile';
import { importGpxFile, type GpxImportResult } from '@/lib/gpxImport/gpxImport';
import { checkNotRecording } from '@/lib/journal/preconditions';

export type GpxImportState =
  | { status: 'idle' }
  | { status: 'reading'; fileName?: string; percent: number }
  | { status: 'finished'; fileName: string; result: GpxImportResult }
  | { status: 'refused'; fileName?: string; errorCode: ErrorCode };

export interface GpxImport {
  state: GpxImportState;
  /** Opens the file picker and imports the choice. Ignored while an import runs. */
  startImport(): Promise<void>;
  /** Cancels an import that is running, or dismisses its outcome. */
  dismissImport(): void;
}

function createRefusal(error: unknown, fileName?: string): GpxImportState {
  const errorCode = error instanceof AppError ? error.code : 'gpxImportFailed';
  return { status: 'refused', fileName, errorCode };
}

export function useGpxImport(): GpxImport {
  const services = useServices();
  const { journal, documentPicker } = services;
  const { requestUnlock } = usePaywall();
  const [state, setState] = useState<GpxImportState>({ status: 'idle' });
  const abortControllerRef = useRef<AbortController | null>(null);

  useEffect(() => () => abortControllerRef.current?.abort(), []);

  async function importFile(file: PickedFile, signal: AbortSignal): Promise<GpxImportState> {
    let shownPercent: number | null = null;

    function showProgress(fraction: number): void {
      const percent = Math.floor(fraction * 100);
      if (percent === shownPercent || signal.aborted) return;
      shownPercent = percent;
      setState({ status: 'reading', fileName: file.name, percent });
    }

    function showPaywall(): Promise<boolean> {
      setState({ status: 'idle' });
      return requestUnlock('routes');
    }

    try {
      const options = { signal, onProgress: showProgress, requestUnlock: showPaywall };
      const result = await importGpxFile(services, file.uri, options);
      return { status: 'finished', fileName: file.name, result };
    } catch (error) {
      return createRefusal(error, file.name);
    } finally {
      await journal.fileStorage.deletePath(file.uri).catch((error: unknown) => {
        journal.logError('Deferred the deletion of a picked file to the next launch', error);
      });
    }
  }

  async function pickAndImportFile(signal: AbortSignal): Promise<GpxImportState> {
    await checkNotRecording(journal.database);
    const pickResult = await documentPicker.pickFile({
      maxSizeBytes: MAX_GPX_SIZE_BYTES,
      onCopyStart: () => setState({ status: 'reading', percent: 0 }),
    });
    switch (pickResult.status) {
      case 'cancelled':
        return { status: 'idle' };
      case 'tooLarge':
        return { status: 'refused', errorCode: 'gpxTooLarge' };
      case 'picked':
        return importFile(pickResult.file, signal);
    }
  }

  async function startImport(): Promise<void> {
    if (abortControllerRef.current) return;
    abortControllerRef.current = new AbortController();
    const { signal } = abortControllerRef.current;
    const outcome = await pickAndImportFile(signal).catch(createRefusal);
    abortControllerRef.current = null;
    // A cancel can arrive after the commit, and then the user must still learn of the new route.
    if (!signal.aborted || outcome.status === 'finished') setState(outcome);
  }

  function dismissImport(): void {
    abortControllerRef.current?.abort();
    setState({ status: 'idle' });
  }

  return { state, startImport, dismissImport };
}
