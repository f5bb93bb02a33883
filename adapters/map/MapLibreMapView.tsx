import { Camera, Map, type CameraRef, type MapProps } from '@maplibre/maplibre-react-native';
import { useEffect, useMemo, useRef, useState, type ReactElement } from 'react';

import { MAX_ZOOM, MIN_ZOOM, type MapCamera } from '@/lib/map/camera';
import { createMapStyle } from '@/lib/map/mapStyle';
import { CAMERA_EASE_DURATION_MS, type MapViewProps } from '@/lib/map/mapView';
import { unwrapLongitude } from '@/lib/track/geodesy';

import { Annotation, LineChunk, Pins } from './MapLibreContent';
import { getStreetTiles } from './streetTiles';
import { useBundledTiles } from './useBundledTiles';

function toCameraStop({ center, zoom }: MapCamera): { center: [number, number]; zoom: number } {
  return { center: [center.lon, center.lat], zoom };
}

export function MapLibreMapView({
  colorScheme,
  lineChunks,
  lineStyle,
  pins,
  annotations,
  camera,
  cameraTransition,
  isInteractive,
  onGestureStart,
  onCameraSettle,
  onStyleLoad,
}: MapViewProps<ReactElement>): ReactElement | null {
  const { isLoading, tiles } = useBundledTiles();
  const mapStyle = useMemo(
    // The library has its own copy of the style specification's types.
    () => createMapStyle(colorScheme, tiles, getStreetTiles()) as MapProps['mapStyle'],
    [colorScheme, tiles],
  );
  const cameraRef = useRef<CameraRef>(null);
  const [isStyleLoaded, setIsStyleLoaded] = useState(false);

  useEffect(() => {
    // Android drops a camera command that arrives before the style has loaded.
    if (!isStyleLoaded) return;
    const stop = toCameraStop(camera);
    if (cameraTransition === 'jump') cameraRef.current?.jumpTo(stop);
    if (cameraTransition === 'ease') {
      cameraRef.current?.easeTo({ ...stop, duration: CAMERA_EASE_DURATION_MS });
    }
  }, [camera, cameraTransition, isStyleLoaded]);

  if (isLoading) return null;
  return (
    <Map
      mapStyle={mapStyle}
      // Android's default surface ignores rounded corners and screen transitions.
      androidView="texture"
      logo={false}
      attribution={false}
      compass={false}
      touchRotate={false}
      touchPitch={false}
      dragPan={isInteractive}
      touchZoom={isInteractive}
      doubleTapZoom={isInteractive}
      doubleTapHoldZoom={isInteractive}
      onDidFinishLoadingStyle={() => {
        setIsStyleLoaded(true);
        onStyleLoad(getStreetTiles()?.attribution ?? null);
      }}
      onRegionWillChange={({ nativeEvent }) => {
        if (nativeEvent.userInteraction) onGestureStart();
      }}
      onRegionDidChange={({ nativeEvent: { center, zoom } }) =>
        onCameraSettle({ center: { lat: center[1], lon: unwrapLongitude(center[0], 0) }, zoom })
      }
    >
      <Camera
        ref={cameraRef}
        initialViewState={toCameraStop(camera)}
        minZoom={MIN_ZOOM}
        maxZoom={MAX_ZOOM}
      />
      {lineChunks.map((runs, index) => (
        <LineChunk key={`${lineStyle}-${index}`} index={index} runs={runs} lineStyle={lineStyle} />
      ))}
      <Pins pins={pins} />
      {annotations.map((annotation) => (
        <Annotation key={annotation.id} {...annotation} />
      ))}
    </Map>
  );
}
