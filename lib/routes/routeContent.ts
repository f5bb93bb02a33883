import type { Attachment } from '@/lib/attachments/attachment';
import { insertAttachments, listAttachments } from '@/lib/attachments/attachmentQueries';
import type { SqlReader, SqlWriter } from '@/lib/database/sqlConnection';
import type { PauseInterval, TrackPoint } from '@/lib/track/trackPoint';
import {
  insertPauseIntervals,
  insertTrackPoints,
  listPauseIntervals,
  listTrackPoints,
} from '@/lib/track/trackQueries';

import type { Route } from './route';
import { insertRoute, requireRoute } from './routeQueries';

/** A route with every row that belongs to it. */
export interface RouteContent {
  route: Route;
  points: TrackPoint[];
  pauses: PauseInterval[];
  attachments: Attachment[];
}

export async function loadRouteContent(reader: SqlReader, routeId: string): Promise<RouteContent> {
  return {
    route: await requireRoute(reader, routeId),
    points: await listTrackPoints(reader, routeId),
    pauses: await listPauseIntervals(reader, routeId),
    attachments: await listAttachments(reader, routeId),
  };
}

export async function insertRouteContent(
  transaction: SqlWriter,
  { route, points, pauses, attachments }: RouteContent,
): Promise<void> {
  await insertRoute(transaction, route);
  await insertTrackPoints(transaction, route.id, points);
  await insertPauseIntervals(transaction, route.id, pauses);
  await insertAttachments(transaction, attachments);
}
