/**
 * A capture is the only copy of a moment, so it is listed in `pending_capture` from before the
 * camera opens until it is attached and its temporary file is gone. Its attachment id is chosen
 * at the start, which makes every later step safe to repeat.
 */
import pLimit from 'p-limit';

import { selectFirst } from '@/lib/database/statements';
import type { AppLifecycle } from '@/lib/device/appLifecycle';
import { AppError } from '@/lib/errors/appError';
import type { Journal } from '@/lib/journal/journal';

import { getAttachment } from './attachmentQueries';
import { deleteAttachment, runAttachmentWrite, type AttachmentTarget } from './attachmentWrites';
import type { Camera, CapturedFile } from './camera';
import { addMediaFile, type MediaKind, type MediaServices } from './mediaAttachments';

const MAX_VIDEO_DURATION_S = 3 * 60;
const LOW_STORAGE_BYTES = 200_000_000;

export interface Capture extends AttachmentTarget {
  attachmentId: string;
  kind: MediaKind;
  file: CapturedFile;
}

/** `file` is null while the camera is open. */
type PendingCapture = Omit<Capture, 'file'> & { file: CapturedFile | null };

type CameraServices = MediaServices & { camera: Camera };

/** The return from the camera also starts a recovery, which must not attach the same capture. */
const enqueue = pLimit(1);

function writePendingCapture({ database }: Journal, capture: PendingCapture): Promise<void> {
  return runAttachmentWrite(capture.routeId, () =>
    database.runTransaction(async (transaction) => {
      await transaction.run('DELETE FROM pending_capture');
      await transaction.run('INSERT INTO pending_capture (route_id, capture_json) VALUES (?, ?)', [
        capture.routeId,
        JSON.stringify(capture),
      ]);
    }),
  );
}

/** Deletes the temporary file and the listing. Never rejects: a recovery repeats what failed. */
async function releaseCapture(journal: Journal, capture: PendingCapture): Promise<void> {
  try {
    if (capture.file) await journal.fileStorage.deletePath(capture.file.uri);
    await journal.database.runTransaction((transaction) =>
      transaction.run(`DELETE FROM pending_capture WHERE capture_json ->> 'attachmentId' = ?`, [
        capture.attachmentId,
      ]),
    );
  } catch (error) {
    journal.logError(`Failed to release capture ${capture.attachmentId}`, error);
  }
}

export async function isStorageLow({ fileStorage }: Journal): Promise<boolean> {
  return (await fileStorage.getFreeSpaceBytes()) < LOW_STORAGE_BYTES;
}

/** Opens the camera. Returns the capture to pass to `saveCapture`, or null on a cancel. */
export async function captureWithCamera(
  { journal, camera }: CameraServices,
  target: AttachmentTarget,
  kind: 'photo' | 'video',
): Promise<Capture | null> {
  const pendingCapture = { ...target, attachmentId: journal.crypto.createUuid(), kind, file: null };
  await writePendingCapture(journal, pendingCapture);
  let file: CapturedFile | null = null;
  try {
    file = await (kind === 'photo'
      ? camera.capturePhoto()
      : camera.captureVideo(MAX_VIDEO_DURATION_S));
    return file && { ...pendingCapture, file };
  } catch (cause) {
    throw new AppError('cameraUnavailable', `The camera failed to capture a ${kind}`, { cause });
  } finally {
    if (!file) await releaseCapture(journal, pendingCapture);
  }
}

/** After a failure the temporary file remains: call this again, or `discardCapture`. */
export function saveCapture(services: MediaServices, capture: Capture): Promise<void> {
  const { journal } = services;
  const { attachmentId, kind, file } = capture;
  return enqueue(async () => {
    if (!(await getAttachment(journal.database, attachmentId))) {
      await writePendingCapture(journal, capture);
      await addMediaFile(services, capture, kind, file, attachmentId);
    }
    await releaseCapture(journal, capture);
  });
}

/** Also deletes its attachment, which a recovery may have made since a save failed. */
export function discardCapture(journal: Journal, capture: Capture): Promise<void> {
  return enqueue(async () => {
    const attachment = await getAttachment(journal.database, capture.attachmentId);
    if (attachment) await deleteAttachment(journal, attachment);
    await releaseCapture(journal, capture);
  });
}

async function recoverCapture(services: CameraServices): Promise<void> {
  const { journal, camera } = services;
  const row = await selectFirst<{ captureJson: string }>(
    journal.database,
    'SELECT capture_json AS captureJson FROM pending_capture',
  );
  if (!row) return;
  const pendingCapture = JSON.parse(row.captureJson) as PendingCapture;
  const file = pendingCapture.file ?? (await camera.consumePendingResult());
  // The camera may still be open, so the listing stays.
  if (!file) return;
  const isFilePurged = (await journal.fileStorage.getFileSizeBytes(file.uri)) === null;
  if (isFilePurged) await releaseCapture(journal, pendingCapture);
  else await saveCapture(services, { ...pendingCapture, file });
}

/**
 * Attaches a capture that the end of the process or of Android's activity interrupted: now, and
 * on each return to the foreground. Call once at launch, after the clean-up of unreferenced
 * files. Never rejects.
 */
export function startCaptureRecovery(
  services: CameraServices & { lifecycle: AppLifecycle },
): Promise<void> {
  const runRecovery = (): Promise<void> =>
    recoverCapture(services).catch((error: unknown) =>
      services.journal.logError('Failed to recover the pending capture', error),
    );
  services.lifecycle.onChange((state) => {
    if (state === 'active') void runRecovery();
  });
  return runRecovery();
}
