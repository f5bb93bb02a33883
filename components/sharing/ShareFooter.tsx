import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { ScreenFooter } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import { SPACING } from '@/lib/theme/metrics';

import type { ShareAction } from './useShareAction';

const PREPARING_MESSAGE = 'Preparing your file';

interface ShareFooterProps {
  label: string;
  action: ShareAction;
  isBusy: boolean;
  isDisabled: boolean;
  onShare(): void;
}

export function ShareFooter({
  label,
  action,
  isBusy,
  isDisabled,
  onShare,
}: ShareFooterProps): ReactElement {
  const { progress, errorMessage } = action;
  useAnnouncement(progress === null ? null : PREPARING_MESSAGE);
  return (
    <ScreenFooter>
      {errorMessage && <Banner tone="error" message={errorMessage} />}
      {progress === null ? (
        <Button
          label={label}
          icon="share-outline"
          isBusy={isBusy || action.isRunning}
          isDisabled={isDisabled}
          onPress={onShare}
        />
      ) : (
        <View style={styles.preparing}>
          <View style={styles.progress}>
            <Text variant="supportingStrong">{PREPARING_MESSAGE}…</Text>
            <ProgressBar label={PREPARING_MESSAGE} fraction={progress} />
          </View>
          <Button label="Cancel" variant="secondary" size="large" onPress={action.cancel} />
        </View>
      )}
    </ScreenFooter>
  );
}

const styles = StyleSheet.create({
  preparing: { flexDirection: 'row', alignItems: 'center', gap: SPACING.lg },
  progress: { flex: 1, gap: SPACING.sm },
});
