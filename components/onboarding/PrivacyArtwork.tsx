import type { ReactElement } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';

import { Icon } from '@/components/ui/Icon';
import { useTheme } from '@/components/ui/theme';
import { SPEED_BAND_COLORS } from '@/lib/theme/colors';

import { ArtworkCanvas } from './ArtworkCanvas';
import { ArtworkMarker } from './ArtworkMarker';
import { Landscape } from './Landscape';

const FIRST_RUN = 'M160 268C150 224 232 236 226 190';
const SECOND_RUN = 'M226 190C222 158 164 172 168 136S200 104 218 100';

/** A walk held inside a locked phone. */
export function PrivacyArtwork(): ReactElement {
  const { colors } = useTheme();
  return (
    <ArtworkCanvas
      drawing={
        <>
          <Landscape />
          <Rect
            x={118}
            y={40}
            width={154}
            height={280}
            rx={28}
            fill={colors.mapLand}
            stroke={colors.onSurface}
            strokeWidth={7}
          />
          <Rect x={175} y={54} width={40} height={10} rx={5} fill={colors.onSurface} />
          <G fill="none" strokeLinecap="round">
            <Path d={FIRST_RUN + SECOND_RUN} stroke={colors.routeCasing} strokeWidth={10} />
            <Path d={FIRST_RUN} stroke={SPEED_BAND_COLORS.medium} strokeWidth={6.5} />
            <Path d={SECOND_RUN} stroke={SPEED_BAND_COLORS.slow} strokeWidth={6.5} />
          </G>
          <Circle
            cx={218}
            cy={100}
            r={9}
            fill={colors.primary}
            stroke={colors.marker}
            strokeWidth={3}
          />
        </>
      }
    >
      <ArtworkMarker x={272} y={270} size={76}>
        <Icon name="lock-closed" size={36} color="primary" />
      </ArtworkMarker>
    </ArtworkCanvas>
  );
}
