import fc from 'fast-check';
import { unzipSync, zipSync } from 'fflate';

import { AppError } from '@/lib/errors/appError';
import {
  captureSnapshot,
  createBackupBytes,
  createJournalWithRoutes,
  editArchiveJson,
  listReferencedPaths,
  restoreBackupBytes,
} from '@/test/helpers/backupHelpers';
import type { TestJournal } from '@/test/helpers/testJournal';

const SEED = 20270110;

/** Applies one mutation at an offset that wraps around the archive. */
const byteMutationArbitrary = fc.record({
  kind: fc.constantFrom('flip', 'flip', 'flip', 'fill', 'insert', 'remove', 'truncate'),
  offset: fc.noBias(fc.nat()),
  length: fc.integer({ min: 1, max: 8 }),
  value: fc.constantFrom(0x00, 0x7f, 0xff),
});

type ByteMutation = typeof byteMutationArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

function mutateBytes(original: Uint8Array, { kind, length, value, ...mutation }: ByteMutation) {
  const offset = mutation.offset % original.length;
  const head = original.subarray(0, offset);
  switch (kind) {
    case 'flip':
      return original.map((byte, index) => (index === offset ? byte ^ (1 << (length - 1)) : byte));
    case 'fill':
      return original.slice().fill(value, offset, offset + length);
    case 'insert':
      return Buffer.concat([head, Buffer.alloc(length, value), original.subarray(offset)]);
    case 'remove':
      return Buffer.concat([head, original.subarray(offset + length)]);
    case 'truncate':
      return head;
  }
}

/** Lists every property of a JSON value, at any depth, as its container and key. */
function listProperties(value: unknown): [Record<string, unknown>, string][] {
  if (typeof value !== 'object' || value === null) return [];
  return Object.entries(value).flatMap(([key, child]) => [
    [value as Record<string, unknown>, key] as [Record<string, unknown>, string],
    ...listProperties(child),
  ]);
}

/** Restores, and lets any failure other than the refusal of a damaged backup fail the test. */
async function attemptRestore(target: TestJournal, archiveBytes: Uint8Array) {
  try {
    await restoreBackupBytes(target, archiveBytes);
    return 'restored';
  } catch (error) {
    if (error instanceof AppError && error.code === 'backupDamaged') return 'refused';
    throw error;
  }
}

it.each([
  { form: 'as written', numRuns: 1500, repack: (bytes: Uint8Array) => bytes },
  { form: 'compressed', numRuns: 1000, repack: (bytes: Uint8Array) => zipSync(unzipSync(bytes)) },
])(
  'reads correctly or refuses $numRuns mutations of a backup $form',
  async ({ numRuns, repack }) => {
    // The journal equals the backup, so it must be the same after either outcome.
    const target = await createJournalWithRoutes('a');
    const expectedSnapshot = await captureSnapshot(target.journal);
    const archiveBytes = repack(await createBackupBytes(target));
    const outcomes = new Set<string>();

    await fc.assert(
      fc.asyncProperty(byteMutationArbitrary, async (mutation) => {
        outcomes.add(await attemptRestore(target, mutateBytes(archiveBytes, mutation)));
        expect(await captureSnapshot(target.journal)).toEqual(expectedSnapshot);
        expect(target.listMediaPaths()).toHaveLength(2);
      }),
      { seed: SEED, numRuns },
    );
    expect(outcomes).toEqual(new Set(['restored', 'refused']));
  },
);

it('refuses 500 mutations of a JSON value, or restores a journal that backs up again', async () => {
  const target = await createJournalWithRoutes('a');
  const archiveBytes = await createBackupBytes(target);
  const pathArbitrary = fc.constantFrom('routes/00001-001.json', 'manifest.json', 'settings.json');
  const valueArbitrary = fc.constantFrom<unknown>(
    ...[undefined, null, true, -1, 0.5, 1e300, '', 'a', '../x', 'media/000001.jpg', [], {}],
  );

  await fc.assert(
    fc.asyncProperty(
      pathArbitrary,
      fc.noBias(fc.nat()),
      valueArbitrary,
      async (path, index, value) => {
        const mutatedBytes = editArchiveJson(archiveBytes, path, (json) => {
          const properties = listProperties(json);
          const [container, key] = properties[index % properties.length]!;
          container[key] = value;
        });
        if ((await attemptRestore(target, mutatedBytes)) === 'restored')
          await createBackupBytes(target);
        expect(target.listMediaPaths()).toEqual(await listReferencedPaths(target.journal));
      },
    ),
    { seed: SEED, numRuns: 500 },
  );
});
