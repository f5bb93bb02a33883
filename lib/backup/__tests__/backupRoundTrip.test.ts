import fc from 'fast-check';

import { DEFAULT_ATTACHMENT_FIELDS, type Attachment } from '@/lib/attachments/attachment';
import { MOODS } from '@/lib/attachments/moods';
import { resolveMediaUri, type Journal } from '@/lib/journal/journal';
import { insertRouteContent } from '@/lib/routes/routeContent';
import { computeRouteTotals } from '@/lib/routes/routeTotals';
import {
  captureSnapshot,
  createBackupBytes,
  restoreBackupBytes,
} from '@/test/helpers/backupHelpers';
import { createTestJournal } from '@/test/helpers/testJournal';

import { insertRemovedAssetIds } from '../backupQueries';

type ValueOf<Arbitrary> = Arbitrary extends fc.Arbitrary<infer Value> ? Value : never;

/** Adding 0 turns -0, which JSON cannot express and no sensor reports, into 0. */
const createNumberArbitrary = (min: number, max: number) =>
  fc.double({ min, max, noNaN: true }).map((value) => value + 0);

/** Any code point but NUL, at which sql.js ends a string. */
const createTextArbitrary = (maxLength: number) =>
  fc.string({ unit: 'binary', minLength: 1, maxLength }).map((text) => text.replaceAll('\0', ' '));

const timeArbitrary = fc.integer({ min: 0, max: Date.UTC(2100, 0) });
const quantityArbitrary = fc.option(createNumberArbitrary(0, 1e5));
const positionFields = {
  lat: createNumberArbitrary(-90, 90),
  lon: createNumberArbitrary(-180, 180),
};

const attachmentArbitrary = fc.record({
  kind: fc.constantFrom('photo', 'video', 'audio', 'note', 'mood'),
  t: fc.oneof(timeArbitrary, fc.constant(0)),
  position: fc.option(fc.record(positionFields)),
  distanceM: quantityArbitrary,
  speedMps: quantityArbitrary,
  durationS: quantityArbitrary,
  text: createTextArbitrary(2000),
  emoji: fc.constantFrom(...MOODS.map((mood) => mood.emoji)),
  isAutoAdded: fc.boolean(),
  extension: fc.constantFrom('.jpg', '.MOV', '.m4a', '.a b', ''),
  fileBytes: fc.option(fc.uint8Array()),
  thumbnailBytes: fc.option(fc.uint8Array()),
});

const routeArbitrary = fc.record({
  id: fc.uuid(),
  title: createTextArbitrary(80),
  description: fc.option(createTextArbitrary(2000)),
  startedAt: timeArbitrary,
  updatedAt: timeArbitrary,
  utcOffsetMinutes: fc.integer({ min: -720, max: 840 }),
  points: fc.array(
    fc.record({
      ...positionFields,
      t: timeArbitrary,
      altM: fc.option(createNumberArbitrary(-500, 9000)),
      accuracyM: createNumberArbitrary(0, 30),
      speedMps: quantityArbitrary,
      segmentIndex: fc.nat(2),
    }),
  ),
  pauseSources: fc.array(fc.constantFrom('manual', 'watch', 'auto')),
  attachments: fc.array(attachmentArbitrary),
  removedAssetIds: fc.uniqueArray(createTextArbitrary(40)),
});

async function createAttachment(
  journal: Journal,
  routeId: string,
  id: string,
  values: ValueOf<typeof attachmentArbitrary>,
): Promise<Attachment> {
  const { kind, t, position, distanceM, speedMps, text, fileBytes, thumbnailBytes } = values;
  const stamp = { t, lat: null, lon: null, ...position, distanceM, speedMps };
  const fields = { ...DEFAULT_ATTACHMENT_FIELDS, ...stamp, id, routeId };
  if (kind === 'note') return { ...fields, kind, text };
  if (kind === 'mood') return { ...fields, kind, text, emoji: values.emoji };

  const fileUri = `media/${id}${values.extension}`;
  const thumbnailUri = `media/${id}-thumbnail.jpg`;
  const { writeFile } = journal.fileStorage;
  if (fileBytes) await writeFile(resolveMediaUri(journal, fileUri), fileBytes);
  if (thumbnailBytes) await writeFile(resolveMediaUri(journal, thumbnailUri), thumbnailBytes);
  return {
    ...fields,
    ...(values.isAutoAdded && { origin: 'autoAdded', assetId: `ph://${id}` }),
    kind,
    fileUri,
    thumbnailUri: thumbnailBytes && thumbnailUri,
    durationS: values.durationS,
  };
}

async function insertGeneratedRoute(journal: Journal, values: ValueOf<typeof routeArbitrary>) {
  const {
    points,
    pauseSources,
    attachments: attachmentValues,
    removedAssetIds,
    ...fields
  } = values;
  const { id, startedAt } = fields;
  const endedAt = startedAt + 3_600_000;
  const pauses = pauseSources.map((source, index) => {
    const start = startedAt + index * 2000;
    return { start, end: start + 1000, source };
  });
  const totals = computeRouteTotals({ startedAt, endedAt }, points, pauses);
  const route = { ...fields, ...totals, endedAt, status: 'saved', createdAt: startedAt } as const;
  const attachments = await Promise.all(
    attachmentValues.map((value, index) => createAttachment(journal, id, `${id}-${index}`, value)),
  );
  await journal.database.runTransaction(async (transaction) => {
    await insertRouteContent(transaction, { route, points, pauses, attachments });
    await insertRemovedAssetIds(transaction, id, removedAssetIds);
  });
}

it('any journal survives backup and restore unchanged', async () => {
  const routesArbitrary = fc.uniqueArray(routeArbitrary, {
    maxLength: 4,
    selector: (route) => route.id,
  });
  await fc.assert(
    fc.asyncProperty(routesArbitrary, fc.constantFrom('replace', 'merge'), async (routes, mode) => {
      const source = await createTestJournal();
      for (const route of routes) await insertGeneratedRoute(source.journal, route);
      const target = await createTestJournal();

      await restoreBackupBytes(target, await createBackupBytes(source), mode);

      expect(await captureSnapshot(target.journal)).toEqual(await captureSnapshot(source.journal));
    }),
    { seed: 20270110, numRuns: 100 },
  );
});
