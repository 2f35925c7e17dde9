import { StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';

import type { AppTheme, Palette } from '@/config/theme';

export function useAppTheme(): AppTheme {
  return useTheme<AppTheme>();
}

export function usePalette(): Palette {
  return useAppTheme().palette;
}

export function useIsMotionReduced(): boolean {
  return useAppTheme().animation.scale === 0;
}

/** Returns a hook for a style sheet that depends on the palette. Each sheet is built once. */
export function createStyleHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  createStyles: (palette: Palette) => Styles,
): () => Styles {
  const stylesByPalette = new Map<Palette, Styles>();

  function getStyles(palette: Palette): Styles {
    const styles = stylesByPalette.get(palette) ?? StyleSheet.create(createStyles(palette));
    stylesByPalette.set(palette, styles);
    return styles;
  }

  return function useStyles() {
    return getStyles(usePalette());
  };
}
