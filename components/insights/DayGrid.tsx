import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useServices } from '@/components/services/servicesContext';
import { useFormatter } from '@/components/services/useFormatter';
import { Text } from '@/components/ui/Text';
import { isInRange, listUnitRanges, type DateRange } from '@/lib/insights/periods';
import { MIN_TOUCH_TARGET, SPACING } from '@/lib/theme/metrics';

/** The calendar cells of a small phone cannot hold their text at 200%. */
export const MAX_CELL_FONT_SCALE = 1.4;

/** Extends the grid into its container's padding, so that a day is 44 wide on a 320-wide sheet. */
const GRID_OUTSET = 14;

interface DayGridProps {
  /** A week or a month. */
  range: DateRange;
  renderDay(day: DateRange): ReactNode;
}

/** Lays out the days of `range` under their weekdays, from the phone's first day of the week. */
export function DayGrid({ range, renderDay }: DayGridProps): ReactElement {
  const formatter = useFormatter();
  const { firstWeekday } = useServices().locale;
  const weeks = listUnitRanges('week', range, firstWeekday).map((week) =>
    listUnitRanges('day', week),
  );
  return (
    <View style={styles.grid}>
      <View aria-hidden style={styles.week}>
        {weeks[0]?.map(({ startMs }) => (
          <Text
            key={startMs}
            variant="label"
            color="onSurfaceSubtle"
            align="center"
            maxFontSizeMultiplier={MAX_CELL_FONT_SCALE}
            style={styles.weekday}
          >
            {formatter.formatDate(startMs, 0, { weekday: 'narrow' })}
          </Text>
        ))}
      </View>
      {weeks.map((days, weekIndex) => (
        <View key={weekIndex} style={styles.week}>
          {days.map((day) => (
            <View key={day.startMs} style={styles.day}>
              {isInRange(range, day.startMs) && renderDay(day)}
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { marginHorizontal: -GRID_OUTSET },
  week: { flexDirection: 'row' },
  weekday: { flex: 1, paddingBottom: SPACING.xs },
  day: { flex: 1, height: MIN_TOUCH_TARGET },
});
