import SystemPicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import dayjs from "dayjs";
import { useEffect, useEffectEvent, useState, type ReactElement } from "react";
import { Platform } from "react-native";

import { useTheme } from "@/theme/ThemeProvider";

import type { DateTimePickerProps } from "../dateTimePicker";
import { PickerDialog } from "./PickerDialog";

type Mode = DateTimePickerProps["mode"];

// The system pickers work on Date objects in the device's zone. Noon, and a day without a
// daylight-saving change, keep that zone from shifting the value.
function toDeviceDate(mode: Mode, value: string): Date {
  return dayjs(mode === "date" ? `${value}T12:00` : `2020-01-15T${value}`).toDate();
}

function fromDeviceDate(mode: Mode, date: Date): string {
  return dayjs(date).format(mode === "date" ? "YYYY-MM-DD" : "HH:mm");
}

function getLimits(props: DateTimePickerProps): { minimumDate?: Date; maximumDate?: Date } {
  const { minimumDate, maximumDate } = props;
  return {
    minimumDate: minimumDate ? dayjs(minimumDate).startOf("day").toDate() : undefined,
    maximumDate: maximumDate ? dayjs(maximumDate).endOf("day").toDate() : undefined,
  };
}

/** Opens the dialog once: the declarative component resets the selection on each render. */
function AndroidPicker(props: DateTimePickerProps): null {
  const { mode, value, onConfirm, onCancel } = props;
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      ...getLimits(props),
      mode,
      value: toDeviceDate(mode, value),
      is24Hour: true,
      firstDayOfWeek: 1,
      onValueChange: (_event, date) => onConfirm(fromDeviceDate(mode, date)),
      onDismiss: onCancel,
    }),
  );

  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss(mode);
  }, [mode]);

  return null;
}

function IosPicker(props: DateTimePickerProps): ReactElement {
  const { mode, title, value, onConfirm, onCancel } = props;
  const { colors, scheme } = useTheme();
  const [selection, setSelection] = useState(() => toDeviceDate(mode, value));
  return (
    <PickerDialog
      title={title}
      onConfirm={() => onConfirm(fromDeviceDate(mode, selection))}
      onCancel={onCancel}
    >
      <SystemPicker
        {...getLimits(props)}
        mode={mode}
        value={selection}
        onValueChange={(_event, date) => setSelection(date)}
        display={mode === "date" ? "inline" : "spinner"}
        // Gives the 24-hour clock and the Monday-first week that the rest of the app shows.
        locale="en-GB"
        themeVariant={scheme}
        accentColor={colors.primary}
      />
    </PickerDialog>
  );
}

export const NativeDateTimePicker = Platform.OS === "android" ? AndroidPicker : IosPicker;
