import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Emoji } from '@/components/ui/Emoji';
import { Text } from '@/components/ui/Text';
import { useTheme } from '@/components/ui/theme';
import { listToneMoods, TONE_COLORS, TONE_LABELS } from '@/lib/insights/moodTones';
import { TONE_DEFINITIONS } from '@/lib/insights/reportText';
import { RADIUS, SPACING } from '@/lib/theme/metrics';

export function ToneLegend(): ReactElement {
  const { scheme } = useTheme();
  return (
    <View style={styles.legend}>
      {TONE_DEFINITIONS.map(({ tone, text }) => (
        <View key={tone} accessible role="group" aria-label={text} style={styles.item}>
          <View style={styles.label}>
            <View style={[styles.swatch, { backgroundColor: TONE_COLORS[scheme][tone] }]} />
            <Text variant="label" color="onSurfaceVariant">
              {TONE_LABELS[tone]}
            </Text>
          </View>
          <View style={styles.emojis}>
            {listToneMoods(tone).map(({ emoji }) => (
              <Emoji key={emoji} emoji={emoji} size={14} />
            ))}
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    gap: SPACING.sm,
  },
  item: { gap: SPACING.xxs },
  label: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  swatch: { width: 10, height: 10, borderRadius: RADIUS.pill },
  emojis: { flexDirection: 'row', gap: 1 },
});
