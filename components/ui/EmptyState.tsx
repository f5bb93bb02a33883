import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/lib/theme/metrics';

import { Button, type ButtonProps } from './Button';
import type { IconName } from './Icon';
import { IconTile, type Tone } from './IconTile';
import { Text } from './Text';

type EmptyStateProps = {
  title: string;
  message: string;
  action?: ButtonProps;
} & ({ icon: IconName; tone?: Tone } | { illustration: ReactNode });

/** An empty, error or permission state. It centres itself in the space that its parent leaves. */
export function EmptyState({ title, message, action, ...artwork }: EmptyStateProps): ReactElement {
  return (
    <View style={styles.container}>
      <View style={styles.artwork}>
        {'icon' in artwork ? (
          <IconTile icon={artwork.icon} tone={artwork.tone} size={72} shape="circle" />
        ) : (
          artwork.illustration
        )}
      </View>
      <Text role="heading" variant="sheetTitle" align="center">
        {title}
      </Text>
      <Text color="onSurfaceVariant" align="center" style={styles.message}>
        {message}
      </Text>
      {action && <Button size="medium" {...action} style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    padding: SPACING.xl,
  },
  artwork: { marginBottom: SPACING.md },
  message: { maxWidth: 320 },
  action: { marginTop: SPACING.md, minWidth: 160 },
});
