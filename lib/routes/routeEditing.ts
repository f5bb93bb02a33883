import { commitJournalChange, type Journal } from '@/lib/journal/journal';

import { updateRoute } from './routeQueries';
import type { RouteText } from './routeText';

export function updateRouteText(journal: Journal, routeId: string, text: RouteText): Promise<void> {
  return commitJournalChange(journal, (transaction) =>
    updateRoute(transaction, routeId, { ...text, updatedAt: journal.clock.getTimeMs() }),
  );
}
