/** Owns the current session: commits each change to SQLite, then publishes it to the store. */
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { SqlWriter } from '@/lib/database/sqlConnection';
import { commitJournalChange, type Journal } from '@/lib/journal/journal';
import type { SettingsService } from '@/lib/settings/settings';

import { applyDelivery } from './fixIngestion';
import { deriveRouteState, type RecorderConditions, type RecorderState } from './recorderState';
import type { Delivery } from './routeClock';
import { advanceSession, applyTier, type Session } from './session';
import { writeSession } from './sessionQueries';

/** Bounds the memory and the retry time while writes fail: 15 minutes at one delivery a second. */
const MAX_UNWRITTEN_DELIVERY_COUNT = 900;

/** Its caller runs one operation at a time. */
export interface SessionController {
  store: StoreApi<RecorderState>;
  getSession(): Session | null;
  /** Publishes a session that is already stored. */
  setSession(session: Session): void;
  clearSession(savedRouteId: string | null): void;
  setConditions(changes: Partial<RecorderConditions>): void;
  /** Holds `delivery` until a commit succeeds. */
  addDelivery(delivery: Delivery): void;
  /** Returns `session` with the tier, the held deliveries and the current time applied. */
  updateToPresent(session: Session): Session;
  /** Rejects, with nothing published, when the transaction fails. */
  commitSession(session: Session): Promise<void>;
}

export function createSessionController(
  journal: Journal,
  settings: SettingsService,
): SessionController {
  const store = createStore<RecorderState>(() => ({ status: 'idle', savedRouteId: null }));
  let currentSession: Session | null = null;
  let unwrittenDeliveries: Delivery[] = [];
  let conditions: RecorderConditions = {
    isInterrupted: false,
    hasWriteFailed: false,
    locationProblem: null,
  };

  function setConditions(changes: Partial<RecorderConditions>): void {
    conditions = { ...conditions, ...changes };
    if (currentSession) store.setState(deriveRouteState(currentSession, conditions), true);
  }

  function setSession(session: Session): void {
    currentSession = session;
    unwrittenDeliveries = [];
    setConditions({ isInterrupted: false, hasWriteFailed: false });
  }

  return {
    store,
    getSession: () => currentSession,
    setSession,
    setConditions,
    clearSession(savedRouteId) {
      currentSession = null;
      store.setState({ status: 'idle', savedRouteId }, true);
    },
    addDelivery(delivery) {
      unwrittenDeliveries = [...unwrittenDeliveries, delivery].slice(-MAX_UNWRITTEN_DELIVERY_COUNT);
    },
    updateToPresent(session) {
      const currentSettings = settings.store.getState();
      const sessionWithFixes = unwrittenDeliveries.reduce(
        (current, delivery) => applyDelivery(current, delivery, currentSettings.autoPause),
        applyTier(session, currentSettings),
      );
      return advanceSession(sessionWithFixes, journal.clock.getTimeMs());
    },
    async commitSession(session) {
      const write = (transaction: SqlWriter): Promise<Session> =>
        writeSession(transaction, session, currentSession);
      // Screens that query the journal need a reload for the totals, but not for each point.
      setSession(
        await (session.end
          ? commitJournalChange(journal, write)
          : journal.database.runTransaction(write)),
      );
    },
  };
}
