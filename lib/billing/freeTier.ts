/** Every limit of the free tier is decided here. */
import type { AttachmentKind } from '@/lib/attachments/attachment';

export const FREE_ROUTE_COUNT = 1;
export const FREE_RECORDING_DURATION_MS = 20 * 60_000;
/** The remaining time at which the app warns that a free recording will stop. */
export const TIME_LIMIT_WARNING_MS = 2 * 60_000;

interface Tier {
  fullUnlocked: boolean;
}

export function canAddRoute({ fullUnlocked }: Tier, savedRouteCount: number): boolean {
  return fullUnlocked || savedRouteCount < FREE_ROUTE_COUNT;
}

export function canAddAttachment({ fullUnlocked }: Tier, kind: AttachmentKind): boolean {
  return fullUnlocked || (kind !== 'audio' && kind !== 'video');
}

/** Returns the cap on moving plus paused time, or null when there is none. */
export function getRecordingLimitMs({ fullUnlocked }: Tier): number | null {
  return fullUnlocked ? null : FREE_RECORDING_DURATION_MS;
}
