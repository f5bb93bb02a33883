import { useCallback } from 'react';

import { useServices } from '@/components/services/servicesContext';
import { useAsyncQuery, type QueryState } from '@/components/ui/useAsyncQuery';
import type { MapSnapshot } from '@/lib/map/mapSnapshot';
import type { RouteContent } from '@/lib/routes/routeContent';
import type { PrivacyOptions, ShareFormat } from '@/lib/sharing/privacyOptions';
import { createShareDraft, type ShareDraft } from '@/lib/sharing/shareDraft';
import { buildSummaryMap, type SummaryMap } from '@/lib/sharing/summaryMap';
import type { ColorScheme } from '@/lib/theme/colors';

export interface PreparedShare {
  draft: ShareDraft;
  map: SummaryMap | null;
}

export function usePreparedShare(
  content: RouteContent,
  format: ShareFormat,
  options: PrivacyOptions,
): QueryState<PreparedShare> {
  const services = useServices();
  return useAsyncQuery(
    useCallback(async () => {
      const draft = await createShareDraft(services, content, format, options);
      return { draft, map: await buildSummaryMap(draft) };
    }, [services, content, format, options]),
  );
}

/** Returns null until a snapshot of exactly this map arrives. Nothing waits for it. */
export function useMapSnapshot(map: SummaryMap | null, scheme: ColorScheme): MapSnapshot | null {
  const { mapSnapshot } = useServices();
  // Compared by value, so that a switch that does not move the map keeps its snapshot.
  const viewJson = JSON.stringify(map?.snapshotView ?? null);
  const query = useAsyncQuery(
    useCallback(async () => {
      const view = JSON.parse(viewJson) as SummaryMap['snapshotView'];
      return { viewJson, snapshot: view && (await mapSnapshot.createSnapshot(view, scheme)) };
    }, [mapSnapshot, viewJson, scheme]),
  );
  return query.status === 'ready' && query.data.viewJson === viewJson ? query.data.snapshot : null;
}
