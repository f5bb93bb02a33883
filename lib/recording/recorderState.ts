/** What screens and the watch read of a session. */
import type { AttachmentStamp } from '@/lib/attachments/attachment';
import type { PauseSource, Position } from '@/lib/track/trackPoint';

import { computeImpliedSpeedMps, MAX_ACCURACY_M } from './fixFilter';
import type { LocationProblem } from './locationService';
import { computePausedMs, getOpenPause } from './pauses';
import { MOVING_SPEED_MPS } from './pointSelection';
import { getRouteTime } from './routeClock';
import type { Session, StopReason } from './session';

const WEAK_ACCURACY_M = 15;
const SIGNAL_TIMEOUT_MS = 20_000;
const FIRST_FIX_TIMEOUT_MS = 60_000;

/** Conditions of this JS runtime, which are not stored. */
export interface RecorderConditions {
  /** The route was found unfinished at launch, with no sign that it was still being recorded. */
  isInterrupted: boolean;
  /** The latest fixes are held in memory, and are written with the next delivery or command. */
  hasWriteFailed: boolean;
  locationProblem: LocationProblem | 'startFailed' | null;
}

export interface UnfinishedRouteState extends Omit<RecorderConditions, 'isInterrupted'> {
  status: 'interrupted' | 'recording' | 'paused' | 'stopped';
  routeId: string;
  startedAt: number;
  utcOffsetMinutes: number;
  distanceM: number;
  position: Position | null;
  /** The time of the open segment's last point. It changes whenever the line does. */
  lastPointAt: number | null;
  pauseSource: PauseSource | null;
  isLimitNear: boolean;
  stopReason: StopReason | null;
}

export interface IdleState {
  status: 'idle';
  /** The route that was just saved, from the phone or the watch. Null after a launch or a discard. */
  savedRouteId: string | null;
}

export type RecorderState = IdleState | UnfinishedRouteState;

/** True while time is counted: between Start and Stop, unless the route is interrupted. */
export function isActiveStatus(status: RecorderState['status']): boolean {
  return status === 'recording' || status === 'paused';
}

/** `notFound`: no usable fix has arrived a minute after Start. `lost`: fixes came, then ceased. */
export type SignalQuality = 'waiting' | 'notFound' | 'good' | 'weak' | 'lost';

/** The values that change with time alone, in whole seconds. */
export interface LiveReadings {
  /** Moving plus paused time. */
  elapsedS: number;
  pausedS: number;
  /** Until the free limit, or null when there is none. */
  remainingS: number | null;
  speedMps: number | null;
  signalQuality: SignalQuality;
  accuracyM: number | null;
}

function getStatus(session: Session, isInterrupted: boolean): UnfinishedRouteState['status'] {
  if (session.end) return 'stopped';
  if (isInterrupted) return 'interrupted';
  return getOpenPause(session.pauses) ? 'paused' : 'recording';
}

export function deriveRouteState(
  session: Session,
  { isInterrupted, ...conditions }: RecorderConditions,
): UnfinishedRouteState {
  return {
    ...conditions,
    status: getStatus(session, isInterrupted),
    routeId: session.routeId,
    startedAt: session.startedAt,
    utcOffsetMinutes: session.utcOffsetMinutes,
    distanceM: session.track.distanceM,
    position: session.position,
    lastPointAt: session.track.segment?.lastPoint.t ?? null,
    pauseSource: getOpenPause(session.pauses)?.source ?? null,
    isLimitNear: session.isLimitNear,
    stopReason: session.end?.reason ?? null,
  };
}

function getCurrentTime({ end, clock, limitAt }: Session, clockTimeMs: number): number {
  return end?.endedAt ?? Math.min(getRouteTime(clock, clockTimeMs), limitAt ?? Infinity);
}

function getSignalQuality({ signal, position, startedAt }: Session, t: number): SignalQuality {
  if (!signal || !position) return t - startedAt < FIRST_FIX_TIMEOUT_MS ? 'waiting' : 'notFound';
  if (t - signal.t > SIGNAL_TIMEOUT_MS) return 'lost';
  const accuracyM = signal.accuracyM ?? MAX_ACCURACY_M;
  return accuracyM > 0 && accuracyM <= WEAK_ACCURACY_M ? 'good' : 'weak';
}

function getCurrentSpeedMps({ position, track, pauses }: Session, t: number): number | null {
  if (!position || t - position.t > SIGNAL_TIMEOUT_MS) return null;
  if (getOpenPause(pauses)) return 0;
  const previousPoint = track.segment?.previousPoint;
  const impliedSpeedMps = previousPoint ? computeImpliedSpeedMps(previousPoint, position) : null;
  const speedMps = position.speedMps ?? impliedSpeedMps;
  return speedMps !== null && speedMps < MOVING_SPEED_MPS ? 0 : speedMps;
}

export function computeLiveReadings(session: Session, clockTimeMs: number): LiveReadings {
  const t = getCurrentTime(session, clockTimeMs);
  return {
    elapsedS: Math.floor((t - session.startedAt) / 1000),
    pausedS: Math.floor(computePausedMs(session.pauses, t) / 1000),
    remainingS: session.limitAt === null ? null : Math.ceil((session.limitAt - t) / 1000),
    speedMps: getCurrentSpeedMps(session, t),
    signalQuality: getSignalQuality(session, t),
    accuracyM: session.signal?.accuracyM ?? null,
  };
}

export function createStamp(session: Session, clockTimeMs: number): AttachmentStamp {
  const t = getCurrentTime(session, clockTimeMs);
  const { position, track } = session;
  return {
    t,
    lat: position?.lat ?? null,
    lon: position?.lon ?? null,
    distanceM: position ? track.distanceM : null,
    speedMps: getCurrentSpeedMps(session, t),
  };
}
