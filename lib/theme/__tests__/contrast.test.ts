import { COLORS } from '../colors';

const SURFACES = ['background', 'surface', 'surfaceVariant', 'surfaceActive'];

/** Each text colour, with every colour that it is drawn on. */
const BACKGROUNDS_BY_TEXT = {
  onSurface: [...SURFACES, 'primaryContainer', 'outlineVariant', 'mapLand'],
  onSurfaceVariant: [...SURFACES, 'primaryContainer', 'mapLand'],
  onSurfaceSubtle: ['background', 'surface'],
  onPrimary: ['primary', 'primaryActive'],
  onPrimaryContainer: [...SURFACES, 'primaryContainer'],
  onWarningContainer: ['warningContainer', 'surface'],
  onErrorContainer: [...SURFACES, 'errorContainer'],
  onError: ['error', 'errorActive'],
  onOverlay: ['overlay', 'overlayActive', 'viewerBackground'],
  onOverlayAccent: ['overlay'],
  onOverlayWarning: ['overlay'],
  onMarker: ['marker'],
};

/** WCAG 2 relative luminance. */
function computeLuminance(hexColor) {
  const [red, green, blue] = [1, 3, 5].map((index) => {
    const channel = parseInt(hexColor.slice(index, index + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function computeContrastRatio(firstColor, secondColor) {
  const luminances = [firstColor, secondColor].map(computeLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each(Object.entries(COLORS))('the %s scheme', (_, colors) => {
  it.each(Object.entries(BACKGROUNDS_BY_TEXT))(
    'gives %s a contrast of 4.5',
    (text, backgrounds) => {
      const failingBackgrounds = backgrounds.filter(
        (background) => computeContrastRatio(colors[text], colors[background]) < 4.5,
      );

      expect(failingBackgrounds).toEqual([]);
    },
  );
});
