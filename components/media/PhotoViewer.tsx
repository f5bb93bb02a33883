import { Image } from 'expo-image';
import { useCallback, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { fitContainer, Gallery, type GalleryRefType } from 'react-native-zoom-toolkit';

import { useServices } from '@/components/services/servicesContext';
import { useFormatter } from '@/components/services/useFormatter';
import type { PhotoAttachment } from '@/lib/attachments/attachment';
import { resolveMediaUri } from '@/lib/journal/journal';
import type { Size } from '@/lib/map/camera';
import type { Route } from '@/lib/routes/route';
import { SPACING } from '@/lib/theme/metrics';

import { getAttachmentLabel, getViewerCaption } from './attachmentText';
import { Pager } from './Pager';
import { useFileStatus } from './useFileStatus';
import { ViewerFrame } from './ViewerFrame';
import { ViewerMessage } from './ViewerMessage';

/** The current photo and one on each side, since each is decoded at full size. */
const MOUNTED_PAGE_COUNT = 3;
const MAX_ZOOM_SCALE = 4;

interface PhotoPageProps {
  photo: PhotoAttachment;
  label: string;
  pageSize: Size;
}

function PhotoPage({ photo, label, pageSize }: PhotoPageProps): ReactElement {
  const { journal } = useServices();
  const fileStatus = useFileStatus(photo.fileUri);
  const [hasFailed, setHasFailed] = useState(false);
  const [aspectRatio, setAspectRatio] = useState<number | null>(null);

  if (fileStatus === 'checking') return <View style={pageSize} />;
  if (fileStatus === 'missing') return <ViewerMessage code="mediaMissing" />;
  if (hasFailed) return <ViewerMessage code="photoUnreadable" />;
  return (
    <Image
      testID="viewer-photo"
      accessible
      accessibilityLabel={label}
      source={{ uri: resolveMediaUri(journal, photo.fileUri) }}
      placeholder={photo.thumbnailUri && { uri: resolveMediaUri(journal, photo.thumbnailUri) }}
      contentFit="contain"
      placeholderContentFit="contain"
      // Downscaling to the page would blur a zoomed photo.
      allowDownscaling={false}
      cachePolicy="none"
      onLoad={({ source }) => setAspectRatio(source.width / source.height)}
      onError={() => setHasFailed(true)}
      // The gallery limits panning to this size, so it must be that of the picture itself.
      style={aspectRatio ? fitContainer(aspectRatio, pageSize) : pageSize}
    />
  );
}

interface PhotoViewerProps {
  route: Route;
  photos: PhotoAttachment[];
  initialIndex: number;
}

export function PhotoViewer({ route, photos, initialIndex }: PhotoViewerProps): ReactElement {
  const { title, utcOffsetMinutes } = route;
  const formatter = useFormatter();
  const galleryRef = useRef<GalleryRefType>(null);
  const [index, setIndex] = useState(initialIndex);
  const [pageSize, setPageSize] = useState<Size>({ width: 0, height: 0 });
  const renderPage = useCallback(
    (photo: PhotoAttachment) => (
      <PhotoPage
        photo={photo}
        label={getAttachmentLabel(photo, utcOffsetMinutes, formatter)}
        pageSize={pageSize}
      />
    ),
    [utcOffsetMinutes, formatter, pageSize],
  );

  function showPhoto(newIndex: number): void {
    setIndex(newIndex);
    galleryRef.current?.setIndex(newIndex);
  }

  return (
    <ViewerFrame
      title={title}
      caption={getViewerCaption(photos[index]!, utcOffsetMinutes, formatter)}
      footer={
        photos.length > 1 && (
          <Pager isOverlay index={index} count={photos.length} onSelect={showPhoto} />
        )
      }
    >
      <View
        onLayout={({ nativeEvent: { layout } }) =>
          setPageSize({ width: layout.width, height: layout.height })
        }
        testID="photo-gallery"
        style={styles.gallery}
      >
        {pageSize.width > 0 && (
          <Gallery
            ref={galleryRef}
            data={photos}
            keyExtractor={(photo) => photo.id}
            renderItem={renderPage}
            initialIndex={initialIndex}
            windowSize={MOUNTED_PAGE_COUNT}
            maxScale={MAX_ZOOM_SCALE}
            gap={SPACING.lg}
            onIndexChange={setIndex}
          />
        )}
      </View>
    </ViewerFrame>
  );
}

const styles = StyleSheet.create({
  gallery: { flex: 1 },
});
