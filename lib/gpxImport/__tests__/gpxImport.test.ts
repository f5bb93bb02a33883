import { createSyntheticGpx } from '@/dev/fakes/syntheticGpx';
import { countSavedRoutes, updateRoute } from '@/lib/routes/routeQueries';
import { computeRouteTotals } from '@/lib/routes/routeTotals';
import {
  createTestJournal,
  insertSyntheticRoute,
  runWithFaultAtEachWrite,
} from '@/test/helpers/testJournal';

import { MAX_GPX_SIZE_BYTES } from '../gpxFile';
import {
  buildGpx,
  buildSegment,
  buildTrack,
  formatTime,
  importFile,
  importRouteContent,
  START_MS,
  STEP_M,
} from './gpxFixtures';

const DAY_S = 86_400;
const TRACK = buildTrack('<name>Ridge</name>', buildSegment([0, 10, 20]));
const WALK = buildGpx(TRACK);
const TWO_SEGMENTS = buildGpx(buildTrack(buildSegment([0, 10]), buildSegment([70, 80], 51)));
const TWO_WALKS = buildGpx(TRACK, buildTrack(buildSegment([DAY_S, DAY_S + 10])));

describe('tracks', () => {
  it('saves a route with the name, times and distance of the track', async () => {
    const { route } = await importRouteContent(WALK);

    expect(route).toMatchObject({
      title: 'Ridge',
      status: 'saved',
      startedAt: START_MS,
      movingS: 20,
      distanceM: expect.closeTo(2 * STEP_M, 1),
    });
  });

  it('counts no distance between segments', async () => {
    const { route } = await importRouteContent(TWO_SEGMENTS);

    expect(route.distanceM).toBeCloseTo(2 * STEP_M, 1);
  });

  it('counts the time between segments as a pause', async () => {
    const { route } = await importRouteContent(TWO_SEGMENTS);

    expect(route).toMatchObject({ movingS: 20, pausedS: 60 });
  });

  it('keeps a point that the recorder would drop as a jump', async () => {
    const { points } = await importRouteContent(WALK.replace('50.0001', '55'));

    expect(points.map((point) => point.lat)).toEqual([50, 55, 50.0002]);
  });

  it.each([
    ['8848.9', 8848.9],
    ['-430', -430],
    ['9.9999996e+24', null],
  ])('reads the elevation %s as %s', async (text, expectedAltM) => {
    const { points } = await importRouteContent(WALK.replace('<time>', `<ele>${text}</ele>$&`));

    expect(points[0]!.altM).toBe(expectedAltM);
  });

  it('joins the tracks of one outing as segments, in time order', async () => {
    const laterTrack = buildTrack(buildSegment([600, 610], 51));

    const { points } = await importRouteContent(buildGpx(laterTrack, TRACK));

    expect(points.map((point) => point.segmentIndex)).toEqual([0, 0, 0, 1, 1]);
  });

  it('makes separate routes of tracks a day apart', async () => {
    const { addedRoutes } = await importFile(await createTestJournal(), TWO_WALKS);

    expect(addedRoutes.map((route) => route.startedAt)).toEqual([
      START_MS,
      START_MS + DAY_S * 1000,
    ]);
  });

  it('reports the points of a track that it leaves out for lack of times', async () => {
    const gpx = buildGpx(buildTrack(buildSegment([null, null])), TRACK);

    const result = await importFile(await createTestJournal(), gpx);

    expect(result).toMatchObject({ pointCount: 3, untimedPointCount: 2 });
  });

  it('stores the totals that the stored points give, for a track that is batched and sampled', async () => {
    const { route, points, pauses } = await importRouteContent(createSyntheticGpx(10_700));

    const totals = computeRouteTotals({ ...route, endedAt: route.endedAt! }, points, pauses);
    expect(route).toMatchObject({
      ...totals,
      thumbnailJson: expect.any(String),
      distanceM: expect.closeTo(totals.distanceM, 6),
      avgSpeedMps: expect.closeTo(totals.avgSpeedMps, 6),
    });
  });

  it.each([
    ['the name of the file', '<metadata><name>Coast</name></metadata>', 'Coast'],
    ['a default', '<metadata><author><name>Jo</name></author></metadata>', 'Imported walk'],
  ])('titles an unnamed track with %s', async (_, metadata, expectedTitle) => {
    const { route } = await importRouteContent(buildGpx(metadata, buildTrack(buildSegment([0]))));

    expect(route.title).toBe(expectedTitle);
  });

  it('keeps characters whose bytes span two chunks of the file', async () => {
    const comment = `<!--${'🌲é'.repeat(10_000)}-->`;

    const { route } = await importRouteContent(buildGpx(comment, TRACK.replace('Ridge', 'Côte')));

    expect(route.title).toBe('Côte');
  });

  it('shortens a long title without splitting an emoji', async () => {
    const { route } = await importRouteContent(WALK.replace('Ridge', `a${'🌲'.repeat(90)}`));

    expect(route.title).toBe(`a${'🌲'.repeat(39)}`);
  });
});

