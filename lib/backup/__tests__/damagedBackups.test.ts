import { strToU8 } from 'fflate';

import { getUserMessage } from '@/lib/errors/appError';
import {
  captureSnapshot,
  computeSha256,
  createBackupBytes,
  createJournalWithRoutes,
  editArchive,
  editArchiveJson,
  flipBitIn,
  restoreBackupBytes,
} from '@/test/helpers/backupHelpers';

import { MAX_JSON_SIZE_BYTES, type Manifest, type RoutePart } from '../backupFormat';
import type { RestoreMode } from '../restoreBackup';

type Damage = (archiveBytes: Uint8Array) => Uint8Array;

const editManifest =
  (edit: (manifest: Manifest) => unknown): Damage =>
  (bytes) =>
    editArchiveJson(bytes, 'manifest.json', edit);

/** Edits the last route, so that a restore has valid rows to write before it. */
const editPart =
  (edit: (part: RoutePart) => unknown): Damage =>
  (bytes) =>
    editArchiveJson(bytes, 'routes/00002-001.json', edit);

const editRoute = (fields: object) => editPart((part) => Object.assign(part.route!, fields));

const editAttachment = (kind: string, fields: object) =>
  editPart((part) =>
    Object.assign(
      part.attachments.find((row) => row.kind === kind)!,
      fields,
    ),
  );

function addUnusedMedia(bytes: Uint8Array) {
  const content = strToU8('unused');
  const file = { path: 'media/x.jpg', sizeBytes: content.length, sha256: computeSha256(content) };
  const listedBytes = editManifest((manifest) => manifest.fileList.push(file))(bytes);
  return editArchive(listedBytes, (files) => (files[file.path] = content));
}

const DAMAGES: Record<string, Damage> = {
  'a truncated end': (bytes) => bytes.slice(0, -1),
  'half of its bytes': (bytes) => bytes.slice(0, bytes.length / 2),
  'a flipped bit in a photo': (bytes) => flipBitIn(bytes, 'photo of b'),
  'a flipped bit in a note': (bytes) => flipBitIn(bytes, 'Birdsong'),
  'a flipped bit in the manifest': (bytes) => flipBitIn(bytes, '1,"createdAt":179'),
  'a missing photo': (bytes) => editArchive(bytes, (files) => delete files['media/000003.jpg']),
  'a missing route': (bytes) =>
    editArchive(bytes, (files) => delete files['routes/00002-001.json']),
  'no manifest': (bytes) => editArchive(bytes, (files) => delete files['manifest.json']),
  'an entry named ../x': (bytes) => editArchive(bytes, (files) => (files['../x'] = strToU8('x'))),
  'a photo larger than declared': (bytes) =>
    editArchive(bytes, (files) => (files['media/000001.jpg'] = new Uint8Array(1000))),
  'a photo of no attachment': addUnusedMedia,
  'a newer formatVersion': editManifest((manifest) => manifest.formatVersion++),
  'a newer appSchemaVersion': editManifest((manifest) => manifest.appSchemaVersion++),
  'a wrong routeCount': editManifest((manifest) => manifest.routeCount++),
  'a file listed twice': editManifest(({ fileList }) => fileList.push(fileList[0]!)),
  'no settings': editManifest(({ fileList }) => fileList.pop()),
  'a latitude of 91': editPart((part) => (part.points[0]!.lat = 91)),
  'a part without its route': editPart((part) => (part.route = null)),
  'a repeated removed asset': editPart((part) => part.removedAssetIds.push('x', 'x')),
  'a repeated route id': editPart((part) => {
    part.route!.id = part.routeId = 'a';
    part.attachments.forEach((attachment) => (attachment.routeId = 'a'));
  }),
  'an empty title': editRoute({ title: '' }),
  'a route that is still recording': editRoute({ status: 'recording' }),
  'a time beyond any date': editRoute({ startedAt: 9e15 }),
  'a thumbnail that is not JSON': editRoute({ thumbnailJson: '[' }),
  'bounds of the wrong shape': editRoute({ bboxJson: '[1, 2]' }),
  'an unknown mood': editAttachment('mood', { emoji: '🦊' }),
  'a repeated attachment id': editAttachment('note', { id: 'a-photo' }),
  'an attachment of another route': editAttachment('note', { routeId: 'a' }),
  'a photo outside the media directory': editAttachment('photo', { fileUri: '../journal.db' }),
  'a photo that is not listed': editAttachment('photo', { fileUri: 'media/x.jpg' }),
  'one file for two photos': editAttachment('photo', { fileUri: 'media/000001.jpg' }),
};

async function expectRefusal(damage: Damage, mode: RestoreMode) {
  const archiveBytes = await createBackupBytes(await createJournalWithRoutes('a', 'b'));
  const target = await createJournalWithRoutes('b', 'c');
  const expectedSnapshot = await captureSnapshot(target.journal);
  const expectedPaths = target.listMediaPaths();

  const error = await restoreBackupBytes(target, damage(archiveBytes), mode).catch(
    (reason: unknown) => reason,
  );

  expect(getUserMessage(error)).toBe('Backup file is damaged or unsupported');
  expect(await captureSnapshot(target.journal)).toEqual(expectedSnapshot);
  expect(target.listMediaPaths()).toEqual(expectedPaths);
  return error as Error;
}

it.each(Object.entries(DAMAGES))('B2: refuses a backup with %s', async (_, damage) => {
  await expectRefusal(damage, 'replace');
});

it('B2: refuses a merge when the damaged photo belongs to a route that it would skip', async () => {
  await expectRefusal((bytes) => flipBitIn(bytes, 'photo of b'), 'merge');
});

it('refuses a JSON entry of over 64 MB by its declared size', async () => {
  const error = await expectRefusal((archiveBytes) => {
    const bytes = Buffer.from(archiveBytes);
    bytes.writeUInt32LE(MAX_JSON_SIZE_BYTES + 1, bytes.lastIndexOf('PK\x01\x02') + 24);
    return bytes;
  }, 'replace');
  expect(error.message).toContain('manifest.json is too large');
});
