import { createFakeClock } from '@/dev/fakes/fakeClock';
import { FAKE_LOCALE } from '@/dev/fakes/fakeLocale';
import { createSyntheticRoute } from '@/dev/fakes/syntheticRoute';
import { createFormatter } from '@/lib/format/formatter';

import { buildRouteStatistics } from '../routeStatistics';

const { route } = createSyntheticRoute({ id: 'route' });

describe('buildRouteStatistics', () => {
  it('gives distance and speeds in the chosen units', () => {
    const formatter = createFormatter(FAKE_LOCALE, 'mi', createFakeClock());
    expect(buildRouteStatistics(route, formatter).filter(({ unit }) => unit)).toEqual([
      { label: 'Distance', value: '0.52', unit: 'mi' },
      { label: 'Average', value: '3.1', unit: 'mph' },
      { label: 'Maximum', value: '3.1', unit: 'mph' },
    ]);
  });

  it('shows moving and paused times that add up to the total', () => {
    const formatter = createFormatter(FAKE_LOCALE, 'km', createFakeClock());
    const statistics = buildRouteStatistics({ ...route, movingS: 59.6, pausedS: 30.6 }, formatter);
    expect(statistics.slice(1, 4).map(({ value }) => value)).toEqual(['1:00', '0:30', '1:30']);
  });
});
