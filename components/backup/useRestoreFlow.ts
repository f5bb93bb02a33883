import { useRef, useState } from 'react';

import { useServices } from '@/components/services/servicesContext';
import { useAsyncAction } from '@/components/ui/useAsyncAction';
import { inspectBackup, type InspectedBackup } from '@/lib/backup/inspectBackup';
import { pickBackupFile } from '@/lib/backup/pickBackupFile';
import { restoreBackup, type RestoreMode, type RestoreResult } from '@/lib/backup/restoreBackup';
import { AppError, type ErrorCode } from '@/lib/errors/appError';

import { useLongOperation, type LongOperation } from './useLongOperation';

export type RestoreStep =
  | { name: 'closed' | 'copying' | 'checking' | 'restoring' }
  | { name: 'preview'; backup: InspectedBackup; isConfirmingReplace: boolean }
  | { name: 'done'; result: RestoreResult }
  | { name: 'failed'; errorCode: ErrorCode };

export interface RestoreFlow {
  step: RestoreStep;
  operation: LongOperation;
  setConfirmingReplace(isConfirmingReplace: boolean): void;
  chooseFile(): void;
  restore(backup: InspectedBackup, mode: RestoreMode): void;
  close(): void;
}

export function useRestoreFlow(): RestoreFlow {
  const services = useServices();
  const { journal, fileStorage, logError } = services;
  const [step, setStep] = useState<RestoreStep>({ name: 'closed' });
  const pickedUriRef = useRef<string | null>(null);
  const operation = useLongOperation();

  /** Shows a step that no longer needs the picked copy, which may be gigabytes, and deletes it. */
  function finishWith(finalStep: RestoreStep): void {
    const uri = pickedUriRef.current;
    pickedUriRef.current = null;
    setStep(finalStep);
    if (uri === null) return;
    fileStorage.deletePath(uri).catch((error) => logError(`Could not delete ${uri}`, error));
  }

  const action = useAsyncAction(async (runSteps: () => Promise<void>) => {
    try {
      await runSteps();
    } catch (error) {
      const errorCode = error instanceof AppError ? error.code : 'restoreFailed';
      finishWith({ name: 'failed', errorCode });
    }
  }, 'restoreFailed');

  async function chooseFile(): Promise<void> {
    const uri = await pickBackupFile(services, () => setStep({ name: 'copying' }));
    if (uri === null) return;
    pickedUriRef.current = uri;
    setStep({ name: 'checking' });
    const backup = await operation.run((options) => inspectBackup(journal, uri, options));
    if (backup) setStep({ name: 'preview', backup, isConfirmingReplace: false });
    else finishWith({ name: 'closed' });
  }

  async function runRestore(backup: InspectedBackup, mode: RestoreMode): Promise<void> {
    setStep({ name: 'restoring' });
    const result = await operation.run((options) => restoreBackup(services, backup, mode, options));
    if (result) finishWith({ name: 'done', result });
    else setStep({ name: 'preview', backup, isConfirmingReplace: false });
  }

  return {
    step,
    operation,
    setConfirmingReplace(isConfirmingReplace) {
      if (step.name === 'preview') setStep({ ...step, isConfirmingReplace });
    },
    chooseFile: () => void action.run(chooseFile),
    restore: (backup, mode) => void action.run(() => runRestore(backup, mode)),
    close: () => finishWith({ name: 'closed' }),
  };
}
