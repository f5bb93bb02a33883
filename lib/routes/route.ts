import type { Bounds } from '@/lib/track/geodesy';
import type { SpeedRun } from '@/lib/track/speedRuns';

export type RouteStatus = 'recording' | 'paused' | 'saved' | 'discarded';

/** Derived from a route's times, points and pauses by `computeRouteTotals`. */
export interface RouteTotals {
  distanceM: number;
  movingS: number;
  pausedS: number;
  maxSpeedMps: number;
  avgSpeedMps: number;
  /** `Bounds`, or `null` for a route with no point. */
  bboxJson: string;
  /** `SpeedRun[]`, reduced for lists. */
  thumbnailJson: string;
}

/** Times are milliseconds since the Unix epoch. */
export interface Route extends RouteTotals {
  id: string;
  title: string;
  description: string | null;
  startedAt: number;
  endedAt: number | null;
  /** Minutes east of UTC where the walk started. Every time of the route is shown at it. */
  utcOffsetMinutes: number;
  status: RouteStatus;
  createdAt: number;
  updatedAt: number;
}

export function getTotalDurationS(route: Pick<Route, 'movingS' | 'pausedS'>): number {
  return route.movingS + route.pausedS;
}

export function parseRouteBounds(route: Pick<Route, 'bboxJson'>): Bounds | null {
  return JSON.parse(route.bboxJson) as Bounds | null;
}

export function parseThumbnailRuns(route: Pick<Route, 'thumbnailJson'>): SpeedRun[] {
  return JSON.parse(route.thumbnailJson) as SpeedRun[];
}
