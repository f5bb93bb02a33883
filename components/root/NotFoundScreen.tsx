import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';

export function NotFoundScreen(): ReactElement {
  return (
    <Screen>
      <EmptyState
        icon="trail-sign-outline"
        title="Nothing here"
        message="That link does not lead anywhere in Ambleline."
        action={{ label: 'Go to Routes', onPress: () => router.dismissTo('/') }}
      />
    </Screen>
  );
}
