import { bisectRight } from 'd3-array';

import { clampTime, type TimeSpan } from './timeSpan';

/** A walk replays at 60 times its speed, within these limits, plus the holds at attachments. */
const NOMINAL_RATE = 60;
const MIN_TRAVEL_MS = 10_000;
const MAX_TRAVEL_MS = 40_000;
const MAX_HOLD_MS = 1600;
const MAX_TOTAL_HOLD_MS = 40_000;

export interface ReplaySchedule {
  span: TimeSpan;
  /** Ascending, and within `span`. */
  attachmentTimesMs: number[];
  /** Route time for each unit of real time. */
  rate: number;
  /** The real time for which the marker waits at each attachment. */
  holdMs: number;
}

export interface ReplayState {
  status: 'playing' | 'paused' | 'dragging' | 'finished';
  timeMs: number;
  /** How many attachments the marker has passed. The last of them is on show. */
  passedCount: number;
  remainingHoldMs: number;
}

export function createReplaySchedule(
  span: TimeSpan,
  attachments: readonly { t: number }[],
): ReplaySchedule {
  const durationMs = span.endMs - span.startMs;
  const travelMs = Math.min(Math.max(durationMs / NOMINAL_RATE, MIN_TRAVEL_MS), MAX_TRAVEL_MS);
  return {
    span,
    attachmentTimesMs: attachments.map(({ t }) => clampTime(t, span)),
    rate: durationMs / travelMs,
    holdMs: Math.min(MAX_HOLD_MS, MAX_TOTAL_HOLD_MS / attachments.length),
  };
}

export function getInitialReplayState(
  { span }: ReplaySchedule,
  status: 'playing' | 'paused',
): ReplayState {
  return { status, timeMs: span.startMs, passedCount: 0, remainingHoldMs: 0 };
}

export function seekReplay(
  { span, attachmentTimesMs }: ReplaySchedule,
  requestedTimeMs: number,
  status: 'dragging' | 'paused',
): ReplayState {
  const timeMs = clampTime(requestedTimeMs, span);
  return {
    status: status === 'paused' && timeMs === span.endMs ? 'finished' : status,
    timeMs,
    passedCount: bisectRight(attachmentTimesMs, timeMs),
    remainingHoldMs: 0,
  };
}

/** Returns `state` unchanged unless deleting an attachment has left its `passedCount` too high. */
export function clampPassedCount(
  { attachmentTimesMs }: ReplaySchedule,
  state: ReplayState,
): ReplayState {
  const passedCount = bisectRight(attachmentTimesMs, state.timeMs);
  return passedCount < state.passedCount ? { ...state, passedCount } : state;
}

/** Plays `elapsedMs` of real time, waiting at each attachment on the way. */
export function advanceReplay(
  { span, attachmentTimesMs, rate, holdMs }: ReplaySchedule,
  state: ReplayState,
  elapsedMs: number,
): ReplayState {
  if (state.status !== 'playing') return state;
  let { timeMs, passedCount } = state;
  let availableMs = elapsedMs - state.remainingHoldMs;
  while (availableMs > 0) {
    const nextStopMs = attachmentTimesMs[passedCount] ?? span.endMs;
    if (timeMs + availableMs * rate < nextStopMs) {
      return { ...state, timeMs: timeMs + availableMs * rate, passedCount, remainingHoldMs: 0 };
    }
    if (passedCount >= attachmentTimesMs.length) {
      return { status: 'finished', timeMs: span.endMs, passedCount, remainingHoldMs: 0 };
    }
    const travelMs = nextStopMs > timeMs ? (nextStopMs - timeMs) / rate : 0;
    availableMs -= travelMs + holdMs;
    timeMs = nextStopMs;
    passedCount++;
  }
  return { ...state, timeMs, passedCount, remainingHoldMs: Math.abs(availableMs) };
}

/** Where one step of a screen reader leads: a twentieth of the walk, or an attachment before it. */
export function getStepTimeMs(
  { span, attachmentTimesMs }: ReplaySchedule,
  timeMs: number,
  direction: 1 | -1,
): number {
  const stepMs = (span.endMs - span.startMs) / 20;
  const offsetsMs = attachmentTimesMs
    .map((attachmentTimeMs) => (attachmentTimeMs - timeMs) * direction)
    .filter((offsetMs) => offsetMs > 0);
  return clampTime(timeMs + Math.min(stepMs, ...offsetsMs) * direction, span);
}
