import { useMemo, type ReactElement } from 'react';

import type { MapCamera, Size } from '@/lib/map/camera';
import type { MapAnnotation } from '@/lib/map/mapView';
import {
  clusterMarkers,
  selectVisibleClusters,
  type MapMarker,
  type MarkerCluster,
} from '@/lib/map/markerClusters';

const ZOOM_STEPS_PER_LEVEL = 8;

export interface MarkerProps<Marker> {
  markers?: readonly Marker[];
  /** Draws a marker, or several that overlap. The map adds the press handling and the label. */
  renderMarker?(members: MarkerCluster<Marker>): ReactElement;
  getMarkerLabel?(members: MarkerCluster<Marker>): string;
  onMarkerPress?(members: MarkerCluster<Marker>): void;
}

/** Returns one annotation for each cluster in view. */
export function useMarkerAnnotations<Marker extends MapMarker>(
  { markers, renderMarker, getMarkerLabel, onMarkerPress }: MarkerProps<Marker>,
  camera: MapCamera,
  size: Size,
): MapAnnotation<ReactElement>[] {
  // The live map zooms out a little with each step, which need not rebuild the clusters.
  const zoom = Math.floor(camera.zoom * ZOOM_STEPS_PER_LEVEL) / ZOOM_STEPS_PER_LEVEL;
  const clusters = useMemo(() => (markers ? clusterMarkers(markers, zoom) : []), [markers, zoom]);
  if (!renderMarker) return [];
  return selectVisibleClusters(clusters, camera, size).map((members) => ({
    id: members[0].id,
    position: members[0],
    content: renderMarker(members),
    label: getMarkerLabel?.(members) ?? 'Map marker',
    onPress: onMarkerPress && (() => onMarkerPress(members)),
  }));
}
