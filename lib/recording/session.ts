/** The state of one unfinished route, and the commands that change it. Every function is pure. */
import { getRecordingLimitMs, TIME_LIMIT_WARNING_MS } from '@/lib/billing/freeTier';
import type { Route } from '@/lib/routes/route';
import type { Settings } from '@/lib/settings/settings';
import type { PauseInterval, PauseSource } from '@/lib/track/trackPoint';

import type { AccurateFix } from './fixFilter';
import { closePauseInterval, getOpenPause, openPauseInterval, truncatePauses } from './pauses';
import { createRouteClock, observeClock, type RouteClock } from './routeClock';
import { EMPTY_TRACK, endSegment, type Track } from './track';

/** With no fixes, route time is still written this often, so that a crash loses little of it. */
const CHECKPOINT_INTERVAL_MS = 5_000;

export type StopReason = 'user' | 'timeLimit' | 'interruption';

/** Every time is in route time. */
export interface Session {
  routeId: string;
  startedAt: number;
  utcOffsetMinutes: number;
  clock: RouteClock;
  track: Track;
  pauses: PauseInterval[];
  /** The latest fix of any accuracy, paused or not. */
  signal: { t: number; accuracyM: number | null } | null;
  /** The last known position, paused or not. */
  position: AccurateFix | null;
  /** Android reports an unknown speed as 0, so 0 is credible only after a positive speed. */
  hasReportedSpeed: boolean;
  /** When the free tier stops the route. Null for good once the full version has been seen. */
  limitAt: number | null;
  isLimitNear: boolean;
  end: { endedAt: number; reason: StopReason } | null;
}

export function createSession(route: Route, settings: Settings): Session {
  const limitMs = getRecordingLimitMs(settings);
  return {
    routeId: route.id,
    startedAt: route.startedAt,
    utcOffsetMinutes: route.utcOffsetMinutes,
    clock: createRouteClock(route.startedAt),
    track: EMPTY_TRACK,
    pauses: [],
    signal: null,
    position: null,
    hasReportedSpeed: false,
    limitAt: limitMs === null ? null : route.startedAt + limitMs,
    isLimitNear: false,
    end: null,
  };
}

/** Returns `session` itself when the tier changes nothing. A lost unlock never sets a limit. */
export function applyTier(session: Session, settings: Settings): Session {
  const isLimitLifted = session.limitAt !== null && getRecordingLimitMs(settings) === null;
  return isLimitLifted ? { ...session, limitAt: null, isLimitNear: false } : session;
}

/** Moves route time to `clockTimeMs`, and ends the route at its limit if that has passed. */
export function advanceSession(session: Session, clockTimeMs: number): Session {
  const clock = observeClock(session.clock, clockTimeMs);
  const { limitAt } = session;
  if (limitAt === null) return { ...session, clock };
  if (clock.observedAt >= limitAt) return endSession({ ...session, clock }, limitAt, 'timeLimit');
  return { ...session, clock, isLimitNear: limitAt - clock.observedAt <= TIME_LIMIT_WARNING_MS };
}

/** True when moving route time to `clockTimeMs` changes something that is worth a write. */
export function isCheckpointDue(session: Session, clockTimeMs: number): boolean {
  const { clock, isLimitNear, end } = advanceSession(session, clockTimeMs);
  return (
    end !== null ||
    isLimitNear !== session.isLimitNear ||
    clock.clockOffsetMs !== session.clock.clockOffsetMs ||
    clock.observedAt - session.clock.observedAt >= CHECKPOINT_INTERVAL_MS
  );
}

/** Takes over from an automatic pause. Returns null when the user has paused already. */
export function pauseSession(session: Session, source: PauseSource): Session | null {
  const openPause = getOpenPause(session.pauses);
  if (openPause && openPause.source !== 'auto') return null;
  return {
    ...session,
    pauses: openPauseInterval(session.pauses, session.clock.observedAt, source),
  };
}

/** Returns null when no pause is open. */
export function resumeSession(session: Session): Session | null {
  if (!getOpenPause(session.pauses)) return null;
  return { ...session, pauses: closePauseInterval(session.pauses, session.clock.observedAt) };
}

/** Counts the time for which the app was dead, since its last write of any kind, as a pause. */
export function resumeInterruptedSession(
  session: Session,
  lastStoredAt: number | null,
  clockTimeMs: number,
): Session {
  const clock = observeClock(session.clock, clockTimeMs);
  const lastActiveAt = Math.max(session.clock.observedAt, lastStoredAt ?? -Infinity);
  const openPauses = getOpenPause(session.pauses)
    ? session.pauses
    : openPauseInterval(session.pauses, Math.min(lastActiveAt, clock.observedAt), 'auto');
  return { ...session, clock, pauses: closePauseInterval(openPauses, clock.observedAt) };
}

/**
 * Continues a route that the time limit ended, with the time since then as a pause. Returns null
 * for any other route, and for as long as `settings` has a limit.
 */
export function reopenSession(
  session: Session,
  settings: Settings,
  clockTimeMs: number,
): Session | null {
  if (session.end?.reason !== 'timeLimit' || getRecordingLimitMs(settings) !== null) return null;
  const clock = observeClock(session.clock, clockTimeMs);
  const openPauses = openPauseInterval(session.pauses, session.end.endedAt, 'auto');
  const pauses = closePauseInterval(openPauses, clock.observedAt);
  return { ...applyTier(session, settings), clock, pauses, end: null };
}

export function endSession(session: Session, endedAt: number, reason: StopReason): Session {
  return {
    ...session,
    track: endSegment(session.track),
    pauses: truncatePauses(session.pauses, endedAt),
    end: { endedAt, reason },
  };
}

/** Ends the route at its last point or attachment, or at its last write when it has neither. */
export function finishInterruptedSession(session: Session, lastStoredAt: number | null): Session {
  const lastPointAt = endSegment(session.track).newPoints.at(-1)?.t ?? session.startedAt;
  const lastActiveAt = Math.max(lastPointAt, lastStoredAt ?? session.clock.observedAt);
  return endSession(session, Math.min(lastActiveAt, session.limitAt ?? Infinity), 'interruption');
}
