import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { useServices } from '@/components/services/servicesContext';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import { useAsyncAction } from '@/components/ui/useAsyncAction';
import { useAsyncQuery } from '@/components/ui/useAsyncQuery';
import { getMessageForCode } from '@/lib/errors/appError';
import { SPACING } from '@/lib/theme/metrics';

const PENDING_MESSAGE =
  'Your purchase is waiting for approval. Ambleline unlocks as soon as the store confirms it.';

const OUTCOME_MESSAGES = {
  owned: null,
  pending: null,
  cancelled: 'Purchase cancelled. You have not been charged.',
  refused: getMessageForCode('purchaseRefused'),
  notOwned: 'The store found no purchase to restore. Check your connection and your store account.',
};

interface PurchaseControlsProps {
  restoreLabel: string;
  onDecline(): void;
}

export function PurchaseControls({ restoreLabel, onDecline }: PurchaseControlsProps): ReactElement {
  const { billing } = useServices();
  const { isPurchasePending } = useStore(billing.store);
  const price = useAsyncQuery(billing.getPrice);
  const [lastOperation, setLastOperation] = useState<'buy' | 'restore' | null>(null);
  const [outcomeMessage, setOutcomeMessage] = useState<string | null>(null);
  const storeCall = useAsyncAction(async (operation: 'buy' | 'restore') => {
    setLastOperation(operation);
    setOutcomeMessage(null);
    setOutcomeMessage(OUTCOME_MESSAGES[await billing[operation]()]);
  }, 'writeFailed');

  const priceErrorMessage = price.status === 'error' ? getMessageForCode('storeUnavailable') : null;
  const errorMessage = storeCall.errorMessage ?? priceErrorMessage;
  const notice = isPurchasePending ? PENDING_MESSAGE : outcomeMessage;
  useAnnouncement(notice);

  return (
    <View style={styles.controls}>
      {errorMessage && <Banner tone="error" message={errorMessage} />}
      {notice && <Banner message={notice} />}
      {price.status === 'loading' && (
        <Button label="Getting the price" isBusy onPress={onDecline} />
      )}
      {price.status === 'error' && <Button label="Try again" onPress={price.retry} />}
      {price.status === 'ready' && (
        <Button
          label={`Buy · ${price.data}`}
          isBusy={storeCall.isRunning && lastOperation === 'buy'}
          isDisabled={isPurchasePending}
          onPress={() => storeCall.run('buy')}
        />
      )}
      <Text variant="supporting" color="onSurfaceVariant" align="center">
        One payment. No subscription.
      </Text>
      <View style={styles.secondaryButtons}>
        <Button
          label={restoreLabel}
          variant="ghost"
          isBusy={storeCall.isRunning && lastOperation === 'restore'}
          onPress={() => storeCall.run('restore')}
          style={styles.secondaryButton}
        />
        <Button
          label="Not now"
          variant="ghost"
          onPress={onDecline}
          style={styles.secondaryButton}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { gap: SPACING.sm },
  secondaryButtons: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  secondaryButton: { flexGrow: 1 },
});
