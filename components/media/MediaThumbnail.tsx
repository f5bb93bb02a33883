import { Image } from 'expo-image';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { useServices } from '@/components/services/servicesContext';
import { Icon } from '@/components/ui/Icon';
import { createThemedStyles } from '@/components/ui/theme';
import type { PhotoAttachment, VideoAttachment } from '@/lib/attachments/attachment';
import { resolveMediaUri } from '@/lib/journal/journal';
import { RADIUS } from '@/lib/theme/metrics';

import { AttachmentSymbol } from './AttachmentSymbol';

interface MediaThumbnailProps {
  attachment: PhotoAttachment | VideoAttachment;
  /** Sets the size, and may replace the corner radius. */
  style: StyleProp<ViewStyle>;
  /** The diameter of a video's play symbol. */
  playSymbolSize?: number;
}

/**
 * Decodes only the thumbnail file, and shows an icon where there is none. It is hidden from screen
 * readers, so label its parent.
 */
export function MediaThumbnail({
  attachment,
  style,
  playSymbolSize = 32,
}: MediaThumbnailProps): ReactElement {
  const styles = useStyles();
  const { journal } = useServices();
  // A path and not a flag, because a list recycles this component for other attachments.
  const [failedPath, setFailedPath] = useState<string | null>(null);
  const path = attachment.thumbnailUri;

  if (path === null || path === failedPath) {
    return (
      <View aria-hidden style={[styles.frame, style]}>
        <AttachmentSymbol attachment={attachment} size={24} iconColor="onSurfaceVariant" />
      </View>
    );
  }
  return (
    <View aria-hidden style={[styles.frame, style]}>
      <Image
        testID="media-thumbnail"
        source={{ uri: resolveMediaUri(journal, path) }}
        recyclingKey={attachment.id}
        // A disk cache would keep a copy of the picture after the user has deleted it.
        cachePolicy="memory"
        onError={() => setFailedPath(path)}
        style={StyleSheet.absoluteFill}
      />
      {attachment.kind === 'video' && (
        <View style={[styles.playSymbol, { width: playSymbolSize, height: playSymbolSize }]}>
          <Icon name="play" size={playSymbolSize / 2} color="onOverlay" />
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.md,
    backgroundColor: colors.surfaceActive,
    overflow: 'hidden',
  },
  playSymbol: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.overlay,
  },
}));
