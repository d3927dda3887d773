import { fireEvent, render, screen } from "@testing-library/react-native";
import { AccessibilityInfo } from "react-native";
import { TextField } from "./TextField";

function focusField(props) {
  const setSelection = jest.fn();
  render(<TextField label="Weight" value="79.5" autoFocus {...props} />);
  fireEvent(screen.getByLabelText("Weight"), "focus", { currentTarget: { setSelection } });
  return setSelection;
}

test("selects a number that is focused automatically on iOS", () => {
  expect(focusField({ numeric: "decimal" })).toHaveBeenCalledWith(0, 4);
});

test("does not select other text", () => {
  expect(focusField()).not.toHaveBeenCalled();
});

test("announces its error", () => {
  render(<TextField label="Weight" error="Enter a number" />);
  expect(AccessibilityInfo.announceForAccessibilityWithOptions).toHaveBeenCalledWith(
    "Enter a number",
    { queue: true },
  );
});
