import type { ReactElement } from 'react';
import { Pressable, Text, View } from 'react-native';

import type { MapViewProps } from '@/lib/map/mapView';

/** Lists what a map would draw. A test fires `gestureStart` or `cameraSettle` on `map-view`. */
export function FakeMapView({
  lineChunks,
  pins,
  annotations,
}: MapViewProps<ReactElement>): ReactElement {
  return (
    <View testID="map-view">
      {lineChunks.flat().map(({ band, coordinates }, index) => (
        <Text key={index} testID={`map-run-${band}`}>
          {`${band} line of ${coordinates.length} points`}
        </Text>
      ))}
      {pins.map(({ kind, position }) => (
        <Text key={kind} testID={`map-pin-${kind}`}>
          {`${kind} pin at ${position.lat.toFixed(5)}, ${position.lon.toFixed(5)}`}
        </Text>
      ))}
      {annotations.map(({ id, label, content, onPress }) => (
        <Pressable
          key={id}
          testID="map-marker"
          role={onPress ? 'button' : 'img'}
          aria-label={label}
          onPress={onPress}
        >
          {content}
        </Pressable>
      ))}
    </View>
  );
}
