import type { StyleSheet } from 'react-native';

import { palettes, type Palette } from './palette';
import { useAppTheme } from './paperTheme';

/** Builds a style sheet once per colour scheme and returns a hook that selects the current one. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (palette: Palette) => Styles,
): () => Styles {
  const lightStyles = buildStyles(palettes.light);
  const darkStyles = buildStyles(palettes.dark);
  return function useStyles() {
    return useAppTheme().dark ? darkStyles : lightStyles;
  };
}
