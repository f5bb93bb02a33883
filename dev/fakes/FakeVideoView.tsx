import type { ReactElement } from 'react';
import { Text } from 'react-native';

import type { VideoViewProps } from '@/lib/playback/videoView';

/** Renders the URI that it would play. A test makes it fail with `fireEvent(view, 'error')`. */
export function FakeVideoView({ uri, accessibilityLabel }: VideoViewProps): ReactElement {
  return (
    <Text testID="video-view" aria-label={accessibilityLabel}>
      {uri}
    </Text>
  );
}
