import type { ReactElement } from 'react';

import { ListRow } from '@/components/ui/ListRow';
import { LoadingState } from '@/components/ui/LoadingState';
import { Sheet } from '@/components/ui/Sheet';
import { useAnnouncement } from '@/components/ui/useAnnouncement';

import { RestoreDone, RestoreFailure } from './RestoreOutcome';
import { ReplaceConfirmation, RestorePreview } from './RestorePreview';
import { OperationProgress } from './SheetParts';
import { useRestoreFlow, type RestoreStep } from './useRestoreFlow';

const SHEET_TITLES: Record<RestoreStep['name'], string> = {
  closed: '',
  copying: 'Opening your backup',
  checking: 'Opening your backup',
  preview: 'Restore this backup',
  restoring: 'Restoring your walks',
  done: 'Restore complete',
  failed: 'Could not restore',
};

const BUSY_STEP_NAMES: RestoreStep['name'][] = ['copying', 'checking', 'restoring'];

export function RestoreRow(): ReactElement {
  const flow = useRestoreFlow();
  const { step } = flow;
  useAnnouncement(SHEET_TITLES[step.name]);
  return (
    <>
      <ListRow
        icon="refresh-outline"
        title="Restore"
        subtitle="From a backup file"
        onPress={flow.chooseFile}
      />
      <Sheet
        isOpen={step.name !== 'closed'}
        title={SHEET_TITLES[step.name]}
        isDismissible={!BUSY_STEP_NAMES.includes(step.name)}
        onClose={flow.close}
      >
        {step.name === 'copying' && <LoadingState message="A large file can take a few minutes." />}
        {step.name === 'checking' && (
          <OperationProgress
            label="Reading its routes"
            message="You will see what it holds before anything changes."
            operation={flow.operation}
          />
        )}
        {step.name === 'preview' && <RestorePreview flow={flow} backup={step.backup} />}
        {step.name === 'restoring' && (
          <OperationProgress
            label="Checking and copying"
            message="Keep Ambleline open. Nothing changes until every file has been checked."
            operation={flow.operation}
          />
        )}
        {step.name === 'done' && <RestoreDone flow={flow} result={step.result} />}
        {step.name === 'failed' && <RestoreFailure flow={flow} errorCode={step.errorCode} />}
      </Sheet>
      {/* A sheet of its own, so that a double tap on Replace cannot land on its confirmation. */}
      <Sheet
        isOpen={step.name === 'preview' && step.isConfirmingReplace}
        title="Replace your routes?"
        onClose={() => flow.setConfirmingReplace(false)}
      >
        {step.name === 'preview' && <ReplaceConfirmation flow={flow} backup={step.backup} />}
      </Sheet>
    </>
  );
}
