import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';
import { COLORS, type Colors, type Scheme } from './colors';

export const SchemeContext = createContext<Scheme>('light');

export function useColors(): Colors {
  return COLORS[useContext(SchemeContext)];
}

/** Makes a hook for a style sheet that is built once for each scheme. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (colors: Colors) => Styles,
): () => Styles {
  const sheets: Partial<Record<Scheme, Styles>> = {};
  const sheetFor = (scheme: Scheme): Styles => (sheets[scheme] ??= StyleSheet.create(build(COLORS[scheme])));
  return function useStyles() {
    return sheetFor(useContext(SchemeContext));
  };
}
