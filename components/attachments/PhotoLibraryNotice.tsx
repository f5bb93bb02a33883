import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, type ButtonProps } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { Text } from '@/components/ui/Text';
import type { PhotoLibraryPermission } from '@/lib/attachments/photoLibrary';
import { SPACING } from '@/lib/theme/metrics';

interface PhotoLibraryNoticeProps {
  permission: Exclude<PhotoLibraryPermission, 'granted'>;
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
          <Text variant="rowTitle">{permission === 'limited' ? 'Limited' : 'No'} photo access</Text>
          <Text variant="supporting" color="onSurfaceVariant">
            Photos from this walk were not added automatically. You can choose them yourself.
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
