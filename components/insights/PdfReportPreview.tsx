import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useFormatter } from '@/components/services/useFormatter';
import { Card } from '@/components/ui/Card';
import { StatisticsRow } from '@/components/ui/StatisticsRow';
import { Text } from '@/components/ui/Text';
import { createThemedStyles } from '@/components/ui/theme';
import { buildTotals } from '@/lib/insights/chartData';
import { formatDateRange } from '@/lib/insights/periods';
import {
  buildReportCharts,
  describeReportWalk,
  REPORT_DISCLAIMER,
  REPORT_TITLE,
} from '@/lib/insights/reportText';
import type { ReportWalk, TherapistReport } from '@/lib/insights/therapistReport';
import { SPACING } from '@/lib/theme/metrics';

import { BarChart } from './BarChart';
import { ToneLegend } from './ToneLegend';

function ReportSummary({ report }: { report: TherapistReport }): ReactElement {
  const styles = useStyles();
  const formatter = useFormatter();
  const charts = buildReportCharts(report.insights, formatter);
  return (
    <View style={styles.summary}>
      <View style={styles.masthead}>
        <Text variant="cardTitle" color="onPrimaryContainer">
          Ambleline
        </Text>
      </View>
      <View>
        <Text role="heading" variant="headline">
          {REPORT_TITLE}
        </Text>
        <Text variant="supporting" color="onSurfaceVariant">
          {formatDateRange(report.range, formatter)}
        </Text>
      </View>
      <Card style={styles.totals}>
        <StatisticsRow statistics={buildTotals(report.insights, formatter)} />
      </Card>
      {charts.map(({ title, caption, bars }) => (
        <View key={title} style={styles.chart}>
          <View>
            <Text role="heading" variant="cardTitle">
              {title}
            </Text>
            <Text variant="supporting" color="onSurfaceVariant">
              {caption}
            </Text>
          </View>
          <BarChart bars={bars} />
        </View>
      ))}
      {charts.length > 0 && (
        <>
          <ToneLegend />
          <Text variant="supporting" color="onSurfaceVariant">
            {REPORT_DISCLAIMER}
          </Text>
        </>
      )}
      <Text role="heading" variant="cardTitle">
        Each walk
      </Text>
    </View>
  );
}

function ReportWalkItem({ walk }: { walk: ReportWalk }): ReactElement {
  const styles = useStyles();
  const formatter = useFormatter();
  const { date, summary } = describeReportWalk(walk, formatter);
  return (
    <View style={styles.walk}>
      <View>
        <Text variant="rowTitle">{date}</Text>
        <Text variant="supporting" color="onSurfaceVariant">
          {summary}
        </Text>
      </View>
      {walk.entries.map(({ localTimeMs, mood, text }, index) => (
        <View key={index} style={styles.entry}>
          <Text variant="supporting" color="onSurfaceVariant" style={styles.entryTime}>
            {formatter.formatTime(localTimeMs, 0)}
          </Text>
          <View style={styles.entryText}>
            {mood && <Text variant="supporting">{`${mood.emoji} ${mood.name}`}</Text>}
            {text && (
              <Text variant="supporting" color="onSurfaceVariant">
                {text}
              </Text>
            )}
          </View>
        </View>
      ))}
    </View>
  );
}

/** Everything that the PDF holds, laid out for the width of a phone. */
export function PdfReportPreview({ report }: { report: TherapistReport }): ReactElement {
  const styles = useStyles();
  return (
    <FlashList
      tabIndex={0}
      data={report.walks}
      renderItem={({ item }) => <ReportWalkItem walk={item} />}
      ListHeaderComponent={<ReportSummary report={report} />}
      contentContainerStyle={styles.page}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  page: { padding: SPACING.lg },
  summary: { gap: SPACING.lg, paddingBottom: SPACING.sm },
  masthead: { paddingBottom: SPACING.xs, borderBottomWidth: 2, borderColor: colors.primary },
  totals: { paddingVertical: SPACING.md, paddingHorizontal: 0 },
  chart: { gap: SPACING.sm, paddingBottom: SPACING.xs },
  walk: {
    gap: SPACING.xs,
    paddingVertical: SPACING.md,
    borderTopWidth: 1,
    borderColor: colors.outlineVariant,
  },
  entry: { flexDirection: 'row', gap: SPACING.sm },
  entryTime: { minWidth: 40 },
  entryText: { flex: 1 },
}));
