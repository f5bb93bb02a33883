import { FlashList } from '@shopify/flash-list';
import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { RouteListEntry, RouteSummary } from '@/lib/routes/routeList';
import { SPACING } from '@/lib/theme/metrics';

import { DeleteRouteSheet } from './DeleteRouteSheet';
import { MonthHeader } from './MonthHeader';
import { SwipeableRoute } from './SwipeableRoute';

interface ListItem {
  type: 'latest' | 'month' | 'route';
  route: RouteListEntry;
}

/** The newest route as a card, then the others under their months. */
function buildListItems(routes: readonly RouteListEntry[]): ListItem[] {
  return routes.flatMap((route, index): ListItem[] => {
    if (index === 0) return [{ type: 'latest', route }];
    const startsMonth = index === 1 || routes[index - 1]?.monthStartMs !== route.monthStartMs;
    const item: ListItem = { type: 'route', route };
    return startsMonth ? [{ type: 'month', route }, item] : [item];
  });
}

interface RouteListProps {
  routes: readonly RouteListEntry[];
  onEndReached(): void;
}

export function RouteList({ routes, onEndReached }: RouteListProps): ReactElement {
  const items = useMemo(() => buildListItems(routes), [routes]);
  const [routeToDelete, setRouteToDelete] = useState<RouteSummary | null>(null);
  return (
    <>
      <FlashList
        data={items}
        keyExtractor={({ type, route }) => `${type}-${route.id}`}
        getItemType={({ type }) => type}
        renderItem={({ item: { type, route } }) =>
          type === 'month' ? (
            <MonthHeader monthStartMs={route.monthStartMs} monthTotals={route.monthTotals} />
          ) : (
            <SwipeableRoute
              route={route}
              isLatest={type === 'latest'}
              onDelete={setRouteToDelete}
            />
          )
        }
        // Otherwise a newly saved route is inserted above the visible area.
        maintainVisibleContentPosition={{ disabled: true }}
        onEndReached={onEndReached}
        onEndReachedThreshold={1}
        contentContainerStyle={styles.content}
      />
      <DeleteRouteSheet route={routeToDelete} onClose={() => setRouteToDelete(null)} />
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: SPACING.xs, paddingBottom: SPACING.xl },
});
