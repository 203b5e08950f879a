import { setBackgroundColorAsync } from "expo-system-ui";
import { createContext, type ReactElement, type ReactNode, useContext, useEffect } from "react";
import { useColorScheme } from "react-native";

import { type ColorScheme, type Theme, themes } from "./palette";

export type Appearance = "system" | ColorScheme;

const ThemeContext = createContext<Theme>(themes.light);

interface ThemeProviderProps {
  appearance: Appearance;
  children: ReactNode;
}

export function ThemeProvider({ appearance, children }: ThemeProviderProps): ReactElement {
  const systemScheme = useColorScheme() === "dark" ? "dark" : "light";
  const theme = themes[appearance === "system" ? systemScheme : appearance];

  // The native root view is visible during screen transitions and rotation.
  useEffect(() => {
    void setBackgroundColorAsync(theme.colors.background);
  }, [theme]);

  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

export function useTheme(): Theme {
  return useContext(ThemeContext);
}
