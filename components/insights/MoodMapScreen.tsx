import { useCallback, useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useServices } from '@/components/services/servicesContext';
import { useFormatter } from '@/components/services/useFormatter';
import { useJournalQuery } from '@/components/services/useJournalQuery';
import { Banner } from '@/components/ui/Banner';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { MapPanel } from '@/components/ui/MapPanel';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { navigateBack, Screen, ScreenHeader } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { loadMoodMap, type MoodMap } from '@/lib/insights/moodMap';
import type { MoodSite } from '@/lib/insights/moodSites';
import { formatDateRange, type DateRange } from '@/lib/insights/periods';
import { listWalks } from '@/lib/insights/walkQueries';
import { MIN_TOUCH_TARGET, PAGE_GUTTER, RADIUS, SPACING } from '@/lib/theme/metrics';

import { useRangeParams } from './insightsLinks';
import { MoodClusterSheet } from './MoodClusterSheet';
import { MoodMapView } from './MoodMapView';
import { ToneLegend } from './ToneLegend';

function FilledMoodMap({ moodMap, range }: { moodMap: MoodMap; range: DateRange }): ReactElement {
  const formatter = useFormatter();
  const backButtonTop = useSafeAreaInsets().top + SPACING.sm;
  const [openSites, setOpenSites] = useState<MoodSite[]>([]);
  const { moodCount, walkCount } = moodMap;
  return (
    <View style={styles.screen}>
      <MoodMapView
        moodMap={moodMap}
        insets={{ top: backButtonTop + MIN_TOUCH_TARGET, bottom: RADIUS.sheet }}
        onMarkerPress={setOpenSites}
      />
      <IconButton
        icon="chevron-back"
        label="Back"
        variant="overlay"
        onPress={navigateBack}
        style={[styles.backButton, { top: backButtonTop }]}
      />
      <MapPanel style={styles.panel}>
        <ScrollView
          tabIndex={0}
          alwaysBounceVertical={false}
          contentContainerStyle={styles.panelContent}
        >
          <View>
            <Text role="heading" variant="sheetTitle">
              Mood map
            </Text>
            <Text variant="supporting" color="onSurfaceVariant">
              {formatDateRange(range, formatter)} · {formatter.formatCount(walkCount, 'walk')}
            </Text>
          </View>
          {moodCount > 0 ? (
            <>
              <Text variant="supporting">
                {formatter.formatCount(moodCount, 'mood')} placed. A glow marks where most were
                brighter.
              </Text>
              <ToneLegend />
            </>
          ) : (
            <Banner
              icon="happy-outline"
              message="No mood has a place on these walks yet. Add one while you walk, and it appears here."
            />
          )}
        </ScrollView>
      </MapPanel>
      <MoodClusterSheet sites={openSites} onClose={() => setOpenSites([])} />
    </View>
  );
}

export function MoodMapScreen(): ReactElement {
  const { database } = useServices().journal;
  const range = useRangeParams();
  const query = useJournalQuery(
    useCallback(
      async () => loadMoodMap(database, await listWalks(database, range)),
      [database, range],
    ),
  );
  if (query.status === 'ready' && query.data.bounds) {
    return <FilledMoodMap moodMap={query.data} range={range} />;
  }
  return (
    <Screen>
      <ScreenHeader title="Mood map" />
      {query.status === 'ready' ? (
        <EmptyState
          icon="map-outline"
          title="Nothing to map yet"
          message="No walk in this period has a path. Walk with location on, and your moods appear where you felt them."
          action={{ label: 'Back to Insights', variant: 'secondary', onPress: navigateBack }}
        />
      ) : (
        <QueryFallback query={query} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  backButton: { position: 'absolute', left: PAGE_GUTTER },
  // With large text the panel scrolls, so that the map keeps half of the screen.
  panel: { maxHeight: '50%', marginTop: -RADIUS.sheet },
  panelContent: { gap: SPACING.md },
});
