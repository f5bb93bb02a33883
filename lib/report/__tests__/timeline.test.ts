import { createSyntheticRoute } from '@/dev/fakes/syntheticRoute';
import type { PauseInterval } from '@/lib/track/trackPoint';

import { buildPauseEntries, mergeTimelineEntries } from '../timeline';
import { getRouteSpan } from '../timeSpan';

const { route, points, attachments } = createSyntheticRoute({
  id: 'route',
  startedAt: 0,
  moods: ['😟', '😌'],
});

function buildEntries(start: number, end: number | null, trackPoints = points) {
  const pauses: PauseInterval[] = [{ start, end, source: 'manual' }];
  return buildPauseEntries({ points: trackPoints, pauses }, getRouteSpan(route));
}

describe('buildPauseEntries', () => {
  it('gives a pause its duration and the distance walked before it', () => {
    expect(buildEntries(300_000, 420_000)).toMatchObject([
      { durationS: 120, distanceM: expect.closeTo(420, 0) },
    ]);
  });

  it('ends an open pause at the end of the route', () => {
    expect(buildEntries(540_000, null)).toMatchObject([{ durationS: 60 }]);
  });

  it('has no distance on a route with no point', () => {
    expect(buildEntries(0, 60_000, [])).toMatchObject([{ distanceM: null }]);
  });

  it('leaves out a pause under one second', () => {
    expect(buildEntries(1000, 1400)).toEqual([]);
  });
});

describe('mergeTimelineEntries', () => {
  it('sorts pauses and attachments by time', () => {
    const entries = mergeTimelineEntries(buildEntries(300_000, 420_000), attachments);
    expect(entries.map((entry) => entry.kind)).toEqual(['mood', 'pause', 'mood']);
  });
});
