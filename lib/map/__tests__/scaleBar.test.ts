import { range } from 'd3-array';

import { computeScaleBarLength, MAX_SCALE_BAR_WIDTH } from '../scaleBar';

const center = { lat: 60, lon: 0 };

it.each([
  [15, 'km', '100 m'],
  [11, 'km', '1 km'],
  [15, 'mi', '200 ft'],
  [9, 'mi', '2 mi'],
] as const)('at zoom %d in %s shows %s', (zoom, units, expectedLength) => {
  const { value, unit } = computeScaleBarLength({ center, zoom }, units);
  expect(`${value} ${unit}`).toBe(expectedLength);
});

it('draws the bar at the width of its distance', () => {
  expect(computeScaleBarLength({ center, zoom: 15 }, 'km').width).toBeCloseTo(100 / 1.193, 0);
});

it('keeps the width between 40% and 100% of the maximum at every zoom', () => {
  const widths = range(0, 19, 0.1).map(
    (zoom) => computeScaleBarLength({ center, zoom }, 'mi').width,
  );
  expect(Math.min(...widths)).toBeGreaterThan(0.399 * MAX_SCALE_BAR_WIDTH);
  expect(Math.max(...widths)).toBeLessThanOrEqual(MAX_SCALE_BAR_WIDTH);
});
