import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/lib/theme/metrics';

interface InsightCardProps {
  sentence: string;
  /** The counts behind the sentence, or what is missing for one. */
  detail?: string;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function InsightCard({ sentence, detail, style, children }: InsightCardProps): ReactElement {
  return (
    <Card style={[styles.card, style]}>
      <View style={styles.heading}>
        <Text role="heading" variant="section">
          {sentence}
        </Text>
        {detail && (
          <Text variant="supporting" color="onSurfaceVariant">
            {detail}
          </Text>
        )}
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md },
  heading: { gap: SPACING.xxs },
});
