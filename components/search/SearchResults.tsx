import { FlashList } from '@shopify/flash-list';
import { useCallback, type ReactElement } from 'react';

import { RouteListItem } from '@/components/routes/RouteListItem';
import { useRoutePages } from '@/components/routes/useRoutePages';
import { useServices } from '@/components/services/servicesContext';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { ScreenContent } from '@/components/ui/Screen';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import { useBottomPadding } from '@/components/ui/useBottomPadding';
import type { PageRequest } from '@/lib/routes/routeList';
import { searchRoutes, type SearchQuery } from '@/lib/routes/routeSearch';

const NO_RESULTS_TITLE = 'No walks found';

export function SearchResults({ text, emoji }: SearchQuery): ReactElement {
  const { database } = useServices().journal;
  const paddingBottom = useBottomPadding();
  const { query, loadNextPage } = useRoutePages(
    useCallback(
      (request: PageRequest) => searchRoutes(database, { text, emoji }, request),
      [database, text, emoji],
    ),
  );
  const isEmpty = query.status === 'ready' && query.data.length === 0;
  useAnnouncement(isEmpty ? NO_RESULTS_TITLE : null);

  if (query.status !== 'ready') return <QueryFallback query={query} />;
  if (isEmpty) {
    return (
      <ScreenContent>
        <EmptyState
          icon="search-outline"
          title={NO_RESULTS_TITLE}
          message={emoji ? 'Try another word, or another mood.' : 'Try another word, or fewer.'}
        />
      </ScreenContent>
    );
  }
  return (
    <FlashList
      data={query.data}
      keyExtractor={(route) => route.id}
      renderItem={({ item }) => <RouteListItem route={item} excerpt={item.excerpt} />}
      maintainVisibleContentPosition={{ disabled: true }}
      onEndReached={loadNextPage}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={{ paddingBottom }}
    />
  );
}
