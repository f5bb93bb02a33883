import { useMemo, useState, type ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { RouteLine } from '@/components/map/RouteLine';
import { createProjector, type Size } from '@/lib/map/camera';
import type { MapViewProps } from '@/lib/map/mapView';
import { COLORS } from '@/lib/theme/colors';

/** For a browser with no WebGL: the line, pins and markers on the plain background, no gestures. */
export function SvgMapView({
  colorScheme,
  lineChunks,
  pins,
  annotations,
  camera,
}: MapViewProps<ReactElement>): ReactElement {
  const colors = COLORS[colorScheme];
  const [size, setSize] = useState<Size>({ width: 0, height: 0 });
  const runs = useMemo(() => lineChunks.flat(), [lineChunks]);
  const projectPosition = createProjector(camera, size);

  return (
    <View
      style={StyleSheet.absoluteFill}
      onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
    >
      <Svg width={size.width} height={size.height}>
        <RouteLine runs={runs} projection={{ camera, size, projectPosition }} />
        {pins.map(({ kind, position }) => {
          const { x, y } = projectPosition(position);
          const fill = kind === 'position' ? colors.primary : colors.onMarker;
          return (
            <Circle
              key={kind}
              cx={x}
              cy={y}
              r={8}
              fill={fill}
              stroke={colors.marker}
              strokeWidth={3}
            />
          );
        })}
      </Svg>
      {annotations.map(({ id, position, label, content, onPress }) => {
        const { x, y } = projectPosition(position);
        return (
          <Pressable
            key={id}
            role="button"
            aria-label={label}
            disabled={!onPress}
            style={[styles.annotation, { left: x, top: y }]}
            onPress={onPress}
          >
            {content}
          </Pressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  annotation: { position: 'absolute', transform: [{ translateX: '-50%' }, { translateY: '-50%' }] },
});
