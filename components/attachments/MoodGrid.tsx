import type { ReactElement } from 'react';
import { Pressable, useWindowDimensions, View } from 'react-native';

import { Emoji } from '@/components/ui/Emoji';
import { Text } from '@/components/ui/Text';
import { createThemedStyles } from '@/components/ui/theme';
import { MOODS, type MoodEmoji } from '@/lib/attachments/moods';
import { MIN_TOUCH_TARGET, RADIUS, SHEET_GUTTER, SPACING } from '@/lib/theme/metrics';

const GAP = 6;
/** These fit "Thoughtful", the longest name, at the default text size. */
const MIN_NARROW_TILE_WIDTH = 62;
const MIN_WIDE_TILE_WIDTH = 132;

interface MoodGridProps {
  selectedEmoji: MoodEmoji | null;
  onSelect(emoji: MoodEmoji): void;
}

/** Five tiles a row, or fewer and wider ones where a small phone or large text would cut a name. */
export function MoodGrid({ selectedEmoji, onSelect }: MoodGridProps): ReactElement {
  const styles = useStyles();
  const { width, fontScale } = useWindowDimensions();
  const hasFiveColumns =
    (width - 2 * SHEET_GUTTER - 4 * GAP) / 5 >= MIN_NARROW_TILE_WIDTH * fontScale;
  const wideTileStyle = [styles.wideTile, { minWidth: MIN_WIDE_TILE_WIDTH * fontScale }];

  return (
    <View role="radiogroup" aria-label="Mood" style={styles.grid}>
      {MOODS.map(({ emoji, name }) => {
        const isSelected = emoji === selectedEmoji;
        return (
          <Pressable
            key={emoji}
            role="radio"
            aria-label={name}
            aria-checked={isSelected}
            onPress={() => onSelect(emoji)}
            style={({ pressed }) => [
              styles.tile,
              hasFiveColumns ? styles.narrowTile : wideTileStyle,
              pressed && styles.pressed,
              isSelected && styles.selected,
            ]}
          >
            <Emoji emoji={emoji} size={hasFiveColumns ? 30 : 24} />
            <Text
              variant={hasFiveColumns ? 'label' : 'supportingStrong'}
              color={isSelected ? 'onPrimaryContainer' : 'onSurfaceVariant'}
              align={hasFiveColumns ? 'center' : undefined}
              style={hasFiveColumns ? styles.narrowName : styles.wideName}
            >
              {name}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: GAP },
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    borderRadius: RADIUS.md,
    borderWidth: 1.5,
    borderColor: 'transparent',
    backgroundColor: colors.surfaceVariant,
  },
  narrowTile: { width: '17%', minHeight: 80, justifyContent: 'center', gap: SPACING.xxs },
  wideTile: {
    width: '40%',
    minHeight: MIN_TOUCH_TARGET,
    flexDirection: 'row',
    gap: SPACING.sm,
    paddingLeft: SPACING.md,
  },
  // The name may run over the border, where it would otherwise wrap.
  narrowName: { alignSelf: 'stretch', marginHorizontal: -SPACING.xs, letterSpacing: -0.5 },
  wideName: { flex: 1 },
  pressed: { backgroundColor: colors.outlineVariant },
  selected: { borderColor: colors.primary, backgroundColor: colors.primaryContainer },
}));
