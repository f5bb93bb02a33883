import { StaticMapImageManager } from '@maplibre/maplibre-react-native';
import Constants from 'expo-constants';

import { SNAPSHOT_TIMEOUT_MS } from '@/lib/map/mapSnapshot';

import { mapLibreSnapshot } from '../mapLibreSnapshot';

jest.mock('@maplibre/maplibre-react-native', () => ({
  StaticMapImageManager: { createImage: jest.fn() },
}));
jest.mock('expo-constants', () => ({ expoConfig: {} }));

const createImage = jest.mocked(StaticMapImageManager.createImage);
const TILE_URL = 'https://tiles.example/{z}/{x}/{y}.pbf';
const VIEW = {
  camera: { center: { lat: 51.5, lon: -0.16 }, zoom: 14.3 },
  size: { width: 360, height: 240 },
};

beforeEach(() => {
  jest.useFakeTimers();
  createImage.mockReset().mockResolvedValue('data:image/png;base64,AAAA');
  Constants.expoConfig!.extra = { mapTileUrl: TILE_URL, mapTileAttribution: 'Credit' };
});

afterEach(() => jest.useRealTimers());

it('requests the street map for the camera and size', async () => {
  await mapLibreSnapshot.createSnapshot(VIEW, 'light');
  expect(createImage).toHaveBeenCalledWith({
    mapStyle: expect.objectContaining({
      sources: { streets: expect.objectContaining({ tiles: [TILE_URL] }) },
    }),
    center: [-0.16, 51.5],
    zoom: 14.3,
    width: 360,
    height: 240,
    output: 'base64',
    logo: false,
  });
});

it('returns the picture with the attribution of its tiles', async () => {
  expect(await mapLibreSnapshot.createSnapshot(VIEW, 'light')).toEqual({
    dataUri: 'data:image/png;base64,AAAA',
    attribution: 'Credit',
  });
});

it('returns null without rendering when no tile URL is set', async () => {
  Constants.expoConfig!.extra = {};
  expect(await mapLibreSnapshot.createSnapshot(VIEW, 'light')).toBeNull();
  expect(createImage).not.toHaveBeenCalled();
});

it('returns null when rendering fails', async () => {
  createImage.mockRejectedValue(new Error('Could not create static map image'));
  expect(await mapLibreSnapshot.createSnapshot(VIEW, 'light')).toBeNull();
});

it('returns null after the timeout when rendering never settles', async () => {
  createImage.mockReturnValue(new Promise(() => {}));
  const snapshot = mapLibreSnapshot.createSnapshot(VIEW, 'light');
  await jest.advanceTimersByTimeAsync(SNAPSHOT_TIMEOUT_MS);
  expect(await snapshot).toBeNull();
});
