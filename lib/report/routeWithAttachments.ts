import type { Attachment } from '@/lib/attachments/attachment';
import { listAttachments } from '@/lib/attachments/attachmentQueries';
import type { SqlReader } from '@/lib/database/sqlConnection';
import type { Route } from '@/lib/routes/route';
import { getRoute } from '@/lib/routes/routeQueries';

/** The part of a route that the user can edit, so a screen reloads it after each change. */
export interface RouteWithAttachments {
  route: Route;
  attachments: Attachment[];
}

/** Returns null when no route has `routeId`. */
export async function loadRouteWithAttachments(
  reader: SqlReader,
  routeId: string,
): Promise<RouteWithAttachments | null> {
  const route = await getRoute(reader, routeId);
  return route && { route, attachments: await listAttachments(reader, routeId) };
}
