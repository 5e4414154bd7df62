import { useSyncExternalStore } from 'react';
import { Appearance, StyleSheet } from 'react-native';

import { DARK, LIGHT } from './themes';

const listeners = new Set();
let current = themeOf(Appearance.getColorScheme());

function themeOf(colorScheme) {
  return colorScheme === 'dark' ? DARK : LIGHT;
}

// One subscription for all components, so that they change in the same render.
Appearance.addChangeListener(({ colorScheme }) => {
  current = themeOf(colorScheme);
  listeners.forEach((listener) => listener());
});

function subscribe(listener) {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

function currentTheme() {
  return current;
}

/** The theme that the system asks for: `{ dark, colors }`. */
export function useTheme() {
  return useSyncExternalStore(subscribe, currentTheme);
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
