import { screen } from "@testing-library/react-native";
import { press, renderApp } from "../helpers/renderApp";

test.each(["denied", "blocked"])(
  "a %s camera shows an explanation and a button to the settings",
  async (answer) => {
    const { services } = await renderApp();
    services.camera.permission.answer = answer;

    await press("Scan barcode");
    expect(screen.getByText(/uses the camera only to read barcodes/)).toBeOnTheScreen();
    expect(screen.queryByLabelText("Camera")).not.toBeOnTheScreen();

    await press("Open settings");
    expect(services.openSystemSettings).toHaveBeenCalledTimes(1);
  },
);
