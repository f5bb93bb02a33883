import type { HapticPattern, Haptics } from '@/lib/device/haptics';

export interface FakeHaptics extends Haptics {
  playedPatterns: HapticPattern[];
}

export function createFakeHaptics(): FakeHaptics {
  const playedPatterns: HapticPattern[] = [];
  return { playedPatterns, playFeedback: (pattern) => playedPatterns.push(pattern) };
}
