import { createFakeClock } from '@/dev/fakes/fakeClock';
import { FAKE_LOCALE } from '@/dev/fakes/fakeLocale';
import type { SyntheticRouteOptions } from '@/dev/fakes/syntheticRoute';
import { createFormatter } from '@/lib/format/formatter';
import { createTestJournal, insertSyntheticRoute } from '@/test/helpers/testJournal';

import { loadInsights } from '../insights';
import { getUnitRange } from '../periods';

export type WalkOptions = Partial<SyntheticRouteOptions>;

export const JANUARY = getUnitRange('month', Date.UTC(2027, 0, 1));
export const formatter = createFormatter(FAKE_LOCALE, 'km', createFakeClock());

/** Each walk is 840 m in 10 minutes, by default at 9:00 on consecutive days from 1 January 2027. */
export async function createJournalWithWalks(walks: WalkOptions[]) {
  const testJournal = await createTestJournal();
  for (const [index, options] of walks.entries()) {
    await insertSyntheticRoute(testJournal.journal, {
      id: `walk-${index}`,
      startedAt: Date.UTC(2027, 0, 1 + index, 9),
      ...options,
    });
  }
  return testJournal;
}

export async function loadJanuaryInsights(walks: WalkOptions[]) {
  const { journal } = await createJournalWithWalks(walks);
  return loadInsights(journal.database, JANUARY);
}
