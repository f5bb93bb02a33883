import { registerRootComponent } from 'expo';
import type { ReactElement } from 'react';

import { AppRoot, type AppRootProps } from './AppRoot';

const routeContext = require.context('../../app', true, /\.tsx$/);

/** The last step of every entry point. */
export function registerApp(props: Omit<AppRootProps, 'routeContext'>): void {
  registerRootComponent(function App(): ReactElement {
    return <AppRoot {...props} routeContext={routeContext} />;
  });
}
