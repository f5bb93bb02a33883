import { useStore } from 'zustand';

import { useAsyncQuery, type QueryState } from '@/components/ui/useAsyncQuery';

import { useServices } from './servicesContext';

/** Calls `load` again after each change to the journal. Memoize it with `useCallback`. */
export function useJournalQuery<Data>(load: () => Promise<Data>): QueryState<Data> {
  return useAsyncQuery(load, useStore(useServices().journal.revisionStore));
}
