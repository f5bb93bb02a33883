import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '@/components/ui/theme';
import { FLOATING_SHADOW, RADIUS } from '@/lib/theme/metrics';

interface ArtworkMarkerProps {
  x: number;
  y: number;
  size?: number;
  children: ReactNode;
}

/** A white disc centred on `x` and `y` of an `ArtworkCanvas`. */
export function ArtworkMarker({ x, y, size = 44, children }: ArtworkMarkerProps): ReactElement {
  const styles = useStyles();
  const frame = { left: x - size / 2, top: y - size / 2, width: size, height: size };
  return <View style={[styles.marker, frame]}>{children}</View>;
}

const useStyles = createThemedStyles((colors) => ({
  marker: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.marker,
    boxShadow: FLOATING_SHADOW,
  },
}));
