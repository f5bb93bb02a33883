import { hasPosition, type Attachment } from '@/lib/attachments/attachment';
import { yieldToEventLoop } from '@/lib/device/eventLoop';
import type { RouteContent } from '@/lib/routes/routeContent';
import {
  computeCumulativeDistancesM,
  computeRouteTotals,
  type TrackProfile,
} from '@/lib/routes/routeTotals';
import { computeSmoothedSpeedsMps } from '@/lib/track/speed';
import type { PauseInterval, TrackPoint } from '@/lib/track/trackPoint';

import { createPrivacyZone, intersectsZone, type PrivacyZone } from './privacyZones';
import { POINTS_PER_COMPUTATION } from './slices';

/** Returns the route without its notes, the notes of its moods and its description. */
export function removeNotes(content: RouteContent): RouteContent {
  return {
    ...content,
    route: { ...content.route, description: null },
    attachments: content.attachments.flatMap((attachment) =>
      attachment.kind === 'note' ? [] : [{ ...attachment, text: null }],
    ),
  };
}

/** Starts a new segment after each removed stretch, so that no line is drawn across a zone. */
async function removePointsInZones(
  points: readonly TrackPoint[],
  zones: readonly PrivacyZone[],
): Promise<TrackPoint[]> {
  const remainingPoints: TrackPoint[] = [];
  let segmentIndex = -1;
  for (const [index, point] of points.entries()) {
    if ((index + 1) % POINTS_PER_COMPUTATION === 0) await yieldToEventLoop();
    const previous = points[index - 1];
    const continuesSegment =
      previous?.segmentIndex === point.segmentIndex &&
      !zones.some((zone) => intersectsZone(zone, previous, point));
    if (!continuesSegment) {
      if (zones.some((zone) => intersectsZone(zone, point))) continue;
      segmentIndex++;
    }
    remainingPoints.push({ ...point, segmentIndex });
  }
  return remainingPoints;
}

async function computeProfileInSteps(points: readonly TrackPoint[]): Promise<TrackProfile> {
  const distancesM = computeCumulativeDistancesM(points);
  await yieldToEventLoop();
  const speedsMps = computeSmoothedSpeedsMps(points);
  await yieldToEventLoop();
  return { distancesM, speedsMps };
}

function clipPauses(pauses: PauseInterval[], startedAt: number, endedAt: number): PauseInterval[] {
  return pauses
    .map(({ start, end, source }) => ({
      start: Math.max(start, startedAt),
      end: Math.min(end ?? endedAt, endedAt),
      source,
    }))
    .filter(({ start, end }) => start < end);
}

/**
 * Applies "Hide start and end". The times, totals, bounds and thumbnail of the result describe only
 * the points that remain. An attachment in a hidden part is kept, without its position.
 */
export async function hideRouteEnds(
  { route, points, pauses, attachments }: RouteContent,
  privacySeed: string,
): Promise<RouteContent> {
  const ends = [points[0], points.at(-1)].filter((point) => point !== undefined);
  const zones = ends.map((point) => createPrivacyZone(point, privacySeed));
  const remainingPoints = await removePointsInZones(points, zones);
  const startedAt = remainingPoints[0]?.t ?? route.startedAt;
  const endedAt = remainingPoints.at(-1)?.t ?? route.endedAt ?? startedAt;
  const remainingPauses = clipPauses(pauses, startedAt, endedAt);

  // A library photo has its own position, so one taken before the first fix can lie in no zone.
  const isOnRemainingLine = (attachment: Attachment): boolean =>
    remainingPoints.length > 0 &&
    attachment.t >= startedAt &&
    attachment.t <= endedAt &&
    hasPosition(attachment) &&
    !zones.some((zone) => intersectsZone(zone, attachment));

  const profile = await computeProfileInSteps(remainingPoints);
  return {
    route: {
      ...route,
      startedAt,
      endedAt,
      ...computeRouteTotals({ startedAt, endedAt }, remainingPoints, remainingPauses, profile),
    },
    points: remainingPoints,
    pauses: remainingPauses,
    attachments: attachments.map((attachment) => ({
      ...attachment,
      // The distance walked would tell how far the start is from a visible position.
      distanceM: null,
      ...(isOnRemainingLine(attachment) ? {} : { lat: null, lon: null, speedMps: null }),
    })),
  };
}
