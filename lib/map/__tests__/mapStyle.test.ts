import { validateStyleMin } from '@maplibre/maplibre-gl-style-spec';

import { COLORS } from '@/lib/theme/colors';

import { createMapStyle } from '../mapStyle';
import { createLineSource, createPinSource, type RouteSource } from '../routeLayers';

const BUNDLED_TILES = {
  worldUri: 'file:///cache/world.pmtiles',
  gridUri: 'file:///cache/grid.mvt',
};
const STREET_TILES = {
  urlTemplate: 'https://tiles.example/{z}/{x}/{y}.pbf',
  attribution: 'Credit',
};

/** Adds sources and layers in order, as a map view does. */
function createStyleWithSources(sources: RouteSource[]) {
  const style = createMapStyle('light', null, null);
  for (const { id, data, layers } of sources) {
    style.sources[id] = { type: 'geojson', data };
    for (const { layer, beforeId } of layers) {
      style.layers.splice(
        style.layers.findIndex((other) => other.id === beforeId),
        0,
        layer,
      );
    }
  }
  return style;
}

describe.each(['light', 'dark'] as const)('the %s style', (colorScheme) => {
  it.each([
    ['all tiles', BUNDLED_TILES, STREET_TILES],
    ['only the bundled tiles', BUNDLED_TILES, null],
    ['only street tiles', null, STREET_TILES],
    ['no tiles', null, null],
  ])('is valid with %s', (_, bundledTiles, streetTiles) => {
    expect(validateStyleMin(createMapStyle(colorScheme, bundledTiles, streetTiles))).toEqual([]);
  });

  it('starts with a background in the land colour', () => {
    expect(createMapStyle(colorScheme, null, null).layers[0]).toMatchObject({
      paint: { 'background-color': COLORS[colorScheme].mapLand },
    });
  });
});

it('names no remote URL without street tiles', () => {
  expect(JSON.stringify(createMapStyle('light', BUNDLED_TILES, null))).not.toMatch(/https?:/);
});

it('names no remote URL but the tile template with street tiles', () => {
  const styleJson = JSON.stringify(createMapStyle('light', BUNDLED_TILES, STREET_TILES));
  expect(styleJson.match(/https?:[^"]*/g)).toEqual([STREET_TILES.urlTemplate]);
});

it('has no symbol layer, which would request glyphs or sprites', () => {
  const { layers } = createMapStyle('light', BUNDLED_TILES, STREET_TILES);
  expect(layers.map(({ type }) => type)).not.toContain('symbol');
});

it('stays valid with the line and pin layers added', () => {
  const style = createStyleWithSources([
    createLineSource(
      0,
      [
        {
          band: 'slow',
          coordinates: [
            [0, 0],
            [1, 1],
          ],
        },
      ],
      'speed',
    ),
    createLineSource(0, [], 'muted'),
    createPinSource([{ kind: 'start', position: { lat: 0, lon: 0 } }]),
  ]);
  expect(validateStyleMin(style)).toEqual([]);
});

it('stacks casings, then lines, then pins when a chunk is added last', () => {
  const { layers } = createStyleWithSources([
    createLineSource(0, [], 'speed'),
    createPinSource([]),
    createLineSource(1, [], 'speed'),
  ]);
  expect(
    layers
      .filter(({ type }) => type !== 'background')
      .map(({ id }) => id)
      .slice(0, 5),
  ).toEqual([
    'speed-line-0-casing',
    'speed-line-1-casing',
    'speed-line-0-band',
    'speed-line-1-band',
    'start-pin',
  ]);
});
