import { DarkTheme, DefaultTheme, NavigationContainer } from "@react-navigation/native";
import { ToastHost } from "@/components/feedback/ToastHost";
import { SheetHost } from "@/components/layout/SheetHost";
import { useTheme } from "@/theme/ThemeContext";
import { RootNavigator } from "./RootNavigator";

export function Navigation() {
  const { scheme, colors } = useTheme();
  const baseTheme = scheme === "dark" ? DarkTheme : DefaultTheme;
  const theme = { ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } };
  return (
    <NavigationContainer theme={theme}>
      <ToastHost>
        <SheetHost>
          <RootNavigator />
        </SheetHost>
      </ToastHost>
    </NavigationContainer>
  );
}
