import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useServices } from '@/components/services/servicesContext';
import { useFormatter } from '@/components/services/useFormatter';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useAsyncAction } from '@/components/ui/useAsyncAction';
import type { UnfinishedRouteState } from '@/lib/recording/recorderState';
import { SPACING } from '@/lib/theme/metrics';

interface RecoveryPromptProps {
  state: UnfinishedRouteState;
  /** False once the free time limit has passed, since the time away counts towards it. */
  canResume: boolean;
  isOpen: boolean;
  onClose(): void;
}

/** Offers an interrupted route. Dismissing it changes nothing. */
export function RecoveryPrompt({
  state: { startedAt, utcOffsetMinutes, distanceM },
  canResume,
  isOpen,
  onClose,
}: RecoveryPromptProps): ReactElement {
  const { recorder } = useServices();
  const { formatRelativeDate, formatTime, formatDistance } = useFormatter();
  const resuming = useAsyncAction(async () => {
    if (await recorder.resume()) router.push('/recording');
  }, 'writeFailed');
  const finishing = useAsyncAction(recorder.stop, 'writeFailed');
  const errorMessage = resuming.errorMessage ?? finishing.errorMessage;
  const date = formatRelativeDate(startedAt, utcOffsetMinutes);

  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      overline="Unfinished walk"
      title="Resume or finish"
      subtitle={`${date}, ${formatTime(startedAt, utcOffsetMinutes)} · ${formatDistance(distanceM)}`}
    >
      <Text color="onSurfaceVariant">
        Ambleline closed during this walk. Everything up to then is safe.{' '}
        {canResume
          ? 'If you resume, the time in between counts as a pause.'
          : 'Its free 20 minutes have passed, so it can only be finished.'}
      </Text>
      {errorMessage && <Banner tone="error" message={errorMessage} />}
      <View style={styles.buttons}>
        {canResume && (
          <Button label="Resume" isBusy={resuming.isRunning} onPress={() => resuming.run()} />
        )}
        <Button
          label="Finish"
          variant={canResume ? 'secondary' : 'primary'}
          isBusy={finishing.isRunning}
          onPress={() => finishing.run()}
        />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  buttons: { gap: SPACING.sm },
});
