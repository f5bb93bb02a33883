import { COLORS } from '../lib/theme/colors';

/** Both watch apps draw on black, so they take the dark scheme. */
export const WATCH_COLORS = {
  brand: COLORS.dark.primary,
  onBrand: COLORS.dark.onPrimary,
  brandText: COLORS.dark.onPrimaryContainer,
  control: COLORS.dark.surfaceActive,
  destructive: COLORS.dark.error,
  mainText: COLORS.dark.onSurface,
  supportingText: COLORS.dark.onSurfaceVariant,
  warningText: COLORS.dark.onWarningContainer,
  errorText: COLORS.dark.onErrorContainer,
};
