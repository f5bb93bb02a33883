import { useCallback } from 'react';

import { useServices } from '@/components/services/servicesContext';
import { useAsyncQuery } from '@/components/ui/useAsyncQuery';
import { resolveMediaUri } from '@/lib/journal/journal';

/** Checks the file at `path`, which is relative to the data directory. */
export function useFileStatus(path: string): 'checking' | 'present' | 'missing' {
  const { journal } = useServices();
  const query = useAsyncQuery(
    useCallback(async () => {
      const sizeBytes = await journal.fileStorage.getFileSizeBytes(resolveMediaUri(journal, path));
      return { path, exists: sizeBytes !== null };
    }, [journal, path]),
  );
  // When the check itself fails, the image or the player reports what is wrong with the file.
  if (query.status === 'error') return 'present';
  // A recycled row still holds the result for its previous path.
  if (query.status === 'loading' || query.data.path !== path) return 'checking';
  return query.data.exists ? 'present' : 'missing';
}
