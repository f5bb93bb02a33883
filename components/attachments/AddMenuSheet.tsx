import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { useSettings } from '@/components/services/useSettings';
import { Banner } from '@/components/ui/Banner';
import { Icon, type IconName } from '@/components/ui/Icon';
import type { Tone } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { useTheme } from '@/components/ui/theme';
import type { AttachmentKind } from '@/lib/attachments/attachment';
import { canAddAttachment } from '@/lib/billing/freeTier';
import { SPACING } from '@/lib/theme/metrics';

const MENU_ITEMS: Record<AttachmentKind, { icon: IconName; title: string; hint: string }> = {
  mood: { icon: 'happy-outline', title: 'Mood', hint: 'How you feel' },
  note: { icon: 'create-outline', title: 'Note', hint: 'A thought to keep' },
  photo: { icon: 'camera-outline', title: 'Photo', hint: 'What you see' },
  audio: { icon: 'mic-outline', title: 'Audio', hint: 'Up to 10 minutes' },
  video: { icon: 'videocam-outline', title: 'Video', hint: 'Up to 3 minutes' },
};

export interface MenuState {
  /** The row whose camera is open or whose file is being saved. */
  progress?: { kind: AttachmentKind; message: string };
  notice?: { tone: Tone; message: string };
}

interface AddMenuSheetProps extends MenuState {
  isOpen: boolean;
  onClose(): void;
  kinds: readonly AttachmentKind[];
  onChoose(kind: AttachmentKind): void;
}

export function AddMenuSheet({
  isOpen,
  onClose,
  kinds,
  onChoose,
  progress,
  notice,
}: AddMenuSheetProps): ReactElement {
  const settings = useSettings();
  const { colors } = useTheme();

  function renderRow(kind: AttachmentKind): ReactElement {
    const { icon, title, hint } = MENU_ITEMS[kind];
    const rowProps = { icon, title, onPress: () => onChoose(kind) };
    if (progress?.kind === kind) {
      const spinner = <ActivityIndicator aria-hidden color={colors.primary} />;
      return <ListRow key={kind} {...rowProps} subtitle={progress.message} trailing={spinner} />;
    }
    const isLocked = !canAddAttachment(settings, kind);
    const lockIcon = <Icon name="lock-closed-outline" size={18} color="onSurfaceVariant" />;
    return (
      <ListRow
        key={kind}
        {...rowProps}
        subtitle={isLocked ? 'In the full version' : hint}
        trailing={isLocked ? lockIcon : undefined}
        isDisabled={progress !== undefined}
      />
    );
  }

  return (
    <Sheet isOpen={isOpen} onClose={onClose} title="Add to your walk" isDismissible={!progress}>
      {notice && <Banner {...notice} />}
      <View style={styles.rows}>{kinds.map(renderRow)}</View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  rows: { marginTop: -SPACING.sm },
});
