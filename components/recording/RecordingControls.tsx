import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { IconName } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/lib/theme/metrics';

const PRIMARY_SIZE = 76;
const SECONDARY_SIZE = 60;
const MAX_FONT_SCALE = 1.4;

interface ControlProps {
  icon: IconName;
  iconSize: number;
  label: string;
  isPrimary?: boolean;
  onPress(): void;
}

function Control({ isPrimary = false, ...buttonProps }: ControlProps): ReactElement {
  return (
    <View style={styles.control}>
      <View style={styles.buttonFrame}>
        <IconButton
          {...buttonProps}
          variant={isPrimary ? 'primary' : 'tonal'}
          size={isPrimary ? PRIMARY_SIZE : SECONDARY_SIZE}
        />
      </View>
      <Text
        aria-hidden
        variant="supportingStrong"
        color="onSurfaceVariant"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
      >
        {buttonProps.label}
      </Text>
    </View>
  );
}

export interface RecordingControlsProps {
  isPaused: boolean;
  onStop(): void;
  onPauseToggle(): void;
  onAdd(): void;
}

export function RecordingControls({
  isPaused,
  onStop,
  onPauseToggle,
  onAdd,
}: RecordingControlsProps): ReactElement {
  return (
    <View style={styles.row}>
      <Control icon="stop" iconSize={22} label="Stop" onPress={onStop} />
      <Control
        isPrimary
        icon={isPaused ? 'play' : 'pause'}
        iconSize={34}
        label={isPaused ? 'Resume' : 'Pause'}
        onPress={onPauseToggle}
      />
      <Control icon="add" iconSize={28} label="Add" onPress={onAdd} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'center', gap: SPACING.lg },
  control: { alignItems: 'center', gap: SPACING.xs, minWidth: 80 },
  buttonFrame: { height: PRIMARY_SIZE, justifyContent: 'center' },
});
