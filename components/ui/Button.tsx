import type { ReactElement } from 'react';
import { ActivityIndicator, Pressable, StyleSheet } from 'react-native';
import type { StyleProp, ViewStyle } from 'react-native';

import type { ColorName } from '@/lib/theme/colors';
import { RADIUS, SPACING } from '@/lib/theme/metrics';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { useTheme } from './theme';

type ButtonVariant = 'primary' | 'secondary' | 'ghost' | 'destructive';

const VARIANT_COLORS: Record<
  ButtonVariant,
  { container: ColorName | null; pressedContainer: ColorName; content: ColorName }
> = {
  primary: { container: 'primary', pressedContainer: 'primaryActive', content: 'onPrimary' },
  secondary: {
    container: 'surfaceVariant',
    pressedContainer: 'outlineVariant',
    content: 'onSurface',
  },
  ghost: { container: null, pressedContainer: 'primaryContainer', content: 'onPrimaryContainer' },
  destructive: { container: 'error', pressedContainer: 'errorActive', content: 'onError' },
};

export interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: ButtonVariant;
  /** Filled buttons default to `large`, the others to `medium`. */
  size?: 'medium' | 'large';
  icon?: IconName;
  isBusy?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = variant === 'primary' || variant === 'destructive' ? 'large' : 'medium',
  icon,
  isBusy = false,
  isDisabled = false,
  style,
}: ButtonProps): ReactElement {
  const { colors } = useTheme();
  const { container, pressedContainer, content } = VARIANT_COLORS[variant];
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={onPress}
      style={({ pressed }) => [
        styles.button,
        styles[size],
        container && { backgroundColor: colors[container] },
        pressed && { backgroundColor: colors[pressedContainer] },
        isDisabled && styles.disabled,
        style,
      ]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[content]} />}
      {!isBusy && icon && <Icon name={icon} color={content} />}
      <Text variant="rowTitle" color={content} align="center" style={styles.label}>
        {label}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.md,
  },
  medium: { minHeight: 48 },
  large: { minHeight: 56 },
  disabled: { opacity: 0.45 },
  label: { flexShrink: 1 },
});
