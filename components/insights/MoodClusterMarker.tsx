import { arc, pie, type PieArcDatum } from 'd3-shape';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { Emoji } from '@/components/ui/Emoji';
import { Text } from '@/components/ui/Text';
import { createThemedStyles, useTheme } from '@/components/ui/theme';
import type { MoodCount } from '@/lib/attachments/moods';
import {
  countTones,
  MOOD_TONES,
  sumToneCounts,
  TONE_COLORS,
  type MoodTone,
} from '@/lib/insights/moodTones';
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
  moodCounts,
}: {
  moodCounts: readonly MoodCount[];
}): ReactElement {
  const styles = useStyles();
  const { colors, scheme } = useTheme();
  const toneCounts = countTones(moodCounts);
  const moodCount = sumToneCounts(toneCounts);
  const isBrighter = toneCounts.brighter > moodCount / 2;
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
              fill={TONE_COLORS[scheme][slice.data]}
            />
          ))}
        </Svg>
      </View>
      <Emoji emoji={moodCounts[0]!.mood.emoji} size={radius} />
      {moodCount > 1 && (
        <View style={[styles.count, { top: halfSize - radius - 6, right: halfSize - radius - 8 }]}>
          <Text variant="labelStrong" allowFontScaling={false}>
            {moodCount > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : moodCount}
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
