import { createDateRange, formatDateRange, getUnitRange } from '../periods';
import { formatter } from './insightsFixtures';

describe('getUnitRange', () => {
  it.each([
    ['week', '2027-01-03T23:59Z', 1, '2026-12-28', '2027-01-04'],
    ['week', '2027-01-03T00:00Z', 0, '2027-01-03', '2027-01-10'],
    ['week', '2027-01-01T12:00Z', 6, '2026-12-26', '2027-01-02'],
    ['month', '2028-02-29T12:00Z', 1, '2028-02-01', '2028-03-01'],
    ['year', '2026-12-31T23:59Z', 1, '2026-01-01', '2027-01-01'],
  ] as const)('finds the %s of %s with firstWeekday %d', (unit, time, firstWeekday, start, end) => {
    expect(getUnitRange(unit, Date.parse(time), firstWeekday)).toEqual({
      startMs: Date.parse(start),
      endMs: Date.parse(end),
    });
  });
});

describe('formatDateRange', () => {
  it.each([
    ['2027-01-04', '2027-01-10', '4 Jan – 10 Jan 2027'],
    ['2026-12-28', '2027-01-03', '28 Dec 2026 – 3 Jan 2027'],
    ['2027-01-04', '2027-01-04', '4 Jan 2027'],
  ])('formats %s to %s', (firstDay, lastDay, expectedText) => {
    const range = createDateRange(Date.parse(firstDay), Date.parse(lastDay));

    expect(formatDateRange(range, formatter)).toBe(expectedText);
  });
});
