import { hasPosition } from '@/lib/attachments/attachment';
import { countMoods, type MoodEmoji } from '@/lib/attachments/moods';
import { createTimeSlicer } from '@/lib/device/timeSlicer';
import type { EdgeInsets, MapCamera, Point, Size } from '@/lib/map/camera';
import { clusterMarkers } from '@/lib/map/markerClusters';
import {
  buildRoutePaths,
  createRouteProjection,
  type RoutePaths,
  type RouteProjection,
} from '@/lib/map/routeProjection';
import { computeProfileInBatches } from '@/lib/routes/batchedTotals';
import { parseRouteBounds } from '@/lib/routes/route';
import { computeBounds } from '@/lib/track/geodesy';
import { buildSpeedRuns } from '@/lib/track/speedRuns';
import type { TrackPoint } from '@/lib/track/trackPoint';

import type { ShareFormat } from './privacyOptions';
import type { ShareDraft } from './shareDraft';

export const MOOD_MARKER_RADIUS = 16;

interface MapFrame {
  size: Size;
  padding: number | EdgeInsets;
}

/** With a one-line title and moods under it, the picture is 3:4. */
export const PICTURE_MAP_SIZE: Size = { width: 360, height: 288 };

const FILE_PREVIEW_FRAME: MapFrame = { size: { width: 360, height: 240 }, padding: 36 };

const MAP_FRAMES: Record<ShareFormat, MapFrame> = {
  // The app's name lies over the top of the picture's map, and the map credit over its bottom.
  png: { size: PICTURE_MAP_SIZE, padding: { top: 60, right: 32, bottom: 36, left: 32 } },
  pdf: { size: { width: 686, height: 360 }, padding: 36 },
  gpx: FILE_PREVIEW_FRAME,
  package: FILE_PREVIEW_FRAME,
};

/** A drawing in layout points. Only `snapshotView` tells where on Earth it is. */
export interface SummaryMap {
  size: Size;
  paths: RoutePaths;
  moodMarkers: (Point & { id: string; emoji: MoodEmoji })[];
  /** Null when the line does not reach the start and end of the walk. */
  endPins: { start: Point; end: Point } | null;
  /** The view to request a map snapshot of. Null when the background must stay plain. */
  snapshotView: { camera: MapCamera; size: Size } | null;
}

async function buildPathsInBatches(
  points: readonly TrackPoint[],
  projection: RouteProjection,
): Promise<RoutePaths> {
  const slicer = createTimeSlicer();
  const { speedsMps } = await computeProfileInBatches(points, slicer);
  const batches: RoutePaths[] = [];
  await slicer.runInBatches(points.length, (startIndex, endIndex) => {
    // A batch ends on the first point of the next, so that the line has no gap.
    const runs = buildSpeedRuns(
      points.slice(startIndex, endIndex + 1),
      speedsMps.slice(startIndex, endIndex + 1),
    );
    batches.push(buildRoutePaths(runs, projection));
  });
  return {
    casingPath: batches.map(({ casingPath }) => casingPath).join(''),
    bandPaths: batches.flatMap(({ bandPaths }) => bandPaths),
  };
}

/** Returns null when the draft has no point. */
export async function buildSummaryMap(draft: ShareDraft): Promise<SummaryMap | null> {
  const { content, lineVisibility } = draft;
  const { size, padding } = MAP_FRAMES[draft.format];
  const { points } = content;
  if (points.length === 0) return null;
  const moods = content.attachments
    .filter((attachment) => attachment.kind === 'mood')
    .filter((mood) => hasPosition(mood));
  const [west, south, east, north] = parseRouteBounds(content.route)!;
  // A mood can lie a few metres outside the bounds of the line.
  const corners = [
    { lat: south, lon: west },
    { lat: north, lon: east },
  ];
  const projection = createRouteProjection(computeBounds([...corners, ...moods])!, size, padding);
  const { camera, projectPosition } = projection;
  return {
    size,
    paths: await buildPathsInBatches(points, projection),
    moodMarkers: clusterMarkers(moods, camera.zoom).map((members) => ({
      ...projectPosition(members[0]),
      id: members[0].id,
      emoji: countMoods(members.map(({ emoji }) => emoji))[0]!.mood.emoji,
    })),
    endPins:
      lineVisibility === 'trimmed'
        ? null
        : { start: projectPosition(points[0]!), end: projectPosition(points.at(-1)!) },
    snapshotView: lineVisibility === 'shapeOnly' ? null : { camera, size },
  };
}
