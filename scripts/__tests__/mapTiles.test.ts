import { VectorTile } from '@mapbox/vector-tile';
import { readFileSync } from 'node:fs';
import { PbfReader } from 'pbf';
import { PMTiles } from 'pmtiles';

const archiveBuffer = new Uint8Array(readFileSync('assets/tiles/world.pmtiles')).buffer;
const worldTiles = new PMTiles({
  getKey: () => 'world',
  getBytes: async (offset, length) => ({ data: archiveBuffer.slice(offset, offset + length) }),
});

it('bundles zoom 0 to 5', async () => {
  expect(await worldTiles.getHeader()).toMatchObject({ specVersion: 3, minZoom: 0, maxZoom: 5 });
});

it('holds land and borders for central Europe at zoom 5', async () => {
  const tile = await worldTiles.getZxy(5, 16, 10);
  const { layers } = new VectorTile(new PbfReader(tile!.data));
  expect(Object.keys(layers)).toEqual(['land', 'border']);
});

it('draws no band across the Indian Ocean at the latitude where Fiji crosses the antimeridian', async () => {
  expect(await worldTiles.getZxy(5, 23, 17)).toBeUndefined();
});

it('holds the dots of the grid in the layer that the style reads', () => {
  const { layers } = new VectorTile(new PbfReader(readFileSync('assets/tiles/grid.mvt')));
  expect(layers.dot!.feature(0).loadGeometry()).toHaveLength(32 * 32);
});
