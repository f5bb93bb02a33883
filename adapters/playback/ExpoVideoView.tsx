import { useEventListener } from 'expo';
import { useVideoPlayer, VideoView } from 'expo-video';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { VideoViewProps } from '@/lib/playback/videoView';

export function ExpoVideoView({ uri, accessibilityLabel, onError }: VideoViewProps): ReactElement {
  const player = useVideoPlayer({ uri }, (newPlayer) => newPlayer.play());

  useEventListener(player, 'statusChange', ({ status, error }) => {
    if (status === 'error') onError(new Error(error?.message ?? `Cannot play the video at ${uri}`));
  });

  return (
    <VideoView
      player={player}
      aria-label={accessibilityLabel}
      nativeControls
      contentFit="contain"
      // The native full-screen player would be presented above the app lock's cover.
      fullscreenOptions={{ enable: false }}
      style={styles.video}
    />
  );
}

const styles = StyleSheet.create({ video: { flex: 1 } });
