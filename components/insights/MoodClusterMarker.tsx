import { arc, pie, type PieArcDatum } from 'd3-shape';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { Emoji } from '@/components/ui/Emoji';
import { Text } from '@/components/ui/Text';
import { createThemedStyles, useTheme } from '@/components/ui/theme';
import { countMoods } from '@/lib/attachments/moods';
import type { MoodMarker } from '@/lib/insights/moodMap';
import { countTones, MOOD_TONES, TONE_COLOR_NAMES, type MoodTone } from '@/lib/insights/moodTones';
import type { MarkerCluster } from '@/lib/map/markerClusters';
import { RADIUS, SPACING } from '@/lib/theme/metrics';

/** Android clips a marker to its bounds, so this includes the halo and the count. */
const MARKER_SIZE = 60;
const BRIGHTER_RADIUS = 20;
const PLAIN_RADIUS = 16;
const RING_WIDTH = 3.5;
const MAX_SHOWN_COUNT = 99;

/**
 * The most frequent mood, in a ring divided by tone. A cluster of mostly brighter moods is larger
 * and has a halo.
 */
export function MoodClusterMarker({
  members,
}: {
  members: MarkerCluster<MoodMarker>;
}): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const emojis = members.map(({ emoji }) => emoji);
  const toneCounts = countTones(emojis);
  const isBrighter = toneCounts.brighter > members.length / 2;
  const radius = isBrighter ? BRIGHTER_RADIUS : PLAIN_RADIUS;
  const slices = pie<MoodTone>()
    .sort(null)
    .value((tone) => toneCounts[tone])(MOOD_TONES.filter((tone) => toneCounts[tone] > 0));
  const buildRingPath = arc<PieArcDatum<MoodTone>>()
    .innerRadius(radius - RING_WIDTH)
    .outerRadius(radius);
  const halfSize = MARKER_SIZE / 2;

  return (
    <View style={styles.marker}>
      <View style={StyleSheet.absoluteFill}>
        <Svg
          width={MARKER_SIZE}
          height={MARKER_SIZE}
          viewBox={`${-halfSize} ${-halfSize} ${MARKER_SIZE} ${MARKER_SIZE}`}
        >
          {isBrighter && <Circle r={halfSize} fill={colors.primary} opacity={0.22} />}
          <Circle r={radius + 1} fill={colors.surface} />
          {slices.map((slice) => (
            <Path
              key={slice.data}
              d={buildRingPath(slice) ?? ''}
              fill={colors[TONE_COLOR_NAMES[slice.data]]}
            />
          ))}
        </Svg>
      </View>
      <Emoji emoji={countMoods(emojis)[0]!.mood.emoji} size={radius} />
      {members.length > 1 && (
        <View style={[styles.count, { top: halfSize - radius - 6, right: halfSize - radius - 8 }]}>
          <Text variant="labelStrong" allowFontScaling={false}>
            {members.length > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : members.length}
          </Text>
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  marker: {
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  count: {
    position: 'absolute',
    minWidth: 19,
    alignItems: 'center',
    paddingHorizontal: SPACING.xs,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
}));
