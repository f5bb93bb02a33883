import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { SPACING } from '@/lib/theme/metrics';

import { Text } from './Text';
import { createThemedStyles } from './theme';

interface TabsProps<Label extends string> {
  labels: readonly Label[];
  selectedLabel: Label;
  onSelect(label: Label): void;
}

export function Tabs<Label extends string>({
  labels,
  selectedLabel,
  onSelect,
}: TabsProps<Label>): ReactElement {
  const styles = useStyles();
  return (
    <View role="tablist" style={styles.list}>
      {labels.map((label) => {
        const isSelected = label === selectedLabel;
        return (
          <Pressable
            key={label}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onSelect(label)}
            style={({ pressed }) => [styles.tab, pressed && styles.pressed]}
          >
            <Text
              variant="rowTitle"
              color={isSelected ? 'onSurface' : 'onSurfaceSubtle'}
              maxFontSizeMultiplier={1.4}
            >
              {label}
            </Text>
            {isSelected && <View style={styles.underline} />}
          </Pressable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  list: { flexDirection: 'row', borderBottomWidth: 1, borderColor: colors.outlineVariant },
  tab: {
    flex: 1,
    minHeight: 48,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: SPACING.xs,
  },
  pressed: { opacity: 0.6 },
  underline: {
    position: 'absolute',
    bottom: -1,
    width: '54%',
    height: 3,
    borderRadius: 2,
    backgroundColor: colors.primary,
  },
}));
