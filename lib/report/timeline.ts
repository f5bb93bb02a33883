import type { Attachment } from '@/lib/attachments/attachment';
import type { PauseSource } from '@/lib/track/trackPoint';

import type { RouteTrack } from './routeTrack';
import { getPauseSpan, type TimeSpan } from './timeSpan';
import { createTrackInterpolator } from './trackInterpolation';

interface PauseEntry {
  kind: 'pause';
  id: string;
  t: number;
  distanceM: number | null;
  durationS: number;
  source: PauseSource;
}

export type TimelineEntry = Attachment | PauseEntry;

/** Leaves out pauses under one second, which would read "Paused 0 s". */
export function buildPauseEntries(
  { points, pauses }: Pick<RouteTrack, 'points' | 'pauses'>,
  routeSpan: TimeSpan,
): PauseEntry[] {
  if (pauses.length === 0) return [];
  const getLocation = createTrackInterpolator(points);
  return pauses
    .map((pause, index): PauseEntry => {
      const { startMs, endMs } = getPauseSpan(pause, routeSpan);
      return {
        kind: 'pause',
        id: `pause-${index}`,
        t: startMs,
        distanceM: getLocation(startMs)?.distanceM ?? null,
        durationS: (endMs - startMs) / 1000,
        source: pause.source,
      };
    })
    .filter((entry) => entry.durationS >= 1);
}

/** Sorts by time. A pause precedes an attachment made at the moment it began. */
export function mergeTimelineEntries(
  pauseEntries: readonly PauseEntry[],
  attachments: readonly Attachment[],
): TimelineEntry[] {
  return [...pauseEntries, ...attachments].sort((first, second) => first.t - second.t);
}
