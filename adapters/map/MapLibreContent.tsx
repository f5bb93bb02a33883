import { GeoJSONSource, Layer, Marker, type LayerProps } from '@maplibre/maplibre-react-native';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import type { LineStyle, MapAnnotation, MapPin } from '@/lib/map/mapView';
import { createLineSource, createPinSource, type RouteSource } from '@/lib/map/routeLayers';
import type { SpeedRun } from '@/lib/track/speedRuns';

/** `GeoJSONSource` serialises its data on every render, so the components above it are memoised. */
function Source({ id, data, layers }: RouteSource): ReactElement {
  return (
    <GeoJSONSource id={id} data={data}>
      {layers.map(({ layer, beforeId }) => (
        <Layer key={layer.id} {...(layer as LayerProps)} beforeId={beforeId} />
      ))}
    </GeoJSONSource>
  );
}

interface LineChunkProps {
  index: number;
  runs: readonly SpeedRun[];
  lineStyle: LineStyle;
}

export const LineChunk = memo(function LineChunk({ index, runs, lineStyle }: LineChunkProps) {
  return <Source {...createLineSource(index, runs, lineStyle)} />;
});

export const Pins = memo(function Pins({ pins }: { pins: readonly MapPin[] }) {
  return <Source {...createPinSource(pins)} />;
});

/** Both platforms detect a tap on a marker natively, so its content holds no `Pressable`. */
export function Annotation({
  id,
  position,
  label,
  content,
  onPress,
}: MapAnnotation<ReactElement>): ReactElement {
  return (
    <Marker id={id} lngLat={[position.lon, position.lat]} onPress={() => onPress?.()}>
      <View
        accessible
        collapsable={false}
        role={onPress ? 'button' : 'img'}
        aria-label={label}
        accessibilityActions={onPress && [{ name: 'activate' }]}
        onAccessibilityAction={() => onPress?.()}
      >
        {content}
      </View>
    </Marker>
  );
}
