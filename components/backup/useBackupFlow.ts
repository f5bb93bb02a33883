import { useState } from 'react';

import { useServices } from '@/components/services/servicesContext';
import { useAsyncAction } from '@/components/ui/useAsyncAction';
import { createTemporaryBackup, type CreatedBackup } from '@/lib/backup/createBackup';
import { getUserMessage } from '@/lib/errors/appError';

import { useLongOperation, type LongOperation } from './useLongOperation';

export type BackupStep =
  | { name: 'closed' }
  | { name: 'introduction'; errorMessage?: string }
  | { name: 'creating' }
  | { name: 'ready' | 'confirming' | 'saved'; backup: CreatedBackup };

export interface BackupFlow {
  step: BackupStep;
  operation: LongOperation;
  setStep(step: BackupStep): void;
  createBackup(): void;
  saveCopy(backup: CreatedBackup): Promise<void>;
  shareBackup(backup: CreatedBackup): Promise<void>;
  confirmSaved(backup: CreatedBackup): Promise<void>;
}

/**
 * The share dialog does not report a cancellation, so `lastBackupAt` is set only after a copy to a
 * directory, or after the user confirms that they saved the file.
 */
export function useBackupFlow(): BackupFlow {
  const services = useServices();
  const { documentPicker, shareDialog, fileStorage, settings, logError } = services;
  const [step, setStep] = useState<BackupStep>({ name: 'closed' });
  const operation = useLongOperation();

  const creation = useAsyncAction(async () => {
    setStep({ name: 'creating' });
    try {
      const backup = await operation.run((options) => createTemporaryBackup(services, options));
      setStep(backup ? { name: 'ready', backup } : { name: 'introduction' });
    } catch (error) {
      setStep({ name: 'introduction', errorMessage: getUserMessage(error, 'backupFailed') });
    }
  }, 'backupFailed');

  async function confirmSaved(backup: CreatedBackup): Promise<void> {
    // The backup is safe even if its date cannot be stored; Settings then only keeps reminding.
    await settings
      .updateSettings({ lastBackupAt: backup.createdAt })
      .catch((error: unknown) => logError('Could not store lastBackupAt', error));
    setStep({ name: 'saved', backup });
  }

  return {
    step,
    operation,
    setStep,
    createBackup: () => void creation.run(),
    confirmSaved,
    async saveCopy(backup) {
      if ((await documentPicker.saveCopy(backup.uri)) === 'cancelled') return;
      await confirmSaved(backup);
      await fileStorage
        .deletePath(backup.uri)
        .catch((error: unknown) => logError(`Could not delete ${backup.uri}`, error));
    },
    async shareBackup(backup) {
      await shareDialog.shareFile({ uri: backup.uri, mimeType: 'application/zip' });
      setStep({ name: 'confirming', backup });
    },
  };
}
