import { act, configure } from "@testing-library/react-native";
import { setUpTests } from "react-native-reanimated";
import { toast } from "sonner-native";
import { setWindow } from "./helpers/setWindow";

jest.mock("react-native-worklets", () => jest.requireActual("react-native-worklets/src/mock"));
jest.mock(
  "react-native-safe-area-context",
  () => jest.requireActual("react-native-safe-area-context/jest/mock").default,
);
jest.mock("react-native-keyboard-controller", () =>
  jest.requireActual("react-native-keyboard-controller/jest"),
);
jest.mock("@gorhom/bottom-sheet", () => ({
  __esModule: true,
  ...jest.requireActual("@gorhom/bottom-sheet/mock"),
}));
// The jestSetup of FlashList 2.0.2 substitutes a missing export, so only the measurements are mocked.
jest.mock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () => ({
  ...jest.requireActual("@shopify/flash-list/dist/recyclerview/utils/measureLayout"),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 56 }),
}));

// React Native's preset has a font scale of 2, which would test only the large-text layouts.
beforeEach(() => setWindow({ fontScale: 1 }));

setUpTests();
configure({ asyncUtilTimeout: 3000 });

// Toasts are global, so one would stay for the next test.
afterEach(() => act(() => void toast.dismiss()));