describe('waypoints', () => {
  const importWaypoint = async (children: string) =>
    (await importRouteContent(buildGpx(`<wpt lat="50.0002" lon="6.5001">${children}</wpt>`, TRACK)))
      .attachments;

  it('makes a note of the name and description, at the position of the waypoint', async () => {
    expect(
      await importWaypoint('<name>Tom &amp; Jo</name><desc><![CDATA[a < b]]></desc>'),
    ).toMatchObject([{ kind: 'note', text: 'Tom & Jo\na < b', lat: 50.0002, lon: 6.5001 }]);
  });

  it.each(['Note', 'Heron'])('leaves out the redundant name %s', async (name) => {
    expect(await importWaypoint(`<name>${name}</name><desc>Heron</desc>`)).toMatchObject([
      { text: 'Heron' },
    ]);
  });

  it('keeps a time that falls during the walk', async () => {
    expect(await importWaypoint(`<name>Gate</name><time>${formatTime(12)}</time>`)).toMatchObject([
      { t: START_MS + 12_000, distanceM: expect.closeTo(STEP_M, 1) },
    ]);
  });

  it.each([
    ['no time', ''],
    ['a time outside the walk', `<time>${formatTime(-DAY_S)}</time>`],
  ])('dates a waypoint with %s by the nearest point', async (_, time) => {
    expect(await importWaypoint(`<name>Gate</name>${time}`)).toMatchObject([
      { t: START_MS + 20_000 },
    ]);
  });

  it('ignores a waypoint with no name', async () => {
    expect(await importWaypoint('<sym>Flag</sym>')).toEqual([]);
  });
});

