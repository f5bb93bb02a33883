import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { Banner } from '@/components/ui/Banner';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { createThemedStyles } from '@/components/ui/theme';
import type { AudioAttachment } from '@/lib/attachments/attachment';
import { getMessageForCode } from '@/lib/errors/appError';
import { formatTimer } from '@/lib/format/durations';
import type { AudioPlayback } from '@/lib/playback/audioPlayback';
import { RADIUS, SPACING } from '@/lib/theme/metrics';

import { Scrubber } from './Scrubber';

const SEEK_STEP_S = 10;
const THUMB_SIZE = 12;

interface AudioClipPlayerProps {
  attachment: AudioAttachment;
  playback: AudioPlayback;
}

export function AudioClipPlayer({ attachment, playback }: AudioClipPlayerProps): ReactElement {
  const styles = useStyles();
  const clip = useStore(playback.store, (state) =>
    state?.attachmentId === attachment.id ? state : null,
  );
  const [draggedPositionS, setDraggedPositionS] = useState<number | null>(null);

  const isPlaying = clip?.status === 'playing';
  const isOpen = isPlaying || clip?.status === 'paused';
  const durationS = attachment.durationS ?? 0;
  const positionS = draggedPositionS ?? clip?.positionS ?? 0;
  const fraction = durationS > 0 ? Math.min(positionS / durationS, 1) : 0;

  function seekTo(newPositionS: number): void {
    setDraggedPositionS(null);
    playback.seekTo(Math.min(Math.max(newPositionS, 0), durationS));
  }

  return (
    <View style={styles.container}>
      <Card style={styles.card}>
        <IconButton
          variant="tinted"
          icon={isPlaying ? 'pause' : 'play'}
          iconSize={18}
          label={isPlaying ? 'Pause audio' : 'Play audio'}
          onPress={() => (isPlaying ? playback.pauseClip() : playback.playClip(attachment))}
        />
        <View style={styles.scrubber}>
          <Scrubber
            label="Audio position"
            fraction={fraction}
            valueText={`${formatTimer(positionS)} of ${formatTimer(durationS)}`}
            isDisabled={!isOpen}
            onDrag={(newFraction) => setDraggedPositionS(newFraction * durationS)}
            onRelease={(newFraction) => seekTo(newFraction * durationS)}
            onStep={(direction) => seekTo(positionS + direction * SEEK_STEP_S)}
          >
            <View style={styles.track}>
              <View style={[styles.fill, { width: `${fraction * 100}%` }]} />
              {isOpen && <View style={styles.thumb} />}
            </View>
          </Scrubber>
        </View>
        <Text variant="supporting" color="onSurfaceVariant" style={styles.time}>
          {formatTimer(isOpen ? positionS : durationS)}
        </Text>
      </Card>
      {clip?.status === 'failed' && (
        <Banner tone="error" message={getMessageForCode('playbackFailed')} />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { gap: SPACING.sm },
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.xs,
    paddingRight: SPACING.lg,
    borderRadius: RADIUS.md,
  },
  scrubber: { flex: 1 },
  track: {
    flexDirection: 'row',
    alignItems: 'center',
    height: 4,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.outlineVariant,
  },
  fill: { height: 4, borderRadius: RADIUS.pill, backgroundColor: colors.onPrimaryContainer },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    marginHorizontal: -THUMB_SIZE / 2,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.onPrimaryContainer,
  },
  time: { fontVariant: ['tabular-nums'] },
}));
