import type { Clock } from '@/lib/device/clock';
import type { DeviceLocale } from '@/lib/device/deviceLocale';
import type { Units } from '@/lib/settings/settings';

import { convertToLocalTimeMs, getCurrentLocalTimeMs, getDayIndex } from './localTime';

export const METRES_PER_UNIT: Record<Units, number> = { km: 1000, mi: 1609.344 };
const SPEED_UNITS: Record<Units, string> = { km: 'km/h', mi: 'mph' };

export interface Quantity {
  value: string;
  unit: string;
}

/** Dates take the UTC offset of their route, so they do not change when the phone travels. */
export interface Formatter {
  units: Units;
  formatNumber(value: number, fractionDigitCount?: number): string;
  /** `1 walk`, `1,200 walks`. */
  formatCount(count: number, singularNoun: string): string;
  getDistanceQuantity(distanceM: number): Quantity;
  getSpeedQuantity(speedMps: number): Quantity;
  /** `2.84 km`. */
  formatDistance(distanceM: number): string;
  /** `4.2 km/h`. */
  formatSpeed(speedMps: number): string;
  /** `8:12`. */
  formatTime(timeMs: number, utcOffsetMinutes: number): string;
  /** `Today`, `Yesterday`, `Thu 7 Jan`, and with the year when it is not the current one. */
  formatRelativeDate(timeMs: number, utcOffsetMinutes: number): string;
  formatDate(timeMs: number, utcOffsetMinutes: number, options: Intl.DateTimeFormatOptions): string;
}

/** Shared by all formatters, because constructing an Intl format takes milliseconds on Hermes. */
function cacheFormats<Options, Format>(
  FormatClass: new (languageTag: string, options: Options) => Format,
): (languageTag: string, options: Options) => Format {
  const formats = new Map<string, Format>();
  return (languageTag, options) => {
    const key = languageTag + JSON.stringify(options);
    const format = formats.get(key) ?? new FormatClass(languageTag, options);
    formats.set(key, format);
    return format;
  };
}

const getNumberFormat = cacheFormats(Intl.NumberFormat);
const getDateFormat = cacheFormats(Intl.DateTimeFormat);

export function createFormatter(locale: DeviceLocale, units: Units, clock: Clock): Formatter {
  const formatNumber: Formatter['formatNumber'] = (value, fractionDigitCount = 0) =>
    getNumberFormat(locale.languageTag, {
      minimumFractionDigits: fractionDigitCount,
      maximumFractionDigits: fractionDigitCount,
    }).format(value);

  const formatDate: Formatter['formatDate'] = (timeMs, utcOffsetMinutes, options) =>
    getDateFormat(locale.languageTag, { ...options, timeZone: 'UTC' }).format(
      convertToLocalTimeMs(timeMs, utcOffsetMinutes),
    );

  function getDistanceQuantity(distanceM: number): Quantity {
    const distance = distanceM / METRES_PER_UNIT[units];
    return { value: formatNumber(distance, distance < 10 ? 2 : 1), unit: units };
  }

  function getSpeedQuantity(speedMps: number): Quantity {
    const speed = (speedMps * 3600) / METRES_PER_UNIT[units];
    return { value: formatNumber(speed, 1), unit: SPEED_UNITS[units] };
  }

  function formatRelativeDate(timeMs: number, utcOffsetMinutes: number): string {
    const localTimeMs = convertToLocalTimeMs(timeMs, utcOffsetMinutes);
    const currentLocalTimeMs = getCurrentLocalTimeMs(clock);
    const ageInDays = getDayIndex(currentLocalTimeMs) - getDayIndex(localTimeMs);
    if (ageInDays === 0) return 'Today';
    if (ageInDays === 1) return 'Yesterday';
    const isCurrentYear =
      new Date(localTimeMs).getUTCFullYear() === new Date(currentLocalTimeMs).getUTCFullYear();
    return formatDate(timeMs, utcOffsetMinutes, {
      day: 'numeric',
      month: 'short',
      ...(isCurrentYear ? { weekday: 'short' } : { year: 'numeric' }),
    });
  }

  const joinQuantity = ({ value, unit }: Quantity): string => `${value} ${unit}`;

  return {
    units,
    formatNumber,
    formatDate,
    formatRelativeDate,
    getDistanceQuantity,
    getSpeedQuantity,
    formatCount: (count, singularNoun) =>
      `${formatNumber(count)} ${singularNoun}${count === 1 ? '' : 's'}`,
    formatDistance: (distanceM) => joinQuantity(getDistanceQuantity(distanceM)),
    formatSpeed: (speedMps) => joinQuantity(getSpeedQuantity(speedMps)),
    formatTime: (timeMs, utcOffsetMinutes) =>
      formatDate(timeMs, utcOffsetMinutes, {
        hour: 'numeric',
        minute: '2-digit',
        hourCycle: locale.uses24HourClock ? 'h23' : 'h12',
      }),
  };
}
