import { render, screen } from "@testing-library/react-native";
import { Dimensions } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";
import { createFakeServices } from "@test/fakes/createFakeServices";
import { flushUpdates } from "@test/helpers/renderApp";
import { TodayProvider } from "@/hooks/useToday";
import { ServicesContext } from "@/services/ServicesContext";
import { SlotControls } from "./SlotControls";

test.each([
  { fontScale: 1, isVisible: true, expectedCount: 4 },
  { fontScale: 2, isVisible: false, expectedCount: 4 },
  { fontScale: 2, isVisible: true, expectedCount: 0 },
])(
  "shows $expectedCount meals at font scale $fontScale with keyboard visibility $isVisible",
  async ({ fontScale, isVisible, expectedCount }) => {
    jest.spyOn(Dimensions, "get").mockReturnValue({ width: 320, height: 568, fontScale });
    useKeyboardState.mockImplementation((selectValue) => selectValue({ isVisible }));

    render(
      <ServicesContext value={createFakeServices()}>
        <TodayProvider>
          <SlotControls slot={{ date: "2027-01-08", meal: "lunch" }} submitLabel="Log" />
        </TodayProvider>
      </ServicesContext>,
    );
    await flushUpdates();

    expect(screen.queryAllByRole("radio")).toHaveLength(expectedCount);
  },
);
