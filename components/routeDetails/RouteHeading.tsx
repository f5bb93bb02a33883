import { useState, type ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { useFormatter } from '@/components/services/useFormatter';
import { Icon } from '@/components/ui/Icon';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { formatDuration } from '@/lib/format/durations';
import { getTotalDurationS, type Route } from '@/lib/routes/route';
import { MIN_TOUCH_TARGET, PAGE_GUTTER, SPACING } from '@/lib/theme/metrics';

/** A longer title is set smaller, so that the tabs keep most of the screen. */
const MAX_LARGE_TITLE_LENGTH = 28;
/** The heading does not scroll, so at 200% it would leave the tabs little room. */
const MAX_FONT_SCALE = 1.4;

export function RouteHeading({ route }: { route: Route }): ReactElement {
  const formatter = useFormatter();
  const [isDescriptionOpen, setIsDescriptionOpen] = useState(false);
  const { title, description, startedAt, utcOffsetMinutes } = route;
  const date = formatter.formatRelativeDate(startedAt, utcOffsetMinutes);
  const summary = [
    `${date}, ${formatter.formatTime(startedAt, utcOffsetMinutes)}`,
    formatter.formatDistance(route.distanceM),
    formatDuration(getTotalDurationS(route)),
  ].join(' · ');

  return (
    <View style={styles.heading}>
      <Text
        role="heading"
        variant={title.length > MAX_LARGE_TITLE_LENGTH ? 'cardTitle' : 'headline'}
        numberOfLines={3}
      >
        {title}
      </Text>
      <Text variant="supporting" maxFontSizeMultiplier={MAX_FONT_SCALE} color="onSurfaceVariant">
        {summary}
      </Text>
      {description && (
        <Pressable
          role="button"
          accessibilityHint="Shows the whole description"
          onPress={() => setIsDescriptionOpen(true)}
          style={({ pressed }) => [styles.description, pressed && styles.pressed]}
        >
          <Text
            variant="supporting"
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            numberOfLines={1}
            style={styles.descriptionText}
          >
            {description}
          </Text>
          <Icon name="chevron-forward" size={14} color="onSurfaceSubtle" />
        </Pressable>
      )}
      <Sheet
        isOpen={isDescriptionOpen}
        onClose={() => setIsDescriptionOpen(false)}
        title={title}
        subtitle={summary}
      >
        <Text selectable>{description}</Text>
      </Sheet>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: PAGE_GUTTER, paddingBottom: SPACING.xs },
  // The touch target reaches up over the summary, so the line takes only its own height.
  description: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    minHeight: MIN_TOUCH_TARGET,
    marginTop: -SPACING.xl + SPACING.xs,
    paddingTop: SPACING.xl,
  },
  descriptionText: { flexShrink: 1 },
  pressed: { opacity: 0.6 },
});
