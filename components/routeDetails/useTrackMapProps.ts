import { useMemo } from 'react';

import type { RouteTrack } from '@/lib/report/routeTrack';
import { parseRouteBounds, type Route } from '@/lib/routes/route';
import type { Bounds } from '@/lib/track/geodesy';
import type { SpeedRun } from '@/lib/track/speedRuns';

/** The line and bounds for a map. Both keep their identity when `route` is reloaded. */
export function useTrackMapProps(
  { bboxJson }: Route,
  track: RouteTrack,
): { lineChunks: SpeedRun[][]; fitBounds: Bounds | null } {
  return useMemo(
    () => ({ lineChunks: [track.runs], fitBounds: parseRouteBounds({ bboxJson }) }),
    [track, bboxJson],
  );
}
