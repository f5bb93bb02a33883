import { median, range } from 'd3-array';

import { computeBounds, computeDistanceM } from './geodesy';
import { buildSpeedRuns, type Coordinate, type SpeedRun } from './speedRuns';
import type { TrackPoint } from './trackPoint';

/** The edges of the whole thumbnail. Rounding up adds at most one for each line. */
const MAX_EDGE_COUNT = 160;
const MAX_LINE_COUNT = 80;
/** As a share of the route's diagonal. The round ends of the drawn line cover a shorter gap. */
const MIN_VISIBLE_GAP_FRACTION = 0.01;

/** A range of points that is drawn without a break. */
interface Line {
  firstIndex: number;
  lastIndex: number;
}

/** Splits at each change of segment that leaves a visible gap. */
function splitIntoLines(points: readonly TrackPoint[]): Line[] {
  const bounds = computeBounds(points);
  if (!bounds) return [];
  const [west, south, east, north] = bounds;
  const diagonalM = computeDistanceM({ lat: south, lon: west }, { lat: north, lon: east });
  const lines: Line[] = [];
  let firstIndex = 0;
  points.forEach((point, index) => {
    const next = points[index + 1];
    const isLineEnd =
      !next ||
      (next.segmentIndex !== point.segmentIndex &&
        computeDistanceM(point, next) >= diagonalM * MIN_VISIBLE_GAP_FRACTION);
    if (!isLineEnd) return;
    if (index > firstIndex) lines.push({ firstIndex, lastIndex: index });
    firstIndex = index + 1;
  });
  return lines;
}

/** Five decimals are about one metre. */
function roundCoordinate([lon, lat]: Coordinate): Coordinate {
  return [Number(lon.toFixed(5)), Number(lat.toFixed(5))];
}

/** Returns the line of `points` at a size that grows with neither its points nor its segments. */
export function buildThumbnailRuns(
  points: readonly TrackPoint[],
  smoothedSpeedsMps: readonly number[],
): SpeedRun[] {
  const lines = splitIntoLines(points);
  const lineStride = Math.ceil(lines.length / MAX_LINE_COUNT);
  const pointStride = Math.ceil(points.length / MAX_EDGE_COUNT);
  const samples = lines
    .filter((_, lineIndex) => lineIndex % lineStride === 0)
    .flatMap(({ firstIndex, lastIndex }, segmentIndex) =>
      [...range(firstIndex, lastIndex, pointStride), lastIndex].map((index) => ({
        point: { ...points[index]!, segmentIndex },
        // The median over the stride, so that one brief sprint does not colour a whole edge.
        speedMps: median(
          smoothedSpeedsMps.slice(Math.max(firstIndex, index - pointStride + 1), index + 1),
        )!,
      })),
    );
  const runs = buildSpeedRuns(
    samples.map(({ point }) => point),
    samples.map(({ speedMps }) => speedMps),
  );
  return runs.map(({ band, coordinates }) => ({
    band,
    coordinates: coordinates.map(roundCoordinate),
  }));
}
