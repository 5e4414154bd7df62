import { StyleSheet, useColorScheme } from 'react-native';

import { DARK, LIGHT } from './themes';

/** The theme that the system asks for: `{ dark, colors }`. */
export function useTheme() {
  return useColorScheme() === 'dark' ? DARK : LIGHT;
}

/**
 * Makes a hook that returns a style sheet, built once for each theme.
 * @param {(colors: object) => object} describe The styles for some colours.
 */
export function themedStyles(describe) {
  const sheets = new Map();
  return function useStyles() {
    const theme = useTheme();
    if (!sheets.has(theme)) {
      sheets.set(theme, StyleSheet.create(describe(theme.colors)));
    }
    return sheets.get(theme);
  };
}
