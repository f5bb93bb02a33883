import type { DeviceLocale } from '@/lib/device/deviceLocale';

export const FAKE_LOCALE: DeviceLocale = {
  languageTag: 'en-GB',
  usesMiles: false,
  uses24HourClock: true,
  firstWeekday: 1,
};
