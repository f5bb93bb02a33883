import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { useServices } from '@/components/services/servicesContext';
import { useSettings } from '@/components/services/useSettings';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';

import { usePaywall } from './PaywallProvider';

export function UpgradeRow(): ReactElement {
  const { fullUnlocked } = useSettings();
  const { isPurchasePending } = useStore(useServices().billing.store);
  const { requestUnlock } = usePaywall();
  if (fullUnlocked) {
    return (
      <ListRow
        icon="sparkles-outline"
        title="Full version"
        subtitle="Unlocked. Thank you."
        trailing={<Icon name="checkmark-circle" color="onPrimaryContainer" />}
      />
    );
  }
  return (
    <ListRow
      icon="sparkles-outline"
      title="Upgrade"
      subtitle={
        isPurchasePending ? 'Purchase waiting for approval' : 'Buy or restore the full version'
      }
      onPress={() => requestUnlock('upgrade')}
    />
  );
}
