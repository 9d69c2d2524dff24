import { createContext, useContext } from "react";
import { StyleSheet } from "react-native";
import { DARK, LIGHT, type Palette } from "@/themes/palette";

export const PaletteContext = createContext<Palette>(LIGHT);

export function usePalette(): Palette {
  return useContext(PaletteContext);
}

/** Makes a hook that returns the style sheet of the theme in force. Both sheets are built once. */
export function themedStyles<T extends StyleSheet.NamedStyles<T>>(
  define: (palette: Palette) => T,
): () => T {
  const sheets = { light: StyleSheet.create(define(LIGHT)), dark: StyleSheet.create(define(DARK)) };
  return function useThemedStyles() {
    return sheets[usePalette().scheme];
  };
}
