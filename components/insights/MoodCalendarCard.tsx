import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useFormatter } from '@/components/services/useFormatter';
import { Sheet } from '@/components/ui/Sheet';
import { describeCalendar } from '@/lib/insights/findings';
import type { Insights } from '@/lib/insights/insights';
import { buildCalendarCells, CELL_UNITS, type CalendarCell } from '@/lib/insights/moodCalendar';
import type { PeriodKind } from '@/lib/insights/periods';
import { PAGE_GUTTER } from '@/lib/theme/metrics';

import { CELL_DATE_OPTIONS, DayCell, PeriodCell } from './CalendarCells';
import { DayGrid } from './DayGrid';
import { InsightCard } from './InsightCard';
import { openWalk } from './insightsLinks';
import { WalkRow } from './WalkRow';

/** In a narrower window, seven 44-point days fit only if the card spans the page's gutters. */
const MIN_INSET_WINDOW_WIDTH = 346;

interface MoodCalendarCardProps {
  insights: Insights;
  kind: PeriodKind;
  /** A month or a year opens as a period of its own, whose days then open their walks. */
  onSelectPeriod(kind: 'month' | 'year', localTimeMs: number): void;
}

export function MoodCalendarCard({
  insights,
  kind,
  onSelectPeriod,
}: MoodCalendarCardProps): ReactElement {
  const formatter = useFormatter();
  const [openCell, setOpenCell] = useState<CalendarCell | null>(null);
  const cells = useMemo(() => buildCalendarCells(insights, kind), [insights, kind]);
  const unit = CELL_UNITS[kind];
  const isNarrow = useWindowDimensions().width < MIN_INSET_WINDOW_WIDTH;

  function openDay(cell: CalendarCell): void {
    if (cell.walks.length === 1) openWalk(cell.walks[0]!.id);
    else setOpenCell(cell);
  }

  return (
    <InsightCard
      sentence={describeCalendar(cells, unit, formatter)}
      detail={`Most frequent mood of each ${unit}`}
      style={unit === 'day' && isNarrow && styles.fullWidthCard}
    >
      {unit === 'day' ? (
        <DayGrid
          range={insights.range}
          renderDay={(day) => {
            const cell = cells.find(({ range }) => range.startMs === day.startMs)!;
            return <DayCell cell={cell} onPress={() => openDay(cell)} />;
          }}
        />
      ) : (
        <View style={styles.periodGrid}>
          {cells.map((cell) => (
            <PeriodCell
              key={cell.range.startMs}
              cell={cell}
              unit={unit}
              onPress={() => onSelectPeriod(unit, cell.walks.at(-1)!.localStartedAt)}
            />
          ))}
        </View>
      )}
      <Sheet
        isOpen={openCell !== null}
        onClose={() => setOpenCell(null)}
        title={formatter.formatDate(openCell?.range.startMs ?? 0, 0, CELL_DATE_OPTIONS.day)}
      >
        <View>
          {openCell?.walks.map((walk) => (
            <WalkRow
              key={walk.id}
              walk={walk}
              moods={walk.moods}
              onOpen={() => setOpenCell(null)}
            />
          ))}
        </View>
      </Sheet>
    </InsightCard>
  );
}

const styles = StyleSheet.create({
  fullWidthCard: {
    marginHorizontal: -PAGE_GUTTER,
    borderRadius: 0,
    borderLeftWidth: 0,
    borderRightWidth: 0,
  },
  periodGrid: { flexDirection: 'row', flexWrap: 'wrap', margin: -3 },
});
