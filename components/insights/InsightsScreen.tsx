import { useCallback, useMemo, useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { useServices } from '@/components/services/servicesContext';
import { useFormatter } from '@/components/services/useFormatter';
import { useJournalQuery } from '@/components/services/useJournalQuery';
import { ChipGroup } from '@/components/ui/Chip';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { LoadingState } from '@/components/ui/LoadingState';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { navigateBack, Screen, ScreenContent, ScreenHeader } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { createThemedStyles } from '@/components/ui/theme';
import { getCurrentLocalTimeMs } from '@/lib/format/localTime';
import { loadInsights } from '@/lib/insights/insights';
import {
  createDateRange,
  formatPeriod,
  getUnitRange,
  type DateRange,
  type PeriodKind,
} from '@/lib/insights/periods';
import { getJournalExtent, type JournalExtent } from '@/lib/insights/walkQueries';
import { PAGE_GUTTER, SPACING } from '@/lib/theme/metrics';

import { InsightCards } from './InsightCards';
import { openMoodMap, openReportOptions } from './insightsLinks';
import { PeriodStepper } from './PeriodStepper';

const PERIOD_OPTIONS = [
  { value: 'week', label: 'Week' },
  { value: 'month', label: 'Month' },
  { value: 'year', label: 'Year' },
  { value: 'all', label: 'All' },
] as const;

interface PeriodContentProps {
  kind: PeriodKind;
  range: DateRange;
  onSelectPeriod(kind: PeriodKind, localTimeMs: number): void;
}

function PeriodContent({ kind, range, onSelectPeriod }: PeriodContentProps): ReactElement {
  const { database } = useServices().journal;
  const query = useJournalQuery(
    useCallback(() => loadInsights(database, range), [database, range]),
  );
  if (query.status === 'loading') return <LoadingState message="Counting your moods" />;
  if (query.status === 'error') return <QueryFallback query={query} />;
  if (query.data.walks.length === 0) {
    return (
      <EmptyState
        icon="calendar-clear-outline"
        title={`No walks in this ${kind}`}
        message="Step to another one, or look at all your walks together."
        action={{
          label: 'Show all walks',
          variant: 'secondary',
          onPress: () => onSelectPeriod('all', range.startMs),
        }}
      />
    );
  }
  return <InsightCards insights={query.data} kind={kind} onSelectPeriod={onSelectPeriod} />;
}

function PeriodInsights({ firstLocalStartedAt, lastLocalStartedAt }: JournalExtent): ReactElement {
  const styles = useStyles();
  const { clock, locale } = useServices();
  const formatter = useFormatter();
  // Starting at the latest walk avoids an empty screen on the first day of a month.
  const [{ kind, anchorMs }, setPeriod] = useState({
    kind: 'month' as PeriodKind,
    anchorMs: lastLocalStartedAt,
  });
  const limits = useMemo(
    () =>
      createDateRange(
        firstLocalStartedAt,
        Math.max(lastLocalStartedAt, getCurrentLocalTimeMs(clock)),
      ),
    [clock, firstLocalStartedAt, lastLocalStartedAt],
  );
  const range = useMemo(
    () => (kind === 'all' ? limits : getUnitRange(kind, anchorMs, locale.firstWeekday)),
    [kind, anchorMs, limits, locale],
  );

  function selectPeriod(newKind: PeriodKind, localTimeMs: number): void {
    const clampedMs = Math.min(Math.max(localTimeMs, limits.startMs), limits.endMs - 1);
    setPeriod({ kind: newKind, anchorMs: clampedMs });
  }

  return (
    <>
      <ScreenHeader
        actions={
          <>
            <IconButton icon="map-outline" label="Mood map" onPress={() => openMoodMap(range)} />
            <IconButton
              icon="share-outline"
              label="Share a report"
              onPress={() => openReportOptions(range)}
            />
          </>
        }
      />
      <ScreenContent stickyHeaderIndices={[1]} contentContainerStyle={styles.content}>
        <Text role="heading" variant="pageTitle" style={styles.title}>
          Insights
        </Text>
        <View style={styles.controls}>
          <ChipGroup
            label="Period"
            options={PERIOD_OPTIONS}
            selectedValue={kind}
            onSelect={(newKind) => selectPeriod(newKind, anchorMs)}
          />
          <PeriodStepper
            kind={kind}
            title={formatPeriod(kind, range, formatter)}
            range={range}
            limits={limits}
            onStep={(localTimeMs) => selectPeriod(kind, localTimeMs)}
          />
        </View>
        {/* The key keeps one period's cards from showing under another's title. */}
        <PeriodContent
          key={`${kind}-${range.startMs}`}
          kind={kind}
          range={range}
          onSelectPeriod={selectPeriod}
        />
      </ScreenContent>
    </>
  );
}

export function InsightsScreen(): ReactElement {
  const { database } = useServices().journal;
  const query = useJournalQuery(useCallback(() => getJournalExtent(database), [database]));
  if (query.status === 'ready' && query.data) {
    return (
      <Screen>
        <PeriodInsights {...query.data} />
      </Screen>
    );
  }
  return (
    <Screen>
      <ScreenHeader title="Insights" />
      {query.status === 'ready' ? (
        <EmptyState
          icon="stats-chart-outline"
          title="Patterns take a few walks"
          message="Add a mood as you set out and another as you finish. What they have in common will show here."
          action={{ label: 'Back to Routes', onPress: navigateBack }}
        />
      ) : (
        <QueryFallback query={query} />
      )}
    </Screen>
  );
}

const useStyles = createThemedStyles((colors) => ({
  content: { gap: 0, paddingTop: 0 },
  title: { paddingBottom: SPACING.xs },
  controls: {
    marginHorizontal: -PAGE_GUTTER,
    paddingHorizontal: PAGE_GUTTER,
    backgroundColor: colors.background,
  },
}));
