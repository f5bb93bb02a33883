import type { SpeedBand } from '@/lib/track/speed';

export type ColorScheme = 'light' | 'dark';

const SCHEME_INDEPENDENT_COLORS = {
  primary: '#AD5A33',
  primaryActive: '#984F2F',
  onPrimary: '#FFFFFF',
  error: '#A4261C',
  errorActive: '#8A1F17',
  onError: '#FFFFFF',
  /** Controls that float over a map. */
  overlay: '#1B1E1C',
  overlayActive: '#343A35',
  overlayOutline: '#343A35',
  onOverlay: '#F7F8F6',
  onOverlayAccent: '#E4A17F',
  onOverlayWarning: '#E7BD62',
  /** Map markers and switch thumbs. */
  marker: '#FFFFFF',
  onMarker: '#111412',
  /** The photo and video viewer. */
  viewerBackground: '#000000',
  routeCasing: '#111412',
};

const LIGHT_COLORS = {
  ...SCHEME_INDEPENDENT_COLORS,
  background: '#F7F8F6',
  surface: '#FFFFFF',
  surfaceVariant: '#F0F2EF',
  surfaceActive: '#E8EBE8',
  onSurface: '#111412',
  onSurfaceVariant: '#4F5752',
  /** Only on `background` and `surface`. */
  onSurfaceSubtle: '#69726C',
  outlineVariant: '#DEE2DF',
  outline: '#C8CEC9',
  primaryContainer: '#F5E9E2',
  /** All rust text. `primary` has too little contrast for text in the dark scheme. */
  onPrimaryContainer: '#984F2F',
  warningContainer: '#FFF4D6',
  warningOutline: '#D7A942',
  onWarningContainer: '#785400',
  errorContainer: '#FDE9E7',
  errorOutline: '#D97870',
  onErrorContainer: '#A4261C',
  scrim: 'rgba(17, 20, 18, 0.46)',
  mapLand: '#EEF0E9',
  mapPark: '#D4E8CC',
  mapWood: '#B9D6AE',
  mapWater: '#B9D8ED',
  mapBuilding: '#E4E6DF',
  mapRoad: '#FFFFFF',
  mapFootpath: '#A9A083',
};

export type Colors = typeof LIGHT_COLORS;
export type ColorName = keyof Colors;

const DARK_COLORS: Colors = {
  ...SCHEME_INDEPENDENT_COLORS,
  background: '#0C0E0D',
  surface: '#141715',
  surfaceVariant: '#202521',
  surfaceActive: '#292F2A',
  onSurface: '#F7F8F6',
  onSurfaceVariant: '#C4CAC5',
  onSurfaceSubtle: '#A4ADA6',
  outlineVariant: '#343A35',
  outline: '#4B534D',
  primaryContainer: '#382219',
  onPrimaryContainer: '#E4A17F',
  warningContainer: '#2E260F',
  warningOutline: '#806A2B',
  onWarningContainer: '#E7BD62',
  errorContainer: '#351816',
  errorOutline: '#8E4B46',
  onErrorContainer: '#E49A94',
  scrim: 'rgba(0, 0, 0, 0.66)',
  mapLand: '#1B211C',
  mapPark: '#1C3324',
  mapWood: '#264630',
  mapWater: '#0E2740',
  mapBuilding: '#212822',
  mapRoad: '#343C36',
  mapFootpath: '#6B6A52',
};

export const COLORS: Record<ColorScheme, Colors> = { light: LIGHT_COLORS, dark: DARK_COLORS };

export const SPEED_BAND_COLORS: Record<SpeedBand, string> = {
  slow: '#1D8CFF',
  medium: '#22C55E',
  fast: '#F97316',
  veryFast: '#EF4444',
};
