/** Route time follows the phone's clock, except that it never runs backwards. */
import type { LocationFix } from './locationService';

/** A delivery whose newest fix is at most this old shows that the two clocks agree. */
const MAX_DELIVERY_LAG_MS = 60_000;
const MAX_LAG_JITTER_MS = 5_000;

export interface RouteClock {
  /** The latest route time that was observed. */
  observedAt: number;
  /** Route time minus the phone's clock. Grows when the phone's clock is set back. */
  clockOffsetMs: number;
  /** The phone's clock minus the location provider's clock. */
  fixOffsetMs: number;
  /** The newest fix of the previous delivery: its provider time and its age on arrival. */
  previousDelivery: { t: number; lagMs: number } | null;
}

export interface Delivery {
  fixes: readonly LocationFix[];
  /** The phone's clock when the fixes arrived. */
  clockTimeMs: number;
}

export function createRouteClock(startedAt: number): RouteClock {
  return { observedAt: startedAt, clockOffsetMs: 0, fixOffsetMs: 0, previousDelivery: null };
}

export function getRouteTime(clock: RouteClock, clockTimeMs: number): number {
  return Math.max(clock.observedAt, clockTimeMs + clock.clockOffsetMs);
}

export function observeClock(clock: RouteClock, clockTimeMs: number): RouteClock {
  const observedAt = getRouteTime(clock, clockTimeMs);
  return { ...clock, observedAt, clockOffsetMs: observedAt - clockTimeMs };
}

/** A clock difference gives each delivery the same lag. A backlog's lag shrinks as it drains. */
function isLagSteady({ previousDelivery }: RouteClock, t: number, lagMs: number): boolean {
  if (!previousDelivery) return false;
  const toleranceMs = Math.min(MAX_LAG_JITTER_MS, (t - previousDelivery.t) / 2);
  return Math.abs(lagMs - previousDelivery.lagMs) < toleranceMs;
}

function estimateFixOffsetMs(clock: RouteClock, t: number, lagMs: number): number {
  if (lagMs >= 0 && lagMs <= MAX_DELIVERY_LAG_MS) return 0;
  const excessLagMs = lagMs - clock.fixOffsetMs;
  const isInFuture = excessLagMs < 0;
  const isSteadilyLate = excessLagMs > MAX_DELIVERY_LAG_MS && isLagSteady(clock, t, lagMs);
  return isInFuture || isSteadilyLate ? lagMs : clock.fixOffsetMs;
}

/** Returns the fixes in time order and in route time. None is later than `clock.observedAt`. */
export function convertToRouteTime(
  previousClock: RouteClock,
  { fixes, clockTimeMs }: Delivery,
): { clock: RouteClock; fixes: LocationFix[] } {
  const clock = observeClock(previousClock, clockTimeMs);
  const sortedFixes = fixes.filter((fix) => Number.isFinite(fix.t)).sort((a, b) => a.t - b.t);
  const newestFix = sortedFixes.at(-1);
  if (!newestFix) return { clock, fixes: [] };
  const t = Math.floor(newestFix.t);
  const lagMs = clockTimeMs - t;
  const fixOffsetMs = estimateFixOffsetMs(clock, t, lagMs);
  const offsetMs = fixOffsetMs + clock.clockOffsetMs;
  return {
    clock: { ...clock, fixOffsetMs, previousDelivery: { t, lagMs } },
    fixes: sortedFixes.map((fix) => ({ ...fix, t: Math.floor(fix.t) + offsetMs })),
  };
}
