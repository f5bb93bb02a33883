import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { createThemedStyles } from '@/components/ui/theme';
import type { Attachment } from '@/lib/attachments/attachment';
import type { MarkerCluster } from '@/lib/map/markerClusters';
import { FLOATING_SHADOW, MIN_TOUCH_TARGET, RADIUS, SPACING } from '@/lib/theme/metrics';

import { AttachmentSymbol } from './AttachmentSymbol';
import { MediaThumbnail } from './MediaThumbnail';

const CIRCLE_SIZE = 36;
const PICTURE_SIZE = 42;
const MAX_SHOWN_COUNT = 99;

/** Shows the first of `members`, with their count when there are several. */
export const AttachmentMarker = memo(function AttachmentMarker({
  members,
}: {
  members: MarkerCluster<Attachment>;
}): ReactElement {
  const styles = useStyles();
  const [attachment] = members;
  return (
    <View style={styles.target}>
      {attachment.kind === 'photo' || attachment.kind === 'video' ? (
        <View style={styles.pictureFrame}>
          <MediaThumbnail attachment={attachment} playSymbolSize={20} style={styles.picture} />
        </View>
      ) : (
        <View style={styles.circle}>
          <AttachmentSymbol attachment={attachment} size={21} iconColor="onMarker" />
        </View>
      )}
      {members.length > 1 && (
        <View style={styles.count}>
          <Text variant="labelStrong" color="onPrimary" allowFontScaling={false}>
            {members.length > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : members.length}
          </Text>
        </View>
      )}
    </View>
  );
});

const useStyles = createThemedStyles((colors) => ({
  // Android clips a marker to its bounds, so they include the count and the shadow.
  target: {
    width: MIN_TOUCH_TARGET + SPACING.sm,
    height: MIN_TOUCH_TARGET + SPACING.sm,
    alignItems: 'center',
    justifyContent: 'center',
  },
  circle: {
    width: CIRCLE_SIZE,
    height: CIRCLE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.marker,
    boxShadow: FLOATING_SHADOW,
  },
  pictureFrame: {
    width: PICTURE_SIZE,
    height: PICTURE_SIZE,
    padding: SPACING.xxs,
    borderRadius: RADIUS.sm + SPACING.xxs,
    backgroundColor: colors.marker,
    boxShadow: FLOATING_SHADOW,
  },
  picture: { flex: 1, borderRadius: RADIUS.sm },
  count: {
    position: 'absolute',
    top: 0,
    right: 0,
    minWidth: 20,
    height: 20,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.xs,
    borderRadius: RADIUS.pill,
    borderWidth: 1.5,
    borderColor: colors.marker,
    backgroundColor: colors.primary,
  },
}));
