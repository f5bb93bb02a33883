import type { SqlReader } from '@/lib/database/sqlConnection';
import { computeSmoothedSpeedsMps } from '@/lib/track/speed';
import { buildSpeedRuns, type SpeedRun } from '@/lib/track/speedRuns';
import type { PauseInterval, TrackPoint } from '@/lib/track/trackPoint';
import { listPauseIntervals, listTrackPoints } from '@/lib/track/trackQueries';

import { buildSpeedProfile, type SpeedProfile } from './speedProfile';

/** The part of a saved route that never changes, so a screen loads it once. */
export interface RouteTrack {
  points: TrackPoint[];
  pauses: PauseInterval[];
  /** The line on the map. */
  runs: SpeedRun[];
  /** The area on the chart. */
  speedProfile: SpeedProfile;
}

export async function loadRouteTrack(reader: SqlReader, routeId: string): Promise<RouteTrack> {
  const points = await listTrackPoints(reader, routeId);
  const speedsMps = computeSmoothedSpeedsMps(points);
  return {
    points,
    pauses: await listPauseIntervals(reader, routeId),
    runs: buildSpeedRuns(points, speedsMps),
    speedProfile: buildSpeedProfile(points, speedsMps),
  };
}
