import { AppError } from '@/lib/errors/appError';
import type { Position } from '@/lib/track/trackPoint';

import type { GpxPoint } from './gpxDocument';

const DECIMAL_PATTERN = /^[+-]?(?:\d+(?:[.,]\d*)?|[.,]\d+)(?:e[+-]?\d{1,2})?$/i;
const TIME_PATTERN =
  /^(\d{4}-\d\d-\d\d)[T ](\d\d:\d\d)(?::(\d\d)(?:[.,](\d+))?)? ?(?:Z|UTC|([+-])(\d\d):?([0-5]\d)?)?$/i;
const MAX_UTC_OFFSET_MINUTES = 14 * 60;
const MAX_ALTITUDE_M = 100_000;

/** Accepts a decimal comma, which apps write when they format numbers in the user's locale. */
function parseDecimal(text = ''): number | null {
  const trimmedText = text.trim();
  if (!DECIMAL_PATTERN.test(trimmedText)) return null;
  const value = Number(trimmedText.replace(',', '.'));
  return Number.isFinite(value) ? value : null;
}

/** Some receivers write a huge number, such as 1e25, for an unknown elevation. */
export function parseAltitudeM(text: string): number | null {
  const altM = parseDecimal(text);
  return altM !== null && Math.abs(altM) <= MAX_ALTITUDE_M ? altM : null;
}

export function parsePosition(attributes: Record<string, string>): Position {
  const lat = parseDecimal(attributes.lat);
  const lon = parseDecimal(attributes.lon);
  if (lat === null || lon === null || Math.abs(lat) > 90 || Math.abs(lon) > 180) {
    throw new AppError(
      'gpxMalformed',
      `Invalid position: expected lat within ±90 and lon within ±180, received lat=${attributes.lat}, lon=${attributes.lon}`,
    );
  }
  return { lat, lon };
}

/** Reads an ISO 8601 time. GPX defines a time with no offset as UTC. */
export function parseTime(text: string): Pick<GpxPoint, 't' | 'utcOffsetMinutes'> | null {
  const match = TIME_PATTERN.exec(text.trim());
  if (!match) return null;
  const [, date, hoursAndMinutes, seconds = '00', fraction = '0', sign, hours = 0, minutes = 0] =
    match;
  const offsetMinutes = (sign === '-' ? -1 : 1) * (Number(hours) * 60 + Number(minutes));
  const t =
    Date.parse(`${date}T${hoursAndMinutes}:${seconds}Z`) +
    Math.round(Number(`0.${fraction}`) * 1000) -
    offsetMinutes * 60_000;
  // Devices write the epoch, or the year 1, for an unknown time.
  if (Number.isNaN(t) || t <= 0 || Math.abs(offsetMinutes) > MAX_UTC_OFFSET_MINUTES) return null;
  return { t, utcOffsetMinutes: offsetMinutes === 0 ? null : offsetMinutes };
}
