import { create } from 'zustand';
import { persist } from 'zustand/middleware';

import type { GpsQuality } from '@/dev/demo/simulatedWalker';
import type { FakeStoreState } from '@/dev/fakes/fakeBilling';

interface PreviewState {
  /** Simulated seconds per real second, while the location service is updating. */
  simulationSpeed: number;
  gpsQuality: GpsQuality;
  /** How far the simulated clock is ahead of the real one. */
  clockOffsetMs: number;
  /** How far along its path the walker is. */
  walkedS: number;
  /** Whether the system prompts have been answered, so that a reload does not ask again. */
  arePermissionsGranted: boolean;
  storeState: FakeStoreState;
}

/** The state of the simulated phone and its owner. It survives a reload. */
export const usePreviewState = create<PreviewState>()(
  persist(
    (): PreviewState => ({
      simulationSpeed: 5,
      gpsQuality: 'good',
      clockOffsetMs: 0,
      walkedS: 0,
      arePermissionsGranted: false,
      storeState: 'none',
    }),
    { name: 'ambleline-preview' },
  ),
);
