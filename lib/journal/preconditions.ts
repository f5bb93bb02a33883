import type { SqlReader } from '@/lib/database/sqlConnection';
import type { FileStorage } from '@/lib/device/fileStorage';
import { AppError } from '@/lib/errors/appError';
import { getUnfinishedRoute } from '@/lib/routes/routeQueries';

/** Left free, to absorb an estimate that is too low and to keep the database writable. */
const RESERVED_SPACE_BYTES = 20 * 1024 * 1024;

export async function getUsableSpaceBytes(fileStorage: FileStorage): Promise<number> {
  return (await fileStorage.getFreeSpaceBytes()) - RESERVED_SPACE_BYTES;
}

export async function checkFreeSpace(
  fileStorage: FileStorage,
  requiredBytes: number,
): Promise<void> {
  const usableBytes = await getUsableSpaceBytes(fileStorage);
  if (usableBytes < requiredBytes) {
    throw new AppError(
      'insufficientSpace',
      `Insufficient space: expected >= ${requiredBytes} usable bytes, received ${usableBytes}`,
    );
  }
}

export async function checkNotRecording(reader: SqlReader): Promise<void> {
  const route = await getUnfinishedRoute(reader);
  if (route) throw new AppError('recordingInProgress', `Route ${route.id} is ${route.status}`);
}
