import {
  DEFAULT_ATTACHMENT_FIELDS,
  MAX_NOTE_LENGTH,
  type NoteAttachment,
} from '@/lib/attachments/attachment';
import type { TimeSlicer } from '@/lib/device/timeSlicer';
import type { Journal } from '@/lib/journal/journal';
import { computeProfileInBatches, sampleTrack } from '@/lib/routes/batchedTotals';
import type { RouteContent } from '@/lib/routes/routeContent';
import { MAX_DESCRIPTION_LENGTH, MAX_TITLE_LENGTH } from '@/lib/routes/routeText';
import { computeRouteTotals } from '@/lib/routes/routeTotals';
import type { TrackPoint } from '@/lib/track/trackPoint';

import type { GpxWaypoint } from './gpxDocument';
import type { ImportedWalk } from './importedWalks';
import type { MatchedWaypoint } from './waypointMatching';

const FALLBACK_TITLE = 'Imported walk';

/** Cuts at `maxLength` UTF-16 units, and never inside a surrogate pair. */
function truncateText(text: string, maxLength: number): string {
  return text
    .slice(0, maxLength)
    .replace(/[\ud800-\udbff]$/, '')
    .trimEnd();
}

/** A version 8 UUID from the times and positions, so that a walk has the same id on every phone. */
async function deriveRouteId(
  { crypto }: Journal,
  points: readonly TrackPoint[],
  slicer: TimeSlicer,
): Promise<string> {
  const values = new Float64Array(points.length * 3);
  await slicer.runInBatches(points.length, (startIndex, endIndex) => {
    for (let index = startIndex; index < endIndex; index++) {
      const { t, lat, lon } = points[index]!;
      values.set([t, lat, lon], index * 3);
    }
  });
  const digest = await crypto.computeSha256(new Uint8Array(values.buffer));
  return digest.replace(/^(.{8})(.{4}).(.{3}).(.{3})(.{12}).*$/, '$1-$2-8$3-8$4-$5');
}

function buildNoteText({ name, description }: GpxWaypoint): string {
  if (description === '') return truncateText(name, MAX_NOTE_LENGTH);
  // Our own export names every note "Note", and receivers often repeat the name as the description.
  const isNameRedundant = name === 'Note' || name === description;
  return truncateText(isNameRedundant ? description : `${name}\n${description}`, MAX_NOTE_LENGTH);
}

export async function buildImportedRoute(
  journal: Journal,
  walk: ImportedWalk,
  waypoints: readonly MatchedWaypoint[],
  slicer: TimeSlicer,
): Promise<RouteContent> {
  const { points, pauses } = walk;
  const routeId = await deriveRouteId(journal, points, slicer);
  const profile = await computeProfileInBatches(points, slicer);
  const sample = await sampleTrack(points, profile, slicer);
  const times = { startedAt: points[0]!.t, endedAt: points.at(-1)!.t };
  const importedAt = journal.clock.getTimeMs();

  const attachments: NoteAttachment[] = [];
  for (const { waypoint, t, pointIndex } of waypoints) {
    attachments.push({
      ...DEFAULT_ATTACHMENT_FIELDS,
      id: journal.crypto.createUuid(),
      routeId,
      kind: 'note',
      text: buildNoteText(waypoint),
      t,
      lat: waypoint.lat,
      lon: waypoint.lon,
      distanceM: profile.distancesM[pointIndex]!,
      speedMps: profile.speedsMps[pointIndex]!,
    });
    await slicer.yieldWhenDue();
  }

  return {
    route: {
      id: routeId,
      title: truncateText(walk.name.replace(/\s+/g, ' '), MAX_TITLE_LENGTH) || FALLBACK_TITLE,
      description: truncateText(walk.description, MAX_DESCRIPTION_LENGTH) || null,
      ...times,
      utcOffsetMinutes: walk.utcOffsetMinutes ?? journal.clock.getUtcOffsetMinutes(times.startedAt),
      status: 'saved',
      createdAt: importedAt,
      updatedAt: importedAt,
      ...computeRouteTotals(times, sample.points, pauses, sample.profile),
    },
    points,
    pauses,
    attachments,
  };
}
