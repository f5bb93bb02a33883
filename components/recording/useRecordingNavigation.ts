import { router, usePathname } from 'expo-router';
import { useEffect } from 'react';
import { create } from 'zustand';

import { useServices } from '@/components/services/servicesContext';
import { useHasOpenSheet } from '@/components/ui/Sheet';
import { isActiveStatus, type RecorderState } from '@/lib/recording/recorderState';

import { useRecorderStatus } from './useRecorderState';

const TIME_CHECK_INTERVAL_MS = 1000;

const useIsNavigationHeld = create(() => false);

/** Keeps the current screen while `isHeld`, even if the route stops: its camera may be open. */
export function useNavigationHold(isHeld: boolean): void {
  useEffect(() => {
    if (!isHeld) return undefined;
    useIsNavigationHeld.setState(true);
    return () => useIsNavigationHeld.setState(false);
  }, [isHeld]);
}

function navigateForState(state: RecorderState, pathname: string): void {
  if (state.status === 'stopped') {
    if (pathname === '/recording') router.replace('/save-route');
    else if (pathname !== '/save-route') router.push('/save-route');
    return;
  }
  if (isActiveStatus(state.status)) {
    if (pathname === '/save-route') router.replace('/recording');
    return;
  }
  if (pathname !== '/save-route' && pathname !== '/recording') return;
  router.dismissTo('/');
  if (state.status === 'idle' && state.savedRouteId) router.push(`/route/${state.savedRouteId}`);
}

/**
 * Makes the screen follow the recorder, whether the phone, the watch or the time limit changed it:
 * Save Route once a route has stopped, then its details or Routes. Call it once, in the root layout.
 */
export function useRecordingNavigation(): void {
  const { recorder } = useServices();
  const status = useRecorderStatus();
  const pathname = usePathname();
  const isHeld = useIsNavigationHeld();
  const hasOpenSheet = useHasOpenSheet();

  useEffect(() => {
    // An open sheet may hold a half-written note.
    if (!isHeld && !hasOpenSheet) navigateForState(recorder.store.getState(), pathname);
  }, [recorder, status, pathname, isHeld, hasOpenSheet]);

  const isActive = isActiveStatus(status);
  useEffect(() => {
    if (!isActive) return undefined;
    const interval = setInterval(recorder.checkTime, TIME_CHECK_INTERVAL_MS);
    return () => clearInterval(interval);
  }, [recorder, isActive]);
}
