import { useAssets } from 'expo-asset';
import { useMemo } from 'react';

import gridTileModule from '@/assets/tiles/grid.mvt';
import worldTilesModule from '@/assets/tiles/world.pmtiles';
import type { BundledTiles } from '@/lib/map/mapStyle';

/**
 * MapLibre cannot read PMTiles from inside an APK, so expo-asset first copies the files to disk.
 * If that fails, `tiles` stays null and the map draws without them.
 */
export function useBundledTiles(): { isLoading: boolean; tiles: BundledTiles | null } {
  const [assets, error] = useAssets([worldTilesModule, gridTileModule]);
  return useMemo(() => {
    const [worldUri, gridUri] = assets?.map((asset) => asset.localUri) ?? [];
    return {
      isLoading: !assets && !error,
      tiles: worldUri && gridUri ? { worldUri, gridUri } : null,
    };
  }, [assets, error]);
}
