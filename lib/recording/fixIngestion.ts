/** Applies fixes to a session: gaps, pauses, automatic pauses and the track. Every function is pure. */
import { computeDistanceM } from '@/lib/track/geodesy';
import type { PauseInterval } from '@/lib/track/trackPoint';

import { computeImpliedSpeedMps, parseAccurateFix, type AccurateFix } from './fixFilter';
import type { LocationFix } from './locationService';
import { closePauseInterval, getLastPauseEnd, getOpenPause, openPauseInterval } from './pauses';
import {
  hasDefiniteSpeed,
  isMoving,
  MOVING_SPEED_MPS,
  observeFix,
  STATIONARY_RADIUS_M,
  type Segment,
} from './pointSelection';
import { convertToRouteTime, type Delivery } from './routeClock';
import type { Session } from './session';
import { endSegment, extendTrack, filterJumps } from './track';

const MAX_GAP_MS = 15 * 60_000;
const AUTO_PAUSE_DELAY_MS = 60_000;

export function applyDelivery(
  session: Session,
  delivery: Delivery,
  isAutoPauseOn: boolean,
): Session {
  const { clock, fixes } = convertToRouteTime(session.clock, delivery);
  return fixes.reduce<Session>(
    (current, fix) =>
      isFixInOrder(current, fix) ? applyFix(current, fix, isAutoPauseOn) : current,
    { ...session, clock },
  );
}

function isFixInOrder({ signal, startedAt, limitAt }: Session, { t }: LocationFix): boolean {
  return (signal ? t > signal.t : t >= startedAt) && t <= (limitAt ?? Infinity);
}

function applyFix(previous: Session, rawFix: LocationFix, isAutoPauseOn: boolean): Session {
  const session: Session = {
    ...applyGap(previous, rawFix.t),
    signal: { t: rawFix.t, accuracyM: rawFix.accuracyM },
  };
  const accurateFix = parseAccurateFix(rawFix);
  if (!accurateFix) return session;
  const hasReportedSpeed = session.hasReportedSpeed || Boolean(accurateFix.speedMps);
  const fix = hasReportedSpeed ? accurateFix : { ...accurateFix, speedMps: null };

  // A fix can arrive seconds late, so its own time decides on which side of a pause it falls.
  const pause = findSegmentBreak(session.pauses, fix.t);
  const lastPointAt = session.track.segment?.lastPoint.t ?? Infinity;
  const currentTrack =
    pause && lastPointAt <= pause.start ? endSegment(session.track) : session.track;
  if (pause && fix.t < (pause.end ?? Infinity)) {
    return { ...session, hasReportedSpeed, track: currentTrack, position: fix };
  }

  const { track, believedFixes } = filterJumps(currentTrack, fix);
  return believedFixes.reduce<Session>(
    (current, believedFix) => applyBelievedFix(current, believedFix, isAutoPauseOn),
    { ...session, hasReportedSpeed, track },
  );
}

/** Returns the last pause to start before `t`, unless it is automatic and open: that one needs fixes. */
function findSegmentBreak(pauses: PauseInterval[], t: number): PauseInterval | undefined {
  const pause = pauses.findLast(({ start }) => start < t);
  return pause?.source === 'auto' && pause.end === null ? undefined : pause;
}

function applyGap(session: Session, t: number): Session {
  const { signal, position, pauses } = session;
  if (!signal || !position) return session;
  const start = Math.max(signal.t, getLastPauseEnd(pauses));
  if (t - start <= MAX_GAP_MS) return session;
  return { ...session, pauses: [...pauses, { start, end: t, source: 'auto' }] };
}

/** True when `to` is a minute or more after `from`, and too near it for the walker to have walked. */
function isRestBetween(from: LocationFix, to: LocationFix): boolean {
  return (
    to.t - from.t >= AUTO_PAUSE_DELAY_MS && computeImpliedSpeedMps(from, to) < MOVING_SPEED_MPS
  );
}

function shouldAutoPause(segment: Segment, fix: AccurateFix): boolean {
  // Indoors, usable fixes cease, and the next may come only once the walker has moved off.
  if (isRestBetween(segment.lastFix, fix)) return true;
  return (
    fix.t - observeFix(segment, fix).lastMovedAt >= AUTO_PAUSE_DELAY_MS &&
    isRestBetween(segment.lastPoint, fix)
  );
}

function applyBelievedFix(previous: Session, fix: AccurateFix, isAutoPauseOn: boolean): Session {
  const session = { ...previous, position: fix };
  const { track, pauses } = session;
  const { segment } = track;
  if (getOpenPause(pauses)?.source === 'auto') return applyAutoPausedFix(session, fix);
  const canAutoPause = isAutoPauseOn && segment && segment.lastMovedAt >= getLastPauseEnd(pauses);
  if (!canAutoPause || !shouldAutoPause(segment, fix)) {
    return { ...session, track: extendTrack(track, fix) };
  }
  return applyAutoPausedFix(
    { ...session, pauses: openPauseInterval(pauses, segment.lastMovedAt, 'auto') },
    fix,
  );
}

function hasMovedOff(segment: Segment): boolean {
  return (
    hasDefiniteSpeed(segment.lastFix) ||
    isMoving(segment) ||
    computeDistanceM(segment.lastPoint, segment.lastFix) >= STATIONARY_RADIUS_M
  );
}

/** Closes the pause at the walker's last stationary fix, and starts the next segment from there. */
function applyAutoPausedFix(session: Session, fix: AccurateFix): Session {
  const { track, pauses } = session;
  if (!track.segment) {
    // A confirmed jump has retracted the position at which the pause opened.
    return {
      ...session,
      track: extendTrack(track, fix),
      pauses: closePauseInterval(pauses, fix.t),
    };
  }
  const { lastFix } = track.segment;
  const followsSilence = isRestBetween(lastFix, fix) || fix.t - lastFix.t > MAX_GAP_MS;
  const restingSegment = followsSilence
    ? { ...track.segment, lastStationaryFix: fix, movingSince: null }
    : track.segment;
  const segment = observeFix(restingSegment, fix);
  if (!hasMovedOff(segment)) return { ...session, track: { ...track, segment } };
  const departureFix = restingSegment.lastStationaryFix;
  const nextTrack = { ...track, segment: null, segmentIndex: track.segmentIndex + 1 };
  return {
    ...session,
    track: [departureFix, fix].reduce(extendTrack, nextTrack),
    pauses: closePauseInterval(pauses, departureFix.t),
  };
}
