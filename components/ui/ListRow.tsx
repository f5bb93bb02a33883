import type { ReactElement, ReactNode } from 'react';
import { Pressable, View, type PressableProps } from 'react-native';

import { RADIUS, SPACING } from '@/lib/theme/metrics';

import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';
import { createThemedStyles } from './theme';

export interface ListRowProps extends Pick<PressableProps, 'role' | 'aria-checked'> {
  icon: IconName;
  title: string;
  subtitle?: string;
  /** Replaces the chevron of a pressable row. Pass null for nothing. */
  trailing?: ReactNode;
  isDestructive?: boolean;
  isDisabled?: boolean;
  /** Without it the row only displays. */
  onPress?(): void;
}

/** A row of a settings group or of an action sheet. Its parent supplies the side padding. */
export function ListRow({
  icon,
  title,
  subtitle,
  trailing,
  isDestructive = false,
  isDisabled = false,
  onPress,
  role = 'button',
  'aria-checked': isChecked,
}: ListRowProps): ReactElement {
  const styles = useStyles();
  const chevron = onPress && <Icon name="chevron-forward" size={18} color="onSurfaceVariant" />;
  const content = (
    <>
      <IconTile icon={icon} tone={isDestructive ? 'error' : 'primary'} />
      <View style={styles.text}>
        <Text variant="rowTitle" color={isDestructive ? 'onErrorContainer' : 'onSurface'}>
          {title}
        </Text>
        {subtitle && (
          <Text variant="supporting" color="onSurfaceVariant">
            {subtitle}
          </Text>
        )}
      </View>
      {trailing === undefined ? chevron : trailing}
    </>
  );

  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Pressable
      role={role}
      aria-label={subtitle ? `${title}, ${subtitle}` : title}
      aria-checked={isChecked}
      disabled={isDisabled}
      onPress={onPress}
      style={({ pressed }) => [
        styles.row,
        pressed && styles.pressed,
        isDisabled && styles.disabled,
      ]}
    >
      {content}
    </Pressable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: 60,
    // The pressed background extends past the content on both sides.
    marginHorizontal: -SPACING.sm,
    padding: SPACING.sm,
    borderRadius: RADIUS.md,
  },
  text: { flex: 1 },
  pressed: { backgroundColor: colors.surfaceActive },
  disabled: { opacity: 0.45 },
}));
