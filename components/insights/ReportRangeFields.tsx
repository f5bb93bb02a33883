import { millisecondsInDay } from 'date-fns/constants';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useFormatter } from '@/components/services/useFormatter';
import { ChipGroup } from '@/components/ui/Chip';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { createDateRange, type DateRange } from '@/lib/insights/periods';
import { SPACING } from '@/lib/theme/metrics';

import { DateSheet } from './DateSheet';

const PRESET_DAY_COUNTS = [7, 14, 30];
const DATE_OPTIONS = { weekday: 'short', day: 'numeric', month: 'long', year: 'numeric' } as const;

interface ReportRangeFieldsProps {
  range: DateRange;
  today: DateRange;
  onChange(range: DateRange): void;
}

export function ReportRangeFields({
  range,
  today,
  onChange,
}: ReportRangeFieldsProps): ReactElement {
  const formatter = useFormatter();
  const [editedEnd, setEditedEnd] = useState<'first' | 'last' | null>(null);
  const lastDayMs = range.endMs - millisecondsInDay;
  const dayCount = (range.endMs - range.startMs) / millisecondsInDay;

  /** A date beyond the other end of the range takes that end with it. */
  function selectDay(dayMs: number): void {
    onChange(
      editedEnd === 'first'
        ? createDateRange(dayMs, Math.max(dayMs, lastDayMs))
        : createDateRange(Math.min(dayMs, range.startMs), dayMs),
    );
    setEditedEnd(null);
  }

  return (
    <View style={styles.fields}>
      <RowGroup title="Dates">
        <ListRow
          icon="calendar-clear-outline"
          title="From"
          subtitle={formatter.formatDate(range.startMs, 0, DATE_OPTIONS)}
          onPress={() => setEditedEnd('first')}
        />
        <ListRow
          icon="calendar-outline"
          title="To"
          subtitle={formatter.formatDate(lastDayMs, 0, DATE_OPTIONS)}
          onPress={() => setEditedEnd('last')}
        />
      </RowGroup>
      <ChipGroup
        label="Recent days"
        options={PRESET_DAY_COUNTS.map((count) => ({ value: count, label: `Last ${count} days` }))}
        selectedValue={range.endMs === today.endMs ? dayCount : 0}
        onSelect={(count) =>
          onChange({ startMs: today.endMs - count * millisecondsInDay, endMs: today.endMs })
        }
      />
      <DateSheet
        title={editedEnd === 'first' ? 'First day' : 'Last day'}
        isOpen={editedEnd !== null}
        onClose={() => setEditedEnd(null)}
        selectedMs={editedEnd === 'first' ? range.startMs : lastDayMs}
        highlightedRange={range}
        limits={{ startMs: 0, endMs: Math.max(today.endMs, range.endMs) }}
        onSelect={selectDay}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { gap: SPACING.xs },
});
