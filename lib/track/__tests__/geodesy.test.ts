import { computeBounds, computeDistanceM, offsetPosition, unwrapLongitude } from '../geodesy';

const WEST_OF_ANTIMERIDIAN = { lat: -16.8, lon: 179.9995 };
const EAST_OF_ANTIMERIDIAN = { lat: -16.8, lon: -179.9995 };

describe('computeDistanceM', () => {
  it('measures one degree of latitude as 111,195 m', () => {
    expect(computeDistanceM({ lat: 10, lon: 20 }, { lat: 11, lon: 20 })).toBeCloseTo(111_195, 0);
  });

  it('R11: takes the short way across the antimeridian', () => {
    expect(computeDistanceM(WEST_OF_ANTIMERIDIAN, EAST_OF_ANTIMERIDIAN)).toBeCloseTo(106.4, 0);
  });

  it('measures antipodal positions as half the circumference', () => {
    expect(computeDistanceM({ lat: 45, lon: 0 }, { lat: -45, lon: 180 })).toBeCloseTo(
      20_015_114,
      -1,
    );
  });
});

describe('unwrapLongitude', () => {
  it.each([
    [-179, 179, 181],
    [179, -179, -181],
    [10, 20, 10],
    [370, 0, 10],
  ])('shifts %d to within 180 of %d, giving %d', (lon, referenceLon, expectedLon) => {
    expect(unwrapLongitude(lon, referenceLon)).toBe(expectedLon);
  });
});

describe('offsetPosition', () => {
  it('moves by the requested distance', () => {
    const origin = { lat: 60, lon: 10 };
    expect(computeDistanceM(origin, offsetPosition(origin, 300, 400))).toBeCloseTo(500, 1);
  });

  it('wraps the longitude at the antimeridian', () => {
    expect(offsetPosition(WEST_OF_ANTIMERIDIAN, 106.4, 0).lon).toBeCloseTo(-179.9995, 5);
  });
});

describe('computeBounds', () => {
  it('returns null for no positions', () => {
    expect(computeBounds([])).toBeNull();
  });

  it('returns west, south, east and north', () => {
    const positions = [
      { lat: 2, lon: 10 },
      { lat: 1, lon: 12 },
      { lat: 3, lon: 11 },
    ];
    expect(computeBounds(positions)).toEqual([10, 1, 12, 3]);
  });

  it('R11: is 0.001° wide across the antimeridian', () => {
    const [west, , east] = computeBounds([WEST_OF_ANTIMERIDIAN, EAST_OF_ANTIMERIDIAN])!;
    expect(east - west).toBeCloseTo(0.001, 6);
  });
});
