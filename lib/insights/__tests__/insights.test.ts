import { getRoute, updateRoute } from '@/lib/routes/routeQueries';

import { loadInsights } from '../insights';
import { buildCalendarCells } from '../moodCalendar';
import type { MoodGroup } from '../moodGroups';
import { loadMoodMap } from '../moodMap';
import { getUnitRange } from '../periods';
import { loadTherapistReport } from '../therapistReport';
import { getJournalExtent, listWalks } from '../walkQueries';
import {
  createJournalWithWalks,
  JANUARY,
  loadJanuaryInsights,
  type WalkOptions,
} from './insightsFixtures';

const listFilledLabels = (groups: MoodGroup[]) =>
  groups.filter((group) => group.walkCount > 0).map((group) => group.label);

describe('loadInsights', () => {
  it('totals the walks that started in the range', async () => {
    const insights = await loadJanuaryInsights([
      { startedAt: JANUARY.startMs - 1 },
      { startedAt: JANUARY.startMs },
      { startedAt: JANUARY.endMs - 1 },
      { startedAt: JANUARY.endMs },
    ]);

    expect(insights).toMatchObject({
      walks: [{ id: 'walk-1' }, { id: 'walk-2' }],
      distanceM: expect.closeTo(1680, 0),
      durationS: 1200,
    });
  });

  it('R14: dates a walk where it was recorded', async () => {
    const { walks } = await loadJanuaryInsights([
      { startedAt: Date.UTC(2026, 11, 31, 19), utcOffsetMinutes: 13 * 60 },
    ]);

    expect(walks).toMatchObject([{ localStartedAt: Date.UTC(2027, 0, 1, 8) }]);
  });

  it('leaves out a walk that is not saved', async () => {
    const { database } = (await createJournalWithWalks([{ moods: ['😌'] }])).journal;
    const route = (await getRoute(database, 'walk-0'))!;
    await database.runTransaction((transaction) =>
      updateRoute(transaction, route.id, { status: 'paused' }),
    );

    expect(await loadInsights(database, JANUARY)).toMatchObject({ walks: [], moodCounts: [] });
  });

  it('compares the first and last mood of each walk that has two', async () => {
    const { moodChanges } = await loadJanuaryInsights([
      { moods: ['😟', '😢', '😌'] },
      { moods: ['😌', '🙂'] },
      { moods: ['😄', '🙂'] },
      { moods: ['😄'] },
    ]);

    expect(moodChanges).toMatchObject([
      { firstEmoji: '😟', lastEmoji: '😌', tone: 'brighter' },
      { tone: 'middle' },
      { tone: 'heavier' },
    ]);
  });

  it.each([
    [4, 'Night'],
    [5, 'Morning'],
    [12, 'Afternoon'],
    [17, 'Evening'],
    [22, 'Night'],
  ])('groups a mood at local hour %d under %s', async (hour, expectedLabel) => {
    const { timeOfDayGroups } = await loadJanuaryInsights([
      { startedAt: Date.UTC(2027, 0, 5, hour + 8), utcOffsetMinutes: -480, moods: ['😌'] },
    ]);

    expect(listFilledLabels(timeOfDayGroups)).toEqual([expectedLabel]);
  });

  it.each([
    [0.2, 'Standing'],
    [0.3, 'Slow'],
    [1.2, 'Medium'],
    [2.5, 'Fast'],
    [12, 'Fast'],
  ])('groups a mood at speedMps %d under %s', async (speedMps, expectedLabel) => {
    const { paceGroups } = await loadJanuaryInsights([{ speedMps, moods: ['😌'] }]);

    expect(listFilledLabels(paceGroups)).toEqual([expectedLabel]);
  });

  it('gives no pace to a mood with no speed', async () => {
    const { paceGroups } = await loadJanuaryInsights([{ pointCount: 0, moods: ['😌'] }]);

    expect(listFilledLabels(paceGroups)).toEqual([]);
  });
});

describe('over 1,000 routes', () => {
  const walk: WalkOptions = { startedAt: Date.UTC(2027, 0, 5), pointCount: 2, moods: ['😟', '😌'] };
  const largeJournal = createJournalWithWalks(Array<WalkOptions>(1000).fill(walk));

  it('lists each walk once, although all share a start time', async () => {
    const walks = await listWalks((await largeJournal).journal.database, JANUARY);

    expect(walks).toHaveLength(1000);
    expect(new Set(walks.map(({ id }) => id)).size).toBe(1000);
  });

  it('reads no track point for the cards, the map or the report', async () => {
    const { database } = (await largeJournal).journal;
    await database.runTransaction((transaction) => transaction.execute('DROP TABLE track_points'));

    const insights = await loadInsights(database, JANUARY);
    const moodMap = await loadMoodMap(database, insights.walks);
    const report = await loadTherapistReport(database, { range: JANUARY, includesNotes: true });

    expect(insights.moodChanges).toHaveLength(1000);
    expect(moodMap.lineChunks.flat()).toHaveLength(1000);
    expect(report.walks.flatMap(({ entries }) => entries)).toHaveLength(2000);
  });
});

describe('getJournalExtent', () => {
  it('is null for an empty journal', async () => {
    expect(await getJournalExtent((await createJournalWithWalks([])).journal.database)).toBeNull();
  });
});

describe('buildCalendarCells', () => {
  it('gives a day the most frequent mood of all its walks', async () => {
    const insights = await loadJanuaryInsights([
      { startedAt: Date.UTC(2027, 0, 2, 0), moods: ['😌', '😟'] },
      { startedAt: Date.UTC(2027, 0, 2, 23), moods: ['😌', '😄'] },
    ]);

    const emojis = buildCalendarCells(insights, 'month').map((cell) => cell.mood?.emoji);

    expect(emojis.slice(0, 3)).toEqual([undefined, '😌', undefined]);
  });

  it('divides a year into months', async () => {
    const { walks } = await loadJanuaryInsights([{}, {}]);

    const cells = buildCalendarCells(
      { walks, range: getUnitRange('year', JANUARY.startMs) },
      'year',
    );

    expect(cells.map((cell) => cell.walks.length)).toEqual([2, ...Array(11).fill(0)]);
  });
});

describe('loadMoodMap', () => {
  async function loadJanuaryMap(walks: WalkOptions[]) {
    const { database } = (await createJournalWithWalks(walks)).journal;
    return loadMoodMap(database, await listWalks(database, JANUARY));
  }

  it('marks only the moods that have a position', async () => {
    const { sites } = await loadJanuaryMap([{ moods: ['😌'] }, { pointCount: 0, moods: ['😟'] }]);

    expect(sites).toMatchObject([{ moods: [{ emoji: '😌', walk: { id: 'walk-0' } }] }]);
  });

  it('has no bounds when no walk has a track', async () => {
    expect((await loadJanuaryMap([{ pointCount: 0, moods: ['😟'] }])).bounds).toBeNull();
  });

  it('R11: keeps walks on both sides of the antimeridian together', async () => {
    const { bounds } = await loadJanuaryMap([
      { origin: { lat: -16.8, lon: 179.95 } },
      { origin: { lat: -16.8, lon: -179.95 } },
    ]);

    expect(bounds![2] - bounds![0]).toBeCloseTo(0.1, 1);
  });
});
