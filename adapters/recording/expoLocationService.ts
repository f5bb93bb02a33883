import * as Location from 'expo-location';
import { PermissionsAndroid, Platform } from 'react-native';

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

/** From Android 13 the recording notification needs it. Recording works whatever the answer. */
async function requestNotificationPermission(): Promise<void> {
  if (Platform.OS !== 'android' || Platform.Version < 33) return;
  await PermissionsAndroid.request(PermissionsAndroid.PERMISSIONS.POST_NOTIFICATIONS);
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
  async requestForegroundPermission() {
    const status = convertToStatus(await Location.requestForegroundPermissionsAsync());
    if (status === 'granted') await requestNotificationPermission();
    return status;
  },
  requestBackgroundPermission: async () =>
    convertToStatus(await Location.requestBackgroundPermissionsAsync()),
  startUpdates: () => Location.startLocationUpdatesAsync(LOCATION_TASK_NAME, TASK_OPTIONS),
  async stopUpdates() {
    // expo-location rejects when the task is not registered.
    if (await hasStartedUpdates()) await Location.stopLocationUpdatesAsync(LOCATION_TASK_NAME);
  },
  hasStartedUpdates,
};
