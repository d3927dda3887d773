import { StatusBar } from "expo-status-bar";
import { createContext, use, type ReactNode } from "react";
import { StyleSheet, useColorScheme } from "react-native";
import { THEMES, type Theme } from "./tokens";

const ThemeContext = createContext(THEMES.light);

interface ThemeProviderProps {
  choice: Theme["scheme"] | "system";
  children: ReactNode;
}

export function ThemeProvider({ choice, children }: ThemeProviderProps) {
  const systemScheme = useColorScheme() === "dark" ? "dark" : "light";
  const scheme = choice === "system" ? systemScheme : choice;
  return (
    <ThemeContext value={THEMES[scheme]}>
      <StatusBar style={scheme === "dark" ? "light" : "dark"} />
      {children}
    </ThemeContext>
  );
}

export function useTheme(): Theme {
  return use(ThemeContext);
}

/** Creates the light and dark style sheets once, and returns the hook that selects one. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  defineStyles: (colors: Theme["colors"]) => Styles,
): () => Styles {
  const styleSheets = {
    light: StyleSheet.create(defineStyles(THEMES.light.colors)),
    dark: StyleSheet.create(defineStyles(THEMES.dark.colors)),
  };
  return function useStyles() {
    return styleSheets[useTheme().scheme];
  };
}
