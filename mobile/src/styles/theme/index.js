import { StyleSheet, useColorScheme } from 'react-native';
import { configureFonts, MD3DarkTheme, MD3LightTheme } from 'react-native-paper';
import { darkColors, lightColors } from './colors';
import { fonts } from './typography';

export { shadows } from './shadows';
export { radius, sizes, spacing } from './spacing';
export { FONT_FILES, typography } from './typography';

function createTheme(colors, basePaperTheme) {
  const paperTheme = {
    ...basePaperTheme,
    fonts: configureFonts({ config: { fontFamily: fonts.semiBold, fontWeight: 'normal' } }),
    colors: {
      ...basePaperTheme.colors,
      primary: colors.primary,
      onPrimary: colors.onPrimary,
      primaryContainer: colors.tones.primary.tint,
      onPrimaryContainer: colors.primary,
      surface: colors.card,
      onSurface: colors.text,
      surfaceVariant: colors.border,
      onSurfaceVariant: colors.textSecondary,
      outline: colors.inputBorder,
      backdrop: colors.backdrop,
      elevation: { ...basePaperTheme.colors.elevation, level3: colors.card },
    },
  };
  return { colors, paperTheme };
}

const lightTheme = createTheme(lightColors, MD3LightTheme);
const darkTheme = createTheme(darkColors, MD3DarkTheme);

export function useTheme() {
  return useColorScheme() === 'dark' ? darkTheme : lightTheme;
}

/** Returns a hook that gives the styles of `defineStyles(colors)` for the current colour scheme. */
export function createStylesHook(defineStyles) {
  const lightStyles = StyleSheet.create(defineStyles(lightColors));
  const darkStyles = StyleSheet.create(defineStyles(darkColors));
  return function useStyles() {
    return useTheme() === darkTheme ? darkStyles : lightStyles;
  };
}
