import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useFormatter } from '@/components/services/useFormatter';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import type { IconName } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/lib/theme/metrics';

import type { LongOperation } from './useLongOperation';

export function ButtonStack({ children }: { children: ReactNode }): ReactElement {
  return <View style={styles.stack}>{children}</View>;
}

interface SummaryCardProps {
  icon: IconName;
  title: string;
  subtitle: string;
}

export function SummaryCard(props: SummaryCardProps): ReactElement {
  return (
    <Card style={styles.card}>
      <ListRow {...props} />
    </Card>
  );
}

interface OperationProgressProps {
  label: string;
  message: string;
  operation: LongOperation;
}

export function OperationProgress({
  label,
  message,
  operation,
}: OperationProgressProps): ReactElement {
  const formatter = useFormatter();
  return (
    <>
      <Text color="onSurfaceVariant">{message}</Text>
      <View style={styles.stack}>
        <View aria-hidden style={styles.progressLabels}>
          <Text variant="supportingStrong" style={styles.progressLabel}>
            {label}
          </Text>
          <Text variant="statistic">{formatter.formatNumber(operation.fraction * 100)}%</Text>
        </View>
        <ProgressBar label={label} fraction={operation.fraction} />
      </View>
      <Button label="Cancel" variant="secondary" onPress={operation.cancel} />
    </>
  );
}

const styles = StyleSheet.create({
  stack: { gap: SPACING.sm },
  card: { paddingVertical: SPACING.xs, paddingHorizontal: SPACING.md },
  progressLabels: { flexDirection: 'row', alignItems: 'baseline', gap: SPACING.sm },
  progressLabel: { flex: 1 },
});
