import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useFormatter } from '@/components/services/useFormatter';
import { Text } from '@/components/ui/Text';
import { buildSpeedLegend } from '@/lib/map/speedLegend';
import { RADIUS, SPACING } from '@/lib/theme/metrics';

/** Larger labels wrap, and the legend then takes half of the map. */
const MAX_FONT_SCALE = 1.3;

export function SpeedLegend(): ReactElement {
  const entries = buildSpeedLegend(useFormatter());
  const description = entries.map(({ label, range }) => `${label}, ${range}`).join('. ');
  return (
    <View
      accessible
      role="img"
      aria-label={`Line colours by speed. ${description}`}
      style={styles.row}
    >
      {entries.map(({ band, color, label, range }) => (
        <View key={band} style={styles.entry}>
          <View style={[styles.swatch, { backgroundColor: color }]} />
          <Text variant="labelStrong" maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {label}
          </Text>
          <Text variant="label" color="onSurfaceSubtle" maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {range}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.xs, rowGap: SPACING.sm },
  entry: { flexGrow: 1 },
  swatch: { height: 6, marginBottom: 6, borderRadius: RADIUS.pill },
});
