import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Scrubber } from '@/components/media/Scrubber';
import { AXIS_LABELS_HEIGHT, WalkChart } from '@/components/report/WalkChart';
import { IconButton } from '@/components/ui/IconButton';
import { MapPanel } from '@/components/ui/MapPanel';
import { Text } from '@/components/ui/Text';
import { createThemedStyles } from '@/components/ui/theme';
import type { ChartData } from '@/lib/report/chartLayout';
import { RADIUS, SPACING } from '@/lib/theme/metrics';

import type { Replay } from './useReplay';

const BUTTONS = {
  playing: { icon: 'pause', label: 'Pause replay' },
  paused: { icon: 'play', label: 'Play replay' },
  dragging: { icon: 'play', label: 'Play replay' },
  finished: { icon: 'refresh', label: 'Replay again' },
} as const;

const THUMB_SIZE = 14;

interface ReplayPanelProps {
  replay: Replay;
  chart: ChartData;
  utcOffsetMinutes: number;
  /** The time of day and the distance at the playhead. */
  positionText: string;
  /** The line under `positionText`. */
  statusText: string;
  /** What a screen reader says for the playhead. */
  valueText: string;
}

export function ReplayPanel({
  replay,
  chart,
  utcOffsetMinutes,
  positionText,
  statusText,
  valueText,
}: ReplayPanelProps): ReactElement {
  const styles = useStyles();
  const { status, timeMs } = replay.state;
  const { startMs, endMs } = chart.span;
  const fraction = endMs > startMs ? (timeMs - startMs) / (endMs - startMs) : 0;
  const playheadPosition = { left: `${fraction * 100}%` } as const;

  return (
    <MapPanel style={styles.panel}>
      <View style={styles.header}>
        <View style={styles.texts}>
          <Text variant="headline">{positionText}</Text>
          <Text variant="supporting" color="onSurfaceVariant">
            {statusText}
          </Text>
        </View>
        <IconButton
          {...BUTTONS[status]}
          variant="primary"
          size={56}
          onPress={status === 'playing' ? replay.pause : replay.play}
        />
      </View>
      <Scrubber
        label="Replay position"
        fraction={fraction}
        valueText={valueText}
        onDrag={(newFraction) => replay.seekToFraction(newFraction, 'dragging')}
        onRelease={(newFraction) => replay.seekToFraction(newFraction, 'paused')}
        onStep={replay.step}
      >
        <View style={[styles.playhead, playheadPosition]} />
        <WalkChart data={chart} utcOffsetMinutes={utcOffsetMinutes} />
        <View
          style={[styles.thumb, playheadPosition, status === 'dragging' && styles.draggedThumb]}
        />
      </Scrubber>
    </MapPanel>
  );
}

const useStyles = createThemedStyles((colors) => ({
  panel: { gap: SPACING.md },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  texts: { flex: 1 },
  playhead: {
    position: 'absolute',
    top: 0,
    bottom: AXIS_LABELS_HEIGHT,
    width: 2,
    marginLeft: -1,
    backgroundColor: colors.primary,
  },
  thumb: {
    position: 'absolute',
    bottom: AXIS_LABELS_HEIGHT,
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    margin: -THUMB_SIZE / 2,
    borderRadius: RADIUS.pill,
    borderWidth: 2,
    borderColor: colors.surface,
    backgroundColor: colors.primary,
  },
  draggedThumb: { transform: [{ scale: 1.7 }] },
}));
