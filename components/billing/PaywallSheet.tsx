import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { useServices } from '@/components/services/servicesContext';
import { useSettings } from '@/components/services/useSettings';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';

import { BenefitList } from './BenefitList';
import { PurchaseControls } from './PurchaseControls';

export type PaywallReason = 'routes' | 'time' | 'media' | 'upgrade';

const HEADINGS: Record<PaywallReason, { title: string; subtitle: string }> = {
  routes: { title: 'Room for every walk', subtitle: 'The free version keeps one route.' },
  time: { title: 'Take all the time you like', subtitle: 'The free version records 20 minutes.' },
  media: {
    title: 'Keep the sound of your walk',
    subtitle: 'Audio and video come with the full version.',
  },
  upgrade: { title: 'The whole of Ambleline', subtitle: 'Unlock it once and keep it.' },
};

interface PaywallSheetProps {
  /** Null closes the sheet. */
  reason: PaywallReason | null;
  onClose(): void;
}

export function PaywallSheet({ reason, onClose }: PaywallSheetProps): ReactElement {
  const { fullUnlocked } = useSettings();
  const isRecording = useStore(
    useServices().recorder.store,
    ({ status }) => status === 'recording',
  );
  const heading = fullUnlocked
    ? { title: 'Everything is unlocked', subtitle: 'Thank you for supporting Ambleline.' }
    : HEADINGS[reason ?? 'upgrade'];
  return (
    <Sheet
      isOpen={reason !== null}
      onClose={onClose}
      overline="Full version"
      title={heading.title}
      subtitle={isRecording ? 'Your walk is still recording.' : heading.subtitle}
    >
      <BenefitList isUnlocked={fullUnlocked} />
      {fullUnlocked ? (
        <Button label="Continue" onPress={onClose} />
      ) : (
        <PurchaseControls
          // Settings has another Restore, for backups.
          restoreLabel={reason === 'upgrade' ? 'Restore purchase' : 'Restore'}
          onDecline={onClose}
        />
      )}
    </Sheet>
  );
}
