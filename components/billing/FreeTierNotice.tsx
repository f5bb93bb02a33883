import { useCallback, type ReactElement } from 'react';

import { useServices } from '@/components/services/servicesContext';
import { useFormatter } from '@/components/services/useFormatter';
import { useJournalQuery } from '@/components/services/useJournalQuery';
import { useSettings } from '@/components/services/useSettings';
import { Banner } from '@/components/ui/Banner';
import { Text } from '@/components/ui/Text';
import { FREE_ROUTE_COUNT } from '@/lib/billing/freeTier';
import { countSavedRoutes } from '@/lib/routes/routeQueries';

import { usePaywall } from './PaywallProvider';

function RouteUsage(): ReactElement | null {
  const { database } = useServices().journal;
  const formatter = useFormatter();
  const { requestUnlock } = usePaywall();
  const routeCount = useJournalQuery(useCallback(() => countSavedRoutes(database), [database]));

  if (routeCount.status !== 'ready') return null;
  if (routeCount.data === 0) {
    return (
      <Text variant="supporting" color="onSurfaceVariant" align="center">
        Free: one route, up to 20 minutes
      </Text>
    );
  }
  return (
    <Banner
      tone="primary"
      icon="sparkles-outline"
      message={`${formatter.formatNumber(routeCount.data)} of ${FREE_ROUTE_COUNT} route used`}
      action={{ label: 'Unlock', onPress: () => requestUnlock('routes') }}
    />
  );
}

/** States the free limits before the first walk, and the routes used after it. */
export function FreeTierNotice(): ReactElement | null {
  return useSettings().fullUnlocked ? null : <RouteUsage />;
}
