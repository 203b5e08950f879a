import type { ReactElement } from "react";
import { TextInput } from "react-native";

import type { DateTimePickerProps } from "@/device/dateTimePicker";

/** Confirms the text that a test enters with `fireEvent.changeText`. */
export function FakeDateTimePicker({ value, onConfirm }: DateTimePickerProps): ReactElement {
  return <TextInput testID="date-time-input" value={value} onChangeText={onConfirm} />;
}
