import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { Emoji } from '@/components/ui/Emoji';
import { useTheme } from '@/components/ui/theme';
import { RADIUS } from '@/lib/theme/metrics';

const SIZE = 192;

export function EmptyRoutesIllustration(): ReactElement {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={[styles.frame, { backgroundColor: colors.primaryContainer }]}>
      <Svg width={SIZE} height={SIZE}>
        <Circle cx={141} cy={54} r={16} fill={colors.onOverlayAccent} />
        <Path d="M0 110Q50 66 96 96T192 100V192H0Z" fill={colors.mapPark} />
        <Path d="M0 146Q96 104 192 134V192H0Z" fill={colors.mapWood} />
        <Path
          d="M70 192C78 164 122 164 116 142S70 128 73 98"
          fill="none"
          stroke={colors.onPrimaryContainer}
          strokeWidth={4.5}
          strokeLinecap="round"
          strokeDasharray="1.5 10"
        />
        <Circle cx={74} cy={80} r={20} fill={colors.marker} />
      </Svg>
      <View style={styles.emoji}>
        <Emoji emoji="😌" size={22} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { width: SIZE, height: SIZE, borderRadius: RADIUS.pill, overflow: 'hidden' },
  emoji: {
    position: 'absolute',
    left: 54,
    top: 60,
    width: 40,
    height: 40,
    justifyContent: 'center',
  },
});
