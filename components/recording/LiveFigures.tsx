import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useFormatter } from '@/components/services/useFormatter';
import { StatisticsRow } from '@/components/ui/StatisticsRow';
import { Text } from '@/components/ui/Text';
import { formatTimer } from '@/lib/format/durations';
import { MIN_TOUCH_TARGET } from '@/lib/theme/metrics';

import { useLiveReadings } from './useLiveReadings';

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
        numberOfLines={1}
        adjustsFontSizeToFit
        style={styles.timer}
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
  // Leaves room for the back button, however many hours the walk lasts.
  timer: { marginHorizontal: MIN_TOUCH_TARGET },
});
