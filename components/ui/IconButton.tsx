import type { ReactElement } from 'react';
import { Pressable, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import type { ColorName } from '@/lib/theme/colors';
import { FLOATING_SHADOW, MIN_TOUCH_TARGET, RADIUS } from '@/lib/theme/metrics';

import { Icon, type IconName } from './Icon';
import { useTheme } from './theme';

type IconButtonVariant = 'plain' | 'tonal' | 'tinted' | 'primary' | 'overlay';

const VARIANT_COLORS: Record<
  IconButtonVariant,
  { container: ColorName | null; pressedContainer: ColorName; content: ColorName }
> = {
  plain: { container: null, pressedContainer: 'surfaceActive', content: 'onSurface' },
  tonal: { container: 'surfaceVariant', pressedContainer: 'outlineVariant', content: 'onSurface' },
  tinted: {
    container: 'primaryContainer',
    pressedContainer: 'surfaceActive',
    content: 'onPrimaryContainer',
  },
  primary: { container: 'primary', pressedContainer: 'primaryActive', content: 'onPrimary' },
  overlay: { container: 'overlay', pressedContainer: 'overlayActive', content: 'onOverlay' },
};

interface IconButtonProps {
  icon: IconName;
  /** Read by screen readers. */
  label: string;
  onPress(): void;
  /** `overlay` is for a button that floats over a map or a photo. */
  variant?: IconButtonVariant;
  size?: number;
  iconSize?: number;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  size = MIN_TOUCH_TARGET,
  iconSize = 24,
  isDisabled = false,
  style,
}: IconButtonProps): ReactElement {
  const { colors } = useTheme();
  const { container, pressedContainer, content } = VARIANT_COLORS[variant];
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      style={({ pressed }) => [
        styles.button,
        { width: size, height: size },
        container && { backgroundColor: colors[container] },
        pressed && { backgroundColor: colors[pressedContainer] },
        variant === 'overlay' && [styles.overlay, { borderColor: colors.overlayOutline }],
        isDisabled && styles.disabled,
        style,
      ]}
    >
      <Icon name={icon} size={iconSize} color={content} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.pill },
  overlay: { borderWidth: 1, boxShadow: FLOATING_SHADOW },
  disabled: { opacity: 0.35 },
});
