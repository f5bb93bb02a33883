import { useEffect, useEffectEvent, useState } from 'react';

import { useServices } from '@/components/services/servicesContext';
import { useAsyncAction, type AsyncAction } from '@/components/ui/useAsyncAction';
import { addLibraryPhotos } from '@/lib/attachments/libraryPhotos';
import type { PhotoLibraryPermission } from '@/lib/attachments/photoLibrary';

/** Most scans find nothing at once, and a progress line for those would only shift the page. */
const PROGRESS_DELAY_MS = 400;

interface LibraryScan extends AsyncAction<[]> {
  isProgressShown: boolean;
  /** As of the latest scan. Null before the first. */
  permission: PhotoLibraryPermission | null;
}

/** Runs auto-add on mount and on each return to the app, as from the system settings. */
export function useLibraryScan(routeId: string): LibraryScan {
  const services = useServices();
  const [permission, setPermission] = useState<PhotoLibraryPermission | null>(null);
  const [isProgressShown, setIsProgressShown] = useState(false);
  const scan = useAsyncAction(async () => {
    setPermission(await services.photoLibrary.getPermission());
    const timeout = setTimeout(() => setIsProgressShown(true), PROGRESS_DELAY_MS);
    try {
      await addLibraryPhotos(services, routeId);
    } finally {
      clearTimeout(timeout);
      setIsProgressShown(false);
    }
  }, 'attachmentWriteFailed');

  const runScan = useEffectEvent(() => void scan.run());
  useEffect(() => {
    runScan();
    return services.lifecycle.onChange((state) => state === 'active' && runScan());
  }, [services]);

  return { ...scan, permission, isProgressShown };
}
