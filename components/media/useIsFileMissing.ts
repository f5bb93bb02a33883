import { useCallback } from 'react';

import { useServices } from '@/components/services/servicesContext';
import { useAsyncQuery } from '@/components/ui/useAsyncQuery';
import { resolveMediaUri } from '@/lib/journal/journal';

/** False until the file at `path` is known to be missing, so that a row does not flicker. */
export function useIsFileMissing(path: string): boolean {
  const { journal } = useServices();
  const query = useAsyncQuery(
    useCallback(async () => {
      const sizeBytes = await journal.fileStorage.getFileSizeBytes(resolveMediaUri(journal, path));
      return { missingPath: sizeBytes === null ? path : null };
    }, [journal, path]),
  );
  // A recycled row still holds the result for its previous path.
  return query.status === 'ready' && query.data.missingPath === path;
}
