import { AppState, Linking } from 'react-native';

import type { AppLifecycle, LifecycleState } from '@/lib/device/appLifecycle';

function getState(): LifecycleState {
  const state = AppState.currentState;
  return state === 'active' || state === 'inactive' ? state : 'background';
}

export const nativeAppLifecycle: AppLifecycle = {
  getState,
  onChange(listener) {
    const subscription = AppState.addEventListener('change', () => listener(getState()));
    return () => subscription.remove();
  },
  openSystemSettings: () => Linking.openSettings(),
};
