import { useIsFocused } from "@react-navigation/native";
import { use, useEffect } from "react";
import { ToastLayoutContext, type BottomBars } from "./toastLayout";

/** Keeps toasts above the given bars while its screen is focused. */
export function ToastAnchor({ baseHeight, footerHeight }: BottomBars) {
  const { setBottomBars } = use(ToastLayoutContext);
  const isFocused = useIsFocused();
  useEffect(() => {
    if (isFocused) setBottomBars({ baseHeight, footerHeight });
  }, [isFocused, baseHeight, footerHeight, setBottomBars]);
  return null;
}
