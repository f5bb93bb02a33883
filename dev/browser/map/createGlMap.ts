import 'maplibre-gl/dist/maplibre-gl.css';

import { Map as GlMap, type MapOptions } from 'maplibre-gl';

import { MAX_ZOOM, MIN_ZOOM, type MapCamera } from '@/lib/map/camera';
import type { createMapStyle } from '@/lib/map/mapStyle';

/** Throws when the browser has no WebGL. */
export function createGlMap(
  container: HTMLElement,
  style: ReturnType<typeof createMapStyle>,
  camera: MapCamera,
  options?: Partial<MapOptions>,
): GlMap {
  const map = new GlMap({
    container,
    // maplibre-gl has its own copy of the style specification's types.
    style: style as MapOptions['style'],
    ...camera,
    minZoom: MIN_ZOOM,
    maxZoom: MAX_ZOOM,
    maxPitch: 0,
    dragRotate: false,
    attributionControl: false,
    fadeDuration: 0,
    ...options,
  });
  map.touchZoomRotate.disableRotation();
  map.keyboard.disableRotation();
  return map;
}
