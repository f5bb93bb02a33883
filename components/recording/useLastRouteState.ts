import { useState } from 'react';

import type { UnfinishedRouteState } from '@/lib/recording/recorderState';

import { useRecorderState } from './useRecorderState';

/** Keeps the last state once the recorder is idle, so that a screen stays whole while it leaves. */
export function useLastRouteState(): UnfinishedRouteState | null {
  const state = useRecorderState();
  const [lastState, setLastState] = useState<UnfinishedRouteState | null>(null);
  if (state.status !== 'idle' && state !== lastState) setLastState(state);
  return state.status === 'idle' ? lastState : state;
}
