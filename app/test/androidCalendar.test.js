import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { DateInput } from "../src/device/DateInput";
import "../src/i18n";

// Jest runs as iOS, so the library's Android files are named here. Only the native module beneath them is replaced.
jest.mock("@react-native-community/datetimepicker", () =>
  jest.requireActual("@react-native-community/datetimepicker/src/datetimepicker.android"),
);
jest.mock("@react-native-community/datetimepicker/src/DateTimePickerAndroid", () =>
  jest.requireActual("@react-native-community/datetimepicker/src/DateTimePickerAndroid.android"),
);
jest.mock("@react-native-community/datetimepicker/src/picker", () => ({
  date: jest.requireActual("@react-native-community/datetimepicker/src/datepicker.android").default,
}));
jest.mock("@react-native-community/datetimepicker/src/specs/NativeModuleDatePicker", () => ({
  open: jest.fn(),
  dismiss: jest.fn(async () => true),
}));
const NativeDatePicker = jest.requireMock("@react-native-community/datetimepicker/src/specs/NativeModuleDatePicker");

const input = (onChange) => <DateInput label="From" value={null} onChange={(date) => onChange(date)} />;

/** Opens the dialog, and returns the function that closes it with the native module's result. */
function openDialog(onChange) {
  let close;
  NativeDatePicker.open.mockReset().mockReturnValue(new Promise((resolve) => (close = resolve)));
  render(input(onChange));
  fireEvent.press(screen.getByRole("button", { name: "From: Any date" }));
  return (result) => act(async () => close(result));
}

test("the dialog is left alone while the screen behind it redraws, and gives its day once", async () => {
  const onChange = jest.fn();
  const close = openDialog(onChange);
  screen.rerender(input(onChange));
  expect(NativeDatePicker.open).toHaveBeenCalledTimes(1);

  const day = new Date(2027, 0, 6, 12);
  await close({ action: "dateSetAction", timestamp: day.getTime(), utcOffset: 0 });
  expect(onChange.mock.calls).toEqual([[day]]);
});

test("a dialog that is dismissed changes nothing, and opens again", async () => {
  const onChange = jest.fn();
  await openDialog(onChange)({ action: "dismissedAction" });
  NativeDatePicker.open.mockReturnValue(new Promise(() => {}));
  fireEvent.press(screen.getByRole("button", { name: "From: Any date" }));
  expect([onChange.mock.calls.length, NativeDatePicker.open.mock.calls.length]).toEqual([0, 2]);
});
