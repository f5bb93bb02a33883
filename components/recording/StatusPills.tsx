import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { createThemedStyles } from '@/components/ui/theme';
import { formatTimer } from '@/lib/format/durations';
import type { LiveReadings, UnfinishedRouteState } from '@/lib/recording/recorderState';
import type { ColorName } from '@/lib/theme/colors';
import { FLOATING_SHADOW, RADIUS, SPACING } from '@/lib/theme/metrics';

import { canLocate } from './locationProblems';
import { getStatusLabel } from './statusText';

const MAX_FONT_SCALE = 1.4;

interface PillProps {
  icon: IconName;
  iconSize: number;
  iconColor: ColorName;
  label: string;
  hasCountdown?: boolean;
}

function Pill({ icon, iconSize, iconColor, label, hasCountdown }: PillProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.pill}>
      <Icon name={icon} size={iconSize} color={iconColor} />
      <Text
        variant="supportingStrong"
        color="onOverlay"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={hasCountdown && styles.countdown}
      >
        {label}
      </Text>
    </View>
  );
}

function getSignalLabel({ signalQuality, accuracyM }: LiveReadings): string {
  const accuracy = accuracyM !== null && accuracyM > 0 ? ` ±${Math.round(accuracyM)} m` : '';
  switch (signalQuality) {
    case 'waiting':
    case 'notFound':
      return 'Waiting for GPS';
    case 'good':
      return `GPS${accuracy}`;
    case 'weak':
      return `Weak GPS${accuracy}`;
    case 'lost':
      return 'No GPS signal';
  }
}

interface StatusPillsProps {
  state: UnfinishedRouteState;
  readings: LiveReadings;
}

/** The recording status or the free countdown, and the GPS accuracy. */
export function StatusPills({ state, readings }: StatusPillsProps): ReactElement {
  const styles = useStyles();
  const { remainingS, signalQuality } = readings;
  const isLocationOff = !canLocate(state);
  const isSignalGood = signalQuality === 'good' && !isLocationOff;
  const needsAttention = state.status !== 'recording' || state.isLimitNear;
  return (
    <View style={styles.row}>
      <Pill
        icon="ellipse"
        iconSize={10}
        hasCountdown={Boolean(remainingS)}
        iconColor={needsAttention ? 'onOverlayWarning' : 'onOverlayAccent'}
        label={remainingS ? `${formatTimer(remainingS)} left` : getStatusLabel(state)}
      />
      {state.status !== 'stopped' && (
        <Pill
          icon={isSignalGood ? 'navigate' : 'navigate-outline'}
          iconSize={15}
          iconColor={isSignalGood ? 'onOverlay' : 'onOverlayWarning'}
          label={isLocationOff ? 'No GPS' : getSignalLabel(readings)}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    gap: SPACING.xs,
    pointerEvents: 'none',
  },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: 36,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: colors.overlayOutline,
    backgroundColor: colors.overlay,
    boxShadow: FLOATING_SHADOW,
  },
  countdown: { fontVariant: ['tabular-nums'] },
}));
