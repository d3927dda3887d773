import { TextInput, View } from "react-native";
import { createFakeStoreServices } from "./createFakeStoreServices";
import { createFakeFiles } from "./createFakeFiles";
import { createFakeNotifications } from "./createFakeNotifications";
import { createFakePermission } from "./createFakePermission";

/** Tests call `fireEvent(screen.getByLabelText("Camera"), "read", { data, symbology })`. */
function FakeBarcodeView(props) {
  return <View accessible accessibilityLabel="Camera" {...props} />;
}

/** Confirms the local date and time typed into it, such as `2027-01-05T08:30`. */
function FakeDateTimePicker({ onConfirm, maximumDate }) {
  return (
    <TextInput
      accessibilityLabel="Date and time picker"
      {...{ maximumDate }}
      onChangeText={(text) => onConfirm(new Date(text))}
    />
  );
}

export function createFakeServices(options = {}) {
  const resumeListeners = new Set();
  return {
    ...createFakeStoreServices(options),
    files: createFakeFiles(),
    camera: { ...createFakePermission(), BarcodeView: FakeBarcodeView },
    notifications: createFakeNotifications(),
    haptics: { playTap: jest.fn(), playSuccess: jest.fn() },
    DateTimePicker: FakeDateTimePicker,
    mealTemplates: options.mealTemplates ?? [],
    appVersion: "1.2.3",
    openSystemSettings: jest.fn(async () => undefined),
    hideSplashScreen: jest.fn(),
    setNativeTheme: jest.fn(),
    addResumeListener(listener) {
      resumeListeners.add(listener);
      return () => resumeListeners.delete(listener);
    },
    emitResume: () => resumeListeners.forEach((listener) => listener()),
  };
}
