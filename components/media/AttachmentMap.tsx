import { useMemo, useState, type ReactElement } from 'react';

import { AttachmentActionsSheet } from '@/components/attachments/AttachmentActionsSheet';
import { RouteMap, type RouteMapProps } from '@/components/map/RouteMap';
import type { MarkerProps } from '@/components/map/useMarkerAnnotations';
import { useFormatter } from '@/components/services/useFormatter';
import { hasPosition, type Attachment, type LocatedAttachment } from '@/lib/attachments/attachment';
import type { MarkerCluster } from '@/lib/map/markerClusters';

import { AttachmentMarker } from './AttachmentMarker';
import { AttachmentPreviewSheet, type AttachmentPreview } from './AttachmentPreviewSheet';
import { getAttachmentLabel } from './attachmentText';
import { openMediaViewer } from './openMediaViewer';
import { useAudioPlayback } from './useAudioPlayback';

type Members = MarkerCluster<LocatedAttachment>;

interface AttachmentMapProps extends Omit<RouteMapProps<never>, keyof MarkerProps<never>> {
  /** Those without a position get no marker. Keep the array's identity stable between changes. */
  attachments: readonly Attachment[];
  utcOffsetMinutes: number;
  onPreviewOpen?(): void;
}

/** A route's map with a marker for each attachment, which opens its preview. */
export function AttachmentMap({
  attachments,
  utcOffsetMinutes,
  onPreviewOpen,
  ...mapProps
}: AttachmentMapProps): ReactElement {
  const formatter = useFormatter();
  const playback = useAudioPlayback();
  const [preview, setPreview] = useState<AttachmentPreview | null>(null);
  const [actionsTarget, setActionsTarget] = useState<Attachment | null>(null);
  const markers = useMemo(() => attachments.filter(hasPosition), [attachments]);

  function getMarkerLabel(members: Members): string {
    const label = getAttachmentLabel(members[0], utcOffsetMinutes, formatter);
    return members.length === 1 ? label : `${label} and ${members.length - 1} more`;
  }

  function openPreview(members: Members): void {
    onPreviewOpen?.();
    setPreview({ members, index: 0 });
  }

  function changePreview(newPreview: AttachmentPreview | null): void {
    playback.stopClip();
    setPreview(newPreview);
  }

  return (
    <>
      <RouteMap
        {...mapProps}
        markers={markers}
        renderMarker={(members) => <AttachmentMarker members={members} />}
        getMarkerLabel={getMarkerLabel}
        onMarkerPress={openPreview}
      />
      <AttachmentPreviewSheet
        preview={preview}
        utcOffsetMinutes={utcOffsetMinutes}
        playback={playback}
        onChange={changePreview}
        onOpenMedia={(attachment) => {
          changePreview(null);
          openMediaViewer(attachment);
        }}
        onOpenActions={(attachment) => {
          changePreview(null);
          setActionsTarget(attachment);
        }}
      />
      <AttachmentActionsSheet attachment={actionsTarget} onClose={() => setActionsTarget(null)} />
    </>
  );
}
