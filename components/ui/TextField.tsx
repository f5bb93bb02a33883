import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { use, useEffect, useRef, useState, type ReactElement } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';

import { MOTION_DURATION_MS, RADIUS, SPACING } from '@/lib/theme/metrics';
import { TYPOGRAPHY } from '@/lib/theme/typography';

import { IsInSheetContext } from './SheetSurface';
import { Text } from './Text';
import { createThemedStyles, useTheme } from './theme';
import { useAnnouncement } from './useAnnouncement';

interface TextFieldProps extends Omit<TextInputProps, 'value' | 'defaultValue' | 'onChangeText'> {
  label: string;
  isLabelHidden?: boolean;
  /**
   * The field holds its own text: a value passed down into a sheet arrives one render late, which
   * moves the caret. Change the field's `key` to reset it.
   */
  initialValue?: string;
  onChangeText(text: string): void;
  errorMessage?: string | null;
  /** Shown under the field, such as `120 / 2,000`. */
  counterText?: string;
}

export function TextField({
  label,
  isLabelHidden = false,
  initialValue = '',
  onChangeText,
  errorMessage,
  counterText,
  autoFocus = false,
  style,
  ...inputProps
}: TextFieldProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const [text, setText] = useState(initialValue);
  const [isFocused, setIsFocused] = useState(false);
  const Input = (use(IsInSheetContext) ? BottomSheetTextInput : TextInput) as typeof TextInput;
  const inputRef = useRef<TextInput>(null);
  useAnnouncement(errorMessage);

  // Focusing at once would open the keyboard while the sheet or screen is still sliding in.
  useEffect(() => {
    if (!autoFocus) return undefined;
    const timeout = setTimeout(() => inputRef.current?.focus(), 2 * MOTION_DURATION_MS.medium);
    return () => clearTimeout(timeout);
  }, [autoFocus]);

  return (
    <View style={styles.field}>
      {!isLabelHidden && (
        <Text aria-hidden variant="supportingStrong" color="onSurfaceVariant">
          {label}
        </Text>
      )}
      <Input
        ref={inputRef}
        aria-label={label}
        value={text}
        onChangeText={(newText) => {
          setText(newText);
          onChangeText(newText);
        }}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        maxFontSizeMultiplier={2}
        placeholderTextColor={colors.onSurfaceSubtle}
        cursorColor={colors.primary}
        style={[
          styles.input,
          inputProps.multiline && styles.multiline,
          isFocused && styles.focused,
          Boolean(errorMessage) && styles.invalid,
          style,
        ]}
        {...inputProps}
      />
      {Boolean(errorMessage || counterText) && (
        <View style={styles.captions}>
          <Text variant="supporting" color="onErrorContainer" style={styles.error}>
            {errorMessage}
          </Text>
          <Text variant="label" color="onSurfaceSubtle">
            {counterText}
          </Text>
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  field: { gap: SPACING.xs },
  input: {
    minHeight: 52,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderRadius: RADIUS.md,
    borderWidth: 1,
    borderColor: colors.onSurfaceSubtle,
    backgroundColor: colors.surface,
    color: colors.onSurface,
    fontSize: TYPOGRAPHY.body.fontSize,
  },
  multiline: { minHeight: 96, maxHeight: 200, textAlignVertical: 'top' },
  focused: { borderColor: colors.onPrimaryContainer },
  invalid: { borderColor: colors.onErrorContainer },
  captions: { flexDirection: 'row', gap: SPACING.sm },
  error: { flex: 1 },
}));
