import { renderHook } from "@testing-library/react-native";
import { AccessibilityInfo } from "react-native";
import { useChangeAnnouncement } from "./useAnnouncement";

test.each([
  ["the first value", ["250 ml"], []],
  ["a value that has just loaded", [undefined, "250 ml"], []],
  ["a changed value", ["250 ml", "500 ml"], ["500 ml"]],
])("announces only changes: %s", (_description, [firstMessage, ...laterMessages], expected) => {
  const announceMessage = AccessibilityInfo.announceForAccessibilityWithOptions.mockClear();
  const { rerender } = renderHook(useChangeAnnouncement, { initialProps: firstMessage });
  laterMessages.forEach((message) => rerender(message));
  expect(announceMessage.mock.calls.map(([message]) => message)).toEqual(expected);
});
