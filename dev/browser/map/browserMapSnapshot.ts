import type { MapCamera, Size } from '@/lib/map/camera';
import { settleSnapshot, type MapSnapshot, type MapSnapshotService } from '@/lib/map/mapSnapshot';
import { createMapStyle } from '@/lib/map/mapStyle';
import type { ColorScheme } from '@/lib/theme/colors';

import { FIXTURE_STREET_TILES, streetTilesEnabledStore } from './browserTiles';
import { createGlMap } from './createGlMap';

async function renderSnapshot(
  camera: MapCamera,
  { width, height }: Size,
  colorScheme: ColorScheme,
): Promise<MapSnapshot> {
  const container = document.body.appendChild(document.createElement('div'));
  container.style.cssText = `position: fixed; visibility: hidden; width: ${width}px; height: ${height}px`;
  try {
    const map = createGlMap(
      container,
      createMapStyle(colorScheme, null, FIXTURE_STREET_TILES),
      camera,
      {
        interactive: false,
        pixelRatio: 2,
        canvasContextAttributes: { preserveDrawingBuffer: true },
      },
    );
    await map.once('idle');
    const dataUri = map.getCanvas().toDataURL('image/png');
    const roads = map.querySourceFeatures('streets', { sourceLayer: 'transportation' });
    map.remove();
    if (roads.length === 0) throw new Error('The camera is outside the fixture tiles');
    return { dataUri, attribution: FIXTURE_STREET_TILES.attribution };
  } finally {
    container.remove();
  }
}

export const browserMapSnapshot: MapSnapshotService = {
  async createSnapshot({ camera, size }, colorScheme) {
    if (!streetTilesEnabledStore.getState()) return null;
    return settleSnapshot(renderSnapshot(camera, size, colorScheme));
  },
};
