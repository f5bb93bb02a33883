import { Image } from 'expo-image';
import type { ReactElement } from 'react';

export function Logo({ size = 96 }: { size?: number }): ReactElement {
  return (
    <Image
      source={require('@/assets/images/logo.png')}
      accessibilityLabel="Ambleline"
      style={{ width: size, height: size }}
    />
  );
}
