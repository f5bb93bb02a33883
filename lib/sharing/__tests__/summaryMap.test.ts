import type { RouteContent } from '@/lib/routes/routeContent';

import type { PrivacyOptions } from '../privacyOptions';
import { buildSummaryMap } from '../summaryMap';
import { createSharingFixture, createWalk, createWalkThrough } from './sharingFixture';

async function buildPictureMap(content: RouteContent, options?: Partial<PrivacyOptions>) {
  const { createDraft } = await createSharingFixture();
  return buildSummaryMap(await createDraft(content, 'png', options));
}

const createStraightWalk = (eastOffsetsM: number[]) =>
  createWalkThrough(eastOffsetsM.map((eastM) => [eastM, 0]));

describe('buildSummaryMap', () => {
  it('draws the same map, snapshot included, wherever the hidden start lies', async () => {
    const remainingOffsetsM = [300, 1000, 2000, 2300];

    const first = await buildPictureMap(createStraightWalk([0, 50, ...remainingOffsetsM]));
    const second = await buildPictureMap(createStraightWalk([-90, 50, ...remainingOffsetsM]));

    expect(second!.snapshotView).toEqual(first!.snapshotView);
    expect(second!.paths.casingPath).toEqual(first!.paths.casingPath);
  });

  it('draws no end pins on a trimmed line', async () => {
    expect((await buildPictureMap(createWalk()))!.endPins).toBeNull();
  });

  it('draws end pins on a whole line', async () => {
    const map = await buildPictureMap(createStraightWalk([0, 900]), { hidesEnds: false });

    expect(map!.endPins).toMatchObject({
      start: { x: expect.closeTo(32) },
      end: { x: expect.closeTo(328) },
    });
  });

  it('draws no marker for a mood at a hidden end', async () => {
    const map = await buildPictureMap(createWalk({ moods: ['😟', ...Array(9).fill('😌')] }));

    expect(new Set(map!.moodMarkers.map(({ emoji }) => emoji))).toEqual(new Set(['😌']));
  });

  it('merges overlapping markers into their most frequent mood', async () => {
    const content = createWalk({ moods: ['😟', '😌', '😌'] });
    const { lat, lon } = content.attachments[1]!;
    for (const mood of content.attachments) Object.assign(mood, { lat, lon });

    expect((await buildPictureMap(content))!.moodMarkers).toMatchObject([{ emoji: '😌' }]);
  });

  it('keeps a snapshot when just over half of the line remains', async () => {
    const map = await buildPictureMap(createStraightWalk([0, 240, 760, 1000]));

    expect(map!.snapshotView).not.toBeNull();
  });

  it('draws the whole shape with no snapshot when under half would remain', async () => {
    const content = createStraightWalk([0, 260, 740, 1000]);
    const wholeMap = await buildPictureMap(content, { hidesEnds: false });

    expect(await buildPictureMap(content)).toEqual({ ...wholeMap, snapshotView: null });
  });

  it('asks for no snapshot of a walk that never moved', async () => {
    expect((await buildPictureMap(createStraightWalk([0])))!.snapshotView).toBeNull();
  });

  it('draws a long line without a gap', async () => {
    const map = await buildPictureMap(createWalk({ pointCount: 5000 }), { hidesEnds: false });

    const lines = map!.paths.casingPath
      .split('M')
      .slice(1)
      .map((line) => line.split('L'));
    expect(lines.length).toBeGreaterThan(1);
    expect(lines.slice(1).map((line) => line[0])).toEqual(
      lines.slice(0, -1).map((line) => line.at(-1)),
    );
  });

  it('returns null for a route with no track', async () => {
    expect(await buildPictureMap(createWalk({ pointCount: 0 }))).toBeNull();
  });
});
