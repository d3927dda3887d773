import { use, type ReactNode } from "react";
import { StyleSheet } from "react-native";
import { SPACING } from "@/theme/tokens";
import { MeasuredView } from "../layout/MeasuredView";
import { ToastLayoutContext } from "./toastLayout";

/** Gives a toast its margins, and reports its height to `ToastHost`. */
export function ToastFrame({ children }: { children: ReactNode }) {
  const { setToastHeight } = use(ToastLayoutContext);
  return (
    <MeasuredView testID="toast" setHeight={setToastHeight} style={styles.frame}>
      {children}
    </MeasuredView>
  );
}

const styles = StyleSheet.create({
  frame: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
});
