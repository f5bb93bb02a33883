import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';

import type { MoodAttachment } from '@/lib/attachments/attachment';
import { sampleEvenly } from '@/lib/sharing/summaryContent';
import { PICTURE_MAP_SIZE } from '@/lib/sharing/summaryMap';
import { COLORS } from '@/lib/theme/colors';

import { MoodMarker } from './MoodMarker';

const TRAIL_PATH =
  'M44 288C52 274 60 268 84 262S150 262 168 244S190 212 222 208S268 200 278 176S286 150 312 142';
/** Points on `TRAIL_PATH`, from its near end. */
const TRAIL_STOPS = [
  { x: 84, y: 262 },
  { x: 168, y: 244 },
  { x: 222, y: 208 },
  { x: 278, y: 176 },
  { x: 312, y: 142 },
];

/** Replaces the map for a walk with no track. The moods lie along a drawn trail. */
export function LandscapeFigure({ moods }: { moods: readonly MoodAttachment[] }): ReactElement {
  const colors = COLORS.light;
  const shownMoods = sampleEvenly(moods, TRAIL_STOPS.length);
  const stops =
    shownMoods.length > 1 ? sampleEvenly(TRAIL_STOPS, shownMoods.length) : TRAIL_STOPS.slice(2);
  return (
    <View style={PICTURE_MAP_SIZE}>
      <Svg {...PICTURE_MAP_SIZE}>
        <Rect {...PICTURE_MAP_SIZE} fill={colors.primaryContainer} />
        <Circle cx={212} cy={78} r={28} fill={colors.onOverlayAccent} />
        <Path d="M0 160C60 112 110 118 170 156S280 104 360 124V288H0Z" fill={colors.mapPark} />
        <Path d="M0 218C80 182 170 186 240 222S330 240 360 232V288H0Z" fill={colors.mapWood} />
        <Path
          d={TRAIL_PATH}
          fill="none"
          stroke={colors.primary}
          strokeWidth={4}
          strokeLinecap="round"
          strokeDasharray="1 10"
        />
      </Svg>
      {shownMoods.map(({ id, emoji }, index) => (
        <MoodMarker key={id} emoji={emoji} {...stops[index]!} />
      ))}
    </View>
  );
}
