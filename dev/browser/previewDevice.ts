import { openExpoSqlConnection } from '@/adapters/database/expoSqlConnection';
import { expoCrypto } from '@/adapters/device/expoCrypto';
import { createFakeAppLifecycle } from '@/dev/fakes/fakeAppLifecycle';
import { createFakeAuthenticator } from '@/dev/fakes/fakeAuthenticator';
import { createFakeBilling } from '@/dev/fakes/fakeBilling';
import { createFakeHaptics } from '@/dev/fakes/fakeHaptics';
import { createFakeKeepAwake } from '@/dev/fakes/fakeKeepAwake';
import { FAKE_LOCALE } from '@/dev/fakes/fakeLocale';
import { createFakeLocationService } from '@/dev/fakes/fakeLocationService';
import type { DeviceServices } from '@/lib/services/deviceServices';
import packageJson from '@/package.json';

import { createBrowserCaptureServices } from './attachments/browserCaptureServices';
import { createBrowserDocumentPicker } from './backup/browserDocumentPicker';
import { browserFileStorage } from './browserFileStorage';
import { browserMapSnapshot } from './map/browserMapSnapshot';
import { browserAudioPlayer } from './playback/browserAudioPlayer';
import { usePreviewState } from './previewState';
import { previewWatchLink } from './previewWatch';
import { createBrowserPdfPrinter } from './sharing/browserPdfPrinter';
import { createBrowserShareDialog } from './sharing/browserShareDialog';
import { createBrowserViewCapture } from './sharing/browserViewCapture';
import { simulatedClock } from './walkSimulation';

const STORE_DELAY_MS = 600;

/** The fakes, with a browser stand-in wherever there is something to see, hear or download. */
export const previewDevice = {
  appVersion: packageJson.version,
  ...createBrowserCaptureServices(browserFileStorage, simulatedClock),
  openSqlConnection: () => openExpoSqlConnection(),
  logError: console.info,
  clock: simulatedClock,
  crypto: expoCrypto,
  fileStorage: browserFileStorage,
  audioPlayer: browserAudioPlayer,
  mapSnapshot: browserMapSnapshot,
  // The preview's tiles are files of its bundle, so it caches none.
  clearMapCache: async () => {},
  shareDialog: createBrowserShareDialog(browserFileStorage),
  pdfPrinter: createBrowserPdfPrinter(browserFileStorage),
  viewCapture: createBrowserViewCapture(browserFileStorage),
  documentPicker: createBrowserDocumentPicker(browserFileStorage),
  watchLink: previewWatchLink,
  locale: FAKE_LOCALE,
  lifecycle: createFakeAppLifecycle(),
  haptics: createFakeHaptics(),
  location: createFakeLocationService(),
  keepAwake: createFakeKeepAwake(),
  billingService: createFakeBilling(),
  authenticator: createFakeAuthenticator(),
} satisfies DeviceServices;

export function setAllPermissions(status: 'granted' | 'undetermined'): void {
  const { location, camera, photoLibrary, audioRecorder } = previewDevice;
  location.access = { ...location.access, foreground: status, background: status };
  camera.permission = status;
  photoLibrary.permission = status;
  audioRecorder.permission = status;
}

/** Gives the fakes their state from before the reload, and keeps it for the next one. */
export function restoreDeviceState(): void {
  const { billingService, lifecycle, location } = previewDevice;
  const { storeState, arePermissionsGranted } = usePreviewState.getState();
  billingService.delayMs = STORE_DELAY_MS;
  billingService.setState(storeState);
  setAllPermissions(arePermissionsGranted ? 'granted' : 'undetermined');

  document.addEventListener('visibilitychange', () => {
    lifecycle.setState(document.hidden ? 'background' : 'active');
  });
  window.addEventListener('pagehide', () => {
    usePreviewState.setState({
      storeState: billingService.getState(),
      arePermissionsGranted: location.access.foreground === 'granted',
    });
  });
}
