import { execFileSync } from 'node:child_process';
import path from 'node:path';

const BUILD_ENVIRONMENT = {
  APPLE_TEAM_ID: 'ABCDE12345',
  BUILD_NUMBER: '42',
  MAP_TILE_URL: 'https://tiles.example/{z}/{x}/{y}.pbf',
  MAP_TILE_ATTRIBUTION: '© Example',
};

/** Runs every config plugin in memory, as prebuild would. */
function introspectConfig() {
  const output = execFileSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'],
    {
      cwd: path.join(__dirname, '../..'),
      env: { ...process.env, ...BUILD_ENVIRONMENT, EXPO_OFFLINE: '1' },
      encoding: 'utf8',
    },
  );
  return JSON.parse(output);
}

const config = introspectConfig();
const { android, ios } = config._internal.modResults;

describe('build settings', () => {
  it('passes the tile settings to the app', () => {
    expect(config.extra).toMatchObject({
      mapTileUrl: 'https://tiles.example/{z}/{x}/{y}.pbf',
      mapTileAttribution: '© Example',
    });
  });

  it('gives both platforms the build number', () => {
    expect([ios.infoPlist.CFBundleVersion, config.android.versionCode]).toEqual(['42', 42]);
  });

  it('sets the Apple team', () => {
    expect(config.ios.appleTeamId).toBe('ABCDE12345');
  });
});

describe('the router', () => {
  it('has no sitemap screen', () => {
    expect(config.extra.router.sitemap).toBe(false);
  });
});

describe('AndroidManifest.xml', () => {
  const { manifest } = android.manifest;
  const [application] = manifest.application;

  function getPermissionNames({ isBlocked }: { isBlocked: boolean }): string[] {
    const permissions: { $: Record<string, string> }[] = manifest['uses-permission'];
    return permissions
      .filter((permission) => (permission.$['tools:node'] === 'remove') === isBlocked)
      .map((permission) => permission.$['android:name'].replace('android.permission.', ''))
      .sort();
  }

  it('requests only the expected permissions', () => {
    expect(getPermissionNames({ isBlocked: false })).toEqual([
      'ACCESS_BACKGROUND_LOCATION',
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'ACCESS_MEDIA_LOCATION',
      'FOREGROUND_SERVICE',
      'FOREGROUND_SERVICE_LOCATION',
      'INTERNET',
      'MODIFY_AUDIO_SETTINGS',
      'POST_NOTIFICATIONS',
      'READ_EXTERNAL_STORAGE',
      'READ_MEDIA_IMAGES',
      'READ_MEDIA_VISUAL_USER_SELECTED',
      'RECEIVE_BOOT_COMPLETED',
      'RECORD_AUDIO',
      'USE_BIOMETRIC',
      'USE_FINGERPRINT',
      'VIBRATE',
      'WRITE_EXTERNAL_STORAGE',
    ]);
  });

  it('blocks the unused permissions that libraries add', () => {
    expect(getPermissionNames({ isBlocked: true })).toEqual([
      'ACCESS_WIFI_STATE',
      'READ_MEDIA_AUDIO',
      'READ_MEDIA_VIDEO',
      'SYSTEM_ALERT_WINDOW',
    ]);
  });

  it('disables cloud backup', () => {
    expect(application.$['android:allowBackup']).toBe('false');
  });

  it('points to the rules that disable device transfer', () => {
    expect(application.$['android:dataExtractionRules']).toBe('@xml/data_extraction_rules');
  });

  it('declares no background audio service', () => {
    expect(application.service ?? []).toEqual([]);
  });

  it('gives the recording notification its own icon', () => {
    expect(application['meta-data']).toContainEqual({
      $: {
        'android:name': 'expo.modules.location.foreground_service_icon',
        'android:resource': '@drawable/location_foreground_service_icon',
      },
    });
  });
});

describe('Info.plist', () => {
  it('has location as its only background mode', () => {
    expect(ios.infoPlist.UIBackgroundModes).toEqual(['location']);
  });

  it.each([
    'NSCameraUsageDescription',
    'NSFaceIDUsageDescription',
    'NSLocationAlwaysAndWhenInUseUsageDescription',
    'NSLocationWhenInUseUsageDescription',
    'NSMicrophoneUsageDescription',
    'NSMotionUsageDescription',
    'NSPhotoLibraryAddUsageDescription',
    'NSPhotoLibraryUsageDescription',
  ])('replaces the default text of %s', (key) => {
    expect(ios.infoPlist[key]).toMatch(/^Ambleline /);
  });

  it('does not expose the data directory to the Files app', () => {
    expect(ios.infoPlist.UIFileSharingEnabled).toBeFalsy();
  });
});

it('requests no iOS entitlement, such as iCloud or push', () => {
  expect(ios.entitlements).toEqual({});
});
