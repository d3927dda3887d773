import { fireEvent, render, screen } from "@testing-library/react-native";
import { Touchable } from "./Touchable";

const onAdd = jest.fn();
let testStartTime = 0;

beforeEach(() => {
  onAdd.mockClear();
  testStartTime += 10_000;
  render(
    <>
      <Touchable label="Open" onPress={jest.fn()} />
      <Touchable label="Add" onPress={onAdd} />
    </>,
  );
});

function tapButton(name, { delayMs = 0, pageY = 400 } = {}) {
  const changedTouches = [{ pageX: 340, pageY, timestamp: testStartTime + delayMs }];
  fireEvent.press(screen.getByRole("button", { name }), { nativeEvent: { changedTouches } });
}

test("ignores the second tap of a double tap that began on another control", () => {
  tapButton("Open");
  tapButton("Add", { delayMs: 200, pageY: 405 });
  expect(onAdd).not.toHaveBeenCalled();
});

test("accepts a later tap at the same position", () => {
  tapButton("Open");
  tapButton("Add", { delayMs: 400 });
  expect(onAdd).toHaveBeenCalledTimes(1);
});

test("accepts a quick tap at another position", () => {
  tapButton("Open");
  tapButton("Add", { delayMs: 200, pageY: 444 });
  expect(onAdd).toHaveBeenCalledTimes(1);
});

test("accepts quick taps on one control", () => {
  tapButton("Add");
  tapButton("Add", { delayMs: 200 });
  expect(onAdd).toHaveBeenCalledTimes(2);
});
