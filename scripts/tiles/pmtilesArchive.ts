/** Writes PMTiles version 3. The `pmtiles` package only reads the format. */
import { gzipSync } from 'node:zlib';
import { PbfWriter } from 'pbf';
import { Compression, TileType, zxyToTileId } from 'pmtiles';

import type { Bounds } from '@/lib/track/geodesy';

const HEADER_SIZE_BYTES = 127;
/** Readers fetch the header and the root directory in one request of this size. */
const MAX_ROOT_SIZE_BYTES = 16_384;
const DEGREES_SCALE = 1e7;

export interface EncodedTile {
  z: number;
  x: number;
  y: number;
  bytes: Uint8Array;
}

interface DirectoryEntry {
  tileId: number;
  data: Buffer;
}

function encodeDirectory(entries: readonly DirectoryEntry[]): Buffer {
  const columns = [
    entries.map(({ tileId }, index) => tileId - (entries[index - 1]?.tileId ?? 0)),
    entries.map(() => 1), // Run lengths.
    entries.map(({ data }) => data.length),
    entries.map((_, index) => (index === 0 ? 1 : 0)), // Offsets: 0 means "after the previous tile".
  ];
  const writer = new PbfWriter();
  for (const value of [entries.length, ...columns.flat()]) writer.writeVarint(value);
  return gzipSync(writer.finish());
}

export function createPmtilesArchive(
  tiles: readonly EncodedTile[],
  layerNames: readonly string[],
  [west, south, east, north]: Bounds,
): Buffer {
  const entries = tiles
    .map(({ z, x, y, bytes }) => ({ tileId: zxyToTileId(z, x, y), data: gzipSync(bytes) }))
    .sort((first, second) => first.tileId - second.tileId);
  const directory = encodeDirectory(entries);
  if (HEADER_SIZE_BYTES + directory.length > MAX_ROOT_SIZE_BYTES) {
    throw new Error(`The root directory of ${entries.length} tiles needs leaf directories`);
  }
  const metadata = gzipSync(
    JSON.stringify({ vector_layers: layerNames.map((id) => ({ id, fields: {} })) }),
  );
  const leafDirectories = Buffer.alloc(0);
  const tileData = Buffer.concat(entries.map(({ data }) => data));
  const sections = [directory, metadata, leafDirectories, tileData];
  const minZoom = Math.min(...tiles.map(({ z }) => z));
  const maxZoom = Math.max(...tiles.map(({ z }) => z));

  const header = Buffer.alloc(HEADER_SIZE_BYTES);
  let cursor = header.writeUInt8(3, header.write('PMTiles'));
  let sectionOffset = HEADER_SIZE_BYTES;
  for (const { length } of sections) {
    cursor = header.writeBigUInt64LE(BigInt(sectionOffset), cursor);
    cursor = header.writeBigUInt64LE(BigInt(length), cursor);
    sectionOffset += length;
  }
  // The counts of addressed tiles, entries and distinct contents.
  for (let index = 0; index < 3; index++) {
    cursor = header.writeBigUInt64LE(BigInt(entries.length), cursor);
  }
  const isClustered = 1;
  const flags = [isClustered, Compression.Gzip, Compression.Gzip, TileType.Mvt, minZoom, maxZoom];
  for (const value of flags) cursor = header.writeUInt8(value, cursor);
  for (const degrees of [west, south, east, north]) {
    cursor = header.writeInt32LE(Math.round(degrees * DEGREES_SCALE), cursor);
  }
  cursor = header.writeUInt8(minZoom, cursor);
  for (const degrees of [(west + east) / 2, (south + north) / 2]) {
    cursor = header.writeInt32LE(Math.round(degrees * DEGREES_SCALE), cursor);
  }
  return Buffer.concat([header, ...sections]);
}
