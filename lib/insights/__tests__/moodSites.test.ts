import { max, range } from 'd3-array';

import type { MoodEmoji } from '@/lib/attachments/moods';
import { createTimeSlicer } from '@/lib/device/timeSlicer';
import { computeDistanceM, offsetPosition } from '@/lib/track/geodesy';

import { buildMoodSites, countSiteMoods, MAX_SITE_COUNT, type LocatedMood } from '../moodSites';
import type { Walk } from '../walkQueries';

const LONDON = { lat: 51.5, lon: -0.16 };
const SYDNEY = { lat: -33.9, lon: 151.2 };

function createMood(emoji: MoodEmoji, position = LONDON): LocatedMood {
  return { id: emoji, emoji, ...position, walk: {} as Walk };
}

const buildSites = (moods: LocatedMood[]) => buildMoodSites(moods, createTimeSlicer());

it('gives each mood its own site in a small journal', async () => {
  expect(await buildSites([createMood('😌'), createMood('😟')])).toHaveLength(2);
});

it('ranks the later mood first on a tie', async () => {
  const sites = await buildSites([createMood('😌'), createMood('😟')]);

  expect(countSiteMoods(sites).map(({ mood }) => mood.emoji)).toEqual(['😟', '😌']);
});

describe('with 5,000 moods along a 5 km path, and one on another continent', () => {
  const moods = [
    ...range(5000).map((northM) => createMood('😌', offsetPosition(LONDON, 0, northM))),
    createMood('😟', SYDNEY),
  ];

  it('bounds the number of sites', async () => {
    expect((await buildSites(moods)).length).toBeLessThanOrEqual(MAX_SITE_COUNT);
  });

  it('counts every mood', async () => {
    expect(countSiteMoods(await buildSites(moods))).toMatchObject([
      { mood: { emoji: '😌' }, count: 5000 },
      { mood: { emoji: '😟' }, count: 1 },
    ]);
  });

  it('keeps each mood within 12 m of its site', async () => {
    const distancesM = (await buildSites(moods)).flatMap((site) =>
      site.moods.map((mood) => computeDistanceM(site, mood)),
    );

    expect(max(distancesM)).toBeLessThan(12);
  });
});
