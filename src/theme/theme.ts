import { StyleSheet } from 'react-native';
import { configureFonts, MD3DarkTheme, MD3LightTheme, type MD3Theme, useTheme } from 'react-native-paper';

import { type ColorName, darkColors, lightColors } from './colors';
import { fonts } from './fonts';

function createTheme(base: MD3Theme, colors: Record<ColorName, string>) {
  const { surface } = colors;
  return {
    ...base,
    fonts: configureFonts({ config: { fontFamily: fonts.sans } }),
    colors: {
      ...base.colors,
      ...colors,
      onBackground: colors.onSurface,
      onPrimaryContainer: colors.primary,
      secondary: colors.primary,
      onSecondary: colors.onPrimary,
      secondaryContainer: colors.primaryContainer,
      onSecondaryContainer: colors.primary,
      onTertiaryContainer: colors.tertiary,
      inversePrimary: colors.primaryContainer,
      elevation: {
        level0: 'transparent',
        level1: surface,
        level2: surface,
        level3: surface,
        level4: surface,
        level5: surface,
      },
    },
  };
}

export const lightTheme = createTheme(MD3LightTheme, lightColors);
export const darkTheme = createTheme(MD3DarkTheme, darkColors);

export type AppTheme = typeof lightTheme;

export function useAppTheme(): AppTheme {
  return useTheme<AppTheme>();
}

/** Returns a hook that gives the style sheet for the nearest theme. Both sheets are built once. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (theme: AppTheme) => Styles,
): () => Styles {
  const lightStyles = StyleSheet.create<Styles>(buildStyles(lightTheme));
  const darkStyles = StyleSheet.create<Styles>(buildStyles(darkTheme));
  return function useStyles() {
    return useAppTheme().dark ? darkStyles : lightStyles;
  };
}
