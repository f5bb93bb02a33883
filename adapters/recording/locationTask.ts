import type { LocationObject } from 'expo-location';
import { defineTask } from 'expo-task-manager';

import type { LocationFix, LocationFixHandler } from '@/lib/recording/locationService';

/** The system keeps a registration across app updates, so this name must not change. */
export const LOCATION_TASK_NAME = 'ambleline-location';

function convertToFix({ timestamp, coords }: LocationObject): LocationFix {
  return {
    t: timestamp,
    lat: coords.latitude,
    lon: coords.longitude,
    altM: coords.altitude,
    accuracyM: coords.accuracy,
    speedMps: coords.speed,
  };
}

/** Call at module scope of the entry file: a delivery to an undefined task unregisters it. */
export function defineLocationTask(handleFixes: LocationFixHandler): void {
  defineTask<{ locations?: LocationObject[] } | null>(LOCATION_TASK_NAME, ({ data }) =>
    // iOS reports a transient error with no data. An empty delivery still applies the time limit.
    handleFixes(data?.locations?.map(convertToFix) ?? []),
  );
}
