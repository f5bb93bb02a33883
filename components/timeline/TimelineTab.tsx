import { FlashList } from '@shopify/flash-list';
import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AttachmentActionsSheet } from '@/components/attachments/AttachmentActionsSheet';
import { useAudioPlayback } from '@/components/media/useAudioPlayback';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ScreenContent } from '@/components/ui/Screen';
import { useBottomPadding } from '@/components/ui/useBottomPadding';
import type { Attachment } from '@/lib/attachments/attachment';
import type { RouteTrack } from '@/lib/report/routeTrack';
import type { RouteWithAttachments } from '@/lib/report/routeWithAttachments';
import { buildPauseEntries, mergeTimelineEntries } from '@/lib/report/timeline';
import { getRouteSpan } from '@/lib/report/timeSpan';
import { PAGE_GUTTER, SPACING } from '@/lib/theme/metrics';

import { TimelineRow } from './TimelineRow';

const ADD_LABEL = 'Add a mood or note';

interface TimelineTabProps extends RouteWithAttachments {
  track: RouteTrack;
  onAdd(): void;
}

export function TimelineTab({ route, attachments, track, onAdd }: TimelineTabProps): ReactElement {
  const playback = useAudioPlayback();
  const paddingBottom = useBottomPadding();
  const [actionsTarget, setActionsTarget] = useState<Attachment | null>(null);

  // Pause entries measure the whole track, so they do not depend on the reloaded `route` object.
  const { startMs, endMs } = getRouteSpan(route);
  const pauseEntries = useMemo(
    () => buildPauseEntries(track, { startMs, endMs }),
    [track, startMs, endMs],
  );
  const entries = useMemo(
    () => mergeTimelineEntries(pauseEntries, attachments),
    [pauseEntries, attachments],
  );

  return (
    <>
      {entries.length === 0 ? (
        <ScreenContent>
          <EmptyState
            icon="happy-outline"
            title="Nothing here yet"
            message="This walk has no moods, notes or media. You can still add how it felt."
            action={{ label: ADD_LABEL, onPress: onAdd }}
          />
        </ScreenContent>
      ) : (
        <FlashList
          data={entries}
          keyExtractor={(entry) => entry.id}
          getItemType={(entry) => entry.kind}
          contentContainerStyle={{ paddingTop: SPACING.md, paddingBottom }}
          renderItem={({ item, index }) => (
            <TimelineRow
              entry={item}
              isLast={index === entries.length - 1}
              utcOffsetMinutes={route.utcOffsetMinutes}
              playback={playback}
              onOpenActions={setActionsTarget}
            />
          )}
          ListFooterComponent={
            <Button
              variant="secondary"
              icon="add"
              label={ADD_LABEL}
              onPress={onAdd}
              style={styles.addButton}
            />
          }
        />
      )}
      <AttachmentActionsSheet
        attachment={actionsTarget}
        onClose={() => setActionsTarget(null)}
        onDeleted={playback.stopClip}
      />
    </>
  );
}

const styles = StyleSheet.create({
  addButton: { marginTop: SPACING.sm, marginHorizontal: PAGE_GUTTER },
});
