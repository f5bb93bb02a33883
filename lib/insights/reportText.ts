/** The wording that the PDF and its preview share. */
import { sum } from 'd3-array';

import { formatDuration } from '@/lib/format/durations';
import type { Formatter } from '@/lib/format/formatter';

import { buildMoodChangeBars, buildMoodCountBars, buildMoodGroupBars, type Bar } from './chartData';
import { describePaces, describeTimesOfDay, type Finding } from './findings';
import type { Insights } from './insights';
import { listToneMoods, MOOD_TONES, TONE_LABELS } from './moodTones';
import type { ReportWalk } from './therapistReport';

export const REPORT_TITLE = 'Walks and moods';
export const REPORT_DISCLAIMER =
  'The walker chose each mood from a list of ten. This report only counts them: it is not an assessment and shows no cause.';

export const TONE_DEFINITIONS = MOOD_TONES.map((tone) => ({
  tone,
  text: `${TONE_LABELS[tone]}: ${listToneMoods(tone)
    .map((mood) => mood.name.toLowerCase())
    .join(', ')}`,
}));

export interface ReportChart {
  title: string;
  caption: string;
  bars: Bar[];
}

function getCaption({ isReady, sentence }: Finding): string {
  return isReady ? `${sentence}.` : 'Too few moods to compare.';
}

/** Leaves out a chart that would be empty. */
export function buildReportCharts(insights: Insights, formatter: Formatter): ReportChart[] {
  const { moodCounts, moodChanges, timeOfDayGroups, paceGroups } = insights;
  const moodCount = sum(moodCounts, ({ count }) => count);
  const charts = [
    {
      title: 'Moods',
      caption: `${formatter.formatCount(moodCount, 'mood')} in all.`,
      bars: buildMoodCountBars(moodCounts, formatter),
    },
    {
      title: 'How walks ended',
      caption: `The last mood against the first, on ${formatter.formatCount(moodChanges.length, 'walk')}.`,
      bars: buildMoodChangeBars(moodChanges, formatter),
    },
    {
      title: 'By time of day',
      caption: getCaption(describeTimesOfDay(timeOfDayGroups, formatter)),
      bars: buildMoodGroupBars(timeOfDayGroups, formatter),
    },
    {
      title: 'By pace',
      caption: getCaption(describePaces(paceGroups, formatter)),
      bars: buildMoodGroupBars(paceGroups, formatter),
    },
  ];
  return charts.filter((chart) => chart.bars.length > 0);
}

export function describeReportWalk(
  { localStartedAt, distanceM, durationS }: ReportWalk,
  formatter: Formatter,
): { date: string; summary: string } {
  return {
    date: formatter.formatDate(localStartedAt, 0, {
      weekday: 'short',
      day: 'numeric',
      month: 'short',
      year: 'numeric',
    }),
    summary: [
      formatter.formatTime(localStartedAt, 0),
      ...(distanceM > 0 ? [formatter.formatDistance(distanceM)] : []),
      formatDuration(durationS),
    ].join(' · '),
  };
}
