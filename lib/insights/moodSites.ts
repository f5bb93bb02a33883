import { sort } from 'd3-array';

import { countMoods, type Mood, type MoodCount, type MoodEmoji } from '@/lib/attachments/moods';
import type { TimeSlicer } from '@/lib/device/timeSlicer';
import type { MapMarker } from '@/lib/map/markerClusters';

import type { Walk } from './walkQueries';

/** The map clusters its markers in one synchronous call at each zoom, so their count is bounded. */
export const MAX_SITE_COUNT = 1000;
/** About 11 m. */
const MIN_CELL_SIZE_DEGREES = 0.0001;

export interface LocatedMood extends MapMarker {
  emoji: MoodEmoji;
  walk: Walk;
}

/** A marker for one mood, or for several nearby. It has the id and position of the first. */
export interface MoodSite extends MapMarker {
  moods: LocatedMood[];
  moodCounts: MoodCount[];
}

/** Returns null when the moods occupy more than `MAX_SITE_COUNT` cells. */
async function groupByGridCell(
  moods: readonly LocatedMood[],
  cellSizeDegrees: number,
  slicer: TimeSlicer,
): Promise<LocatedMood[][] | null> {
  const cells = new Map<string, LocatedMood[]>();
  await slicer.runInBatches(moods.length, (startIndex, endIndex) => {
    if (cells.size > MAX_SITE_COUNT) return;
    for (const mood of moods.slice(startIndex, endIndex)) {
      const key = `${Math.floor(mood.lat / cellSizeDegrees)} ${Math.floor(mood.lon / cellSizeDegrees)}`;
      if (!cells.has(key)) cells.set(key, []);
      cells.get(key)!.push(mood);
    }
  });
  return cells.size > MAX_SITE_COUNT ? null : [...cells.values()];
}

/** Gives each mood its own site. Too many moods share sites, on the finest grid that suffices. */
export async function buildMoodSites(
  moods: readonly LocatedMood[],
  slicer: TimeSlicer,
): Promise<MoodSite[]> {
  let groups = moods.length <= MAX_SITE_COUNT ? moods.map((mood) => [mood]) : null;
  for (let cellSizeDegrees = MIN_CELL_SIZE_DEGREES; groups === null; cellSizeDegrees *= 2) {
    groups = await groupByGridCell(moods, cellSizeDegrees, slicer);
  }
  const sites: MoodSite[] = [];
  for (const siteMoods of groups) {
    const { id, lat, lon } = siteMoods[0]!;
    const moodCounts = countMoods(siteMoods.map(({ emoji }) => emoji));
    sites.push({ id, lat, lon, moods: siteMoods, moodCounts });
    await slicer.yieldWhenDue();
  }
  return sites;
}

/** Sums the counts of `sites`. Sorts by count, and the later site's mood first on a tie. */
export function countSiteMoods(sites: readonly MoodSite[]): MoodCount[] {
  const counts = new Map<Mood, number>();
  for (const { moodCounts } of [...sites].reverse()) {
    for (const { mood, count } of moodCounts) counts.set(mood, (counts.get(mood) ?? 0) + count);
  }
  return sort(
    Array.from(counts, ([mood, count]) => ({ mood, count })),
    ({ count }) => -count,
  );
}
