import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';
import { PALETTES, type Palette, type Scheme } from './palettes';

export const SchemeContext = createContext<Scheme>('light');

export function usePalette(): Palette {
  return PALETTES[useContext(SchemeContext)];
}

/** Turns a stylesheet that needs colours into a hook. Each scheme's sheet is made once. */
export function themedStyles<Sheet extends StyleSheet.NamedStyles<Sheet>>(
  sheetFor: (palette: Palette) => Sheet
): () => Sheet {
  const sheets: Partial<Record<Scheme, Sheet>> = {};
  const sheetOf = (scheme: Scheme): Sheet =>
    (sheets[scheme] ??= StyleSheet.create<Sheet>(
      sheetFor(PALETTES[scheme]) as Sheet & StyleSheet.NamedStyles<object>
    ));
  return function useStyles() {
    return sheetOf(useContext(SchemeContext));
  };
}
