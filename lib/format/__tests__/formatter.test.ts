import { createFakeClock } from '@/dev/fakes/fakeClock';
import { FAKE_LOCALE } from '@/dev/fakes/fakeLocale';

import { formatDuration, formatTimer } from '../durations';
import { createFormatter } from '../formatter';

const clock = createFakeClock(Date.UTC(2027, 2, 20, 12));
const formatter = createFormatter(FAKE_LOCALE, 'km', clock);

describe('quantities', () => {
  it.each([
    ['km', '2.84 km', '5.0 km/h'],
    ['mi', '1.76 mi', '3.1 mph'],
  ])('converts to %s', (units, expectedDistance, expectedSpeed) => {
    const { formatDistance, formatSpeed } = createFormatter(FAKE_LOCALE, units, clock);

    expect([formatDistance(2840), formatSpeed(1.4)]).toEqual([expectedDistance, expectedSpeed]);
  });

  it('uses the decimal separator of the locale', () => {
    const german = createFormatter({ ...FAKE_LOCALE, languageTag: 'de-DE' }, 'km', clock);

    expect(german.formatDistance(2840)).toBe('2,84 km');
  });
});

describe('dates', () => {
  it('R14: shows a walk at its own UTC offset, wherever the phone is', () => {
    const losAngelesClock = Object.assign(createFakeClock(Date.UTC(2027, 2, 20)), {
      utcOffsetMinutes: -420,
    });
    const { formatRelativeDate, formatTime } = createFormatter(FAKE_LOCALE, 'km', losAngelesClock);
    const startedAt = Date.parse('2027-03-10T08:00+13:00');

    expect(`${formatRelativeDate(startedAt, 780)} ${formatTime(startedAt, 780)}`).toMatch(
      /10 Mar 0?8:00/,
    );
  });

  it.each([
    ['2027-03-20T00:00Z', 'Today'],
    ['2027-03-19T23:59Z', 'Yesterday'],
    ['2026-12-24T10:00Z', '24 Dec 2026'],
  ])('describes %s as %s', (isoTime, expectedText) => {
    expect(formatter.formatRelativeDate(Date.parse(isoTime), 0)).toBe(expectedText);
  });

  it('follows a 12-hour clock setting', () => {
    const { formatTime } = createFormatter({ ...FAKE_LOCALE, uses24HourClock: false }, 'km', clock);

    expect(formatTime(Date.UTC(2027, 0, 1, 15, 5), 0)).toMatch(/^3:05\spm$/);
  });
});

describe('durations', () => {
  it.each([
    [245, '4:05'],
    [3723, '1:02:03'],
  ])('formats a timer of %d s as %s', (durationS, expectedText) => {
    expect(formatTimer(durationS)).toBe(expectedText);
  });

  it.each([
    [40, '40 s'],
    [3599, '1 h'],
    [4440, '1 h 14 min'],
  ])('formats a duration of %d s as %s', (durationS, expectedText) => {
    expect(formatDuration(durationS)).toBe(expectedText);
  });
});
