import { createStore } from 'zustand/vanilla';

import type { AppLifecycle, LifecycleState } from '@/lib/device/appLifecycle';

export interface FakeAppLifecycle extends AppLifecycle {
  systemSettingsOpenCount: number;
  setState(state: LifecycleState): void;
}

export function createFakeAppLifecycle(): FakeAppLifecycle {
  const store = createStore<LifecycleState>(() => 'active');
  const lifecycle: FakeAppLifecycle = {
    systemSettingsOpenCount: 0,
    getState: store.getState,
    setState: store.setState,
    onChange: store.subscribe,
    async openSystemSettings() {
      lifecycle.systemSettingsOpenCount++;
    },
  };
  return lifecycle;
}
