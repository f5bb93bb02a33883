import fc from 'fast-check';

import type { Bounds } from '@/lib/track/geodesy';

import {
  createProjector,
  createUniformInsets,
  fitCamera,
  getMetresPerPoint,
  MAX_FIT_ZOOM,
} from '../camera';

const SIZE = { width: 390, height: 800 };
const PADDING = { top: 100, right: 40, bottom: 300, left: 20 };

describe('fitCamera', () => {
  it('keeps the corners of any bounds inside the padding', () => {
    const degrees = (min: number, max: number) => fc.double({ min, max, noNaN: true });
    fc.assert(
      fc.property(
        degrees(-180, 180),
        degrees(-80, 70),
        degrees(0, 20),
        degrees(0, 10),
        (west, south, width, height) => {
          const bounds: Bounds = [west, south, west + width, south + height];
          const projectPosition = createProjector(fitCamera(bounds, SIZE, PADDING), SIZE);
          const topLeft = projectPosition({ lat: bounds[3], lon: bounds[0] });
          const bottomRight = projectPosition({ lat: bounds[1], lon: bounds[2] });
          expect(topLeft.x).toBeGreaterThan(19.9);
          expect(topLeft.y).toBeGreaterThan(99.9);
          expect(bottomRight.x).toBeLessThan(350.1);
          expect(bottomRight.y).toBeLessThan(500.1);
        },
      ),
    );
  });

  it('fills the width that the padding leaves with a wide route', () => {
    const projectPosition = createProjector(fitCamera([10, 50, 10.1, 50.001], SIZE, PADDING), SIZE);
    expect([10, 10.1].map((lon) => projectPosition({ lat: 50, lon }).x)).toEqual([
      expect.closeTo(20),
      expect.closeTo(350),
    ]);
  });

  it('centres a single point at MAX_FIT_ZOOM', () => {
    expect(fitCamera([10, 50, 10, 50], SIZE, createUniformInsets(40))).toEqual({
      center: { lat: expect.closeTo(50, 6), lon: expect.closeTo(10, 6) },
      zoom: MAX_FIT_ZOOM,
    });
  });

  it('R11: centres bounds across the antimeridian on a valid longitude', () => {
    const camera = fitCamera([179.999, -16.8, 180.003, -16.8], SIZE, createUniformInsets(40));
    expect(camera.center.lon).toBeCloseTo(-179.999, 6);
  });

  it('returns a finite camera when the padding exceeds the size', () => {
    const { center, zoom } = fitCamera([10, 50, 10.1, 50.1], { width: 0, height: 0 }, PADDING);
    expect([center.lat, center.lon, zoom].every(Number.isFinite)).toBe(true);
  });

  it('returns a finite camera at the pole', () => {
    const { center, zoom } = fitCamera([0, 89.9, 1, 90], SIZE, PADDING);
    expect([center.lat, center.lon, zoom].every(Number.isFinite)).toBe(true);
  });
});

it('fitCamera puts a point in the middle of the area that the padding leaves', () => {
  const position = { lat: 37.77, lon: -122.45 };
  const projectPosition = createProjector(
    fitCamera([-122.45, 37.77, -122.45, 37.77], SIZE, PADDING),
    SIZE,
  );
  expect(projectPosition(position)).toEqual({ x: expect.closeTo(185), y: expect.closeTo(300) });
});

it('getMetresPerPoint matches the 512-point tiles of MapLibre', () => {
  expect(getMetresPerPoint({ center: { lat: 60, lon: 0 }, zoom: 15 })).toBeCloseTo(1.194, 2);
});
