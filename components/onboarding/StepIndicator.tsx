import { range } from 'd3-array';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '@/components/ui/theme';
import { RADIUS, SPACING } from '@/lib/theme/metrics';

interface StepIndicatorProps {
  stepIndex: number;
  stepCount: number;
}

export function StepIndicator({ stepIndex, stepCount }: StepIndicatorProps): ReactElement {
  const styles = useStyles();
  return (
    <View
      accessible
      role="img"
      aria-label={`Step ${stepIndex + 1} of ${stepCount}`}
      style={styles.dots}
    >
      {range(stepCount).map((index) => (
        <View key={index} style={[styles.dot, index === stepIndex && styles.currentDot]} />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  dots: { flexDirection: 'row', gap: 6, paddingTop: SPACING.md, paddingBottom: SPACING.xs },
  dot: { width: 7, height: 7, borderRadius: RADIUS.pill, backgroundColor: colors.outline },
  currentDot: { width: 20, backgroundColor: colors.primary },
}));
