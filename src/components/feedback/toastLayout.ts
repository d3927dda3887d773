import { createContext, use, useEffect } from "react";
import { SPACING } from "@/theme/tokens";

/** The space that a one-line toast takes, with its margins. */
export const TOAST_CLEARANCE = 46 + 2 * SPACING.sm;

/** What the focused screen shows along the bottom edge of the window. */
export interface BottomBars {
  /** The tab bar or the safe area inset, which the keyboard covers. */
  baseHeight: number;
  /** The footer, which rests on the base or on the keyboard. */
  footerHeight: number;
}

interface ToastLayoutSetters {
  setBottomBars: (bars: BottomBars) => void;
  setSheetCount: (update: (count: number) => number) => void;
  setToastHeight: (height: number) => void;
}

export const ToastLayoutContext = createContext<ToastLayoutSetters>({
  setBottomBars() {},
  setSheetCount() {},
  setToastHeight() {},
});

/** The height between the visible toast and the keyboard or bottom edge. Undefined without a toast. */
export const MaxSheetHeightContext = createContext<number | undefined>(undefined);

/** Moves toasts to the top while the calling sheet is mounted. Returns its largest height. */
export function useToastAboveSheet(): number | undefined {
  const { setSheetCount } = use(ToastLayoutContext);
  useEffect(() => {
    setSheetCount((count) => count + 1);
    return () => setSheetCount((count) => count - 1);
  }, [setSheetCount]);
  return use(MaxSheetHeightContext);
}
