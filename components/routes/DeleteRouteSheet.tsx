import type { ReactElement } from 'react';

import { useServices } from '@/components/services/servicesContext';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { showToast } from '@/components/ui/Toast';
import type { Route } from '@/lib/routes/route';
import { deleteRoute } from '@/lib/routes/routeDeletion';

interface DeleteRouteSheetProps {
  /** Null closes the sheet. */
  route: Pick<Route, 'id' | 'title'> | null;
  onClose(): void;
  onDeleted?(): void;
}

export function DeleteRouteSheet({
  route,
  onClose,
  onDeleted,
}: DeleteRouteSheetProps): ReactElement {
  const { journal } = useServices();

  async function confirmDeletion(): Promise<void> {
    if (!route) return;
    await deleteRoute(journal, route.id);
    showToast('Route deleted');
    onDeleted?.();
  }

  return (
    <ConfirmSheet
      isOpen={route !== null}
      onClose={onClose}
      title="Delete this route?"
      message={`“${route?.title}” will be deleted with its moods and notes. Photos, video and audio captured in Ambleline have no other copy. Your photo library is not changed.`}
      confirmLabel="Delete route"
      isDestructive
      onConfirm={confirmDeletion}
    />
  );
}
