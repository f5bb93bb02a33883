import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import Svg from 'react-native-svg';

import { Icon } from '@/components/ui/Icon';
import { createThemedStyles } from '@/components/ui/theme';
import { computeRunBounds, createRouteProjection } from '@/lib/map/routeProjection';
import { RADIUS } from '@/lib/theme/metrics';
import type { SpeedRun } from '@/lib/track/speedRuns';

import { RouteLine } from './RouteLine';

const PADDING_FRACTION = 0.16;

interface RouteThumbnailProps {
  runs: readonly SpeedRun[];
  size?: number;
}

export function RouteThumbnail({ runs, size = 64 }: RouteThumbnailProps): ReactElement {
  const styles = useStyles();
  const projection = useMemo(() => {
    const bounds = computeRunBounds(runs);
    const box = { width: size, height: size };
    return bounds && createRouteProjection(bounds, box, size * PADDING_FRACTION);
  }, [runs, size]);

  return (
    <View aria-hidden style={[styles.tile, { width: size, height: size }]}>
      {projection ? (
        <Svg width={size} height={size}>
          <RouteLine runs={runs} projection={projection} widthScale={0.55} />
        </Svg>
      ) : (
        <Icon name="walk-outline" size={26} color="onSurfaceVariant" />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.md,
    backgroundColor: colors.surfaceVariant,
  },
}));
