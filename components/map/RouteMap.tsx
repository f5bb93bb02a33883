import { useMemo, useState, type ReactElement } from 'react';
import { Dimensions, View, type StyleProp, type ViewStyle } from 'react-native';

import { useServices } from '@/components/services/servicesContext';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { createThemedStyles, useTheme } from '@/components/ui/theme';
import { createUniformInsets, type EdgeInsets, type Size } from '@/lib/map/camera';
import { computeFollowBounds } from '@/lib/map/followBounds';
import type { LineStyle } from '@/lib/map/mapView';
import type { MapMarker } from '@/lib/map/markerClusters';
import { buildPins, type EndPins } from '@/lib/map/pins';
import { PAGE_GUTTER, SPACING } from '@/lib/theme/metrics';
import type { Bounds } from '@/lib/track/geodesy';
import type { SpeedRun } from '@/lib/track/speedRuns';
import type { Position } from '@/lib/track/trackPoint';

import { MAX_MAP_FONT_SCALE, ScaleBar } from './ScaleBar';
import { useMapCamera } from './useMapCamera';
import { useMarkerAnnotations, type MarkerProps } from './useMarkerAnnotations';

/** Keeps a marker at the edge of the route clear of the map's edges. */
const MARKER_MARGIN = 34;
const LINE_MARGIN = 22;
/** The extra margin at the bottom that keeps the route clear of the scale bar. */
const SCALE_BAR_MARGIN = 20;
/** Leaves room for the attribution under the button. */
const RECENTER_BUTTON_OFFSET = 36;

export interface RouteMapProps<Marker> extends MarkerProps<Marker> {
  /** Each chunk is one map source. Keep the identity of a chunk that has not changed. */
  lineChunks: readonly (readonly SpeedRun[])[];
  lineStyle?: LineStyle;
  /** What the camera shows. Without it, the camera follows `position`. */
  fitBounds?: Bounds | null;
  position?: Position | null;
  endPins?: EndPins;
  /** The parts of the map that panels cover. */
  insets?: Partial<EdgeInsets>;
  /** When false the map is a picture: touches pass through, and screen readers skip it. */
  isInteractive?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function RouteMap<Marker extends MapMarker>({
  lineChunks,
  lineStyle = 'speed',
  fitBounds,
  position = null,
  endPins = 'none',
  insets,
  isInteractive = true,
  style,
  ...markerProps
}: RouteMapProps<Marker>): ReactElement {
  const styles = useStyles();
  const { scheme } = useTheme();
  const { MapView } = useServices().views;
  const [size, setSize] = useState<Size>(() => Dimensions.get('window'));
  const [attribution, setAttribution] = useState<string | null>(null);

  const { top, right, bottom, left } = { ...createUniformInsets(0), ...insets };
  const margin = markerProps.markers ? MARKER_MARGIN : LINE_MARGIN;
  const padding = {
    top: top + margin,
    right: right + margin,
    bottom: bottom + margin + (isInteractive ? SCALE_BAR_MARGIN : 0),
    left: left + margin,
  };
  const target = fitBounds ?? (position && computeFollowBounds(lineChunks, position));
  const { viewProps, isMovedByUser, recenter } = useMapCamera(target, size, padding);
  const annotations = useMarkerAnnotations(markerProps, viewProps.camera, size);
  const pins = useMemo(
    () => buildPins(lineChunks, endPins, position),
    [lineChunks, endPins, position],
  );

  return (
    <View
      aria-hidden={!isInteractive}
      style={[styles.map, !isInteractive && styles.untouchable, style ?? styles.fill]}
      onLayout={({ nativeEvent: { layout } }) => {
        // A hidden screen or tab reports an empty layout, which must not move the camera.
        if (layout.width > 0 && layout.height > 0) setSize(layout);
      }}
    >
      <MapView
        {...viewProps}
        colorScheme={scheme}
        lineChunks={lineChunks}
        lineStyle={lineStyle}
        pins={pins}
        annotations={annotations}
        isInteractive={isInteractive && target !== null}
        onStyleLoad={setAttribution}
      />
      {target && (
        <View
          style={[
            styles.footer,
            isInteractive && styles.interactiveFooter,
            { left, right, bottom },
          ]}
        >
          <View>{isInteractive && <ScaleBar camera={viewProps.camera} />}</View>
          <Text
            variant="label"
            color="onSurfaceVariant"
            align="right"
            maxFontSizeMultiplier={MAX_MAP_FONT_SCALE}
            style={styles.attribution}
          >
            {attribution}
          </Text>
        </View>
      )}
      {isMovedByUser && (
        <IconButton
          icon={fitBounds ? 'scan-outline' : 'locate-outline'}
          label={fitBounds ? 'Show the whole route' : 'Recentre the map'}
          variant="overlay"
          size={48}
          iconSize={22}
          style={[
            styles.recenter,
            { right: right + PAGE_GUTTER, bottom: bottom + RECENTER_BUTTON_OFFSET },
          ]}
          onPress={recenter}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  map: { overflow: 'hidden', backgroundColor: colors.mapLand },
  fill: { flex: 1 },
  untouchable: { pointerEvents: 'none' },
  footer: {
    position: 'absolute',
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: SPACING.md,
    paddingHorizontal: SPACING.sm,
    paddingBottom: SPACING.xxs,
    pointerEvents: 'none',
  },
  interactiveFooter: { paddingHorizontal: PAGE_GUTTER, paddingBottom: SPACING.md },
  attribution: { flex: 1 },
  recenter: { position: 'absolute' },
}));
