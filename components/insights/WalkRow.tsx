import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { useFormatter } from '@/components/services/useFormatter';
import { Emoji } from '@/components/ui/Emoji';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { createThemedStyles } from '@/components/ui/theme';
import { countMoods, type MoodEmoji } from '@/lib/attachments/moods';
import type { Walk } from '@/lib/insights/walkQueries';
import { RADIUS, SPACING } from '@/lib/theme/metrics';

import { openWalk } from './insightsLinks';

interface WalkRowProps {
  walk: Walk;
  /** The row shows the most frequent of these. */
  moods: readonly { emoji: MoodEmoji }[];
  /** Called before the walk opens, so that the row's sheet can close. */
  onOpen(): void;
}

export function WalkRow({ walk, moods, onOpen }: WalkRowProps): ReactElement {
  const styles = useStyles();
  const formatter = useFormatter();
  const mood = countMoods(moods.map(({ emoji }) => emoji))[0]?.mood;
  const details = [
    formatter.formatRelativeDate(walk.localStartedAt, 0),
    formatter.formatTime(walk.localStartedAt, 0),
    ...(walk.distanceM > 0 ? [formatter.formatDistance(walk.distanceM)] : []),
  ];
  return (
    <Pressable
      role="button"
      aria-label={[walk.title, ...details, mood?.name].filter(Boolean).join(', ')}
      onPress={() => {
        onOpen();
        openWalk(walk.id);
      }}
      style={({ pressed }) => [styles.row, pressed && styles.pressed]}
    >
      <View style={styles.symbol}>
        {mood ? (
          <Emoji emoji={mood.emoji} size={22} />
        ) : (
          <Icon name="footsteps" size={18} color="onPrimaryContainer" />
        )}
      </View>
      <View style={styles.text}>
        <Text variant="rowTitle" numberOfLines={2}>
          {walk.title}
        </Text>
        <Text variant="supporting" color="onSurfaceVariant">
          {/* A line may break only between two details. */}
          {details.map((detail) => detail.replaceAll(' ', '\u00a0')).join(' · ')}
        </Text>
      </View>
      <Icon name="chevron-forward" size={18} color="onSurfaceVariant" />
    </Pressable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    marginHorizontal: -SPACING.sm,
    padding: SPACING.sm,
    borderRadius: RADIUS.md,
  },
  symbol: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.surfaceVariant,
  },
  text: { flex: 1 },
  pressed: { backgroundColor: colors.surfaceActive },
}));
