import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactElement } from 'react';

import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { getUserMessage } from '@/lib/errors/appError';

/** Replaces the screens when one throws while rendering. A recording continues behind it. */
export function ErrorScreen({ error, retry }: ErrorBoundaryProps): ReactElement {
  return (
    <Screen>
      <EmptyState
        icon="alert-circle-outline"
        tone="error"
        title="That did not work"
        message={getUserMessage(error)}
        action={{ label: 'Try again', onPress: retry }}
      />
    </Screen>
  );
}
