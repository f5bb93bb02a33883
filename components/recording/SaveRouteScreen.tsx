import { Stack } from 'expo-router';
import type { ReactElement } from 'react';

import { RouteLoader } from '@/components/routeDetails/RouteLoader';

import { SaveRouteForm } from './SaveRouteForm';
import { useLastRouteState } from './useLastRouteState';

/** A stopped route must be saved or discarded, so the screen cannot be swiped away. */
const SCREEN_OPTIONS = { gestureEnabled: false };

/** `useRecordingNavigation` opens this screen, and leaves it once the recorder is idle. */
export function SaveRouteScreen(): ReactElement {
  const state = useLastRouteState();
  return (
    <>
      <Stack.Screen options={SCREEN_OPTIONS} />
      {state?.status === 'stopped' && (
        <RouteLoader routeId={state.routeId}>
          {(details) => (
            <SaveRouteForm
              details={details}
              hasReachedTimeLimit={state.stopReason === 'timeLimit'}
            />
          )}
        </RouteLoader>
      )}
    </>
  );
}
