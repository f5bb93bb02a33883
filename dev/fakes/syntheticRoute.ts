import { DEFAULT_ATTACHMENT_FIELDS, type Attachment } from '@/lib/attachments/attachment';
import type { MoodEmoji } from '@/lib/attachments/moods';
import type { RouteContent } from '@/lib/routes/routeContent';
import { computeCumulativeDistancesM, computeRouteTotals } from '@/lib/routes/routeTotals';
import { offsetPosition } from '@/lib/track/geodesy';
import type { Position, TrackPoint } from '@/lib/track/trackPoint';

const POINT_INTERVAL_S = 5;

export interface SyntheticRouteOptions {
  id: string;
  title?: string;
  description?: string;
  startedAt?: number;
  utcOffsetMinutes?: number;
  origin?: Position;
  pointCount?: number;
  speedMps?: number;
  /** Spread evenly along the route, followed by `notes`. */
  moods?: MoodEmoji[];
  notes?: string[];
}

function generatePoints(
  origin: Position,
  startedAt: number,
  pointCount: number,
  speedMps: number,
): TrackPoint[] {
  const stepM = speedMps * POINT_INTERVAL_S;
  let position = origin;
  return Array.from({ length: pointCount }, (_, index) => {
    const t = startedAt + index * POINT_INTERVAL_S * 1000;
    const point = { ...position, t, altM: 40, accuracyM: 5, speedMps, segmentIndex: 0 };
    const heading = Math.sin(index / 40);
    position = offsetPosition(position, stepM * Math.cos(heading), stepM * Math.sin(heading));
    return point;
  });
}

/** A saved route that winds eastwards at a constant speed, for tests and benchmarks. */
export function createSyntheticRoute({
  id,
  title = 'Morning walk',
  description,
  startedAt = Date.UTC(2027, 0, 9, 9),
  utcOffsetMinutes = 0,
  origin = { lat: 51.5, lon: -0.16 },
  pointCount = 121,
  speedMps = 1.4,
  moods = [],
  notes = [],
}: SyntheticRouteOptions): RouteContent {
  const points = generatePoints(origin, startedAt, pointCount, speedMps);
  const distancesM = computeCumulativeDistancesM(points);
  const endedAt = points.at(-1)?.t ?? startedAt + 600_000;
  const entries = [
    ...moods.map((emoji) => ({ kind: 'mood', emoji }) as const),
    ...notes.map((text) => ({ kind: 'note', text }) as const),
  ];
  const attachments = entries.map((entry, index): Attachment => {
    const fraction = (index + 0.5) / entries.length;
    const pointIndex = Math.floor(fraction * pointCount);
    const point = points[pointIndex];
    return {
      ...DEFAULT_ATTACHMENT_FIELDS,
      ...entry,
      id: `${id}-attachment-${index}`,
      routeId: id,
      t: point?.t ?? Math.round(startedAt + fraction * (endedAt - startedAt)),
      lat: point?.lat ?? null,
      lon: point?.lon ?? null,
      distanceM: distancesM[pointIndex] ?? null,
      speedMps: point?.speedMps ?? null,
    };
  });
  return {
    route: {
      id,
      title,
      description: description ?? null,
      startedAt,
      endedAt,
      utcOffsetMinutes,
      status: 'saved',
      createdAt: startedAt,
      updatedAt: endedAt,
      ...computeRouteTotals({ startedAt, endedAt }, points, []),
    },
    points,
    pauses: [],
    attachments,
  };
}
