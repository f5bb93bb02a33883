/** A route's pauses are in time order and never overlap. Only the last can be open. */
import type { PauseInterval, PauseSource } from '@/lib/track/trackPoint';

export function getOpenPause(pauses: PauseInterval[]): PauseInterval | null {
  const lastPause = pauses.at(-1);
  return lastPause?.end === null ? lastPause : null;
}

/** Returns the earliest time at which a new pause may start, which is never while one is open. */
export function getLastPauseEnd(pauses: PauseInterval[]): number {
  const lastPause = pauses.at(-1);
  return lastPause ? (lastPause.end ?? Infinity) : -Infinity;
}

export function closePauseInterval(pauses: PauseInterval[], end: number): PauseInterval[] {
  const openPause = getOpenPause(pauses);
  return openPause ? [...pauses.slice(0, -1), { ...openPause, end }] : pauses;
}

/** Closes any open pause at `start`. */
export function openPauseInterval(
  pauses: PauseInterval[],
  start: number,
  source: PauseSource,
): PauseInterval[] {
  return [...closePauseInterval(pauses, start), { start, end: null, source }];
}

export function truncatePauses(pauses: PauseInterval[], endedAt: number): PauseInterval[] {
  return pauses
    .filter(({ start }) => start < endedAt)
    .map((pause) => ({ ...pause, end: Math.min(pause.end ?? endedAt, endedAt) }));
}

export function computePausedMs(pauses: PauseInterval[], routeTime: number): number {
  return pauses.reduce((sum, { start, end }) => sum + (end ?? routeTime) - start, 0);
}
