import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '@/components/ui/theme';
import { RADIUS } from '@/lib/theme/metrics';

export const METER_BAR_COUNT = 36;
const BAR_WIDTH = 4;
const METER_HEIGHT = 72;

interface LevelMeterProps {
  /** The latest levels from 0 to 1, oldest first. They enter from the right. */
  levels: readonly number[];
}

export function LevelMeter({ levels }: LevelMeterProps): ReactElement {
  const styles = useStyles();
  const emptyBarCount = METER_BAR_COUNT - levels.length;
  return (
    <View accessible role="img" aria-label="Microphone level" style={styles.meter}>
      {Array.from({ length: METER_BAR_COUNT }, (_, barIndex) => {
        const level = levels[barIndex - emptyBarCount];
        const height = Math.max(BAR_WIDTH, (level ?? 0) * METER_HEIGHT);
        return (
          <View
            key={barIndex}
            style={[styles.bar, level !== undefined && styles.filledBar, { height }]}
          />
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  meter: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    height: METER_HEIGHT,
  },
  bar: { width: BAR_WIDTH, borderRadius: RADIUS.pill, backgroundColor: colors.outline },
  filledBar: { backgroundColor: colors.onPrimaryContainer },
}));
