import { readBuildSettings } from '../buildSettings';

it('has no default tile host', () => {
  expect(readBuildSettings({})).toEqual({ buildNumber: 1 });
});

it('treats an empty variable as unset', () => {
  const environment = { BUILD_NUMBER: '', APPLE_TEAM_ID: '', MAP_TILE_URL: '' };

  expect(readBuildSettings(environment)).toEqual({ buildNumber: 1 });
});

it.each(['0', '1.5', 'next'])('refuses BUILD_NUMBER %s', (buildNumber) => {
  expect(() => readBuildSettings({ BUILD_NUMBER: buildNumber })).toThrow('Invalid BUILD_NUMBER');
});

it.each(['http://tiles.example/{z}/{x}/{y}.pbf', 'https://tiles.example/tiles.json'])(
  'refuses MAP_TILE_URL %s',
  (url) => {
    const environment = { MAP_TILE_URL: url, MAP_TILE_ATTRIBUTION: '© Example' };

    expect(() => readBuildSettings(environment)).toThrow('Invalid MAP_TILE_URL');
  },
);

it('refuses MAP_TILE_URL without MAP_TILE_ATTRIBUTION', () => {
  const environment = { MAP_TILE_URL: 'https://tiles.example/{z}/{x}/{y}.pbf' };

  expect(() => readBuildSettings(environment)).toThrow('MAP_TILE_ATTRIBUTION is required');
});
