import { Asset } from 'expo-asset';
import { addProtocol } from 'maplibre-gl';
import { PMTiles, Protocol } from 'pmtiles';
import { createStore } from 'zustand/vanilla';

import gridTileModule from '@/assets/tiles/grid.mvt';
import worldTilesModule from '@/assets/tiles/world.pmtiles';
import streetTilesModule from '@/dev/fixtures/map/sanFrancisco.pmtiles';
import type { BundledTiles, StreetTiles } from '@/lib/map/mapStyle';

/** Whether the fixture tiles are served. Off, the preview draws what a phone with no tile URL does. */
export const streetTilesEnabledStore = createStore(() => true);

const protocol = new Protocol();
addProtocol('pmtiles', protocol.tile);

function resolveAssetUri(assetModule: number): string {
  return new URL(Asset.fromModule(assetModule).uri, location.href).href;
}

/** Metro answers no range request, so the archive is fetched whole, on first use. */
function registerArchive(key: string, assetModule: number): string {
  let archive: Promise<ArrayBuffer> | undefined;
  protocol.add(
    new PMTiles({
      getKey: () => key,
      async getBytes(offset, length) {
        archive ??= fetch(resolveAssetUri(assetModule)).then((response) => response.arrayBuffer());
        return { data: (await archive).slice(offset, offset + length) };
      },
    }),
  );
  return key;
}

export const BUNDLED_TILES: BundledTiles = {
  worldUri: registerArchive('world', worldTilesModule),
  gridUri: resolveAssetUri(gridTileModule),
};

export const FIXTURE_STREET_TILES: StreetTiles = {
  urlTemplate: `pmtiles://${registerArchive('streets', streetTilesModule)}/{z}/{x}/{y}`,
  attribution: '© OpenStreetMap',
};
