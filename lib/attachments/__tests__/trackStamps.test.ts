import { computeSmoothedSpeedsMps } from '@/lib/track/speed';
import { insertTrackPoints } from '@/lib/track/trackQueries';
import { createTestJournal, insertSyntheticRoute } from '@/test/helpers/testJournal';

import { computeStampAtTime, loadMeasuredTrack } from '../trackStamps';

async function loadSyntheticTrack(pointCount: number) {
  const { journal } = await createTestJournal();
  const content = await insertSyntheticRoute(journal, { id: 'route', pointCount });
  return { ...content, journal, track: await loadMeasuredTrack(journal.database, 'route') };
}

describe('loadMeasuredTrack', () => {
  it('measures a track of several pages to the distance of its route', async () => {
    const { track, route } = await loadSyntheticTrack(2500);
    expect(track).toHaveLength(2500);
    expect(track.at(-1)!.distanceM).toBeCloseTo(route.distanceM);
  });

  it('counts no distance between segments', async () => {
    const { journal, points, route } = await loadSyntheticTrack(10);
    const distantPoint = { ...points[9]!, t: points[9]!.t + 60_000, lat: 52, segmentIndex: 1 };
    await journal.database.runTransaction((transaction) =>
      insertTrackPoints(transaction, 'route', [distantPoint]),
    );
    const track = await loadMeasuredTrack(journal.database, 'route');
    expect(track.at(-1)).toMatchObject({ lat: 52, distanceM: expect.closeTo(route.distanceM) });
  });
});

describe('computeStampAtTime', () => {
  it.each([
    ['before the first point', -60_000, 0],
    ['just after a point', 11_000, 2],
    ['just before a point', 14_000, 3],
    ['after the last point', 600_000, 9],
  ])('uses the nearest point for a time %s', async (_, offsetMs, expectedIndex) => {
    const { track, points, route } = await loadSyntheticTrack(10);
    const t = route.startedAt + offsetMs;
    expect(computeStampAtTime(track, t)).toEqual({
      t,
      lat: points[expectedIndex]!.lat,
      lon: points[expectedIndex]!.lon,
      distanceM: expect.closeTo(expectedIndex * 7, 1),
      speedMps: 1.4,
    });
  });

  it('gives every point the smoothed speed that colours the line', async () => {
    const { track } = await loadSyntheticTrack(12);
    const unevenTrack = track.map((point, index) => ({
      ...point,
      speedMps: index % 3 === 0 ? null : index,
    }));
    const speedsMps = unevenTrack.map(({ t }) => computeStampAtTime(unevenTrack, t).speedMps);
    expect(speedsMps).toEqual(computeSmoothedSpeedsMps(unevenTrack));
  });

  it('has no position on a route without a track', () => {
    expect(computeStampAtTime([], 5)).toEqual({
      t: 5,
      lat: null,
      lon: null,
      distanceM: null,
      speedMps: null,
    });
  });
});
