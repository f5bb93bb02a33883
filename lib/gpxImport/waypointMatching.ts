import { bisector } from 'd3-array';

import type { TimeSlicer } from '@/lib/device/timeSlicer';
import { computeDistanceM } from '@/lib/track/geodesy';
import type { TrackPoint } from '@/lib/track/trackPoint';

import type { GpxWaypoint } from './gpxDocument';
import type { ImportedWalk } from './importedWalks';

/** Bounds the cost of matching one waypoint on a long track. */
const MAX_SAMPLE_COUNT = 500;

const timeBisector = bisector((point: TrackPoint) => point.t);

export interface MatchedWaypoint {
  waypoint: GpxWaypoint;
  walk: ImportedWalk;
  t: number;
  /** The point of `walk` at which the waypoint was passed. */
  pointIndex: number;
}

function matchByTime(waypoint: GpxWaypoint, walks: ImportedWalk[]): MatchedWaypoint | null {
  const { t } = waypoint;
  if (t === null) return null;
  const walk = walks.find(({ points }) => points[0]!.t <= t && t <= points.at(-1)!.t);
  return walk ? { waypoint, walk, t, pointIndex: timeBisector.right(walk.points, t) - 1 } : null;
}

/** Searches a sample of the points, then the points around the nearest of the sample. */
function findNearestPoint(
  waypoint: GpxWaypoint,
  points: readonly TrackPoint[],
): { pointIndex: number; distanceM: number } {
  let nearest = { pointIndex: 0, distanceM: Infinity };
  function searchRange(startIndex: number, endIndex: number, step: number): void {
    for (let pointIndex = startIndex; pointIndex < endIndex; pointIndex += step) {
      const distanceM = computeDistanceM(waypoint, points[pointIndex]!);
      if (distanceM < nearest.distanceM) nearest = { pointIndex, distanceM };
    }
  }
  const stride = Math.ceil(points.length / MAX_SAMPLE_COUNT);
  searchRange(0, points.length, stride);
  const { pointIndex } = nearest;
  searchRange(Math.max(0, pointIndex - stride), Math.min(points.length, pointIndex + stride), 1);
  return nearest;
}

async function matchByPosition(
  waypoint: GpxWaypoint,
  walks: ImportedWalk[],
  slicer: TimeSlicer,
): Promise<MatchedWaypoint> {
  let nearest = { walk: walks[0]!, pointIndex: 0, distanceM: Infinity };
  for (const walk of walks) {
    const candidate = findNearestPoint(waypoint, walk.points);
    if (candidate.distanceM < nearest.distanceM) nearest = { walk, ...candidate };
    await slicer.yieldWhenDue();
  }
  const { walk, pointIndex } = nearest;
  return { waypoint, walk, pointIndex, t: walk.points[pointIndex]!.t };
}

/** Matches each named waypoint by its time if that is during a walk, else to the nearest point. */
export async function matchWaypoints(
  waypoints: readonly GpxWaypoint[],
  walks: ImportedWalk[],
  slicer: TimeSlicer,
): Promise<MatchedWaypoint[]> {
  const matchedWaypoints: MatchedWaypoint[] = [];
  for (const waypoint of waypoints) {
    if (waypoint.name === '') continue;
    matchedWaypoints.push(
      matchByTime(waypoint, walks) ?? (await matchByPosition(waypoint, walks, slicer)),
    );
    await slicer.yieldWhenDue();
  }
  return matchedWaypoints;
}
