import type { ReactElement } from 'react';

import { useFormatter } from '@/components/services/useFormatter';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import type { RestoreResult } from '@/lib/backup/restoreBackup';
import { getMessageForCode, type ErrorCode } from '@/lib/errors/appError';

import { SummaryCard } from './SheetParts';
import type { RestoreFlow } from './useRestoreFlow';

interface RestoreDoneProps {
  flow: RestoreFlow;
  result: RestoreResult;
}

export function RestoreDone({ flow, result }: RestoreDoneProps): ReactElement {
  const formatter = useFormatter();
  const { addedRouteCount, skippedRouteCount } = result;
  return (
    <>
      <SummaryCard
        icon="checkmark-circle-outline"
        title={`${formatter.formatCount(addedRouteCount, 'route')} added`}
        subtitle={
          skippedRouteCount > 0
            ? `${formatter.formatNumber(skippedRouteCount)} skipped: already on this phone`
            : 'Every file was checked and is intact'
        }
      />
      <Button label="Done" onPress={flow.close} />
    </>
  );
}

interface RestoreFailureProps {
  flow: RestoreFlow;
  errorCode: ErrorCode;
}

export function RestoreFailure({ flow, errorCode }: RestoreFailureProps): ReactElement {
  return (
    <>
      <Banner tone="error" message={getMessageForCode(errorCode)} />
      {errorCode === 'backupDamaged' && (
        <Text color="onSurfaceVariant">
          Nothing on this phone has changed. Try another copy of the file. If a newer version of
          Ambleline made it, update the app first.
        </Text>
      )}
      {errorCode === 'recordingInProgress' ? (
        <Button label="OK" onPress={flow.close} />
      ) : (
        <Button label="Choose a file" onPress={flow.chooseFile} />
      )}
    </>
  );
}
