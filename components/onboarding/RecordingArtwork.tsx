import { range } from 'd3-array';
import type { ReactElement } from 'react';
import { Circle, G, Path } from 'react-native-svg';

import { Emoji } from '@/components/ui/Emoji';
import { useTheme } from '@/components/ui/theme';
import { SPEED_BAND_COLORS } from '@/lib/theme/colors';

import { ArtworkCanvas } from './ArtworkCanvas';
import { ArtworkMarker } from './ArtworkMarker';

const STREET_GRID = range(-330, 720, 55)
  .map((offset) => `M${offset} -400V800M-400 ${offset}H800`)
  .join('');

const ROUTE_RUNS = [
  { band: 'medium', path: 'M318 122L304 62L196 79' },
  { band: 'slow', path: 'M196 79C160 84 150 112 118 108' },
  { band: 'medium', path: 'M118 108C84 104 58 112 62 146L76 236' },
  { band: 'fast', path: 'M76 236L81 266L135 257' },
  { band: 'medium', path: 'M135 257L189 249L181 196L236 187' },
  { band: 'slow', path: 'M236 187C272 182 262 232 284 246S330 268 318 304' },
] as const;

/** A walk through a town, from an anxious mood to a calm one. */
export function RecordingArtwork(): ReactElement {
  const { colors } = useTheme();
  return (
    <ArtworkCanvas
      drawing={
        <G fill="none" strokeLinecap="round" strokeLinejoin="round">
          <Path
            d={STREET_GRID}
            stroke={colors.mapRoad}
            strokeWidth={7}
            transform="rotate(-9 195 195)"
          />
          <Path
            d="M-300 40L168 -8Q196 -8 200 22L208 104Q208 124 186 130L-300 236Z"
            fill={colors.mapPark}
          />
          <Path d="M-20 60C20 20 70 26 104 34S128 70 84 74 10 120 -20 60Z" fill={colors.mapWater} />
          <Path
            d="M250 190C276 140 360 150 700 120V420C420 400 290 372 262 320S232 226 250 190Z"
            fill={colors.mapPark}
          />
          <Path
            d="M-40 150C10 140 30 104 62 112M150 96C140 60 168 40 150 -4M284 246C320 226 340 190 420 200M318 304C340 330 380 310 430 340"
            stroke={colors.mapFootpath}
            strokeWidth={1.5}
            strokeDasharray="4 4"
          />
          <Path
            d={ROUTE_RUNS.map(({ path }) => path).join('')}
            stroke={colors.routeCasing}
            strokeWidth={10}
          />
          {ROUTE_RUNS.map(({ band, path }) => (
            <Path key={path} d={path} stroke={SPEED_BAND_COLORS[band]} strokeWidth={6.5} />
          ))}
          <Circle cx={318} cy={304} r={26} fill={colors.primary} opacity={0.22} />
          <Circle
            cx={318}
            cy={304}
            r={10}
            fill={colors.primary}
            stroke={colors.marker}
            strokeWidth={3.5}
          />
        </G>
      }
    >
      <ArtworkMarker x={318} y={126}>
        <Emoji emoji="😟" size={24} />
      </ArtworkMarker>
      <ArtworkMarker x={63} y={146}>
        <Emoji emoji="🤔" size={24} />
      </ArtworkMarker>
      <ArtworkMarker x={236} y={187}>
        <Emoji emoji="😌" size={24} />
      </ArtworkMarker>
    </ArtworkCanvas>
  );
}
