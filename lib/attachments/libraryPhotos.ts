import pLimit from 'p-limit';

import type { SqlReader } from '@/lib/database/sqlConnection';
import type { Journal } from '@/lib/journal/journal';
import type { Route } from '@/lib/routes/route';
import { getRoute, requireRoute } from '@/lib/routes/routeQueries';
import type { SettingsService } from '@/lib/settings/settings';
import type { Position } from '@/lib/track/trackPoint';

import type { PhotoAttachment } from './attachment';
import { ATTACHMENT_COLUMNS } from './attachmentQueries';
import {
  addLibraryPhoto,
  deleteTemporaryFile,
  type LibraryPhotoSource,
  type MediaServices,
} from './mediaAttachments';
import type { PhotoLibrary, PickedPhoto } from './photoLibrary';
import { computeStampAtTime, loadMeasuredTrack } from './trackStamps';

interface LibraryServices extends MediaServices {
  settings: SettingsService;
  photoLibrary: PhotoLibrary;
}

interface NewPhoto extends LibraryPhotoSource {
  takenAt: number;
  position: Position | null;
}

/** Starts the `assetId` of a picked photo whose library id the picker withheld. */
const CONTENT_ID_PREFIX = 'sha256:';

/** Scans overlap (foreground, stop, save), and each must see what the previous one added. */
const enqueue = pLimit(1);

/** Returns the route's auto-added and picked photos in time order. */
export function listLibraryPhotos(reader: SqlReader, routeId: string): Promise<PhotoAttachment[]> {
  return reader.selectAll(
    `SELECT ${ATTACHMENT_COLUMNS} FROM attachments
     WHERE route_id = ? AND asset_id IS NOT NULL ORDER BY t, rowid`,
    [routeId],
  );
}

async function selectAssetIds(
  reader: SqlReader,
  tableName: 'attachments' | 'removed_assets',
  routeId: string,
): Promise<Set<string>> {
  const rows = await reader.selectAll<{ assetId: string }>(
    `SELECT asset_id AS assetId FROM ${tableName} WHERE route_id = ? AND asset_id IS NOT NULL`,
    [routeId],
  );
  return new Set(rows.map((row) => row.assetId));
}

/** A scan can recognise a picked photo with no library id only by the second of its EXIF time. */
async function selectPickedTimesS(reader: SqlReader, routeId: string): Promise<Set<number>> {
  const rows = await reader.selectAll<{ t: number }>(
    'SELECT t FROM attachments WHERE route_id = ? AND asset_id LIKE ?',
    [routeId, `${CONTENT_ID_PREFIX}%`],
  );
  return new Set(rows.map(({ t }) => Math.floor(t / 1000)));
}

function getEndTimeMs({ clock }: Journal, route: Route): number {
  return route.endedAt ?? clock.getTimeMs();
}

/** Cameras write (0, 0) when they have no fix. */
function isKnownPosition(position: Position | null): position is Position {
  if (!position || (position.lat === 0 && position.lon === 0)) return false;
  return Math.abs(position.lat) <= 90 && Math.abs(position.lon) <= 180;
}

/** One unreadable photo does not keep the others out; the first failure is thrown at the end. */
async function attachPhotos(
  services: MediaServices,
  routeId: string,
  photos: readonly NewPhoto[],
): Promise<void> {
  if (photos.length === 0) return;
  const { database } = services.journal;
  const track = await loadMeasuredTrack(database, routeId);
  const errors: unknown[] = [];
  for (const photo of photos) {
    const stamp = {
      ...computeStampAtTime(track, photo.takenAt),
      ...(isKnownPosition(photo.position) && photo.position),
    };
    try {
      await addLibraryPhoto(services, { routeId, stamp }, photo);
    } catch (error) {
      const isRouteDiscarded = (await getRoute(database, routeId)) === null;
      if (isRouteDiscarded) return;
      errors.push(error);
    }
  }
  if (errors.length > 0) throw errors[0];
}

async function findNewPhotos(
  { journal, photoLibrary }: LibraryServices,
  route: Route,
): Promise<NewPhoto[]> {
  const attachedIds = await selectAssetIds(journal.database, 'attachments', route.id);
  const removedIds = await selectAssetIds(journal.database, 'removed_assets', route.id);
  const pickedTimesS = await selectPickedTimesS(journal.database, route.id);
  const photos = await photoLibrary.listPhotos(route.startedAt, getEndTimeMs(journal, route));
  const newPhotos: NewPhoto[] = [];
  for (const { assetId, uri, takenAt, isScreenshot, isInCloud } of photos) {
    if (isScreenshot || isInCloud || attachedIds.has(assetId) || removedIds.has(assetId)) continue;
    if (pickedTimesS.has(Math.floor(takenAt / 1000))) continue;
    const position = await photoLibrary.getPhotoPosition(assetId).catch((error: unknown) => {
      journal.logError(`Failed to read the position of asset ${assetId}`, error);
      return null;
    });
    newPhotos.push({ assetId, uri, takenAt, position, origin: 'autoAdded' });
  }
  return newPhotos;
}

/**
 * Auto-add: attaches the photos taken during the route that it does not have yet. Does nothing
 * while the setting is off or without full access. Each scan covers the whole route, because a
 * camera app may index a photo late.
 */
export function addLibraryPhotos(services: LibraryServices, routeId: string): Promise<void> {
  return enqueue(async () => {
    if (!services.settings.store.getState().autoAddPhotos) return;
    if ((await services.photoLibrary.getPermission()) !== 'granted') return;
    const route = await getRoute(services.journal.database, routeId);
    if (route) await attachPhotos(services, routeId, await findNewPhotos(services, route));
  });
}

/** A photo with no time goes at the end of the route, and one from outside it at the nearer end. */
function computePickedTimeMs(photo: PickedPhoto, route: Route, endTimeMs: number): number {
  if (photo.takenAtLocalTimeMs === null) return endTimeMs;
  const takenAt = photo.takenAtLocalTimeMs - route.utcOffsetMinutes * 60_000;
  return Math.min(Math.max(takenAt, route.startedAt), endTimeMs);
}

async function resolveAssetId({ fileStorage }: Journal, photo: PickedPhoto): Promise<string> {
  return (
    photo.assetId ?? CONTENT_ID_PREFIX + (await fileStorage.computeChecksums(photo.uri)).sha256
  );
}

/** Opens the system picker and attaches what the user chooses, also a photo removed earlier. */
export async function addPickedPhotos(services: LibraryServices, routeId: string): Promise<void> {
  const { journal, photoLibrary } = services;
  const pickedPhotos = await photoLibrary.pickPhotos();
  try {
    await enqueue(async () => {
      const route = await requireRoute(journal.database, routeId);
      const attachedIds = await selectAssetIds(journal.database, 'attachments', routeId);
      const endTimeMs = getEndTimeMs(journal, route);
      const newPhotos: NewPhoto[] = [];
      for (const photo of pickedPhotos) {
        const assetId = await resolveAssetId(journal, photo);
        if (attachedIds.has(assetId)) continue;
        attachedIds.add(assetId);
        const takenAt = computePickedTimeMs(photo, route, endTimeMs);
        newPhotos.push({ ...photo, assetId, takenAt, origin: 'inApp' });
      }
      await attachPhotos(services, routeId, newPhotos);
    });
  } finally {
    for (const { uri } of pickedPhotos) await deleteTemporaryFile(journal, uri);
  }
}
