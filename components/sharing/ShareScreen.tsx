import { useLocalSearchParams } from 'expo-router';
import { useCallback, type ReactElement } from 'react';

import { useServices } from '@/components/services/servicesContext';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { Screen, ScreenHeader } from '@/components/ui/Screen';
import { useAsyncQuery } from '@/components/ui/useAsyncQuery';
import { loadRouteContent } from '@/lib/routes/routeContent';
import { SHARE_FORMATS } from '@/lib/sharing/privacyOptions';

import { ShareForm } from './ShareForm';
import { SHARE_FORMAT_TEXT } from './shareFormats';

export function ShareScreen(): ReactElement {
  const { routeId, format: formatParameter } = useLocalSearchParams<{
    routeId: string;
    format?: string;
  }>();
  const format = SHARE_FORMATS.find((candidate) => candidate === formatParameter) ?? 'png';
  const { database } = useServices().journal;
  const query = useAsyncQuery(
    useCallback(() => loadRouteContent(database, routeId), [database, routeId]),
  );
  return (
    <Screen>
      <ScreenHeader title={SHARE_FORMAT_TEXT[format].title} />
      {query.status === 'ready' ? (
        <ShareForm key={`${routeId}/${format}`} content={query.data} format={format} />
      ) : (
        <QueryFallback query={query} />
      )}
    </Screen>
  );
}
