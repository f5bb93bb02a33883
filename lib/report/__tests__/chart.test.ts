import { createFakeClock } from '@/dev/fakes/fakeClock';
import { FAKE_LOCALE } from '@/dev/fakes/fakeLocale';
import { createSyntheticRoute } from '@/dev/fakes/syntheticRoute';
import { MOODS, type MoodEmoji } from '@/lib/attachments/moods';
import { createFormatter } from '@/lib/format/formatter';

import { buildChartData, computeChartLayout, MOOD_MARKER_SIZE } from '../chartLayout';
import { describeChart, getChartTitle } from '../chartText';
import { buildSpeedProfile } from '../speedProfile';

const WIDTH = 300;
const SIXTY_MOODS = Array.from({ length: 60 }, (_, index) => MOODS[(index * 7) % 10]!.emoji);

/** A route from 10:00 to 10:10. */
function createChart(moods: MoodEmoji[], pointCount = 121) {
  const startedAt = Date.UTC(2027, 0, 9, 10);
  const content = createSyntheticRoute({ id: 'route', startedAt, moods, pointCount });
  const speedsMps = content.points.map(() => 1.4);
  const track = { pauses: [], speedProfile: buildSpeedProfile(content.points, speedsMps) };
  const data = buildChartData(content.route, content.attachments, track);
  return { data, route: content.route };
}

describe('computeChartLayout', () => {
  it('places a mood at its time', () => {
    const { moodPoints } = computeChartLayout(createChart(['😟', '😌']).data, WIDTH);
    expect(moodPoints.map(({ x }) => x)).toEqual([75, 225]);
  });

  it('places a higher valence above a lower one', () => {
    const [anxious, calm] = computeChartLayout(createChart(['😟', '😌']).data, WIDTH).moodPoints;
    expect(calm!.y).toBeLessThan(anxious!.y);
  });

  it('keeps the markers at both ends inside the chart', () => {
    const { moodPoints } = computeChartLayout(createChart(SIXTY_MOODS).data, WIDTH);
    const markerRadius = MOOD_MARKER_SIZE / 2;
    expect([moodPoints[0]!.x, moodPoints[59]!.x]).toEqual([markerRadius, WIDTH - markerRadius]);
  });

  it('overlaps no two markers among 60 moods', () => {
    const { moodMarkers } = computeChartLayout(createChart(SIXTY_MOODS).data, WIDTH);
    const distances = moodMarkers.flatMap((first, index) =>
      moodMarkers.slice(index + 1).map(({ x, y }) => Math.hypot(first.x - x, first.y - y)),
    );
    expect(Math.min(...distances)).toBeGreaterThanOrEqual(30);
  });

  it('gives the first and the last of 60 moods a marker', () => {
    const { moodMarkers, moodPoints } = computeChartLayout(createChart(SIXTY_MOODS).data, WIDTH);
    expect(moodMarkers).toEqual(expect.arrayContaining([moodPoints[0], moodPoints[59]]));
  });

  it('draws a pause as a band over its time', () => {
    const { data } = createChart([]);
    const start = data.span.startMs + 120_000;
    const pauses = [{ start, end: start + 60_000, source: 'auto' as const }];
    expect(computeChartLayout({ ...data, pauses }, WIDTH).pauseBands).toEqual([
      { x: 60, width: 30 },
    ]);
  });

  it('has no speed area for a route with no point', () => {
    expect(computeChartLayout(createChart(['😌'], 0).data, WIDTH).speedAreaPath).toBe('');
  });

  it('has finite paths for a route of zero duration', () => {
    const layout = computeChartLayout(createChart(['😌', '😄'], 1).data, WIDTH);
    expect(layout.moodLinePath + layout.speedAreaPath).not.toMatch(/NaN|Infinity/);
  });
});

describe('getChartTitle', () => {
  it.each<[MoodEmoji[], string]>([
    [[], 'Your pace'],
    [['😌'], 'You felt calm'],
    [['😟', '🤔', '😌'], 'From anxious to calm'],
    [['😌', '😌'], 'Calm throughout'],
    [['😌', '😢', '😌'], 'Calm at the start and the end'],
  ])('titles %j as "%s"', (moods, expectedTitle) => {
    expect(getChartTitle(createChart(moods).data)).toBe(expectedTitle);
  });
});

describe('describeChart', () => {
  const formatter = createFormatter(FAKE_LOCALE, 'km', createFakeClock());

  it('names each mood with its time, then the speeds', () => {
    const { data, route } = createChart(['😟', '😌']);
    expect(describeChart(data, route, formatter)).toBe(
      'Chart from 10:00 to 10:10. Anxious at 10:02, Calm at 10:07. ' +
        'Speed averaged 5.0 km/h and reached 5.0 km/h.',
    );
  });

  it('summarises 60 moods', () => {
    const { data, route } = createChart(SIXTY_MOODS);
    expect(describeChart(data, route, formatter)).toContain(
      '60 moods, from Joyful at 10:00 to Content at 10:09, most often Content.',
    );
  });
});
