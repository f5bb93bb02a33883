import { useIsFocused } from 'expo-router';
import { useStore } from 'zustand';

import { useServices } from '@/components/services/servicesContext';
import { useLifecycleState } from '@/components/services/useLifecycleState';

/** True while the calling screen is the top one, and the app is neither locked nor in the background. */
export function useIsInFront(): boolean {
  const isFocused = useIsFocused();
  const { isLocked } = useStore(useServices().appLock.store);
  return useLifecycleState() !== 'background' && isFocused && !isLocked;
}
