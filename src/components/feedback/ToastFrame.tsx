import { use, useEffect, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { SPACING } from "@/theme/tokens";
import { ToastLayoutContext } from "./toastLayout";

/** Gives a toast its margins, and reports its height to `ToastHost`. */
export function ToastFrame({ children }: { children: ReactNode }) {
  const { setToastHeight } = use(ToastLayoutContext);
  useEffect(() => () => setToastHeight(0), [setToastHeight]);
  return (
    <View
      testID="toast"
      onLayout={(event) => setToastHeight(event.nativeEvent.layout.height)}
      style={styles.frame}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
});
