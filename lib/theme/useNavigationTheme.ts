import { DefaultTheme, type Theme } from '@react-navigation/native';
import { useMemo } from 'react';

import { useColors, useThemeName } from './useColors';

export function useNavigationTheme(): Theme {
  const colors = useColors();
  const themeName = useThemeName();

  return useMemo(
    () => ({
      dark: themeName === 'dark',
      fonts: DefaultTheme.fonts,
      colors: {
        primary: colors.accent,
        background: colors.background,
        card: colors.surface,
        text: colors.foreground,
        border: colors.border,
        notification: colors.secondary,
      },
    }),
    [colors, themeName],
  );
}
