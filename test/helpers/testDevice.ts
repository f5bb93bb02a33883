import { createFakeAppLifecycle } from '@/dev/fakes/fakeAppLifecycle';
import { createFakeAudioPlayer } from '@/dev/fakes/fakeAudioPlayer';
import { createFakeAudioRecorder } from '@/dev/fakes/fakeAudioRecorder';
import { createFakeAuthenticator } from '@/dev/fakes/fakeAuthenticator';
import { createFakeBilling } from '@/dev/fakes/fakeBilling';
import { createFakeCamera } from '@/dev/fakes/fakeCamera';
import { createFakeDocumentPicker } from '@/dev/fakes/fakeDocumentPicker';
import { createFakeHaptics } from '@/dev/fakes/fakeHaptics';
import { createFakeImageProcessor } from '@/dev/fakes/fakeImageProcessor';
import { createFakeKeepAwake } from '@/dev/fakes/fakeKeepAwake';
import { FAKE_LOCALE } from '@/dev/fakes/fakeLocale';
import { createFakeLocationService } from '@/dev/fakes/fakeLocationService';
import { createFakeMapSnapshot } from '@/dev/fakes/fakeMapSnapshot';
import { createFakePdfPrinter } from '@/dev/fakes/fakePdfPrinter';
import { createFakePhotoLibrary } from '@/dev/fakes/fakePhotoLibrary';
import { createFakeShareDialog } from '@/dev/fakes/fakeShareDialog';
import { createFakeViewCapture } from '@/dev/fakes/fakeViewCapture';
import { createServicesLoader } from '@/lib/services/appServices';
import type { DeviceServices } from '@/lib/services/deviceServices';
import type { Settings } from '@/lib/settings/settings';

import { createFakeWatchLink } from './fakeWatchLink';
import { createTestJournal } from './testJournal';

/**
 * A phone of fakes on real SQLite, past onboarding and with the full version unless told otherwise.
 * Its `journal` and `settings` are for arranging data before a launch.
 */
export async function createTestDevice(initialSettings: Partial<Settings> = {}) {
  const testJournal = await createTestJournal({ onboardingCompleted: true, ...initialSettings });
  const { journal, settings, clock, faults, connection } = testJournal;
  const { fileStorage } = journal;
  const deviceServices = {
    appVersion: '1.0.0',
    openSqlConnection: async () => faults.wrapConnection(connection),
    logError: jest.fn(),
    clock,
    locale: FAKE_LOCALE,
    crypto: journal.crypto,
    fileStorage,
    lifecycle: createFakeAppLifecycle(),
    haptics: createFakeHaptics(),
    location: createFakeLocationService(),
    keepAwake: createFakeKeepAwake(),
    camera: createFakeCamera(fileStorage),
    imageProcessor: createFakeImageProcessor(fileStorage),
    photoLibrary: createFakePhotoLibrary(fileStorage),
    audioRecorder: createFakeAudioRecorder(fileStorage, clock),
    audioPlayer: createFakeAudioPlayer(),
    mapSnapshot: createFakeMapSnapshot(),
    clearMapCache: jest.fn(async () => {}),
    shareDialog: createFakeShareDialog(),
    pdfPrinter: createFakePdfPrinter(fileStorage),
    viewCapture: createFakeViewCapture(fileStorage),
    documentPicker: createFakeDocumentPicker(fileStorage),
    billingService: createFakeBilling(
      settings.store.getState().fullUnlocked ? 'purchased' : 'none',
    ),
    watchLink: createFakeWatchLink(clock),
    authenticator: createFakeAuthenticator(),
  } satisfies DeviceServices;
  return { ...testJournal, ...deviceServices };
}

export type TestDevice = Awaited<ReturnType<typeof createTestDevice>>;

/** Starts a JS runtime on `device` with no UI, as the location task or the watch does. */
export async function launchServices(device: TestDevice) {
  const services = await createServicesLoader(device)();
  device.location.setFixHandler(services.recorder.ingestLocationFixes);
  return services;
}
