export interface DeviceLocale {
  /** BCP 47, such as `en-GB`. */
  languageTag: string;
  usesMiles: boolean;
  uses24HourClock: boolean;
  /** 0 is Sunday, as in `Date.getUTCDay`. */
  firstWeekday: number;
}
