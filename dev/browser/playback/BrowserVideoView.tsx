import type { ReactElement } from 'react';

import type { VideoViewProps } from '@/lib/playback/videoView';

export function BrowserVideoView({
  uri,
  accessibilityLabel,
  onError,
}: VideoViewProps): ReactElement {
  return (
    <video
      src={uri}
      aria-label={accessibilityLabel}
      autoPlay
      controls
      controlsList="nofullscreen nodownload"
      playsInline
      onError={(event) => onError(new Error(event.currentTarget.error?.message))}
      style={{ flex: 1, minHeight: 0, width: '100%', objectFit: 'contain' }}
    />
  );
}
