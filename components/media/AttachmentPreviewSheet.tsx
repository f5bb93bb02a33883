import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useFormatter } from '@/components/services/useFormatter';
import { Button } from '@/components/ui/Button';
import { Emoji } from '@/components/ui/Emoji';
import { Sheet } from '@/components/ui/Sheet';
import type { Attachment } from '@/lib/attachments/attachment';
import type { AudioPlayback } from '@/lib/playback/audioPlayback';
import { SPACING } from '@/lib/theme/metrics';

import { AttachmentBody } from './AttachmentBody';
import {
  formatTimeAndDistance,
  getActionsLabel,
  getAttachmentTitle,
  getOriginLabel,
} from './attachmentText';
import { Pager } from './Pager';

export interface AttachmentPreview {
  /** The attachments of one marker. */
  members: readonly Attachment[];
  index: number;
}

interface AttachmentPreviewSheetProps {
  /** Null while the sheet is closed. */
  preview: AttachmentPreview | null;
  utcOffsetMinutes: number;
  playback: AudioPlayback;
  onChange(preview: AttachmentPreview | null): void;
  onOpenMedia(attachment: Attachment): void;
  onOpenActions(attachment: Attachment): void;
}

export function AttachmentPreviewSheet({
  preview,
  utcOffsetMinutes,
  playback,
  onChange,
  onOpenMedia,
  onOpenActions,
}: AttachmentPreviewSheetProps): ReactElement {
  const formatter = useFormatter();
  const attachment = preview?.members[preview.index];
  const closeSheet = (): void => onChange(null);
  if (!attachment) return <Sheet isOpen={false} onClose={closeSheet} title="" />;

  return (
    <Sheet
      isOpen
      onClose={closeSheet}
      overline={getOriginLabel(attachment) ?? undefined}
      title={getAttachmentTitle(attachment)}
      subtitle={formatTimeAndDistance(attachment, utcOffsetMinutes, formatter)}
    >
      <View style={styles.content}>
        {attachment.kind === 'mood' && <Emoji emoji={attachment.emoji} size={48} />}
        <View style={styles.body}>
          <AttachmentBody
            attachment={attachment}
            playback={playback}
            aspectRatio={4 / 3}
            onOpenMedia={onOpenMedia}
          />
        </View>
      </View>
      <Button
        variant="ghost"
        label={getActionsLabel(attachment)}
        onPress={() => onOpenActions(attachment)}
      />
      {preview.members.length > 1 && (
        <Pager
          index={preview.index}
          count={preview.members.length}
          onSelect={(index) => onChange({ ...preview, index })}
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  content: { flexDirection: 'row', alignItems: 'center', gap: SPACING.lg },
  body: { flex: 1 },
});
