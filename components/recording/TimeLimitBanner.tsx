import type { ReactElement } from 'react';

import { usePaywall } from '@/components/billing/PaywallProvider';
import { useServices } from '@/components/services/servicesContext';
import { useSettings } from '@/components/services/useSettings';
import { Banner } from '@/components/ui/Banner';
import { useAsyncAction } from '@/components/ui/useAsyncAction';

/** Says why a free walk stopped. Once the app is unlocked, it offers to continue that walk. */
export function TimeLimitBanner(): ReactElement {
  const { recorder } = useServices();
  const { fullUnlocked } = useSettings();
  const { requestUnlock } = usePaywall();
  const resuming = useAsyncAction(recorder.resume, 'writeFailed');
  if (!fullUnlocked) {
    return (
      <Banner
        tone="primary"
        icon="time-outline"
        message="Recording stopped at the free limit of 20 minutes. Your walk is safe."
        action={{ label: 'Unlock', onPress: () => requestUnlock('time') }}
      />
    );
  }
  return (
    <Banner
      tone={resuming.errorMessage ? 'error' : 'primary'}
      icon="time-outline"
      message={resuming.errorMessage ?? 'The time limit is gone. This walk can go on.'}
      action={{ label: 'Keep walking', onPress: () => resuming.run() }}
    />
  );
}
