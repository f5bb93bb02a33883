import * as Location from 'expo-location';
import { PermissionsAndroid, Platform } from 'react-native';

import { expoLocationService } from '../expoLocationService';
import { LOCATION_TASK_NAME } from '../locationTask';

jest.mock('expo-task-manager', () => ({}));
jest.mock('expo-location', () => ({
  ...jest.requireActual('expo-location'),
  getForegroundPermissionsAsync: jest.fn(),
  getBackgroundPermissionsAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
  requestBackgroundPermissionsAsync: jest.fn(),
  hasServicesEnabledAsync: jest.fn(),
  hasStartedLocationUpdatesAsync: jest.fn(),
  startLocationUpdatesAsync: jest.fn(),
  stopLocationUpdatesAsync: jest.fn(),
}));

const mockLocation = jest.mocked(Location);

function createResponse(fields: Partial<Location.LocationPermissionResponse> = {}) {
  return {
    status: Location.PermissionStatus.GRANTED,
    granted: true,
    canAskAgain: true,
    expires: 'never',
    ...fields,
  } as const;
}

beforeEach(() => {
  jest.resetAllMocks();
  mockLocation.getForegroundPermissionsAsync.mockResolvedValue(createResponse());
  mockLocation.getBackgroundPermissionsAsync.mockResolvedValue(createResponse());
  mockLocation.hasServicesEnabledAsync.mockResolvedValue(true);
});

describe('getAccess', () => {
  it.each([
    ['granted', { granted: true }],
    ['undetermined', { granted: false, canAskAgain: true }],
    ['denied', { granted: false, canAskAgain: false }],
  ])('reports the background permission as %s for %p', async (background, fields) => {
    mockLocation.getBackgroundPermissionsAsync.mockResolvedValue(createResponse(fields));

    expect(await expoLocationService.getAccess()).toMatchObject({
      foreground: 'granted',
      background,
    });
  });

  it.each([
    [true, { ios: { scope: 'whenInUse', accuracy: 'full' } }],
    [false, { ios: { scope: 'whenInUse', accuracy: 'reduced' } }],
    [true, { android: { accuracy: 'fine' } }],
    [false, { android: { accuracy: 'coarse' } }],
  ] as const)('reports isPrecise as %p for %j', async (isPrecise, fields) => {
    mockLocation.getForegroundPermissionsAsync.mockResolvedValue(createResponse(fields));

    expect(await expoLocationService.getAccess()).toMatchObject({ isPrecise });
  });

  it('reports that location is switched off', async () => {
    mockLocation.hasServicesEnabledAsync.mockResolvedValue(false);

    expect(await expoLocationService.getAccess()).toMatchObject({ areServicesEnabled: false });
  });
});

describe('permission requests', () => {
  it.each([
    ['requestForegroundPermission', 'requestForegroundPermissionsAsync'],
    ['requestBackgroundPermission', 'requestBackgroundPermissionsAsync'],
  ] as const)('%s maps a final refusal to denied', async (methodName, functionName) => {
    mockLocation[functionName].mockResolvedValue(
      createResponse({ granted: false, canAskAgain: false }),
    );

    expect(await expoLocationService[methodName]()).toBe('denied');
  });
});

describe('on Android', () => {
  afterEach(() => jest.restoreAllMocks());

  it.each([
    [32, []],
    [33, [['android.permission.POST_NOTIFICATIONS']]],
  ])('at API level %i follows a location grant with the requests %j', async (version, calls) => {
    jest.replaceProperty(Platform, 'OS', 'android');
    jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);
    const request = jest.spyOn(PermissionsAndroid, 'request').mockResolvedValue('denied');
    mockLocation.requestForegroundPermissionsAsync.mockResolvedValue(createResponse());

    await expoLocationService.requestForegroundPermission();

    expect(request.mock.calls).toEqual(calls);
  });
});

describe('startUpdates', () => {
  async function getTaskOptions() {
    await expoLocationService.startUpdates();
    return mockLocation.startLocationUpdatesAsync.mock.calls[0]![1];
  }

  it('requests the most accurate fix every second, whether or not the phone moves', async () => {
    expect(await getTaskOptions()).toMatchObject({
      accuracy: Location.Accuracy.Highest,
      timeInterval: 1000,
      distanceInterval: 0,
      pausesUpdatesAutomatically: false,
    });
  });

  it('batches background deliveries by time alone', async () => {
    expect(await getTaskOptions()).toMatchObject({
      deferredUpdatesInterval: 5000,
      deferredUpdatesDistance: 0,
    });
  });

  it('runs a foreground service that names the app and survives a swipe away', async () => {
    expect((await getTaskOptions())?.foregroundService).toMatchObject({
      notificationTitle: expect.stringContaining('Ambleline'),
      killServiceOnDestroy: false,
    });
  });
});

describe('stopUpdates', () => {
  it('unregisters a registered task', async () => {
    mockLocation.hasStartedLocationUpdatesAsync.mockResolvedValue(true);

    await expoLocationService.stopUpdates();

    expect(mockLocation.stopLocationUpdatesAsync).toHaveBeenCalledWith(LOCATION_TASK_NAME);
  });

  it('leaves an unregistered task alone', async () => {
    mockLocation.hasStartedLocationUpdatesAsync.mockResolvedValue(false);

    await expoLocationService.stopUpdates();

    expect(mockLocation.stopLocationUpdatesAsync).not.toHaveBeenCalled();
  });
});
