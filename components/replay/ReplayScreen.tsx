import { useLocalSearchParams } from 'expo-router';
import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AttachmentMap } from '@/components/media/AttachmentMap';
import { formatTimeAndDistance, getAttachmentLabel } from '@/components/media/attachmentText';
import { RouteLoader, type RouteDetails } from '@/components/routeDetails/RouteLoader';
import { useTrackMapProps } from '@/components/routeDetails/useTrackMapProps';
import { useFormatter } from '@/components/services/useFormatter';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { navigateBack, ScreenContent } from '@/components/ui/Screen';
import { createThemedStyles } from '@/components/ui/theme';
import { buildChartData } from '@/lib/report/chartLayout';
import { createReplaySchedule, type ReplayState } from '@/lib/report/replay';
import { isPausedAt } from '@/lib/report/timeSpan';
import { createTrackInterpolator } from '@/lib/report/trackInterpolation';
import { PAGE_GUTTER, RADIUS, SPACING } from '@/lib/theme/metrics';

import { REPLAY_CARD_HEIGHT, ReplayCard } from './ReplayCard';
import { ReplayPanel } from './ReplayPanel';
import { useReplay } from './useReplay';

function getStatusText({ status, timeMs }: ReplayState, { track }: RouteDetails): string {
  if (status === 'finished') return 'End of the walk';
  if (isPausedAt(track.pauses, timeMs)) return 'You paused here';
  return status === 'playing' ? 'Replaying your walk' : 'Drag along the chart to explore';
}

function ReplayPage(details: RouteDetails): ReactElement {
  const { route, attachments, track } = details;
  const { utcOffsetMinutes } = route;
  const styles = useStyles();
  const formatter = useFormatter();
  const top = useSafeAreaInsets().top + SPACING.sm;
  const insets = useMemo(() => ({ top: top + REPLAY_CARD_HEIGHT, bottom: RADIUS.sheet }), [top]);
  const trackMapProps = useTrackMapProps(route, track);
  const getLocation = useMemo(() => createTrackInterpolator(track.points), [track]);
  const chart = useMemo(
    () => buildChartData(route, attachments, track),
    [route, attachments, track],
  );
  const schedule = useMemo(
    () => createReplaySchedule(chart.span, attachments),
    [chart, attachments],
  );

  const replay = useReplay(schedule);
  const { timeMs, passedCount } = replay.state;
  const passedAttachments = useMemo(
    () => attachments.slice(0, passedCount),
    [attachments, passedCount],
  );
  const shownAttachment = passedAttachments.at(-1);
  const location = useMemo(() => getLocation(timeMs), [getLocation, timeMs]);
  const positionText = formatTimeAndDistance(
    { t: timeMs, distanceM: location?.distanceM ?? null },
    utcOffsetMinutes,
    formatter,
  );

  return (
    <View style={styles.screen}>
      {location ? (
        <AttachmentMap
          {...trackMapProps}
          attachments={passedAttachments}
          utcOffsetMinutes={utcOffsetMinutes}
          position={location}
          endPins="both"
          insets={insets}
          onPreviewOpen={replay.pause}
          style={styles.map}
        />
      ) : (
        <ScreenContent contentContainerStyle={{ paddingTop: insets.top }}>
          <EmptyState
            icon="navigate-outline"
            tone="neutral"
            title="No path recorded"
            message="Anything you added on this walk still appears in order."
          />
        </ScreenContent>
      )}
      <View style={[styles.topBar, { top }]}>
        <IconButton variant="overlay" icon="chevron-back" label="Back" onPress={navigateBack} />
        <View style={styles.card}>
          {shownAttachment && (
            <ReplayCard
              key={shownAttachment.id}
              attachment={shownAttachment}
              utcOffsetMinutes={utcOffsetMinutes}
            />
          )}
        </View>
      </View>
      <ReplayPanel
        replay={replay}
        chart={chart}
        utcOffsetMinutes={utcOffsetMinutes}
        positionText={positionText}
        statusText={getStatusText(replay.state, details)}
        valueText={
          shownAttachment
            ? `${positionText}. ${getAttachmentLabel(shownAttachment, utcOffsetMinutes, formatter)}`
            : positionText
        }
      />
    </View>
  );
}

export function ReplayScreen(): ReactElement {
  const { routeId } = useLocalSearchParams<{ routeId: string }>();
  return (
    <RouteLoader key={routeId} routeId={routeId}>
      {(details) => <ReplayPage {...details} />}
    </RouteLoader>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  map: { flex: 1, marginBottom: -RADIUS.sheet },
  topBar: {
    position: 'absolute',
    left: PAGE_GUTTER,
    right: PAGE_GUTTER,
    flexDirection: 'row',
    gap: SPACING.sm,
    pointerEvents: 'box-none',
  },
  card: { flex: 1, pointerEvents: 'box-none' },
}));
