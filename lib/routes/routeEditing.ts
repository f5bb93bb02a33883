import { AppError } from '@/lib/errors/appError';
import { commitJournalChange, type Journal } from '@/lib/journal/journal';

import { getRoute, updateRoute } from './routeQueries';
import type { RouteText } from './routeText';

export function updateRouteText(journal: Journal, routeId: string, text: RouteText): Promise<void> {
  return commitJournalChange(journal, async (transaction) => {
    const route = await getRoute(transaction, routeId);
    if (!route) throw new AppError('routeNotFound', `No route has id ${routeId}`);
    await updateRoute(transaction, { ...route, ...text, updatedAt: journal.clock.getTimeMs() });
  });
}
