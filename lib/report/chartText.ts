import type { MoodAttachment } from '@/lib/attachments/attachment';
import { countMoods, getMood } from '@/lib/attachments/moods';
import { formatDuration } from '@/lib/format/durations';
import type { Formatter } from '@/lib/format/formatter';
import type { Route } from '@/lib/routes/route';

import type { ChartData } from './chartLayout';

/** Beyond this, a spoken list is too long to follow. The Timeline has every mood. */
const MAX_LISTED_MOOD_COUNT = 6;

function getMoodName({ emoji }: MoodAttachment): string {
  return getMood(emoji).name;
}

/** Describes how the walk began and ended, and never judges it. */
export function getChartTitle({ moods, speedProfile }: ChartData): string {
  const firstMood = moods[0];
  const lastMood = moods.at(-1);
  if (!firstMood || !lastMood) return speedProfile.length > 0 ? 'Your pace' : 'Your moods';
  const firstName = getMoodName(firstMood);
  if (moods.length === 1) return `You felt ${firstName.toLowerCase()}`;
  if (firstMood.emoji !== lastMood.emoji) {
    return `From ${firstName.toLowerCase()} to ${getMoodName(lastMood).toLowerCase()}`;
  }
  const isConstant = moods.every(({ emoji }) => emoji === firstMood.emoji);
  return `${firstName} ${isConstant ? 'throughout' : 'at the start and the end'}`;
}

function describeMoods(
  moods: readonly MoodAttachment[],
  formatTime: (timeMs: number) => string,
): string {
  const describeMood = (mood: MoodAttachment): string =>
    `${getMoodName(mood)} at ${formatTime(mood.t)}`;
  if (moods.length === 0) return 'No moods.';
  if (moods.length <= MAX_LISTED_MOOD_COUNT) return `${moods.map(describeMood).join(', ')}.`;
  const mostFrequent = countMoods(moods.map(({ emoji }) => emoji))[0]!.mood;
  return (
    `${moods.length} moods, from ${describeMood(moods[0]!)} to ${describeMood(moods.at(-1)!)}, ` +
    `most often ${mostFrequent.name}.`
  );
}

/** The chart in words, for screen readers. */
export function describeChart(
  { span, moods, pauses, speedProfile }: ChartData,
  route: Route,
  formatter: Formatter,
): string {
  const formatTime = (timeMs: number): string =>
    formatter.formatTime(timeMs, route.utcOffsetMinutes);
  const sentences = [
    `Chart from ${formatTime(span.startMs)} to ${formatTime(span.endMs)}.`,
    describeMoods(moods, formatTime),
  ];
  if (speedProfile.length > 0) {
    const average = formatter.formatSpeed(route.avgSpeedMps);
    sentences.push(
      `Speed averaged ${average} and reached ${formatter.formatSpeed(route.maxSpeedMps)}.`,
    );
  }
  if (pauses.length > 0) {
    const count = formatter.formatCount(pauses.length, 'pause');
    sentences.push(`${count}, ${formatDuration(route.pausedS)} in all.`);
  }
  return sentences.join(' ');
}
