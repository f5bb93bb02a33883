import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect, useState } from 'react';

import { useServices } from '@/components/services/servicesContext';
import { createAudioPlayback, type AudioPlayback } from '@/lib/playback/audioPlayback';

/** Playback that pauses with the app, and stops when its screen leaves or the app locks. */
export function useAudioPlayback(): AudioPlayback {
  const services = useServices();
  const [playback] = useState(() => createAudioPlayback(services));

  useFocusEffect(useCallback(() => playback.stopClip, [playback]));
  useEffect(
    () =>
      services.lifecycle.onChange((state) => {
        if (state !== 'active') playback.pauseClip();
      }),
    [services, playback],
  );
  // The system resumes a clip when the call that paused it ends, even behind the lock.
  useEffect(
    () =>
      services.appLock.store.subscribe(({ isLocked }) => {
        if (isLocked) playback.stopClip();
      }),
    [services, playback],
  );

  return playback;
}
