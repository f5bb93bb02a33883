import { StaticMapImageManager } from '@maplibre/maplibre-react-native';

import { settleSnapshot, type MapSnapshotService } from '@/lib/map/mapSnapshot';
import { createMapStyle } from '@/lib/map/mapStyle';

import { getStreetTiles } from './streetTiles';

export const mapLibreSnapshot: MapSnapshotService = {
  async createSnapshot({ camera, size }, colorScheme) {
    const streetTiles = getStreetTiles();
    if (!streetTiles) return null;
    // On Android this promise never settles when a tile fails, so only the timeout ends it.
    const rendering = StaticMapImageManager.createImage({
      mapStyle: createMapStyle(colorScheme, null, streetTiles),
      center: [camera.center.lon, camera.center.lat],
      zoom: camera.zoom,
      width: Math.round(size.width),
      height: Math.round(size.height),
      output: 'base64',
      logo: false,
    });
    return settleSnapshot(
      rendering.then((dataUri) => ({ dataUri, attribution: streetTiles.attribution })),
    );
  },
};
