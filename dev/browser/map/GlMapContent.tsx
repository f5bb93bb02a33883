import { Marker, type AddLayerObject, type GeoJSONSource, type Map as GlMap } from 'maplibre-gl';
import { memo, useEffect, useMemo, useState, type ReactElement } from 'react';
import { createPortal } from 'react-dom';
import { Pressable, View } from 'react-native';

import {
  CAMERA_EASE_DURATION_MS,
  type LineStyle,
  type MapAnnotation,
  type MapViewProps,
} from '@/lib/map/mapView';
import { createLineSource, createPinSource, type RouteSource } from '@/lib/map/routeLayers';
import type { SpeedRun } from '@/lib/track/speedRuns';

function useSource(map: GlMap, source: RouteSource): void {
  const [{ id, layers }] = useState(source);
  useEffect(() => {
    map.addSource(id, { type: 'geojson', data: { type: 'FeatureCollection', features: [] } });
    for (const { layer, beforeId } of layers) map.addLayer(layer as AddLayerObject, beforeId);
    return () => {
      for (const { layer } of layers) map.removeLayer(layer.id);
      map.removeSource(id);
    };
  }, [map, id, layers]);
  useEffect(() => {
    map.getSource<GeoJSONSource>(id)?.setData(source.data);
  }, [map, id, source.data]);
}

const LineChunk = memo(function LineChunk(props: {
  map: GlMap;
  index: number;
  runs: readonly SpeedRun[];
  lineStyle: LineStyle;
}): null {
  useSource(props.map, createLineSource(props.index, props.runs, props.lineStyle));
  return null;
});

function Annotation({
  map,
  position: { lat, lon },
  label,
  content,
  onPress,
}: MapAnnotation<ReactElement> & { map: GlMap }): ReactElement {
  const [marker] = useState(() =>
    new Marker({ element: document.createElement('div') }).setLngLat({ lat, lon }),
  );
  useEffect(() => {
    marker.addTo(map);
    // The Pressable inside has the role and the label.
    marker.getElement().removeAttribute('role');
    marker.getElement().removeAttribute('aria-label');
    return () => void marker.remove();
  }, [map, marker]);
  useEffect(() => void marker.setLngLat({ lat, lon }), [marker, lat, lon]);

  return createPortal(
    onPress ? (
      <Pressable role="button" aria-label={label} onPress={onPress}>
        {content}
      </Pressable>
    ) : (
      <View role="img" aria-label={label}>
        {content}
      </View>
    ),
    marker.getElement(),
  );
}

/** Keeps a map whose style has loaded in step with the props. */
export function GlMapContent({
  map,
  lineChunks,
  lineStyle,
  pins,
  annotations,
  camera,
  cameraTransition,
}: MapViewProps<ReactElement> & { map: GlMap }): ReactElement {
  useSource(
    map,
    useMemo(() => createPinSource(pins), [pins]),
  );
  useEffect(() => {
    if (cameraTransition === 'jump') map.jumpTo(camera);
    if (cameraTransition === 'ease') map.easeTo({ ...camera, duration: CAMERA_EASE_DURATION_MS });
  }, [map, camera, cameraTransition]);

  return (
    <>
      {lineChunks.map((runs, index) => (
        <LineChunk key={`${lineStyle}-${index}`} {...{ map, index, runs, lineStyle }} />
      ))}
      {annotations.map((annotation) => (
        <Annotation key={annotation.id} map={map} {...annotation} />
      ))}
    </>
  );
}
