import { useState, type ReactNode } from "react";
import { useKeyboardState } from "react-native-keyboard-controller";
import { useSafeAreaFrame, useSafeAreaInsets } from "react-native-safe-area-context";
import { Toaster } from "sonner-native";
import { TODAY_HEADER_HEIGHT } from "@/theme/tokens";
import { MaxSheetHeightContext, ToastLayoutContext } from "./toastLayout";

// On iOS the default window overlay is modal: VoiceOver could reach nothing but the toast.
const TOASTER_PROPS = { visibleToasts: 1, fullWindowOverlay: false };

/**
 * Shows toasts over `children`: directly above the focused screen's footer, tab bar or keyboard,
 * and at the top of the window while a sheet is open.
 */
export function ToastHost({ children }: { children: ReactNode }) {
  const insets = useSafeAreaInsets();
  const frame = useSafeAreaFrame();
  const keyboardHeight = useKeyboardState((keyboard) => (keyboard.isVisible ? keyboard.height : 0));
  const [bottomBars, setBottomBars] = useState({ baseHeight: 0, footerHeight: 0 });
  const [sheetCount, setSheetCount] = useState(0);
  const [toastHeight, setToastHeight] = useState(0);

  const offsetAboveBars = Math.max(bottomBars.baseHeight, keyboardHeight) + bottomBars.footerHeight;
  const offsetAtTop = frame.height - insets.top - toastHeight;
  const offset = sheetCount > 0 ? offsetAtTop : Math.min(offsetAboveBars, offsetAtTop);
  const maxSheetHeight = toastHeight > 0 ? offsetAtTop - keyboardHeight : undefined;

  return (
    <ToastLayoutContext value={{ setBottomBars, setSheetCount, setToastHeight }}>
      <MaxSheetHeightContext value={maxSheetHeight}>{children}</MaxSheetHeightContext>
      <Toaster
        {...TOASTER_PROPS}
        id="top"
        position="top-center"
        offset={insets.top + TODAY_HEADER_HEIGHT}
      />
      {/* Changing `position` would remount the toast, and `offset={0}` selects a default. */}
      <Toaster
        {...TOASTER_PROPS}
        position="bottom-center"
        positionerStyle={{ bottom: offset }}
        swipeToDismissDirection="left"
      />
    </ToastLayoutContext>
  );
}
