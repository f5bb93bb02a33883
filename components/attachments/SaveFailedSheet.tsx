import type { ReactElement } from 'react';

import { useServices } from '@/components/services/servicesContext';
import { useAsyncAction } from '@/components/ui/useAsyncAction';
import { discardCapture, type Capture } from '@/lib/attachments/captures';
import { getMessageForCode } from '@/lib/errors/appError';

import { NoticeSheet } from './NoticeSheet';

interface SaveFailedSheetProps {
  /** Null while closed. */
  capture: Capture | null;
  onRetry(capture: Capture): Promise<void>;
  onDiscarded(): void;
}

/** Cannot be dismissed, because the temporary file is the only copy of the capture. */
export function SaveFailedSheet({
  capture,
  onRetry,
  onDiscarded,
}: SaveFailedSheetProps): ReactElement {
  const { journal } = useServices();
  const retry = useAsyncAction(onRetry, 'attachmentWriteFailed');
  const discard = useAsyncAction(async () => {
    if (capture) await discardCapture(journal, capture);
    onDiscarded();
  }, 'writeFailed');

  return (
    <NoticeSheet
      isOpen={capture !== null}
      icon="alert-circle-outline"
      tone="error"
      title={getMessageForCode('attachmentWriteFailed')}
      message={
        discard.errorMessage ??
        'Your walk is safe. Your phone may be full: free up some space, then try again.'
      }
      primaryAction={{
        label: 'Try again',
        isBusy: retry.isRunning,
        onPress: () => capture && retry.run(capture),
      }}
      secondaryAction={{
        label: `Discard ${capture?.kind}`,
        isDisabled: retry.isRunning,
        onPress: () => discard.run(),
      }}
    />
  );
}
