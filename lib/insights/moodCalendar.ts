import { bisector } from 'd3-array';

import type { Mood } from '@/lib/attachments/moods';

import { countWalkMoods, type Insights } from './insights';
import { listUnitRanges, type DateRange, type PeriodKind } from './periods';
import type { Walk } from './walkQueries';

export const CELL_UNITS = { week: 'day', month: 'day', year: 'month', all: 'year' } as const;

const startBisector = bisector((walk: Walk) => walk.localStartedAt);

export type CellUnit = (typeof CELL_UNITS)[PeriodKind];

export interface CalendarCell {
  range: DateRange;
  walks: Walk[];
  /** The most frequent mood of `walks`, and the latest on a tie. */
  mood: Mood | null;
}

/** One cell for each day of a week or month, each month of a year, or each year of the journal. */
export function buildCalendarCells(
  { range, walks }: Pick<Insights, 'range' | 'walks'>,
  kind: PeriodKind,
): CalendarCell[] {
  return listUnitRanges(CELL_UNITS[kind], range).map((cellRange) => {
    const cellWalks = walks.slice(
      startBisector.left(walks, cellRange.startMs),
      startBisector.left(walks, cellRange.endMs),
    );
    return { range: cellRange, walks: cellWalks, mood: countWalkMoods(cellWalks)[0]?.mood ?? null };
  });
}
