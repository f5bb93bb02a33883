import fc from 'fast-check';

import { AppError } from '@/lib/errors/appError';
import { loadRouteContent, type RouteContent } from '@/lib/routes/routeContent';
import { deleteAllSavedRoutes } from '@/lib/routes/routeDeletion';
import { routeTextSchema } from '@/lib/routes/routeText';
import { computeRouteTotals } from '@/lib/routes/routeTotals';
import {
  captureSnapshot,
  createBackupBytes,
  restoreBackupBytes,
} from '@/test/helpers/backupHelpers';
import { createTestJournal, type TestJournal } from '@/test/helpers/testJournal';

import { buildGpx, buildSegment, buildTrack, importFile } from './gpxFixtures';

const SEED = 20270110;
const VALID_GPX = buildGpx(
  '<wpt lat="50.0001" lon="6.5"><ele>12.5</ele><name>Café</name></wpt>',
  buildTrack('<name>Ridge</name>', buildSegment([0, 10, 20, 30]), buildSegment([90, 100], 51)),
);
const FRAGMENTS = [
  '',
  '<',
  '>',
  '&',
  '"',
  '-',
  '9',
  '1e99',
  'NaN',
  '\0',
  '<trkseg>',
  '</trk>',
  '<![CDATA[',
];

const offsetArbitrary = fc.noBias(fc.nat(VALID_GPX.length - 1));

const flippedBitArbitrary = fc.tuple(offsetArbitrary, fc.nat(7)).map(([offset, bitIndex]) => {
  const bytes = new TextEncoder().encode(VALID_GPX);
  bytes[offset]! ^= 1 << bitIndex;
  return bytes;
});

const splicedTextArbitrary = fc
  .tuple(offsetArbitrary, fc.nat(4), fc.constantFrom(...FRAGMENTS))
  .map(
    ([offset, length, text]) =>
      VALID_GPX.slice(0, offset) + text + VALID_GPX.slice(offset + length),
  );

const movedLineArbitrary = fc.tuple(fc.nat(15), fc.nat(15)).map(([fromIndex, toIndex]) => {
  const lines = VALID_GPX.split('\n');
  lines.splice(toIndex, 0, ...lines.splice(fromIndex, 1));
  return lines.join('\n');
});

const randomTimesArbitrary = fc
  .array(
    fc.array(fc.array(fc.option(fc.integer({ min: -1e5, max: 1e5 })), { maxLength: 6 }), {
      maxLength: 3,
    }),
    { maxLength: 3 },
  )
  .map((tracks) =>
    buildGpx(
      ...tracks.map((segments) => buildTrack(...segments.map((times) => buildSegment(times)))),
    ),
  );

function expectConsistentRoute({ route, points, pauses, attachments }: RouteContent) {
  const { startedAt, distanceM, movingS, pausedS, maxSpeedMps, avgSpeedMps } = route;
  const endedAt = route.endedAt!;
  const totals = [distanceM, movingS, pausedS, maxSpeedMps, avgSpeedMps];
  const times = points.map(({ t }) => t);

  expect(totals.filter((value) => !Number.isFinite(value) || value < 0)).toEqual([]);
  expect(route).toMatchObject(computeRouteTotals({ startedAt, endedAt }, points, pauses));
  expect(times).toEqual([...times].sort((first, second) => first - second));
  expect(attachments.filter(({ t }) => t < startedAt || t > endedAt)).toEqual([]);
  expect(routeTextSchema.safeParse({ title: route.title, description: '' }).success).toBe(true);
}

async function expectImportOrRefusal(testJournal: TestJournal, content: string | Uint8Array) {
  const { journal } = testJournal;
  const outcome = await importFile(testJournal, content).catch((error: unknown) => {
    if (error instanceof AppError) return error;
    throw error;
  });
  if (outcome instanceof AppError) {
    expect(outcome.code).toMatch(/^gpx/);
    expect(await journal.database.selectAll('SELECT id FROM routes')).toEqual([]);
    return;
  }
  expect(outcome.addedRoutes).not.toHaveLength(0);
  for (const { id } of outcome.addedRoutes) {
    expectConsistentRoute(await loadRouteContent(journal.database, id));
  }
  await deleteAllSavedRoutes(journal);
}

it.each<[string, number, fc.Arbitrary<string | Uint8Array>]>([
  ['a flipped bit', 1000, flippedBitArbitrary],
  ['spliced text', 1400, splicedTextArbitrary],
  ['a moved line', 200, movedLineArbitrary],
  ['random times', 400, randomTimesArbitrary],
])(
  'imports a file with %s consistently or refuses it by name, %d times',
  async (_, numRuns, arbitrary) => {
    const testJournal = await createTestJournal();

    await fc.assert(
      fc.asyncProperty(arbitrary, (content) => expectImportOrRefusal(testJournal, content)),
      { seed: SEED, numRuns },
    );
  },
);

it('backs up and restores whatever it imports', async () => {
  const source = await createTestJournal();
  const arbitrary = fc.oneof(splicedTextArbitrary, randomTimesArbitrary);
  const files = fc.sample(arbitrary, { seed: SEED, numRuns: 600 });
  for (const content of files) await Promise.allSettled([importFile(source, content)]);
  const target = await createTestJournal();

  const { addedRouteCount } = await restoreBackupBytes(target, await createBackupBytes(source));

  expect(addedRouteCount).toBeGreaterThan(100);
  expect(await captureSnapshot(target.journal)).toEqual(await captureSnapshot(source.journal));
});
