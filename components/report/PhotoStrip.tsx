import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { getAttachmentLabel } from '@/components/media/attachmentText';
import { MediaThumbnail } from '@/components/media/MediaThumbnail';
import { openMediaViewer } from '@/components/media/openMediaViewer';
import { useFormatter } from '@/components/services/useFormatter';
import { Text } from '@/components/ui/Text';
import type { PhotoAttachment } from '@/lib/attachments/attachment';
import { PAGE_GUTTER, SPACING } from '@/lib/theme/metrics';

const PHOTO_WIDTH = 132;
const PHOTO_HEIGHT = 120;
const PHOTO_MARGIN = SPACING.xs;

interface PhotoStripProps {
  photos: readonly PhotoAttachment[];
  utcOffsetMinutes: number;
}

export function PhotoStrip({ photos, utcOffsetMinutes }: PhotoStripProps): ReactElement {
  const formatter = useFormatter();
  return (
    <View style={styles.section}>
      <View style={styles.header}>
        <Text role="heading" variant="section">
          Photos
        </Text>
        {photos.length > 0 && (
          <Text variant="supporting" color="onSurfaceVariant">
            {formatter.formatNumber(photos.length)}
          </Text>
        )}
      </View>
      {photos.length === 0 ? (
        <Text variant="supporting" color="onSurfaceVariant">
          No photos on this walk. Those you take while recording appear here.
        </Text>
      ) : (
        <View style={styles.strip}>
          <FlashList
            horizontal
            data={photos}
            keyExtractor={(photo) => photo.id}
            showsHorizontalScrollIndicator={false}
            contentContainerStyle={styles.stripContent}
            renderItem={({ item: photo }) => (
              <Pressable
                role="button"
                aria-label={getAttachmentLabel(photo, utcOffsetMinutes, formatter)}
                onPress={() => openMediaViewer(photo)}
                style={({ pressed }) => [styles.item, pressed && styles.pressed]}
              >
                <MediaThumbnail attachment={photo} style={styles.photo} />
              </Pressable>
            )}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.sm },
  header: { flexDirection: 'row', alignItems: 'baseline', justifyContent: 'space-between' },
  strip: { height: PHOTO_HEIGHT, marginHorizontal: -PAGE_GUTTER },
  stripContent: { paddingHorizontal: PAGE_GUTTER - PHOTO_MARGIN },
  item: { paddingHorizontal: PHOTO_MARGIN },
  photo: { width: PHOTO_WIDTH, height: PHOTO_HEIGHT },
  pressed: { opacity: 0.8 },
});
