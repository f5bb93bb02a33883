/** Tells a route that another JS runtime was recording a moment ago from one whose app died. */
import type { LocationService } from './locationService';
import { getRouteTime } from './routeClock';
import type { Session } from './session';

const MAX_LIVE_SILENCE_MS = 60_000;
/** After this, a delivery more probably comes from another journey than from the same walk. */
const MAX_BACKGROUND_SILENCE_MS = 60 * 60_000;

function getSilenceMs({ clock }: Session, clockTimeMs: number): number {
  return getRouteTime(clock, clockTimeMs) - clock.observedAt;
}

export async function isSessionLive(
  session: Session,
  clockTimeMs: number,
  location: LocationService,
): Promise<boolean> {
  return getSilenceMs(session, clockTimeMs) <= MAX_LIVE_SILENCE_MS && location.hasStartedUpdates();
}

/** True when a background delivery may continue an interrupted session without asking the user. */
export function canContinueInBackground(session: Session, clockTimeMs: number): boolean {
  return getSilenceMs(session, clockTimeMs) <= MAX_BACKGROUND_SILENCE_MS;
}
