import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { IconTile } from '@/components/ui/IconTile';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/lib/theme/metrics';

import { LOCATION_PROBLEM_TEXT, type BlockingLocationProblem } from './locationProblems';

interface LocationProblemSheetProps {
  /** Null closes the sheet. */
  problem: BlockingLocationProblem | null;
  onOpenSettings(): void;
  onStartWithoutTrack(): void;
  onClose(): void;
}

export function LocationProblemSheet({
  problem,
  onOpenSettings,
  onStartWithoutTrack,
  onClose,
}: LocationProblemSheetProps): ReactElement {
  const { icon, title, remedy } = LOCATION_PROBLEM_TEXT[problem ?? 'denied'];
  return (
    <Sheet isOpen={problem !== null} onClose={onClose} title={title}>
      <View style={styles.explanation}>
        <IconTile icon={icon} size={48} shape="circle" />
        <Text color="onSurfaceVariant" style={styles.remedy}>
          {remedy}
        </Text>
      </View>
      <View style={styles.buttons}>
        <Button label="Open settings" onPress={onOpenSettings} />
        <Button label="Walk without a path" variant="secondary" onPress={onStartWithoutTrack} />
      </View>
      <Text variant="supporting" color="onSurfaceVariant" align="center">
        Without a path, your time, moods, notes and photos are still recorded.
      </Text>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  explanation: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  remedy: { flex: 1 },
  buttons: { gap: SPACING.sm },
});
