/** Web Mercator with MapLibre's zoom levels. The map never rotates or tilts. */
import {
  EARTH_RADIUS_M,
  RADIANS_PER_DEGREE,
  unwrapLongitude,
  type Bounds,
} from '@/lib/track/geodesy';
import type { Position } from '@/lib/track/trackPoint';

export const TILE_SIZE = 512;
export const MIN_ZOOM = 0;
export const MAX_ZOOM = 19;
/** Keeps a single point or a few steps from filling the view. */
export const MAX_FIT_ZOOM = 17;
const MAX_LATITUDE = 85.051129;
/** The smallest box that a fit uses when the padding leaves less. */
const MIN_FIT_LENGTH = 24;

export interface MapCamera {
  center: Position;
  zoom: number;
}

/** Sizes, points and insets are in layout points. */
export interface Size {
  width: number;
  height: number;
}

export interface Point {
  x: number;
  y: number;
}

export interface EdgeInsets {
  top: number;
  right: number;
  bottom: number;
  left: number;
}

export function createUniformInsets(inset: number): EdgeInsets {
  return { top: inset, right: inset, bottom: inset, left: inset };
}

/** Projects to a world that is 1 wide and 1 high. */
function projectToWorld({ lat, lon }: Position): Point {
  const sine = Math.sin(Math.max(-MAX_LATITUDE, Math.min(MAX_LATITUDE, lat)) * RADIANS_PER_DEGREE);
  return { x: lon / 360 + 0.5, y: 0.5 - Math.atanh(sine) / (2 * Math.PI) };
}

function unprojectFromWorld({ x, y }: Point): Position {
  return {
    lat: Math.atan(Math.sinh((0.5 - y) * 2 * Math.PI)) / RADIANS_PER_DEGREE,
    lon: unwrapLongitude((x - 0.5) * 360, 0),
  };
}

function getWorldSize(zoom: number): number {
  return TILE_SIZE * 2 ** zoom;
}

/** Returns the closest camera that shows all of `bounds` inside `padding`. */
export function fitCamera(bounds: Bounds, size: Size, padding: EdgeInsets): MapCamera {
  const [west, south, east, north] = bounds;
  const topLeft = projectToWorld({ lat: north, lon: west });
  const bottomRight = projectToWorld({ lat: south, lon: east });
  const width = Math.max(MIN_FIT_LENGTH, size.width - padding.left - padding.right);
  const height = Math.max(MIN_FIT_LENGTH, size.height - padding.top - padding.bottom);
  const worldSize = Math.min(
    width / (bottomRight.x - topLeft.x),
    height / (bottomRight.y - topLeft.y),
  );
  const zoom = Math.max(MIN_ZOOM, Math.min(MAX_FIT_ZOOM, Math.log2(worldSize / TILE_SIZE)));
  const fittedWorldSize = getWorldSize(zoom);
  const center = unprojectFromWorld({
    x: (topLeft.x + bottomRight.x + (padding.right - padding.left) / fittedWorldSize) / 2,
    y: (topLeft.y + bottomRight.y + (padding.bottom - padding.top) / fittedWorldSize) / 2,
  });
  return { center, zoom };
}

/** Returns a function that locates a position in a view, on the nearest copy of the world. */
export function createProjector(camera: MapCamera, size: Size): (position: Position) => Point {
  const center = projectToWorld(camera.center);
  const worldSize = getWorldSize(camera.zoom);
  return ({ lat, lon }) => {
    const { x, y } = projectToWorld({ lat, lon: unwrapLongitude(lon, camera.center.lon) });
    return {
      x: (x - center.x) * worldSize + size.width / 2,
      y: (y - center.y) * worldSize + size.height / 2,
    };
  };
}

export function getMetresPerPoint({ center, zoom }: MapCamera): number {
  const parallelLengthM = 2 * Math.PI * EARTH_RADIUS_M * Math.cos(center.lat * RADIANS_PER_DEGREE);
  return parallelLengthM / getWorldSize(zoom);
}
