import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RouteThumbnail } from '@/components/map/RouteThumbnail';
import { useFormatter } from '@/components/services/useFormatter';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { formatDuration } from '@/lib/format/durations';
import type { GpxImportResult } from '@/lib/gpxImport/gpxImport';
import { getTotalDurationS, parseThumbnailRuns, type Route } from '@/lib/routes/route';
import { SPACING } from '@/lib/theme/metrics';

const MAX_LISTED_ROUTE_COUNT = 3;

function RouteSummary({ route }: { route: Route }): ReactElement {
  const formatter = useFormatter();
  const details = [
    formatter.formatRelativeDate(route.startedAt, route.utcOffsetMinutes),
    formatter.formatDistance(route.distanceM),
    formatDuration(getTotalDurationS(route)),
  ];
  return (
    <View style={styles.route}>
      <RouteThumbnail runs={parseThumbnailRuns(route)} />
      <View style={styles.routeText}>
        <Text variant="rowTitle" numberOfLines={2}>
          {route.title}
        </Text>
        <Text variant="supporting" color="onSurfaceVariant">
          {details.join(' · ')}
        </Text>
      </View>
    </View>
  );
}

interface ImportSummaryProps {
  result: GpxImportResult;
  onClose(): void;
}

export function ImportSummary({ result, onClose }: ImportSummaryProps): ReactElement {
  const { addedRoutes, existingRoutes, noteCount, untimedPointCount } = result;
  const { formatCount } = useFormatter();
  const hasAddedRoutes = addedRoutes.length > 0;
  const routes = hasAddedRoutes ? addedRoutes : existingRoutes;
  const unlistedCount = routes.length - MAX_LISTED_ROUTE_COUNT;
  const remarks = [
    unlistedCount > 0 && `And ${formatCount(unlistedCount, 'more walk')}.`,
    !hasAddedRoutes && 'You have this already, so nothing was added.',
    hasAddedRoutes &&
      existingRoutes.length > 0 &&
      `Skipped ${formatCount(existingRoutes.length, 'walk')} that you have already.`,
    noteCount > 0 && `Added ${formatCount(noteCount, 'note')} from the places named in the file.`,
  ].filter(Boolean);

  function openRoutes(): void {
    onClose();
    if (routes.length === 1) router.push(`/route/${routes[0]!.id}`);
    else router.dismissTo('/');
  }

  return (
    <>
      {routes.slice(0, MAX_LISTED_ROUTE_COUNT).map((route, index) => (
        <RouteSummary key={index} route={route} />
      ))}
      {remarks.length > 0 && <Text color="onSurfaceVariant">{remarks.join(' ')}</Text>}
      {hasAddedRoutes && untimedPointCount > 0 && (
        <Banner
          tone="warning"
          message={`Part of this file has no times, so it was left out (${formatCount(untimedPointCount, 'point')}).`}
        />
      )}
      <Button label={routes.length === 1 ? 'Open walk' : 'Go to Routes'} onPress={openRoutes} />
    </>
  );
}

const styles = StyleSheet.create({
  route: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  routeText: { flex: 1 },
});
