import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useFormatter } from '@/components/services/useFormatter';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { StatisticsRow } from '@/components/ui/StatisticsRow';
import { buildMoodCountBars, buildMoodGroupBars, buildTotals } from '@/lib/insights/chartData';
import {
  describeMoodCounts,
  describePaces,
  describeTimesOfDay,
  type Finding,
} from '@/lib/insights/findings';
import type { Insights } from '@/lib/insights/insights';
import type { MoodGroup } from '@/lib/insights/moodGroups';
import type { PeriodKind } from '@/lib/insights/periods';
import { SPACING } from '@/lib/theme/metrics';

import { BarChart } from './BarChart';
import { InsightCard } from './InsightCard';
import { openReportOptions } from './insightsLinks';
import { MoodCalendarCard } from './MoodCalendarCard';
import { MoodChangeCard } from './MoodChangeCard';
import { MoodMapCard } from './MoodMapCard';
import { ToneLegend } from './ToneLegend';

function MoodGroupCard({
  finding,
  groups,
}: {
  finding: Finding;
  groups: MoodGroup[];
}): ReactElement {
  const bars = buildMoodGroupBars(groups, useFormatter());
  return (
    <InsightCard {...finding}>
      <BarChart bars={bars} />
      {bars.length > 0 && <ToneLegend />}
    </InsightCard>
  );
}

interface InsightCardsProps {
  insights: Insights;
  kind: PeriodKind;
  onSelectPeriod(kind: PeriodKind, localTimeMs: number): void;
}

export function InsightCards({ insights, kind, onSelectPeriod }: InsightCardsProps): ReactElement {
  const formatter = useFormatter();
  const { range, moodChanges, moodCounts, timeOfDayGroups, paceGroups } = insights;
  return (
    <View style={styles.cards}>
      <MoodChangeCard changes={moodChanges} />
      <MoodCalendarCard insights={insights} kind={kind} onSelectPeriod={onSelectPeriod} />
      <Card style={styles.totals}>
        <StatisticsRow statistics={buildTotals(insights, formatter)} />
      </Card>
      <MoodMapCard insights={insights} />
      <InsightCard {...describeMoodCounts(moodCounts, formatter)}>
        <BarChart bars={buildMoodCountBars(moodCounts, formatter)} />
      </InsightCard>
      <MoodGroupCard
        finding={describeTimesOfDay(timeOfDayGroups, formatter)}
        groups={timeOfDayGroups}
      />
      <MoodGroupCard finding={describePaces(paceGroups, formatter)} groups={paceGroups} />
      <RowGroup footnote="These are counts of the moods that you chose. They do not show why you felt as you did.">
        <ListRow
          icon="document-text-outline"
          title="Report for a therapist"
          subtitle="PDF or CSV, with no places"
          onPress={() => openReportOptions(range)}
        />
      </RowGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  cards: { gap: SPACING.md, paddingTop: SPACING.xxs },
  totals: { paddingVertical: SPACING.md, paddingHorizontal: 0 },
});
