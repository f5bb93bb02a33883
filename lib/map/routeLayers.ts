/** The sources and layers that a map view adds to the style for the line and the pins. */
import type {
  BackgroundLayerSpecification,
  CircleLayerSpecification,
  LineLayerSpecification,
} from '@maplibre/maplibre-gl-style-spec';
import type { FeatureCollection } from 'geojson';

import { COLORS, SPEED_BAND_COLORS } from '@/lib/theme/colors';
import { ROUTE_CASING_WIDTH, ROUTE_LINE_WIDTH } from '@/lib/theme/metrics';
import type { SpeedRun } from '@/lib/track/speedRuns';

import type { LineStyle, MapPin } from './mapView';

const CASING_ANCHOR_ID = 'casing-anchor';
const LINE_ANCHOR_ID = 'line-anchor';
const PIN_ANCHOR_ID = 'pin-anchor';

/** The line and the pins look the same in both colour schemes. */
const { routeCasing, marker, onMarker, primary, onSurfaceSubtle } = COLORS.light;

/**
 * Hidden layers at the top of the style. Inserting before them keeps every casing under every
 * line, and the pins above both, in whatever order chunks are added.
 */
export const ROUTE_ANCHOR_LAYERS = [CASING_ANCHOR_ID, LINE_ANCHOR_ID, PIN_ANCHOR_ID].map(
  (id): BackgroundLayerSpecification => ({
    id,
    type: 'background',
    layout: { visibility: 'none' },
  }),
);

export interface RouteSource {
  id: string;
  data: FeatureCollection;
  layers: { beforeId: string; layer: LineLayerSpecification | CircleLayerSpecification }[];
}

function createLineLayers(source: string, lineStyle: LineStyle): RouteSource['layers'] {
  const createLayer = (
    name: string,
    paint: LineLayerSpecification['paint'],
  ): LineLayerSpecification => ({
    id: `${source}-${name}`,
    type: 'line',
    source,
    layout: { 'line-cap': 'round', 'line-join': 'round' },
    paint,
  });
  if (lineStyle === 'muted') {
    const paint = { 'line-color': onSurfaceSubtle, 'line-width': 2.5, 'line-opacity': 0.55 };
    return [{ beforeId: LINE_ANCHOR_ID, layer: createLayer('muted', paint) }];
  }
  return [
    {
      beforeId: CASING_ANCHOR_ID,
      layer: createLayer('casing', { 'line-color': routeCasing, 'line-width': ROUTE_CASING_WIDTH }),
    },
    {
      beforeId: LINE_ANCHOR_ID,
      layer: createLayer('band', {
        'line-color': ['get', 'color'],
        'line-width': ROUTE_LINE_WIDTH,
      }),
    },
  ];
}

export function createLineSource(
  chunkIndex: number,
  runs: readonly SpeedRun[],
  lineStyle: LineStyle,
): RouteSource {
  const id = `${lineStyle}-line-${chunkIndex}`;
  return {
    id,
    data: {
      type: 'FeatureCollection',
      features: runs.map(({ band, coordinates }) => ({
        type: 'Feature',
        properties: { color: SPEED_BAND_COLORS[band] },
        geometry: { type: 'LineString', coordinates },
      })),
    },
    layers: createLineLayers(id, lineStyle),
  };
}

function createPinLayer(
  id: string,
  kind: MapPin['kind'],
  paint: CircleLayerSpecification['paint'],
): RouteSource['layers'][number] {
  return {
    beforeId: PIN_ANCHOR_ID,
    layer: { id, type: 'circle', source: 'pins', filter: ['==', ['get', 'kind'], kind], paint },
  };
}

function createDotPaint(
  color: string,
  radius: number,
  strokeColor: string,
): CircleLayerSpecification['paint'] {
  return {
    'circle-color': color,
    'circle-radius': radius,
    'circle-stroke-color': strokeColor,
    'circle-stroke-width': 3,
  };
}

const PIN_LAYERS = [
  createPinLayer('start-pin', 'start', createDotPaint(marker, 4.5, onMarker)),
  createPinLayer('end-pin', 'end', createDotPaint(onMarker, 5.5, marker)),
  createPinLayer('position-halo', 'position', {
    'circle-color': primary,
    'circle-radius': 22,
    'circle-opacity': 0.24,
  }),
  createPinLayer('position-pin', 'position', createDotPaint(primary, 7, marker)),
];

export function createPinSource(pins: readonly MapPin[]): RouteSource {
  return {
    id: 'pins',
    data: {
      type: 'FeatureCollection',
      features: pins.map(({ kind, position }) => ({
        type: 'Feature',
        properties: { kind },
        geometry: { type: 'Point', coordinates: [position.lon, position.lat] },
      })),
    },
    layers: PIN_LAYERS,
  };
}
