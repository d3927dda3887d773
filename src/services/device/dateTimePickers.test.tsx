import NativePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { fireEvent, render, screen } from "@testing-library/react-native";
import { ThemeProvider } from "@/theme/ThemeContext";
import { AndroidDateTimePicker } from "./AndroidDateTimePicker";
import { IosDateTimePicker } from "./IosDateTimePicker";

jest.mock("./locale", () => ({ getDeviceLocale: () => ({ uses24HourClock: true }) }));

const TODAY = new Date(2027, 0, 8);
const EARLIER_DAY = new Date(2027, 0, 5);

const createProps = () => ({
  mode: "date",
  title: "Date",
  value: TODAY,
  maximumDate: TODAY,
  onConfirm: jest.fn(),
  onCancel: jest.fn(),
});

describe("Android", () => {
  beforeEach(() => {
    jest.spyOn(DateTimePickerAndroid, "open").mockReset();
    jest.spyOn(DateTimePickerAndroid, "dismiss").mockReset();
  });
  afterEach(() => screen.unmount());
  const getDialogOptions = () => DateTimePickerAndroid.open.mock.lastCall[0];

  test("opens the dialog once, however often the parent renders", () => {
    render(<AndroidDateTimePicker {...createProps()} />);
    screen.rerender(<AndroidDateTimePicker {...createProps()} />);
    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
    expect(getDialogOptions()).toMatchObject({ mode: "date", value: TODAY, maximumDate: TODAY });
  });

  test("confirms through the latest callback", () => {
    const latestProps = createProps();
    render(<AndroidDateTimePicker {...createProps()} />);
    screen.rerender(<AndroidDateTimePicker {...latestProps} />);
    getDialogOptions().onValueChange({}, EARLIER_DAY);
    expect(latestProps.onConfirm).toHaveBeenCalledWith(EARLIER_DAY);
  });

  test("cancels when the dialog is dismissed", () => {
    const props = createProps();
    render(<AndroidDateTimePicker {...props} />);
    getDialogOptions().onDismiss();
    expect(props.onCancel).toHaveBeenCalledTimes(1);
  });

  test("closes the dialog on unmount", () => {
    render(<AndroidDateTimePicker {...createProps()} />);
    screen.rerender(<></>);
    expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith("date");
  });
});

describe("iOS", () => {
  function selectEarlierDay() {
    const props = createProps();
    render(
      <ThemeProvider choice="dark">
        <IosDateTimePicker {...props} />
      </ThemeProvider>,
    );
    fireEvent(screen.UNSAFE_getByType(NativePicker), "valueChange", {}, EARLIER_DAY);
    return props;
  }

  test("confirms the selection with Done", () => {
    const { onConfirm } = selectEarlierDay();
    fireEvent.press(screen.getByRole("button", { name: "Done" }));
    expect(onConfirm.mock.calls).toEqual([[EARLIER_DAY]]);
  });

  test("discards the selection with Cancel", () => {
    const { onConfirm, onCancel } = selectEarlierDay();
    fireEvent.press(screen.getByRole("button", { name: "Cancel" }));
    expect(onCancel).toHaveBeenCalledTimes(1);
    expect(onConfirm).not.toHaveBeenCalled();
  });

  test("follows the app's theme instead of the system's", () => {
    selectEarlierDay();
    expect(screen.UNSAFE_getByType(NativePicker).props.themeVariant).toBe("dark");
  });
});
