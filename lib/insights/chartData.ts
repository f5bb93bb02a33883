/** What the Insights screen, the report's preview and its PDF all draw. */
import type { MoodCount, MoodEmoji } from '@/lib/attachments/moods';
import type { Formatter } from '@/lib/format/formatter';

import { countChangeTones, type Insights, type MoodChange } from './insights';
import type { MoodGroup } from './moodGroups';
import { CHANGE_LABELS, getMoodTone, MOOD_TONES, sumToneCounts, type MoodTone } from './moodTones';

/** From this many hours, the total duration is shown without minutes. */
const WHOLE_HOURS_THRESHOLD = 100;

export interface Bar {
  label: string;
  emoji?: MoodEmoji;
  valueText: string;
  /** Left to right. Each fraction is of the chart's full width. */
  parts: { tone: MoodTone; fraction: number }[];
}

export interface Total {
  label: string;
  value: string;
  unit?: string;
}

export function buildMoodCountBars(moodCounts: readonly MoodCount[], formatter: Formatter): Bar[] {
  return moodCounts.map(({ mood, count }) => ({
    label: mood.name,
    emoji: mood.emoji,
    valueText: formatter.formatNumber(count),
    parts: [{ tone: getMoodTone(mood.emoji), fraction: count / moodCounts[0]!.count }],
  }));
}

export function buildMoodChangeBars(changes: readonly MoodChange[], formatter: Formatter): Bar[] {
  if (changes.length === 0) return [];
  const counts = countChangeTones(changes);
  return MOOD_TONES.map((tone) => ({
    label: CHANGE_LABELS[tone],
    valueText: formatter.formatNumber(counts[tone]),
    parts: counts[tone] > 0 ? [{ tone, fraction: counts[tone] / changes.length }] : [],
  }));
}

/** One full-width bar for each group that has a mood, divided by tone. */
export function buildMoodGroupBars(groups: readonly MoodGroup[], formatter: Formatter): Bar[] {
  return groups
    .filter((group) => group.walkCount > 0)
    .map(({ label, toneCounts }) => {
      const moodCount = sumToneCounts(toneCounts);
      return {
        label,
        valueText: `${formatter.formatNumber(toneCounts.brighter)} of ${formatter.formatNumber(moodCount)} brighter`,
        parts: MOOD_TONES.filter((tone) => toneCounts[tone] > 0).map((tone) => ({
          tone,
          fraction: toneCounts[tone] / moodCount,
        })),
      };
    });
}

function getDurationQuantity(durationS: number, formatter: Formatter): Omit<Total, 'label'> {
  const minutes = Math.round(durationS / 60);
  if (minutes < 60) return { value: String(minutes), unit: 'min' };
  const hours = Math.floor(minutes / 60);
  if (hours >= WHOLE_HOURS_THRESHOLD) return { value: formatter.formatNumber(hours), unit: 'h' };
  return { value: `${hours}:${String(minutes % 60).padStart(2, '0')}`, unit: 'h' };
}

export function buildTotals(
  { walks, distanceM, durationS }: Insights,
  formatter: Formatter,
): Total[] {
  return [
    { label: walks.length === 1 ? 'Walk' : 'Walks', value: formatter.formatNumber(walks.length) },
    { label: 'Distance', ...formatter.getDistanceQuantity(distanceM) },
    { label: 'Duration', ...getDurationQuantity(durationS, formatter) },
  ];
}
