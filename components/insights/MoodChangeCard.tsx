import { range } from 'd3-array';
import { useState, type ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { useFormatter } from '@/components/services/useFormatter';
import { Button } from '@/components/ui/Button';
import { Emoji } from '@/components/ui/Emoji';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { createThemedStyles } from '@/components/ui/theme';
import { getMood } from '@/lib/attachments/moods';
import { describeMoodChanges, MIN_MOOD_CHANGE_COUNT } from '@/lib/insights/findings';
import type { MoodChange } from '@/lib/insights/insights';
import type { MoodTone } from '@/lib/insights/moodTones';
import { RADIUS, SPACING } from '@/lib/theme/metrics';

import { InsightCard } from './InsightCard';
import { openWalk } from './insightsLinks';

const MAX_COLUMN_COUNT = 5;
const INITIAL_TILE_COUNT = 10;
const TILES_PER_EXPANSION = 20;

const CHANGE_ICONS: Record<MoodTone, IconName> = {
  brighter: 'arrow-up',
  middle: 'remove',
  heavier: 'arrow-down',
};

/** The brighter mood is on top, and the arrow points from the first mood to the last. */
function MoodChangeTile({ walk, firstEmoji, lastEmoji, tone }: MoodChange): ReactElement {
  const styles = useStyles();
  const date = useFormatter().formatDate(walk.localStartedAt, 0, {
    day: 'numeric',
    month: 'short',
  });
  const [topEmoji, bottomEmoji] =
    tone === 'heavier' ? [firstEmoji, lastEmoji] : [lastEmoji, firstEmoji];
  return (
    <Pressable
      role="button"
      aria-label={`${date}: began ${getMood(firstEmoji).name}, ended ${getMood(lastEmoji).name}`}
      onPress={() => openWalk(walk.id)}
      style={({ pressed }) => [
        styles.tile,
        tone === 'brighter' ? styles.brighterTile : styles.plainTile,
        pressed && styles.pressed,
      ]}
    >
      <Emoji emoji={topEmoji} size={24} />
      <Icon name={CHANGE_ICONS[tone]} size={14} color="onSurfaceVariant" />
      <Emoji emoji={bottomEmoji} size={24} />
      <Text variant="label" color="onSurfaceVariant" align="center" maxFontSizeMultiplier={1.4}>
        {date}
      </Text>
    </Pressable>
  );
}

export function MoodChangeCard({ changes }: { changes: readonly MoodChange[] }): ReactElement {
  const styles = useStyles();
  const finding = describeMoodChanges(changes, useFormatter());
  const [tileCount, setTileCount] = useState(INITIAL_TILE_COUNT);
  const columnCount = Math.min(MAX_COLUMN_COUNT, Math.max(MIN_MOOD_CHANGE_COUNT, changes.length));
  const cellStyle = [styles.cell, { width: `${100 / columnCount}%` as const }];
  return (
    <InsightCard {...finding}>
      <View style={styles.grid}>
        {changes.slice(-tileCount).map((change) => (
          <View key={change.walk.id} style={cellStyle}>
            <MoodChangeTile {...change} />
          </View>
        ))}
        {range(changes.length, MIN_MOOD_CHANGE_COUNT).map((index) => (
          <View key={index} style={cellStyle}>
            <View style={[styles.tile, styles.emptyTile]}>
              <Icon name="footsteps-outline" color="outline" />
            </View>
          </View>
        ))}
      </View>
      {changes.length > tileCount && (
        <Button
          label="Show earlier walks"
          variant="ghost"
          onPress={() => setTileCount(tileCount + TILES_PER_EXPANSION)}
          style={styles.expandButton}
        />
      )}
    </InsightCard>
  );
}

const useStyles = createThemedStyles((colors) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -3 },
  cell: { padding: 3 },
  tile: {
    flexGrow: 1,
    minHeight: 104,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.sm,
  },
  brighterTile: { backgroundColor: colors.primaryContainer },
  plainTile: { backgroundColor: colors.surfaceVariant },
  emptyTile: { borderWidth: 1, borderStyle: 'dashed', borderColor: colors.outline },
  pressed: { backgroundColor: colors.surfaceActive },
  expandButton: { marginTop: -SPACING.xs, marginBottom: -SPACING.sm },
}));
