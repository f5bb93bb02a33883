import { useEffect, useRef, type ReactElement } from 'react';
import { Pressable } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { createThemedStyles } from '@/components/ui/theme';
import type { RouteSummary } from '@/lib/routes/routeList';
import { PAGE_GUTTER, RADIUS, SPACING } from '@/lib/theme/metrics';

import { LatestRouteCard } from './LatestRouteCard';
import { RouteListItem } from './RouteListItem';
import { openRouteDetails } from './routePresentation';

const ACCESSIBILITY_ACTIONS = [{ name: 'delete', label: 'Delete' }];

interface SwipeableRouteProps {
  route: RouteSummary;
  isLatest: boolean;
  onDelete(route: RouteSummary): void;
}

/** A route in the list. A swipe reveals Delete, which a screen reader offers as an action. */
export function SwipeableRoute({ route, isLatest, onDelete }: SwipeableRouteProps): ReactElement {
  const styles = useStyles();
  const swipeableRef = useRef<SwipeableMethods>(null);
  const isSwipedRef = useRef(false);
  const Item = isLatest ? LatestRouteCard : RouteListItem;

  // The list reuses this component for other routes as it scrolls.
  useEffect(() => {
    if (isSwipedRef.current) swipeableRef.current?.reset();
    isSwipedRef.current = false;
  }, [route.id]);

  function requestDeletion(): void {
    swipeableRef.current?.close();
    onDelete(route);
  }

  return (
    <Swipeable
      ref={swipeableRef}
      overshootRight={false}
      onSwipeableOpenStartDrag={() => (isSwipedRef.current = true)}
      onSwipeableClose={() => (isSwipedRef.current = false)}
      renderRightActions={() => (
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={requestDeletion}
          style={({ pressed }) => [styles.deleteButton, pressed && styles.pressed]}
        >
          <Icon name="trash-outline" color="onError" />
          <Text variant="labelStrong" color="onError">
            Delete
          </Text>
        </Pressable>
      )}
    >
      <Item
        route={route}
        onPress={() => isSwipedRef.current || openRouteDetails(route.id)}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={requestDeletion}
      />
    </Swipeable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  deleteButton: {
    minWidth: 80,
    alignItems: 'center',
    justifyContent: 'center',
    marginVertical: 10,
    marginRight: PAGE_GUTTER,
    paddingHorizontal: SPACING.sm,
    borderRadius: RADIUS.md,
    backgroundColor: colors.error,
  },
  pressed: { backgroundColor: colors.errorActive },
}));
