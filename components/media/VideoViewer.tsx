import { useIsFocused } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useStore } from 'zustand';

import { useServices } from '@/components/services/servicesContext';
import { useFormatter } from '@/components/services/useFormatter';
import type { VideoAttachment } from '@/lib/attachments/attachment';
import { resolveMediaUri } from '@/lib/journal/journal';
import type { Route } from '@/lib/routes/route';

import { getAttachmentLabel, getViewerCaption } from './attachmentText';
import { useFileStatus } from './useFileStatus';
import { ViewerFrame } from './ViewerFrame';
import { ViewerMessage } from './ViewerMessage';

interface VideoViewerProps {
  route: Route;
  video: VideoAttachment;
}

export function VideoViewer({ route, video }: VideoViewerProps): ReactElement {
  const { journal, appLock, views } = useServices();
  const formatter = useFormatter();
  const isFocused = useIsFocused();
  const { isLocked } = useStore(appLock.store);
  const fileStatus = useFileStatus(video.fileUri);
  const [hasFailed, setHasFailed] = useState(false);

  function handleError(error: Error): void {
    journal.logError(`Failed to play attachment ${video.id}`, error);
    setHasFailed(true);
  }

  return (
    <ViewerFrame
      title={route.title}
      caption={getViewerCaption(video, route.utcOffsetMinutes, formatter)}
    >
      {fileStatus === 'missing' && <ViewerMessage code="mediaMissing" />}
      {hasFailed && <ViewerMessage code="playbackFailed" />}
      {/* Unmounting stops the sound when the app lock or another screen covers this one. */}
      {fileStatus === 'present' && !hasFailed && isFocused && !isLocked && (
        <views.VideoView
          uri={resolveMediaUri(journal, video.fileUri)}
          accessibilityLabel={getAttachmentLabel(video, route.utcOffsetMinutes, formatter)}
          onError={handleError}
        />
      )}
    </ViewerFrame>
  );
}
