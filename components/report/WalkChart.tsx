import { greatest } from 'd3-array';
import { memo, useMemo, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Line, Path, Rect } from 'react-native-svg';

import { useFormatter } from '@/components/services/useFormatter';
import { Emoji } from '@/components/ui/Emoji';
import { Text, type TextProps } from '@/components/ui/Text';
import { createThemedStyles, useTheme } from '@/components/ui/theme';
import {
  computeChartLayout,
  MOOD_MARKER_SIZE,
  type ChartData,
  type ChartLayout,
} from '@/lib/report/chartLayout';
import { RADIUS, SPACING } from '@/lib/theme/metrics';

export const AXIS_LABELS_HEIGHT = 24;
/** The width that each label under the axis may take. */
const AXIS_LABEL_WIDTH = 64;

function ChartLabel(props: TextProps): ReactElement {
  return <Text variant="label" color="onSurfaceVariant" maxFontSizeMultiplier={1.15} {...props} />;
}

/** The fills are translucent, so that Replay's playhead shows from behind them. */
function ChartShapes({ layout, width }: { layout: ChartLayout; width: number }): ReactElement {
  const { colors } = useTheme();
  const { height, pauseBands, speedAreaPath, moodLinePath, moodPoints, moodMarkers } = layout;
  // The line between many moods recedes, so that the faces stay in front.
  const isCrowded = moodPoints.length > 2 * moodMarkers.length;
  const axisY = height - 0.5;
  return (
    <Svg width={width} height={height}>
      {pauseBands.map((band, index) => (
        <Rect
          key={index}
          {...band}
          height={height}
          rx={4}
          fill={colors.onSurfaceSubtle}
          fillOpacity={0.1}
        />
      ))}
      {speedAreaPath !== '' && (
        <Path
          d={speedAreaPath}
          fill={colors.onSurfaceSubtle}
          fillOpacity={0.22}
          stroke={colors.onSurfaceSubtle}
        />
      )}
      <Line x2={width} y1={axisY} y2={axisY} stroke={colors.onSurfaceSubtle} />
      {moodPoints.length > 1 && (
        <Path
          d={moodLinePath}
          fill="none"
          stroke={colors.onPrimaryContainer}
          strokeWidth={isCrowded ? 1 : 2}
          strokeOpacity={isCrowded ? 0.45 : 1}
        />
      )}
      {moodPoints.map(({ id, x, y }) => (
        <Circle key={id} cx={x} cy={y} r={2.5} fill={colors.onPrimaryContainer} />
      ))}
    </Svg>
  );
}

/** Centres the label under the longest pause, unless it would run into a time at either end. */
function findPauseLabelX({ pauseBands }: ChartLayout, width: number): number | null {
  const band = greatest(pauseBands, (candidate) => candidate.width);
  if (!band) return null;
  const centreX = band.x + band.width / 2;
  const margin = AXIS_LABEL_WIDTH * 1.25;
  return centreX >= margin && centreX <= width - margin ? centreX - AXIS_LABEL_WIDTH / 2 : null;
}

interface WalkChartProps {
  data: ChartData;
  utcOffsetMinutes: number;
}

/** Moods, speed and pauses on a time axis that spans the full width. Label its parent. */
export const WalkChart = memo(function WalkChart({
  data,
  utcOffsetMinutes,
}: WalkChartProps): ReactElement {
  const styles = useStyles();
  const formatter = useFormatter();
  const [width, setWidth] = useState(0);
  const layout = useMemo(() => computeChartLayout(data, width), [data, width]);
  const pauseLabelX = findPauseLabelX(layout, width);

  return (
    <View aria-hidden onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
      <View style={{ height: layout.height }}>
        {width > 0 && (
          <>
            <ChartShapes layout={layout} width={width} />
            {layout.speedAreaPath !== '' && (
              <ChartLabel style={[styles.speedLabel, { top: layout.speedLabelY }]}>
                Speed
              </ChartLabel>
            )}
            {layout.moodMarkers.map(({ id, emoji, x, y }) => (
              <View key={id} style={[styles.marker, { left: x, top: y }]}>
                <Emoji emoji={emoji} size={19} />
              </View>
            ))}
          </>
        )}
      </View>
      <View style={styles.axis}>
        <ChartLabel>{formatter.formatTime(data.span.startMs, utcOffsetMinutes)}</ChartLabel>
        {pauseLabelX !== null && (
          <ChartLabel align="center" style={[styles.pauseLabel, { left: pauseLabelX }]}>
            Pause
          </ChartLabel>
        )}
        <ChartLabel>{formatter.formatTime(data.span.endMs, utcOffsetMinutes)}</ChartLabel>
      </View>
    </View>
  );
});

const useStyles = createThemedStyles((colors) => ({
  marker: {
    position: 'absolute',
    width: MOOD_MARKER_SIZE,
    height: MOOD_MARKER_SIZE,
    margin: -MOOD_MARKER_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: colors.outlineVariant,
    backgroundColor: colors.surface,
  },
  // Opaque, so that Replay's playhead does not strike through the word.
  speedLabel: {
    position: 'absolute',
    left: 0,
    marginTop: SPACING.xxs,
    backgroundColor: colors.surface,
  },
  axis: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    alignItems: 'flex-end',
    height: AXIS_LABELS_HEIGHT,
  },
  pauseLabel: { position: 'absolute', width: AXIS_LABEL_WIDTH },
}));
