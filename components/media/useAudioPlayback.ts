import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect, useState } from 'react';

import { useServices } from '@/components/services/servicesContext';
import { createAudioPlayback, type AudioPlayback } from '@/lib/playback/audioPlayback';

/** Playback that stops when the caller unmounts or its screen leaves, and pauses with the app. */
export function useAudioPlayback(): AudioPlayback {
  const services = useServices();
  const [playback] = useState(() => createAudioPlayback(services));

  useFocusEffect(useCallback(() => playback.stopClip, [playback]));
  // The system would otherwise resume the clip on return, even behind the app lock.
  useEffect(
    () =>
      services.lifecycle.onChange((state) => {
        if (state !== 'active') playback.pauseClip();
      }),
    [services, playback],
  );

  return playback;
}
