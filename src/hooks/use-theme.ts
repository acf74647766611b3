import { StyleSheet, useColorScheme } from "react-native";

import { darkColors, lightColors, type Colors } from "@/theme";

export function useColors(): Colors {
  return useColorScheme() === "dark" ? darkColors : lightColors;
}

/** Builds the light and the dark style sheet once, and returns the hook that picks between them. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (colors: Colors) => Styles,
): () => Styles {
  const lightStyles = StyleSheet.create(buildStyles(lightColors));
  const darkStyles = StyleSheet.create(buildStyles(darkColors));
  return function useStyles() {
    return useColorScheme() === "dark" ? darkStyles : lightStyles;
  };
}
