import { render, screen } from "@testing-library/react-native";
import { AccessibilityInfo, Text } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { advanceTime } from "@test/helpers/renderApp";
import { Sheet } from "./Sheet";
import { SheetHost } from "./SheetHost";

// The library's mock has no portal and no backdrop. Its real scroll view needs a native node.
jest.mock("@gorhom/bottom-sheet", () => ({
  ...jest.requireActual("@gorhom/bottom-sheet"),
  BottomSheetScrollView: jest.requireActual("react-native").ScrollView,
}));

const FRAME_MS = 20;

function Page({ isOpen }) {
  return (
    <GestureHandlerRootView>
      <SheetHost>
        <Text>Diary</Text>
        {isOpen && (
          <Sheet title="Quick add" onClose={jest.fn()}>
            <Text>Calories</Text>
          </Sheet>
        )}
      </SheetHost>
    </GestureHandlerRootView>
  );
}

async function openSheet() {
  render(<Page isOpen />);
  await advanceTime(FRAME_MS);
}

async function closeSheet() {
  screen.rerender(<Page isOpen={false} />);
  await advanceTime(1000);
}

test("hides the screen behind it from screen readers", async () => {
  await openSheet();
  expect(screen.getByText("Calories")).toBeOnTheScreen();
  expect(screen.queryByText("Diary")).toBeNull();
});

test("gives the screen back to screen readers when it closes", async () => {
  await openSheet();
  await closeSheet();
  expect(screen.getByText("Diary")).toBeOnTheScreen();
});

test("announces its title", async () => {
  await openSheet();
  expect(AccessibilityInfo.announceForAccessibilityWithOptions).toHaveBeenCalledWith("Quick add", {
    queue: true,
  });
});

test("is removed if it unmounts before its opening animation starts", async () => {
  await openSheet();
  await closeSheet();
  expect(screen.queryByText("Calories", { includeHiddenElements: true })).toBeNull();
});
