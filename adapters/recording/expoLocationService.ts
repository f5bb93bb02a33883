import * as Location from 'expo-location';

import type { PermissionStatus } from '@/lib/device/permission';
import type { LocationService } from '@/lib/recording/locationService';
import { COLORS } from '@/lib/theme/colors';

import { LOCATION_TASK_NAME } from './locationTask';

const TASK_OPTIONS: Location.LocationTaskOptions = {
  accuracy: Location.Accuracy.Highest,
  // Android requires both intervals and iOS ignores the time, so the recorder selects the points.
  timeInterval: 1000,
  distanceInterval: 0,
  // In the background, Android runs one job for each delivery and limits the number of jobs.
  deferredUpdatesInterval: 5000,
  deferredUpdatesDistance: 0,
  // The native default is true, and expo-location does not restart the updates after a pause.
  pausesUpdatesAutomatically: false,
  activityType: Location.ActivityType.Fitness,
  showsBackgroundLocationIndicator: true,
  foregroundService: {
    notificationTitle: 'Ambleline is recording your walk',
    notificationBody: 'Your path stays on this phone. Tap to return.',
    notificationColor: COLORS.light.primary,
    killServiceOnDestroy: false,
  },
};

function convertToStatus({ granted, canAskAgain }: Location.PermissionResponse): PermissionStatus {
  if (granted) return 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
}

const hasStartedUpdates = (): Promise<boolean> =>
  Location.hasStartedLocationUpdatesAsync(LOCATION_TASK_NAME);

export const expoLocationService: LocationService = {
  async getAccess() {
    const [foreground, background, areServicesEnabled] = await Promise.all([
      Location.getForegroundPermissionsAsync(),
      Location.getBackgroundPermissionsAsync(),
      Location.hasServicesEnabledAsync(),
    ]);
    return {
      foreground: convertToStatus(foreground),
      background: convertToStatus(background),
      isPrecise:
        foreground.ios?.accuracy !== 'reduced' && foreground.android?.accuracy !== 'coarse',
      areServicesEnabled,
    };
  },
  requestForegroundPermission: async () =>
    convertToStatus(await Location.requestForegroundPermissionsAsync()),
  requestBackgroundPermission: async () =>
    convertToStatus(await Location.requestBackgroundPermissionsAsync()),
  startUpdates: () => Location.startLocationUpdatesAsync(LOCATION_TASK_NAME, TASK_OPTIONS),
  async stopUpdates() {
    // expo-location rejects when the task is not registered.
    if (await hasStartedUpdates()) await Location.stopLocationUpdatesAsync(LOCATION_TASK_NAME);
  },
  hasStartedUpdates,
};
