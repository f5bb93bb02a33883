import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconTile } from '@/components/ui/IconTile';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/lib/theme/metrics';

/** Below this, banners leave too little of the map for the hint. */
const MIN_HEIGHT = 140;
const MAX_FONT_SCALE = 1.3;

interface NoPositionHintProps {
  canLocate: boolean;
  /** The part of the screen between the header and the panel. */
  frame: { top: number; height: number };
}

/** Fills the empty map until the first position is known. */
export function NoPositionHint({ canLocate, frame }: NoPositionHintProps): ReactElement | null {
  if (frame.height < MIN_HEIGHT) return null;
  return (
    <View style={[styles.hint, frame]}>
      <IconTile
        icon={canLocate ? 'navigate-outline' : 'footsteps-outline'}
        size={56}
        shape="circle"
      />
      <Text variant="cardTitle" align="center" maxFontSizeMultiplier={1} style={styles.title}>
        {canLocate ? 'Finding your position' : 'Walking without a path'}
      </Text>
      <Text
        variant="supporting"
        color="onSurfaceVariant"
        align="center"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
      >
        {canLocate ? 'Your path will appear here.' : 'You can still add moods and notes.'}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  hint: {
    position: 'absolute',
    left: SPACING.lg,
    right: SPACING.lg,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  title: { marginTop: SPACING.sm },
});
