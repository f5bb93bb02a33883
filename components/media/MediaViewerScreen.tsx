import { useLocalSearchParams } from 'expo-router';
import { useCallback, type ReactElement } from 'react';

import { useServices } from '@/components/services/servicesContext';
import { LoadingState } from '@/components/ui/LoadingState';
import { useAsyncQuery } from '@/components/ui/useAsyncQuery';
import { loadRouteWithAttachments } from '@/lib/report/routeWithAttachments';

import { PhotoViewer } from './PhotoViewer';
import { VideoViewer } from './VideoViewer';
import { ViewerFrame } from './ViewerFrame';
import { ViewerMessage } from './ViewerMessage';

/** Shows one video, or pages through the photos of its route from the one that was opened. */
export function MediaViewerScreen(): ReactElement {
  const { routeId, attachmentId } = useLocalSearchParams<{
    routeId: string;
    attachmentId: string;
  }>();
  const { database } = useServices().journal;
  // Loads once, so that a photo that is auto-added during a walk does not shift the pages.
  const query = useAsyncQuery(
    useCallback(() => loadRouteWithAttachments(database, routeId), [database, routeId]),
  );

  if (query.status !== 'ready') {
    return (
      <ViewerFrame>
        {query.status === 'loading' ? <LoadingState /> : <ViewerMessage code="readFailed" />}
      </ViewerFrame>
    );
  }

  const attachment = query.data?.attachments.find(({ id }) => id === attachmentId);
  if (query.data && attachment?.kind === 'video') {
    return <VideoViewer route={query.data.route} video={attachment} />;
  }
  if (query.data && attachment?.kind === 'photo') {
    const { route, attachments } = query.data;
    const photos = attachments.filter((candidate) => candidate.kind === 'photo');
    return <PhotoViewer route={route} photos={photos} initialIndex={photos.indexOf(attachment)} />;
  }
  return (
    <ViewerFrame>
      <ViewerMessage code={query.data ? 'mediaMissing' : 'routeNotFound'} />
    </ViewerFrame>
  );
}
