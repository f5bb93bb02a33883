import { act, renderHook } from '@testing-library/react-native';

import { ServicesContext } from '@/components/services/servicesContext';
import { deleteRoute } from '@/lib/routes/routeDeletion';
import { listRouteSummaries, ROUTE_PAGE_SIZE, type PageRequest } from '@/lib/routes/routeList';
import { flushPendingWork } from '@/test/helpers/renderApp';
import { createTestJournal, insertSyntheticRoute } from '@/test/helpers/testJournal';

import { useRoutePages } from '../useRoutePages';

const ROUTE_COUNT = 2 * ROUTE_PAGE_SIZE + 5;

async function renderRoutePages() {
  const { journal } = await createTestJournal();
  for (let index = 0; index < ROUTE_COUNT; index++) {
    await insertSyntheticRoute(journal, { id: `route-${index}`, pointCount: 2 });
  }
  const loadPage = jest.fn((request: PageRequest) => listRouteSummaries(journal.database, request));
  const { result } = renderHook(() => useRoutePages(loadPage), {
    wrapper: ({ children }) => <ServicesContext value={{ journal }}>{children}</ServicesContext>,
  });
  await flushPendingWork();
  return {
    loadPage,
    getRouteCount: () => result.current.query.data.length,
    loadNextPage: () => act(() => result.current.loadNextPage()),
    startLoadingNextPage: () => void result.current.loadNextPage(),
    async deleteFirstRoute() {
      await act(() => deleteRoute(journal, result.current.query.data[0].id));
      await flushPendingWork();
    },
  };
}

describe('useRoutePages', () => {
  it('holds as many routes after a deletion as before it', async () => {
    const { loadNextPage, deleteFirstRoute, getRouteCount } = await renderRoutePages();
    await loadNextPage();

    await deleteFirstRoute();

    expect(getRouteCount()).toBe(2 * ROUTE_PAGE_SIZE);
  });

  it('reaches the last route after a deletion overtook a page', async () => {
    const pages = await renderRoutePages();
    let resolvePage;
    pages.loadPage.mockReturnValueOnce(new Promise((resolve) => (resolvePage = resolve)));
    pages.startLoadingNextPage();
    await pages.deleteFirstRoute();
    await act(async () => resolvePage([]));

    await pages.loadNextPage();
    await pages.loadNextPage();

    expect(pages.getRouteCount()).toBe(ROUTE_COUNT - 1);
  });
});
