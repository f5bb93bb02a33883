import pLimit from 'p-limit';
import type { StoreApi } from 'zustand/vanilla';

import type { AttachmentStamp } from '@/lib/attachments/attachment';
import type { AppLifecycle } from '@/lib/device/appLifecycle';
import type { DeviceLocale } from '@/lib/device/deviceLocale';
import type { Haptics } from '@/lib/device/haptics';
import { commitJournalChange, type Journal } from '@/lib/journal/journal';
import { deleteRoute } from '@/lib/routes/routeDeletion';
import { insertRoute, updateRoute } from '@/lib/routes/routeQueries';
import type { RouteText } from '@/lib/routes/routeText';
import type { SettingsService } from '@/lib/settings/settings';

import type { LocationFixHandler, LocationService } from './locationService';
import { startLocationUpdates, stopLocationUpdates } from './locationUpdates';
import {
  computeLiveReadings,
  createStamp,
  type LiveReadings,
  type RecorderState,
} from './recorderState';
import { canContinueInBackground, isSessionLive } from './recovery';
import { assertCanAddRoute, createRoute } from './routeCreation';
import {
  applyTier,
  createSession,
  endSession,
  finishInterruptedSession,
  isCheckpointDue,
  pauseSession,
  reopenSession,
  resumeInterruptedSession,
  resumeSession,
  type Session,
} from './session';
import { createSessionController } from './sessionController';
import { deleteSession, getLastStoredAt, loadSession, writeSession } from './sessionQueries';

export interface RecorderDependencies {
  journal: Journal;
  settings: SettingsService;
  location: LocationService;
  haptics: Haptics;
  lifecycle: AppLifecycle;
  locale: DeviceLocale;
  /** Runs one scan at a time, and leaves no file when the route is deleted meanwhile. */
  addLibraryPhotos(routeId: string): Promise<unknown>;
}

/**
 * Runs one operation at a time. A command resolves to false or null when it does not apply to the
 * current status, and rejects with nothing changed when its write fails.
 */
export interface Recorder {
  store: StoreApi<RecorderState>;
  /** Rejects with `routeLimitReached` when the free tier has no room for another route. */
  start(): Promise<boolean>;
  pause(source: 'manual' | 'watch'): Promise<boolean>;
  /** Closes a pause, or continues a route that was interrupted or whose time limit has been lifted. */
  resume(): Promise<boolean>;
  /** Ends the route now, or an interrupted route at its last point or attachment. */
  stop(): Promise<boolean>;
  /** Saves the stopped route, with its default title if `text` is omitted. Returns its id. */
  save(text?: RouteText): Promise<string | null>;
  stopAndSave(): Promise<string | null>;
  discard(): Promise<boolean>;
  /** Never rejects: a failed write sets `hasWriteFailed`. */
  ingestLocationFixes: LocationFixHandler;
  /** Applies the time limit when no fix arrives. The recorder has no timer. Never rejects. */
  checkTime(): Promise<void>;
  /** Reads the location access again and restarts the updates. Never rejects. */
  refreshLocation(): Promise<void>;
  /** Null when idle. */
  getLiveReadings(): LiveReadings | null;
  /** For a stopped route, the stamp of its end. Throws when idle. */
  getCurrentStamp(): AttachmentStamp;
}

