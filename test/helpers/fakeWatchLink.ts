import type { Clock } from '@/lib/device/clock';
import type { WatchCommand, WatchLink, WatchState } from '@/lib/watch/watchLink';

/** Emits commands as a watch would, for the route that it last saw, and records the state sent. */
export function createFakeWatchLink(clock: Clock) {
  const sentStates: WatchState[] = [];
  let commandHandler: Parameters<WatchLink['onCommand']>[0] | null = null;
  let commandCount = 0;

  const link: WatchLink = {
    onCommand(handler) {
      commandHandler = handler;
      return () => (commandHandler = null);
    },
    sendState: (state) => sentStates.push(state),
  };

  return {
    ...link,
    sentStates,
    /** Resolves to the phone's acknowledgement. */
    async emitCommand(action: WatchCommand['action'], overrides: Partial<WatchCommand> = {}) {
      const isApplied = await commandHandler?.({
        id: `command-${commandCount++}`,
        action,
        routeId: sentStates.at(-1)?.routeId ?? '',
        expiresAt: clock.getTimeMs() + 3000,
        ...overrides,
      });
      return isApplied ?? false;
    },
  };
}
