import { use } from 'react';
import { StyleSheet } from 'react-native';

import { COLORS, type Colors, type ColorScheme } from '@/constants/theme';
import { ColorSchemeContext } from '@/providers/AppProvider';

export function useAppColorScheme(): ColorScheme {
  return use(ColorSchemeContext);
}

export function useColors(): Colors {
  return COLORS[useAppColorScheme()];
}

/** Returns a hook for a style sheet that depends on the colors. Each scheme is built once. */
export function createStylesHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (colors: Colors) => Styles,
): () => Styles {
  const stylesByScheme: Partial<Record<ColorScheme, Styles>> = {};
  return function useStyles() {
    const scheme = useAppColorScheme();
    return (stylesByScheme[scheme] ??= StyleSheet.create(buildStyles(COLORS[scheme])));
  };
}
