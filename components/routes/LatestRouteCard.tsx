import { useMemo, type ReactElement } from 'react';
import { Pressable, View, type AccessibilityProps } from 'react-native';

import { RouteMap } from '@/components/map/RouteMap';
import { useFormatter } from '@/components/services/useFormatter';
import { Card } from '@/components/ui/Card';
import { Emoji } from '@/components/ui/Emoji';
import { Text } from '@/components/ui/Text';
import { createThemedStyles } from '@/components/ui/theme';
import { parseRouteBounds, parseThumbnailRuns } from '@/lib/routes/route';
import type { RouteSummary } from '@/lib/routes/routeList';
import { PAGE_GUTTER, SPACING } from '@/lib/theme/metrics';

import { formatRouteLabel, formatRouteMetadata } from './routePresentation';

interface LatestRouteCardProps extends AccessibilityProps {
  route: RouteSummary;
  onPress(): void;
}

export function LatestRouteCard({ route, ...pressableProps }: LatestRouteCardProps): ReactElement {
  const styles = useStyles();
  const formatter = useFormatter();
  const { thumbnailJson, bboxJson } = route;
  const lineChunks = useMemo(() => [parseThumbnailRuns({ thumbnailJson })], [thumbnailJson]);
  const bounds = useMemo(() => parseRouteBounds({ bboxJson }), [bboxJson]);
  return (
    <Pressable
      role="button"
      aria-label={formatRouteLabel(formatter, route)}
      style={styles.target}
      {...pressableProps}
    >
      {({ pressed }) => (
        <Card style={[styles.card, pressed && styles.pressed]}>
          {bounds && (
            <RouteMap
              lineChunks={lineChunks}
              fitBounds={bounds}
              isInteractive={false}
              style={styles.map}
            />
          )}
          <View style={styles.caption}>
            <View style={styles.text}>
              <Text variant="cardTitle" numberOfLines={2}>
                {route.title}
              </Text>
              <Text variant="supporting" color="onSurfaceVariant">
                {formatRouteMetadata(formatter, route)}
              </Text>
            </View>
            {route.summaryEmoji && <Emoji emoji={route.summaryEmoji} size={28} />}
          </View>
        </Card>
      )}
    </Pressable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  target: { paddingHorizontal: PAGE_GUTTER, backgroundColor: colors.background },
  card: { padding: 0 },
  pressed: { backgroundColor: colors.surfaceActive },
  map: { height: 176 },
  caption: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  text: { flex: 1 },
}));
