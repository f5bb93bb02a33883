import { useEffect, useState } from 'react';

export type QueryState<Data> =
  | { status: 'loading' }
  | { status: 'error'; error: unknown; retry(): void }
  | { status: 'ready'; data: Data };

/**
 * Calls `load` on mount and whenever it or `revision` changes, so memoize it with `useCallback`.
 * The previous data stays until the next has loaded.
 */
export function useAsyncQuery<Data>(
  load: () => Promise<Data>,
  revision?: number | string,
): QueryState<Data> {
  const [state, setState] = useState<QueryState<Data>>({ status: 'loading' });
  const [retryCount, setRetryCount] = useState(0);

  useEffect(() => {
    let isCurrent = true;
    function retry(): void {
      setState({ status: 'loading' });
      setRetryCount(retryCount + 1);
    }
    load().then(
      (data) => isCurrent && setState({ status: 'ready', data }),
      (error: unknown) => isCurrent && setState({ status: 'error', error, retry }),
    );
    return () => {
      isCurrent = false;
    };
  }, [load, revision, retryCount]);

  return state;
}
