import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACING } from '@/lib/theme/metrics';

import { TONE_COLORS, type Tone } from './IconTile';
import { Text } from './Text';
import { useTheme } from './theme';

interface BadgeProps {
  label: string;
  tone?: Tone;
}

export function Badge({ label, tone = 'primary' }: BadgeProps): ReactElement {
  const { colors } = useTheme();
  const { container, content } = TONE_COLORS[tone];
  return (
    <View style={[styles.badge, { backgroundColor: colors[container] }]}>
      <Text variant="labelStrong" color={content}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { paddingHorizontal: SPACING.sm, paddingVertical: SPACING.xxs, borderRadius: RADIUS.pill },
});
