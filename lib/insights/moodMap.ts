import type { SqlReader } from '@/lib/database/sqlConnection';
import { createTimeSlicer } from '@/lib/device/timeSlicer';
import { parseRouteBounds, parseThumbnailRuns, type Route } from '@/lib/routes/route';
import { unwrapLongitude, type Bounds } from '@/lib/track/geodesy';
import type { SpeedRun } from '@/lib/track/speedRuns';

import { buildMoodSites, type LocatedMood, type MoodSite } from './moodSites';
import { selectForWalks, type Walk } from './walkQueries';

/** Beyond this many walks, lines are thinned, so that the map's data grows more slowly. */
const FULL_DETAIL_WALK_COUNT = 200;

export interface MoodMap {
  walkCount: number;
  lineChunks: SpeedRun[][];
  /** Of the moods that have a position. */
  moodCount: number;
  sites: MoodSite[];
  /** Null when no walk has a track and no mood has a position. */
  bounds: Bounds | null;
}

function thinRun({ band, coordinates }: SpeedRun, stride: number): SpeedRun {
  const lastIndex = coordinates.length - 1;
  return {
    band,
    coordinates: coordinates.filter((_, index) => index % stride === 0 || index === lastIndex),
  };
}

/** Takes the short way round, so that walks on both sides of the antimeridian stay together. */
function mergeBounds(bounds: Bounds | null, [west, south, east, north]: Bounds): Bounds {
  if (!bounds) return [west, south, east, north];
  const lonShift = unwrapLongitude(west, (bounds[0] + bounds[2]) / 2) - west;
  return [
    Math.min(bounds[0], west + lonShift),
    Math.min(bounds[1], south),
    Math.max(bounds[2], east + lonShift),
    Math.max(bounds[3], north),
  ];
}

function listLocatedMoods(walk: Walk): LocatedMood[] {
  return walk.moods.flatMap(({ id, emoji, lat, lon }) =>
    lat === null || lon === null ? [] : { id, emoji, lat, lon, walk },
  );
}

/** Draws each walk from its thumbnail line, so it reads no track point. */
export async function loadMoodMap(reader: SqlReader, walks: readonly Walk[]): Promise<MoodMap> {
  const stride = Math.ceil(walks.length / FULL_DETAIL_WALK_COUNT);
  const moods: LocatedMood[] = [];
  const lineChunks: SpeedRun[][] = [];
  let bounds: Bounds | null = null;

  await selectForWalks<Pick<Route, 'bboxJson' | 'thumbnailJson'>>(
    reader,
    walks,
    `SELECT bbox_json AS bboxJson, thumbnail_json AS thumbnailJson FROM routes
     WHERE id IN (SELECT value FROM json_each(?))`,
    (routes) => {
      lineChunks.push(routes.flatMap(parseThumbnailRuns).map((run) => thinRun(run, stride)));
      for (const routeBounds of routes.map(parseRouteBounds)) {
        if (routeBounds) bounds = mergeBounds(bounds, routeBounds);
      }
    },
  );
  const slicer = createTimeSlicer();
  await slicer.runInBatches(walks.length, (startIndex, endIndex) => {
    for (const mood of walks.slice(startIndex, endIndex).flatMap(listLocatedMoods)) {
      moods.push(mood);
      bounds = mergeBounds(bounds, [mood.lon, mood.lat, mood.lon, mood.lat]);
    }
  });
  const sites = await buildMoodSites(moods, slicer);
  return { walkCount: walks.length, lineChunks, moodCount: moods.length, sites, bounds };
}
