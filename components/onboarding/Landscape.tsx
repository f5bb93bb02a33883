import type { ReactElement } from 'react';
import { Circle, Path, Rect } from 'react-native-svg';

import { useTheme } from '@/components/ui/theme';

/** Hills under a warm sky with a dotted path, for an `ArtworkCanvas`. */
export function Landscape(): ReactElement {
  const { colors } = useTheme();
  return (
    <>
      <Rect x={-300} y={-300} width={990} height={990} fill={colors.primaryContainer} />
      <Circle cx={344} cy={150} r={30} fill={colors.onOverlayAccent} />
      <Path
        d="M-300 250Q-120 150 0 220Q90 140 200 200T400 196T690 200V690H-300Z"
        fill={colors.mapPark}
      />
      <Path d="M-300 330Q-100 290 0 300Q190 226 390 290T690 300V690H-300Z" fill={colors.mapWood} />
      <Path
        d="M110 520C130 400 270 390 250 330S170 300 195 250"
        fill="none"
        stroke={colors.onPrimaryContainer}
        strokeWidth={7}
        strokeLinecap="round"
        strokeDasharray="2 17"
      />
    </>
  );
}
