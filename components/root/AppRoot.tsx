import Ionicons from '@expo/vector-icons/Ionicons';
import { BarlowCondensed_600SemiBold } from '@expo-google-fonts/barlow-condensed/600SemiBold';
import { loadAsync as loadFonts } from 'expo-font';
import { ExpoRoot } from 'expo-router';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useCallback, useEffect, type ComponentProps, type ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import {
  ServicesContext,
  type DeviceViews,
  type Services,
} from '@/components/services/servicesContext';
import { EmptyState } from '@/components/ui/EmptyState';
import { createThemedStyles } from '@/components/ui/theme';
import { useAsyncQuery } from '@/components/ui/useAsyncQuery';
import { getUserMessage } from '@/lib/errors/appError';
import type { AppServices } from '@/lib/services/appServices';
import { DISPLAY_FONT_FAMILY } from '@/lib/theme/typography';

export interface AppRootProps {
  loadServices(): Promise<AppServices>;
  views: DeviceViews;
  /** The modules of `app/`. */
  routeContext: ComponentProps<typeof ExpoRoot>['context'];
}

/** Opens the journal and the fonts, then renders the screens with the services in context. */
export function AppRoot({ loadServices, views, routeContext }: AppRootProps): ReactElement {
  const styles = useStyles();
  const launch = useAsyncQuery(
    useCallback(async (): Promise<Services> => {
      await loadFonts({ [DISPLAY_FONT_FAMILY]: BarlowCondensed_600SemiBold, ...Ionicons.font });
      return { ...(await loadServices()), views };
    }, [loadServices, views]),
  );

  useEffect(() => {
    if (launch.status !== 'loading') hideSplashScreen();
  }, [launch.status]);

  return (
    <GestureHandlerRootView style={styles.root}>
      <StatusBar style="auto" />
      {launch.status === 'error' && (
        <EmptyState
          icon="alert-circle-outline"
          tone="error"
          title="Your journal did not open"
          message={getUserMessage(launch.error, 'databaseUnavailable')}
          action={{ label: 'Try again', onPress: launch.retry }}
        />
      )}
      {launch.status === 'ready' && (
        <ServicesContext value={launch.data}>
          <ExpoRoot context={routeContext} />
        </ServicesContext>
      )}
    </GestureHandlerRootView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  root: { flex: 1, backgroundColor: colors.background },
}));
