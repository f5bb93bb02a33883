import type { Units } from '@/lib/settings/settings';

export interface WatchCommand {
  id: string;
  action: 'pause' | 'resume' | 'end';
  /** The route that the watch showed when the command was sent. */
  routeId: string;
  /** In the phone's clock. The watch has shown a failure by then, so a later command is ignored. */
  expiresAt: number;
}

/** Everything that the watch learns. It holds no position and no mood. */
export interface WatchState {
  status: 'idle' | 'recording' | 'paused';
  routeId: string | null;
  /** Moving plus paused seconds at `sentAt`. The watch counts on from it. */
  elapsed: number;
  /** In metres. */
  distance: number;
  units: Units;
  sentAt: number;
}

export interface WatchLink {
  /** `handler` resolves to whether it applied the command, which is the watch's acknowledgement. */
  onCommand(handler: (command: WatchCommand) => Promise<boolean>): () => void;
  /** Keeps only the latest state, which the watch asks for while it is on screen. */
  sendState(state: WatchState): void;
}
