import { createTestJournal, insertSyntheticRoute } from '@/test/helpers/testJournal';

import { listRoutesByMonth } from '../routeList';

const FIRST_PAGE = { limit: 30 };

describe('listRoutesByMonth', () => {
  it('lists the newest route first', async () => {
    const { journal } = await createTestJournal();
    await insertSyntheticRoute(journal, { id: 'old', startedAt: Date.UTC(2027, 0, 1) });
    await insertSyntheticRoute(journal, { id: 'new', startedAt: Date.UTC(2027, 0, 2) });

    const routes = await listRoutesByMonth(journal.database, FIRST_PAGE);

    expect(routes.map(({ id }) => id)).toEqual(['new', 'old']);
  });

  it('continues a page between routes that share a start time', async () => {
    const { journal } = await createTestJournal();
    for (const id of ['a', 'b', 'c']) await insertSyntheticRoute(journal, { id });

    const firstPage = await listRoutesByMonth(journal.database, { limit: 2 });
    const secondPage = await listRoutesByMonth(journal.database, { after: firstPage[1], limit: 2 });

    expect([...firstPage, ...secondPage].map(({ id }) => id)).toEqual(['c', 'b', 'a']);
  });

  it('totals the whole month, beyond the page', async () => {
    const { journal } = await createTestJournal();
    for (const id of ['a', 'b']) await insertSyntheticRoute(journal, { id });
    await insertSyntheticRoute(journal, { id: 'december', startedAt: Date.UTC(2026, 11, 31) });

    const [route] = await listRoutesByMonth(journal.database, { limit: 1 });

    expect(route.monthTotals).toEqual({ routeCount: 2, distanceM: expect.closeTo(1680, 0) });
  });

  it('files a route under the month of its own UTC offset', async () => {
    const { journal } = await createTestJournal();
    const startedAt = Date.UTC(2026, 11, 31, 19);
    await insertSyntheticRoute(journal, { id: 'a', startedAt, utcOffsetMinutes: 13 * 60 });

    const [route] = await listRoutesByMonth(journal.database, FIRST_PAGE);

    expect(route.monthStartMs).toBe(Date.UTC(2027, 0));
  });

  it.each([
    ['the most frequent mood', ['😟', '😟', '😌'], '😟'],
    ['the latest mood on a tie', ['😌', '😟', '😟', '😌'], '😌'],
    ['nothing without moods', [], null],
  ])('summarises a route by %s', async (_, moods, expectedEmoji) => {
    const { journal } = await createTestJournal();
    await insertSyntheticRoute(journal, { id: 'a', moods });

    const [route] = await listRoutesByMonth(journal.database, FIRST_PAGE);

    expect(route.summaryEmoji).toBe(expectedEmoji);
  });
});
