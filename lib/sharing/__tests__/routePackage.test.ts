import { strFromU8, unzipSync } from 'fflate';

import type { RouteContent } from '@/lib/routes/routeContent';
import { computeBounds, computeDistanceM } from '@/lib/track/geodesy';
import type { Position } from '@/lib/track/trackPoint';

import type { PrivacyOptions } from '../privacyOptions';
import { writeRoutePackage } from '../routePackage';
import {
  createSharingFixture,
  createWalk,
  HOME,
  parseGpxXml,
  type SharingFixture,
} from './sharingFixture';

let fixture: SharingFixture;

beforeEach(async () => {
  fixture = await createSharingFixture();
});

async function exportPackage(content: RouteContent, options?: Partial<PrivacyOptions>) {
  const draft = await fixture.createDraft(content, 'package', options);
  const file = await writeRoutePackage(fixture, draft);
  const entries = unzipSync(await fixture.storage.readFile(file.uri));
  const readEntry = (path: string) => strFromU8(entries[path]!);
  return {
    file,
    paths: Object.keys(entries),
    readEntry,
    data: JSON.parse(readEntry('route.json')),
  };
}

async function createWalkWithMedia() {
  const content = createWalk();
  for (const kind of ['photo', 'video', 'audio'] as const) await fixture.attachMedia(content, kind);
  return content;
}

const listTemporaryUris = () =>
  [...fixture.storage.files.keys()].filter((uri) =>
    uri.startsWith(fixture.storage.temporaryDirectoryUri),
  );

