import { memo, type ReactElement, type ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { AttachmentBody } from '@/components/media/AttachmentBody';
import { AttachmentSymbol } from '@/components/media/AttachmentSymbol';
import {
  formatTimeAndDistance,
  getActionsLabel,
  getAttachmentTitle,
  getOriginLabel,
} from '@/components/media/attachmentText';
import { openMediaViewer } from '@/components/media/openMediaViewer';
import { useFormatter } from '@/components/services/useFormatter';
import { Badge } from '@/components/ui/Badge';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { createThemedStyles } from '@/components/ui/theme';
import type { Attachment } from '@/lib/attachments/attachment';
import { formatDuration } from '@/lib/format/durations';
import type { AudioPlayback } from '@/lib/playback/audioPlayback';
import type { TimelineEntry } from '@/lib/report/timeline';
import { MIN_TOUCH_TARGET, PAGE_GUTTER, RADIUS, SPACING } from '@/lib/theme/metrics';

const NODE_SIZE = 36;
const NODE_MARGIN = (MIN_TOUCH_TARGET - NODE_SIZE) / 2;
const MORE_ICON_SIZE = 16;

interface RailProps {
  symbol: ReactNode;
  isLast: boolean;
  children: ReactNode;
}

/** A node on the left, joined by a line to the node of the next row. */
function Rail({ symbol, isLast, children }: RailProps): ReactElement {
  const styles = useStyles();
  return (
    <View testID="timeline-row" style={styles.row}>
      <View style={styles.rail}>
        <View style={styles.node}>{symbol}</View>
        {!isLast && <View style={styles.line} />}
      </View>
      <View style={styles.content}>{children}</View>
    </View>
  );
}

interface HeadingProps {
  title: string;
  badge: string | null;
  caption: string;
}

function Heading({ title, badge, caption }: HeadingProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.heading}>
      <View style={styles.title}>
        <Text variant="rowTitle">{title}</Text>
        {badge && <Badge label={badge} />}
      </View>
      <Text variant="label" color="onSurfaceSubtle">
        {caption}
      </Text>
    </View>
  );
}

interface TimelineRowProps {
  entry: TimelineEntry;
  isLast: boolean;
  utcOffsetMinutes: number;
  playback: AudioPlayback;
  onOpenActions(attachment: Attachment): void;
}

export const TimelineRow = memo(function TimelineRow({
  entry,
  isLast,
  utcOffsetMinutes,
  playback,
  onOpenActions,
}: TimelineRowProps): ReactElement {
  const styles = useStyles();
  const caption = formatTimeAndDistance(entry, utcOffsetMinutes, useFormatter());

  if (entry.kind === 'pause') {
    const verb = entry.source === 'auto' ? 'Auto-paused' : 'Paused';
    return (
      <Rail symbol={<Icon name="pause" size={16} />} isLast={isLast}>
        <View accessible style={[styles.header, styles.pauseHeader]}>
          <Heading
            title={`${verb} ${formatDuration(entry.durationS)}`}
            badge={null}
            caption={caption}
          />
        </View>
      </Rail>
    );
  }

  const title = getAttachmentTitle(entry);
  const badge = getOriginLabel(entry);
  return (
    <Rail symbol={<AttachmentSymbol attachment={entry} size={20} />} isLast={isLast}>
      <Pressable
        role="button"
        aria-label={[title, badge, caption].filter(Boolean).join(', ')}
        accessibilityHint={getActionsLabel(entry)}
        onPress={() => onOpenActions(entry)}
        style={({ pressed }) => [styles.header, pressed && styles.pressed]}
      >
        <Heading title={title} badge={badge} caption={caption} />
        <Icon name="ellipsis-vertical" size={MORE_ICON_SIZE} color="onSurfaceSubtle" />
      </Pressable>
      <View style={Boolean(entry.text) && styles.textBody}>
        <AttachmentBody
          attachment={entry}
          playback={playback}
          aspectRatio={2}
          onOpenMedia={openMediaViewer}
        />
      </View>
    </Rail>
  );
});

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', gap: SPACING.md, paddingHorizontal: PAGE_GUTTER },
  rail: { alignItems: 'center', paddingTop: NODE_MARGIN },
  node: {
    width: NODE_SIZE,
    height: NODE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: colors.outlineVariant,
    backgroundColor: colors.surface,
  },
  line: { flex: 1, width: 2, marginBottom: -NODE_MARGIN, backgroundColor: colors.outlineVariant },
  content: { flex: 1, paddingBottom: SPACING.md },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    minHeight: MIN_TOUCH_TARGET,
    marginRight: -SPACING.xs,
  },
  pauseHeader: { paddingRight: MORE_ICON_SIZE + SPACING.xs },
  heading: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
    paddingVertical: SPACING.xs,
  },
  title: {
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
  },
  textBody: { marginTop: -SPACING.sm, pointerEvents: 'none' },
  pressed: { opacity: 0.6 },
}));
