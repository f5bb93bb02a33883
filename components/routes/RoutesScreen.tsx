import { router } from 'expo-router';
import { useCallback, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { FreeTierNotice } from '@/components/billing/FreeTierNotice';
import { RecordingBar } from '@/components/recording/RecordingBar';
import { StartButton } from '@/components/recording/StartButton';
import { useRecorderStatus } from '@/components/recording/useRecorderState';
import { useServices } from '@/components/services/servicesContext';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { Screen, ScreenContent, ScreenFooter } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { listRoutesByMonth, type PageRequest } from '@/lib/routes/routeList';
import { PAGE_GUTTER, SPACING } from '@/lib/theme/metrics';

import { EmptyRoutesIllustration } from './EmptyRoutesIllustration';
import { RouteList } from './RouteList';
import { useRoutePages } from './useRoutePages';

export function RoutesScreen(): ReactElement {
  const { database } = useServices().journal;
  const isIdle = useRecorderStatus() === 'idle';
  const { query, loadNextPage } = useRoutePages(
    useCallback((request: PageRequest) => listRoutesByMonth(database, request), [database]),
  );
  const hasRoutes = query.status === 'ready' && query.data.length > 0;

  return (
    <Screen>
      <View style={styles.header}>
        <Text role="heading" variant="pageTitle" style={styles.title}>
          Routes
        </Text>
        {hasRoutes && (
          <>
            <IconButton
              icon="search-outline"
              label="Search"
              onPress={() => router.navigate('/search')}
            />
            <IconButton
              icon="stats-chart-outline"
              label="Insights"
              onPress={() => router.navigate('/insights')}
            />
          </>
        )}
        <IconButton
          icon="settings-outline"
          label="Settings"
          onPress={() => router.navigate('/settings')}
        />
      </View>
      {hasRoutes ? (
        <RouteList routes={query.data} onEndReached={loadNextPage} />
      ) : (
        <ScreenContent>
          {query.status === 'ready' ? (
            <EmptyState
              illustration={<EmptyRoutesIllustration />}
              title="No routes yet"
              message="Take a walk and note how it feels. It stays on this phone."
            />
          ) : (
            <QueryFallback query={query} />
          )}
        </ScreenContent>
      )}
      <ScreenFooter hasSurface={hasRoutes}>
        {isIdle && <FreeTierNotice />}
        {isIdle ? <StartButton /> : <RecordingBar />}
      </ScreenFooter>
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingTop: SPACING.lg,
    paddingBottom: SPACING.xs,
    paddingLeft: PAGE_GUTTER,
    paddingRight: SPACING.xs,
  },
  title: { flex: 1 },
});
