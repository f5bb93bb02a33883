import { Children, Fragment, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/lib/theme/metrics';

import { Card } from './Card';
import { Divider } from './Divider';
import { Text } from './Text';

interface RowGroupProps {
  title?: string;
  footnote?: string;
  children: ReactNode;
}

/** One bordered group of rows, with a hairline between its children. */
export function RowGroup({ title, footnote, children }: RowGroupProps): ReactElement {
  return (
    <View style={styles.group}>
      {title && (
        <Text role="heading" variant="supportingStrong" color="onSurfaceVariant">
          {title}
        </Text>
      )}
      <Card style={styles.card}>
        {Children.toArray(children).map((row, index) => (
          <Fragment key={index}>
            {index > 0 && <Divider style={styles.divider} />}
            {row}
          </Fragment>
        ))}
      </Card>
      {footnote && (
        <Text variant="supporting" color="onSurfaceSubtle">
          {footnote}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: SPACING.sm },
  card: { paddingVertical: SPACING.xs, paddingHorizontal: SPACING.md },
  divider: { marginLeft: 50 },
});
