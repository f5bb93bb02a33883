import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { getMessageForCode, type ErrorCode } from '@/lib/errors/appError';
import { SPACING } from '@/lib/theme/metrics';

/** Takes the place of a photo or a video that cannot be shown. */
export function ViewerMessage({ code }: { code: ErrorCode }): ReactElement {
  return (
    <View style={styles.container}>
      <Icon name="alert-circle-outline" size={40} color="onOverlay" />
      <Text color="onOverlay" align="center" style={styles.message}>
        {getMessageForCode(code)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: SPACING.md },
  message: { maxWidth: 280 },
});
