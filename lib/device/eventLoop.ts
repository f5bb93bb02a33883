/**
 * Lets pending input and rendering run. Call it between the slices of a long computation. Android
 * suspends timers in the background, so the recorder must not depend on it.
 */
export function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}
