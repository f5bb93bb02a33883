import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SpeedLegend } from '@/components/map/SpeedLegend';
import { AttachmentMap } from '@/components/media/AttachmentMap';
import { useFormatter } from '@/components/services/useFormatter';
import { EmptyState } from '@/components/ui/EmptyState';
import { MapPanel } from '@/components/ui/MapPanel';
import { ScreenContent } from '@/components/ui/Screen';
import { StatisticsRow } from '@/components/ui/StatisticsRow';
import { formatTimer } from '@/lib/format/durations';
import { getTotalDurationS } from '@/lib/routes/route';
import { RADIUS, SPACING } from '@/lib/theme/metrics';

import type { RouteDetails } from './RouteLoader';
import { useTrackMapProps } from './useTrackMapProps';

/** The map continues behind the rounded corners of the panel. */
const MAP_INSETS = { bottom: RADIUS.sheet };

interface MapTabProps extends RouteDetails {
  onShowTimeline(): void;
}

export function MapTab({ route, attachments, track, onShowTimeline }: MapTabProps): ReactElement {
  const formatter = useFormatter();
  const trackMapProps = useTrackMapProps(route, track);
  const hasTrack = track.points.length > 0;

  return (
    <View style={styles.tab}>
      {hasTrack ? (
        <AttachmentMap
          {...trackMapProps}
          attachments={attachments}
          utcOffsetMinutes={route.utcOffsetMinutes}
          endPins="both"
          insets={MAP_INSETS}
          style={styles.map}
        />
      ) : (
        <ScreenContent>
          <EmptyState
            icon="navigate-outline"
            tone="neutral"
            title="No path recorded"
            message="GPS was off or had no signal. Anything you added is in the Timeline."
            action={{ label: 'Open Timeline', variant: 'secondary', onPress: onShowTimeline }}
          />
        </ScreenContent>
      )}
      <MapPanel style={styles.panel}>
        {hasTrack && <SpeedLegend />}
        <StatisticsRow
          statistics={[
            { label: 'Distance', ...formatter.getDistanceQuantity(route.distanceM) },
            { label: 'Duration', value: formatTimer(getTotalDurationS(route)) },
            { label: 'Paused', value: formatTimer(route.pausedS) },
          ]}
        />
      </MapPanel>
    </View>
  );
}

const styles = StyleSheet.create({
  tab: { flex: 1 },
  map: { flex: 1, marginBottom: -MAP_INSETS.bottom },
  panel: { gap: SPACING.md },
});
