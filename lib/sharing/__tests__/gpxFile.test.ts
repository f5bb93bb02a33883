import { importGpxFile } from '@/lib/gpxImport/gpxImport';
import { insertRouteContent, loadRouteContent, type RouteContent } from '@/lib/routes/routeContent';

import { writeGpxFile } from '../gpxFile';
import type { PrivacyOptions } from '../privacyOptions';
import {
  createSharingFixture,
  createWalk,
  createWalkThrough,
  parseGpxXml,
  type SharingFixture,
} from './sharingFixture';

let fixture: SharingFixture;

beforeEach(async () => {
  fixture = await createSharingFixture();
});

async function exportGpx(content: RouteContent, options?: Partial<PrivacyOptions>) {
  return writeGpxFile(fixture.journal, await fixture.createDraft(content, 'gpx', options));
}

async function exportGpxText(content: RouteContent, options?: Partial<PrivacyOptions>) {
  return fixture.readText((await exportGpx(content, options)).uri);
}

function createTwoSegmentWalk() {
  return createWalkThrough([
    [0, 0, 0],
    [111, 0, 0],
    [2000, 0, 1],
    [2111, 0, 1],
  ]);
}

describe('writeGpxFile', () => {
  it('S1: writes elements in the order of the GPX 1.1 schema', async () => {
    const content = createWalk({ pointCount: 1, description: 'Cold', notes: ['A heron'] });

    const text = await exportGpxText(content, { includesNotes: true });

    expect(text.match(/(?<=<)\w+/g)!.join(' ')).toBe(
      'gpx metadata name time wpt time name desc type trk name desc trkseg trkpt ele time',
    );
  });

  it('S1: writes one trkseg for each segment', async () => {
    const gpx = parseGpxXml(await exportGpxText(createTwoSegmentWalk()));

    expect(gpx.trk.trkseg.map(({ trkpt }: { trkpt: [] }) => trkpt.length)).toEqual([2, 2]);
  });

  it('S1: writes a UTC time on every point', async () => {
    const gpx = parseGpxXml(
      await exportGpxText(createWalk({ pointCount: 2, utcOffsetMinutes: 780 })),
    );

    expect(gpx.trk.trkseg[0].trkpt).toMatchObject([
      { time: '2027-01-09T09:00:00.000Z' },
      { time: '2027-01-09T09:00:05.000Z' },
    ]);
  });

  it('S2: writes a tiny longitude with no comma and no exponent', async () => {
    const content = createWalk({ pointCount: 1, origin: { lat: 51.5, lon: 0.0000005 } });

    expect(await exportGpxText(content)).toContain('<trkpt lat="51.5000000" lon="0.0000005">');
  });

  it('writes a longitude that rounds to 180 as -180', async () => {
    const content = createWalk({ pointCount: 1, origin: { lat: 0, lon: 179.99999999 } });

    expect(await exportGpxText(content)).toContain('lon="-180.0000000"');
  });

  it('S3: keeps markup in a title as text', async () => {
    const gpx = parseGpxXml(await exportGpxText(createWalk({ title: 'Tom & Jo <3' })));

    expect(gpx.trk.name).toBe('Tom & Jo <3');
  });

  it('S3: replaces a character that XML cannot hold', async () => {
    const content = createWalk({ notes: ['One\u000Btwo <img src=x>'] });

    const gpx = parseGpxXml(await exportGpxText(content, { includesNotes: true }));

    expect(gpx.wpt[0].desc).toBe('One two <img src=x>');
  });

  it('S4: leaves the title unchanged inside the file', async () => {
    const gpx = parseGpxXml(await exportGpxText(createWalk({ title: 'Rain 🌧️ 3/4: A>B' })));

    expect(gpx.metadata.name).toBe('Rain 🌧️ 3/4: A>B');
  });

  it('writes moods but no note by default', async () => {
    const content = createWalk({ moods: ['😌'], notes: ['Secret'] });

    expect(parseGpxXml(await exportGpxText(content)).wpt).toMatchObject([{ name: '😌 Calm' }]);
  });

  it('writes no waypoint for a mood at a hidden end', async () => {
    const content = createWalk({ moods: ['😟', ...Array(9).fill('😌')] });

    expect(await exportGpxText(content, { hidesEnds: true })).not.toContain('Anxious');
  });

  it('refuses a route with no track', async () => {
    await expect(exportGpx(createWalk({ pointCount: 0 }))).rejects.toMatchObject({
      code: 'noPointsToShare',
    });
  });

  it('refuses a route whose points are all hidden', async () => {
    await expect(
      exportGpx(createWalk({ pointCount: 30 }), { hidesEnds: true }),
    ).rejects.toMatchObject({ code: 'allPointsHidden' });
  });

  it.each([
    ['two segments', createTwoSegmentWalk()],
    ['1,000 points', createWalk({ pointCount: 1000 })],
  ])('imports back to the same distance and segments for %s', async (_, content) => {
    const { addedRoutes } = await importGpxFile(fixture, (await exportGpx(content)).uri);

    const imported = await loadRouteContent(fixture.journal.database, addedRoutes[0]!.id);
    expect(imported.route.distanceM).toBeCloseTo(content.route.distanceM, 1);
    expect(imported.points.map((point) => point.segmentIndex)).toEqual(
      content.points.map((point) => point.segmentIndex),
    );
  });
});

describe('importing an export into the journal that holds its route', () => {
  async function saveWalk() {
    // iOS reports times with a fraction of a millisecond.
    const content = createWalk({ pointCount: 1200, startedAt: Date.UTC(2027, 0, 9) + 0.75 });
    await fixture.journal.database.runTransaction((transaction) =>
      insertRouteContent(transaction, content),
    );
    return content;
  }

  it.each([false, true])('adds nothing when hidesEnds is %s', async (hidesEnds) => {
    const { uri } = await exportGpx(await saveWalk(), { hidesEnds });

    expect(await importGpxFile(fixture, uri)).toMatchObject({
      addedRoutes: [],
      existingRoutes: [{ id: 'walk' }],
    });
  });

  it('adds a track that differs from the saved route in one point', async () => {
    const content = await saveWalk();
    content.points[700]!.lat += 0.00001;

    const { addedRoutes } = await importGpxFile(fixture, (await exportGpx(content)).uri);

    expect(addedRoutes).toHaveLength(1);
  });
});
