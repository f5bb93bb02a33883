import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ColorName } from '@/lib/theme/colors';
import { RADIUS } from '@/lib/theme/metrics';

import { Icon, type IconName } from './Icon';
import { useTheme } from './theme';

export type Tone = 'primary' | 'neutral' | 'warning' | 'error';

export const TONE_COLORS: Record<Tone, { container: ColorName; content: ColorName }> = {
  primary: { container: 'primaryContainer', content: 'onPrimaryContainer' },
  neutral: { container: 'surfaceVariant', content: 'onSurfaceVariant' },
  warning: { container: 'warningContainer', content: 'onWarningContainer' },
  error: { container: 'errorContainer', content: 'onErrorContainer' },
};

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
  shape?: 'square' | 'circle';
}

export function IconTile({
  icon,
  tone = 'primary',
  size = 38,
  shape = 'square',
}: IconTileProps): ReactElement {
  const { colors } = useTheme();
  const { container, content } = TONE_COLORS[tone];
  const borderRadius = shape === 'circle' ? RADIUS.pill : RADIUS.sm;
  return (
    <View
      style={[
        styles.tile,
        { width: size, height: size, borderRadius, backgroundColor: colors[container] },
      ]}
    >
      <Icon name={icon} size={Math.round(size * 0.52)} color={content} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
