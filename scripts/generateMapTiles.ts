/** Writes assets/tiles. Run `npx tsx scripts/generateMapTiles.ts` from the project root. */
import { range } from 'd3-array';
import type { Feature, Position } from 'geojson';
import { readFileSync, writeFileSync } from 'node:fs';
import { merge, mesh } from 'topojson-client';
import type { GeometryCollection, MultiPolygon, Polygon, Topology } from 'topojson-specification';
import { fromGeojsonVt } from 'vt-pbf';

import { unwrapLongitude } from '@/lib/track/geodesy';

import { createPmtilesArchive } from './tiles/pmtilesArchive';
import { cutVectorTiles } from './tiles/vectorTiles';

const OUTPUT_DIRECTORY = 'assets/tiles';
const WORLD_MAX_ZOOM = 5;
const DOTS_PER_TILE_EDGE = 32;

/** Removes the 360° jumps at the antimeridian, which would draw bands across the map. */
function unwrapLine(line: Position[]): Position[] {
  let previousLon = line[0]![0]!;
  return line.map(([lon, lat]) => {
    previousLon = unwrapLongitude(lon!, previousLon);
    return [previousLon, lat!];
  });
}

/** Antarctica's coast circles the pole, so once unwrapped it has to be closed through the pole. */
function unwrapRing(ring: Position[]): Position[] {
  const line = unwrapLine(ring);
  const [first, last] = [line[0]!, line.at(-1)!];
  const isClosed = Math.abs(first[0]! - last[0]!) < 180;
  return isClosed ? line : [...line, [last[0]!, -90], [first[0]!, -90], first];
}

function createFeature(geometry: Feature['geometry']): Feature {
  return { type: 'Feature', properties: {}, geometry };
}

function createWorldArchive(): Buffer {
  const atlas: Topology<{ countries: GeometryCollection }> = JSON.parse(
    readFileSync('node_modules/world-atlas/countries-50m.json', 'utf8'),
  );
  const { countries } = atlas.objects;
  const polygons = merge(atlas, countries.geometries as (Polygon | MultiPolygon)[]).coordinates;
  const borders = mesh(atlas, countries, (first, second) => first !== second).coordinates;
  const layers = {
    land: polygons.map((rings) =>
      createFeature({ type: 'Polygon', coordinates: rings.map(unwrapRing) }),
    ),
    border: [createFeature({ type: 'MultiLineString', coordinates: borders.map(unwrapLine) })],
  };
  const tiles = cutVectorTiles(layers, 0, WORLD_MAX_ZOOM);
  return createPmtilesArchive(tiles, Object.keys(layers), [-180, -85, 180, 85]);
}

/** One tile of evenly spaced dots, which the style repeats at every tile coordinate. */
function createGridTile(): Uint8Array {
  const extent = 4096;
  const offsets = range(DOTS_PER_TILE_EDGE).map((index) =>
    Math.round(((index + 0.5) * extent) / DOTS_PER_TILE_EDGE),
  );
  const geometry = offsets.flatMap((y) => offsets.map((x) => [x, y]));
  return fromGeojsonVt(
    { dot: { features: [{ type: 1, geometry, tags: {} }] } },
    { version: 2, extent },
  );
}

writeFileSync(`${OUTPUT_DIRECTORY}/world.pmtiles`, createWorldArchive());
writeFileSync(`${OUTPUT_DIRECTORY}/grid.mvt`, createGridTile());
