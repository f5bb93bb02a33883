import Supercluster from 'supercluster';

import type { Position } from '@/lib/track/trackPoint';

import { createProjector, TILE_SIZE, type MapCamera, type Size } from './camera';

/** In layout points: markers that are closer than one touch target are merged. */
const CLUSTER_RADIUS = 44;
/** In layout points: markers this far outside the view are mounted, ready for a short pan. */
const VISIBILITY_MARGIN = 96;

export interface MapMarker extends Position {
  id: string;
}

/** In the order of the input. The cluster is drawn at its first member, so it stays on the line. */
export type MarkerCluster<Marker> = [Marker, ...Marker[]];

export function clusterMarkers<Marker extends MapMarker>(
  markers: readonly Marker[],
  zoom: number,
): MarkerCluster<Marker>[] {
  // Supercluster has only whole zoom levels, so the radius absorbs the fraction.
  const wholeZoom = Math.floor(zoom);
  const clusterIndex = new Supercluster<{ markerIndex: number }>({
    minZoom: wholeZoom,
    maxZoom: wholeZoom,
    extent: TILE_SIZE,
    radius: CLUSTER_RADIUS / 2 ** (zoom - wholeZoom),
  }).load(
    markers.map(({ lat, lon }, markerIndex) => ({
      type: 'Feature',
      geometry: { type: 'Point', coordinates: [lon, lat] },
      properties: { markerIndex },
    })),
  );
  return clusterIndex.getClusters([-180, -90, 180, 90], wholeZoom).map(({ properties }) => {
    const markerIndexes =
      'cluster_id' in properties
        ? clusterIndex
            .getLeaves(properties.cluster_id, Infinity)
            .map((leaf) => leaf.properties.markerIndex)
        : [properties.markerIndex];
    return markerIndexes
      .sort((first, second) => first - second)
      .map((markerIndex) => markers[markerIndex]) as MarkerCluster<Marker>;
  });
}

export function selectVisibleClusters<Marker extends MapMarker>(
  clusters: readonly MarkerCluster<Marker>[],
  camera: MapCamera,
  size: Size,
): MarkerCluster<Marker>[] {
  const projectPosition = createProjector(camera, size);
  return clusters.filter(([firstMember]) => {
    const { x, y } = projectPosition(firstMember);
    return (
      Math.abs(x - size.width / 2) <= size.width / 2 + VISIBILITY_MARGIN &&
      Math.abs(y - size.height / 2) <= size.height / 2 + VISIBILITY_MARGIN
    );
  });
}
