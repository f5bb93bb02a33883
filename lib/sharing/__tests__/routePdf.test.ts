import { FAKE_MAP_SNAPSHOT } from '@/dev/fakes/fakeMapSnapshot';
import type { MapSnapshot } from '@/lib/map/mapSnapshot';
import type { RouteContent } from '@/lib/routes/routeContent';
import { SPEED_BAND_COLORS } from '@/lib/theme/colors';

import type { PrivacyOptions } from '../privacyOptions';
import { writeRoutePdf } from '../routePdf';
import { buildSummaryMap } from '../summaryMap';
import { createSharingFixture, createWalk, type SharingFixture } from './sharingFixture';

let fixture: SharingFixture;

beforeEach(async () => {
  fixture = await createSharingFixture();
});

async function printHtml(
  content: RouteContent,
  options?: Partial<PrivacyOptions>,
  snapshot: MapSnapshot | null = null,
) {
  const draft = await fixture.createDraft(content, 'pdf', options);
  const map = await buildSummaryMap(draft);
  await writeRoutePdf(fixture, { draft, map, snapshot, formatter: fixture.formatter });
  return fixture.pdfPrinter.printedHtml[0]!;
}

function extractText(html: string) {
  return html
    .slice(html.indexOf('<body>'))
    .replace(/<[^>]+>/g, ' ')
    .replace(/\s+/g, ' ');
}

async function createWalkWithPhotos(photoCount: number) {
  const content = createWalk();
  for (let index = 0; index < photoCount; index++) await fixture.attachMedia(content, 'photo');
  return content;
}

describe('writeRoutePdf', () => {
  it('carries the name of the app, the title and the local date', async () => {
    const html = await printHtml(createWalk({ utcOffsetMinutes: -600 }));

    expect(extractText(html)).toMatch(/Ambleline .* Morning walk Friday,? 8 January 2027 · 23:00/);
  });

  it('shows the statistics of the whole walk while its ends are hidden', async () => {
    expect(extractText(await printHtml(createWalk()))).toContain('2.10 km Distance 25:00 Moving');
  });

  it('draws the line with no snapshot', async () => {
    expect(await printHtml(createWalk())).toMatch(
      new RegExp(`<path d="M[^"]+" stroke="${SPEED_BAND_COLORS.medium}"`),
    );
  });

  it('credits the map of a snapshot', async () => {
    const html = await printHtml(createWalk(), {}, FAKE_MAP_SNAPSHOT);

    expect(html).toContain(FAKE_MAP_SNAPSHOT.dataUri);
    expect(extractText(html)).toContain(FAKE_MAP_SNAPSHOT.attribution);
  });

  it('says that a route has no track', async () => {
    expect(await printHtml(createWalk({ pointCount: 0 }))).toContain('No path was recorded');
  });

  it('shows no distance or speed for a route with no track', async () => {
    expect(extractText(await printHtml(createWalk({ pointCount: 0 })))).not.toContain('km');
  });

  it('lists each mood with its time', async () => {
    const html = await printHtml(createWalk({ moods: ['😟', '😌'] }));

    expect(extractText(html)).toMatch(/9:06 😟 Anxious 0?9:18 😌 Calm/);
  });

  it('counts the moods', async () => {
    const html = await printHtml(createWalk({ moods: ['😟', '😌', '😌'] }));

    expect(extractText(html)).toContain('😌 Calm 2 😟 Anxious 1');
  });

  it('holds no note or description by default', async () => {
    const content = createWalk({ description: 'Secret', moods: ['😌'], notes: ['Secret'] });
    content.attachments[0]!.text = 'Secret';

    expect(await printHtml(content)).not.toContain('Secret');
  });

  it('S3: shows markup in a title and a note as text', async () => {
    const content = createWalk({ title: 'Tom & Jo <3', notes: ['One\u000B<img src=x>'] });

    const text = extractText(await printHtml(content, { includesNotes: true }));

    expect(text).toContain('Tom &amp; Jo &lt;3');
    expect(text).toContain('One &lt;img src=x&gt;');
  });

  it('S3: refers to nothing but data URIs', async () => {
    const content = await createWalkWithPhotos(1);
    content.route.description = '<img src="photo.jpg">';

    const html = await printHtml(content, { includesNotes: true }, FAKE_MAP_SNAPSHOT);

    const references = [...html.matchAll(/(?:src="|href="|url\()(.{10})/g)].map(([, uri]) => uri);
    expect(references).toEqual(['data:font/', 'data:image', 'data:image']);
  });

  it('downscales each photo', async () => {
    await printHtml(await createWalkWithPhotos(1));

    expect(fixture.imageProcessor.conversions).toMatchObject([{ maxSizePx: 800 }]);
  });

  it('holds at most 24 photos, and says so', async () => {
    const html = await printHtml(await createWalkWithPhotos(30));

    expect(html.match(/<img /g)).toHaveLength(24);
    expect(html).toContain('24 of 30 photos');
  });

  it('leaves out a photo that cannot be decoded, and says so', async () => {
    jest.spyOn(fixture.imageProcessor, 'writeJpeg').mockRejectedValueOnce(new Error('Bad JPEG'));

    expect(await printHtml(await createWalkWithPhotos(2))).toContain('1 of 2 photos');
  });
});
