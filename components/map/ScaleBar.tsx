import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useFormatter } from '@/components/services/useFormatter';
import { Text } from '@/components/ui/Text';
import { createThemedStyles } from '@/components/ui/theme';
import type { MapCamera } from '@/lib/map/camera';
import { computeScaleBarLength } from '@/lib/map/scaleBar';

/** Larger text would cover the route, which the camera fits to a fixed margin. */
export const MAX_MAP_FONT_SCALE = 1.2;

export function ScaleBar({ camera }: { camera: MapCamera }): ReactElement {
  const styles = useStyles();
  const formatter = useFormatter();
  const { value, unit, width } = computeScaleBarLength(camera, formatter.units);
  const length = `${formatter.formatNumber(value)} ${unit}`;
  return (
    <View accessible role="img" aria-label={`Map scale: ${length}`}>
      <Text variant="label" color="onSurfaceVariant" maxFontSizeMultiplier={MAX_MAP_FONT_SCALE}>
        {length}
      </Text>
      <View style={[styles.bar, { width }]} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: { height: 5, borderWidth: 1, borderTopWidth: 0, borderColor: colors.onSurfaceVariant },
}));
