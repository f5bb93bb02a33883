import { createFakeAppLifecycle } from '@/dev/fakes/fakeAppLifecycle';
import { createFakeHaptics } from '@/dev/fakes/fakeHaptics';
import { FAKE_LOCALE } from '@/dev/fakes/fakeLocale';
import { createFakeLocationService } from '@/dev/fakes/fakeLocationService';
import { createScriptedWalker } from '@/dev/fakes/scriptedWalker';
import type { LifecycleState } from '@/lib/device/appLifecycle';
import { createRecorder } from '@/lib/recording/recorder';
import { loadRouteContent } from '@/lib/routes/routeContent';
import { loadSettingsService, type Settings, type SettingsService } from '@/lib/settings/settings';

import { createTestJournal, type TestJournal } from './testJournal';

/** Adds an idle recorder on fake devices, and a walker who delivers fixes to it. */
export async function attachTestRecorder(testJournal: TestJournal) {
  const { journal, clock } = testJournal;
  const location = createFakeLocationService();
  const haptics = createFakeHaptics();
  const addLibraryPhotos = jest.fn(async (_routeId: string) => {});

  async function launchRecorder(settings: SettingsService, lifecycleState: LifecycleState) {
    const lifecycle = createFakeAppLifecycle();
    lifecycle.setState(lifecycleState);
    const recorder = await createRecorder({
      journal,
      settings,
      location,
      haptics,
      lifecycle,
      locale: FAKE_LOCALE,
      addLibraryPhotos,
    });
    location.setFixHandler(recorder.ingestLocationFixes);
    return { recorder, lifecycle, settings };
  }

  /** Loads the journal's latest route from the database. */
  async function loadRoute() {
    const [row] = await journal.database.selectAll<{ id: string }>(
      'SELECT id FROM routes ORDER BY rowid DESC LIMIT 1',
    );
    return loadRouteContent(journal.database, row!.id);
  }

  const context = {
    ...testJournal,
    ...(await launchRecorder(testJournal.settings, 'active')),
    location,
    haptics,
    addLibraryPhotos,
    walker: createScriptedWalker(clock, location.deliverFixes),
    loadRoute,
    getState: () => context.recorder.store.getState(),
    /** Replaces `recorder`, `lifecycle` and `settings`, as a new JS runtime would. */
    async relaunchRecorder(lifecycleState: LifecycleState = 'active') {
      const settings = await loadSettingsService(journal, FAKE_LOCALE);
      Object.assign(context, await launchRecorder(settings, lifecycleState));
    },
    async stopAndLoadRoute() {
      await context.recorder.stop();
      return loadRoute();
    },
  };
  return context;
}

export type TestRecorder = Awaited<ReturnType<typeof attachTestRecorder>>;

export async function createTestRecorder(initialSettings?: Partial<Settings>) {
  return attachTestRecorder(await createTestJournal(initialSettings));
}

/** A recorder that has started and has received no fix. */
export async function startTestRecording(initialSettings?: Partial<Settings>) {
  const context = await createTestRecorder(initialSettings);
  await context.recorder.start();
  return context;
}

/** A recorder that has started and has received a fix at the starting position. */
export async function startTestWalk(initialSettings?: Partial<Settings>) {
  const context = await startTestRecording(initialSettings);
  await context.location.deliverFixes([context.walker.createFix()]);
  return context;
}

export function expectWithin(actual: number, expected: number, tolerance: number) {
  expect(actual).toBeGreaterThanOrEqual(expected - tolerance);
  expect(actual).toBeLessThanOrEqual(expected + tolerance);
}
