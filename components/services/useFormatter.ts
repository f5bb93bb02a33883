import { useMemo, useSyncExternalStore } from 'react';
import { useStore } from 'zustand';

import { createFormatter, type Formatter } from '@/lib/format/formatter';
import { getCurrentLocalTimeMs, getDayIndex } from '@/lib/format/localTime';

import { useServices } from './servicesContext';

export function useFormatter(): Formatter {
  const { locale, clock, settings, lifecycle } = useServices();
  // Renders again when the app returns on a later day, so that "Today" does not go stale.
  useSyncExternalStore(lifecycle.onChange, () => getDayIndex(getCurrentLocalTimeMs(clock)));
  const units = useStore(settings.store, (state) => state.units);
  return useMemo(() => createFormatter(locale, units, clock), [locale, units, clock]);
}
