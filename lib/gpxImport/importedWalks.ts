import { millisecondsInHour } from 'date-fns/constants';

import type { TimeSlicer } from '@/lib/device/timeSlicer';
import { AppError } from '@/lib/errors/appError';
import type { PauseInterval, TrackPoint } from '@/lib/track/trackPoint';

import type { GpxDocument, GpxPoint, GpxTrack } from './gpxDocument';
import { resolvePointTimes } from './pointTimes';

/** Receivers start a new track at each loss of signal, so tracks this close are one walk. */
const MAX_TRACK_GAP_MS = 6 * millisecondsInHour;

export interface ImportedWalk {
  name: string;
  description: string;
  /** The offset with which the file writes its times, if any. */
  utcOffsetMinutes: number | null;
  /** Never empty, and in time order. */
  points: TrackPoint[];
  pauses: PauseInterval[];
}

interface TimedSegment {
  points: GpxPoint[];
  times: number[];
}

interface TimedTrack extends Omit<GpxTrack, 'segments'> {
  /** Never empty, and sorted by start time. */
  segments: TimedSegment[];
}

const getStartTimeMs = (segment: TimedSegment): number => segment.times[0]!;

async function selectTimedTracks(tracks: GpxTrack[], slicer: TimeSlicer): Promise<TimedTrack[]> {
  const timedTracks: TimedTrack[] = [];
  for (const track of tracks) {
    const segments: TimedSegment[] = [];
    for (const points of track.segments) {
      const times = await resolvePointTimes(points, slicer);
      if (times) segments.push({ points, times });
    }
    segments.sort((first, second) => getStartTimeMs(first) - getStartTimeMs(second));
    if (segments.length > 0) timedTracks.push({ ...track, segments });
  }
  return timedTracks.sort(
    (first, second) => getStartTimeMs(first.segments[0]!) - getStartTimeMs(second.segments[0]!),
  );
}

/** The time since the previous segment becomes a pause. An overlapping segment shifts forward. */
async function appendSegment(
  walk: ImportedWalk,
  segment: TimedSegment,
  slicer: TimeSlicer,
): Promise<void> {
  const previousPoint = walk.points.at(-1);
  const segmentIndex = previousPoint ? previousPoint.segmentIndex + 1 : 0;
  const startT = getStartTimeMs(segment);
  const previousT = previousPoint?.t ?? startT;
  const shiftMs = Math.max(0, previousT - startT);
  if (startT > previousT) walk.pauses.push({ start: previousT, end: startT, source: 'auto' });

  await slicer.runInBatches(segment.points.length, (startIndex, endIndex) => {
    for (let index = startIndex; index < endIndex; index++) {
      const { lat, lon, altM } = segment.points[index]!;
      const t = segment.times[index]! + shiftMs;
      walk.points.push({ t, lat, lon, altM, accuracyM: 0, speedMps: null, segmentIndex });
    }
  });
}

function isContinuation(walk: ImportedWalk, track: TimedTrack): boolean {
  const gapMs = getStartTimeMs(track.segments[0]!) - walk.points.at(-1)!.t;
  return gapMs >= 0 && gapMs <= MAX_TRACK_GAP_MS;
}

function countPoints(document: GpxDocument): number {
  return document.tracks
    .flatMap((track) => track.segments)
    .reduce((sum, points) => sum + points.length, 0);
}

/** Groups the tracks into walks. A segment without times cannot be dated, so it is only counted. */
export async function buildImportedWalks(
  document: GpxDocument,
  slicer: TimeSlicer,
): Promise<{ walks: ImportedWalk[]; untimedPointCount: number }> {
  const pointCount = countPoints(document);
  if (pointCount === 0) throw new AppError('gpxWithoutTrack', 'The file has no trkpt element');

  const walks: ImportedWalk[] = [];
  for (const track of await selectTimedTracks(document.tracks, slicer)) {
    let walk = walks.at(-1);
    if (!walk || !isContinuation(walk, track)) {
      const firstTimedPoint = track.segments[0]!.points.find((point) => point.t !== null)!;
      walk = {
        name: track.name || document.name,
        description: track.description,
        utcOffsetMinutes: firstTimedPoint.utcOffsetMinutes,
        points: [],
        pauses: [],
      };
      walks.push(walk);
    }
    for (const segment of track.segments) await appendSegment(walk, segment, slicer);
  }
  if (walks.length === 0) {
    throw new AppError('gpxWithoutTimes', 'No trkseg has a readable time on half of its points');
  }
  const timedPointCount = walks.reduce((sum, walk) => sum + walk.points.length, 0);
  return { walks, untimedPointCount: pointCount - timedPointCount };
}
