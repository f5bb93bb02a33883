import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { MIN_TOUCH_TARGET, RADIUS, SPACING } from '@/lib/theme/metrics';

import { Emoji } from './Emoji';
import { Text } from './Text';
import { createThemedStyles } from './theme';

interface ChipProps {
  label: string;
  emoji?: string;
  isSelected: boolean;
  /** `radio` inside a `radiogroup`; `checkbox` for a chip that toggles by itself. */
  role?: 'radio' | 'checkbox';
  onPress(): void;
}

export function Chip({
  label,
  emoji,
  isSelected,
  role = 'radio',
  onPress,
}: ChipProps): ReactElement {
  const styles = useStyles();
  return (
    <Pressable
      role={role}
      aria-label={label}
      aria-checked={isSelected}
      onPress={onPress}
      style={styles.target}
    >
      {({ pressed }) => (
        <View style={[styles.pill, isSelected && styles.selected, pressed && styles.pressed]}>
          {emoji && <Emoji emoji={emoji} size={16} />}
          <Text variant="supportingStrong" color={isSelected ? 'onPrimaryContainer' : 'onSurface'}>
            {label}
          </Text>
        </View>
      )}
    </Pressable>
  );
}

interface ChipGroupProps<Value> {
  label: string;
  options: readonly { value: Value; label: string }[];
  selectedValue: Value;
  onSelect(value: Value): void;
}

/** A wrapping row of chips of which exactly one is selected. */
export function ChipGroup<Value>({
  label,
  options,
  selectedValue,
  onSelect,
}: ChipGroupProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map((option) => (
        <Chip
          key={option.label}
          label={option.label}
          isSelected={option.value === selectedValue}
          onPress={() => onSelect(option.value)}
        />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  group: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
  target: { minHeight: MIN_TOUCH_TARGET, minWidth: MIN_TOUCH_TARGET, justifyContent: 'center' },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    minHeight: 36,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: colors.surfaceVariant,
    backgroundColor: colors.surfaceVariant,
  },
  selected: { backgroundColor: colors.primaryContainer, borderColor: colors.primary },
  pressed: { backgroundColor: colors.surfaceActive },
}));
