import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useServices } from '@/components/services/servicesContext';
import { useFormatter } from '@/components/services/useFormatter';
import { Text } from '@/components/ui/Text';
import { getCurrentLocalTimeMs } from '@/lib/format/localTime';
import type { RouteListEntry } from '@/lib/routes/routeList';
import { PAGE_GUTTER, SPACING } from '@/lib/theme/metrics';

export function MonthHeader({
  monthStartMs,
  monthTotals,
}: Pick<RouteListEntry, 'monthStartMs' | 'monthTotals'>): ReactElement {
  const formatter = useFormatter();
  const currentYear = new Date(getCurrentLocalTimeMs(useServices().clock)).getUTCFullYear();
  const isCurrentYear = new Date(monthStartMs).getUTCFullYear() === currentYear;
  const year = isCurrentYear ? undefined : 'numeric';
  return (
    <View style={styles.header}>
      <Text role="heading" variant="section">
        {formatter.formatDate(monthStartMs, 0, { month: 'long', year })}
      </Text>
      <Text variant="supporting" color="onSurfaceVariant">
        {formatter.formatCount(monthTotals.routeCount, 'walk')} ·{' '}
        {formatter.formatDistance(monthTotals.distanceM)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
    paddingHorizontal: PAGE_GUTTER,
    paddingTop: 20,
  },
});
