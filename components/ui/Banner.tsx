import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import type { ColorName } from '@/lib/theme/colors';
import { MIN_TOUCH_TARGET, RADIUS, SPACING } from '@/lib/theme/metrics';

import { Icon, type IconName } from './Icon';
import { TONE_COLORS, type Tone } from './IconTile';
import { Text } from './Text';
import { useTheme } from './theme';
import { useAnnouncement } from './useAnnouncement';

const TONE_STYLES: Record<Tone, { outline: ColorName; icon: IconName }> = {
  primary: { outline: 'primaryContainer', icon: 'information-circle-outline' },
  neutral: { outline: 'surfaceVariant', icon: 'information-circle-outline' },
  warning: { outline: 'warningOutline', icon: 'warning-outline' },
  error: { outline: 'errorOutline', icon: 'alert-circle-outline' },
};

interface BannerProps {
  message: string;
  /** A screen reader announces a `warning` or an `error` when it appears. */
  tone?: Tone;
  icon?: IconName;
  action?: { label: string; onPress(): void };
  style?: StyleProp<ViewStyle>;
}

export function Banner({
  message,
  tone = 'neutral',
  icon = TONE_STYLES[tone].icon,
  action,
  style,
}: BannerProps): ReactElement {
  const { colors } = useTheme();
  const { container, content } = TONE_COLORS[tone];
  const borderColor = colors[TONE_STYLES[tone].outline];
  useAnnouncement(tone === 'warning' || tone === 'error' ? message : null);
  return (
    <View style={[styles.banner, { backgroundColor: colors[container], borderColor }, style]}>
      <View style={styles.content}>
        <Icon name={icon} size={18} color={content} />
        <Text variant="supporting" color={content} style={styles.message}>
          {message}
        </Text>
      </View>
      {action && (
        <Pressable
          role="button"
          onPress={action.onPress}
          style={({ pressed }) => [styles.action, pressed && styles.pressed]}
        >
          <Text variant="supportingStrong" color={content} align="center">
            {action.label}
          </Text>
        </Pressable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: SPACING.sm,
    minHeight: MIN_TOUCH_TARGET,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.md,
    borderWidth: 1,
  },
  // The action moves below the message when less than `flexBasis` would remain beside it.
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 156,
  },
  message: { flex: 1, paddingVertical: SPACING.sm },
  action: {
    minHeight: MIN_TOUCH_TARGET,
    minWidth: MIN_TOUCH_TARGET,
    maxWidth: '100%',
    justifyContent: 'center',
  },
  pressed: { opacity: 0.6 },
});
