import { fireEvent, render, screen } from '@testing-library/react-native';
import { range } from 'd3-array';
import type { ReactElement } from 'react';
import { Text } from 'react-native';

import { ServicesContext } from '@/components/services/servicesContext';
import { FakeMapView } from '@/dev/fakes/FakeMapView';
import { FakeVideoView } from '@/dev/fakes/FakeVideoView';
import { createProjector } from '@/lib/map/camera';
import type { MapViewProps } from '@/lib/map/mapView';
import type { MapMarker } from '@/lib/map/markerClusters';
import type { Settings } from '@/lib/settings/settings';
import { computeBounds, offsetPosition } from '@/lib/track/geodesy';
import { createTestDevice, launchServices } from '@/test/helpers/testDevice';

import { RouteMap, type RouteMapProps } from '../RouteMap';

type Props = Partial<RouteMapProps<MapMarker>>;

const SIZE = { width: 390, height: 800 };
const START = { lat: 51.5, lon: -0.16 };
const END = offsetPosition(START, 300, -2000);
const BOUNDS = computeBounds([START, END]);

const getViewProps = () => screen.UNSAFE_getByType(FakeMapView).props as MapViewProps<ReactElement>;
const fireViewEvent = (name: string, ...args: unknown[]) =>
  fireEvent(screen.getByTestId('map-view'), name, ...args);
const projectPosition = (position: typeof START) =>
  createProjector(getViewProps().camera, SIZE)(position);

async function renderMap(props: Props, settings?: Partial<Settings>) {
  const services = {
    ...(await launchServices(await createTestDevice(settings))),
    views: { MapView: FakeMapView, VideoView: FakeVideoView },
  };
  const createElement = (changes?: Props) => (
    <ServicesContext value={services}>
      <RouteMap
        lineChunks={[]}
        renderMarker={(members) => <Text>{members.length}</Text>}
        getMarkerLabel={(members) => members.map(({ id }) => id).join(' and ')}
        {...props}
        {...changes}
      />
    </ServicesContext>
  );
  render(createElement());
  fireEvent(screen.root, 'layout', { nativeEvent: { layout: SIZE } });
  return (changes: Props) => screen.rerender(createElement(changes));
}

describe('camera', () => {
  it('fits the route clear of the panels', async () => {
    await renderMap({ fitBounds: BOUNDS, insets: { top: 100, bottom: 300 }, markers: [] });
    expect(projectPosition(START).y).toBeGreaterThan(100 + 22);
    expect(projectPosition(END).y).toBeLessThan(SIZE.height - 300 - 22);
  });

  it('keeps its camera while a hidden tab reports an empty layout', async () => {
    await renderMap({ fitBounds: BOUNDS });
    const { camera } = getViewProps();
    fireEvent(screen.root, 'layout', { nativeEvent: { layout: { width: 0, height: 0 } } });
    expect(getViewProps().camera).toBe(camera);
  });

  it('follows the position', async () => {
    const updateProps = await renderMap({ position: START });
    updateProps({ position: END });
    expect(projectPosition(END).x).toBeCloseTo(SIZE.width / 2);
  });

  it('jumps to the first position, even if the empty map settles after it arrives', async () => {
    const updateProps = await renderMap({ position: null });
    const emptyCamera = getViewProps().camera;
    updateProps({ position: START });
    fireViewEvent('cameraSettle', emptyCamera);
    expect(getViewProps().cameraTransition).toBe('jump');
  });

  it('eases to later positions', async () => {
    const updateProps = await renderMap({ position: START });
    fireViewEvent('cameraSettle', getViewProps().camera);
    updateProps({ position: offsetPosition(START, 5, 0) });
    expect(getViewProps().cameraTransition).toBe('ease');
  });

  it('stops following after a gesture', async () => {
    const updateProps = await renderMap({ position: START });
    fireViewEvent('gestureStart');
    updateProps({ position: END });
    expect(getViewProps().cameraTransition).toBe('none');
  });

  it('follows again after the recentre button is pressed', async () => {
    const updateProps = await renderMap({ position: START });
    fireViewEvent('gestureStart');
    updateProps({ position: END });
    fireEvent.press(screen.getByRole('button', { name: 'Recentre the map' }));
    expect(projectPosition(END).x).toBeCloseTo(SIZE.width / 2);
    expect(screen.queryByRole('button', { name: 'Recentre the map' })).toBeNull();
  });
});

describe('markers', () => {
  it('passes every overlapping marker to onMarkerPress', async () => {
    const markers = [
      { id: 'a', ...START },
      { id: 'b', ...offsetPosition(START, 5, 0) },
      { id: 'c', ...END },
    ];
    const onMarkerPress = jest.fn();
    await renderMap({ fitBounds: BOUNDS, markers, onMarkerPress });
    fireEvent.press(screen.getByRole('button', { name: 'a and b' }));
    expect(onMarkerPress).toHaveBeenCalledWith(markers.slice(0, 2));
  });

  it('mounts only the markers in view, out of 500', async () => {
    const markers = range(500).map((index) => ({
      id: `photo-${index}`,
      ...offsetPosition(START, index * 50, 0),
    }));
    await renderMap({ fitBounds: computeBounds(markers), markers, onMarkerPress: jest.fn() });
    fireViewEvent('gestureStart');
    fireViewEvent('cameraSettle', { center: markers[250], zoom: 17 });
    expect(
      getViewProps()
        .annotations.map(({ id }) => id)
        .sort(),
    ).toEqual(range(248, 253).map((index) => `photo-${index}`));
  });
});

describe('overlays', () => {
  it.each([
    ['km', 'Map scale: 50 m'],
    ['mi', 'Map scale: 200 ft'],
  ] as const)('shows the scale bar in %s', async (units, expectedLabel) => {
    await renderMap({ position: START }, { units });
    expect(screen.getByLabelText(expectedLabel)).toBeOnTheScreen();
  });

  it('shows no scale bar before there is a position', async () => {
    await renderMap({ position: null });
    expect(screen.queryByLabelText(/Map scale/)).toBeNull();
  });

  it('shows the credit of the street tiles', async () => {
    await renderMap({ fitBounds: BOUNDS });
    fireViewEvent('styleLoad', '© OpenStreetMap');
    expect(screen.getByText('© OpenStreetMap')).toBeOnTheScreen();
  });

  it.each(['50 m', '© OpenStreetMap'])('limits the font scale of %s', async (text) => {
    await renderMap({ position: START }, { units: 'km' });
    fireViewEvent('styleLoad', '© OpenStreetMap');
    expect(screen.getByText(text)).toHaveProp('maxFontSizeMultiplier', 1.2);
  });
});
