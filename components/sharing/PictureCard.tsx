import type { ReactElement, Ref } from 'react';
import { StyleSheet, View } from 'react-native';

import { Emoji } from '@/components/ui/Emoji';
import { Logo } from '@/components/ui/Logo';
import { formatTimer } from '@/lib/format/durations';
import { getChartTitle } from '@/lib/report/chartText';
import type { RouteStatistic } from '@/lib/report/routeStatistics';
import { getRouteSpan } from '@/lib/report/timeSpan';
import { getTotalDurationS } from '@/lib/routes/route';
import type { RouteSummary } from '@/lib/sharing/routeSummary';
import {
  formatStartTime,
  listMoods,
  sampleEvenly,
  listNoteExcerpts,
} from '@/lib/sharing/summaryContent';
import { COLORS } from '@/lib/theme/colors';
import { RADIUS, SHEET_GUTTER, SPACING } from '@/lib/theme/metrics';

import { FixedText } from './FixedText';
import { LandscapeFigure } from './LandscapeFigure';
import { MapFigure } from './MapFigure';

const MAX_STRIP_MOOD_COUNT = 5;
/** A longer title takes the smaller type. */
const MAX_HEADLINE_LENGTH = 48;

function buildStatistics({ draft, map, formatter }: RouteSummary): RouteStatistic[] {
  const { route } = draft.content;
  const duration = { label: 'Duration', value: formatTimer(getTotalDurationS(route)) };
  if (!map) return [duration];
  return [
    { label: 'Distance', ...formatter.getDistanceQuantity(route.distanceM) },
    duration,
    { label: 'Average', ...formatter.getSpeedQuantity(route.avgSpeedMps) },
  ];
}

interface PictureCardProps {
  summary: RouteSummary;
  ref: Ref<View>;
}

/** The PNG summary. The file is a capture of this view. */
export function PictureCard({ summary, ref }: PictureCardProps): ReactElement {
  const { draft, map, snapshot, formatter } = summary;
  const { route, pauses } = draft.content;
  const moods = listMoods(draft);
  return (
    // Android would otherwise flatten the view away, and leave nothing to capture.
    <View ref={ref} collapsable={false} style={styles.card}>
      {map ? <MapFigure map={map} snapshot={snapshot} /> : <LandscapeFigure moods={moods} />}
      <View style={styles.wordmark}>
        <Logo size={22} />
        <FixedText variant="cardTitle" color="onOverlay" style={styles.wordmarkText}>
          Ambleline
        </FixedText>
      </View>
      <View style={styles.panel}>
        <View>
          <FixedText variant="label" color="onOverlayAccent">
            {formatStartTime(route, formatter)}
          </FixedText>
          <FixedText
            variant={route.title.length > MAX_HEADLINE_LENGTH ? 'cardTitle' : 'headline'}
            color="onOverlay"
          >
            {route.title}
          </FixedText>
        </View>
        <View style={styles.statistics}>
          {buildStatistics(summary).map(({ label, value, unit }) => (
            <View key={label} style={styles.statistic}>
              <View style={styles.quantity}>
                <FixedText variant="statistic" color="onOverlay">
                  {value}
                </FixedText>
                <FixedText variant="label" color="outline">
                  {unit}
                </FixedText>
              </View>
              <FixedText variant="label" color="outline">
                {label}
              </FixedText>
            </View>
          ))}
        </View>
        {moods.length > 0 && (
          <View style={styles.moods}>
            <FixedText variant="supportingStrong" color="onOverlay" style={styles.moodTitle}>
              {getChartTitle({ span: getRouteSpan(route), moods, pauses, speedProfile: [] })}
            </FixedText>
            {sampleEvenly(moods, MAX_STRIP_MOOD_COUNT).map(({ id, emoji }) => (
              <Emoji key={id} emoji={emoji} size={18} />
            ))}
          </View>
        )}
        {listNoteExcerpts(draft).map(({ id, excerpt }) => (
          <View key={id} style={styles.note}>
            <FixedText variant="supporting" color="onOverlay">
              {excerpt}
            </FixedText>
          </View>
        ))}
      </View>
    </View>
  );
}

const { overlay, overlayOutline, primary } = COLORS.light;

const styles = StyleSheet.create({
  card: { backgroundColor: overlay },
  wordmark: {
    position: 'absolute',
    top: SPACING.md,
    left: SPACING.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    padding: SPACING.xs,
    paddingRight: SPACING.md,
    borderRadius: RADIUS.pill,
    backgroundColor: overlay,
  },
  wordmarkText: { fontSize: 18, lineHeight: 22 },
  panel: { gap: SPACING.md, paddingHorizontal: SHEET_GUTTER, paddingVertical: SPACING.lg },
  statistics: { flexDirection: 'row' },
  statistic: { flex: 1 },
  quantity: { flexDirection: 'row', alignItems: 'baseline', gap: SPACING.xs },
  moods: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingTop: SPACING.md,
    borderTopWidth: 1,
    borderColor: overlayOutline,
  },
  moodTitle: { flex: 1 },
  note: { paddingLeft: SPACING.md, borderLeftWidth: 2, borderColor: primary },
});
