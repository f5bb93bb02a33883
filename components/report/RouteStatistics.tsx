import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useFormatter } from '@/components/services/useFormatter';
import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import { StatisticsRow } from '@/components/ui/StatisticsRow';
import { buildRouteStatistics } from '@/lib/report/routeStatistics';
import type { RouteTotals } from '@/lib/routes/route';
import { SPACING } from '@/lib/theme/metrics';

/** A card with a route's six figures. */
export function RouteStatistics({ route }: { route: RouteTotals }): ReactElement {
  const statistics = buildRouteStatistics(route, useFormatter());
  return (
    <Card style={styles.card}>
      <StatisticsRow statistics={statistics.slice(0, 3)} />
      <Divider style={styles.divider} />
      <StatisticsRow statistics={statistics.slice(3)} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm, paddingVertical: SPACING.md, paddingHorizontal: 0 },
  divider: { marginHorizontal: SPACING.lg },
});
