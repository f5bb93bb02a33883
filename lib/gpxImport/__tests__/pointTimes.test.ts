import { createTestJournal } from '@/test/helpers/testJournal';

import {
  buildGpx,
  buildSegment,
  buildTrack,
  importFile,
  importRouteContent,
  START_MS,
} from './gpxFixtures';

async function importElapsedTimesS(...segments: (number | string | null)[][]) {
  const track = buildTrack(...segments.map((times) => buildSegment(times)));
  const { points } = await importRouteContent(buildGpx(track));
  return points.map((point) => (point.t - START_MS) / 1000);
}

describe('point times', () => {
  it.each([
    ['interpolates a missing time', [0, null, 20], [0, 10, 20]],
    ['extends the nearest time to untimed ends', [null, 10, 20, null], [10, 10, 20, 20]],
    ['treats the epoch as a missing time', [0, '1970-01-01T00:00:00Z', 20], [0, 10, 20]],
    ['interpolates a lone time in the future', [0, 10, 9e6, 30, 40], [0, 10, 20, 30, 40]],
    ['interpolates a lone time in the past', [0, 10, -9e6, 30, 40], [0, 10, 20, 30, 40]],
    ['ignores a first time in the future', [9e6, 10, 20], [10, 10, 20]],
    ['continues when the clock is set back', [0, 10, -3580, -3570], [0, 10, 10, 20]],
    ['keeps repeated times', [0, 0, 10], [0, 0, 10]],
  ])('%s', async (_, times, expectedTimesS) => {
    expect(await importElapsedTimesS(times)).toEqual(expectedTimesS);
  });

  it('shifts a segment that overlaps the previous one', async () => {
    expect(await importElapsedTimesS([0, 20], [10, 40])).toEqual([0, 20, 20, 50]);
  });
});

describe('the UTC offset of an imported route', () => {
  it.each([
    ['the offset that the file writes', '2026-06-01T09:00:00-03:30', -210],
    ["the phone's offset when the file writes UTC", '2026-06-01T09:00:00Z', 120],
  ])('is %s', async (_, time, expectedMinutes) => {
    const testJournal = await createTestJournal();
    testJournal.clock.utcOffsetMinutes = 120;

    const { addedRoutes } = await importFile(
      testJournal,
      buildGpx(buildTrack(buildSegment([time]))),
    );

    expect(addedRoutes[0]?.utcOffsetMinutes).toBe(expectedMinutes);
  });
});
