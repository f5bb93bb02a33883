import simplify from 'simplify-js';

import { SPEED_BAND_COLORS } from '@/lib/theme/colors';
import { computeBounds, type Bounds } from '@/lib/track/geodesy';
import { SPEED_BANDS, type SpeedBand } from '@/lib/track/speed';
import type { SpeedRun } from '@/lib/track/speedRuns';
import type { Position } from '@/lib/track/trackPoint';

import {
  createProjector,
  createUniformInsets,
  fitCamera,
  type EdgeInsets,
  type MapCamera,
  type Point,
  type Size,
} from './camera';

/** In layout points: a smaller deviation is hidden by the width of the line. */
const SIMPLIFICATION_TOLERANCE = 0.3;

/** Locates positions in a picture. A map snapshot of `camera` and `size` lines up with it. */
export interface RouteProjection {
  camera: MapCamera;
  size: Size;
  projectPosition(position: Position): Point;
}

/** SVG path data. Stroke `casingPath` first, and every path with round caps and joins. */
export interface RoutePaths {
  casingPath: string;
  bandPaths: { band: SpeedBand; color: string; path: string }[];
}

export function computeRunBounds(runs: readonly SpeedRun[]): Bounds | null {
  return computeBounds(runs.flatMap((run) => run.coordinates.map(([lon, lat]) => ({ lat, lon }))));
}

export function createRouteProjection(
  bounds: Bounds,
  size: Size,
  padding: number | EdgeInsets,
): RouteProjection {
  const insets = typeof padding === 'number' ? createUniformInsets(padding) : padding;
  const camera = fitCamera(bounds, size, insets);
  return { camera, size, projectPosition: createProjector(camera, size) };
}

function buildRunPath({ coordinates }: SpeedRun, projection: RouteProjection): string {
  const points = coordinates.map(([lon, lat]) => projection.projectPosition({ lat, lon }));
  const vertices = simplify(points, SIMPLIFICATION_TOLERANCE).map(
    ({ x, y }) => `${x.toFixed(1)} ${y.toFixed(1)}`,
  );
  return `M${vertices.join('L')}`;
}

/** Returns one path for each speed band that occurs in `runs`. */
export function buildRoutePaths(
  runs: readonly SpeedRun[],
  projection: RouteProjection,
): RoutePaths {
  const bandPaths = SPEED_BANDS.map((band) => ({
    band,
    color: SPEED_BAND_COLORS[band],
    path: runs
      .filter((run) => run.band === band)
      .map((run) => buildRunPath(run, projection))
      .join(''),
  })).filter(({ path }) => path !== '');
  return { casingPath: bandPaths.map(({ path }) => path).join(''), bandPaths };
}
