import Constants from 'expo-constants';

import type { StreetTiles } from '@/lib/map/mapStyle';

/** Returns the build's `MAP_TILE_URL` and `MAP_TILE_ATTRIBUTION`, or null unless both are set. */
export function getStreetTiles(): StreetTiles | null {
  const { mapTileUrl, mapTileAttribution } = Constants.expoConfig?.extra ?? {};
  if (typeof mapTileUrl !== 'string' || typeof mapTileAttribution !== 'string') return null;
  return { urlTemplate: mapTileUrl, attribution: mapTileAttribution };
}
