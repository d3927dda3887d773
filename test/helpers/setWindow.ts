import { Dimensions } from "react-native";

/** Sets what `useWindowDimensions` returns. Call it before rendering. */
export function setWindow(changes) {
  const window = { width: 390, height: 844, scale: 1, fontScale: 1, ...changes };
  jest.spyOn(Dimensions, "get").mockReturnValue(window);
}
