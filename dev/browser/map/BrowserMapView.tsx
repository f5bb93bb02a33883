import type { Map as GlMap } from 'maplibre-gl';
import { useEffect, useEffectEvent, useRef, useState, type ReactElement } from 'react';
import { useStore } from 'zustand';

import { createMapStyle, type StreetTiles } from '@/lib/map/mapStyle';
import type { MapViewProps } from '@/lib/map/mapView';

import { BUNDLED_TILES, FIXTURE_STREET_TILES, streetTilesEnabledStore } from './browserTiles';
import { createGlMap } from './createGlMap';
import { GlMapContent } from './GlMapContent';
import { SvgMapView } from './SvgMapView';

const hasWebGl = document.createElement('canvas').getContext('webgl2') !== null;

/** The container has `data-map-state="busy"` until everything in view is drawn, then `"idle"`. */
function GlMapView(
  props: MapViewProps<ReactElement> & { streetTiles: StreetTiles | null },
): ReactElement {
  const containerRef = useRef<HTMLDivElement>(null);
  const [loadedMap, setLoadedMap] = useState<GlMap | null>(null);

  const createMap = useEffectEvent((container: HTMLElement) => {
    const style = createMapStyle(props.colorScheme, BUNDLED_TILES, props.streetTiles);
    return createGlMap(container, style, props.camera, { trackResize: false });
  });
  const handleStyleLoad = useEffectEvent((map: GlMap) => {
    setLoadedMap(map);
    props.onStyleLoad(props.streetTiles?.attribution ?? null);
  });
  const handleGestureStart = useEffectEvent(() => props.onGestureStart());
  const handleMoveEnd = useEffectEvent((map: GlMap) => {
    const { lat, lng } = map.getCenter().wrap();
    props.onCameraSettle({ center: { lat, lon: lng }, zoom: map.getZoom() });
  });

  useEffect(() => {
    const container = containerRef.current!;
    const map = createMap(container);
    const setMapState = (state: string): void => container.setAttribute('data-map-state', state);
    setMapState('busy');
    map.on('dataloading', () => setMapState('busy'));
    map.on('idle', () => setMapState('idle'));
    map.on('style.load', () => handleStyleLoad(map));
    map.on('movestart', ({ originalEvent }) => {
      setMapState('busy');
      if (originalEvent) handleGestureStart();
    });
    // A wheel zoom can start with no `originalEvent`.
    map.on('wheel', () => handleGestureStart());
    map.on('moveend', () => handleMoveEnd(map));
    // maplibre-gl's own observer misses a change of size that comes right after mounting.
    const resizeObserver = new ResizeObserver(() => {
      if (container.clientHeight > 0) map.resize();
    });
    resizeObserver.observe(container);
    return () => {
      resizeObserver.disconnect();
      setLoadedMap(null);
      // React cleans up a parent first, and the content still has to remove its layers.
      setTimeout(() => map.remove());
    };
  }, []);

  return (
    <div ref={containerRef} inert={!props.isInteractive} style={{ position: 'absolute', inset: 0 }}>
      {loadedMap && <GlMapContent {...props} map={loadedMap} />}
    </div>
  );
}

/** The phone's style and layers on maplibre-gl. */
export function BrowserMapView(props: MapViewProps<ReactElement>): ReactElement {
  const hasStreetTiles = useStore(streetTilesEnabledStore);
  if (!hasWebGl) return <SvgMapView {...props} />;
  return (
    <GlMapView
      key={`${props.colorScheme}-${hasStreetTiles}`}
      {...props}
      streetTiles={hasStreetTiles ? FIXTURE_STREET_TILES : null}
    />
  );
}
