import type {
  ExpressionSpecification,
  FilterSpecification,
  LayerSpecification,
  StyleSpecification,
} from '@maplibre/maplibre-gl-style-spec';

import { COLORS, type Colors, type ColorScheme } from '@/lib/theme/colors';

import { ROUTE_ANCHOR_LAYERS } from './routeLayers';

/** Closer than this, the bundled coastline is kilometres off, so the dot grid replaces it. */
const WORLD_MAX_VISIBLE_ZOOM = 8;
const OPENMAPTILES_MAX_ZOOM = 14;

/** A server of vector tiles in the OpenMapTiles schema. */
export interface StreetTiles {
  /** With `{z}`, `{x}` and `{y}`. */
  urlTemplate: string;
  attribution: string;
}

/** The URIs of the files in assets/tiles. */
export interface BundledTiles {
  worldUri: string;
  gridUri: string;
}

function matchClasses(...classNames: string[]): FilterSpecification {
  return ['match', ['get', 'class'], classNames, true, false];
}

function interpolateWidth(widthAtZoom12: number, widthAtZoom18: number): ExpressionSpecification {
  return ['interpolate', ['exponential', 1.5], ['zoom'], 12, widthAtZoom12, 18, widthAtZoom18];
}

function createBundledLayers(colors: Colors): LayerSpecification[] {
  const maxzoom = WORLD_MAX_VISIBLE_ZOOM;
  return [
    { id: 'sea', type: 'background', maxzoom, paint: { 'background-color': colors.mapWater } },
    {
      id: 'continent',
      type: 'fill',
      source: 'world',
      'source-layer': 'land',
      maxzoom,
      paint: { 'fill-color': colors.mapLand },
    },
    {
      id: 'border',
      type: 'line',
      source: 'world',
      'source-layer': 'border',
      maxzoom,
      paint: { 'line-color': colors.outline, 'line-width': 0.75 },
    },
    {
      id: 'grid',
      type: 'circle',
      source: 'grid',
      'source-layer': 'dot',
      minzoom: WORLD_MAX_VISIBLE_ZOOM,
      paint: {
        'circle-color': colors.onSurfaceSubtle,
        'circle-opacity': 0.34,
        'circle-radius': 1.6,
      },
    },
  ];
}

function createStreetLayers(colors: Colors): LayerSpecification[] {
  const createFill = (id: string, sourceLayer: string, color: string) =>
    ({
      id,
      type: 'fill',
      source: 'streets',
      'source-layer': sourceLayer,
      paint: { 'fill-color': color },
    }) as const;
  const createLine = (id: string, color: string, width: ExpressionSpecification) =>
    ({
      id,
      type: 'line',
      source: 'streets',
      'source-layer': 'transportation',
      layout: { 'line-cap': 'round', 'line-join': 'round' },
      paint: { 'line-color': color, 'line-width': width },
    }) as const;
  const footpath = createLine('footpath', colors.mapFootpath, interpolateWidth(0.4, 1.8));

  return [
    // OpenMapTiles has no land polygon to cover the grid with, so wide strokes along its roads do.
    {
      ...createLine('ground', colors.mapLand, interpolateWidth(24, 280)),
      filter: matchClasses('primary', 'secondary', 'tertiary', 'minor'),
      layout: { 'line-cap': 'square', 'line-join': 'bevel' },
    },
    { ...createFill('grass', 'landcover', colors.mapPark), filter: matchClasses('grass') },
    { ...createFill('wood', 'landcover', colors.mapWood), filter: matchClasses('wood') },
    {
      ...createFill('water', 'water', colors.mapWater),
      filter: ['!=', ['get', 'brunnel'], 'tunnel'],
    },
    {
      ...createLine('waterway', colors.mapWater, interpolateWidth(0.8, 5)),
      'source-layer': 'waterway',
      filter: ['!=', ['get', 'brunnel'], 'tunnel'],
    },
    {
      ...createFill('building', 'building', colors.mapBuilding),
      minzoom: 12.5,
      // Antialiasing draws every outline as well, and at this contrast it cannot be seen.
      paint: { 'fill-color': colors.mapBuilding, 'fill-antialias': false },
    },
    {
      ...footpath,
      minzoom: 12.5,
      filter: matchClasses('path', 'track'),
      layout: { 'line-join': 'round' },
      paint: { ...footpath.paint, 'line-dasharray': [2.5, 1.5] },
    },
    {
      ...createLine('service-road', colors.mapRoad, interpolateWidth(0.3, 7)),
      filter: matchClasses('service'),
    },
    {
      ...createLine('minor-road', colors.mapRoad, interpolateWidth(0.7, 16)),
      filter: matchClasses('minor', 'tertiary', 'busway'),
    },
    {
      ...createLine('major-road', colors.mapRoad, interpolateWidth(1.6, 24)),
      filter: matchClasses('motorway', 'trunk', 'primary', 'secondary'),
    },
  ];
}

/**
 * The style has no text or icon, so it requests nothing but street tiles. It loads with no network
 * and with neither kind of tile, which matters because the route attaches only to a loaded style.
 */
export function createMapStyle(
  colorScheme: ColorScheme,
  bundledTiles: BundledTiles | null,
  streetTiles: StreetTiles | null,
): StyleSpecification {
  const colors = COLORS[colorScheme];
  return {
    version: 8,
    sources: {
      ...(bundledTiles && {
        world: { type: 'vector', url: `pmtiles://${bundledTiles.worldUri}` },
        // The URL has no {z}/{x}/{y}, so one file serves as every tile.
        grid: { type: 'vector', tiles: [bundledTiles.gridUri] },
      }),
      ...(streetTiles && {
        streets: {
          type: 'vector',
          tiles: [streetTiles.urlTemplate],
          maxzoom: OPENMAPTILES_MAX_ZOOM,
        },
      }),
    },
    layers: [
      { id: 'land', type: 'background', paint: { 'background-color': colors.mapLand } },
      ...(bundledTiles ? createBundledLayers(colors) : []),
      ...(streetTiles ? createStreetLayers(colors) : []),
      ...ROUTE_ANCHOR_LAYERS,
    ],
  };
}
