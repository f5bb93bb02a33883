import type { ReactElement } from 'react';
import { TextInput, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { createThemedStyles, useTheme } from '@/components/ui/theme';
import { RADIUS, SPACING } from '@/lib/theme/metrics';
import { TYPOGRAPHY } from '@/lib/theme/typography';

const MAX_QUERY_LENGTH = 100;

interface SearchFieldProps {
  text: string;
  onChangeText(text: string): void;
}

export function SearchField({ text, onChangeText }: SearchFieldProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View style={styles.field}>
      <Icon name="search-outline" size={20} color="onSurfaceVariant" />
      <TextInput
        role="searchbox"
        aria-label="Search titles and notes"
        placeholder="Search titles and notes"
        value={text}
        onChangeText={onChangeText}
        autoFocus
        autoCorrect={false}
        autoCapitalize="none"
        returnKeyType="search"
        maxLength={MAX_QUERY_LENGTH}
        maxFontSizeMultiplier={2}
        placeholderTextColor={colors.onSurfaceSubtle}
        cursorColor={colors.primary}
        style={styles.input}
      />
      {text !== '' && (
        <IconButton
          icon="close-circle"
          iconSize={20}
          label="Clear search"
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  field: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingLeft: SPACING.md,
    borderRadius: RADIUS.md,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 48,
    color: colors.onSurface,
    fontSize: TYPOGRAPHY.body.fontSize,
  },
}));
