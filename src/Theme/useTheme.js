import { createContext, useContext } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';

import { DARK, LIGHT } from './themes';

const ThemeContext = createContext(LIGHT);

/** Follows the system's choice of light or dark. */
export function ThemeProvider({ children }) {
  const theme = useColorScheme() === 'dark' ? DARK : LIGHT;
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

/** The current theme: `{ dark, colors }`. */
export function useTheme() {
  return useContext(ThemeContext);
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

/** A style for each of the theme's colours, by name, that gives text that colour. */
export const useInks = themedStyles((colors) =>
  Object.fromEntries(
    Object.entries(colors).map(([name, color]) => [name, { color }]),
  ),
);
