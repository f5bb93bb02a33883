import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactElement } from 'react';

import { AppRoot, type AppRootProps } from './AppRoot';

const routeContext = require.context('../../app', true, /\.tsx$/);

/** The last step of every entry point. */
export function registerApp(props: Omit<AppRootProps, 'routeContext'>): void {
  // Otherwise the root's first, empty frame hides the splash screen before the journal is open.
  void preventAutoHideAsync();
  registerRootComponent(function App(): ReactElement {
    return <AppRoot {...props} routeContext={routeContext} />;
  });
}
