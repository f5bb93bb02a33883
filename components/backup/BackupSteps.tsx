import type { ReactElement } from 'react';

import { useFormatter } from '@/components/services/useFormatter';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { useAsyncAction } from '@/components/ui/useAsyncAction';
import type { CreatedBackup } from '@/lib/backup/createBackup';

import { formatFileSize } from './backupText';
import { ButtonStack, SummaryCard } from './SheetParts';
import type { BackupFlow } from './useBackupFlow';

interface BackupIntroductionProps {
  flow: BackupFlow;
  statusText: string | undefined;
  isJournalEmpty: boolean;
  errorMessage: string | undefined;
}

export function BackupIntroduction({
  flow,
  statusText,
  isJournalEmpty,
  errorMessage,
}: BackupIntroductionProps): ReactElement {
  return (
    <>
      <Text color="onSurfaceVariant">
        Your walks are only on this phone, so a lost phone means lost walks. A backup puts them all
        in one file for you to keep somewhere else.
      </Text>
      {isJournalEmpty ? (
        <Banner message="There is nothing to back up yet. Come back after your first walk." />
      ) : (
        <SummaryCard
          icon="footsteps-outline"
          title={statusText ?? 'Your walks'}
          subtitle="Paths, moods, notes, photos, audio and video"
        />
      )}
      {errorMessage && <Banner tone="error" message={errorMessage} />}
      <Button label="Make a backup" isDisabled={isJournalEmpty} onPress={flow.createBackup} />
    </>
  );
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
  const saving = useAsyncAction(flow.saveCopy, 'backupCopyFailed');
  const sharing = useAsyncAction(flow.shareBackup, 'shareFailed');
  const errorMessage = saving.errorMessage ?? sharing.errorMessage;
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
      {errorMessage && <Banner tone="error" message={errorMessage} />}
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
      <Button label="Done" onPress={() => flow.setStep({ name: 'closed' })} />
    </>
  );
}