export async function createRecorder(dependencies: RecorderDependencies): Promise<Recorder> {
  const { journal, settings, location, haptics, lifecycle, locale } = dependencies;
  const { database, clock } = journal;
  const controller = createSessionController(journal, settings);
  const { store, getSession } = controller;
  const enqueue = pLimit(1);

  function getSessionIf(...statuses: RecorderState['status'][]): Session | null {
    return statuses.includes(store.getState().status) ? getSession() : null;
  }
  const getActiveSession = (): Session | null => getSessionIf('recording', 'paused');

  function scanLibraryPhotos({ routeId }: Session): Promise<unknown> {
    return dependencies
      .addLibraryPhotos(routeId)
      .catch((error: unknown) =>
        journal.logError(`Could not add library photos to route ${routeId}`, error),
      );
  }

  /** Updates run during a pause too, because Android cannot restart them from the background. */
  async function synchronizeLocationUpdates(): Promise<void> {
    if (!getActiveSession()) return stopLocationUpdates(journal, location);
    controller.setConditions({ locationProblem: await startLocationUpdates(journal, location) });
  }

  async function commitSession(session: Session): Promise<void> {
    const wasLimitNear = getSession()?.isLimitNear;
    await controller.commitSession(session);
    const hasReachedLimit = session.end?.reason === 'timeLimit';
    if (hasReachedLimit || (session.isLimitNear && !wasLimitNear)) haptics.playFeedback('warning');
    if (!session.end) return;
    await synchronizeLocationUpdates();
    void scanLibraryPhotos(session);
  }

  async function commitProgress(session: Session): Promise<void> {
    try {
      await commitSession(controller.updateToPresent(session));
    } catch (error) {
      journal.logError(`Could not write the progress of route ${session.routeId}`, error);
      controller.setConditions({ hasWriteFailed: true });
    }
  }

  async function applyCommand(command: (session: Session) => Session | null): Promise<boolean> {
    const activeSession = getActiveSession();
    if (!activeSession) return false;
    const session = controller.updateToPresent(activeSession);
    const nextSession = session.end ? null : command(session);
    await commitSession(nextSession ?? session);
    if (nextSession) haptics.playFeedback('impact');
    return nextSession !== null;
  }

  async function startRecording(): Promise<boolean> {
    if (getSession()) return false;
    const currentSettings = settings.store.getState();
    await assertCanAddRoute(database, currentSettings);
    const route = createRoute(journal, locale, currentSettings);
    const session = await commitJournalChange(journal, async (transaction) => {
      await insertRoute(transaction, route);
      return writeSession(transaction, createSession(route, currentSettings), null);
    });
    controller.setSession(session);
    await synchronizeLocationUpdates();
    return true;
  }

  async function resumeRecording(): Promise<boolean> {
    const session = getSessionIf('interrupted', 'stopped');
    if (!session) return applyCommand(resumeSession);
    const resumedSession = session.end
      ? reopenSession(session, settings.store.getState(), clock.getTimeMs())
      : resumeInterruptedSession(
          session,
          await getLastStoredAt(database, session.routeId),
          clock.getTimeMs(),
        );
    if (!resumedSession) return false;
    await commitSession(controller.updateToPresent(resumedSession));
    await synchronizeLocationUpdates();
    return true;
  }

  async function stopRecording(): Promise<boolean> {
    const session = getSessionIf('interrupted');
    if (!session) {
      return applyCommand((active) => endSession(active, active.clock.observedAt, 'user'));
    }
    const lastStoredAt = await getLastStoredAt(database, session.routeId);
    await commitSession(finishInterruptedSession(session, lastStoredAt));
    return true;
  }

  async function saveRoute(text?: RouteText): Promise<string | null> {
    const session = getSessionIf('stopped');
    if (!session) return null;
    // A walk that had the full version is saved even if the unlock has been lost since.
    if (session.limitAt !== null) await assertCanAddRoute(database, settings.store.getState());
    await scanLibraryPhotos(session);
    await commitJournalChange(journal, async (transaction) => {
      const updatedAt = clock.getTimeMs();
      await updateRoute(transaction, session.routeId, { ...text, status: 'saved', updatedAt });
      await deleteSession(transaction, session.routeId);
    });
    controller.clearSession(session.routeId);
    return session.routeId;
  }

  async function discardRoute(): Promise<boolean> {
    const session = getSessionIf('stopped');
    if (!session) return false;
    await deleteRoute(journal, session.routeId);
    controller.clearSession(null);
    return true;
  }

  const ingestLocationFixes: LocationFixHandler = async (fixes) => {
    const interruptedSession = getSessionIf('interrupted');
    const canContinue =
      interruptedSession &&
      lifecycle.getState() === 'background' &&
      canContinueInBackground(interruptedSession, clock.getTimeMs());
    if (canContinue) controller.setConditions({ isInterrupted: false });
    const session = getActiveSession();
    if (!session) return stopLocationUpdates(journal, location);
    controller.addDelivery({ fixes, clockTimeMs: clock.getTimeMs() });
    await commitProgress(session);
  };

  async function checkTime(): Promise<void> {
    const session = getActiveSession();
    if (!session) return;
    const hasTierChanged = applyTier(session, settings.store.getState()) !== session;
    if (hasTierChanged || isCheckpointDue(session, clock.getTimeMs())) {
      await commitProgress(session);
    }
  }

  async function handleForeground(): Promise<void> {
    await checkTime();
    await synchronizeLocationUpdates();
    const session = getSessionIf('recording', 'paused', 'stopped');
    if (session) void scanLibraryPhotos(session);
  }

  function getLiveReadings(): LiveReadings | null {
    const session = getSession();
    if (!session) return null;
    return computeLiveReadings(applyTier(session, settings.store.getState()), clock.getTimeMs());
  }

  const storedSession = await loadSession(database);
  if (storedSession) controller.setSession(storedSession);
  if (storedSession && !storedSession.end) {
    const isLive = await isSessionLive(storedSession, clock.getTimeMs(), location);
    controller.setConditions({ isInterrupted: !isLive });
  }
  if (lifecycle.getState() === 'active') await handleForeground();
  lifecycle.onChange((state) => {
    if (state === 'active') void enqueue(handleForeground);
  });
  settings.store.subscribe(() => void enqueue(checkTime));

  return {
    store,
    start: () => enqueue(startRecording),
    pause: (source) => enqueue(() => applyCommand((session) => pauseSession(session, source))),
    resume: () => enqueue(resumeRecording),
    stop: () => enqueue(stopRecording),
    save: (text) => enqueue(saveRoute, text),
    stopAndSave: () => enqueue(() => stopRecording().then(() => saveRoute())),
    discard: () => enqueue(discardRoute),
    ingestLocationFixes: (fixes) => enqueue(ingestLocationFixes, fixes),
    checkTime: () => enqueue(checkTime),
    refreshLocation: () => enqueue(synchronizeLocationUpdates),
    getLiveReadings,
    getCurrentStamp() {
      const session = getSession();
      if (!session) throw new Error('Cannot create a stamp: the recorder status is idle');
      return createStamp(session, clock.getTimeMs());
    },
  };
}
