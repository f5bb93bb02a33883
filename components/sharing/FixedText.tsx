import type { ReactElement } from 'react';

import { Text, type TextProps } from '@/components/ui/Text';
import { COLORS } from '@/lib/theme/colors';

/** Text in an export, which looks the same whatever the phone's colour scheme and text size. */
export function FixedText({ color = 'onSurface', style, ...props }: TextProps): ReactElement {
  return (
    <Text allowFontScaling={false} style={[{ color: COLORS.light[color] }, style]} {...props} />
  );
}
