import { useStore } from 'zustand';

import { useServices } from '@/components/services/servicesContext';
import type { RecorderState } from '@/lib/recording/recorderState';

/** Renders again with each delivery of fixes. A list or a layout should use `useRecorderStatus`. */
export function useRecorderState(): RecorderState {
  return useStore(useServices().recorder.store);
}

export function useRecorderStatus(): RecorderState['status'] {
  return useStore(useServices().recorder.store, (state) => state.status);
}
