import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { useServices } from '@/components/services/servicesContext';
import { useFormatter } from '@/components/services/useFormatter';
import { Emoji } from '@/components/ui/Emoji';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { createThemedStyles } from '@/components/ui/theme';
import type { Formatter } from '@/lib/format/formatter';
import { getCurrentLocalTimeMs } from '@/lib/format/localTime';
import type { CalendarCell, CellUnit } from '@/lib/insights/moodCalendar';
import { isInRange } from '@/lib/insights/periods';
import { RADIUS, SPACING } from '@/lib/theme/metrics';

import { MAX_CELL_FONT_SCALE } from './DayGrid';

export const CELL_DATE_OPTIONS = {
  day: { weekday: 'long', day: 'numeric', month: 'long' },
  month: { month: 'long', year: 'numeric' },
  year: { year: 'numeric' },
} as const;

function describeCell(
  { range, walks, mood }: CalendarCell,
  unit: CellUnit,
  formatter: Formatter,
): string {
  const date = formatter.formatDate(range.startMs, 0, CELL_DATE_OPTIONS[unit]);
  const moodText = mood ? `, mostly ${mood.name}` : '';
  return `${date}: ${formatter.formatCount(walks.length, 'walk')}${moodText}`;
}

function CellSymbol({ mood }: Pick<CalendarCell, 'mood'>): ReactElement {
  if (mood) return <Emoji emoji={mood.emoji} size={26} />;
  return <Icon name="footsteps" size={20} color="onPrimaryContainer" />;
}

interface CellProps {
  cell: CalendarCell;
  onPress(): void;
}

export function DayCell({ cell, onPress }: CellProps): ReactElement {
  const styles = useStyles();
  const formatter = useFormatter();
  const isToday = isInRange(cell.range, getCurrentLocalTimeMs(useServices().clock));
  if (cell.walks.length === 0) {
    return (
      <View aria-hidden style={styles.day}>
        <Text
          variant={isToday ? 'supportingStrong' : 'supporting'}
          color={isToday ? 'onPrimaryContainer' : 'onSurfaceSubtle'}
          maxFontSizeMultiplier={MAX_CELL_FONT_SCALE}
        >
          {new Date(cell.range.startMs).getUTCDate()}
        </Text>
      </View>
    );
  }
  return (
    <Pressable
      role="button"
      aria-label={describeCell(cell, 'day', formatter)}
      onPress={onPress}
      style={({ pressed }) => [styles.day, pressed && styles.pressed]}
    >
      <CellSymbol mood={cell.mood} />
    </Pressable>
  );
}

export function PeriodCell({
  cell,
  unit,
  onPress,
}: CellProps & { unit: 'month' | 'year' }): ReactElement {
  const styles = useStyles();
  const formatter = useFormatter();
  const hasWalks = cell.walks.length > 0;
  const nameOptions = unit === 'month' ? ({ month: 'short' } as const) : CELL_DATE_OPTIONS.year;
  return (
    <View style={styles.periodCell}>
      <Pressable
        role="button"
        aria-label={describeCell(cell, unit, formatter)}
        disabled={!hasWalks}
        onPress={onPress}
        style={({ pressed }) => [
          styles.period,
          hasWalks && styles.walkedPeriod,
          pressed && styles.pressed,
        ]}
      >
        <Text
          variant="labelStrong"
          color={hasWalks ? 'onSurface' : 'onSurfaceSubtle'}
          maxFontSizeMultiplier={MAX_CELL_FONT_SCALE}
        >
          {formatter.formatDate(cell.range.startMs, 0, nameOptions)}
        </Text>
        {hasWalks && (
          <>
            <CellSymbol mood={cell.mood} />
            <Text
              variant="label"
              color="onSurfaceVariant"
              align="center"
              maxFontSizeMultiplier={MAX_CELL_FONT_SCALE}
            >
              {formatter.formatCount(cell.walks.length, 'walk')}
            </Text>
          </>
        )}
      </Pressable>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  day: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.md },
  periodCell: { flexGrow: 1, flexBasis: '25%', padding: 3 },
  period: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: 90,
    gap: SPACING.xxs,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.sm,
    borderWidth: 1,
    borderColor: colors.outlineVariant,
  },
  walkedPeriod: { backgroundColor: colors.surfaceVariant },
  pressed: { backgroundColor: colors.surfaceActive },
}));
