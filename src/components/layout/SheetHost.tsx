import { BottomSheetModalProvider } from "@gorhom/bottom-sheet";
import { createContext, use, useEffect, useState, type ReactNode } from "react";
import { View } from "react-native";
import { createThemedStyles } from "@/theme/ThemeContext";

const BackdropCountContext = createContext<(update: (count: number) => number) => void>(() => {});

/** Hides the screens from screen readers while the calling backdrop is mounted. */
export function useBackdropRegistration() {
  const setBackdropCount = use(BackdropCountContext);
  useEffect(() => {
    setBackdropCount((count) => count + 1);
    return () => setBackdropCount((count) => count - 1);
  }, [setBackdropCount]);
}

/** Renders sheets above `children`. A native `View` ignores `aria-modal`, so this hides them itself. */
export function SheetHost({ children }: { children: ReactNode }) {
  const styles = useStyles();
  const [backdropCount, setBackdropCount] = useState(0);
  const isCovered = backdropCount > 0;
  return (
    <BackdropCountContext value={setBackdropCount}>
      <BottomSheetModalProvider>
        <View
          // A flattened view would move the native screens to another parent on each change.
          collapsable={false}
          accessibilityElementsHidden={isCovered}
          importantForAccessibility={isCovered ? "no-hide-descendants" : "auto"}
          style={styles.screens}
        >
          {children}
        </View>
      </BottomSheetModalProvider>
    </BackdropCountContext>
  );
}

const useStyles = createThemedStyles((colors) => ({
  // The color shows between two screens in a transition, where the root view is white.
  screens: { flex: 1, backgroundColor: colors.background },
}));
