import type { ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';

interface PagerProps {
  index: number;
  count: number;
  /** True on the viewer's black background. */
  isOverlay?: boolean;
  onSelect(index: number): void;
}

/** `2 of 5`, between Previous and Next. */
export function Pager({ index, count, isOverlay = false, onSelect }: PagerProps): ReactElement {
  const variant = isOverlay ? 'overlay' : 'tonal';
  const formatPosition = (pageIndex: number): string => `${pageIndex + 1} of ${count}`;

  function selectPage(pageIndex: number): void {
    onSelect(pageIndex);
    AccessibilityInfo.announceForAccessibility(formatPosition(pageIndex));
  }

  return (
    <View style={styles.pager}>
      <IconButton
        variant={variant}
        icon="chevron-back"
        iconSize={20}
        label="Previous"
        isDisabled={index === 0}
        onPress={() => selectPage(index - 1)}
      />
      <Text variant="supportingStrong" color={isOverlay ? 'onOverlay' : 'onSurfaceVariant'}>
        {formatPosition(index)}
      </Text>
      <IconButton
        variant={variant}
        icon="chevron-forward"
        iconSize={20}
        label="Next"
        isDisabled={index === count - 1}
        onPress={() => selectPage(index + 1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  pager: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
