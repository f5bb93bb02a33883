import type { Position } from './trackPoint';

export const EARTH_RADIUS_M = 6_371_008.8;
export const RADIANS_PER_DEGREE = Math.PI / 180;

/** In degrees. A longitude lies outside ±180 when the box crosses the antimeridian. */
export type Bounds = [west: number, south: number, east: number, north: number];

/** The haversine distance. */
export function computeDistanceM(from: Position, to: Position): number {
  const latSine = Math.sin(((to.lat - from.lat) * RADIANS_PER_DEGREE) / 2);
  const lonSine = Math.sin(((to.lon - from.lon) * RADIANS_PER_DEGREE) / 2);
  const cosineProduct =
    Math.cos(from.lat * RADIANS_PER_DEGREE) * Math.cos(to.lat * RADIANS_PER_DEGREE);
  const haversine = latSine * latSine + cosineProduct * lonSine * lonSine;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.sqrt(Math.min(1, haversine)));
}

/** Shifts `lon` by a multiple of 360 to within 180 of `referenceLon`. */
export function unwrapLongitude(lon: number, referenceLon: number): number {
  return lon - 360 * Math.round((lon - referenceLon) / 360);
}

/** Moves `origin` on a local tangent plane. Accurate for offsets up to a few kilometres. */
export function offsetPosition(origin: Position, eastM: number, northM: number): Position {
  const metresPerDegree = EARTH_RADIUS_M * RADIANS_PER_DEGREE;
  const lonOffset = eastM / (metresPerDegree * Math.cos(origin.lat * RADIANS_PER_DEGREE));
  return {
    lat: origin.lat + northM / metresPerDegree,
    lon: unwrapLongitude(origin.lon + lonOffset, 0),
  };
}

/** Bounds a path, taking the short way round between consecutive positions. */
export function computeBounds(positions: readonly Position[]): Bounds | null {
  const first = positions[0];
  if (!first) return null;
  let [west, south, east, north] = [first.lon, first.lat, first.lon, first.lat];
  let lon = first.lon;
  for (const position of positions) {
    lon = unwrapLongitude(position.lon, lon);
    west = Math.min(west, lon);
    east = Math.max(east, lon);
    south = Math.min(south, position.lat);
    north = Math.max(north, position.lat);
  }
  return [west, south, east, north];
}
