import { FAKE_LOCALE } from '@/dev/fakes/fakeLocale';
import { createFormatter } from '@/lib/format/formatter';
import { getTotalDurationS } from '@/lib/routes/route';
import {
  createTestRecorder,
  expectWithin,
  startTestRecording,
  startTestWalk,
} from '@/test/helpers/testRecorder';

import type { LocationFix } from '../locationService';

const MINUTE_MS = 60_000;
const HOUR_MS = 60 * MINUTE_MS;

const shiftTime = (offsetMs: number) => (fix: LocationFix) => ({ t: fix.t + offsetMs });

describe('route time', () => {
  it.each([10, -10])('R12: offsets fix times that are %i minutes off', async (offsetMinutes) => {
    const { walker, stopAndLoadRoute } = await startTestRecording();

    await walker.walk(600, { distortFix: shiftTime(offsetMinutes * MINUTE_MS) });

    const { route, points } = await stopAndLoadRoute();
    expectWithin(route.distanceM, 840, 16.8);
    expectWithin(route.movingS, 600, 2);
    expect(points.at(-1)!.t).toBe(route.endedAt);
  });

  it.each([
    ['follow it', 0],
    ['do not follow it', HOUR_MS],
  ])('R12: continues when the clock is set back and fix times %s', async (_, offsetMs) => {
    const { walker, clock, stopAndLoadRoute } = await startTestWalk();
    await walker.walk(300);

    clock.advanceTime(-HOUR_MS);
    await walker.walk(300, { distortFix: shiftTime(offsetMs) });

    const { route } = await stopAndLoadRoute();
    expectWithin(route.distanceM, 840, 16.8);
    expectWithin(route.movingS, 600, 2);
  });

  it('keeps counting when the clock is set back while no fix arrives', async () => {
    const { recorder, clock } = await startTestRecording();
    clock.advanceTime(MINUTE_MS);
    await recorder.checkTime();

    clock.advanceTime(-HOUR_MS);
    await recorder.checkTime();
    clock.advanceTime(MINUTE_MS);

    expect(recorder.getLiveReadings()?.elapsedS).toBe(120);
  });

  it('keeps the times of a backlog that is delivered minutes late', async () => {
    const { walker, location, stopAndLoadRoute } = await startTestWalk();
    const batches = Array.from({ length: 60 }, () => walker.generateFixes(5));

    for (const batch of batches) await location.deliverFixes(batch);

    const { points } = await stopAndLoadRoute();
    expect(points.slice(1).map(({ t }) => t)).toEqual(batches.slice(1).map((batch) => batch[4]!.t));
  });

  it('recovers from one fix that is dated a day ahead', async () => {
    const { walker, stopAndLoadRoute } = await startTestWalk();

    await walker.walk(100, {
      distortFix: (fix, index) => (index === 50 ? { t: fix.t + 24 * HOUR_MS } : {}),
    });

    expectWithin((await stopAndLoadRoute()).route.distanceM, 140, 0.1);
  });

  it('R13: measures a walk across the end of summer time', async () => {
    const { recorder, clock, stopAndLoadRoute } = await createTestRecorder();
    clock.setTimeMs(Date.parse('2026-10-25T02:45+02:00'));
    clock.utcOffsetMinutes = 120;
    await recorder.start();

    clock.setTimeMs(Date.parse('2026-10-25T02:15+01:00'));
    clock.utcOffsetMinutes = 60;

    expect(getTotalDurationS((await stopAndLoadRoute()).route)).toBe(30 * 60);
  });

  it('R14: shows a route at the offset where it started', async () => {
    const { recorder, clock, stopAndLoadRoute } = await createTestRecorder();
    clock.setTimeMs(Date.parse('2027-03-10T08:00+13:00'));
    clock.utcOffsetMinutes = 13 * 60;
    await recorder.start();

    clock.utcOffsetMinutes = -8 * 60;

    const { startedAt, utcOffsetMinutes } = (await stopAndLoadRoute()).route;
    const { formatDate } = createFormatter(FAKE_LOCALE, 'km', clock);
    expect(
      formatDate(startedAt, utcOffsetMinutes, { dateStyle: 'short', timeStyle: 'short' }),
    ).toBe('10/03/2027, 08:00');
  });
});
