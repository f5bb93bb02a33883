import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, type ButtonProps } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { Text } from '@/components/ui/Text';
import type { PhotoLibraryPermission } from '@/lib/attachments/photoLibrary';
import { SPACING } from '@/lib/theme/metrics';

type MissingPermission = Exclude<PhotoLibraryPermission, 'granted'>;

const MESSAGES: Record<MissingPermission, string> = {
  undetermined: 'Allow access to your photos to add the ones you took on this walk.',
  denied: 'Ambleline has no access to your photo library. You can choose photos yourself.',
  limited: 'Ambleline can see only the photos you selected before. You can choose others yourself.',
};

interface PhotoLibraryNoticeProps {
  permission: MissingPermission;
  chooseAction: Pick<ButtonProps, 'onPress' | 'isBusy'>;
  /** Shows the system prompt, or the system settings once there is no prompt. */
  onAllowAccess(): void;
}

export function PhotoLibraryNotice({
  permission,
  chooseAction,
  onAllowAccess,
}: PhotoLibraryNoticeProps): ReactElement {
  return (
    <Card style={styles.card}>
      <View style={styles.explanation}>
        <IconTile icon="images-outline" />
        <View style={styles.text}>
          <Text variant="rowTitle">Photos were not added automatically</Text>
          <Text variant="supporting" color="onSurfaceVariant">
            {MESSAGES[permission]}
          </Text>
        </View>
      </View>
      <View style={styles.buttons}>
        <Button label="Choose photos" variant="secondary" {...chooseAction} style={styles.button} />
        <Button
          label={permission === 'undetermined' ? 'Allow access' : 'Open settings'}
          variant="ghost"
          onPress={onAllowAccess}
          style={styles.button}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md },
  explanation: { flexDirection: 'row', gap: SPACING.md },
  text: { flex: 1, gap: SPACING.xxs },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  button: { flexGrow: 1 },
});
