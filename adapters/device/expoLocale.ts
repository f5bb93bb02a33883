import { getCalendars, getLocales } from 'expo-localization';

import type { DeviceLocale } from '@/lib/device/deviceLocale';

export function getDeviceLocale(): DeviceLocale {
  const [{ languageTag, measurementSystem }] = getLocales();
  const [{ uses24hourClock, firstWeekday }] = getCalendars();
  return {
    languageTag,
    usesMiles: measurementSystem === 'us' || measurementSystem === 'uk',
    uses24HourClock: uses24hourClock ?? true,
    // expo-localization counts from Sunday as 1.
    firstWeekday: (firstWeekday ?? 2) - 1,
  };
}
