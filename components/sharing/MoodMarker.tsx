import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Emoji } from '@/components/ui/Emoji';
import type { Point } from '@/lib/map/camera';
import { MOOD_MARKER_RADIUS } from '@/lib/sharing/summaryMap';
import { COLORS } from '@/lib/theme/colors';

export function MoodMarker({ x, y, emoji }: Point & { emoji: string }): ReactElement {
  return (
    <View style={[styles.marker, { left: x - MOOD_MARKER_RADIUS, top: y - MOOD_MARKER_RADIUS }]}>
      <Emoji emoji={emoji} size={19} />
    </View>
  );
}

const styles = StyleSheet.create({
  marker: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    width: 2 * MOOD_MARKER_RADIUS,
    height: 2 * MOOD_MARKER_RADIUS,
    borderRadius: MOOD_MARKER_RADIUS,
    borderWidth: 1,
    borderColor: COLORS.light.outline,
    backgroundColor: COLORS.light.marker,
  },
});
