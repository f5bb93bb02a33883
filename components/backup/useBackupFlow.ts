import { useRef, useState } from 'react';

import { useServices } from '@/components/services/servicesContext';
import { useAsyncAction, type AsyncAction } from '@/components/ui/useAsyncAction';
import { createTemporaryBackup, type CreatedBackup } from '@/lib/backup/createBackup';
import { getUserMessage } from '@/lib/errors/appError';

import { useLongOperation, type LongOperation } from './useLongOperation';

export type BackupStep =
  | { name: 'closed' | 'creating' }
  | { name: 'introduction'; errorMessage?: string }
  | { name: 'ready' | 'confirming' | 'saved'; backup: CreatedBackup; errorMessage?: string };

export interface BackupFlow {
  step: BackupStep;
  operation: LongOperation;
  creation: AsyncAction<[]>;
  saving: AsyncAction<[CreatedBackup]>;
  sharing: AsyncAction<[CreatedBackup]>;
  setStep(step: BackupStep): void;
  confirmSaved(backup: CreatedBackup): Promise<void>;
  close(): void;
}

/**
 * The share dialog does not report a cancellation, so `lastBackupAt` is set only after a copy to a
 * directory, or after the user confirms that they saved the file.
 */
export function useBackupFlow(): BackupFlow {
  const services = useServices();
  const { documentPicker, shareDialog, fileStorage, settings, logError } = services;
  const [step, setStep] = useState<BackupStep>({ name: 'closed' });
  const sharedUriRef = useRef<string | null>(null);
  const operation = useLongOperation();

  async function createBackup(): Promise<void> {
    setStep({ name: 'creating' });
    try {
      const backup = await operation.run((options) => createTemporaryBackup(services, options));
      setStep(backup ? { name: 'ready', backup } : { name: 'introduction' });
    } catch (error) {
      setStep({ name: 'introduction', errorMessage: getUserMessage(error, 'backupFailed') });
    }
  }

  async function saveCopy(backup: CreatedBackup): Promise<void> {
    setStep({ name: 'ready', backup });
    try {
      const outcome = await operation.run(() => documentPicker.saveCopy(backup.uri));
      if (outcome === 'saved') await confirmSaved(backup);
    } catch (error) {
      setStep({ name: 'ready', backup, errorMessage: getUserMessage(error, 'backupCopyFailed') });
    }
  }

  async function shareBackup(backup: CreatedBackup): Promise<void> {
    sharedUriRef.current = backup.uri;
    try {
      await shareDialog.shareFile({ uri: backup.uri, mimeType: 'application/zip' });
      setStep({ name: 'confirming', backup });
    } catch (error) {
      setStep({ name: 'ready', backup, errorMessage: getUserMessage(error, 'shareFailed') });
    }
  }

  async function confirmSaved(backup: CreatedBackup): Promise<void> {
    // The backup is safe even if its date cannot be stored; Settings then only keeps reminding.
    await settings
      .updateSettings({ lastBackupAt: backup.createdAt })
      .catch((error: unknown) => logError('Could not store lastBackupAt', error));
    setStep({ name: 'saved', backup });
  }

  /** Frees the archive's space, unless an app that it was shared with may still be reading it. */
  function closeFlow(): void {
    setStep({ name: 'closed' });
    if (!('backup' in step) || step.backup.uri === sharedUriRef.current) return;
    const { uri } = step.backup;
    fileStorage.deletePath(uri).catch((error) => logError(`Could not delete ${uri}`, error));
  }

  return {
    step,
    operation,
    creation: useAsyncAction(createBackup, 'backupFailed'),
    saving: useAsyncAction(saveCopy, 'backupCopyFailed'),
    sharing: useAsyncAction(shareBackup, 'shareFailed'),
    setStep,
    confirmSaved,
    close: closeFlow,
  };
}
