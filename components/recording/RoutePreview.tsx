import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AttachmentMap } from '@/components/media/AttachmentMap';
import type { RouteDetails } from '@/components/routeDetails/RouteLoader';
import { useTrackMapProps } from '@/components/routeDetails/useTrackMapProps';
import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/lib/theme/metrics';

/** A picture of the route's map, or a notice when it has no track. */
export function RoutePreview({ route, track, attachments }: RouteDetails): ReactElement {
  const mapProps = useTrackMapProps(route, track);
  if (!mapProps.fitBounds) {
    return (
      <Card style={styles.notice}>
        <IconTile icon="footsteps-outline" tone="neutral" size={48} shape="circle" />
        <View style={styles.noticeText}>
          <Text variant="rowTitle">No path was recorded</Text>
          <Text variant="supporting" color="onSurfaceVariant">
            You can still keep this walk’s time, moods and notes.
          </Text>
        </View>
      </Card>
    );
  }
  return (
    <Card accessible role="img" aria-label="Map of your walk" style={styles.map}>
      <AttachmentMap
        {...mapProps}
        attachments={attachments}
        utcOffsetMinutes={route.utcOffsetMinutes}
        endPins="both"
        isInteractive={false}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  map: { height: 200, padding: 0 },
  notice: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  noticeText: { flex: 1 },
});
