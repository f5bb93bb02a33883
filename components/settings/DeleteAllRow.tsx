import { useCallback, useState, type ReactElement } from 'react';

import { useServices } from '@/components/services/servicesContext';
import { useFormatter } from '@/components/services/useFormatter';
import { useJournalQuery } from '@/components/services/useJournalQuery';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { ListRow } from '@/components/ui/ListRow';
import { showToast } from '@/components/ui/Toast';
import { getMessageForCode } from '@/lib/errors/appError';
import { deleteAllSavedRoutes } from '@/lib/routes/routeDeletion';
import { countSavedRoutes } from '@/lib/routes/routeQueries';

export function DeleteAllRow(): ReactElement {
  const { journal, clearMapCache } = useServices();
  const formatter = useFormatter();
  const [isConfirming, setIsConfirming] = useState(false);
  const query = useJournalQuery(useCallback(() => countSavedRoutes(journal.database), [journal]));
  const routeCount = query.status === 'ready' ? query.data : 0;

  async function confirmDeletion(): Promise<void> {
    await deleteAllSavedRoutes(journal);
    await clearMapCache().then(
      () => showToast('All routes deleted'),
      () => showToast(getMessageForCode('mapCacheNotCleared'), 'error'),
    );
  }

  return (
    <>
      <ListRow
        icon="trash-outline"
        title="Delete all routes"
        trailing={null}
        isDestructive
        isDisabled={routeCount === 0}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        title="Delete all routes?"
        message="Every saved walk will be deleted with its moods and notes. Photos, video and audio captured in Ambleline have no other copy unless you made a backup. Your photo library is not changed."
        confirmLabel={`Delete ${formatter.formatCount(routeCount, 'route')}`}
        isDestructive
        onConfirm={confirmDeletion}
      />
    </>
  );
}
