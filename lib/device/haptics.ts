/** `warning` is a vibration long enough to feel in a pocket. */
export type HapticPattern = 'impact' | 'success' | 'warning';

export interface Haptics {
  playFeedback(pattern: HapticPattern): void;
}
