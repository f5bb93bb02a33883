import { millisecondsInDay, millisecondsInWeek } from 'date-fns/constants';

import type { Formatter } from '@/lib/format/formatter';
import { getDayIndex, getMonthStartMs } from '@/lib/format/localTime';

export type PeriodKind = 'week' | 'month' | 'year' | 'all';
export type CalendarUnit = 'day' | 'week' | 'month' | 'year';

/** Whole days in local time (see localTime.ts). `endMs` is exclusive. */
export interface DateRange {
  startMs: number;
  endMs: number;
}

/** The calendar unit that contains `localTimeMs`. `firstWeekday` matters only for a week. */
export function getUnitRange(unit: CalendarUnit, localTimeMs: number, firstWeekday = 0): DateRange {
  const date = new Date(localTimeMs);
  const dayStartMs = getDayIndex(localTimeMs) * millisecondsInDay;
  switch (unit) {
    case 'day':
      return { startMs: dayStartMs, endMs: dayStartMs + millisecondsInDay };
    case 'week': {
      const startMs = dayStartMs - ((date.getUTCDay() - firstWeekday + 7) % 7) * millisecondsInDay;
      return { startMs, endMs: startMs + millisecondsInWeek };
    }
    case 'month':
      return { startMs: getMonthStartMs(localTimeMs), endMs: getMonthStartMs(localTimeMs, 1) };
    case 'year': {
      const year = date.getUTCFullYear();
      return { startMs: Date.UTC(year, 0), endMs: Date.UTC(year + 1, 0) };
    }
  }
}

/** The whole days from the earlier of two local times to the later. */
export function createDateRange(firstTimeMs: number, secondTimeMs: number): DateRange {
  return {
    startMs: getUnitRange('day', Math.min(firstTimeMs, secondTimeMs)).startMs,
    endMs: getUnitRange('day', Math.max(firstTimeMs, secondTimeMs)).endMs,
  };
}

export function isInRange(range: DateRange, localTimeMs: number): boolean {
  return range.startMs <= localTimeMs && localTimeMs < range.endMs;
}

/** Every calendar unit that overlaps `range`, in order. */
export function listUnitRanges(
  unit: CalendarUnit,
  range: DateRange,
  firstWeekday = 0,
): DateRange[] {
  const unitRanges: DateRange[] = [];
  for (let timeMs = range.startMs; timeMs < range.endMs; timeMs = unitRanges.at(-1)!.endMs) {
    unitRanges.push(getUnitRange(unit, timeMs, firstWeekday));
  }
  return unitRanges;
}

/** `4 Jan – 10 Jan 2027`, `28 Dec 2026 – 3 Jan 2027`, or one date for a single day. */
export function formatDateRange({ startMs, endMs }: DateRange, formatter: Formatter): string {
  const lastDayMs = endMs - millisecondsInDay;
  const dayOptions = { day: 'numeric', month: 'short' } as const;
  const lastDay = formatter.formatDate(lastDayMs, 0, { ...dayOptions, year: 'numeric' });
  if (lastDayMs === startMs) return lastDay;
  const isOneYear = isInRange(getUnitRange('year', startMs), lastDayMs);
  const firstDayOptions = isOneYear ? dayOptions : ({ ...dayOptions, year: 'numeric' } as const);
  return `${formatter.formatDate(startMs, 0, firstDayOptions)} – ${lastDay}`;
}

export function formatPeriod(kind: PeriodKind, range: DateRange, formatter: Formatter): string {
  switch (kind) {
    case 'month':
      return formatter.formatDate(range.startMs, 0, { month: 'long', year: 'numeric' });
    case 'year':
      return formatter.formatDate(range.startMs, 0, { year: 'numeric' });
    case 'week':
    case 'all':
      return formatDateRange(range, formatter);
  }
}
