import { type ReactElement, useState } from "react";
import { View } from "react-native";

import { useServices } from "@/device/services";
import { formatDateWithYear } from "@/time/format";
import { useToday } from "@/time/hooks";

import type { FieldProps } from "./FieldFrame";
import { PickerTrigger } from "./PickerTrigger";

interface DateFieldProps extends FieldProps {
  /** "YYYY-MM-DD", or "" for none. */
  value: string;
  onChange: (date: string) => void;
  minimumDate?: string;
  maximumDate?: string;
  placeholder?: string;
}

export function DateField({
  label,
  error,
  hint,
  disabled,
  value,
  onChange,
  minimumDate,
  maximumDate,
  placeholder = "Choose a date",
}: DateFieldProps): ReactElement {
  const { DateTimePicker } = useServices();
  const today = useToday();
  const [isOpen, setIsOpen] = useState(false);

  let defaultDate = today;
  if (minimumDate && defaultDate < minimumDate) defaultDate = minimumDate;
  if (maximumDate && defaultDate > maximumDate) defaultDate = maximumDate;

  return (
    <View>
      <PickerTrigger
        {...{ label, error, hint, disabled, placeholder }}
        text={value ? formatDateWithYear(value) : ""}
        icon="calendar-outline"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <DateTimePicker
          mode="date"
          title={label}
          value={value || defaultDate}
          minimumDate={minimumDate}
          maximumDate={maximumDate}
          onConfirm={(date) => {
            setIsOpen(false);
            onChange(date);
          }}
          onCancel={() => setIsOpen(false)}
        />
      )}
    </View>
  );
}
