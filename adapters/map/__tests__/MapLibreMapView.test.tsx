/** Renders MapLibre's own React components. Only its native modules are replaced. */
import { GeoJSONSource, Marker } from '@maplibre/maplibre-react-native';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { useAssets, type Asset } from 'expo-asset';
import Constants from 'expo-constants';
import type { ReactElement } from 'react';
import { Text } from 'react-native';

import { CAMERA_EASE_DURATION_MS, type MapViewProps } from '@/lib/map/mapView';
import type { SpeedRun } from '@/lib/track/speedRuns';

import { MapLibreMapView } from '../MapLibreMapView';

const mockSetCameraStop = jest.fn();

jest.mock('react-native/Libraries/TurboModule/TurboModuleRegistry', () => {
  const registry = jest.requireActual('react-native/Libraries/TurboModule/TurboModuleRegistry');
  const mapLibreModule = {
    setStop: (_: number, stop: unknown) => mockSetCameraStop(stop),
    onLog: () => ({ remove() {} }),
  };
  return {
    ...registry,
    getEnforcing: (name: string) =>
      name.startsWith('MLRN') ? mapLibreModule : registry.getEnforcing(name),
  };
});
jest.mock('react-native/Libraries/ReactNative/RendererProxy', () => ({
  ...jest.requireActual('react-native/Libraries/ReactNative/RendererProxy'),
  findNodeHandle: () => 1,
}));
jest.mock('expo-asset', () => ({ useAssets: jest.fn() }));
jest.mock('expo-constants', () => ({ expoConfig: {} }));
jest.mock('@/assets/tiles/world.pmtiles', () => 1);
jest.mock('@/assets/tiles/grid.mvt', () => 2);

type Props = MapViewProps<ReactElement>;

const TILE_URL = 'https://tiles.example/{z}/{x}/{y}.pbf';
const ASSETS = [
  { localUri: 'file:///cache/world.pmtiles' },
  { localUri: 'file:///cache/grid.mvt' },
];
const CHUNK: SpeedRun[] = [
  {
    band: 'slow',
    coordinates: [
      [-0.16, 51.5],
      [-0.15, 51.5],
    ],
  },
];
const NEXT_CAMERA = { center: { lat: 52, lon: 1 }, zoom: 14 };

const findNativeViews = (name: string) => screen.UNSAFE_root.findAll(({ type }) => type === name);
const getNativeMap = () => findNativeViews('MLRNMapView')[0]!;
const getMapStyle = () => JSON.parse(getNativeMap().props.mapStyle);

function renderMap(overrides: Partial<Props> = {}) {
  const props: Props = {
    colorScheme: 'light',
    lineChunks: [CHUNK],
    lineStyle: 'speed',
    pins: [],
    annotations: [],
    camera: { center: { lat: 51.5, lon: -0.16 }, zoom: 15 },
    cameraTransition: 'jump',
    isInteractive: true,
    onGestureStart: jest.fn(),
    onCameraSettle: jest.fn(),
    onStyleLoad: jest.fn(),
    ...overrides,
  };
  render(<MapLibreMapView {...props} />);
  fireEvent(screen.root, 'layout');
  return {
    props,
    updateProps: (changes: Partial<Props>) =>
      screen.rerender(<MapLibreMapView {...props} {...changes} />),
  };
}

function renderLoadedMap(overrides?: Partial<Props>) {
  const map = renderMap(overrides);
  fireEvent(getNativeMap(), 'didFinishLoadingStyle');
  mockSetCameraStop.mockClear();
  return map;
}

beforeEach(() => {
  mockSetCameraStop.mockClear();
  jest.mocked(useAssets).mockReturnValue([ASSETS as Asset[], undefined]);
  Constants.expoConfig!.extra = {};
});

describe('style', () => {
  it('reads only local files when no tile URL is set', () => {
    renderMap();
    expect(getMapStyle().sources).toEqual({
      world: { type: 'vector', url: 'pmtiles://file:///cache/world.pmtiles' },
      grid: { type: 'vector', tiles: ['file:///cache/grid.mvt'] },
    });
  });

  it('reads street tiles from the configured URL', () => {
    Constants.expoConfig!.extra = { mapTileUrl: TILE_URL, mapTileAttribution: 'Credit' };
    renderMap();
    expect(getMapStyle().sources.streets.tiles).toEqual([TILE_URL]);
  });

  it('reports the configured attribution once the style has loaded', () => {
    Constants.expoConfig!.extra = { mapTileUrl: TILE_URL, mapTileAttribution: 'Credit' };
    expect(renderLoadedMap().props.onStyleLoad).toHaveBeenCalledWith('Credit');
  });

  it('still draws the line when the bundled tiles cannot be copied', () => {
    jest.mocked(useAssets).mockReturnValue([undefined, new Error('No space left')]);
    renderMap();
    expect(getMapStyle().sources).toEqual({});
    expect(findNativeViews('MLRNGeoJSONSource')[0]!.props.data).toContain(
      '[[-0.16,51.5],[-0.15,51.5]]',
    );
  });
});

