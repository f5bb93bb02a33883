import { range } from 'd3-array';
import type { ReactElement } from 'react';
import { FlatList, Pressable, View } from 'react-native';

import { useFormatter } from '@/components/services/useFormatter';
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

/** With more walks than this, the tiles scroll, and a cut tile at the edge shows that they do. */
const MAX_FITTED_TILE_COUNT = 5;
const SCROLLED_TILE_WIDTH = 56;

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

/** In time order, and scrolled to the latest walk. */
function ScrolledTiles({ changes }: { changes: readonly MoodChange[] }): ReactElement {
  const styles = useStyles();
  return (
    <FlatList
      horizontal
      inverted
      showsHorizontalScrollIndicator={false}
      data={[...changes].reverse()}
      keyExtractor={({ walk }) => walk.id}
      renderItem={({ item }) => (
        <View style={styles.scrolledCell}>
          <MoodChangeTile {...item} />
        </View>
      )}
      style={styles.list}
      contentContainerStyle={styles.listContent}
    />
  );
}

/** An outline stands for each walk that the card still waits for. */
function FittedTiles({ changes }: { changes: readonly MoodChange[] }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      {changes.map((change) => (
        <MoodChangeTile key={change.walk.id} {...change} />
      ))}
      {range(changes.length, MIN_MOOD_CHANGE_COUNT).map((index) => (
        <View key={index} style={[styles.tile, styles.emptyTile]}>
          <Icon name="footsteps-outline" color="outline" />
        </View>
      ))}
    </View>
  );
}

export function MoodChangeCard({ changes }: { changes: readonly MoodChange[] }): ReactElement {
  const Tiles = changes.length > MAX_FITTED_TILE_COUNT ? ScrolledTiles : FittedTiles;
  return (
    <InsightCard {...describeMoodChanges(changes, useFormatter())}>
      <Tiles changes={changes} />
    </InsightCard>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', gap: 6 },
  list: { marginHorizontal: -SPACING.lg },
  listContent: { gap: 6, paddingHorizontal: SPACING.lg },
  scrolledCell: { flexDirection: 'row', width: SCROLLED_TILE_WIDTH },
  tile: {
    flex: 1,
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
}));
