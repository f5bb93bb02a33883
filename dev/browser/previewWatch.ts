import { create } from 'zustand';

import type { WatchCommand, WatchLink, WatchState } from '@/lib/watch/watchLink';

import { simulatedClock } from './walkSimulation';

const COMMAND_TIMEOUT_MS = 60_000;

let commandHandler: Parameters<WatchLink['onCommand']>[0] | null = null;

export const useWatchState = create<WatchState | null>(() => null);

/** The link to the watch buttons of the preview control. */
export const previewWatchLink: WatchLink = {
  sendState: (state) => useWatchState.setState(state, true),
  onCommand(handler) {
    commandHandler = handler;
    return () => (commandHandler = null);
  },
};

export async function sendWatchCommand(action: WatchCommand['action']): Promise<void> {
  await commandHandler?.({
    id: crypto.randomUUID(),
    action,
    routeId: useWatchState.getState()?.routeId ?? '',
    expiresAt: simulatedClock.getTimeMs() + COMMAND_TIMEOUT_MS,
  });
}
