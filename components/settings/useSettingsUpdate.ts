import { useServices } from '@/components/services/servicesContext';
import { showToast } from '@/components/ui/Toast';
import { getUserMessage } from '@/lib/errors/appError';
import type { Settings } from '@/lib/settings/settings';

/** Returns a function that saves settings. After a failure it tells the user, and nothing changes. */
export function useSettingsUpdate(): (changes: Partial<Settings>) => void {
  const { settings } = useServices();
  return (changes) => {
    settings
      .updateSettings(changes)
      .catch((error: unknown) => showToast(getUserMessage(error, 'writeFailed'), 'error'));
  };
}
