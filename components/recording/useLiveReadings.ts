import { useEffect, useState } from 'react';
import { shallow } from 'zustand/shallow';

import { useServices } from '@/components/services/servicesContext';
import type { LiveReadings } from '@/lib/recording/recorderState';

import { useIsInFront } from './useIsInFront';

/** Well under a second, so that the timer never skips a digit. */
const POLL_INTERVAL_MS = 250;

/** Renders the caller about once a second while its screen is in front. Keep the map out of it. */
export function useLiveReadings(): LiveReadings | null {
  const { recorder } = useServices();
  const isInFront = useIsInFront();
  const [readings, setReadings] = useState(recorder.getLiveReadings);

  useEffect(() => {
    if (!isInFront) return undefined;
    let shownReadings: LiveReadings | null = null;
    function refreshReadings(): void {
      const currentReadings = recorder.getLiveReadings();
      if (!currentReadings || shallow(currentReadings, shownReadings)) return;
      shownReadings = currentReadings;
      setReadings(currentReadings);
    }
    refreshReadings();
    const interval = setInterval(refreshReadings, POLL_INTERVAL_MS);
    const unsubscribe = recorder.store.subscribe(refreshReadings);
    return () => {
      clearInterval(interval);
      unsubscribe();
    };
  }, [recorder, isInFront]);

  return readings;
}
