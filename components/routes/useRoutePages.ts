import { useCallback, useRef, useState } from 'react';

import { useJournalQuery } from '@/components/services/useJournalQuery';
import { showToast } from '@/components/ui/Toast';
import type { QueryState } from '@/components/ui/useAsyncQuery';
import { getUserMessage } from '@/lib/errors/appError';
import type { Route } from '@/lib/routes/route';
import { ROUTE_PAGE_SIZE, type PageRequest } from '@/lib/routes/routeList';

interface LoadedPages<Entry> {
  entries: Entry[];
  hasNextPage: boolean;
}

interface RoutePages<Entry> {
  query: QueryState<Entry[]>;
  loadNextPage(): Promise<void>;
}

/**
 * Loads a list of routes a page at a time. After a change to the journal it reloads as many as it
 * held, so that the list keeps its scroll position. Memoize `loadPage` with `useCallback`.
 */
export function useRoutePages<Entry extends Route>(
  loadPage: (request: PageRequest) => Promise<Entry[]>,
): RoutePages<Entry> {
  const reloadLimitRef = useRef(ROUTE_PAGE_SIZE);
  const query = useJournalQuery(
    useCallback(async (): Promise<LoadedPages<Entry>> => {
      const limit = reloadLimitRef.current;
      const entries = await loadPage({ limit });
      return { entries, hasNextPage: entries.length === limit };
    }, [loadPage]),
  );
  const [extension, setExtension] = useState<{
    base: LoadedPages<Entry>;
    pages: LoadedPages<Entry>;
  } | null>(null);

  if (query.status !== 'ready') return { query, loadNextPage: async () => {} };
  const base = query.data;
  const { entries, hasNextPage } = extension?.base === base ? extension.pages : base;

  async function loadNextPage(): Promise<void> {
    if (!hasNextPage) return;
    try {
      const page = await loadPage({ after: entries.at(-1), limit: ROUTE_PAGE_SIZE });
      reloadLimitRef.current = entries.length + ROUTE_PAGE_SIZE;
      const pages = {
        entries: [...entries, ...page],
        hasNextPage: page.length === ROUTE_PAGE_SIZE,
      };
      setExtension({ base, pages });
    } catch (error) {
      showToast(getUserMessage(error, 'readFailed'), 'error');
    }
  }

  return { query: { status: 'ready', data: entries }, loadNextPage };
}
