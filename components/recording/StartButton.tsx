import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { usePaywall } from '@/components/billing/PaywallProvider';
import { useServices } from '@/components/services/servicesContext';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { useAsyncAction } from '@/components/ui/useAsyncAction';
import { canAddRoute } from '@/lib/billing/freeTier';
import { findLocationProblem } from '@/lib/recording/locationService';
import { countSavedRoutes } from '@/lib/routes/routeQueries';

import type { BlockingLocationProblem } from './locationProblems';
import { LocationProblemSheet } from './LocationProblemSheet';

/** Checks the route limit, then location access, then starts a recording and opens it. */
export function StartButton(): ReactElement {
  const { journal, settings, location, lifecycle, recorder } = useServices();
  const { requestUnlock } = usePaywall();
  const [problem, setProblem] = useState<BlockingLocationProblem | null>(null);

  async function startRecording(): Promise<void> {
    if (await recorder.start()) router.push('/recording');
  }

  async function checkAndStartRecording(): Promise<void> {
    const savedRouteCount = await countSavedRoutes(journal.database);
    const hasRoom = canAddRoute(settings.store.getState(), savedRouteCount);
    if (!hasRoom && !(await requestUnlock('routes'))) return;
    if ((await location.getAccess()).foreground === 'undetermined') {
      await location.requestForegroundPermission();
    }
    const foundProblem = findLocationProblem(await location.getAccess());
    if (foundProblem === null || foundProblem === 'foregroundOnly') await startRecording();
    else setProblem(foundProblem);
  }

  const action = useAsyncAction((step: () => Promise<void>) => {
    setProblem(null);
    return step();
  }, 'writeFailed');

  return (
    <>
      {action.errorMessage && <Banner tone="error" message={action.errorMessage} />}
      <Button
        label="Start"
        icon="walk-outline"
        isBusy={action.isRunning}
        onPress={() => action.run(checkAndStartRecording)}
      />
      <LocationProblemSheet
        problem={problem}
        onOpenSettings={() => action.run(lifecycle.openSystemSettings)}
        onStartWithoutTrack={() => action.run(startRecording)}
        onClose={() => setProblem(null)}
      />
    </>
  );
}
