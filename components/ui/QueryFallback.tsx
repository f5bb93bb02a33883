import type { ReactElement } from 'react';

import { getUserMessage, type ErrorCode } from '@/lib/errors/appError';

import { EmptyState } from './EmptyState';
import { LoadingState } from './LoadingState';
import type { QueryState } from './useAsyncQuery';

interface QueryFallbackProps {
  query: Exclude<QueryState<unknown>, { status: 'ready' }>;
  fallbackErrorCode?: ErrorCode;
}

/** What a screen shows in place of data that is loading or failed to load. */
export function QueryFallback({
  query,
  fallbackErrorCode = 'readFailed',
}: QueryFallbackProps): ReactElement {
  if (query.status === 'loading') return <LoadingState />;
  return (
    <EmptyState
      icon="alert-circle-outline"
      tone="error"
      title="That did not work"
      message={getUserMessage(query.error, fallbackErrorCode)}
      action={{ label: 'Try again', variant: 'secondary', onPress: query.retry }}
    />
  );
}
