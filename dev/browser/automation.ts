import { router } from 'expo-router';
import { Dimensions } from 'react-native';

import { loadDemoJournal } from '@/dev/demo/demoJournal';
import { createSyntheticRoute, type SyntheticRouteOptions } from '@/dev/fakes/syntheticRoute';
import { commitJournalChange } from '@/lib/journal/journal';
import { insertRouteContent, type RouteContent } from '@/lib/routes/routeContent';
import type { AppServices } from '@/lib/services/appServices';

import { streetTilesEnabledStore } from './map/browserTiles';
import { previewDevice, setAllPermissions } from './previewDevice';
import { usePreviewState } from './previewState';
import { sendWatchCommand } from './previewWatch';
import { simulateWalk } from './walkSimulation';

/** Reaches the layouts that read `fontScale` and mount from now on. It does not scale text. */
function setFontScale(fontScale: number): void {
  Dimensions.get('window').fontScale = fontScale;
}

/** Gives end-to-end tests and screenshots the simulated phone, as `window.ambleline`. */
export function exposeAutomation(services: AppServices): void {
  const insertRoutes = (contents: RouteContent[]): Promise<void> =>
    commitJournalChange(services.journal, async (transaction) => {
      for (const content of contents) await insertRouteContent(transaction, content);
    });

  const ambleline = {
    services,
    device: previewDevice,
    router,
    previewState: usePreviewState,
    streetTilesEnabledStore,
    setAllPermissions,
    sendWatchCommand,
    insertRoutes,
    setFontScale,
    insertSyntheticRoutes: (options: SyntheticRouteOptions[]) =>
      insertRoutes(options.map(createSyntheticRoute)),
    loadDemoJournal: () => loadDemoJournal(services),
    simulateWalk: (durationS: number) => simulateWalk(previewDevice.location, durationS),
  };
  Object.assign(window, { ambleline });
}
