import { useCallback, type ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { useServices } from '@/components/services/servicesContext';
import { useFormatter } from '@/components/services/useFormatter';
import { Icon } from '@/components/ui/Icon';
import { createThemedStyles } from '@/components/ui/theme';
import { useAsyncQuery } from '@/components/ui/useAsyncQuery';
import type { Insights } from '@/lib/insights/insights';
import { loadMoodMap } from '@/lib/insights/moodMap';
import { RADIUS, SPACING } from '@/lib/theme/metrics';

import { InsightCard } from './InsightCard';
import { openMoodMap } from './insightsLinks';
import { MoodMapView } from './MoodMapView';

/** The preview's cost stays the same in any period. The full map shows every walk. */
const PREVIEW_WALK_COUNT = 40;

export function MoodMapCard({ insights }: { insights: Insights }): ReactElement | null {
  const styles = useStyles();
  const { database } = useServices().journal;
  const { formatCount } = useFormatter();
  const { walks, range } = insights;
  const query = useAsyncQuery(
    useCallback(() => loadMoodMap(database, walks.slice(-PREVIEW_WALK_COUNT)), [database, walks]),
  );
  const moodMap = query.status === 'ready' ? query.data : null;
  if (moodMap && !moodMap.bounds) return null;

  const walksText =
    walks.length > PREVIEW_WALK_COUNT
      ? `your latest ${PREVIEW_WALK_COUNT} walks`
      : formatCount(walks.length, 'walk');
  const moodsText = moodMap ? formatCount(moodMap.moodCount, 'mood') : 'Moods';
  return (
    <InsightCard sentence="Where you felt each mood" detail={`${moodsText} along ${walksText}`}>
      <View style={styles.preview}>
        <View aria-hidden style={StyleSheet.absoluteFill}>
          {moodMap && <MoodMapView moodMap={moodMap} isInteractive={false} />}
        </View>
        <Pressable
          role="button"
          aria-label="Open the mood map"
          onPress={() => openMoodMap(range)}
          style={({ pressed }) => [styles.target, pressed && styles.pressed]}
        >
          <View style={styles.expandSymbol}>
            <Icon name="expand-outline" size={18} color="onOverlay" />
          </View>
        </Pressable>
      </View>
    </InsightCard>
  );
}

const useStyles = createThemedStyles((colors) => ({
  preview: {
    height: 240,
    marginHorizontal: -SPACING.lg,
    marginBottom: -SPACING.lg,
    backgroundColor: colors.mapLand,
  },
  target: { flex: 1, alignItems: 'flex-end', padding: SPACING.md },
  pressed: { backgroundColor: colors.scrim, opacity: 0.4 },
  expandSymbol: { padding: SPACING.sm, borderRadius: RADIUS.pill, backgroundColor: colors.overlay },
}));
