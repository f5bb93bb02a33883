import { range } from 'd3-array';

import { hasPosition } from '@/lib/attachments/attachment';
import { countMoods, type MoodEmoji } from '@/lib/attachments/moods';
import { yieldToEventLoop } from '@/lib/device/eventLoop';
import type { EdgeInsets, MapCamera, Point, Size } from '@/lib/map/camera';
import { clusterMarkers } from '@/lib/map/markerClusters';
import {
  buildRoutePaths,
  createRouteProjection,
  type RoutePaths,
  type RouteProjection,
} from '@/lib/map/routeProjection';
import { computeBounds } from '@/lib/track/geodesy';
import { computeSmoothedSpeedsMps } from '@/lib/track/speed';
import { buildSpeedRuns } from '@/lib/track/speedRuns';
import type { TrackPoint } from '@/lib/track/trackPoint';

import type { ShareFormat } from './privacyOptions';
import type { ShareDraft } from './shareDraft';
import { POINTS_PER_COMPUTATION } from './slices';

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

async function buildPathsInSlices(
  points: readonly TrackPoint[],
  projection: RouteProjection,
): Promise<RoutePaths> {
  await yieldToEventLoop();
  const speedsMps = computeSmoothedSpeedsMps(points);
  const slices: RoutePaths[] = [];
  for (const startIndex of range(0, points.length, POINTS_PER_COMPUTATION)) {
    await yieldToEventLoop();
    // A slice ends on the first point of the next, so that the line has no gap.
    const endIndex = startIndex + POINTS_PER_COMPUTATION + 1;
    const runs = buildSpeedRuns(
      points.slice(startIndex, endIndex),
      speedsMps.slice(startIndex, endIndex),
    );
    slices.push(buildRoutePaths(runs, projection));
  }
  return {
    casingPath: slices.map(({ casingPath }) => casingPath).join(''),
    bandPaths: slices.flatMap(({ bandPaths }) => bandPaths),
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
  await yieldToEventLoop();
  const projection = createRouteProjection(computeBounds([...points, ...moods])!, size, padding);
  const { camera, projectPosition } = projection;
  return {
    size,
    paths: await buildPathsInSlices(points, projection),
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
