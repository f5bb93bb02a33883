import { sum } from 'd3-array';
import type { ReactElement } from 'react';

import { RouteMap, type RouteMapProps } from '@/components/map/RouteMap';
import type { MoodMap } from '@/lib/insights/moodMap';
import { countSiteMoods, type MoodSite } from '@/lib/insights/moodSites';

import { MoodClusterMarker } from './MoodClusterMarker';

function getClusterLabel(sites: readonly MoodSite[]): string {
  const { name } = countSiteMoods(sites)[0]!.mood;
  const moodCount = sum(sites, ({ moods }) => moods.length);
  return moodCount === 1 ? name : `${moodCount} moods, mostly ${name}`;
}

function renderCluster(sites: readonly MoodSite[]): ReactElement {
  return <MoodClusterMarker moodCounts={countSiteMoods(sites)} />;
}

type MoodMapViewProps = { moodMap: MoodMap } & Pick<
  RouteMapProps<MoodSite>,
  'insets' | 'isInteractive' | 'onMarkerPress'
>;

export function MoodMapView({ moodMap, ...props }: MoodMapViewProps): ReactElement {
  return (
    <RouteMap
      lineChunks={moodMap.lineChunks}
      lineStyle="muted"
      fitBounds={moodMap.bounds}
      markers={moodMap.sites}
      renderMarker={renderCluster}
      getMarkerLabel={getClusterLabel}
      {...props}
    />
  );
}
