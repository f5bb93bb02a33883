import { StyleSheet, useColorScheme } from 'react-native';

import { COLORS, type Colors, type ColorScheme } from '@/lib/theme/colors';

export function useTheme(): { scheme: ColorScheme; colors: Colors } {
  const scheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  return { scheme, colors: COLORS[scheme] };
}

/** Builds a style sheet once for each scheme, and returns the hook that selects the current one. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (colors: Colors) => Styles,
): () => Styles {
  const stylesByScheme = {
    light: StyleSheet.create<Styles>(buildStyles(COLORS.light)),
    dark: StyleSheet.create<Styles>(buildStyles(COLORS.dark)),
  };
  return function useStyles() {
    return stylesByScheme[useTheme().scheme];
  };
}
