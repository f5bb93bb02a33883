import fc from 'fast-check';

import { parseRouteBounds, parseThumbnailRuns } from '@/lib/routes/route';
import { computeBounds, computeDistanceM, offsetPosition } from '@/lib/track/geodesy';

import { createPrivacyZone } from '../privacyZones';
import { hideRouteEnds, removeNotes } from '../routeRedaction';
import { CENTERED_SEED, createWalk, createWalkThrough, HOME } from './sharingFixture';

const SEED = '9b1deb4d-3b7d-4bad-9bdd-2b0d7b3dcb6d';

describe('createPrivacyZone', () => {
  it('shifts the center by up to 100 m', () => {
    const offsetsM = fc
      .sample(fc.uuid({ version: 4 }), { numRuns: 200, seed: 1, unbiased: true })
      .map((seed) => computeDistanceM(HOME, createPrivacyZone(HOME, seed).center));

    expect(Math.max(...offsetsM)).toBeGreaterThan(95);
    expect(Math.max(...offsetsM)).toBeLessThanOrEqual(100.01);
  });

  it('shifts the center differently on another install', () => {
    const { center } = createPrivacyZone(HOME, SEED);
    const other = createPrivacyZone(HOME, '1c6f0a52-77e1-4c0e-a3d5-41be92c4f7aa').center;

    expect(computeDistanceM(center, other)).toBeGreaterThan(50);
  });

  it('refuses a seed that is not a UUID', () => {
    expect(() => createPrivacyZone(HOME, 'seed')).toThrow('Invalid privacySeed');
  });
});

describe('hideRouteEnds', () => {
  it('removes exactly the points within 200 m of either shifted center', async () => {
    const content = createWalk();
    const centers = [content.points[0]!, content.points.at(-1)!].map(
      (end) => createPrivacyZone(end, SEED).center,
    );

    const { points } = await hideRouteEnds(content, SEED);

    expect(points).toEqual(
      content.points.filter((point) =>
        centers.every((center) => computeDistanceM(center, point) > 200),
      ),
    );
  });

  it('leaves no position within 100 m of a true end, for any install', async () => {
    const content = createWalk({ moods: Array(40).fill('😌') });
    const ends = [content.points[0]!, content.points.at(-1)!];

    await fc.assert(
      fc.asyncProperty(fc.uuid({ version: 4 }), async (seed) => {
        const { route, points, attachments } = await hideRouteEnds(content, seed);
        const thumbnailPositions = parseThumbnailRuns(route)
          .flatMap((run) => run.coordinates)
          .map(([lon, lat]) => ({ lat, lon }));
        const distancesM = [...points, ...attachments, ...thumbnailPositions].flatMap(
          ({ lat, lon }) =>
            lat === null ? [] : ends.map((end) => computeDistanceM(end, { lat, lon: lon! })),
        );
        expect(Math.min(...distancesM)).toBeGreaterThan(99);
      }),
      { seed: 7, numRuns: 30 },
    );
  });

  it('splits the line where the walk passes its start again', async () => {
    const content = createWalkThrough([0, 300, 400, 100, -300, -400, -900].map((x) => [x, 0]));

    const { points } = await hideRouteEnds(content, CENTERED_SEED);

    expect(points.map(({ segmentIndex }) => segmentIndex)).toEqual([0, 0, 1, 1]);
  });

  it('splits the line where it crosses a zone between two distant points', async () => {
    const content = createWalkThrough([0, 300, 400, -300, -400, -900].map((x) => [x, 0]));

    const { points } = await hideRouteEnds(content, CENTERED_SEED);

    expect(points.map(({ segmentIndex }) => segmentIndex)).toEqual([0, 0, 1, 1]);
  });

  it('keeps the break of a pause', async () => {
    const content = createWalkThrough([
      [0, 0, 0],
      [300, 0, 0],
      [400, 0, 1],
      [900, 0, 1],
    ]);

    const { points } = await hideRouteEnds(content, CENTERED_SEED);

    expect(points.map(({ segmentIndex }) => segmentIndex)).toEqual([0, 1]);
  });

  it('hides a start beside the antimeridian', async () => {
    const origin = { lat: -16.8, lon: 179.9995 };
    const content = createWalkThrough(
      [0, 150, 300, 900].map((x) => [x, 0]),
      origin,
    );

    const { points } = await hideRouteEnds(content, CENTERED_SEED);

    expect(points).toEqual([content.points[2]]);
  });

  it('bounds only the remaining points', async () => {
    const { route, points } = await hideRouteEnds(createWalk(), SEED);

    expect(parseRouteBounds(route)).toEqual(computeBounds(points));
  });

  it('totals only the remaining part, so that the hidden length cannot be derived', async () => {
    const content = createWalkThrough([0, 300, 400, 900].map((x) => [x, 0]));

    const { route } = await hideRouteEnds(content, CENTERED_SEED);

    expect(route).toMatchObject({ distanceM: expect.closeTo(100, 1), movingS: 60 });
  });

  it('clips pauses to the remaining part', async () => {
    const content = createWalkThrough([0, 300, 400, 900].map((x) => [x, 0]));
    const { startedAt } = content.route;
    content.pauses = [
      { start: startedAt, end: startedAt + 10_000, source: 'manual' },
      { start: startedAt + 100_000, end: null, source: 'auto' },
    ];

    const { pauses } = await hideRouteEnds(content, CENTERED_SEED);

    expect(pauses).toEqual([
      { start: startedAt + 100_000, end: startedAt + 120_000, source: 'auto' },
    ]);
  });

  it('keeps a mood in a zone, without its position', async () => {
    const content = createWalk({ moods: Array(10).fill('😌') });

    const { attachments } = await hideRouteEnds(content, CENTERED_SEED);

    expect(attachments[0]).toMatchObject({ emoji: '😌', lat: null, lon: null });
  });

  it('keeps the position of a mood in mid-walk, without its distance from the start', async () => {
    const content = createWalk({ moods: ['😌'] });

    const { attachments } = await hideRouteEnds(content, CENTERED_SEED);

    expect(attachments).toEqual([{ ...content.attachments[0], distanceM: null }]);
  });

  it('removes the position of an attachment made before the first point', async () => {
    const content = createWalk({ notes: ['At the door'] });
    const stamp = { t: content.route.startedAt - 1, ...offsetPosition(HOME, -500, 0) };
    Object.assign(content.attachments[0]!, stamp);

    const { attachments } = await hideRouteEnds(content, CENTERED_SEED);

    expect(attachments[0]).toMatchObject({ lat: null, lon: null });
  });

  it('removes every position from a route with no track', async () => {
    const content = createWalk({ pointCount: 0, notes: ['At the door'] });
    Object.assign(content.attachments[0]!, HOME);

    const { attachments } = await hideRouteEnds(content, CENTERED_SEED);

    expect(attachments[0]).toMatchObject({ lat: null, lon: null });
  });
});

describe('removeNotes', () => {
  it('removes notes, the notes of moods and the description', () => {
    const content = createWalk({ description: 'Secret', moods: ['😌'], notes: ['Secret'] });
    content.attachments[0]!.text = 'Secret';

    expect(JSON.stringify(removeNotes(content))).not.toContain('Secret');
  });

  it('keeps moods', () => {
    const content = createWalk({ moods: ['😌'], notes: ['Secret'] });

    expect(removeNotes(content).attachments).toEqual([content.attachments[0]]);
  });
});
