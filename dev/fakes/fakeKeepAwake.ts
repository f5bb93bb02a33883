import type { KeepAwake } from '@/lib/recording/keepAwake';

export interface FakeKeepAwake extends KeepAwake {
  isActive: boolean;
}

export function createFakeKeepAwake(): FakeKeepAwake {
  const keepAwake: FakeKeepAwake = {
    isActive: false,
    async activate() {
      keepAwake.isActive = true;
    },
    async deactivate() {
      keepAwake.isActive = false;
    },
  };
  return keepAwake;
}
