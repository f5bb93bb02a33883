import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { FLOATING_SHADOW, RADIUS, SHEET_GUTTER, SPACING } from '@/lib/theme/metrics';

import { createThemedStyles } from './theme';
import { useBottomPadding } from './useBottomPadding';

/** The rounded panel along the bottom of a map. It clears the home bar. */
export function MapPanel({ style, ...props }: ViewProps): ReactElement {
  const styles = useStyles();
  const paddingBottom = useBottomPadding();
  return <View style={[styles.panel, { paddingBottom }, style]} {...props} />;
}

const useStyles = createThemedStyles((colors) => ({
  panel: {
    paddingTop: SPACING.lg,
    paddingHorizontal: SHEET_GUTTER,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: colors.surface,
    boxShadow: FLOATING_SHADOW,
  },
}));
