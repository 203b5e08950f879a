import { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { fireEvent, render, screen } from "@testing-library/react-native";
import { Platform } from "react-native";

import type { DateTimePickerProps } from "../dateTimePicker";
import { NativeDateTimePicker } from "./NativeDateTimePicker";

jest.mock("@react-native-community/datetimepicker", () => ({
  __esModule: true,
  default: "SystemPicker",
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

/** Opens the picker, replaces its selection with `select(selection)`, and confirms. */
function pickValue(mode: DateTimePickerProps["mode"], value: string, select: (date: Date) => Date) {
  const onConfirm = jest.fn();
  render(
    <NativeDateTimePicker
      mode={mode}
      title="Due"
      value={value}
      onConfirm={onConfirm}
      onCancel={jest.fn()}
    />,
  );
  const event = { nativeEvent: { timestamp: 0, utcOffset: 0 } };

  if (Platform.OS === "android") {
    const [dialog] = jest.mocked(DateTimePickerAndroid.open).mock.lastCall!;
    dialog.onValueChange?.(event, select(dialog.value));
  } else {
    const picker = screen.UNSAFE_getByProps({ locale: "en-GB" });
    fireEvent(picker, "valueChange", event, select(picker.props.value));
    fireEvent.press(screen.getByRole("button", { name: "Done" }));
  }
  return onConfirm.mock.lastCall?.[0];
}

test.each([
  ["date", "2027-03-14"],
  ["time", "02:30"],
] as const)("the %s %s is confirmed unchanged in any device zone", (mode, value) => {
  expect(pickValue(mode, value, (date) => date)).toBe(value);
});

test("a selected date is the date that the system picker showed", () => {
  expect(pickValue("date", "2027-01-11", () => new Date(2027, 0, 31, 23, 30))).toBe("2027-01-31");
});
