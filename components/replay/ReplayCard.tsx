import { memo, type ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { AttachmentSymbol } from '@/components/media/AttachmentSymbol';
import { getAttachmentLabel } from '@/components/media/attachmentText';
import { MediaThumbnail } from '@/components/media/MediaThumbnail';
import { openMediaViewer } from '@/components/media/openMediaViewer';
import { useFormatter } from '@/components/services/useFormatter';
import { Text } from '@/components/ui/Text';
import { createThemedStyles } from '@/components/ui/theme';
import type { Attachment } from '@/lib/attachments/attachment';
import { formatTimer } from '@/lib/format/durations';
import { FLOATING_SHADOW, MOTION_DURATION_MS, RADIUS, SPACING } from '@/lib/theme/metrics';

/** Keeps the card clear of the route. A marker's preview shows the text at full size. */
const MAX_FONT_SCALE = 1.25;
const PICTURE_HEIGHT = 76;
export const REPLAY_CARD_HEIGHT = PICTURE_HEIGHT + 2 * SPACING.sm;

interface ReplayCardProps {
  attachment: Attachment;
  utcOffsetMinutes: number;
}

/** The attachment that the marker passed last. A photo or a video opens in the viewer. */
export const ReplayCard = memo(function ReplayCard({
  attachment,
  utcOffsetMinutes,
}: ReplayCardProps): ReactElement {
  const styles = useStyles();
  const label = getAttachmentLabel(attachment, utcOffsetMinutes, useFormatter());
  const { text, durationS } = attachment;
  const detail = durationS === null ? text : formatTimer(durationS);
  const caption = (
    <View style={styles.caption}>
      <Text maxFontSizeMultiplier={MAX_FONT_SCALE} variant="rowTitle">
        {label}
      </Text>
      {detail && (
        <Text
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          variant="supporting"
          color="onSurfaceVariant"
          numberOfLines={2}
        >
          {detail}
        </Text>
      )}
    </View>
  );

  return (
    <Animated.View testID="replay-card" entering={FadeIn.duration(MOTION_DURATION_MS.medium)}>
      {attachment.kind === 'photo' || attachment.kind === 'video' ? (
        <Pressable
          role="button"
          onPress={() => openMediaViewer(attachment)}
          style={({ pressed }) => [styles.card, pressed && styles.pressed]}
        >
          <MediaThumbnail attachment={attachment} style={styles.picture} />
          {caption}
        </Pressable>
      ) : (
        <View accessible style={styles.card}>
          <View style={styles.symbol}>
            <AttachmentSymbol attachment={attachment} size={34} />
          </View>
          {caption}
        </View>
      )}
    </Animated.View>
  );
});

const useStyles = createThemedStyles((colors) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.sm,
    borderRadius: RADIUS.lg,
    borderWidth: 1,
    borderColor: colors.outlineVariant,
    backgroundColor: colors.surface,
    boxShadow: FLOATING_SHADOW,
  },
  pressed: { backgroundColor: colors.surfaceActive },
  picture: { height: PICTURE_HEIGHT, aspectRatio: 4 / 3, borderRadius: RADIUS.sm },
  symbol: { width: 48, height: 48, alignItems: 'center', justifyContent: 'center' },
  caption: { flex: 1 },
}));
