import { sum } from 'd3-array';

import { countMoods, type MoodCount, type MoodEmoji } from '@/lib/attachments/moods';
import type { SqlReader } from '@/lib/database/sqlConnection';
import { yieldToEventLoop } from '@/lib/device/eventLoop';
import { getTotalDurationS } from '@/lib/routes/route';

import { groupMoods, PACE_GROUPING, TIME_OF_DAY_GROUPING, type MoodGroup } from './moodGroups';
import { createToneCounts, getChangeTone, type MoodTone, type ToneCounts } from './moodTones';
import type { DateRange } from './periods';
import { listWalks, type Walk } from './walkQueries';

/** The first and the last mood of a walk that has at least two. */
export interface MoodChange {
  walk: Walk;
  firstEmoji: MoodEmoji;
  lastEmoji: MoodEmoji;
  tone: MoodTone;
}

export interface Insights {
  range: DateRange;
  /** Oldest first, as is `moodChanges`. */
  walks: Walk[];
  distanceM: number;
  durationS: number;
  moodChanges: MoodChange[];
  moodCounts: MoodCount[];
  timeOfDayGroups: MoodGroup[];
  paceGroups: MoodGroup[];
}

export function countWalkMoods(walks: readonly Walk[]): MoodCount[] {
  const emojis: MoodEmoji[] = [];
  for (const { moods } of walks) for (const { emoji } of moods) emojis.push(emoji);
  return countMoods(emojis);
}

export function countChangeTones(changes: readonly MoodChange[]): ToneCounts {
  const counts = createToneCounts();
  for (const { tone } of changes) counts[tone]++;
  return counts;
}

function listMoodChanges(walks: readonly Walk[]): MoodChange[] {
  return walks
    .filter((walk) => walk.moods.length >= 2)
    .map((walk) => {
      const firstEmoji = walk.moods[0]!.emoji;
      const lastEmoji = walk.moods.at(-1)!.emoji;
      return { walk, firstEmoji, lastEmoji, tone: getChangeTone(firstEmoji, lastEmoji) };
    });
}

/** Yields between the passes over the moods, so that a large journal does not delay a touch. */
export async function loadInsights(reader: SqlReader, range: DateRange): Promise<Insights> {
  const walks = await listWalks(reader, range);
  const moodChanges = listMoodChanges(walks);
  await yieldToEventLoop();
  const moodCounts = countWalkMoods(walks);
  await yieldToEventLoop();
  const timeOfDayGroups = await groupMoods(walks, TIME_OF_DAY_GROUPING);
  await yieldToEventLoop();
  const paceGroups = await groupMoods(walks, PACE_GROUPING);
  return {
    range,
    walks,
    distanceM: sum(walks, (walk) => walk.distanceM),
    durationS: sum(walks, getTotalDurationS),
    moodChanges,
    moodCounts,
    timeOfDayGroups,
    paceGroups,
  };
}