describe('the same walk again', () => {
  it.each([
    ['unchanged', WALK],
    ['with a byte-order mark', `\uFEFF${WALK}`],
    ['with CRLF line endings', WALK.replaceAll('\n', '\r\n')],
    ['with CR line endings', WALK.replaceAll('\n', '\r')],
    ['with a blank first line', `\n${WALK}`],
    ['with prefixes', WALK.replace(/<(\/?)(?=\w)/g, '<$1g:').replace('<g:gpx', '$& xmlns:g="g"')],
    [
      'with extensions',
      WALK.replaceAll(
        '</trkpt>',
        '<extensions><x:time>2001-01-01T00:00:00Z</x:time></extensions>$&',
      ),
    ],
    ['with a time offset', WALK.replaceAll('T09', 'T11').replaceAll('.000Z', '+02:00')],
    ['with no time zone', WALK.replaceAll('.000Z', '')],
    ['with a space in its times', WALK.replaceAll('T09', ' 09')],
    ['with decimal commas', WALK.replace(/(lat|lon)="(\d+)\./g, '$1="$2,')],
    ['renamed', WALK.replace('Ridge', 'Hill')],
  ])('adds nothing when it is %s', async (_, variant) => {
    const testJournal = await createTestJournal();
    const { addedRoutes } = await importFile(testJournal, WALK);

    const result = await importFile(testJournal, variant);

    expect(result).toMatchObject({ addedRoutes: [], existingRoutes: addedRoutes });
  });

  it('is added once when one file holds it twice', async () => {
    const { addedRoutes } = await importFile(await createTestJournal(), buildGpx(TRACK, TRACK));

    expect(addedRoutes).toHaveLength(1);
  });
});

describe('refusals', () => {
  it.each([
    ['only waypoints', buildGpx('<wpt lat="1" lon="2"><name>A</name></wpt>'), 'gpxWithoutTrack'],
    ['only a planned route', buildGpx('<rte><rtept lat="1" lon="2"/></rte>'), 'gpxWithoutTrack'],
    ['an empty segment', buildGpx(buildTrack('<trkseg/>')), 'gpxWithoutTrack'],
    ['no times', buildGpx(buildTrack(buildSegment([null, null]))), 'gpxWithoutTimes'],
    ['few times', buildGpx(buildTrack(buildSegment([null, null, 5]))), 'gpxWithoutTimes'],
    [
      'an ambiguous date',
      buildGpx(buildTrack(buildSegment(['01/02/2026 9:00']))),
      'gpxWithoutTimes',
    ],
    ['no content', '', 'gpxEmpty'],
    ['its end cut off', WALK.slice(0, -20), 'gpxMalformed'],
    ['another root element', '<kml></kml>', 'gpxMalformed'],
    ['an empty latitude', WALK.replace('50.0001', ''), 'gpxMalformed'],
    ['a latitude of 91', WALK.replace('50.0001', '91'), 'gpxMalformed'],
    [
      'a custom entity',
      WALK.replace('Ridge', '&a;').replace('<gpx', '<!DOCTYPE gpx [<!ENTITY a "b">]>$&'),
      'gpxMalformed',
    ],
    ['UTF-16 text', Buffer.from(`\uFEFF${WALK}`, 'utf16le'), 'gpxNotUtf8'],
    ['Latin-1 accents', Buffer.from(WALK.replace('Ridge', 'Café'), 'latin1'), 'gpxNotUtf8'],
  ])('refuses a file with %s', async (_, content, code) => {
    await expect(importFile(await createTestJournal(), content)).rejects.toMatchObject({ code });
  });

  it('refuses a file over 20 MB before it reads any of it', async () => {
    const onProgress = jest.fn();
    const bytes = new Uint8Array(MAX_GPX_SIZE_BYTES + 1);

    await expect(
      importFile(await createTestJournal(), bytes, { onProgress }),
    ).rejects.toMatchObject({
      code: 'gpxTooLarge',
    });
    expect(onProgress).not.toHaveBeenCalled();
  });

  it('refuses during a recording', async () => {
    const testJournal = await createTestJournal();
    const { route } = await insertSyntheticRoute(testJournal.journal, { id: 'active' });
    await testJournal.journal.database.runTransaction((transaction) =>
      updateRoute(transaction, route.id, { status: 'recording', endedAt: null }),
    );

    await expect(importFile(testJournal, WALK)).rejects.toMatchObject({
      code: 'recordingInProgress',
    });
  });
});

describe('the free tier', () => {
  async function createFullFreeJournal() {
    const testJournal = await createTestJournal({ fullUnlocked: false });
    await importFile(testJournal, TWO_SEGMENTS);
    return testJournal;
  }

  it('refuses a second route', async () => {
    await expect(importFile(await createFullFreeJournal(), WALK)).rejects.toMatchObject({
      code: 'routeLimitReached',
    });
  });

  it('refuses a file of two walks', async () => {
    const testJournal = await createTestJournal({ fullUnlocked: false });

    await expect(importFile(testJournal, TWO_WALKS)).rejects.toMatchObject({
      code: 'routeLimitReached',
    });
  });

  it('continues after an unlock', async () => {
    const testJournal = await createFullFreeJournal();
    const requestUnlock = () => testJournal.settings.updateSettings({ fullUnlocked: true });

    await importFile(testJournal, WALK, { requestUnlock });

    expect(await countSavedRoutes(testJournal.journal.database)).toBe(2);
  });

  it('asks for no unlock when the walk is already present', async () => {
    const requestUnlock = jest.fn();

    await importFile(await createFullFreeJournal(), TWO_SEGMENTS, { requestUnlock });

    expect(requestUnlock).not.toHaveBeenCalled();
  });
});

describe('a long import', () => {
  it('reports progress that rises to 1', async () => {
    const fractions: number[] = [];

    await importFile(await createTestJournal(), createSyntheticGpx(2000), {
      onProgress: (fraction) => fractions.push(fraction),
    });

    expect(fractions.length).toBeGreaterThan(10);
    expect(fractions).toEqual([...fractions].sort((first, second) => first - second));
    expect(fractions.at(-1)).toBeCloseTo(1);
  });

  it.each([0.2, 0.8])('adds nothing when aborted at fraction %d', async (abortFraction) => {
    const testJournal = await createTestJournal();
    const controller = new AbortController();

    const importing = importFile(testJournal, createSyntheticGpx(2000), {
      signal: controller.signal,
      onProgress: (fraction) => fraction >= abortFraction && controller.abort(),
    });

    await expect(importing).rejects.toThrow('aborted');
    expect(await countSavedRoutes(testJournal.journal.database)).toBe(0);
  });

  it.each(['fail', 'kill'] as const)(
    'adds every walk or none after a %s fault at any write',
    (mode) =>
      runWithFaultAtEachWrite(mode, async (testJournal) => ({
        operation: () => importFile(testJournal, TWO_WALKS),
        async verify(hasSucceeded) {
          const { database } = testJournal.journal;
          expect(await countSavedRoutes(database)).toBe(hasSucceeded ? 2 : 0);
          expect(await database.selectAll('SELECT id FROM track_points')).toHaveLength(
            hasSucceeded ? 5 : 0,
          );
        },
      })),
  );
});
