import { createTrackInterpolator } from '../trackInterpolation';

function createPoint(t: number, lon: number, segmentIndex = 0) {
  return { t, lat: 0, lon, altM: null, accuracyM: 5, speedMps: null, segmentIndex };
}

describe('createTrackInterpolator', () => {
  const getLocation = createTrackInterpolator([
    createPoint(1000, 0),
    createPoint(2000, 0.001),
    createPoint(9000, 0.02, 1),
  ]);

  it('interpolates position and distance between two points', () => {
    expect(getLocation(1500)).toEqual({
      lat: 0,
      lon: 0.0005,
      distanceM: expect.closeTo(55.6, 1),
    });
  });

  it('stays at the first point before the track begins', () => {
    expect(getLocation(0)).toEqual({ lat: 0, lon: 0, distanceM: 0 });
  });

  it('stays at the last point after the track ends', () => {
    expect(getLocation(99_000)).toMatchObject({ lon: 0.02 });
  });

  it('R9: does not travel between two segments', () => {
    expect(getLocation(8000)).toMatchObject({ lon: 0.001 });
  });

  it('R11: crosses the antimeridian the short way', () => {
    const points = [createPoint(0, 179.9995), createPoint(1000, -179.9995)];
    expect(createTrackInterpolator(points)(750)!.lon).toBeCloseTo(-179.99975, 6);
  });

  it('returns null for a route with no point', () => {
    expect(createTrackInterpolator([])(0)).toBeNull();
  });
});
