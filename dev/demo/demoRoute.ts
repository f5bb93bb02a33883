import { bisector } from 'd3-array';
import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';

import {
  AUDIO_FIXTURE,
  VIDEO_FIXTURE,
  type MediaFixtureName,
} from '@/dev/fixtures/media/mediaFixtures';
import { DEFAULT_ATTACHMENT_FIELDS, type Attachment } from '@/lib/attachments/attachment';
import type { Clock } from '@/lib/device/clock';
import { getCurrentLocalTimeMs, getDayIndex } from '@/lib/format/localTime';
import type { RouteContent } from '@/lib/routes/routeContent';
import { computeCumulativeDistancesM, computeRouteTotals } from '@/lib/routes/routeTotals';
import type { PauseInterval, TrackPoint } from '@/lib/track/trackPoint';

import type { DemoEvent, DemoWalk } from './demoWalks';
import { simulateWalk } from './walkSimulation';

const POINT_INTERVAL_S = 8;
/** The newest walk ends by 9:30. Before then, every walk is dated a day earlier. */
const DAY_START_MS = (9 * 60 + 30) * millisecondsInMinute;

type DemoPoint = TrackPoint & { fraction: number };

export interface DemoRoute extends RouteContent {
  /** The fixture to copy to each path that an attachment refers to. */
  fixturesByPath: Record<string, MediaFixtureName>;
}

/** Returns the track with its times measured from the start of the walk. */
function buildTrack(walk: DemoWalk): { points: DemoPoint[]; pauses: PauseInterval[] } {
  const points: DemoPoint[] = [];
  const pauses: PauseInterval[] = [];
  const plannedPauses = walk.events.flatMap(([fraction, event]) =>
    'pauseS' in event ? [{ fraction, durationMs: event.pauseS * 1000 }] : [],
  );
  let t = 0;
  for (const sample of simulateWalk(walk.path, walk.pace, POINT_INTERVAL_S)) {
    const point = { ...sample, t, altM: null, accuracyM: 5, segmentIndex: pauses.length };
    points.push(point);
    const pause = plannedPauses[pauses.length];
    if (pause && sample.fraction >= pause.fraction) {
      pauses.push({ start: t, end: t + pause.durationMs, source: 'manual' });
      t += pause.durationMs;
      points.push({ ...point, t, segmentIndex: pauses.length });
    }
    t += POINT_INTERVAL_S * 1000;
  }
  return { points, pauses };
}

function computeStartTimeMs({ daysAgo, startTime }: DemoWalk, clock: Clock): number {
  const [hours, minutes] = startTime.split(':').map(Number) as [number, number];
  const localTimeMs =
    (getDayIndex(getCurrentLocalTimeMs(clock) - DAY_START_MS) - daysAgo) * millisecondsInDay +
    (hours * 60 + minutes) * millisecondsInMinute;
  return localTimeMs - clock.getUtcOffsetMinutes(localTimeMs) * millisecondsInMinute;
}

export function buildDemoRoute(routeId: string, walk: DemoWalk, clock: Clock): DemoRoute {
  const track = buildTrack(walk);
  const durationMs = track.points.at(-1)!.t;
  const startedAt = computeStartTimeMs(walk, clock);
  const endedAt = startedAt + durationMs;
  const points = track.points.map((point) => ({ ...point, t: startedAt + point.t }));
  const pauses = track.pauses.map((pause) => ({
    ...pause,
    start: startedAt + pause.start,
    end: startedAt + pause.end!,
  }));
  const distancesM = computeCumulativeDistancesM(points);
  const fixturesByPath: DemoRoute['fixturesByPath'] = {};

  function addFile(name: string, fixtureName: MediaFixtureName): string {
    const path = `media/${name}.${fixtureName.split('.').at(-1)}`;
    fixturesByPath[path] = fixtureName;
    return path;
  }

  function buildAttachment(id: string, fraction: number, event: DemoEvent): Attachment | null {
    const pointIndex = bisector((point: DemoPoint) => point.fraction).center(points, fraction);
    const { t, lat, lon, speedMps } = points[pointIndex]!;
    const distanceM = distancesM[pointIndex]!;
    const fields = { ...DEFAULT_ATTACHMENT_FIELDS, id, routeId, t, lat, lon, distanceM, speedMps };
    if ('pauseS' in event) return null;
    if ('mood' in event)
      return { ...fields, kind: 'mood', emoji: event.mood, text: event.text ?? null };
    if ('note' in event) return { ...fields, kind: 'note', text: event.note };
    if ('photo' in event) {
      return {
        ...fields,
        ...(event.isAutoAdded && { origin: 'autoAdded', assetId: `asset-${id}` }),
        kind: 'photo',
        fileUri: addFile(id, `${event.photo}.jpg`),
        thumbnailUri: addFile(`${id}-thumbnail`, `${event.photo}.jpg`),
      };
    }
    const { fileName, durationS } = event.clip === 'audio' ? AUDIO_FIXTURE : VIDEO_FIXTURE;
    const thumbnailUri =
      event.clip === 'video' ? addFile(`${id}-thumbnail`, `${VIDEO_FIXTURE.posterName}.jpg`) : null;
    return { ...fields, kind: event.clip, fileUri: addFile(id, fileName), thumbnailUri, durationS };
  }

  return {
    route: {
      id: routeId,
      title: walk.title,
      description: walk.description ?? null,
      startedAt,
      endedAt,
      utcOffsetMinutes: clock.getUtcOffsetMinutes(startedAt),
      status: 'saved',
      createdAt: startedAt,
      updatedAt: endedAt,
      ...computeRouteTotals({ startedAt, endedAt }, points, pauses),
    },
    points,
    pauses,
    attachments: walk.events
      .map(([fraction, event], index) =>
        buildAttachment(`${routeId}-${index + 1}`, fraction, event),
      )
      .filter((attachment) => attachment !== null),
    fixturesByPath,
  };
}
