import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Toaster } from "sonner-native";

/** The height of the tab bar and Today's floating action. */
const BOTTOM_CLEARANCE = 128;

export function ToastHost() {
  const insets = useSafeAreaInsets();
  return (
    <>
      <Toaster id="top" position="top-center" visibleToasts={1} />
      <Toaster
        id="bottom"
        position="bottom-center"
        visibleToasts={1}
        offset={insets.bottom + BOTTOM_CLEARANCE}
        swipeToDismissDirection="left"
      />
    </>
  );
}
