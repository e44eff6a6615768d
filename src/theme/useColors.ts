import {createContext, useContext} from 'react';
import {StyleSheet} from 'react-native';
import {DARK_COLORS, LIGHT_COLORS, type Colors} from './colors';

export const ColorSchemeContext = createContext<'light' | 'dark'>('light');

export function useColors(): Colors {
  return useContext(ColorSchemeContext) === 'dark' ? DARK_COLORS : LIGHT_COLORS;
}

/** Builds a style sheet for each colour scheme, and returns a hook that selects the current one. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  getStyles: (colors: Colors) => Styles,
): () => Styles {
  const stylesByScheme = {
    light: StyleSheet.create(getStyles(LIGHT_COLORS)),
    dark: StyleSheet.create(getStyles(DARK_COLORS)),
  };
  return function useStyles() {
    return stylesByScheme[useContext(ColorSchemeContext)];
  };
}
