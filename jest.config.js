const ES_MODULE_PACKAGES = [
  'd3-.*',
  'internmap',
  'supercluster',
  'kdbush',
  '@noble',
  '@mapbox',
  'pbf',
];
const REACT_NATIVE_PACKAGES = [
  '(jest-)?react-native.*',
  '@react-native.*',
  'expo.*',
  '@expo.*',
  '@gorhom',
  '@maplibre',
  '@shopify',
  'standard-navigation',
];

const sharedConfig = {
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
  transform: { '\\.m?[jt]sx?$': 'babel-jest' },
  modulePathIgnorePatterns: ['<rootDir>/output/'],
  transformIgnorePatterns: [
    `/node_modules/(?!(${[...ES_MODULE_PACKAGES, ...REACT_NATIVE_PACKAGES].join('|')})/)`,
  ],
};

module.exports = {
  testTimeout: 120_000,
  projects: [
    {
      ...sharedConfig,
      displayName: 'node',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/**/*.test.ts'],
      testPathIgnorePatterns: ['/node_modules/', '<rootDir>/adapters/'],
    },
    {
      ...sharedConfig,
      displayName: 'react-native',
      preset: 'jest-expo',
      testMatch: ['<rootDir>/**/*.test.tsx', '<rootDir>/adapters/**/*.test.ts'],
      setupFilesAfterEnv: ['<rootDir>/test/helpers/setupReactNative.tsx'],
    },
  ],
};
