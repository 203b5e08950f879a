import { StyleSheet } from "react-native";

import { type Theme, themes } from "./palette";
import { useTheme } from "./ThemeProvider";

/** Builds one style sheet per colour scheme and returns a hook that selects the current one. */
export function makeStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (theme: Theme) => Styles,
): () => Styles {
  const stylesByScheme = {
    light: StyleSheet.create(buildStyles(themes.light)),
    dark: StyleSheet.create(buildStyles(themes.dark)),
  };
  return function useStyles() {
    return stylesByScheme[useTheme().scheme];
  };
}
