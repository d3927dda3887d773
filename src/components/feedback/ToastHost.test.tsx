import { act, fireEvent, screen } from "@testing-library/react-native";
import { StyleSheet } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";
import { BottomSheetModal } from "@gorhom/bottom-sheet";
import { flushUpdates, press, renderApp, typeInto } from "@test/helpers/renderApp";
import { showToast } from "./toasts";

/** The frame of the safe area mock, which has no insets. */
const WINDOW_HEIGHT = 640;
const HEIGHTS = { tabBar: 55, footer: 72, toast: 62 };

function reportHeight(element, height) {
  fireEvent(element, "layout", { nativeEvent: { layout: { height } } });
}

function setKeyboardHeight(height) {
  useKeyboardState.mockImplementation((selectValue) =>
    selectValue({ isVisible: height > 0, height }),
  );
}

async function launchWithKeyboard(keyboardHeight) {
  setKeyboardHeight(keyboardHeight);
  await renderApp();
  reportHeight(screen.getByRole("tab", { name: "Today" }), HEIGHTS.tabBar);
}

async function presentToast() {
  act(() => showToast("Saved"));
  await flushUpdates();
  reportHeight(screen.getByTestId("toast"), HEIGHTS.toast);
}

/** The distance from the bottom of the window to the toast. */
function getToastOffset() {
  let offset = 0;
  for (let element = screen.getByTestId("toast"); element; element = element.parent) {
    if (typeof element.type === "string")
      offset += StyleSheet.flatten(element.props.style)?.bottom ?? 0;
  }
  return offset;
}

async function openGoals(footerHeight) {
  await press("Settings", "tab");
  await press(/^Daily goals/);
  reportHeight(screen.getByTestId("footer"), footerHeight);
}

test("rests on the tab bar", async () => {
  await launchWithKeyboard(0);
  await press("Settings", "tab");

  await presentToast();

  expect(getToastOffset()).toBe(HEIGHTS.tabBar);
});

test("rests on Today's floating actions", async () => {
  await launchWithKeyboard(0);
  reportHeight(screen.getByTestId("footer"), HEIGHTS.footer);

  await presentToast();

  expect(getToastOffset()).toBe(HEIGHTS.tabBar + HEIGHTS.footer);
});

test("rests on the footer of a typed meal", async () => {
  await launchWithKeyboard(0);
  await press("Add food");
  await typeInto("Search foods", "2 eggs, 1 toast");
  reportHeight(await screen.findByTestId("body-footer"), HEIGHTS.footer);

  await presentToast();

  expect(getToastOffset()).toBe(HEIGHTS.footer);
});

test("rests on the bottom edge of a screen without bars", async () => {
  await launchWithKeyboard(0);
  await press(/^What should I eat/);

  await presentToast();

  expect(getToastOffset()).toBe(0);
});

test.each([0, 260])("rests on a footer above a keyboard of height %d", async (keyboardHeight) => {
  await launchWithKeyboard(keyboardHeight);
  await openGoals(HEIGHTS.footer);

  await presentToast();

  expect(getToastOffset()).toBe(keyboardHeight + HEIGHTS.footer);
});

test("stays inside the window above a tall footer and the keyboard", async () => {
  await launchWithKeyboard(300);
  await openGoals(320);

  await presentToast();

  expect(getToastOffset()).toBe(WINDOW_HEIGHT - HEIGHTS.toast);
});

test("follows the user back to the previous screen", async () => {
  await launchWithKeyboard(0);
  await openGoals(HEIGHTS.footer);
  await presentToast();

  await press("Back");

  expect(getToastOffset()).toBe(HEIGHTS.tabBar);
});

describe("with an open sheet", () => {
  beforeEach(async () => {
    await launchWithKeyboard(0);
    await press("Progress", "tab");
    await press("Log weight");
    await presentToast();
  });

  test("moves to the top of the window", () => {
    expect(getToastOffset()).toBe(WINDOW_HEIGHT - HEIGHTS.toast);
  });

  test("keeps the sheet below it", () => {
    const sheet = screen.UNSAFE_getByType(BottomSheetModal);
    expect(sheet.props.maxDynamicContentSize).toBe(WINDOW_HEIGHT - HEIGHTS.toast);
  });

  test("returns to the bottom when the sheet closes", async () => {
    await press("Dismiss");

    expect(getToastOffset()).toBe(HEIGHTS.tabBar);
  });
});
