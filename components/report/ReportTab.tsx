import { useMemo, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useFormatter } from '@/components/services/useFormatter';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ScreenContent } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { buildChartData } from '@/lib/report/chartLayout';
import { describeChart, getChartTitle } from '@/lib/report/chartText';
import type { RouteTrack } from '@/lib/report/routeTrack';
import type { RouteWithAttachments } from '@/lib/report/routeWithAttachments';
import { SPACING } from '@/lib/theme/metrics';

import { MoodCounts } from './MoodCounts';
import { PhotoStrip } from './PhotoStrip';
import { RouteStatistics } from './RouteStatistics';
import { WalkChart } from './WalkChart';

interface ReportTabProps extends RouteWithAttachments {
  track: RouteTrack;
  onAddMood(): void;
  onReplay(): void;
}

export function ReportTab({
  route,
  attachments,
  track,
  onAddMood,
  onReplay,
}: ReportTabProps): ReactElement {
  const formatter = useFormatter();
  const isLargeText = useWindowDimensions().fontScale > 1.3;
  const chart = useMemo(
    () => buildChartData(route, attachments, track),
    [route, attachments, track],
  );
  const photos = useMemo(
    () => attachments.filter((attachment) => attachment.kind === 'photo'),
    [attachments],
  );
  const hasMoods = chart.moods.length > 0;
  const hasChart = hasMoods || chart.speedProfile.length > 0;

  return (
    <ScreenContent contentContainerStyle={styles.content}>
      <RouteStatistics route={route} />
      <Card style={styles.chartCard}>
        <View style={isLargeText ? styles.stackedChartHeader : styles.chartHeader}>
          <Text role="heading" variant="section" style={styles.chartTitle}>
            {getChartTitle(chart)}
          </Text>
          {hasChart && (
            <Button
              variant="ghost"
              icon="play-circle-outline"
              label="Replay"
              onPress={onReplay}
              style={styles.replayButton}
            />
          )}
        </View>
        {hasChart && (
          <View accessible role="img" aria-label={describeChart(chart, route, formatter)}>
            <WalkChart data={chart} utcOffsetMinutes={route.utcOffsetMinutes} />
          </View>
        )}
        {hasMoods ? (
          <MoodCounts moods={chart.moods} />
        ) : (
          <>
            <Text variant="supporting" color="onSurfaceVariant">
              No moods on this walk. You can still add how you felt at the end.
            </Text>
            <Button
              variant="secondary"
              icon="happy-outline"
              label="Add a mood"
              onPress={onAddMood}
            />
          </>
        )}
      </Card>
      <PhotoStrip photos={photos} utcOffsetMinutes={route.utcOffsetMinutes} />
    </ScreenContent>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.md, paddingTop: SPACING.md },
  chartCard: { gap: SPACING.md, marginBottom: SPACING.xs },
  chartHeader: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.lg,
  },
  stackedChartHeader: { alignItems: 'flex-start', gap: SPACING.md },
  chartTitle: { flexShrink: 1 },
  // The touch target extends into the card's padding, so the header stays one line high.
  replayButton: {
    gap: SPACING.xs,
    marginVertical: -SPACING.md,
    marginHorizontal: -SPACING.sm,
    paddingHorizontal: SPACING.sm,
  },
});
