import type { ReactElement } from 'react';

import { useFormatter } from '@/components/services/useFormatter';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import type { CreatedBackup } from '@/lib/backup/createBackup';
import { formatFileSize } from '@/lib/format/fileSizes';

import { ButtonStack, SummaryCard } from './SheetParts';
import type { BackupFlow } from './useBackupFlow';

interface BackupIntroductionProps {
  flow: BackupFlow;
  /** Undefined while it is not known. */
  routeCount: number | undefined;
}

export function BackupIntroduction({ flow, routeCount }: BackupIntroductionProps): ReactElement {
  const formatter = useFormatter();
  return (
    <>
      <Text color="onSurfaceVariant">
        Your walks are only on this phone, so a lost phone means lost walks. A backup puts them all
        in one file for you to keep somewhere else.
      </Text>
      {routeCount === 0 ? (
        <>
          <Banner message="There is nothing to back up yet. Come back after your first walk." />
          <Button label="OK" onPress={flow.close} />
        </>
      ) : (
        <>
          <SummaryCard
            icon="footsteps-outline"
            title={routeCount ? formatter.formatCount(routeCount, 'route') : 'Your routes'}
            subtitle="With moods, notes and media"
          />
          <StepError flow={flow} />
          <Button label="Make a backup" onPress={() => flow.creation.run()} />
        </>
      )}
    </>
  );
}

function StepError({ flow: { step } }: { flow: BackupFlow }): ReactElement | null {
  const errorMessage = 'errorMessage' in step ? step.errorMessage : undefined;
  return errorMessage ? <Banner tone="error" message={errorMessage} /> : null;
}

interface StepProps {
  flow: BackupFlow;
  backup: CreatedBackup;
}

function BackupFileCard({
  backup,
  isSaved,
}: {
  backup: CreatedBackup;
  isSaved: boolean;
}): ReactElement {
  const formatter = useFormatter();
  return (
    <SummaryCard
      icon={isSaved ? 'checkmark-circle-outline' : 'archive-outline'}
      title={formatter.formatCount(backup.routeCount, 'route')}
      subtitle={`Zip file · ${formatFileSize(formatter, backup.sizeBytes)}`}
    />
  );
}

export function BackupReady({ flow, backup }: StepProps): ReactElement {
  const formatter = useFormatter();
  const { saving, sharing } = flow;
  const missingFiles = formatter.formatCount(backup.missingMediaCount, 'media file');
  return (
    <>
      <Text color="onSurfaceVariant">
        Keep it somewhere other than this phone, and somewhere private: anyone who has the file can
        see your walks.
      </Text>
      <BackupFileCard backup={backup} isSaved={false} />
      {backup.missingMediaCount > 0 && (
        <Banner
          tone="warning"
          message={`${missingFiles} could not be found on this phone. Everything else is in the backup.`}
        />
      )}
      <StepError flow={flow} />
      <ButtonStack>
        <Button
          label="Save to a folder"
          icon="folder-outline"
          isBusy={saving.isRunning}
          isDisabled={sharing.isRunning}
          onPress={() => saving.run(backup)}
        />
        <Button
          label="Share the file"
          icon="share-outline"
          variant="secondary"
          isBusy={sharing.isRunning}
          isDisabled={saving.isRunning}
          onPress={() => sharing.run(backup)}
        />
      </ButtonStack>
    </>
  );
}

export function BackupConfirmation({ flow, backup }: StepProps): ReactElement {
  return (
    <>
      <Text color="onSurfaceVariant">
        Ambleline cannot see where a shared file goes. It counts as your backup once you say that it
        arrived.
      </Text>
      <ButtonStack>
        <Button label="Yes, I saved it" onPress={() => flow.confirmSaved(backup)} />
        <Button
          label="Not yet"
          variant="secondary"
          onPress={() => flow.setStep({ name: 'ready', backup })}
        />
      </ButtonStack>
    </>
  );
}

export function BackupSaved({ flow, backup }: StepProps): ReactElement {
  return (
    <>
      <Text color="onSurfaceVariant">
        To bring your walks back, on this phone or a new one, choose Restore in Settings and pick
        this file.
      </Text>
      <BackupFileCard backup={backup} isSaved />
      <Button label="Done" onPress={flow.close} />
    </>
  );
}