describe('content', () => {
  it('does not send an unchanged chunk again', () => {
    const { updateProps } = renderLoadedMap();
    const getFirstChunkData = () =>
      screen.UNSAFE_root.findAllByType(GeoJSONSource.type)[0]!.props.data;
    const initialData = getFirstChunkData();
    updateProps({ lineChunks: [CHUNK, [...CHUNK]] });
    expect(getFirstChunkData()).toBe(initialData);
  });

  it('inserts each layer before a layer that the style has', () => {
    renderMap();
    const beforeIds = new Set(findNativeViews('MLRNLayer').map(({ props }) => props.beforeId));
    expect(
      getMapStyle()
        .layers.slice(-3)
        .map(({ id }: { id: string }) => id),
    ).toEqual([...beforeIds]);
  });

  function renderAnnotation() {
    const onPress = jest.fn();
    const content = <Text>😌</Text>;
    renderMap({
      annotations: [
        { id: 'a', position: { lat: 51.5, lon: -0.16 }, label: 'Calm', content, onPress },
      ],
    });
    return onPress;
  }

  it('positions a marker by longitude, then latitude', () => {
    renderAnnotation();
    expect(screen.UNSAFE_getByType(Marker).props.lngLat).toEqual([-0.16, 51.5]);
  });

  it.each(['press', 'accessibilityAction'])(
    'calls onPress for the %s event of a marker',
    (eventName) => {
      const onPress = renderAnnotation();
      fireEvent(screen.getByRole('button', { name: 'Calm' }), eventName);
      expect(onPress).toHaveBeenCalledTimes(1);
    },
  );
});

describe('camera', () => {
  it('starts at the camera of its props', () => {
    renderMap();
    expect(findNativeViews('MLRNCamera')[0]!.props.initialViewState).toEqual({
      center: [-0.16, 51.5],
      zoom: 15,
    });
  });

  it('applies a camera that changed before the style loaded', () => {
    renderMap().updateProps({ camera: NEXT_CAMERA });
    fireEvent(getNativeMap(), 'didFinishLoadingStyle');
    expect(mockSetCameraStop.mock.calls).toEqual([[{ center: [1, 52], zoom: 14, duration: 0 }]]);
  });

  it('eases to a new camera', () => {
    renderLoadedMap().updateProps({ camera: NEXT_CAMERA, cameraTransition: 'ease' });
    expect(mockSetCameraStop.mock.calls).toEqual([
      [{ center: [1, 52], zoom: 14, duration: CAMERA_EASE_DURATION_MS, easing: 'ease' }],
    ]);
  });

  it('sends no command while gestures own the camera', () => {
    renderLoadedMap().updateProps({ camera: NEXT_CAMERA, cameraTransition: 'none' });
    expect(mockSetCameraStop).not.toHaveBeenCalled();
  });

  it.each([
    [true, 1],
    [false, 0],
  ])('with userInteraction %s reports %d gestures', (userInteraction, expectedCount) => {
    const { props } = renderLoadedMap();
    fireEvent(getNativeMap(), 'regionWillChange', { nativeEvent: { userInteraction } });
    expect(props.onGestureStart).toHaveBeenCalledTimes(expectedCount);
  });

  it('reports where a movement ended, with a valid longitude', () => {
    const { props } = renderLoadedMap();
    fireEvent(getNativeMap(), 'regionDidChange', { nativeEvent: { center: [181, 52], zoom: 12 } });
    expect(props.onCameraSettle).toHaveBeenCalledWith({ center: { lat: 52, lon: -179 }, zoom: 12 });
  });

  it('switches every gesture off when it is not interactive', () => {
    renderMap({ isInteractive: false });
    expect(getNativeMap().props).toMatchObject({
      dragPan: false,
      touchZoom: false,
      doubleTapZoom: false,
      doubleTapHoldZoom: false,
      touchRotate: false,
      touchPitch: false,
    });
  });
});
