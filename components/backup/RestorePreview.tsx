import type { ReactElement } from 'react';

import { useServices } from '@/components/services/servicesContext';
import { useFormatter } from '@/components/services/useFormatter';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Text } from '@/components/ui/Text';
import type { InspectedBackup } from '@/lib/backup/inspectBackup';
import type { Formatter } from '@/lib/format/formatter';

import { formatBackupDate } from './backupText';
import { ButtonStack, SummaryCard } from './SheetParts';
import type { RestoreFlow } from './useRestoreFlow';

interface StepProps {
  flow: RestoreFlow;
  backup: InspectedBackup;
}

function describeMerge(
  formatter: Formatter,
  { routes, commonRouteCount }: InspectedBackup,
): string {
  const newRouteCount = routes.length - commonRouteCount;
  if (newRouteCount === 0) return 'Adds nothing: you already have every route in it';
  return `Adds ${formatter.formatCount(newRouteCount, 'route')}, removes nothing`;
}

export function RestorePreview({ flow, backup }: StepProps): ReactElement {
  const { clock } = useServices();
  const formatter = useFormatter();
  const { createdAt, routes, localRouteCount, missingMediaCount } = backup;
  const date = formatBackupDate(formatter, clock, createdAt);
  const time = formatter.formatTime(createdAt, clock.getUtcOffsetMinutes(createdAt));
  const missingFiles = formatter.formatCount(missingMediaCount, 'media file');
  return (
    <>
      <SummaryCard
        icon="archive-outline"
        title={formatter.formatCount(routes.length, 'route')}
        subtitle={`Backed up ${date}, ${time}`}
      />
      {missingMediaCount > 0 && (
        <Banner message={`${missingFiles} had already been lost when this backup was made.`} />
      )}
      {localRouteCount === 0 ? (
        <Button label="Restore" onPress={() => flow.restore(backup, 'replace')} />
      ) : (
        <RowGroup title="How should it be restored?">
          <ListRow
            icon="git-merge-outline"
            title="Merge"
            subtitle={describeMerge(formatter, backup)}
            onPress={() => flow.restore(backup, 'merge')}
          />
          <ListRow
            icon="swap-horizontal-outline"
            title="Replace"
            subtitle={`Removes your ${formatter.formatCount(localRouteCount, 'route')} first`}
            isDestructive
            onPress={() => flow.setConfirmingReplace(true)}
          />
        </RowGroup>
      )}
    </>
  );
}

export function ReplaceConfirmation({ flow, backup }: StepProps): ReactElement {
  const formatter = useFormatter();
  const localRoutes = formatter.formatCount(backup.localRouteCount, 'route');
  const archivedRoutes = formatter.formatCount(backup.routes.length, 'route');
  const lostRouteCount = backup.localRouteCount - backup.commonRouteCount;
  const lostRoutes = formatter.formatCount(lostRouteCount, 'route');
  return (
    <>
      <Text color="onSurfaceVariant">
        This removes the {localRoutes} on this phone and restores the {archivedRoutes} in the
        backup. Anything changed since the backup is lost.
      </Text>
      {lostRouteCount > 0 && (
        <Banner
          tone="warning"
          message={`${lostRoutes} on this phone ${lostRouteCount === 1 ? 'is' : 'are'} not in the backup and will be deleted for good.`}
        />
      )}
      <ButtonStack>
        <Button
          label={`Replace ${localRoutes}`}
          variant="destructive"
          onPress={() => flow.restore(backup, 'replace')}
        />
        <Button
          label="Go back"
          variant="secondary"
          onPress={() => flow.setConfirmingReplace(false)}
        />
      </ButtonStack>
    </>
  );
}
