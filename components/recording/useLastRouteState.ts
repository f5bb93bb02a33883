import { useState } from 'react';

import { useLifecycleState } from '@/components/services/useLifecycleState';
import type { UnfinishedRouteState } from '@/lib/recording/recorderState';

import { useRecorderState } from './useRecorderState';

/**
 * Keeps the last state once the recorder is idle, so that a screen stays whole while it leaves, and
 * while the app is in the background, so that a walk in a pocket redraws no map.
 */
export function useLastRouteState(): UnfinishedRouteState | null {
  const state = useRecorderState();
  const isInBackground = useLifecycleState() === 'background';
  const [lastState, setLastState] = useState<UnfinishedRouteState | null>(null);
  if (state.status === 'idle') {
    // The watch may have stopped and saved the route while the app was in the background.
    if (lastState && lastState.status !== 'stopped')
      setLastState({ ...lastState, status: 'stopped' });
    return lastState;
  }
  if (isInBackground && lastState) return lastState;
  if (state !== lastState) setLastState(state);
  return state;
}
