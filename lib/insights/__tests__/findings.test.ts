import { countMoods, type MoodEmoji } from '@/lib/attachments/moods';

import {
  describeCalendar,
  describeMoodChanges,
  describeMoodCounts,
  describeTimesOfDay,
} from '../findings';
import { buildCalendarCells } from '../moodCalendar';
import { getUnitRange } from '../periods';
import { listWalks } from '../walkQueries';
import {
  createJournalWithWalks,
  formatter,
  JANUARY,
  loadJanuaryInsights,
} from './insightsFixtures';

const splitEmojis = (text: string) => Array.from(text) as MoodEmoji[];

describe('describeMoodChanges', () => {
  async function describeWalks(walks: string[]) {
    const insights = await loadJanuaryInsights(
      walks.map((moods) => ({ moods: splitEmojis(moods) })),
    );
    return describeMoodChanges(insights.moodChanges, formatter);
  }

  it('waits for three walks with two moods', async () => {
    expect(await describeWalks(['😟😌', '😟😌', '😌'])).toMatchObject({
      isReady: false,
      detail: expect.stringContaining('So far: 2'),
    });
  });

  it.each([
    [['😟😌', '😐😄', '😌😢'], 'You ended 2 of 3 walks in a brighter mood than you began'],
    [['😌😟', '😄😐', '😌😌'], 'You ended 2 of 3 walks in a heavier mood than you began'],
    [['😌🙂', '😐😐', '😟😴'], 'You ended 3 of 3 walks in much the same mood as you began'],
    [['😟😌', '😌😟', '😌😌'], 'Your mood went different ways on these 3 walks'],
  ])('describes %j', async (walks, expectedSentence) => {
    expect((await describeWalks(walks)).sentence).toBe(expectedSentence);
  });
});

describe('describeCalendar', () => {
  it.each([
    [[0, 2, 2], 'You walked most often in March'],
    [[0, 2], 'Your walks, month by month'],
    [[2, 2], 'Your walks, month by month'],
  ])('describes a year with walks in the months %j', async (monthIndexes, expectedSentence) => {
    const range = getUnitRange('year', JANUARY.startMs);
    const { journal } = await createJournalWithWalks(
      monthIndexes.map((monthIndex) => ({ startedAt: Date.UTC(2027, monthIndex) })),
    );
    const walks = await listWalks(journal.database, range);

    const cells = buildCalendarCells({ range, walks }, 'year');

    expect(describeCalendar(cells, 'month', formatter)).toBe(expectedSentence);
  });
});

describe('describeMoodCounts', () => {
  const describeMoods = (moods: string) =>
    describeMoodCounts(countMoods(splitEmojis(moods)), formatter);

  it('waits for three moods', () => {
    expect(describeMoods('😌😌').isReady).toBe(false);
  });

  it.each([
    ['😌😟😌', 'You most often felt calm', '2 of 3 moods'],
    ['😟😟😌😌😄', 'You most often felt calm and anxious', 'Each 2 of 5 moods'],
    ['😌😟😄', 'No one mood came up more than the rest', '3 moods in all'],
  ])('describes %s', (moods, sentence, detail) => {
    expect(describeMoods(moods)).toEqual({ isReady: true, sentence, detail });
  });
});

describe('describeTimesOfDay', () => {
  async function describeWalks(walksByHour: Record<number, string[]>) {
    const walks = Object.entries(walksByHour).flatMap(([hour, moodLists]) =>
      moodLists.map((moods, dayIndex) => ({
        startedAt: Date.UTC(2027, 0, 1 + dayIndex, Number(hour)),
        moods: splitEmojis(moods),
      })),
    );
    return describeTimesOfDay((await loadJanuaryInsights(walks)).timeOfDayGroups, formatter);
  }

  const BRIGHTER_WALKS = ['😌😌😟', '😄😄'];
  const HEAVIER_WALKS = ['😟😟😌', '😐😢'];

  it('waits while a second group has under five moods', async () => {
    expect((await describeWalks({ 9: BRIGHTER_WALKS, 18: ['😟😟', '😟😟'] })).isReady).toBe(false);
  });

  it('waits while a second group comes from one walk', async () => {
    expect((await describeWalks({ 9: BRIGHTER_WALKS, 18: ['😟😟😟😟😟😟'] })).isReady).toBe(false);
  });

  it('names the group with the largest share of brighter moods', async () => {
    expect((await describeWalks({ 9: HEAVIER_WALKS, 18: BRIGHTER_WALKS })).sentence).toBe(
      'Brighter moods were most common in the evening',
    );
  });

  it('names no leader when the shares are close', async () => {
    expect((await describeWalks({ 9: BRIGHTER_WALKS, 18: ['😌😌😟', '😄😄😄'] })).sentence).toBe(
      'Brighter moods were about as common in the morning and in the evening',
    );
  });

  it('says which groups were too small to compare', async () => {
    const finding = await describeWalks({ 9: BRIGHTER_WALKS, 14: ['😄'], 18: HEAVIER_WALKS });

    expect(finding.detail).toBe('From 10 moods. Too few to compare: afternoon.');
  });
});