describe('writeRoutePackage', () => {
  it('holds the data file, the GPX file and all media', async () => {
    const { paths } = await exportPackage(await createWalkWithMedia());

    expect(paths).toEqual([
      'route.json',
      'route.gpx',
      'media/001-photo.heic',
      'media/002-video.mp4',
      'media/003-audio.m4a',
    ]);
  });

  it('links each attachment to its unchanged file', async () => {
    const { data, readEntry } = await exportPackage(await createWalkWithMedia());

    expect(data.attachments.map(({ file }: { file: string }) => readEntry(file))).toEqual([
      'photo content',
      'video content',
      'audio content',
    ]);
  });

  it.each(['route.json', 'route.gpx'])('puts no note in %s by default', async (path) => {
    const content = createWalk({ description: 'Secret', moods: ['😌'], notes: ['Secret'] });
    content.attachments[0]!.text = 'Secret';

    expect((await exportPackage(content)).readEntry(path)).not.toContain('Secret');
  });

  it('holds notes by choice', async () => {
    const content = createWalk({ notes: ['A heron'] });

    const { data } = await exportPackage(content, { includesNotes: true });

    expect(data.attachments).toMatchObject([{ kind: 'note', text: 'A heron' }]);
  });

  it('writes the documented data file', async () => {
    const content = createWalk({ pointCount: 1, title: 'Tom & "Jo"', moods: ['😌'] });
    const t = '2027-01-09T09:00:00.000Z';

    const { data } = await exportPackage(content);

    expect(data).toEqual({
      format: 'ambleline-route',
      formatVersion: 1,
      endsHidden: false,
      route: {
        title: 'Tom & "Jo"',
        description: null,
        startedAt: t,
        endedAt: t,
        utcOffsetMinutes: 0,
        distanceM: 0,
        movingS: 0,
        pausedS: 0,
        avgSpeedMps: 0,
        maxSpeedMps: 1.4,
        bounds: [HOME.lon, HOME.lat, HOME.lon, HOME.lat],
      },
      pauses: [],
      attachments: [
        {
          kind: 'mood',
          t,
          ...HOME,
          distanceM: 0,
          durationS: null,
          text: null,
          emoji: '😌',
          mood: 'Calm',
          origin: 'inApp',
          file: null,
        },
      ],
      points: [{ t, ...HOME, altM: 40, accuracyM: 5, speedMps: 1.4, segmentIndex: 0 }],
    });
  });

  it('writes every point of a long route', async () => {
    const { data } = await exportPackage(createWalk({ pointCount: 1001 }));

    expect(data.points).toHaveLength(1001);
  });

  it('has no GPX file for a route with no track', async () => {
    const { paths } = await exportPackage(createWalk({ pointCount: 0, moods: ['😌'] }));

    expect(paths).toEqual(['route.json']);
  });

  it('lists an attachment whose file is missing, without a file', async () => {
    const content = createWalk();
    await fixture.storage.deletePath(await fixture.attachMedia(content, 'photo'));

    const { data } = await exportPackage(content);

    expect(data.attachments).toMatchObject([{ kind: 'photo', file: null }]);
  });

  it('leaves only the archive in the temporary directory', async () => {
    const { file } = await exportPackage(await createWalkWithMedia(), { hidesEnds: true });

    expect(listTemporaryUris()).toEqual([file.uri]);
  });

  it('refuses before writing when the phone has too little space', async () => {
    fixture.storage.freeSpaceBytes = 1000;

    await expect(exportPackage(createWalk())).rejects.toMatchObject({ code: 'insufficientSpace' });
  });

  it('leaves no file after a cancellation', async () => {
    const draft = await fixture.createDraft(await createWalkWithMedia(), 'package');
    const controller = new AbortController();

    const result = writeRoutePackage(fixture, draft, {
      signal: controller.signal,
      onProgress: () => controller.abort(),
    });

    await expect(result).rejects.toThrow('aborted');
    expect(listTemporaryUris()).toEqual([]);
  });

  describe('with the ends hidden', () => {
    it('leaves videos out', async () => {
      const { paths } = await exportPackage(await createWalkWithMedia(), { hidesEnds: true });

      expect(paths.slice(2)).toEqual(['media/001-photo.jpg', 'media/002-audio.m4a']);
    });

    it('holds each photo as re-encoded without metadata', async () => {
      fixture.imageProcessor.writeJpeg = async (_, destinationUri) => {
        await fixture.storage.writeFile(destinationUri, new TextEncoder().encode('pixels only'));
        return { widthPx: 1, heightPx: 1 };
      };

      const { readEntry } = await exportPackage(await createWalkWithMedia(), { hidesEnds: true });

      expect(readEntry('media/001-photo.jpg')).toBe('pixels only');
    });

    it('fails rather than hold a photo that could not be re-encoded', async () => {
      fixture.imageProcessor.writeJpeg = () => Promise.reject(new Error('Cannot decode'));

      await expect(exportPackage(await createWalkWithMedia(), { hidesEnds: true })).rejects.toThrow(
        'Cannot decode',
      );
    });

    it('holds no position within 200 m of the start in either file', async () => {
      const content = createWalk({ moods: Array(30).fill('😌') });
      await fixture.attachMedia(content, 'photo', 0);

      const { data, readEntry } = await exportPackage(content, { hidesEnds: true });

      const gpx = parseGpxXml(readEntry('route.gpx'));
      const records: Position[] = [
        ...data.points,
        ...data.attachments,
        ...gpx.wpt,
        ...gpx.trk.trkseg[0].trkpt,
      ];
      const distancesM = records
        .filter(({ lat }) => lat !== null)
        .map(({ lat, lon }) => computeDistanceM(HOME, { lat: Number(lat), lon: Number(lon) }));
      expect(Math.min(...distancesM)).toBeGreaterThan(200);
    });

    it('bounds only the points that it holds', async () => {
      const { data } = await exportPackage(createWalk(), { hidesEnds: true });

      expect(data.route.bounds).toEqual(computeBounds(data.points));
    });

    it('refuses a route whose points are all hidden', async () => {
      await expect(
        exportPackage(createWalk({ pointCount: 30 }), { hidesEnds: true }),
      ).rejects.toMatchObject({ code: 'allPointsHidden' });
    });
  });
});
