import { useCallback, useState, type ReactElement } from 'react';

import { useServices } from '@/components/services/servicesContext';
import { useLifecycleState } from '@/components/services/useLifecycleState';
import { useSettings } from '@/components/services/useSettings';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useAsyncAction } from '@/components/ui/useAsyncAction';
import { useAsyncQuery } from '@/components/ui/useAsyncQuery';

import { useSettingsUpdate } from './useSettingsUpdate';

/** Shows as on only while the setting is on and the photo library is fully accessible. */
export function AutoAddRow(): ReactElement {
  const { photoLibrary, lifecycle } = useServices();
  const { autoAddPhotos } = useSettings();
  const updateSettings = useSettingsUpdate();
  const [requestCount, setRequestCount] = useState(0);
  const [isAccessSheetOpen, setIsAccessSheetOpen] = useState(false);
  const permission = useAsyncQuery(
    useCallback(() => photoLibrary.getPermission(), [photoLibrary]),
    `${useLifecycleState()} ${requestCount}`,
  );
  const lacksAccess = permission.status === 'ready' && permission.data !== 'granted';

  const change = useAsyncAction(async (isOn: boolean) => {
    updateSettings({ autoAddPhotos: isOn });
    if (!isOn) return;
    setIsAccessSheetOpen((await photoLibrary.requestPermission()) !== 'granted');
    setRequestCount(requestCount + 1);
  }, 'unexpected');

  return (
    <>
      <SwitchRow
        icon="images-outline"
        title="Auto-add photos"
        subtitle={
          change.errorMessage ??
          (lacksAccess ? 'Needs access to your photos' : 'From your camera, during a walk')
        }
        isOn={autoAddPhotos && !lacksAccess}
        onChange={change.run}
      />
      <ConfirmSheet
        isOpen={isAccessSheetOpen}
        onClose={() => setIsAccessSheetOpen(false)}
        title="Allow access to all photos"
        message="Ambleline can find the photos from a walk only with full access to your library. You can still choose them by hand when you save."
        confirmLabel="Open settings"
        cancelLabel="Not now"
        onConfirm={lifecycle.openSystemSettings}
        fallbackErrorCode="unexpected"
      />
    </>
  );
}
