import { useMemo } from 'react';
import { useStore } from 'zustand';

import { createFormatter, type Formatter } from '@/lib/format/formatter';

import { useServices } from './servicesContext';

export function useFormatter(): Formatter {
  const { locale, clock, settings } = useServices();
  const units = useStore(settings.store, (state) => state.units);
  return useMemo(() => createFormatter(locale, units, clock), [locale, units, clock]);
}
