import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useFormatter } from '@/components/services/useFormatter';
import { StatisticsRow } from '@/components/ui/StatisticsRow';
import { Text } from '@/components/ui/Text';
import { formatTimer } from '@/lib/format/durations';

import { useLiveReadings } from './useLiveReadings';

/** From ten hours, the timer at its usual size would reach the back button of a small phone. */
const LONG_TIMER_MIN_S = 10 * 3600;

interface LiveFiguresProps {
  distanceM: number;
  isPaused: boolean;
}

/** The timer, and the row of figures below it. */
export function LiveFigures({ distanceM, isPaused }: LiveFiguresProps): ReactElement | null {
  const { getDistanceQuantity, getSpeedQuantity } = useFormatter();
  const readings = useLiveReadings();
  if (!readings) return null;
  const { elapsedS, pausedS, speedMps } = readings;
  const speed = speedMps === null ? { value: '–' } : getSpeedQuantity(speedMps);
  return (
    <View>
      <Text
        role="timer"
        aria-label={`Elapsed time: ${formatTimer(elapsedS)}`}
        variant="timer"
        color={isPaused ? 'onSurfaceSubtle' : 'onSurface'}
        align="center"
        maxFontSizeMultiplier={1}
        style={elapsedS >= LONG_TIMER_MIN_S && styles.longTimer}
      >
        {formatTimer(elapsedS)}
      </Text>
      <StatisticsRow
        statistics={[
          { label: 'Distance', ...getDistanceQuantity(distanceM) },
          { label: 'Speed', ...speed },
          { label: 'Paused', value: formatTimer(pausedS) },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  longTimer: { fontSize: 60 },
});
