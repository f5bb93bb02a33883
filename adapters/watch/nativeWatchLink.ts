import { z } from 'zod';

import type { Clock } from '@/lib/device/clock';
import type { Journal } from '@/lib/journal/journal';
import type { WatchCommand, WatchLink, WatchState } from '@/lib/watch/watchLink';
import { registerRequestHandler } from '@/modules/watch-link';

const requestSchema = z.object({
  command: z
    .object({
      id: z.string(),
      action: z.enum(['pause', 'resume', 'end']),
      routeId: z.string(),
      expiresAt: z.number(),
    })
    .optional(),
});

/** Lists each field, so that nothing else can reach the watch. */
function advanceState(state: WatchState, timeMs: number): WatchState {
  const { status, routeId, distance, units } = state;
  const ageS = status === 'idle' ? 0 : Math.max(0, timeMs - state.sentAt) / 1000;
  return { status, routeId, elapsed: state.elapsed + ageS, distance, units, sentAt: timeMs };
}

/**
 * The watch asks and the phone only replies, so a phone without a watch never uses the pairing
 * channel, and nothing waits in a queue. docs/watch.md describes the messages.
 */
export function createNativeWatchLink(clock: Clock, logError: Journal['logError']): WatchLink {
  let commandHandler: ((command: WatchCommand) => Promise<boolean>) | null = null;
  let latestState: WatchState;
  let resolveFirstState: () => void;
  const firstStatePromise = new Promise<void>((resolve) => {
    resolveFirstState = resolve;
  });

  async function applyRequest(body: string): Promise<boolean> {
    try {
      const { command } = requestSchema.parse(JSON.parse(body));
      return command && commandHandler ? await commandHandler(command) : false;
    } catch (error) {
      logError('Failed to apply a watch request', error);
      return false;
    }
  }

  registerRequestHandler(async (body) => {
    // A request that launched the app arrives before the recorder has read the database.
    await firstStatePromise;
    const isApplied = await applyRequest(body);
    return JSON.stringify({ isApplied, state: advanceState(latestState, clock.getTimeMs()) });
  });

  return {
    onCommand(handler) {
      commandHandler = handler;
      return () => {
        if (commandHandler === handler) commandHandler = null;
      };
    },
    sendState(state) {
      latestState = state;
      resolveFirstState();
    },
  };
}
