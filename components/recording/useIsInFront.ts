import { useIsFocused } from 'expo-router';

import { useLifecycleState } from '@/components/services/useLifecycleState';

/** True while the calling screen is the top one and the app is not in the background. */
export function useIsInFront(): boolean {
  const isFocused = useIsFocused();
  return useLifecycleState() !== 'background' && isFocused;
}
