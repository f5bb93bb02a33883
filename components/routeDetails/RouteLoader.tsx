import { useCallback, useState, type ReactElement } from 'react';

import { useServices } from '@/components/services/servicesContext';
import { useJournalQuery } from '@/components/services/useJournalQuery';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { navigateBack, Screen, ScreenHeader } from '@/components/ui/Screen';
import { useAsyncQuery } from '@/components/ui/useAsyncQuery';
import { getMessageForCode } from '@/lib/errors/appError';
import { loadRouteTrack, type RouteTrack } from '@/lib/report/routeTrack';
import {
  loadRouteWithAttachments,
  type RouteWithAttachments,
} from '@/lib/report/routeWithAttachments';

export interface RouteDetails extends RouteWithAttachments {
  track: RouteTrack;
}

interface RouteLoaderProps {
  routeId: string;
  children(details: RouteDetails): ReactElement;
}

/**
 * Renders a page for a route that is loading, unknown or unreadable, and `children` otherwise. The
 * track loads once; the route and its attachments reload after every change to the journal.
 */
export function RouteLoader({ routeId, children }: RouteLoaderProps): ReactElement {
  const { database } = useServices().journal;
  const routeQuery = useJournalQuery(
    useCallback(() => loadRouteWithAttachments(database, routeId), [database, routeId]),
  );
  const trackQuery = useAsyncQuery(
    useCallback(() => loadRouteTrack(database, routeId), [database, routeId]),
  );

  // A route that was deleted from this screen stays on it until the screen has slid away.
  const [lastLoaded, setLastLoaded] = useState<RouteWithAttachments | null>(null);
  if (routeQuery.status === 'ready' && routeQuery.data && routeQuery.data !== lastLoaded) {
    setLastLoaded(routeQuery.data);
  }

  function renderFallback(): ReactElement {
    if (routeQuery.status !== 'ready') return <QueryFallback query={routeQuery} />;
    if (routeQuery.data && trackQuery.status !== 'ready') {
      return <QueryFallback query={trackQuery} />;
    }
    return (
      <EmptyState
        icon="map-outline"
        tone="neutral"
        title="Route not found"
        message={getMessageForCode('routeNotFound')}
        action={{ label: 'Go back', onPress: navigateBack }}
      />
    );
  }

  if (lastLoaded && routeQuery.status === 'ready' && trackQuery.status === 'ready') {
    return children({ ...lastLoaded, track: trackQuery.data });
  }
  return (
    <Screen>
      <ScreenHeader />
      {renderFallback()}
    </Screen>
  );
}
