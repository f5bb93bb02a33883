import type { ReactElement } from 'react';

import { Emoji } from '@/components/ui/Emoji';
import { Icon } from '@/components/ui/Icon';
import type { Attachment } from '@/lib/attachments/attachment';
import type { ColorName } from '@/lib/theme/colors';

const KIND_ICONS = {
  note: 'document-text-outline',
  photo: 'camera-outline',
  video: 'videocam-outline',
  audio: 'mic-outline',
} as const;

interface AttachmentSymbolProps {
  attachment: Attachment;
  size: number;
  iconColor?: ColorName;
}

/** A mood's emoji, or the icon for the kind of any other attachment. */
export function AttachmentSymbol({
  attachment,
  size,
  iconColor,
}: AttachmentSymbolProps): ReactElement {
  if (attachment.kind === 'mood') return <Emoji emoji={attachment.emoji} size={size} />;
  return <Icon name={KIND_ICONS[attachment.kind]} size={size * 0.9} color={iconColor} />;
}
