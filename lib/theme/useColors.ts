import { useColorScheme } from 'react-native';

import { type ColorToken, FIXED_COLORS, PALETTES } from './colors';

const THEME_COLORS = {
  light: { ...FIXED_COLORS, ...PALETTES.light },
  dark: { ...FIXED_COLORS, ...PALETTES.dark },
};

export function useThemeName(): 'light' | 'dark' {
  return useColorScheme() === 'dark' ? 'dark' : 'light';
}

/** Returns the current theme's colours, for props and components that take no `className`. */
export function useColors(): Record<ColorToken, string> {
  return THEME_COLORS[useThemeName()];
}
