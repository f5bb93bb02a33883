import { useMemo, type ReactElement } from 'react';
import { G, Path } from 'react-native-svg';

import { useTheme } from '@/components/ui/theme';
import { buildRoutePaths, type RouteProjection } from '@/lib/map/routeProjection';
import { ROUTE_CASING_WIDTH, ROUTE_LINE_WIDTH } from '@/lib/theme/metrics';
import type { SpeedRun } from '@/lib/track/speedRuns';

interface RouteLineProps {
  runs: readonly SpeedRun[];
  projection: RouteProjection;
  /** Multiplies the widths that the line has on a map. */
  widthScale?: number;
}

/** The speed-coloured line, for an `Svg` of `projection.size`. */
export function RouteLine({ runs, projection, widthScale = 1 }: RouteLineProps): ReactElement {
  const { colors } = useTheme();
  const paths = useMemo(() => buildRoutePaths(runs, projection), [runs, projection]);
  return (
    <G fill="none" strokeLinecap="round" strokeLinejoin="round">
      <Path
        d={paths.casingPath}
        stroke={colors.routeCasing}
        strokeWidth={ROUTE_CASING_WIDTH * widthScale}
      />
      {paths.bandPaths.map(({ band, color, path }) => (
        <Path key={band} d={path} stroke={color} strokeWidth={ROUTE_LINE_WIDTH * widthScale} />
      ))}
    </G>
  );
}
