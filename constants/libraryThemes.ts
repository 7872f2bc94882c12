import { DarkTheme, DefaultTheme, type Theme } from '@react-navigation/native';
import { configureFonts, MD3DarkTheme, MD3LightTheme, type MD3Theme } from 'react-native-paper';

import { darkColors, fonts, type Colors } from './tokens';

export function createPaperTheme(colors: Colors): MD3Theme {
  const baseTheme = colors === darkColors ? MD3DarkTheme : MD3LightTheme;
  return {
    ...baseTheme,
    fonts: configureFonts({ config: { fontFamily: fonts.medium, fontWeight: 'normal' } }),
    colors: {
      ...baseTheme.colors,
      primary: colors.primary,
      onPrimary: colors.surface,
      background: colors.background,
      surface: colors.surface,
      surfaceVariant: colors.track,
      onSurface: colors.text,
      onSurfaceVariant: colors.textSecondary,
      inverseSurface: colors.text,
      inverseOnSurface: colors.background,
      inversePrimary: colors.tint,
      outline: colors.borderStrong,
      error: colors.error,
      backdrop: colors.backdrop,
    },
  };
}

export function createNavigationTheme(colors: Colors): Theme {
  return {
    ...(colors === darkColors ? DarkTheme : DefaultTheme),
    colors: {
      primary: colors.primary,
      background: colors.background,
      card: colors.surface,
      text: colors.text,
      border: colors.border,
      notification: colors.error,
    },
  };
}
