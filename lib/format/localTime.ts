/**
 * A local time is a UTC time shifted by an offset, so that its UTC fields are what a clock at that
 * offset showed. It makes calendar arithmetic independent of the phone's current time zone.
 */
import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';

import type { Clock } from '@/lib/device/clock';

export function convertToLocalTimeMs(timeMs: number, utcOffsetMinutes: number): number {
  return timeMs + utcOffsetMinutes * millisecondsInMinute;
}

export function getCurrentLocalTimeMs(clock: Clock): number {
  const timeMs = clock.getTimeMs();
  return convertToLocalTimeMs(timeMs, clock.getUtcOffsetMinutes(timeMs));
}

/** Days since 1 January 1970. */
export function getDayIndex(localTimeMs: number): number {
  return Math.floor(localTimeMs / millisecondsInDay);
}

/** The start of the month that is `monthOffset` months from the one that holds `localTimeMs`. */
export function getMonthStartMs(localTimeMs: number, monthOffset = 0): number {
  const date = new Date(localTimeMs);
  return Date.UTC(date.getUTCFullYear(), date.getUTCMonth() + monthOffset);
}
