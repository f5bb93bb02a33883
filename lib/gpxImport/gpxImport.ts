import { group, sum } from 'd3-array';

import { insertAttachments } from '@/lib/attachments/attachmentQueries';
import { canAddRoute } from '@/lib/billing/freeTier';
import type { SqlReader, SqlWriter } from '@/lib/database/sqlConnection';
import { createTimeSlicer, type TimeSlicer } from '@/lib/device/timeSlicer';
import { AppError } from '@/lib/errors/appError';
import { commitJournalChange, type Journal } from '@/lib/journal/journal';
import { checkNotRecording } from '@/lib/journal/preconditions';
import type { Route } from '@/lib/routes/route';
import type { RouteContent } from '@/lib/routes/routeContent';
import { countSavedRoutes, insertRoute } from '@/lib/routes/routeQueries';
import type { SettingsService } from '@/lib/settings/settings';
import { insertPauseIntervals, insertTrackPoints } from '@/lib/track/trackQueries';

import { findRouteContaining } from './existingRoutes';
import { readGpxFile } from './gpxFile';
import { buildImportedRoute } from './importedRoute';
import { buildImportedWalks } from './importedWalks';
import { matchWaypoints } from './waypointMatching';

/** The share of the progress bar that reading fills. Saving fills the rest. */
const READING_FRACTION = 0.6;

export interface GpxImportOptions {
  signal?: AbortSignal;
  /** Receives a fraction from 0 to 1. */
  onProgress?(fraction: number): void;
  /** Called when the new routes exceed the free tier's limit. After an unlock, the import continues. */
  requestUnlock?(): Promise<unknown>;
}

export interface GpxImportResult {
  addedRoutes: Route[];
  /** The saved routes that already held a walk of the file. */
  existingRoutes: Route[];
  /** Of the added routes, as is `noteCount`. */
  pointCount: number;
  noteCount: number;
  /** The points left out because their segment has no times. */
  untimedPointCount: number;
}

async function canAddRoutes(
  reader: SqlReader,
  settings: SettingsService,
  routeCount: number,
): Promise<boolean> {
  const countBeforeLastRoute = (await countSavedRoutes(reader)) + routeCount - 1;
  return canAddRoute(settings.store.getState(), countBeforeLastRoute);
}

async function insertRouteInBatches(
  transaction: SqlWriter,
  { route, points, pauses, attachments }: RouteContent,
  slicer: TimeSlicer,
  onPointsInserted: (pointCount: number) => void,
): Promise<void> {
  await insertRoute(transaction, route);
  await slicer.runInBatches(points.length, async (startIndex, endIndex) => {
    await insertTrackPoints(transaction, route.id, points.slice(startIndex, endIndex));
    onPointsInserted(endIndex - startIndex);
  });
  await slicer.runInBatches(pauses.length, (startIndex, endIndex) =>
    insertPauseIntervals(transaction, route.id, pauses.slice(startIndex, endIndex)),
  );
  await slicer.runInBatches(attachments.length, (startIndex, endIndex) =>
    insertAttachments(transaction, attachments.slice(startIndex, endIndex)),
  );
}

/** Adds every walk of the file that the journal lacks. On a failure or an abort, it adds none. */
export async function importGpxFile(
  { journal, settings }: { journal: Journal; settings: SettingsService },
  uri: string,
  { signal, onProgress, requestUnlock }: GpxImportOptions = {},
): Promise<GpxImportResult> {
  const slicer = createTimeSlicer(signal);
  const document = await readGpxFile(journal.fileStorage, uri, slicer, (fraction) =>
    onProgress?.(fraction * READING_FRACTION),
  );
  const { walks, untimedPointCount } = await buildImportedWalks(document, slicer);
  const matchedWaypoints = await matchWaypoints(document.waypoints, walks, slicer);
  const waypointsByWalk = group(matchedWaypoints, ({ walk }) => walk);

  const newContentsById = new Map<string, RouteContent>();
  const existingRoutesById = new Map<string, Route>();
  for (const walk of walks) {
    const existingRoute = await findRouteContaining(journal.database, walk.points, slicer);
    if (existingRoute) {
      existingRoutesById.set(existingRoute.id, existingRoute);
      continue;
    }
    const waypoints = waypointsByWalk.get(walk) ?? [];
    const content = await buildImportedRoute(journal, walk, waypoints, slicer);
    if (!newContentsById.has(content.route.id)) newContentsById.set(content.route.id, content);
  }
  const contents = [...newContentsById.values()];
  const pointCount = sum(contents, ({ points }) => points.length);

  if (contents.length > 0) {
    if (!(await canAddRoutes(journal.database, settings, contents.length))) {
      // Never opens the Paywall for an import that was cancelled meanwhile.
      await slicer.yieldWhenDue();
      await requestUnlock?.();
    }
    await commitJournalChange(journal, async (transaction) => {
      // A long transaction would delay the recorder's writes, and the walk may take the free route.
      await checkNotRecording(transaction);
      if (!(await canAddRoutes(transaction, settings, contents.length))) {
        throw new AppError(
          'routeLimitReached',
          `routeCount ${contents.length} exceeds the free tier's limit`,
        );
      }
      let savedPointCount = 0;
      for (const content of contents) {
        await insertRouteInBatches(transaction, content, slicer, (insertedPointCount) => {
          savedPointCount += insertedPointCount;
          onProgress?.(READING_FRACTION + ((1 - READING_FRACTION) * savedPointCount) / pointCount);
        });
      }
    });
  }

  return {
    addedRoutes: contents.map(({ route }) => route),
    existingRoutes: [...existingRoutesById.values()],
    pointCount,
    noteCount: sum(contents, ({ attachments }) => attachments.length),
    untimedPointCount,
  };
}
