import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Toaster } from "sonner-native";

/** The height of the tab bar and Today's floating action. */
const BOTTOM_CLEARANCE = 128;

// On iOS the default window overlay is modal: VoiceOver could reach nothing but the toast.
const TOASTER_PROPS = { visibleToasts: 1, fullWindowOverlay: false };

export function ToastHost() {
  const insets = useSafeAreaInsets();
  return (
    <>
      <Toaster {...TOASTER_PROPS} id="top" position="top-center" />
      <Toaster
        {...TOASTER_PROPS}
        id="bottom"
        position="bottom-center"
        offset={insets.bottom + BOTTOM_CLEARANCE}
        swipeToDismissDirection="left"
      />
    </>
  );
}
