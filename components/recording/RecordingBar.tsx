import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { useFormatter } from '@/components/services/useFormatter';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { createThemedStyles } from '@/components/ui/theme';
import { formatTimer } from '@/lib/format/durations';
import { RADIUS, SPACING } from '@/lib/theme/metrics';

import { RecoveryPrompt } from './RecoveryPrompt';
import { getStatusLabel } from './statusText';
import { useLiveReadings } from './useLiveReadings';
import { useRecorderState } from './useRecorderState';

/** Takes the Start button's position while a route is unfinished, and leads back to that route. */
export function RecordingBar(): ReactElement | null {
  const styles = useStyles();
  const formatter = useFormatter();
  const state = useRecorderState();
  const readings = useLiveReadings();
  const [isPromptDismissed, setIsPromptDismissed] = useState(false);
  if (state.status === 'idle' || !readings) return null;

  const isInterrupted = state.status === 'interrupted';
  const statusLabel = getStatusLabel(state);
  const distance = formatter.formatDistance(state.distanceM);
  return (
    <>
      <Pressable
        role="button"
        aria-label={`${statusLabel}, ${distance}. Return to your walk`}
        onPress={() =>
          isInterrupted ? setIsPromptDismissed(false) : router.navigate('/recording')
        }
        style={({ pressed }) => [styles.bar, pressed && styles.pressed]}
      >
        {state.status === 'recording' ? (
          <Icon name="radio-button-on" color="onOverlayAccent" />
        ) : (
          <Icon name="pause-circle" color="onOverlayWarning" />
        )}
        <View style={styles.text}>
          <Text variant="rowTitle" color="onOverlay">
            {statusLabel}
          </Text>
          <Text variant="supporting" color="onOverlay">
            {distance}
          </Text>
        </View>
        {!isInterrupted && (
          <Text variant="statistic" color="onOverlay">
            {formatTimer(readings.elapsedS)}
          </Text>
        )}
        <Icon name="chevron-forward" size={18} color="onOverlay" />
      </Pressable>
      <RecoveryPrompt
        state={state}
        canResume={readings.remainingS !== 0}
        isOpen={isInterrupted && !isPromptDismissed}
        onClose={() => setIsPromptDismissed(true)}
      />
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: 56,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.md,
    borderWidth: 1,
    borderColor: colors.overlayOutline,
    backgroundColor: colors.overlay,
  },
  pressed: { backgroundColor: colors.overlayActive },
  text: { flex: 1 },
}));
