import { OfflineManager } from '@maplibre/maplibre-react-native';
import Constants from 'expo-constants';

import type { BillingService } from '@/lib/billing/billingService';
import { systemClock } from '@/lib/device/clock';
import { createServicesLoader, type AppServices } from '@/lib/services/appServices';
import type { DeviceServices } from '@/lib/services/deviceServices';

import { expoAudioRecorder } from './attachments/expoAudioRecorder';
import { expoCamera } from './attachments/expoCamera';
import { expoImageProcessor } from './attachments/expoImageProcessor';
import { expoPhotoLibrary } from './attachments/expoPhotoLibrary';
import { createExpoDocumentPicker } from './backup/expoDocumentPicker';
import { openExpoSqlConnection } from './database/expoSqlConnection';
import { expoCrypto } from './device/expoCrypto';
import { expoFileStorage, prepareDataDirectory } from './device/expoFileStorage';
import { expoHaptics } from './device/expoHaptics';
import { getDeviceLocale } from './device/expoLocale';
import { nativeAppLifecycle } from './device/nativeAppLifecycle';
import { expoAuthenticator } from './lock/expoAuthenticator';
import { MapLibreMapView } from './map/MapLibreMapView';
import { mapLibreSnapshot } from './map/mapLibreSnapshot';
import { expoAudioPlayer } from './playback/expoAudioPlayer';
import { ExpoVideoView } from './playback/ExpoVideoView';
import { expoKeepAwake } from './recording/expoKeepAwake';
import { expoLocationService } from './recording/expoLocationService';
import { defineLocationTask } from './recording/locationTask';
import { createExpoPdfPrinter } from './sharing/expoPdfPrinter';
import { expoShareDialog } from './sharing/expoShareDialog';
import { createViewShotCapture } from './sharing/viewShotCapture';
import { createNativeWatchLink } from './watch/nativeWatchLink';

export const PHONE_VIEWS = { MapView: MapLibreMapView, VideoView: ExpoVideoView };

function createDeviceServices(billingService: BillingService): DeviceServices {
  return {
    appVersion: Constants.expoConfig?.version ?? '',
    async openSqlConnection() {
      await prepareDataDirectory();
      return openExpoSqlConnection(expoFileStorage.dataDirectoryUri);
    },
    logError: console.warn,
    clock: systemClock,
    locale: getDeviceLocale(),
    crypto: expoCrypto,
    fileStorage: expoFileStorage,
    lifecycle: nativeAppLifecycle,
    haptics: expoHaptics,
    location: expoLocationService,
    keepAwake: expoKeepAwake,
    camera: expoCamera,
    imageProcessor: expoImageProcessor,
    photoLibrary: expoPhotoLibrary,
    audioRecorder: expoAudioRecorder,
    audioPlayer: expoAudioPlayer,
    mapSnapshot: mapLibreSnapshot,
    clearMapCache: () => OfflineManager.clearAmbientCache(),
    shareDialog: expoShareDialog,
    pdfPrinter: createExpoPdfPrinter(expoFileStorage),
    viewCapture: createViewShotCapture(expoFileStorage),
    documentPicker: createExpoDocumentPicker(expoFileStorage, expoCrypto),
    billingService,
    watchLink: createNativeWatchLink(systemClock, console.warn),
    authenticator: expoAuthenticator,
  };
}

/**
 * Starts the services and returns their loader. Call it while the entry file loads: a fix or a watch
 * request can start the JS runtime with no UI, and a delivery to an undefined task unregisters it.
 */
export function startPhoneServices(billingService: BillingService): () => Promise<AppServices> {
  const loadServices = createServicesLoader(createDeviceServices(billingService));
  defineLocationTask(async (fixes) => (await loadServices()).recorder.ingestLocationFixes(fixes));
  // The root reports this failure to the user, and tries again.
  loadServices().catch((error: unknown) => console.warn('The services did not start', error));
  return loadServices;
}
