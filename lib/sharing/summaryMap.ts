import { hasPosition } from '@/lib/attachments/attachment';
import { countMoods, type MoodEmoji } from '@/lib/attachments/moods';
import { yieldToEventLoop } from '@/lib/device/eventLoop';
import type { EdgeInsets, MapCamera, Point, Size } from '@/lib/map/camera';
import { clusterMarkers } from '@/lib/map/markerClusters';
import { buildRoutePaths, createRouteProjection, type RoutePaths } from '@/lib/map/routeProjection';
import { computeBounds } from '@/lib/track/geodesy';
import { computeSmoothedSpeedsMps } from '@/lib/track/speed';
import { buildSpeedRuns } from '@/lib/track/speedRuns';

import type { ShareFormat } from './privacyOptions';
import type { ShareDraft } from './shareDraft';

export const MOOD_MARKER_RADIUS = 16;

interface MapFrame {
  size: Size;
  padding: number | EdgeInsets;
}

export const PICTURE_MAP_SIZE: Size = { width: 360, height: 300 };

const FILE_PREVIEW_FRAME: MapFrame = { size: { width: 360, height: 240 }, padding: 36 };

const MAP_FRAMES: Record<ShareFormat, MapFrame> = {
  // The app's name lies over the top of the picture's map, and the map credit over its bottom.
  png: { size: PICTURE_MAP_SIZE, padding: { top: 62, right: 32, bottom: 40, left: 32 } },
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

/** Returns null when the draft has no point. */
export async function buildSummaryMap(draft: ShareDraft): Promise<SummaryMap | null> {
  const { content, lineVisibility } = draft;
  const { size, padding } = MAP_FRAMES[draft.format];
  const { points } = content;
  if (points.length === 0) return null;
  const moods = content.attachments
    .filter((attachment) => attachment.kind === 'mood')
    .filter((mood) => hasPosition(mood));
  const projection = createRouteProjection(computeBounds([...points, ...moods])!, size, padding);
  const { camera, projectPosition } = projection;

  // Each of these steps takes tens of milliseconds on a day's walk.
  const speedsMps = computeSmoothedSpeedsMps(points);
  await yieldToEventLoop();
  const runs = buildSpeedRuns(points, speedsMps);
  await yieldToEventLoop();
  return {
    size,
    paths: buildRoutePaths(runs, projection),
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
