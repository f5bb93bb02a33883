import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { useServices } from '@/components/services/servicesContext';
import {
  advanceReplay,
  clampPassedCount,
  getInitialReplayState,
  getStepTimeMs,
  seekReplay,
  type ReplaySchedule,
  type ReplayState,
} from '@/lib/report/replay';

const FRAME_INTERVAL_MS = 50;
/** Under reduced motion the marker steps once a second and does not glide. */
const REDUCED_MOTION_INTERVAL_MS = 1000;

export interface Replay {
  state: ReplayState;
  /** Starts again from the beginning once finished. */
  play(): void;
  pause(): void;
  seekToFraction(fraction: number, status: 'dragging' | 'paused'): void;
  step(direction: 1 | -1): void;
}

/** Plays from the start, except under reduced motion. Pauses when its screen or the app leaves. */
export function useReplay(schedule: ReplaySchedule): Replay {
  const { lifecycle } = useServices();
  const isMotionReduced = useReducedMotion();
  const [state, setState] = useState(() =>
    getInitialReplayState(schedule, isMotionReduced ? 'paused' : 'playing'),
  );
  const clampedState = clampPassedCount(schedule, state);
  if (clampedState !== state) setState(clampedState);

  const isPlaying = state.status === 'playing';
  useEffect(() => {
    if (!isPlaying) return undefined;
    const intervalMs = isMotionReduced ? REDUCED_MOTION_INTERVAL_MS : FRAME_INTERVAL_MS;
    const interval = setInterval(
      () => setState((current) => advanceReplay(schedule, current, intervalMs)),
      intervalMs,
    );
    return () => clearInterval(interval);
  }, [isPlaying, isMotionReduced, schedule]);

  const pause = useCallback(
    () =>
      setState((current) =>
        current.status === 'playing' ? { ...current, status: 'paused' } : current,
      ),
    [],
  );
  useFocusEffect(useCallback(() => pause, [pause]));
  useEffect(() => lifecycle.onChange(pause), [lifecycle, pause]);

  const { startMs, endMs } = schedule.span;
  return {
    state,
    pause,
    play: () =>
      setState((current) =>
        current.status === 'finished'
          ? getInitialReplayState(schedule, 'playing')
          : { ...current, status: 'playing' },
      ),
    seekToFraction: (fraction, status) =>
      setState(seekReplay(schedule, startMs + fraction * (endMs - startMs), status)),
    step: (direction) =>
      setState((current) =>
        seekReplay(schedule, getStepTimeMs(schedule, current.timeMs, direction), 'paused'),
      ),
  };
}
