import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { createHash } from 'node:crypto';

import { createSyntheticRoute, type SyntheticRouteOptions } from '@/dev/fakes/syntheticRoute';
import { DEFAULT_ATTACHMENT_FIELDS, type Attachment } from '@/lib/attachments/attachment';
import type { Manifest } from '@/lib/backup/backupFormat';
import { createBackupArchive, type BackupServices } from '@/lib/backup/createBackup';
import { inspectBackup } from '@/lib/backup/inspectBackup';
import type { OperationOptions } from '@/lib/backup/progress';
import { restoreBackup, type RestoreMode } from '@/lib/backup/restoreBackup';
import { commitJournalChange, resolveMediaUri, type Journal } from '@/lib/journal/journal';
import { insertRouteContent } from '@/lib/routes/routeContent';

import { createTestJournal } from './testJournal';

export const ARCHIVE_URI = 'file:///app/temporary/test-backup.zip';

export function computeSha256(bytes: Uint8Array) {
  return createHash('sha256').update(bytes).digest('hex');
}

/** Inserts a route with a mood, a note, and a photo with its thumbnail. */
export async function insertRouteWithPhoto(
  journal: Journal,
  options: SyntheticRouteOptions,
  photoBytes: Uint8Array = strToU8(`photo of ${options.id}`),
) {
  const content = createSyntheticRoute({
    pointCount: 5,
    moods: ['😌'],
    notes: ['Birdsong'],
    ...options,
  });
  const fileUri = `media/${options.id}.jpg`;
  const thumbnailUri = `media/${options.id}-thumbnail.jpg`;
  const photo: Attachment = {
    ...content.attachments[0]!,
    ...DEFAULT_ATTACHMENT_FIELDS,
    id: `${options.id}-photo`,
    kind: 'photo',
    fileUri,
    thumbnailUri,
  };
  const { fileStorage } = journal;
  await fileStorage.writeFile(resolveMediaUri(journal, fileUri), photoBytes);
  await fileStorage.writeFile(resolveMediaUri(journal, thumbnailUri), strToU8(thumbnailUri));
  await commitJournalChange(journal, (transaction) =>
    insertRouteContent(transaction, { ...content, attachments: [...content.attachments, photo] }),
  );
}

export async function createJournalWithRoutes(...routeIds: string[]) {
  const testJournal = await createTestJournal();
  for (const id of routeIds) await insertRouteWithPhoto(testJournal.journal, { id });
  return testJournal;
}

/**
 * Reads every column of every table of routes with plain SQL, so that it also sees a column that
 * backup forgets. Row numbers are left out, and a media path is replaced by the hash of its file.
 */
export async function captureSnapshot(journal: Journal) {
  const { database, fileStorage } = journal;
  const selectRows = (sql: string) => database.selectAll<Record<string, unknown>>(sql);
  const omitId = ({ id, ...row }: Record<string, unknown>) => row;
  async function describeFile(path: unknown) {
    if (path === null) return null;
    const uri = resolveMediaUri(journal, path as string);
    const isMissing = (await fileStorage.getFileSizeBytes(uri)) === null;
    return isMissing ? 'missing' : (await fileStorage.computeChecksums(uri)).sha256;
  }

  const attachments = await selectRows('SELECT * FROM attachments ORDER BY route_id, t, rowid');
  for (const row of attachments) {
    row.file_uri = await describeFile(row.file_uri);
    row.thumbnail_uri = await describeFile(row.thumbnail_uri);
  }
  return {
    routes: await selectRows('SELECT * FROM routes ORDER BY id'),
    points: (await selectRows('SELECT * FROM track_points ORDER BY route_id, id')).map(omitId),
    pauses: (await selectRows('SELECT * FROM pause_intervals ORDER BY route_id, start_at, id')).map(
      omitId,
    ),
    removedAssets: await selectRows('SELECT * FROM removed_assets ORDER BY route_id, asset_id'),
    attachments,
  };
}

export async function listReferencedPaths({ database }: Journal) {
  const rows = await database.selectAll<{ path: string }>(
    `SELECT file_uri AS path FROM attachments WHERE path IS NOT NULL
     UNION SELECT thumbnail_uri AS path FROM attachments WHERE path IS NOT NULL`,
  );
  return rows.map((row) => row.path).sort();
}

export async function createBackupBytes(services: BackupServices) {
  await createBackupArchive(services, ARCHIVE_URI);
  return services.journal.fileStorage.readFile(ARCHIVE_URI);
}

export async function restoreBackupBytes(
  services: BackupServices,
  archiveBytes: Uint8Array,
  mode: RestoreMode = 'replace',
  options?: OperationOptions,
) {
  await services.journal.fileStorage.writeFile(ARCHIVE_URI, archiveBytes);
  const backup = await inspectBackup(services.journal, ARCHIVE_URI);
  return restoreBackup(services, backup, mode, options);
}

export type ArchiveFiles = Record<string, Uint8Array>;

export function readJsonFile<Value = Manifest>(files: ArchiveFiles, path = 'manifest.json'): Value {
  return JSON.parse(strFromU8(files[path]!));
}

export function editArchive(archiveBytes: Uint8Array, editFiles: (files: ArchiveFiles) => void) {
  const files = unzipSync(archiveBytes);
  editFiles(files);
  return zipSync(files, { level: 0 });
}

/** Edits one JSON file and updates the manifest to match, so that every checksum still matches. */
export function editArchiveJson<Value>(
  archiveBytes: Uint8Array,
  path: string,
  editValue: (value: Value) => unknown,
) {
  return editArchive(archiveBytes, (files) => {
    const value = readJsonFile<Value>(files, path);
    editValue(value);
    const bytes = strToU8(JSON.stringify(value));
    files[path] = bytes;
    const manifest = readJsonFile(files);
    const listedFile = manifest.fileList?.find?.((file) => file?.path === path);
    if (!listedFile) return;
    Object.assign(listedFile, { sizeBytes: bytes.length, sha256: computeSha256(bytes) });
    files['manifest.json'] = strToU8(JSON.stringify(manifest));
  });
}

/** Flips one bit of the first occurrence of `text` in the archive. */
export function flipBitIn(archiveBytes: Uint8Array, text: string) {
  const offset = Buffer.from(archiveBytes).indexOf(text);
  if (offset < 0) throw new Error(`The archive does not contain ${text}`);
  const bytes = archiveBytes.slice();
  bytes[offset + text.length - 1]! ^= 1;
  return bytes;
}

/** Keeps `computeChecksums` pending for each URI that matches, until the result is called. */
export function suspendChecksums({ fileStorage }: Journal, uriPattern: RegExp) {
  const { computeChecksums } = fileStorage;
  let resume = () => {};
  const resumption = new Promise<void>((resolve) => (resume = resolve));
  fileStorage.computeChecksums = async (uri) => {
    if (uriPattern.test(uri)) await resumption;
    return computeChecksums(uri);
  };
  return resume;
}
