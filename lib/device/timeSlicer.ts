import { yieldToEventLoop } from './eventLoop';

/** Short enough that two computations in a row, each with its own slicer, block under 50 ms. */
const TIME_SLICE_MS = 12;

/** Keeps a long computation from blocking the JS thread, and lets the user cancel it. */
export interface TimeSlicer {
  /** Yields to the event loop once the time slice is used up. Rejects after an abort. */
  yieldWhenDue(): Promise<void>;
  /** Calls `processBatch` on consecutive index ranges, whose end is exclusive. */
  runInBatches(
    itemCount: number,
    processBatch: (startIndex: number, endIndex: number) => void | Promise<void>,
  ): Promise<void>;
}

const BATCH_SIZE = 500;

export function createTimeSlicer(signal?: AbortSignal): TimeSlicer {
  let sliceStartMs = performance.now();

  async function yieldWhenDue(): Promise<void> {
    if (performance.now() - sliceStartMs >= TIME_SLICE_MS) {
      await yieldToEventLoop();
      sliceStartMs = performance.now();
    }
    if (signal?.aborted) throw new Error('The operation was aborted through its signal');
  }

  return {
    yieldWhenDue,
    async runInBatches(itemCount, processBatch) {
      for (let startIndex = 0; startIndex < itemCount; startIndex += BATCH_SIZE) {
        await processBatch(startIndex, Math.min(itemCount, startIndex + BATCH_SIZE));
        await yieldWhenDue();
      }
    },
  };
}
