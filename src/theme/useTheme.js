import {StyleSheet, useColorScheme} from 'react-native';
import {DARK_COLORS, LIGHT_COLORS} from './colors';

const LIGHT_THEME = {isDark: false, colors: LIGHT_COLORS};
const DARK_THEME = {isDark: true, colors: DARK_COLORS};

/** Returns `{isDark, colors}` for the system's colour scheme. */
export function useTheme() {
  return useColorScheme() === 'dark' ? DARK_THEME : LIGHT_THEME;
}

/** Resolves a key of `colors`. A value from TONES is returned unchanged. */
export function useColor(color) {
  return useTheme().colors[color] ?? color;
}

/** Builds `getStyles(colors)` once per scheme and returns a `useStyles` hook. */
export function createThemedStyles(getStyles) {
  const lightStyles = StyleSheet.create(getStyles(LIGHT_COLORS));
  const darkStyles = StyleSheet.create(getStyles(DARK_COLORS));
  return function useStyles() {
    return useTheme().isDark ? darkStyles : lightStyles;
  };
}
