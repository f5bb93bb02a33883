import { useEffect } from 'react';

import { useServices } from '@/components/services/servicesContext';

export function useKeepAwake(isEnabled: boolean): void {
  const { keepAwake, journal } = useServices();
  useEffect(() => {
    if (!isEnabled) return undefined;
    const logFailure = (error: unknown): void =>
      journal.logError('Could not change the keep-awake state', error);
    keepAwake.activate().catch(logFailure);
    return () => void keepAwake.deactivate().catch(logFailure);
  }, [keepAwake, journal, isEnabled]);
}
