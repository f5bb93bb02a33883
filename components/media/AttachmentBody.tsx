import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { Text } from '@/components/ui/Text';
import { useTheme } from '@/components/ui/theme';
import type { Attachment, MediaAttachment } from '@/lib/attachments/attachment';
import { getMessageForCode } from '@/lib/errors/appError';
import { formatTimer } from '@/lib/format/durations';
import type { AudioPlayback } from '@/lib/playback/audioPlayback';
import { RADIUS, SPACING } from '@/lib/theme/metrics';

import { AudioClipPlayer } from './AudioClipPlayer';
import { MediaThumbnail } from './MediaThumbnail';
import { useFileStatus } from './useFileStatus';

interface AttachmentBodyProps<Kind = Attachment> {
  attachment: Kind;
  playback: AudioPlayback;
  /** Width over height of a photo or a video. */
  aspectRatio: number;
  onOpenMedia(attachment: Attachment): void;
}

function MediaBody({
  attachment,
  playback,
  aspectRatio,
  onOpenMedia,
}: AttachmentBodyProps<MediaAttachment>): ReactElement {
  const { colors } = useTheme();
  const fileStatus = useFileStatus(attachment.fileUri);

  if (fileStatus === 'missing') {
    return <Banner icon="alert-circle-outline" message={getMessageForCode('mediaMissing')} />;
  }
  if (attachment.kind === 'audio') {
    return <AudioClipPlayer attachment={attachment} playback={playback} />;
  }
  return (
    <Pressable
      role="button"
      aria-label={attachment.kind === 'video' ? 'Play video' : 'View photo'}
      onPress={() => onOpenMedia(attachment)}
      style={({ pressed }) => pressed && styles.pressed}
    >
      <MediaThumbnail attachment={attachment} playSymbolSize={48} style={{ aspectRatio }} />
      {attachment.durationS !== null && (
        <View aria-hidden style={[styles.duration, { backgroundColor: colors.overlay }]}>
          <Text variant="labelStrong" color="onOverlay">
            {formatTimer(attachment.durationS)}
          </Text>
        </View>
      )}
    </Pressable>
  );
}

/** The words, picture or player of an attachment. Null for a mood without a note. */
export function AttachmentBody({ attachment, ...props }: AttachmentBodyProps): ReactElement | null {
  if (attachment.kind !== 'mood' && attachment.kind !== 'note') {
    return <MediaBody attachment={attachment} {...props} />;
  }
  return attachment.text ? <Text color="onSurfaceVariant">{attachment.text}</Text> : null;
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.8 },
  duration: {
    position: 'absolute',
    right: SPACING.sm,
    bottom: SPACING.sm,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xxs,
    borderRadius: RADIUS.pill,
  },
});
