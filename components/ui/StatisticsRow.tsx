import type { ReactElement } from 'react';
import { View } from 'react-native';

import { SPACING } from '@/lib/theme/metrics';

import { Text } from './Text';
import { createThemedStyles } from './theme';

export interface Statistic {
  label: string;
  value: string;
  unit?: string;
}

/** Three columns of a small phone cannot hold a label at 200%. */
const MAX_FONT_SCALE = 1.4;

/** At most three equal columns. A screen reader reads each as `Distance: 2.84 km`. */
export function StatisticsRow({ statistics }: { statistics: readonly Statistic[] }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      {statistics.map(({ label, value, unit }, index) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={`${label}: ${value}${unit ? ` ${unit}` : ''}`}
          style={[styles.column, index > 0 && styles.dividedColumn]}
        >
          <View style={styles.quantity}>
            <Text variant="statistic">{value}</Text>
            {unit && (
              <Text variant="label" color="onSurfaceVariant" maxFontSizeMultiplier={MAX_FONT_SCALE}>
                {unit}
              </Text>
            )}
          </View>
          <Text
            variant="label"
            color="onSurfaceVariant"
            align="center"
            maxFontSizeMultiplier={MAX_FONT_SCALE}
          >
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row' },
  column: { flex: 1, alignItems: 'center' },
  dividedColumn: { borderLeftWidth: 1, borderColor: colors.outlineVariant },
  quantity: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    alignItems: 'baseline',
    columnGap: SPACING.xs,
  },
}));
