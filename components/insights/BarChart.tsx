import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Emoji } from '@/components/ui/Emoji';
import { Text } from '@/components/ui/Text';
import { createThemedStyles, useTheme } from '@/components/ui/theme';
import type { Bar } from '@/lib/insights/chartData';
import { TONE_COLORS } from '@/lib/insights/moodTones';
import { RADIUS, SPACING } from '@/lib/theme/metrics';

const EMPTY_BAR_WIDTHS = ['84%', '58%', '36%'] as const;

function BarRow({ label, emoji, valueText, parts }: Bar): ReactElement {
  const styles = useStyles();
  const { scheme } = useTheme();
  return (
    <View accessible role="group" aria-label={`${label}: ${valueText}`} style={styles.row}>
      {emoji && <Emoji emoji={emoji} size={24} />}
      <View style={styles.content}>
        <View style={styles.labels}>
          <Text variant="supportingStrong">{label}</Text>
          <Text variant="supporting" color="onSurfaceVariant">
            {valueText}
          </Text>
        </View>
        <View style={styles.track}>
          {parts.map(({ tone, fraction }) => (
            <View
              key={tone}
              style={[
                styles.part,
                { width: `${fraction * 100}%`, backgroundColor: TONE_COLORS[scheme][tone] },
              ]}
            />
          ))}
        </View>
      </View>
    </View>
  );
}

/** With no bars, it draws the outline of the chart to come. */
export function BarChart({ bars }: { bars: readonly Bar[] }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.chart}>
      {bars.map((bar) => (
        <BarRow key={bar.label} {...bar} />
      ))}
      {bars.length === 0 &&
        EMPTY_BAR_WIDTHS.map((width) => <View key={width} style={[styles.track, { width }]} />)}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  chart: { gap: SPACING.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  content: { flex: 1, gap: SPACING.xs },
  labels: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
  track: {
    flexDirection: 'row',
    gap: SPACING.xxs,
    height: 10,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.surfaceVariant,
  },
  part: { flexShrink: 1, minWidth: 4, borderRadius: RADIUS.pill },
}));
