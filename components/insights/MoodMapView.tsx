import type { ReactElement } from 'react';

import { RouteMap, type RouteMapProps } from '@/components/map/RouteMap';
import { countMoods } from '@/lib/attachments/moods';
import type { MoodMap, MoodMarker } from '@/lib/insights/moodMap';
import type { MarkerCluster } from '@/lib/map/markerClusters';

import { MoodClusterMarker } from './MoodClusterMarker';

function getClusterLabel(members: MarkerCluster<MoodMarker>): string {
  const { name } = countMoods(members.map(({ emoji }) => emoji))[0]!.mood;
  return members.length === 1 ? name : `${members.length} moods, mostly ${name}`;
}

function renderCluster(members: MarkerCluster<MoodMarker>): ReactElement {
  return <MoodClusterMarker members={members} />;
}

type MoodMapViewProps = { moodMap: MoodMap } & Pick<
  RouteMapProps<MoodMarker>,
  'insets' | 'isInteractive' | 'onMarkerPress'
>;

export function MoodMapView({ moodMap, ...props }: MoodMapViewProps): ReactElement {
  return (
    <RouteMap
      lineChunks={moodMap.lineChunks}
      lineStyle="muted"
      fitBounds={moodMap.bounds}
      markers={moodMap.markers}
      renderMarker={renderCluster}
      getMarkerLabel={getClusterLabel}
      {...props}
    />
  );
}
