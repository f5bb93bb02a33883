import type { ReactElement } from 'react';

import { RouteTextFields, useRouteTextForm } from '@/components/routes/RouteTextFields';
import { useServices } from '@/components/services/servicesContext';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { useAsyncAction } from '@/components/ui/useAsyncAction';
import type { Route } from '@/lib/routes/route';
import { updateRouteText } from '@/lib/routes/routeEditing';

interface EditRouteSheetProps {
  route: Route;
  isOpen: boolean;
  onClose(): void;
}

/** The form's state lives outside the sheet, so typed text survives an accidental dismissal. */
export function EditRouteSheet({ route, isOpen, onClose }: EditRouteSheetProps): ReactElement {
  const { journal } = useServices();
  const form = useRouteTextForm(route);
  const saving = useAsyncAction(async () => {
    if (!form.validText) return;
    await updateRouteText(journal, route.id, form.validText);
    onClose();
  }, 'writeFailed');

  return (
    <Sheet isOpen={isOpen} onClose={onClose} title="Edit route">
      <RouteTextFields form={form} />
      {saving.errorMessage && <Banner tone="error" message={saving.errorMessage} />}
      <Button
        label="Save"
        isBusy={saving.isRunning}
        isDisabled={!form.validText}
        onPress={() => saving.run()}
      />
    </Sheet>
  );
}
