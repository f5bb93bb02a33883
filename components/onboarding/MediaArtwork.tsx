import type { ReactElement } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';

import { Emoji } from '@/components/ui/Emoji';
import { Icon } from '@/components/ui/Icon';
import { useTheme } from '@/components/ui/theme';
import { COLORS } from '@/lib/theme/colors';

import { ArtworkCanvas } from './ArtworkCanvas';
import { ArtworkMarker } from './ArtworkMarker';
import { Landscape } from './Landscape';

const WAVEFORM_PATH = [4, 9, 15, 8, 12, 17, 10, 5, 11, 14, 7, 3]
  .map((amplitude, index) => `M${236 + index * 9} ${196 - amplitude}v${2 * amplitude}`)
  .join('');

/** A photo, an audio clip, a note and a mood along a path. */
export function MediaArtwork(): ReactElement {
  const { colors } = useTheme();
  const photoColors = COLORS.light;
  return (
    <ArtworkCanvas
      drawing={
        <>
          <Landscape />
          <G transform="rotate(-7 105 130)">
            <Rect x={32} y={56} width={150} height={150} rx={18} fill={colors.marker} />
            <Rect x={41} y={65} width={132} height={132} rx={11} fill={photoColors.mapWater} />
            <Circle cx={142} cy={96} r={13} fill={photoColors.warningContainer} />
            <Path
              d="M41 160L84 104L114 144L134 124L173 166V180H41Z"
              fill={photoColors.onSurfaceSubtle}
            />
            <Path
              d="M41 168Q100 148 173 166V186Q173 197 162 197H52Q41 197 41 186Z"
              fill={photoColors.mapWood}
            />
          </G>
          <Rect x={184} y={168} width={170} height={56} rx={28} fill={colors.marker} />
          <Circle cx={210} cy={196} r={16} fill={colors.primary} />
          <Path d="M205 188L219 196L205 204Z" fill={colors.onPrimary} />
          <Path d={WAVEFORM_PATH} stroke={colors.primary} strokeWidth={4} strokeLinecap="round" />
        </>
      }
    >
      <ArtworkMarker x={180} y={268} size={68}>
        <Emoji emoji="🥰" size={38} />
      </ArtworkMarker>
      <ArtworkMarker x={256} y={334} size={48}>
        <Icon name="document-text-outline" color="onMarker" />
      </ArtworkMarker>
    </ArtworkCanvas>
  );
}
