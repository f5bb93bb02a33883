import type { Feature } from 'geojson';
import GeoJSONVT from 'geojson-vt';
import { fromGeojsonVt } from 'vt-pbf';

import type { EncodedTile } from './pmtilesArchive';

/** Returns every tile from `minZoom` to `maxZoom` that holds a feature. */
export function cutVectorTiles(
  featuresByLayer: Record<string, Feature[]>,
  minZoom: number,
  maxZoom: number,
): EncodedTile[] {
  const layerIndexes = Object.entries(featuresByLayer).map(([layerName, features]) => ({
    layerName,
    index: new GeoJSONVT({ type: 'FeatureCollection', features }, { maxZoom }),
  }));

  function cutSubtree(z: number, x: number, y: number): EncodedTile[] {
    if (z > maxZoom) return [];
    const layers = layerIndexes
      .map(({ layerName, index }) => [layerName, index.getTile(z, x, y)] as const)
      .filter(([, tile]) => tile !== null);
    if (layers.length === 0) return [];
    const descendants = [0, 1, 2, 3].flatMap((quadrant) =>
      cutSubtree(z + 1, 2 * x + (quadrant % 2), 2 * y + Math.floor(quadrant / 2)),
    );
    // A tile can be empty while its descendants hold an island that is too small for its zoom.
    const filledLayers = layers.filter(([, tile]) => tile!.features.length > 0);
    if (z < minZoom || filledLayers.length === 0) return descendants;
    const bytes = fromGeojsonVt(Object.fromEntries(filledLayers), { version: 2 });
    return [{ z, x, y, bytes }, ...descendants];
  }

  return cutSubtree(0, 0, 0);
}
