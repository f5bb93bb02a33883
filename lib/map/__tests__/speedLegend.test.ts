import { createFakeClock } from '@/dev/fakes/fakeClock';
import { FAKE_LOCALE } from '@/dev/fakes/fakeLocale';
import { createFormatter } from '@/lib/format/formatter';

import { buildSpeedLegend } from '../speedLegend';

it.each([
  ['km', ['under 4.3', '4.3–9.0', '9.0–21.6', 'over 21.6 km/h']],
  ['mi', ['under 2.7', '2.7–5.6', '5.6–13.4', 'over 13.4 mph']],
] as const)('gives the limits of each band in %s', (units, expectedRanges) => {
  const legend = buildSpeedLegend(createFormatter(FAKE_LOCALE, units, createFakeClock()));
  expect(legend.map(({ range }) => range)).toEqual(expectedRanges);
});
