import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { SPACING } from '@/lib/theme/metrics';

import { Text } from './Text';
import { useTheme } from './theme';

export function LoadingState({ message }: { message?: string }): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={styles.container}>
      <ActivityIndicator aria-label={message ?? 'Loading'} size="large" color={colors.primary} />
      {message && (
        <Text variant="supporting" color="onSurfaceVariant" align="center">
          {message}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.md,
    padding: SPACING.xl,
  },
});
