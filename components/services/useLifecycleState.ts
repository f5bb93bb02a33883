import { useSyncExternalStore } from 'react';

import type { LifecycleState } from '@/lib/device/appLifecycle';

import { useServices } from './servicesContext';

export function useLifecycleState(): LifecycleState {
  const { lifecycle } = useServices();
  return useSyncExternalStore(lifecycle.onChange, lifecycle.getState);
}
