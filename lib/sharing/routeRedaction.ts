import { hasPosition, type Attachment } from '@/lib/attachments/attachment';
import { createTimeSlicer, type TimeSlicer } from '@/lib/device/timeSlicer';
import { computeProfileInBatches, sampleTrack } from '@/lib/routes/batchedTotals';
import type { RouteContent } from '@/lib/routes/routeContent';
import { computeRouteTotals } from '@/lib/routes/routeTotals';
import type { PauseInterval, TrackPoint } from '@/lib/track/trackPoint';

import { createPrivacyZone, intersectsZone, type PrivacyZone } from './privacyZones';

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
  slicer: TimeSlicer,
): Promise<TrackPoint[]> {
  const remainingPoints: TrackPoint[] = [];
  let segmentIndex = -1;
  await slicer.runInBatches(points.length, (startIndex, endIndex) => {
    for (let index = startIndex; index < endIndex; index++) {
      const point = points[index]!;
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
  });
  return remainingPoints;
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
  const slicer = createTimeSlicer();
  const remainingPoints = await removePointsInZones(points, zones, slicer);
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

  const profile = await computeProfileInBatches(remainingPoints, slicer);
  const sample = await sampleTrack(remainingPoints, profile, slicer);
  return {
    route: {
      ...route,
      startedAt,
      endedAt,
      ...computeRouteTotals({ startedAt, endedAt }, sample.points, remainingPauses, sample.profile),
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
