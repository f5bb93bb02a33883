import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, type ButtonProps } from '@/components/ui/Button';
import type { IconName } from '@/components/ui/Icon';
import { IconTile, type Tone } from '@/components/ui/IconTile';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/lib/theme/metrics';

interface NoticeSheetProps {
  isOpen: boolean;
  /** Without it, the user has to choose one of the two actions. */
  onClose?(): void;
  icon: IconName;
  tone?: Tone;
  title: string;
  message: string;
  primaryAction: ButtonProps;
  secondaryAction: ButtonProps;
}

/** Explains what stopped a capture, and offers a way on and a way out. */
export function NoticeSheet(props: NoticeSheetProps): ReactElement {
  const { isOpen, onClose, icon, tone, title, message, primaryAction, secondaryAction } = props;
  return (
    <Sheet
      isOpen={isOpen}
      onClose={() => onClose?.()}
      isDismissible={onClose !== undefined}
      title={title}
    >
      <View style={styles.explanation}>
        <IconTile icon={icon} tone={tone} size={56} shape="circle" />
        <Text color="onSurfaceVariant" style={styles.message}>
          {message}
        </Text>
      </View>
      <View style={styles.buttons}>
        <Button {...primaryAction} />
        <Button variant="secondary" {...secondaryAction} />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  explanation: { flexDirection: 'row', alignItems: 'center', gap: SPACING.lg },
  message: { flex: 1 },
  buttons: { gap: SPACING.sm },
});
