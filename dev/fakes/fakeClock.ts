import type { Clock } from '@/lib/device/clock';

export interface FakeClock extends Clock {
  utcOffsetMinutes: number;
  setTimeMs(timeMs: number): void;
  advanceTime(durationMs: number): void;
}

/** A clock that moves only when told to. */
export function createFakeClock(initialTimeMs = Date.UTC(2027, 0, 10, 8, 12)): FakeClock {
  let currentTimeMs = initialTimeMs;
  const clock: FakeClock = {
    utcOffsetMinutes: 0,
    getTimeMs: () => currentTimeMs,
    getUtcOffsetMinutes: () => clock.utcOffsetMinutes,
    setTimeMs(timeMs) {
      currentTimeMs = timeMs;
    },
    advanceTime(durationMs) {
      currentTimeMs += durationMs;
    },
  };
  return clock;
}
