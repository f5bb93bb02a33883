/** The sentence of each card. It reports what was counted, never a cause, score or diagnosis. */
import { max, sum } from 'd3-array';

import type { MoodCount } from '@/lib/attachments/moods';
import type { Formatter } from '@/lib/format/formatter';
import { formatList } from '@/lib/format/lists';

import { countChangeTones, type MoodChange } from './insights';
import type { CalendarCell, CellUnit } from './moodCalendar';
import type { MoodGroup } from './moodGroups';
import { getLeadingTone, sumToneCounts, type MoodTone } from './moodTones';

export const MIN_MOOD_CHANGE_COUNT = 3;
const MIN_MOOD_COUNT = 3;
const MIN_GROUP_MOOD_COUNT = 5;
const MIN_GROUP_WALK_COUNT = 2;
/** Groups whose shares of brighter moods differ by less than this are called much the same. */
const MIN_SHARE_DIFFERENCE = 0.15;

export interface Finding {
  /** False while there is too little data. `detail` then says what is missing. */
  isReady: boolean;
  sentence: string;
  detail: string;
}

const CHANGE_PHRASES: Record<MoodTone, string> = {
  brighter: 'in a brighter mood than you began',
  middle: 'in much the same mood as you began',
  heavier: 'in a heavier mood than you began',
};

export function describeMoodChanges(
  changes: readonly MoodChange[],
  { formatNumber }: Formatter,
): Finding {
  if (changes.length < MIN_MOOD_CHANGE_COUNT) {
    return {
      isReady: false,
      sentence: 'How your walks begin and end',
      detail: `Add a mood near the start and the end of ${MIN_MOOD_CHANGE_COUNT} walks to see this. So far: ${changes.length}.`,
    };
  }
  const counts = countChangeTones(changes);
  const tone = getLeadingTone(counts);
  const total = formatNumber(changes.length);
  return {
    isReady: true,
    sentence: tone
      ? `You ended ${formatNumber(counts[tone])} of ${total} walks ${CHANGE_PHRASES[tone]}`
      : `Your mood went different ways on these ${total} walks`,
    detail: `${formatNumber(counts.brighter)} brighter · ${formatNumber(counts.middle)} similar · ${formatNumber(counts.heavier)} heavier`,
  };
}

export function describeCalendar(
  cells: readonly CalendarCell[],
  unit: CellUnit,
  { formatCount, formatDate }: Formatter,
): string {
  const walkedCells = cells.filter(({ walks }) => walks.length > 0);
  if (unit === 'day') return `You walked on ${formatCount(walkedCells.length, 'day')}`;
  const maxWalkCount = max(walkedCells, ({ walks }) => walks.length);
  const [busiestCell, ...tiedCells] = walkedCells.filter(
    ({ walks }) => walks.length === maxWalkCount,
  );
  if (!busiestCell || tiedCells.length > 0 || walkedCells.length < 2) {
    return `Your walks, ${unit} by ${unit}`;
  }
  const nameOptions =
    unit === 'month' ? ({ month: 'long' } as const) : ({ year: 'numeric' } as const);
  return `You walked most often in ${formatDate(busiestCell.range.startMs, 0, nameOptions)}`;
}

export function describeMoodCounts(
  moodCounts: readonly MoodCount[],
  { formatCount, formatNumber }: Formatter,
): Finding {
  const totalCount = sum(moodCounts, ({ count }) => count);
  if (totalCount < MIN_MOOD_COUNT) {
    return {
      isReady: false,
      sentence: 'Your most frequent moods',
      detail: `Add ${MIN_MOOD_COUNT} moods on your walks to see this. So far: ${totalCount}.`,
    };
  }
  const maxCount = moodCounts[0]!.count;
  const names = moodCounts
    .filter(({ count }) => count === maxCount)
    .map(({ mood }) => mood.name.toLowerCase());
  if (names.length > 2) {
    return {
      isReady: true,
      sentence: 'No one mood came up more than the rest',
      detail: `${formatCount(totalCount, 'mood')} in all`,
    };
  }
  return {
    isReady: true,
    sentence: `You most often felt ${formatList(names)}`,
    detail: `${names.length > 1 ? 'Each ' : ''}${formatNumber(maxCount)} of ${formatCount(totalCount, 'mood')}`,
  };
}

/** Several moods from a single walk say more about that day than about the group. */
function isComparable(group: MoodGroup): boolean {
  return (
    sumToneCounts(group.toneCounts) >= MIN_GROUP_MOOD_COUNT &&
    group.walkCount >= MIN_GROUP_WALK_COUNT
  );
}

function getBrighterShare({ toneCounts }: MoodGroup): number {
  return toneCounts.brighter / sumToneCounts(toneCounts);
}

function describeGroups(
  groups: readonly MoodGroup[],
  topic: { title: string; pluralNoun: string },
  { formatCount }: Formatter,
): Finding {
  const comparableGroups = groups.filter(isComparable);
  if (comparableGroups.length < 2) {
    return {
      isReady: false,
      sentence: topic.title,
      detail: `Comparing two ${topic.pluralNoun} takes ${MIN_GROUP_MOOD_COUNT} moods at each, from more than one walk.`,
    };
  }
  const shares = comparableGroups.map(getBrighterShare);
  const maxShare = Math.max(...shares);
  const isLevel = maxShare - Math.min(...shares) < MIN_SHARE_DIFFERENCE;
  const namedGroups = comparableGroups.filter(
    (group) => isLevel || getBrighterShare(group) === maxShare,
  );
  const phrases = formatList(namedGroups.map((group) => group.phrase));
  const moodCount = sum(comparableGroups, (group) => sumToneCounts(group.toneCounts));
  const uncomparedLabels = groups
    .filter((group) => group.walkCount > 0 && !isComparable(group))
    .map((group) => group.label.toLowerCase());
  const caveat =
    uncomparedLabels.length > 0 ? ` Too few to compare: ${formatList(uncomparedLabels)}.` : '';
  const levelVerdict = maxShare === 0 ? 'did not come up' : 'were about as common';
  return {
    isReady: true,
    sentence: `Brighter moods ${isLevel ? levelVerdict : 'were most common'} ${phrases}`,
    detail: `From ${formatCount(moodCount, 'mood')}.${caveat}`,
  };
}

export function describeTimesOfDay(groups: readonly MoodGroup[], formatter: Formatter): Finding {
  const topic = { title: 'Your mood by time of day', pluralNoun: 'times of day' };
  return describeGroups(groups, topic, formatter);
}

export function describePaces(groups: readonly MoodGroup[], formatter: Formatter): Finding {
  return describeGroups(groups, { title: 'Your mood by pace', pluralNoun: 'paces' }, formatter);
}
