export interface Clock {
  /** Milliseconds since the Unix epoch. The user or the network can set it back. */
  getTimeMs(): number;
  /** Minutes east of UTC in the phone's time zone at `timeMs`. */
  getUtcOffsetMinutes(timeMs: number): number;
}

export const systemClock: Clock = {
  getTimeMs: () => Date.now(),
  // Subtracting from 0 avoids the -0 that negation gives in UTC.
  getUtcOffsetMinutes: (timeMs) => 0 - new Date(timeMs).getTimezoneOffset(),
};
