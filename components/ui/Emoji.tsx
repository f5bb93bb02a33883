import type { ReactElement } from 'react';

import { Text } from './Text';

interface EmojiProps {
  emoji: string;
  size: number;
}

/** An emoji as a picture: fixed in size and hidden from screen readers, so label its parent. */
export function Emoji({ emoji, size }: EmojiProps): ReactElement {
  return (
    <Text
      aria-hidden
      allowFontScaling={false}
      align="center"
      style={{ fontSize: size, lineHeight: Math.round(size * 1.25) }}
    >
      {emoji}
    </Text>
  );
}
