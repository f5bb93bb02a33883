import { useEffect } from 'react';

import { useServices } from '@/components/services/servicesContext';

import { useIsInFront } from './useIsInFront';

const POLL_INTERVAL_MS = 2000;

/** Android's quick settings switch location off and on without taking the app out of the foreground. */
export function useLocationPolling(hasNoSignal: boolean, areServicesOff: boolean): void {
  const { refreshLocation } = useServices().recorder;
  const isInFront = useIsInFront();

  useEffect(() => {
    if (hasNoSignal) void refreshLocation();
  }, [hasNoSignal, refreshLocation]);

  useEffect(() => {
    if (!areServicesOff || !isInFront) return undefined;
    const interval = setInterval(refreshLocation, POLL_INTERVAL_MS);
    return () => clearInterval(interval);
  }, [areServicesOff, isInFront, refreshLocation]);
}
