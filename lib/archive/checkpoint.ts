import { yieldToEventLoop } from '@/lib/device/eventLoop';

/** A timer costs up to a frame on a phone, so yielding after every chunk would halve throughput. */
const TIME_SLICE_MS = 16;

/** Yields to the event loop once per time slice, and rejects after a cancellation. */
export type Checkpoint = () => Promise<void>;

export function createCheckpoint(signal?: AbortSignal): Checkpoint {
  let sliceStartMs = performance.now();
  return async () => {
    if (performance.now() - sliceStartMs >= TIME_SLICE_MS) {
      await yieldToEventLoop();
      sliceStartMs = performance.now();
    }
    // React Native's AbortSignal has no throwIfAborted.
    if (signal?.aborted) throw new Error('The operation was aborted through its AbortSignal');
  };
}
