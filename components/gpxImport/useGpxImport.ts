import { useEffect, useRef, useState } from 'react';

import { usePaywall } from '@/components/billing/PaywallProvider';
import { useServices } from '@/components/services/servicesContext';
import { getMessageForCode, getUserMessage } from '@/lib/errors/appError';
import { MAX_GPX_SIZE_BYTES } from '@/lib/gpxImport/gpxFile';
import { assertNoRecording, importGpxFile, type GpxImportResult } from '@/lib/gpxImport/gpxImport';

export type GpxImportState =
  | { status: 'idle' }
  | { status: 'reading'; fileName?: string; percent: number }
  | { status: 'finished'; fileName: string; result: GpxImportResult }
  | { status: 'refused'; fileName?: string; message: string };

export interface GpxImport {
  state: GpxImportState;
  /** Opens the file picker and imports the choice. Ignored while an import runs. */
  startImport(): Promise<void>;
  /** Cancels an import that is running, or dismisses its outcome. */
  dismissImport(): void;
}

export function useGpxImport(): GpxImport {
  const services = useServices();
  const { journal, documentPicker } = services;
  const { requestUnlock } = usePaywall();
  const [state, setState] = useState<GpxImportState>({ status: 'idle' });
  const abortControllerRef = useRef<AbortController | null>(null);

  useEffect(() => () => abortControllerRef.current?.abort(), []);

  async function importFile(
    { uri, name: fileName }: { uri: string; name: string },
    signal: AbortSignal,
  ): Promise<GpxImportState> {
    let shownPercent = -1;
    function showProgress(fraction: number): void {
      const percent = Math.floor(fraction * 100);
      if (percent === shownPercent || signal.aborted) return;
      shownPercent = percent;
      setState({ status: 'reading', fileName, percent });
    }
    try {
      const result = await importGpxFile(services, uri, {
        signal,
        onProgress: showProgress,
        requestUnlock: () => requestUnlock('routes'),
      });
      return { status: 'finished', fileName, result };
    } catch (error) {
      return { status: 'refused', fileName, message: getUserMessage(error, 'gpxImportFailed') };
    } finally {
      await journal.fileStorage.deletePath(uri).catch((error: unknown) => {
        journal.logError('Deferred the deletion of a picked file to the next launch', error);
      });
    }
  }

  async function pickAndImportFile(signal: AbortSignal): Promise<GpxImportState> {
    await assertNoRecording(journal.database);
    const pickResult = await documentPicker.pickFile({
      maxSizeBytes: MAX_GPX_SIZE_BYTES,
      onCopyStart: () => setState({ status: 'reading', percent: 0 }),
    });
    switch (pickResult.status) {
      case 'cancelled':
        return { status: 'idle' };
      case 'tooLarge':
        return { status: 'refused', message: getMessageForCode('gpxTooLarge') };
      case 'picked':
        return importFile(pickResult.file, signal);
    }
  }

  async function startImport(): Promise<void> {
    if (abortControllerRef.current) return;
    abortControllerRef.current = new AbortController();
    const { signal } = abortControllerRef.current;
    const outcome = await pickAndImportFile(signal).catch((error: unknown): GpxImportState => ({
      status: 'refused',
      message: getUserMessage(error, 'gpxImportFailed'),
    }));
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
