import { memo, type ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { SvgXml } from 'react-native-svg';

import type { MapSnapshot } from '@/lib/map/mapSnapshot';
import { buildRouteSvg } from '@/lib/sharing/routeSvg';
import type { SummaryMap } from '@/lib/sharing/summaryMap';
import { COLORS, type ColorScheme } from '@/lib/theme/colors';
import { RADIUS, SPACING } from '@/lib/theme/metrics';

import { FixedText } from './FixedText';
import { MoodMarker } from './MoodMarker';

interface MapFigureProps {
  map: SummaryMap;
  snapshot: MapSnapshot | null;
  scheme?: ColorScheme;
}

/** Memoized, because the screen renders at each step of an export's progress. */
export const MapFigure = memo(function MapFigure({
  map,
  snapshot,
  scheme = 'light',
}: MapFigureProps): ReactElement {
  const colors = COLORS[scheme];
  const { markup } = buildRouteSvg(map, { colors, hasGrid: !snapshot });
  return (
    <View style={[map.size, { backgroundColor: colors.mapLand }]}>
      {snapshot && (
        // A capture must not catch the picture half faded in.
        <Image
          source={{ uri: snapshot.dataUri }}
          fadeDuration={0}
          style={[StyleSheet.absoluteFill, map.size]}
        />
      )}
      <View style={StyleSheet.absoluteFill}>
        <SvgXml xml={markup} {...map.size} />
      </View>
      {map.moodMarkers.map(({ id, ...marker }) => (
        <MoodMarker key={id} {...marker} />
      ))}
      {snapshot && (
        <FixedText
          variant="label"
          style={[
            styles.credit,
            { color: colors.onSurfaceVariant, backgroundColor: colors.mapLand },
          ]}
        >
          {snapshot.attribution}
        </FixedText>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  credit: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    paddingHorizontal: SPACING.sm,
    borderTopLeftRadius: RADIUS.xs,
    fontWeight: '400',
  },
});
