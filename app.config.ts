// Lets this file and the local plugins import TypeScript.
import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';

import { COLORS } from './lib/theme/colors';
import { version } from './package.json';
import { readBuildSettings } from './plugins/buildSettings';

const APPLICATION_ID = 'com.ambleline.app';
const buildSettings = readBuildSettings(process.env);

const PERMISSION_TEXTS = {
  locationWhileUsing:
    'Ambleline uses your location to draw your walk on the map. Your routes stay on this phone.',
  locationAlways:
    'Ambleline keeps recording your walk while your phone is locked or you use another app. It uses your location only during a walk.',
  camera: 'Ambleline uses the camera for the photos and videos that you add to a walk.',
  microphone: 'Ambleline uses the microphone for the audio and videos that you add to a walk.',
  readPhotos: 'Ambleline adds the photos that you take during a walk to that walk.',
  savePhotos: 'Ambleline saves the picture of your walk to Photos when you choose Save Image.',
  faceId: 'Ambleline uses Face ID to unlock your journal.',
  // Never shown. expo-location links Core Motion, so the App Store rejects a build without it.
  motion: 'Ambleline does not use your motion and fitness activity.',
};

const config: ExpoConfig = {
  name: 'Ambleline',
  slug: 'ambleline',
  scheme: 'ambleline',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/images/icon.png',
  primaryColor: COLORS.light.primary,
  ios: {
    bundleIdentifier: APPLICATION_ID,
    buildNumber: String(buildSettings.buildNumber),
    appleTeamId: buildSettings.appleTeamId,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APPLICATION_ID,
    versionCode: buildSettings.buildNumber,
    adaptiveIcon: {
      foregroundImage: './assets/images/adaptive-icon.png',
      monochromeImage: './assets/images/monochrome-icon.png',
      backgroundColor: COLORS.light.primary,
    },
    permissions: [
      // expo-task-manager delivers each fix as a persisted job, which crashes without this.
      'android.permission.RECEIVE_BOOT_COMPLETED',
      // Shows the recording notification from Android 13.
      'android.permission.POST_NOTIFICATIONS',
    ],
    // DETECT_SCREEN_CAPTURE is unused too, but must stay: from Android 14, expo-screen-capture
    // registers a callback at launch that throws a SecurityException without it.
    blockedPermissions: [
      'android.permission.ACCESS_WIFI_STATE',
      'android.permission.READ_MEDIA_AUDIO',
      'android.permission.READ_MEDIA_VIDEO',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  plugins: [
    // The sitemap is a developer's screen that a link could open in a release build.
    ['expo-router', { sitemap: false }],
    '@maplibre/maplibre-react-native',
    [
      'expo-splash-screen',
      {
        image: './assets/images/logo.png',
        imageWidth: 128,
        backgroundColor: COLORS.light.background,
        dark: { image: './assets/images/logo.png', backgroundColor: COLORS.dark.background },
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission: PERMISSION_TEXTS.locationWhileUsing,
        locationAlwaysAndWhenInUsePermission: PERMISSION_TEXTS.locationAlways,
        locationAlwaysPermission: PERMISSION_TEXTS.locationAlways,
        motionUsagePermission: PERMISSION_TEXTS.motion,
        isIosBackgroundLocationEnabled: true,
        isAndroidBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: true,
        androidForegroundServiceIcon: './assets/images/notification-icon.png',
      },
    ],
    [
      'expo-image-picker',
      {
        cameraPermission: PERMISSION_TEXTS.camera,
        microphonePermission: PERMISSION_TEXTS.microphone,
        photosPermission: PERMISSION_TEXTS.readPhotos,
      },
    ],
    [
      'expo-media-library',
      {
        photosPermission: PERMISSION_TEXTS.readPhotos,
        savePhotosPermission: PERMISSION_TEXTS.savePhotos,
        granularPermissions: ['photo'],
        isAccessMediaLocationEnabled: true,
        preventAutomaticLimitedAccessAlert: true,
      },
    ],
    [
      'expo-audio',
      { microphonePermission: PERMISSION_TEXTS.microphone, enableBackgroundPlayback: false },
    ],
    ['expo-local-authentication', { faceIDPermission: PERMISSION_TEXTS.faceId }],
    ['@bacons/apple-targets', { root: './watch' }],
    './plugins/withWearApp',
    './plugins/withoutAndroidBackup',
    './plugins/withoutBackgroundFetch',
  ],
  extra: {
    mapTileUrl: buildSettings.mapTileUrl,
    mapTileAttribution: buildSettings.mapTileAttribution,
  },
};

export default config;
