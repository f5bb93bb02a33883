import type { ReactElement } from 'react';
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';

import type { ColorName } from '@/lib/theme/colors';
import { TYPOGRAPHY, type TextVariant } from '@/lib/theme/typography';

import { useTheme } from './theme';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'center' | 'right';
}

/** Display type is large already, and at 200% one word of it would not fit a small phone. */
const MAX_DISPLAY_FONT_SCALE = 1.3;
const MAX_FONT_SCALE = 2;

export function Text({
  variant = 'body',
  color = 'onSurface',
  align,
  style,
  ...props
}: TextProps): ReactElement {
  const { colors } = useTheme();
  const isDisplayType = 'fontFamily' in TYPOGRAPHY[variant];
  return (
    <NativeText
      maxFontSizeMultiplier={isDisplayType ? MAX_DISPLAY_FONT_SCALE : MAX_FONT_SCALE}
      style={[
        TYPOGRAPHY[variant],
        isDisplayType && styles.tabularDigits,
        { color: colors[color], textAlign: align },
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  tabularDigits: { fontVariant: ['tabular-nums'] },
});
