import { useState, type ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { useFormatter } from '@/components/services/useFormatter';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { createThemedStyles } from '@/components/ui/theme';
import { formatPeriod, getUnitRange, isInRange, type DateRange } from '@/lib/insights/periods';
import { RADIUS, SPACING } from '@/lib/theme/metrics';

import { DayGrid, MAX_CELL_FONT_SCALE } from './DayGrid';
import { PeriodStepper } from './PeriodStepper';

interface DatePickerProps {
  /** A local time in the selected day. */
  selectedMs: number;
  /** Tinted, to show the range that the date belongs to. */
  highlightedRange: DateRange;
  limits: DateRange;
  onSelect(dayStartMs: number): void;
}

function DatePicker({
  selectedMs,
  highlightedRange,
  limits,
  onSelect,
}: DatePickerProps): ReactElement {
  const styles = useStyles();
  const formatter = useFormatter();
  const [month, setMonth] = useState(getUnitRange('month', selectedMs));

  function renderDay(day: DateRange): ReactElement {
    const isSelected = isInRange(day, selectedMs);
    const isDisabled = day.startMs >= limits.endMs;
    return (
      <Pressable
        role="radio"
        aria-label={formatter.formatDate(day.startMs, 0, { dateStyle: 'long' })}
        aria-checked={isSelected}
        disabled={isDisabled}
        onPress={() => onSelect(day.startMs)}
        style={({ pressed }) => [
          styles.day,
          isInRange(highlightedRange, day.startMs) && styles.highlighted,
          pressed && styles.pressed,
          isSelected && styles.selected,
          isDisabled && styles.disabled,
        ]}
      >
        <Text
          variant="supportingStrong"
          color={isSelected ? 'onPrimary' : 'onSurface'}
          maxFontSizeMultiplier={MAX_CELL_FONT_SCALE}
        >
          {new Date(day.startMs).getUTCDate()}
        </Text>
      </Pressable>
    );
  }

  return (
    <View style={styles.picker}>
      <PeriodStepper
        kind="month"
        title={formatPeriod('month', month, formatter)}
        range={month}
        limits={limits}
        onStep={(localTimeMs) => setMonth(getUnitRange('month', localTimeMs))}
      />
      <DayGrid range={month} renderDay={renderDay} />
    </View>
  );
}

interface DateSheetProps extends DatePickerProps {
  title: string;
  isOpen: boolean;
  onClose(): void;
}

export function DateSheet({
  title,
  isOpen,
  onClose,
  ...pickerProps
}: DateSheetProps): ReactElement {
  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={title}>
      <DatePicker {...pickerProps} />
    </Sheet>
  );
}

const useStyles = createThemedStyles((colors) => ({
  // The height of a six-week month, so that the arrows stay under the thumb from month to month.
  picker: { minHeight: 334, gap: SPACING.xs },
  day: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.md,
    borderWidth: 2,
    borderColor: colors.surface,
  },
  highlighted: { backgroundColor: colors.primaryContainer },
  selected: { backgroundColor: colors.primary },
  pressed: { backgroundColor: colors.surfaceActive },
  disabled: { opacity: 0.35 },
}));
