import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ErrorCode } from '@/lib/errors/appError';
import { SPACING } from '@/lib/theme/metrics';

import { Banner } from './Banner';
import { Button } from './Button';
import { Sheet } from './Sheet';
import { Text } from './Text';
import { useAsyncAction } from './useAsyncAction';

interface ConfirmSheetProps {
  isOpen: boolean;
  onClose(): void;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  /** The sheet closes when this resolves, and shows the error when it rejects. */
  onConfirm(): Promise<unknown> | void;
  fallbackErrorCode?: ErrorCode;
}

function Confirmation({
  onClose,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive = false,
  onConfirm,
  fallbackErrorCode = 'writeFailed',
}: ConfirmSheetProps): ReactElement {
  const confirmation = useAsyncAction(async () => {
    await onConfirm();
    onClose();
  }, fallbackErrorCode);
  return (
    <>
      <Text color="onSurfaceVariant">{message}</Text>
      {confirmation.errorMessage && <Banner tone="error" message={confirmation.errorMessage} />}
      <View style={styles.buttons}>
        <Button
          label={confirmLabel}
          variant={isDestructive ? 'destructive' : 'primary'}
          isBusy={confirmation.isRunning}
          onPress={() => confirmation.run()}
        />
        <Button label={cancelLabel} variant="secondary" onPress={onClose} />
      </View>
    </>
  );
}

export function ConfirmSheet(props: ConfirmSheetProps): ReactElement {
  return (
    <Sheet isOpen={props.isOpen} onClose={props.onClose} title={props.title}>
      <Confirmation {...props} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  buttons: { gap: SPACING.sm },
});
