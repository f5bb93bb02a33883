import { useStore } from 'zustand';

import type { Settings } from '@/lib/settings/settings';

import { useServices } from './servicesContext';

export function useSettings(): Settings {
  return useStore(useServices().settings.store);
}
