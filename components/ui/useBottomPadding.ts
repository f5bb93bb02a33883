import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '@/lib/theme/metrics';

/** The padding that keeps content clear of the home bar, or of the screen's edge without one. */
export function useBottomPadding(): number {
  return Math.max(useSafeAreaInsets().bottom + SPACING.xs, SPACING.lg);
}
