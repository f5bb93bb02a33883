import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
} from 'expo-haptics';
import { Vibration } from 'react-native';

import type { HapticPattern, Haptics } from '@/lib/device/haptics';

/** Alternating waits and vibrations. iOS uses the waits and a fixed vibration length. */
const WARNING_PATTERN_MS = [0, 400, 200, 400];

const PLAYERS: Record<HapticPattern, () => Promise<void>> = {
  impact: () => impactAsync(ImpactFeedbackStyle.Medium),
  success: () => notificationAsync(NotificationFeedbackType.Success),
  // iOS plays no haptic feedback for an app in the background, but does vibrate.
  warning: async () => Vibration.vibrate(WARNING_PATTERN_MS),
};

export const expoHaptics: Haptics = {
  playFeedback(pattern) {
    PLAYERS[pattern]().catch((error: unknown) => console.warn(`Haptic ${pattern} failed`, error));
  },
};
