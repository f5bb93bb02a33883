import type { ReactElement } from 'react';
import { FlatList, Pressable, View } from 'react-native';

import { MediaThumbnail } from '@/components/media/MediaThumbnail';
import { useFormatter } from '@/components/services/useFormatter';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { createThemedStyles } from '@/components/ui/theme';
import type { PhotoAttachment } from '@/lib/attachments/attachment';
import { MIN_TOUCH_TARGET, PAGE_GUTTER, RADIUS, SPACING } from '@/lib/theme/metrics';

const PHOTO_SIZE = 104;

interface LibraryPhotoStripProps {
  photos: readonly PhotoAttachment[];
  utcOffsetMinutes: number;
  onRemove(photo: PhotoAttachment): void;
}

/** Scrolls from edge to edge of a page with the usual gutter. */
export function LibraryPhotoStrip({
  photos,
  utcOffsetMinutes,
  onRemove,
}: LibraryPhotoStripProps): ReactElement {
  const styles = useStyles();
  const { formatTime } = useFormatter();

  function renderPhoto({ item: photo }: { item: PhotoAttachment }): ReactElement {
    const time = formatTime(photo.t, utcOffsetMinutes);
    return (
      <View style={styles.item}>
        <MediaThumbnail attachment={photo} style={styles.photo} />
        <Text aria-hidden variant="label" color="onSurfaceVariant">
          {time}
        </Text>
        <Pressable
          role="button"
          aria-label={`Remove photo taken at ${time}`}
          onPress={() => onRemove(photo)}
          style={({ pressed }) => [styles.removeButton, pressed && styles.pressed]}
        >
          <View style={styles.removeSymbol}>
            <Icon name="close" size={16} color="onOverlay" />
          </View>
        </Pressable>
      </View>
    );
  }

  return (
    <FlatList
      horizontal
      data={photos}
      renderItem={renderPhoto}
      initialNumToRender={5}
      windowSize={3}
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.content}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  strip: { flexGrow: 0, marginHorizontal: -PAGE_GUTTER },
  content: { paddingLeft: PAGE_GUTTER, paddingRight: PAGE_GUTTER - SPACING.sm },
  item: { gap: SPACING.xs, marginRight: SPACING.sm },
  photo: { width: PHOTO_SIZE, height: PHOTO_SIZE },
  removeButton: {
    position: 'absolute',
    top: 0,
    right: 0,
    width: MIN_TOUCH_TARGET,
    height: MIN_TOUCH_TARGET,
    alignItems: 'flex-end',
    padding: 6,
  },
  removeSymbol: { padding: 5, borderRadius: RADIUS.pill, backgroundColor: colors.overlay },
  pressed: { opacity: 0.6 },
}));
