import { getTotalDurationS, type Route } from '@/lib/routes/route';
import type { PauseInterval } from '@/lib/track/trackPoint';

export interface TimeSpan {
  startMs: number;
  endMs: number;
}

export function getRouteSpan(route: Route): TimeSpan {
  return {
    startMs: route.startedAt,
    endMs: route.endedAt ?? route.startedAt + getTotalDurationS(route) * 1000,
  };
}

/** A pause that was never closed lasts until the route ends. */
export function getPauseSpan(pause: PauseInterval, routeSpan: TimeSpan): TimeSpan {
  return { startMs: pause.start, endMs: pause.end ?? routeSpan.endMs };
}

export function clampTime(timeMs: number, { startMs, endMs }: TimeSpan): number {
  return Math.min(Math.max(timeMs, startMs), endMs);
}

export function isPausedAt(pauses: readonly PauseInterval[], timeMs: number): boolean {
  return pauses.some(({ start, end }) => start <= timeMs && timeMs < (end ?? Infinity));
}
