import { offsetPosition, unwrapLongitude, type Bounds } from '@/lib/track/geodesy';
import type { SpeedRun } from '@/lib/track/speedRuns';
import type { Position } from '@/lib/track/trackPoint';

import { computeRunBounds } from './routeProjection';

/** The view always extends this far around the walker, so that the way ahead shows. */
export const MIN_FOLLOW_RADIUS_M = 140;
/** Parts of the line beyond this are left out of view, so that streets stay legible. */
export const MAX_FOLLOW_RADIUS_M = 800;

/** Keeps the cost of a position update independent of the number of points. */
const boundsByChunk = new WeakMap<readonly SpeedRun[], Bounds | null>();

function getChunkBounds(runs: readonly SpeedRun[]): Bounds | null {
  if (!boundsByChunk.has(runs)) boundsByChunk.set(runs, computeRunBounds(runs));
  return boundsByChunk.get(runs) ?? null;
}

function createSquare(center: Position, radiusM: number): Bounds {
  const corner = offsetPosition(center, radiusM, radiusM);
  const east = unwrapLongitude(corner.lon, center.lon);
  return [2 * center.lon - east, 2 * center.lat - corner.lat, east, corner.lat];
}

/** Returns what a live map shows: the walker's surroundings and the nearby part of the line. */
export function computeFollowBounds(
  lineChunks: readonly (readonly SpeedRun[])[],
  position: Position,
): Bounds {
  let [west, south, east, north] = createSquare(position, MIN_FOLLOW_RADIUS_M);
  for (const runs of lineChunks) {
    const bounds = getChunkBounds(runs);
    if (!bounds) continue;
    west = Math.min(west, unwrapLongitude(bounds[0], position.lon));
    south = Math.min(south, bounds[1]);
    east = Math.max(east, unwrapLongitude(bounds[2], position.lon));
    north = Math.max(north, bounds[3]);
  }
  const limits = createSquare(position, MAX_FOLLOW_RADIUS_M);
  return [
    Math.max(west, limits[0]),
    Math.max(south, limits[1]),
    Math.min(east, limits[2]),
    Math.min(north, limits[3]),
  ];
}
