import { useMemo, type ReactElement } from 'react';
import { Pressable, View, type AccessibilityProps } from 'react-native';

import { RouteThumbnail } from '@/components/map/RouteThumbnail';
import { useFormatter } from '@/components/services/useFormatter';
import { Emoji } from '@/components/ui/Emoji';
import { Text } from '@/components/ui/Text';
import { createThemedStyles } from '@/components/ui/theme';
import { parseThumbnailRuns } from '@/lib/routes/route';
import type { RouteSummary } from '@/lib/routes/routeList';
import { PAGE_GUTTER, SPACING } from '@/lib/theme/metrics';

import { formatRouteLabel, formatRouteMetadata, openRouteDetails } from './routePresentation';

interface RouteListItemProps extends AccessibilityProps {
  route: RouteSummary;
  excerpt?: string | null;
  onPress?(): void;
}

export function RouteListItem({
  route,
  excerpt,
  onPress = () => openRouteDetails(route.id),
  ...accessibilityProps
}: RouteListItemProps): ReactElement {
  const styles = useStyles();
  const formatter = useFormatter();
  const { thumbnailJson } = route;
  const runs = useMemo(() => parseThumbnailRuns({ thumbnailJson }), [thumbnailJson]);
  return (
    <Pressable
      role="button"
      aria-label={[formatRouteLabel(formatter, route), excerpt].filter(Boolean).join('. ')}
      onPress={onPress}
      style={({ pressed }) => [styles.item, pressed && styles.pressed]}
      {...accessibilityProps}
    >
      <View style={styles.row}>
        <RouteThumbnail runs={runs} />
        <View style={styles.text}>
          <Text variant="rowTitle" numberOfLines={2}>
            {route.title}
          </Text>
          <Text variant="supporting" color="onSurfaceVariant">
            {formatRouteMetadata(formatter, route)}
          </Text>
          {excerpt && (
            <Text variant="supporting" color="onPrimaryContainer" numberOfLines={2}>
              {excerpt}
            </Text>
          )}
        </View>
        {route.summaryEmoji && <Emoji emoji={route.summaryEmoji} size={24} />}
      </View>
    </Pressable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  item: { paddingHorizontal: PAGE_GUTTER, backgroundColor: colors.background },
  pressed: { backgroundColor: colors.surfaceActive },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: 10,
    borderBottomWidth: 1,
    borderColor: colors.outlineVariant,
  },
  text: { flex: 1 },
}));
