import { useCallback, type ReactElement } from 'react';

import { useServices } from '@/components/services/servicesContext';
import { useFormatter } from '@/components/services/useFormatter';
import { useJournalQuery } from '@/components/services/useJournalQuery';
import { useSettings } from '@/components/services/useSettings';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import { getBackupStatus } from '@/lib/backup/backupQueries';

import { BackupConfirmation, BackupIntroduction, BackupReady, BackupSaved } from './BackupSteps';
import { describeBackupStatus, formatBackupDate } from './backupText';
import { OperationProgress } from './SheetParts';
import { useBackupFlow, type BackupStep } from './useBackupFlow';

const SHEET_TITLES: Record<BackupStep['name'], string> = {
  closed: '',
  introduction: 'Back up your walks',
  creating: 'Making your backup',
  ready: 'Save your backup',
  confirming: 'Did you save the file?',
  saved: 'Backup saved',
};

export function BackupRow(): ReactElement {
  const { journal, clock } = useServices();
  const formatter = useFormatter();
  const { lastBackupAt } = useSettings();
  const flow = useBackupFlow();
  const { step } = flow;
  useAnnouncement(SHEET_TITLES[step.name]);

  const statusQuery = useJournalQuery(
    useCallback(() => getBackupStatus(journal.database, lastBackupAt), [journal, lastBackupAt]),
  );
  const status = statusQuery.status === 'ready' ? statusQuery.data : undefined;
  const lastBackupDate =
    lastBackupAt === null ? null : formatBackupDate(formatter, clock, lastBackupAt);
  const statusText = status && describeBackupStatus(formatter, status, lastBackupDate);

  return (
    <>
      <ListRow
        icon="archive-outline"
        title="Backup"
        subtitle={statusText}
        onPress={() => flow.setStep({ name: 'introduction' })}
      />
      <Sheet
        isOpen={step.name !== 'closed'}
        title={SHEET_TITLES[step.name]}
        isDismissible={step.name !== 'creating' && !flow.saving.isRunning}
        onClose={flow.close}
      >
        {step.name === 'introduction' && (
          <BackupIntroduction flow={flow} routeCount={status?.routeCount} />
        )}
        {step.name === 'creating' && (
          <OperationProgress
            label="Packing your walks"
            message="Keep Ambleline open until this finishes."
            operation={flow.operation}
          />
        )}
        {step.name === 'ready' && <BackupReady flow={flow} backup={step.backup} />}
        {step.name === 'confirming' && <BackupConfirmation flow={flow} backup={step.backup} />}
        {step.name === 'saved' && <BackupSaved flow={flow} backup={step.backup} />}
      </Sheet>
    </>
  );
}
