import { XMLParser } from 'fast-xml-parser';

import { createFakeImageProcessor } from '@/dev/fakes/fakeImageProcessor';
import { FAKE_LOCALE } from '@/dev/fakes/fakeLocale';
import { createFakePdfPrinter } from '@/dev/fakes/fakePdfPrinter';
import { createSyntheticRoute, type SyntheticRouteOptions } from '@/dev/fakes/syntheticRoute';
import { DEFAULT_ATTACHMENT_FIELDS, type MediaAttachment } from '@/lib/attachments/attachment';
import { createFormatter } from '@/lib/format/formatter';
import { resolveMediaUri } from '@/lib/journal/journal';
import type { RouteContent } from '@/lib/routes/routeContent';
import { computeRouteTotals } from '@/lib/routes/routeTotals';
import { offsetPosition } from '@/lib/track/geodesy';
import { createTestJournal } from '@/test/helpers/testJournal';

import { DEFAULT_PRIVACY_OPTIONS, type PrivacyOptions, type ShareFormat } from '../privacyOptions';
import { createShareDraft } from '../shareDraft';

export const HOME = { lat: 51.5, lon: -0.16 };
/** Gives an offset of 0 m, so that each zone is centered on its end. */
export const CENTERED_SEED = '00000000-0000-4000-8000-000000000000';

/** A 2.1 km walk from `HOME`. */
export function createWalk(options: Partial<SyntheticRouteOptions> = {}) {
  return createSyntheticRoute({ id: 'walk', origin: HOME, pointCount: 301, ...options });
}

/** A walk through the given metres east and north of `origin`, one point a minute. */
export function createWalkThrough(
  offsetsM: [eastM: number, northM: number, segmentIndex?: number][],
  origin = HOME,
): RouteContent {
  const content = createWalk({ pointCount: 0 });
  const { startedAt } = content.route;
  const points = offsetsM.map(([eastM, northM, segmentIndex = 0], index) => ({
    ...offsetPosition(origin, eastM, northM),
    t: startedAt + index * 60_000,
    altM: null,
    accuracyM: 5,
    speedMps: null,
    segmentIndex,
  }));
  const endedAt = points.at(-1)!.t;
  const totals = computeRouteTotals({ startedAt, endedAt }, points, []);
  return { ...content, route: { ...content.route, endedAt, ...totals }, points };
}

export function parseGpxXml(text: string) {
  const parser = new XMLParser({
    ignoreAttributes: false,
    attributeNamePrefix: '',
    parseTagValue: false,
    isArray: (name) => ['wpt', 'trkseg', 'trkpt'].includes(name),
  });
  return parser.parse(text, true).gpx;
}

export async function createSharingFixture() {
  const testJournal = await createTestJournal({ privacySeed: CENTERED_SEED });
  const { journal, storage, clock } = testJournal;
  const services = {
    ...testJournal,
    imageProcessor: createFakeImageProcessor(storage),
    pdfPrinter: createFakePdfPrinter(storage),
  };
  return {
    ...services,
    formatter: createFormatter(FAKE_LOCALE, 'km', clock),
    createDraft: (
      content: RouteContent,
      format: ShareFormat,
      options: Partial<PrivacyOptions> = {},
    ) =>
      createShareDraft(services, content, format, {
        ...DEFAULT_PRIVACY_OPTIONS[format],
        ...options,
      }),
    readText: async (uri: string) => new TextDecoder().decode(await storage.readFile(uri)),
    /** Adds a file whose content is `<kind> content`, at the point of `pointIndex`. */
    async attachMedia(content: RouteContent, kind: MediaAttachment['kind'], pointIndex = 150) {
      const id = `${kind}-${content.attachments.length}`;
      const fileUri = `media/${id}.${{ photo: 'heic', video: 'mp4', audio: 'm4a' }[kind]}`;
      const {
        t = content.route.startedAt,
        lat = null,
        lon = null,
      } = content.points[pointIndex] ?? {};
      const stamp = { t, lat, lon, distanceM: pointIndex * 7, speedMps: 1.4 };
      const routeId = content.route.id;
      content.attachments.push({
        ...DEFAULT_ATTACHMENT_FIELDS,
        ...stamp,
        id,
        routeId,
        kind,
        fileUri,
      });
      const uri = resolveMediaUri(journal, fileUri);
      await storage.writeFile(uri, new TextEncoder().encode(`${kind} content`));
      return uri;
    },
  };
}

export type SharingFixture = Awaited<ReturnType<typeof createSharingFixture>>;
